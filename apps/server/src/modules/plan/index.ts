export { setPlanEnd } from './writes';
export { purchases } from './tables';
