import { electronicFormatIBAN, friendlyFormatIBAN, isValidIBAN } from 'ibantools';
import * as jsvat from 'jsvat-next';
import { text } from '../fields';

// Node finds no names in this package's minified CommonJS, and bundlers find no default.
const { checkVAT, countries } = (Reflect.get(jsvat, 'default') ?? jsvat) as typeof jsvat;

const compact = (typed: string) => typed.replace(/[\s.-]/g, '').toUpperCase();

export const iban = text(60, 'Enter an IBAN')
  .overwrite((typed) => electronicFormatIBAN(compact(typed)) ?? '')
  .refine((value) => isValidIBAN(value), 'That IBAN is not valid. Check it for a mistyped digit');

/** In groups of four, as printed. */
export function formatIban(value: string): string {
  return friendlyFormatIBAN(value) ?? value;
}

export const vatId = text(30, 'Enter a VAT ID')
  .overwrite(compact)
  .regex(/^[A-Z]{2}[A-Z\d+*]+$/, { error: 'Start with the country code, as in SI…', abort: true })
  .refine(
    (value) => checkVAT(value, countries).isValid,
    'That VAT ID is not valid. Check its digits',
  );

/** Other countries' tax numbers are longer than Slovenia's eight digits, and are kept as typed. */
export const taxNumber = text(30, 'Enter a tax number')
  .overwrite((typed) => /^(?:SI)?(\d{1,8})$/.exec(compact(typed))?.[1] ?? typed.toUpperCase())
  .refine(
    (value) =>
      /^\d{1,8}$/.test(value)
        ? vatId.safeParse(`SI${value}`).success
        : /\d{5}/.test(compact(value)),
    'That tax number is not valid. A Slovenian one has 8 digits',
  );
