import { distance } from 'fastest-levenshtein';
import { bareLetters } from '../text/letters';
import { LANGUAGES, type Language } from '../vocabulary';

/** One name can be two months: "listopada" is October in Croatian and November in Polish. */
export interface NamedMonth {
  month: number;
  language: Language;
}

const STYLES: Intl.DateTimeFormatOptions[] = [
  { month: 'long' },
  { month: 'short' },
  { month: 'long', day: 'numeric' },
  { month: 'short', day: 'numeric' },
];
const ROMAN = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x', 'xi', 'xii'];
const SHORTEST_NAME = 3;
const SHORTEST_MISREAD_NAME = 6;

function compileNames(): Map<string, NamedMonth[]> {
  const names = new Map<string, NamedMonth[]>();
  for (const language of LANGUAGES) {
    const formats = language.locales.flatMap((locale) =>
      STYLES.map((style) => new Intl.DateTimeFormat(locale, { ...style, timeZone: 'UTC' })),
    );
    for (const [name, month] of Object.entries(language.moreMonths ?? {})) {
      names.set(bareLetters(name), [{ month, language }]);
    }
    for (let month = 1; month <= 12; month++) {
      const words = formats
        .flatMap((format) => format.formatToParts(Date.UTC(2001, month - 1, 15)))
        .flatMap((part) => (part.type === 'month' ? (part.value.match(/\p{L}+/gu) ?? []) : []));
      for (const name of new Set(words.map(bareLetters))) {
        if (name.length < SHORTEST_NAME) continue;
        names.set(name, [...(names.get(name) ?? []), { month, language }]);
      }
    }
  }
  return names;
}

/** Zero for anything else. */
export const romanMonth = (numeral: string) => ROMAN.indexOf(bareLetters(numeral)) + 1;

let monthNames: Map<string, NamedMonth[]> | undefined;

export function monthsNamed(word: string, options: { misread: boolean }): NamedMonth[] {
  monthNames ??= compileNames();
  const letters = bareLetters(word);
  const exact = monthNames.get(letters);
  if (exact || !options.misread || letters.length < SHORTEST_MISREAD_NAME - 1) return exact ?? [];
  return [...monthNames]
    .filter(([{ length }]) => length >= SHORTEST_MISREAD_NAME)
    .filter(([name]) => distance(name, letters) <= name.length / 4)
    .flatMap(([, months]) => months);
}
