export { LogActions } from './today/LogActions';
export { markReviewAsked } from './today/today';
export { TodayFigures } from './today/TodayFigures';
export { TodayFlights } from './today/TodayFlights';
