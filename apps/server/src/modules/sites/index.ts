export { listSites } from './queries';
export { sites } from './tables';
