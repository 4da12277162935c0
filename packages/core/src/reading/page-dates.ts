import type { IsoDate } from '../dates';
import type { Caption } from './caption';
import { captionsOf } from './captions';
import { means } from './cues';
import { isExpiryRole, labelDate, type Labelling } from './date-roles';
import { classOf } from './medical-class';
import { minBy, sum } from './numbers';
import type { Excerpt, Passage } from './passages';
import { withPeriods } from './periods';
import type { DayOrder, Interpretation, PrintedDate } from './printed-dates';
import { english, LANGUAGES, type Language } from './vocabulary';

/** A printed date, understood in the light of the whole page. */
export interface PageDate extends PrintedDate, Excerpt, Labelling {
  date: IsoDate;
  /** What else it may be, when nothing on the page settles it. */
  alternatives: IsoDate[];
  /** Whether it reads only in the order that the rest of the page does not use. */
  againstOrder: boolean;
}

const US_ADDRESS = /\b[A-Z]{2},? ?\d{5}(-\d{4})?$/;
const TRAILING_REACH = 20;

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
  const best = minBy(LANGUAGES, (language) => -evidence(language));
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

/** A sentence may name the class after its date: "on 5 May for Class 2 and on 6 June for LAPL". */
function withTrailingClasses(dates: PageDate[]): PageDate[] {
  const marked = dates.map((date, index) => {
    const { passage, end: start } = date;
    const end = Math.min(start + TRAILING_REACH, dates[index + 1]?.start ?? passage.text.length);
    const after: Caption = {
      side: 'inline',
      lines: [{ passage, start, end }],
      adjacent: true,
      snug: true,
    };
    const before = date.captions.filter(({ side }) => side === 'inline');
    return { date, after, leads: Boolean(classOf(before)), trails: Boolean(classOf([after])) };
  });
  const first = marked.find(({ leads, trails }) => leads || trails);
  const classesTrail =
    marked.at(-1)?.trails || (first && !first.leads && isExpiryRole(first.date.role));
  if (!classesTrail) return dates;
  return marked.map(({ date, after }) => ({ ...date, captions: [after, ...date.captions] }));
}

export function findPageDates(passages: readonly Passage[]): PageDate[] {
  const language = nationalLanguage(passages);
  const order = dayOrderOf(passages, language);
  const datesIn = (passage: Passage) =>
    passage.dates.map((printed) => ({
      ...printed,
      passage,
      ...settle(printed.interpretations, order, language),
      ...labelDate(captionsOf({ ...printed, passage }, passages)),
    }));
  return withPeriods(passages.map(datesIn).flatMap(withTrailingClasses));
}
