import type { Bilingual } from '../api/invoices';
import { formatDate, type DateRange } from '../dates';
import { html, type Markup } from './markup';

/** The form's headings, in Slovene, which the law asks for, and in English for guests. */
const TERMS = {
  invoice: ['Račun', 'Invoice'],
  cancellation: ['Storno računa', 'Cancellation of invoice'],
  issuer: ['Izdajatelj', 'From'],
  recipient: ['Prejemnik', 'Billed to'],
  vatId: ['ID za DDV', 'VAT ID'],
  taxNumber: ['Davčna številka', 'Tax number'],
  account: ['TRR', 'IBAN'],
  issueDate: ['Kraj, datum izdaje', 'Issued'],
  serviceDate: ['Datum storitve', 'Date of service'],
  dueDate: ['Rok plačila', 'Due'],
  voidDate: ['Datum storna', 'Cancelled'],
  original: ['Stornirani račun', 'Cancels invoice'],
  originalDate: ['Datum računa', 'Invoice date'],
  description: ['Opis', 'Description'],
  qty: ['Količina', 'Quantity'],
  price: ['Cena', 'Price'],
  netPrice: ['Cena brez DDV', 'Net price'],
  grossPrice: ['Cena z DDV', 'Gross price'],
  discount: ['Popust', 'Discount'],
  vat: ['DDV', 'VAT'],
  amount: ['Znesek', 'Amount'],
  net: ['Osnova', 'Net amount'],
  total: ['Skupaj', 'Total'],
  toPay: ['Za plačilo', 'Total due'],
  byTransfer: ['Plačilo z nakazilom', 'Pay by bank transfer'],
  payee: ['Prejemnik plačila', 'Payee'],
  reference: ['Referenca', 'Reference'],
  purpose: ['Namen', 'Purpose'],
  purposeCode: ['Koda namena', 'Code'],
  paid: ['Plačano', 'Paid'],
  void: ['Stornirano', 'Void'],
  reason: ['Razlog storna', 'Why it is void'],
  replaces: ['Nadomešča stornirani račun', 'Replaces void invoice'],
  annex: ['Priloga k računu', 'Annex: list of flights'],
  flights: ['Poleti', 'Flights'],
  date: ['Datum', 'Date'],
  site: ['Vzletišče', 'Site'],
  times: ['Ure vzleta', 'Take-off times'],
  cash: ['Gotovina', 'Cash collected'],
  cashNote: [
    'Gotovina, ki jo je pilot prejel od potnikov, ne spreminja zneska za plačilo',
    'Cash that the pilot collected from passengers does not change the amount due',
  ],
} as const;

export type Term = keyof typeof TERMS;

/** `detail` follows the Slovene, as in "Tandemski polet, Kobala". */
export function inBoth({ sl, en }: Bilingual, detail = ''): Markup {
  return html`<span class="term">${sl + detail} <i lang="en">${en}</i></span>`;
}

export function term(name: Term, detail = ''): Markup {
  const [sl, en] = TERMS[name];
  return inBoth({ sl, en }, detail);
}

/** `1.234,50`. */
export function decimal(value: string): string {
  const [whole = '', fraction] = value.split('.');
  const grouped = whole.replace('-', '−').replace(/\B(?=(\d{3})+$)/g, '.');
  return fraction ? `${grouped},${fraction}` : grouped;
}

export const euros = (value: string) => `${decimal(value)}\u00a0€`;

export const percent = (rate: string) => `${decimal(rate)}\u00a0%`;

export const day = (date: string) => formatDate(date, 'numeric');

export function period({ from, to }: DateRange): string {
  return from === to ? day(from) : `${day(from)} – ${day(to)}`;
}
