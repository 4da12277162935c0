export { calendarPeriod, previousPeriod, type PeriodLength } from './periods';
export { summarise } from './summary';
export * from './wording';
