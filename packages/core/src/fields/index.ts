export * from './changes';
export * from './pasted';
export * from './schemas';
export * from './words';
