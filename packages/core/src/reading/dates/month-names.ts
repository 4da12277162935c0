import { distance } from 'fastest-levenshtein';
import { bareLetters } from '../text/letters';
import { LANGUAGES, type Language } from '../vocabulary';

const STYLES = (['long', 'short'] as const).flatMap((month): Intl.DateTimeFormatOptions[] => [
  { month, timeZone: 'UTC' },
  { month, timeZone: 'UTC', day: 'numeric' },
]);
const ROMAN = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x', 'xi', 'xii'];
const SHORTEST_MISREAD_NAME = 6;

function namesIn(language: Language) {
  const names = new Map(Object.entries(language.moreMonths ?? {}));
  for (const format of language.locales.flatMap((locale) =>
    STYLES.map((style) => new Intl.DateTimeFormat(locale, style)),
  ))
    for (let month = 1; month <= 12; month++) {
      const parts = format.formatToParts(Date.UTC(2001, month - 1, 15));
      const words = parts.find(({ type }) => type === 'month')?.value.match(/\p{L}{3,}/gu);
      for (const name of words ?? []) names.set(name, month);
    }
  return [...names].map(([name, month]) => ({ name, letters: bareLetters(name), month, language }));
}

let names: ReturnType<typeof namesIn> | undefined;
export const monthNames = () => (names ??= LANGUAGES.flatMap(namesIn));

/** Zero for anything else. */
export const romanMonth = (numeral: string) => ROMAN.indexOf(bareLetters(numeral)) + 1;

/** One name can be two months: "listopada" is October in Croatian and November in Polish. */
export function monthsNamed(word: string, options: { misread: boolean }) {
  const read = bareLetters(word);
  const exact = monthNames().filter(({ letters }) => letters === read);
  if (exact[0] || !options.misread) return exact;
  return monthNames()
    .filter(({ letters }) => letters.length >= SHORTEST_MISREAD_NAME)
    .filter(({ letters }) => distance(letters, read) <= letters.length / 4);
}
