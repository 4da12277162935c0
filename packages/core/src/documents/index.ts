export * from './calendar-event';
export * from './form';
export * from './framing';
export * from './printable';
export * from './renewal';
export * from './saves';
export * from './scans';
export * from './series';
