export { eraseInvoicesOf } from './erasure';
export { exportInvoices } from './export';
