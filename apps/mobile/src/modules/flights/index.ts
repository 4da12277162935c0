export { LogActions } from './LogActions';
export { markReviewAsked, useTodaysFlights } from './today';
export { TodayFigures } from './TodayFigures';
export { TodayFlights } from './TodayFlights';
