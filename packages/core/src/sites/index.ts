export * from './timezone';
