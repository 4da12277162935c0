export { ReservationCard } from './ReservationCard';
