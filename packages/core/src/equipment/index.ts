export * from './inspections';
export * from './names';
