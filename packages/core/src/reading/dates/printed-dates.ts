import { monthRange, yearOf, type IsoDate } from '../../dates';
import { overlap, type Span } from '../text/letters';
import { monthsNamed, romanMonth } from './month-names';
import type { Language } from '../vocabulary';

export type DayOrder = 'dayFirst' | 'monthFirst';

/** One way to understand a printed date, and what the page must be like for it to hold. */
interface Interpretation {
  date: IsoDate;
  order?: DayOrder;
  language?: Language;
}

export interface PrintedDate extends Span {
  interpretations: Interpretation[];
  /** The digits as printed. A month alone has no day, and a named month has no digits. */
  day: string | undefined;
  month: string | undefined;
  year: string;
  /** What stands between the numbers, or `name` for a month in words. */
  style: string;
  /** Whether it is a date only once impossible characters are taken for what they resemble. */
  repaired: boolean;
  /** What is left of a date, such as 11/99/2027. It stands for its year's end, and is never offered. */
  isFragment: boolean;
}

/** A two-digit year further ahead than this belongs to the last century. */
const YEARS_AHEAD = 20;

// A label's last digit or a number may be joined to a date: "Class227/07/2028", "417/13.06.2028".
const START = String.raw`(?:(?<!\d|\d[./])|(?<=\p{L}\d)(?=\d\d)|(?<=\d/)(?=\d\d?\.)|(?<=\d{3}/)(?=\d\d/\d\d/\d{4}))`;
const ALONE = String.raw`(?<![\w./\-])`;
const GAP = String.raw` ?[./\-,:·] ?`;
// A time of day may be glued to the year.
const LONG_YEAR = String.raw`(?:19|2 ?0) ?\d ?\d(?:(?!\d)|(?=\d\d:\d\d))`;
const YEAR = String.raw`(?<year>${LONG_YEAR}|\d\d(?![\d]|[:./]\d))`;
const DAY = String.raw`(?<day>\d\d?)`;
// Raised, the letters of "9th" come back as almost anything.
const ORDINAL = String.raw`(?: ?(?:st|nd|rd|th|er|[°ºo])(?!\p{L})|(?<doubtful>[\p{L}"'*^%]{1,2})(?=[ ,]))?`;
const NAME = String.raw`(?<name>[\p{L}01][\p{L}01]{1,11}(?:\p{L}|[01](?= )))`;
const OF = String.raw`(?:(?:del?|of) |d['’])?`;
/** As in "3rdApril" and "1erjanvier", but not in the Polish "1 stycznia". */
const GLUED_ORDINAL = /^(?:(?:st|nd|rd|th)(?=\p{Lu})|er)/u;

const PATTERNS = [
  String.raw`${START}${DAY}(?:${GAP}| )(?<roman>[VX][IVXl1]{0,3}|[Il][IVXl]{0,2}|1[VX])(?:${GAP}| )${YEAR}`,
  String.raw`(?<!\d)(?<year>${LONG_YEAR})(?<gap>${GAP})(?<month>\d\d?)\k<gap>${DAY}(?!\d|[./]\d)`,
  String.raw`(?<![\d./\-])(?<year>${LONG_YEAR})(?<gap>\. ?| )(?<month>\d\d)(?:\. ?| )(?<day>\d\d)(?![ ./\-]?\d)`,
  String.raw`${START}(?<first>\d\d?)(?<gap>${GAP}| )(?<second>\d\d?)(?:${GAP}| )(?<year>${LONG_YEAR})`,
  String.raw`${START}(?<first>\d\d?)(?<gap>${GAP})(?<second>\d\d?)${GAP}${YEAR}`,
  String.raw`${START}(?<first>\d\d)(?<gap>[./])(?<second>\d\d)(?<year>${LONG_YEAR})`,
  String.raw`${ALONE}(?<year>20[23]\d)(?<gap>)(?<month>\d\d)(?<day>\d\d)(?![\w/\-]|\.\d)`,
  String.raw`${ALONE}(?<first>\d\d)(?<doubtful>)(?<second>\d\d)(?<gap>[./]?)(?<year>20[23]\d)(?!\w)`,
  String.raw`${START}${DAY}${ORDINAL}[ .,/\-]{0,3}${OF}${NAME}(?: ?/ ?\p{L}{3,5})?[ .,/\-']{0,3}${OF}${YEAR}`,
  String.raw`${START}${DAY} ?de(?<name>\p{L}{4,10}?) ?de ?(?<year>${LONG_YEAR})`,
  // "Apr11 2029" is a misread "April 2029".
  String.raw`(?<!\p{L})${NAME}(?!1+ )[ ./\-]{0,2}${DAY}${ORDINAL}[ ,./\-]{1,3}(?<year>${LONG_YEAR})`,
  String.raw`(?<!\d)(?<year>${LONG_YEAR})[ .\-]{1,2}${NAME}[ .\-]{1,2}${DAY}(?!\d)`,
  String.raw`(?<!\p{L})${NAME}[ .,/\-]{0,2}${OF}(?<year>${LONG_YEAR})`,
  String.raw`(?<![\d/\-]|(?<!\p{L}{3})\.|\d[./\-] )(?<month>\d\d?)(?<gap> ?[./\-] ?)(?<year>${LONG_YEAR})(?![/\-]\d)`,
  String.raw`(?<![\d./\-])(?<month>\d\d)(?<gap> ?/ ?)(?<year>\d\d)(?![\d./\-])`,
  String.raw`${ALONE}(?<year>20[23]\d)(?<gap>-)(?<month>\d\d)(?![\w./\-])`,
  String.raw`(?<![\p{L}\d])(?<doubtful>)(?<name>\p{L}{3,10})\.?[ /\-]'?(?<year>[23]\d)\.?$`,
  String.raw`${ALONE}(?<fragment>[./\-]?\d\d?(?:[./\-][\w./\- ]{0,4}|\.? \p{L}{1,10} ))(?<!\d{3}/)(?<year>20[2-4]\d)(?![\w/\-])`,
  String.raw`${ALONE}(?<fragment>[./]\d\d[./])(?<year>\d\d)(?![\w/\-])`,
].map((pattern) => new RegExp(pattern, 'giu'));

