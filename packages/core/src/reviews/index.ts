export * from './message';
export { DAYS_TO_ASK, isUnasked, recentPassengers, type Passenger } from './passengers';
export * from './reminder';
