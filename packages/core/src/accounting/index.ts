// Only the server imports it.
export { eslogFile, invoiceFiles } from './files';
export { registerCsv, registerEntry, type RegisterEntry } from './register';
