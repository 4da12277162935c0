export * from './csv';
export * from './labels';
export * from './rules';
