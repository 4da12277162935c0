import { getCountryForTimezone } from 'countries-and-timezones';
import { isSupportedCountry, parsePhoneNumberFromString as parse } from 'libphonenumber-js/min';

const withPlus = (typed: string) => typed.replace(/^\(?(\+|00)/, '+');

/** A number as it was typed, such as `+386 (0)41 123-456`, in the form that a phone dials. */
export function diallable(typed: string): string {
  return parse(withPlus(typed))?.number ?? typed.replace(/[^\d+]/g, '');
}

/**
 * `+386 41 123 456`. A number without a country code is taken to be from the country of
 * `timezone`, and stays as typed if it cannot be.
 */
export function internationalPhone(typed: string, timezone: string): string {
  // Parsing a number takes longer than writing the whole rest of a flight's row.
  if (typed.startsWith('+')) return typed;
  const country = getCountryForTimezone(timezone)?.id ?? '';
  const number = parse(withPlus(typed), isSupportedCountry(country) ? country : undefined);
  return number?.isPossible() ? number.formatInternational() : typed;
}
