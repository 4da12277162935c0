export { lastSkipped, setLastSkipped } from './queries';
