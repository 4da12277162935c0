export * from './asks';
export * from './message';
