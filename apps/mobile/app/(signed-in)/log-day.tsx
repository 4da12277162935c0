export { LogDayScreen as default } from '@/modules/flights/LogDayScreen';
