export { reopenPlacesOf } from './claims';
export { cancelComingShifts } from './posting';
export { listClaims, lockShift } from './queries';
export { shifts } from './tables';
