import type { IsoDate } from '../dates';
import type { Amount } from '../money';

export interface Party {
  name: string;
  street: string;
  /** With its postcode, as in `5220 Tolmin`. */
  city: string;
}

/** A bank transfer, as either kind of code describes it. */
export interface PaymentOrder {
  payer: Party;
  payee: Party;
  iban: string;
  amount: Amount;
  reference: string;
  purposeCode: string;
  purpose: string;
  dueDate: IsoDate | null;
}

/** Both formats give each field a line, so a line break in a name would shift all that follow. */
export function oneLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}
