export { eraseReservations, unassignFromShift } from './writes';
