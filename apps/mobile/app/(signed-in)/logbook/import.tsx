export { ImportScreen as default } from '@/modules/imports/ImportScreen';
