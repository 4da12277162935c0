export { ShiftsScreen as default } from '@/modules/shifts/ShiftsScreen';
