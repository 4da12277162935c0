import { electronicFormatIBAN, friendlyFormatIBAN, isValidIBAN } from 'ibantools';
import * as jsvat from 'jsvat-next';
import { text, withoutLabel } from '../fields';

// Node finds no names in this package's minified CommonJS, and bundlers find no default.
const { checkVAT, countries } = (Reflect.get(jsvat, 'default') ?? jsvat) as typeof jsvat;

const compact = (typed: string) =>
  withoutLabel(typed)
    .replace(/[\s.-]/g, '')
    .toUpperCase();

export const iban = text(60, 'Enter an IBAN')
  .overwrite((typed) => electronicFormatIBAN(compact(typed).replace(/^(IBAN|TRR)/, '')) ?? '')
  .refine((value) => isValidIBAN(value), 'That IBAN is not valid. Check it for a mistyped digit');

/** In groups of four, as printed. */
export function formatIban(value: string): string {
  return friendlyFormatIBAN(value) ?? value;
}

// The library's pattern for Norway matches no real ID.
const CHECKED_COUNTRIES = countries.filter(({ name }) => name !== 'Norway');

/** An ID of a country that the library cannot check passes by its shape. */
function isVatId(value: string): boolean {
  const { isValid, isSupportedCountry } = checkVAT(value, CHECKED_COUNTRIES);
  return isSupportedCountry ? isValid : /\d{5}/.test(value);
}

export const vatId = text(60, 'Enter a VAT ID')
  .overwrite(compact)
  .regex(/^[A-Z]{2}[A-Z\d+*]+$/, { error: 'Start with the country code, as in SI…', abort: true })
  .refine(isVatId, 'That VAT ID is not valid. Check its digits');

/** Other countries' tax numbers are longer than Slovenia's eight digits, and are kept as typed. */
export const taxNumber = text(60, 'Enter a tax number')
  .overwrite(
    (typed) => /^(?:SI)?(\d{1,8})$/.exec(compact(typed))?.[1] ?? withoutLabel(typed).toUpperCase(),
  )
  .refine(
    (value) =>
      /^\d{1,8}$/.test(value)
        ? vatId.safeParse(`SI${value}`).success
        : /\d{5}/.test(compact(value)),
    'That tax number is not valid. A Slovenian one has 8 digits',
  );

/** Why the two cannot belong to one taxpayer: a Slovenian VAT ID is `SI` and the tax number. */
export function taxNumberClash(ids: { vatId?: string | null; taxNumber?: string | null }) {
  const expected = ids.vatId?.startsWith('SI') ? ids.vatId.slice(2) : undefined;
  return expected && ids.taxNumber && ids.taxNumber !== expected
    ? `The VAT ID ${ids.vatId} belongs to the tax number ${expected}. Correct one of them`
    : undefined;
}
