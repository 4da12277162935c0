export { everyInvoice, exportInvoices } from './accounting/export';
export { eraseDraftsOf, eraseInvoicesOf } from './erasure';
export { invoices } from './tables';
