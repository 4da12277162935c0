export { SitesScreen as default } from '@/modules/sites/SitesScreen';
