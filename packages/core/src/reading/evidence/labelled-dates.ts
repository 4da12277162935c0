import { addDays, type IsoDate } from '../../dates';
import { dateSettler } from '../dates/day-order';
import type { PrintedDate } from '../dates/printed-dates';
import { classOf } from '../fields/medical-class';
import { findLabels } from '../labels/find-labels';
import { termsIn, textOf, type Label } from '../labels/label';
import { nextBelow, nextRight } from '../labels/neighbours';
import type { Excerpt, Passage } from '../text/passages';
import { termsMeaning } from '../text/terms';
import { withPeriods } from './periods';
import { chooseLabels, isEnd, type Labelling } from './role';

/** A printed date with the day that it means and the words that label it. */
export interface LabelledDate extends PrintedDate, Excerpt, Labelling {
  date: IsoDate;
  /** What else it may be, when nothing on the page settles it. */
  alternatives: IsoDate[];
  isAmbiguous: boolean;
  endsPeriod: boolean;
}

const TRAILING_REACH = 20;
const MIDNIGHT = String.raw`(?<![\d:.,])(?:[0oO]{1,2}[:.h] ?[0oO][01oO](?![\d.]\d)|00? ?(?:h\b|Uhr|ur[ei]|hor|heure|sati|uur|hod)|(?<=ore )00?\b|12[:.]0[01] ?[aA]\.?[mM]|0001 ?h)`;
const MIDNIGHT_AFTER = new RegExp(
  String.raw`^[\s.,(]*(?:\p{L}{1,5}[., ]{0,2}){0,2}${MIDNIGHT}`,
  'u',
);
const MIDNIGHT_BEFORE = new RegExp(MIDNIGHT, 'u');

/** A sentence may name the class after its date: "on 5 May for Class 2 and on 6 June for LAPL". */
function withTrailingClasses(dates: LabelledDate[]): LabelledDate[] {
  const marked = dates.map((date, index) => {
    const { passage, end: start } = date;
    const end = Math.min(start + TRAILING_REACH, dates[index + 1]?.start ?? passage.text.length);
    const after: Label = {
      side: 'inline',
      lines: [{ passage, start, end }],
      adjacent: true,
      close: true,
    };
    const before = date.labels.filter(({ side }) => side === 'inline');
    return { date, after, leads: Boolean(classOf(before)), trails: Boolean(classOf([after])) };
  });
  const first = marked.find(({ leads, trails }) => leads || trails);
  const classesTrail = marked.at(-1)?.trails || (first && !first.leads && isEnd(first.date.role));
  return classesTrail
    ? marked.map(({ date, after }) => ({ ...date, labels: [after, ...date.labels] }))
    : dates;
}

/** Cover that ends at 00:00 has its last day the day before. */
function endsAtMidnight(
  { passage, end, role, labels: [label] }: LabelledDate,
  passages: readonly Passage[],
) {
  if (!isEnd(role)) return false;
  const rest = passage.text.slice(end);
  const cells = /^\W*$/.test(rest)
    ? [nextRight(passage.box, passages), nextBelow(passage.box, passages, 0.5)]
    : [];
  const after = [rest, ...cells.flatMap((cell) => (cell?.dates.length === 0 ? cell.text : []))];
  // In "from 1 May, 00:00, until 30 April", the time is the first day's.
  const before = (label?.lines ?? []).map((line) => {
    const [word] = termsMeaning(termsIn(line), 'until', 'expiry');
    const followsDate = line.passage.dates.some((date) => date.end === line.start);
    return textOf({ ...line, start: word?.start ?? (followsDate ? line.end : line.start) });
  });
  return (
    after.some((text) => MIDNIGHT_AFTER.test(text)) ||
    before.some((text) => MIDNIGHT_BEFORE.test(text))
  );
}

export function findLabelledDates(passages: readonly Passage[]): LabelledDate[] {
  const settle = dateSettler(passages);
  const datesIn = (passage: Passage) =>
    passage.dates.map((printed) => ({
      ...printed,
      ...settle(printed),
      ...chooseLabels(findLabels({ ...printed, passage }, passages)),
      passage,
      endsPeriod: false,
    }));
  const dayBefore = (date: IsoDate) => addDays(date, -1);
  return withPeriods(passages.map(datesIn).flatMap(withTrailingClasses)).map((one) =>
    endsAtMidnight(one, passages)
      ? { ...one, date: dayBefore(one.date), alternatives: one.alternatives.map(dayBefore) }
      : one,
  );
}
