export { lendSite, listSites } from './queries';
export { sites } from './tables';
