// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- ambient types cannot be imported, and the app and server compile this file too
/// <reference path="./punycode.d.ts" />
import punycode from 'punycode.js';
import { z } from 'zod';
import { typedDecimal, type DecimalRule } from '../money';
import { visibleText, withoutLabel } from './pasted';

/** Made by the client, so that a create sent twice is one row. */
export const id = z.guid('Choose one').toLowerCase();

/** Visible, trimmed text, which may be empty. */
export function text(maxLength: number, whenMissing = 'Enter some text') {
  return z
    .string(whenMissing)
    .overwrite(visibleText)
    .max(maxLength, `At most ${maxLength} characters`);
}

export function requiredText(maxLength: number, whenMissing: string) {
  return text(maxLength, whenMissing).min(1, whenMissing);
}

function isBlank(value: unknown): boolean {
  if (typeof value === 'string') return visibleText(value) === '';
  return typeof value === 'object' && value !== null && Object.values(value).every(isBlank);
}

/** A field that may be left out. Left blank, it is null, which clears a stored value. */
export function clearable<Schema extends z.ZodType>(schema: Schema) {
  const blankAsNull = (value: z.input<Schema> | '' | null) => (isBlank(value) ? null : value);
  return z.preprocess(blankAsNull, schema.nullable()).optional();
}

/** A number from JSON, or as typed into a field or a query string. */
export function typedNumber(rule: DecimalRule) {
  const { places, max, min = 0 } = rule;
  const fromText = typedDecimal(rule);
  const read = (value: number | string, context: z.RefinementCtx) => {
    if (typeof value !== 'string') return value;
    const { data, error } = fromText.safeParse(value);
    for (const { message } of error?.issues ?? []) context.addIssue(message);
    return data?.toNumber() ?? z.NEVER;
  };
  const number = places === 0 ? z.int('Enter a whole number') : z.number('Enter a number');
  return z.preprocess(read, number.min(min, `At least ${min}`).max(max, `At most ${max}`));
}

export function wholeNumber(min: number, max: number, unit?: RegExp) {
  return typedNumber({ places: 0, min, max, unit });
}

/** In its ASCII form, so that both spellings of an accented domain are one account. */
export const email = z
  .string('Enter an e-mail address')
  .max(254, { error: 'That address is too long', abort: true })
  .overwrite((typed) => {
    const address = withoutLabel(visibleText(typed)).replace(/^[^<]*<(.*)>$/, '$1');
    return punycode.toASCII(address.toLowerCase());
  })
  .check(z.email('Enter an address such as ana@example.com'));

/** Kept as typed, since a number without a country code means something only to its owner. */
export const phone = text(40, 'Enter a phone number')
  .overwrite(withoutLabel)
  .refine(
    (typed) => /^\(?\+?[\d\s()/.-]+$/.test(typed) && /^\d{6,17}$/.test(typed.replace(/\D/g, '')),
    'Enter a phone number such as +386 41 123 456',
  );

export const address = z
  .object(
    {
      street: requiredText(120, 'Enter the street and number'),
      postcode: text(16).default(''),
      city: requiredText(80, 'Enter the town or city'),
      country: text(60).default(''),
    },
    'Enter the address',
  )
  // Many other countries have no postcodes.
  .refine(({ postcode, country }) => postcode !== '' || country !== '', {
    path: ['postcode'],
    error: 'Enter the postcode',
    // Also beside another missing part, so that the form marks both at once.
    when: ({ value }) => typeof value === 'object' && value !== null,
  });
export type Address = z.output<typeof address>;
