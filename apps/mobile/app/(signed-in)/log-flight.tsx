export { LogFlightScreen as default } from '@/modules/flights/form/LogFlightScreen';