/** Puts back a 0 or a 1 that was read as a letter in the midst of digits. Keeps every place. */
function withDigitsRestored(text: string): string {
  return text
    .replace(
      /(?<!\p{L})(?!(?<=\d[./] ?)[lI]+[./])[oOlI]{1,2}(?=\d|[./]\d)|(?<=\d|\d[./](?![lI]+[./]))[oOlI]{1,2}(?!\p{L})/gu,
      (run) => run.replace(/o/gi, '0').replace(/[lI]/g, '1'),
    )
    .replace(/(?<!\p{L})[lI](?=er(?!\p{L}))|(?<=[1-3])i(?= )/gu, '1')
    .replace(/(?<=[1-3])[oO](?=th)/g, '0');
}

/** In blur a slash reads as a 1, and a 0 as a 6, 8 or 9. Repairs those that no date can have. */
function withDigitsRepaired(text: string): string {
  return text
    .replace(/(?<![\d./-])([0-3]\d)[1/]([0-3]\d)[1/](20\d\d)(?!\d)/g, '$1/$2/$3')
    .replace(
      /(?<![\d./-])[689](?=\d[./-]\d\d[./-]\d{4}\b)|(?<=\d\d[./-])[689](?=\d[./-]\d{4}\b)/g,
      '0',
    )
    .replace(/^([1-3]) (\d)(?=[./-]\d\d[./-])/, ' $1$2')
    .replace(/(?<=\d\d[./-]\d\d[./-]2)[689](?=[23]\d(?!\d))/g, '0');
}

function fullYear(digits: string, today: IsoDate): number {
  if (digits.length === 4) return Number(digits);
  const inThisCentury = 2000 + Number(digits);
  return inThisCentury > yearOf(today) + YEARS_AHEAD ? inThisCentury - 100 : inThisCentury;
}

/** Nothing for a day that does not exist; the month's last day when there is no day. */
function dateOf(year: number, month: number | string, day: string | undefined): IsoDate[] {
  if (Number(month) < 1 || Number(month) > 12) return [];
  const yearAndMonth = `${year}-${String(month).padStart(2, '0')}`;
  const { from, to } = monthRange(yearAndMonth);
  const date = day === undefined ? to : `${yearAndMonth}-${day.padStart(2, '0')}`;
  return date >= from && date <= to ? [date] : [];
}

function interpret(parts: Partial<Record<string, string>>, year: number): Interpretation[] {
  const { first, second, day, month = '', name, roman, gap = '' } = parts;
  if (parts.fragment) return [{ date: `${year}-12-31` }];
  if (roman) return dateOf(year, romanMonth(roman), day).map((date) => ({ date }));
  if (name) {
    const word = name.replace(GLUED_ORDINAL, '');
    return monthsNamed(word, { misread: day !== undefined }).flatMap((named) =>
      dateOf(year, named.month, day).map((date) => ({ date, language: named.language })),
    );
  }
  if (!first || !second) return dateOf(year, month, day).map((date) => ({ date }));
  const dayFirst = dateOf(year, second, first);
  // Nobody puts the month first between dots.
  if (!/[/-]/.test(gap)) return dayFirst.map((date) => ({ date }));
  return [
    ...dayFirst.map((date) => ({ date, order: 'dayFirst' as const })),
    ...dateOf(year, first, second).map((date) => ({ date, order: 'monthFirst' as const })),
  ];
}

/** Finds the dates in a text, in reading order. */
export function findPrintedDates(text: string, today: IsoDate): PrintedDate[] {
  if (!/\d/.test(text)) return [];
  const asRead = withDigitsRestored(text);
  const digits = withDigitsRepaired(asRead);
  const dates: PrintedDate[] = [];
  for (const pattern of PATTERNS) {
    pattern.lastIndex = 0;
    for (let match = pattern.exec(digits); match; match = pattern.exec(digits)) {
      const parts: Partial<Record<string, string>> = match.groups ?? {};
      const span = { start: match.index, end: match.index + match[0].length };
      const year = (parts.year ?? '').replaceAll(' ', '');
      const interpretations = interpret(parts, fullYear(year, today));
      if (interpretations.length === 0 || dates.some((date) => overlap(date, span))) {
        pattern.lastIndex = span.start + 1;
        continue;
      }
      const [day, month] = [parts.first ?? parts.day, parts.second ?? parts.month];
      dates.push({
        ...span,
        interpretations,
        day,
        month,
        year,
        style: (parts.gap ?? parts.fragment)?.trim() ?? 'name',
        repaired: match[0] !== asRead.slice(span.start, span.end) || parts.doubtful !== undefined,
        isFragment: parts.fragment !== undefined,
      });
    }
  }
  return dates.sort((a, b) => a.start - b.start);
}
