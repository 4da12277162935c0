import anyAscii from 'any-ascii';
import { formatDate } from '../dates';
import { isLatin2 } from '../payment-codes';
import { oneLine, type Party, type PaymentOrder } from './order';

const PARTY_LENGTH = 33;
const PURPOSE_LENGTH = 42;
const AMOUNT_DIGITS = 11;

const PICTURE = /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}/u;

function inLatin2(character: string): string {
  if (isLatin2(character)) return character;
  // Transliterated, an emoji would become its name, as in ":parachute:".
  return PICTURE.test(character) ? '' : anyAscii(character);
}

/** Each character of the result is one byte. */
function field(text: string, maxLength: number): string {
  return oneLine(Array.from(oneLine(text), inLatin2).join(''))
    .slice(0, maxLength)
    .trimEnd();
}

/** Whether anything of the text is left in a UPN code. */
export function fitsUpn(text: string): boolean {
  return field(text, PARTY_LENGTH) !== '';
}

function partyFields({ name, street, city }: Party): string[] {
  return [name, street, city].map((text) => field(text, PARTY_LENGTH));
}

/** The twenty fields of a UPN QR, as the Bank Association of Slovenia defines them. */
export function upnPayload(order: PaymentOrder): string {
  const fields = [
    'UPNQR',
    '', // Payer's IBAN
    '', // Deposit
    '', // Withdrawal
    '', // Payer's reference
    ...partyFields(order.payer),
    order.amount.replace('.', '').padStart(AMOUNT_DIGITS, '0'),
    '', // Payment date
    '', // Urgent
    order.purposeCode,
    field(order.purpose, PURPOSE_LENGTH),
    order.dueDate ? formatDate(order.dueDate, 'numeric') : '',
    order.iban,
    order.reference.replaceAll(' ', ''),
    ...partyFields(order.payee),
  ];
  const counted = `${fields.join('\n')}\n`;
  return `${counted}${String(counted.length).padStart(3, '0')}\n`;
}
