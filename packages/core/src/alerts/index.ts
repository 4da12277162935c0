export * from './alerts';
export * from './schedule';
export * from './urgency';
