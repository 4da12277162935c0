export { LogDayScreen as default } from '@/modules/flights/day/LogDayScreen';
