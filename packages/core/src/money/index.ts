export * from './amounts';
export * from './decimal';
