export { equipment } from './tables';
