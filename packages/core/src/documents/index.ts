export * from './calendar-event';
export * from './form';
export * from './framing';
export * from './printable';
export * from './series';
