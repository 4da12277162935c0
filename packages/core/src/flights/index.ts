export * from './csv';
export * from './labels';
export * from './rules';
export * from './weather';
