export { everyInvoice } from './accounting/export';
export { eraseDraftsOf, eraseInvoicesOf } from './erasure';
export { invoiceRecipients, invoices } from './tables';
