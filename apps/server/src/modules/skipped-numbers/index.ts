export { lastSkipped } from './queries';
