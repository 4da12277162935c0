export * from './calendar';
export * from './schemas';
export * from './wording';
export * from './zones';
