export * from './roster';
export * from './rules';
export * from './wording';
