export { listReservations } from './queries';
