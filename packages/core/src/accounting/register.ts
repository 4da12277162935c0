import { csvWriter, type CsvColumn, type CsvDialect } from '../csv';
import { vatCategoryOf } from '../eslog';
import {
  inBookOrder,
  negated,
  recipientsCountry,
  servicePeriodOf,
  type BookedDocument,
} from '../invoices';

/** A cancellation's amounts are negative, so that a column's sum is the period's. */
export function registerEntry({ kind, number, date, invoice }: BookedDocument) {
  const isOriginal = kind === 'invoice';
  const signed = (amount: string) => (isOriginal ? amount : negated(amount));
  const service = servicePeriodOf(invoice, invoice.issueDate);
  return {
    kind,
    number,
    date,
    serviceFrom: service.from,
    serviceTo: service.to,
    dueDate: isOriginal ? invoice.dueDate : null,
    buyer: invoice.recipientName,
    address: invoice.wording.recipientAddress.slice(0, 2).join(', '),
    country: recipientsCountry(invoice.issuer, invoice) ?? invoice.recipientAddress?.country,
    vatId: invoice.recipientVatId,
    taxNumber: invoice.recipientTaxNumber,
    net: signed(invoice.netTotal),
    vatRate: invoice.vatRate,
    vat: signed(invoice.vatTotal),
    vatCategory: vatCategoryOf(invoice).code,
    gross: signed(invoice.grossTotal),
    paidOn: isOriginal ? invoice.paidOn : null,
    reference: isOriginal ? invoice.reference : null,
    original: isOriginal ? null : invoice.number,
  };
}

export type RegisterEntry = ReturnType<typeof registerEntry>;

type NumberedEntry = RegisterEntry & { position: number };

const TITLES: Record<keyof NumberedEntry, string> = {
  position: 'No.',
  kind: 'Kind',
  number: 'Number',
  date: 'Date',
  serviceFrom: 'Service from',
  serviceTo: 'Service to',
  dueDate: 'Due',
  buyer: 'Buyer',
  address: 'Address',
  country: 'Country',
  vatId: 'VAT ID',
  taxNumber: 'Tax number',
  net: 'Net',
  vatRate: 'VAT rate',
  vat: 'VAT',
  vatCategory: 'VAT category',
  gross: 'Gross',
  paidOn: 'Paid',
  reference: 'Reference',
  original: 'Original',
};

const NUMBERS = ['position', 'net', 'vatRate', 'vat', 'gross'];

const COLUMNS = (Object.keys(TITLES) as (keyof NumberedEntry)[]).map(
  (field): CsvColumn<NumberedEntry> => ({
    title: TITLES[field],
    kind: NUMBERS.includes(field) ? 'number' : 'text',
    value: (entry) => entry[field],
  }),
);

/** The book of issued invoices, in the order of their days. */
export function registerCsv(entries: readonly RegisterEntry[], dialect: CsvDialect): string {
  const { header, records } = csvWriter(COLUMNS, dialect);
  const inOrder = [...entries].sort(inBookOrder);
  return header + records(inOrder.map((entry, index) => ({ ...entry, position: index + 1 })));
}
