export { NewShiftScreen as default } from '@/modules/shifts/NewShiftScreen';
