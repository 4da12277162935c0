export { cancelComingShifts } from './cancelling';
export { reopenPlacesOf } from './claims';
export { listClaims, lockShift } from './queries';
export { shifts } from './tables';
