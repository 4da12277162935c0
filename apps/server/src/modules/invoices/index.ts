export { everyInvoice } from './accounting/export';
export { eraseDraftsOf, eraseInvoicesOf } from './erasure';
export { invoices } from './tables';
