export { SiteField } from './SiteField';
export { useSites } from './use-sites';
