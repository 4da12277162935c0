export * from './calendar-event';
export * from './form';
export * from './printable';
export * from './series';
