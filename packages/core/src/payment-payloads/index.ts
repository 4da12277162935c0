// Apart from `payment-codes` because the transliteration tables are too large for the app.
export { invoicePayloads } from './invoice';
