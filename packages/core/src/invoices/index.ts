export * from './flight-lines';
export * from './numbering';
export * from './readiness';
export * from './status';
export * from './totals';
