import { bareLetters } from '../text/letters';
import { excerpt, type Excerpt, type Passage } from '../text/passages';
import { LANGUAGES } from '../vocabulary';

/** A length of time, as in "valid for 24 months". */
export interface Duration extends Excerpt {
  months: number;
}

const COUNT_AND_UNIT = /(?<![\d.,/])(?=(?<count>\d\d?|(?<!\p{L})\p{L}+ )\)? ?(?<unit>\p{L}+))/gu;
const MONTHS_IN = { month: 1, year: 12 };

const numerals = new Map(
  LANGUAGES.flatMap((language) => Object.entries(language.numerals ?? {})).map(([word, count]) => [
    bareLetters(word),
    count,
  ]),
);

function compileUnits(): Map<string, number> {
  const forms = LANGUAGES.flatMap(({ locales }) => locales).flatMap((locale) =>
    Object.entries(MONTHS_IN).flatMap(([unit, months]) => {
      const format = new Intl.NumberFormat(locale, { style: 'unit', unit, unitDisplay: 'long' });
      const parts = [1, 2, 3, 5].flatMap((count) => format.formatToParts(count));
      return parts
        .filter(({ type }) => type === 'unit')
        .map(({ value }) => [bareLetters(value), months] as const);
    }),
  );
  return new Map(forms);
}

let units: Map<string, number> | undefined;

export function findDurations(passage: Passage): Duration[] {
  return [...passage.text.matchAll(COUNT_AND_UNIT)].flatMap(
    ({ index: start, groups: { count = '', unit = '' } = {} }) => {
      units ??= compileUnits();
      const word = bareLetters(unit);
      // As in "Monaten" and "Jahres".
      const length = units.get(word) ?? (word.length > 4 ? (units.get(word.slice(0, -1)) ?? 0) : 0);
      const months = length * (Number(count) || (numerals.get(bareLetters(count)) ?? 0));
      const end = passage.text.indexOf(unit, start + 1) + unit.length;
      return months > 0 ? { ...excerpt(passage, start, end), months } : [];
    },
  );
}
