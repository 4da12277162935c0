export { calendarPeriod, previousPeriod, splitAtMonths, type PeriodLength } from './periods';
export { summarise, type Sums } from './summary';
export * from './wording';
