export { reopenPlacesOf } from './claims';
export { closeShiftsOf } from './cancelling';
export { tellPilots, type Message } from './messages';
export { listClaims, listShifts, lockShift } from './queries';
export { pushMessages, reservations, shifts } from './tables';
