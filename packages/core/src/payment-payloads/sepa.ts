import { oneLine, type PaymentOrder } from './order';

const NAME_LENGTH = 70;
/** What the other fields, at their longest here, leave of the 331 bytes. */
const NAME_BYTES = 210;

function utf8Length(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '.').length;
}

function payeeName(name: string): string {
  const characters = [...oneLine(name)].slice(0, NAME_LENGTH);
  while (utf8Length(characters.join('')) > NAME_BYTES) characters.pop();
  return characters.join('').trimEnd();
}

/** The European Payments Council's code (EPC069-12), which banking apps abroad read. */
export function sepaPayload({ payee, iban, amount, reference, purpose }: PaymentOrder): string {
  return [
    'BCD',
    '002', // Version
    '1', // UTF-8
    'SCT',
    '', // BIC
    payeeName(payee.name),
    iban,
    `EUR${amount}`,
    '', // Purpose code
    '', // Structured reference, which takes only the RF kind
    `${reference} ${purpose}`,
  ].join('\n');
}
