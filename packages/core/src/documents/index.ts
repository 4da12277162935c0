export * from './calendar-event';
export * from './form';
export * from './framing';
export * from './printable';
export * from './readings';
export * from './renewal';
export * from './scans';
export * from './series';
