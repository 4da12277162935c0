// Apart from `payment-codes` because the transliteration tables are too large for the app.
export { invoicePayloads, payeeProblems, version1Payloads } from './invoice';
export { oneLine } from './order';
