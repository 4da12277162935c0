import de from 'i18n-iso-countries/langs/de.json' with { type: 'json' };
import en from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import es from 'i18n-iso-countries/langs/es.json' with { type: 'json' };
import fr from 'i18n-iso-countries/langs/fr.json' with { type: 'json' };
import hr from 'i18n-iso-countries/langs/hr.json' with { type: 'json' };
import it from 'i18n-iso-countries/langs/it.json' with { type: 'json' };
import sl from 'i18n-iso-countries/langs/sl.json' with { type: 'json' };
import { foldForSearch, type Address } from '../fields';

const keyOf = (name: string) => foldForSearch(name).replace(/[^a-z]/g, '');

const EVERYDAY_NAMES = {
  GB: ['England', 'Scotland', 'Wales', 'Northern Ireland', 'Anglija', 'Velika Britanija'],
  NL: ['Holland', 'Nederland'],
  SI: ['SLO'],
  US: ['ZDA'],
};

let codesByName: Map<string, string> | undefined;

function indexNames() {
  const lists = [EVERYDAY_NAMES, ...[de, es, fr, hr, it, sl, en].map(({ countries }) => countries)];
  const named = lists.flatMap((list) => Object.entries<string | string[]>(list));
  return new Map(
    named.flatMap(([code, names]) => [code, names].flat().map((name) => [keyOf(name), code])),
  );
}

/** The ISO 3166 code of a country typed as its code, or by its name in one of seven languages. */
export function countryCode(typed: string): string | undefined {
  codesByName ??= indexNames();
  return codesByName.get(keyOf(typed));
}

const POSTCODE_AFTER_TOWN = ['AU', 'CA', 'GB', 'IE', 'IN', 'JP', 'KR', 'NZ', 'US', 'ZA'];

/** `5220 Tolmin`, `Keswick CA12 5JR`, or the town alone. */
export function townLine({ postcode, city, country }: Address): string {
  const after = POSTCODE_AFTER_TOWN.includes(countryCode(country) ?? '');
  return (after ? `${city} ${postcode}` : `${postcode} ${city}`).trim();
}

/** As on an envelope. */
export function addressLines(address: Address): string[] {
  return [address.street, townLine(address), address.country].filter(Boolean);
}
