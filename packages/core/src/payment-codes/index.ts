export { isLatin2 } from './latin-2';
export * from './symbols';
