export { lendSite, listSites } from './queries';
export { siteLoans, sites } from './tables';
