export { LogFlightScreen as default } from '@/modules/flights/LogFlightScreen';
