export * from './billing';
export * from './state';
