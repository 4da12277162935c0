export * from './csv';
export * from './day';
export * from './form';
export * from './labels';
export * from './names';
export * from './prefill';
export * from './rules';
export * from './weather';
