export { setPlanEnd } from './writes';
