// Only the server imports it.
export { eslogXml } from './message';
export { vatCategoryOf } from './vat';
