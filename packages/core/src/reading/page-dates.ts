import type { IsoDate } from '../dates';
import { captionsOf, cuesIn, cuesOf } from './captions';
import { means } from './cues';
import { isExpiryRole, labelDate, type Labelling } from './date-roles';
import { countLetters } from './letters';
import { riseBetween } from './neighbours';
import { cheapest, sum } from './numbers';
import type { Excerpt, Passage } from './passages';
import type { DayOrder, Interpretation, PrintedDate } from './printed-dates';
import { english, LANGUAGES, type Language, type Meaning } from './vocabulary';

/** A printed date, understood in the light of the whole page. */
export interface PageDate extends PrintedDate, Excerpt, Labelling {
  date: IsoDate;
  /** What else it may be, when nothing on the page settles it. */
  alternatives: IsoDate[];
  /** Whether it reads only in the order that the rest of the page does not use. */
  againstOrder: boolean;
}

const US_ADDRESS = /\b[A-Z]{2},? ?\d{5}(-\d{4})?$/;
const RANGE_LETTERS = 24;
const PERIOD_REACH = 3;

/** The language with the most letters in phrases that English does not share. */
function nationalLanguage(passages: readonly Passage[]): Language | undefined {
  const telling = passages
    .flatMap(({ cues }) => cues)
    .filter(
      (cue) =>
        cue.misreadLetters === 0 && cue.end - cue.start > 4 && !cue.languages.includes(english),
    );
  const evidence = (language: Language) =>
    sum(
      telling.filter((cue) => cue.languages.includes(language)).map((cue) => cue.end - cue.start),
    );
  const best = cheapest(LANGUAGES, (language) => -evidence(language));
  return best && evidence(best) >= 14 ? best : undefined;
}

function dayOrderOf(
  passages: readonly Passage[],
  language: Language | undefined,
): DayOrder | undefined {
  const cues = passages
    .flatMap((passage) => passage.cues)
    .filter((cue) => cue.misreadLetters === 0 || cue.end - cue.start > 7);
  const text = passages.map((passage) => passage.text);
  const shown = passages
    .flatMap(({ dates }) => dates)
    .flatMap(({ interpretations }) =>
      interpretations.length === 1 ? (interpretations[0]?.order ?? []) : [],
    );
  const isAmerican =
    means(cues, 'monthFirst') || text.some((line) => line.includes(',') && US_ADDRESS.test(line));
  const isEuropean =
    means(cues, 'dayFirst', 'lapl') || text.some((line) => /licence|£|€/i.test(line));
  const count = (order: DayOrder) => shown.filter((one) => one === order).length;
  const lead =
    2 * (count('dayFirst') - count('monthFirst')) +
    (language ? 3 : 0) +
    Number(isEuropean) -
    Number(isAmerican);
  if (lead === 0) return undefined;
  return lead > 0 ? 'dayFirst' : 'monthFirst';
}

function settle(
  all: readonly Interpretation[],
  order: DayOrder | undefined,
  language: Language = english,
) {
  const inOrder = all.filter((one) => !order || !one.order || one.order === order);
  const inLanguage = inOrder.filter((one) => one.language === language);
  const fitting = [inLanguage, inOrder, all].find(({ length }) => length > 0) ?? all;
  const [date = '', ...alternatives] = new Set(fitting.map((one) => one.date));
  return { date, alternatives, againstOrder: inOrder.length === 0 };
}

/** Whether the text that follows a date begins like the "to" of "from … to …". */
function opensRange({ passage, end: start }: Excerpt, end: number): boolean {
  const between = passage.text.slice(start, end);
  if (/^[ .]*[-~][ .]*$/.test(between)) return true;
  const until = cuesIn({ passage, start, end }).find((cue) => cue.meaning === 'until');
  const isBrief = countLetters(between) <= RANGE_LETTERS;
  return (
    isBrief && until !== undefined && countLetters(passage.text.slice(start, until.start)) <= 10
  );
}

/** Of two dates that form a range, the second is the expiry, whatever the label before them. */
function withRanges(dates: PageDate[]): PageDate[] {
  return dates.map((date, index) => {
    const [before, after] = [dates[index - 1], dates[index + 1]];
    if (before && before.date < date.date) {
      const isBare = countLetters(date.passage.text.slice(before.end, date.start)) < 3;
      const underOneLabel =
        isBare && (isExpiryRole(before.role) || means(before.captions.flatMap(cuesOf), 'from'));
      const hasOwnLabel =
        date.captions[0]?.lines[0]?.passage !== date.passage &&
        date.role !== before.role &&
        date.role !== undefined;
      if (
        (opensRange(before, date.start) && date.role !== 'unrelated') ||
        (underOneLabel && !hasOwnLabel)
      ) {
        const role = before.role === 'unrelated' ? 'unrelated' : 'expiry';
        return {
          ...date,
          role,
          contested: false,
          captions: [...date.captions, ...before.captions],
        };
      }
    }
    const rest = date.passage.text.slice(date.end, after?.start);
    const leadsOn =
      opensRange(date, after?.start ?? date.passage.text.length) &&
      (after !== undefined || date.role !== 'expiry');
    const isFirstOfTwo =
      after !== undefined &&
      after.date > date.date &&
      countLetters(rest) < 3 &&
      date.role === 'likelyExpiry';
    return (leadsOn || isFirstOfTwo) && date.role !== 'unrelated'
      ? { ...date, role: 'beginning' }
      : date;
  });
}

/** A form may give "From" and "To" a row or a cell each. */
function closesPeriod(date: PageDate, dates: readonly PageDate[]): boolean {
  const says = ({ captions }: PageDate, meaning: Meaning) =>
    means(captions.flatMap(cuesOf), meaning);
  const opensIt = (other: PageDate) =>
    other.role === 'beginning' &&
    other.date < date.date &&
    says(other, 'from') &&
    riseBetween(other.passage.box, date.passage.box) < PERIOD_REACH * date.passage.lineHeight;
  return (
    date.role === 'likelyExpiry' &&
    !date.passage.isProse &&
    says(date, 'until') &&
    dates.some(opensIt)
  );
}

export function findPageDates(passages: readonly Passage[]): PageDate[] {
  const language = nationalLanguage(passages);
  const order = dayOrderOf(passages, language);
  const dates = passages.flatMap((passage) =>
    withRanges(
      passage.dates.map((printed) => ({
        ...printed,
        passage,
        ...settle(printed.interpretations, order, language),
        ...labelDate(captionsOf({ ...printed, passage }, passages)),
      })),
    ),
  );
  return dates.map((date) => (closesPeriod(date, dates) ? { ...date, role: 'expiry' } : date));
}
