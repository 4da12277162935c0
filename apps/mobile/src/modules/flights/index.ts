export { LogActions } from './today/LogActions';
export { markReviewAsked, useTodaysFlights } from './today/today';
export { TodayFigures } from './today/TodayFigures';
export { TodayFlights } from './today/TodayFlights';
