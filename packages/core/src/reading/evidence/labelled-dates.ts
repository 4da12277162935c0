import { addDays, type IsoDate } from '../../dates';
import { dateSettler } from '../dates/day-order';
import type { PrintedDate } from '../dates/printed-dates';
import { classOf } from '../fields/medical-class';
import { labelOf } from '../labels/find-labels';
import { leftOf, nextBelow, nextRight } from '../labels/neighbours';
import { countLetters } from '../text/letters';
import { excerpt, type Passage } from '../text/passages';
import { means, termsMeaning } from '../text/terms';
import { isEnd, labelled, type Labelled } from './role';
import type { Sheet } from './sheet';

/** A printed date with the day that it means and the words that label it. */
export interface LabelledDate extends PrintedDate, Labelled {
  date: IsoDate;
  /** What else it may be, when nothing on the page settles it. */
  alternatives: IsoDate[];
  isAmbiguous: boolean;
  endsPeriod?: boolean;
}

/** As in "1 May, 00:00 Uhr bis …". */
const LETTERS_BEFORE_LINK = 10;
const MIDNIGHT = String.raw`(?<![\d:.,])(?:[0oO]{1,2}[:.h] ?[0oO][01oO](?![\d.]\d)|00? ?(?:h\b|Uhr|ur[ei]|hor|heure|sati|uur|hod)|(?<=ore )00?\b|12[:.]0[01] ?[aA]\.?[mM]|0001 ?h)`;
const MIDNIGHT_AFTER = RegExp(String.raw`^[\s.,(]*(?:\p{L}{1,5}[., ]{0,2}){0,2}${MIDNIGHT}`, 'u');

const says = ({ labels }: Labelled, word: 'from' | 'until') => means(labels[0]?.terms, word);

/** The text between a date and the next of its passage. */
function linkAfter({ passage, end }: LabelledDate) {
  return excerpt(passage, end, passage.dates.find(({ start }) => start >= end)?.start);
}

/** A sentence may name the class after its date: "on 5 May for Class 2 and on 6 June for LAPL". */
function withTrailingClasses(dates: LabelledDate[]): LabelledDate[] {
  const after = (date: LabelledDate) => labelOf('inline', [linkAfter(date)]);
  if (!classOf(dates.slice(-1).map(after))) return dates;
  return dates.map((date) => ({ ...date, labels: [after(date), ...date.labels] }));
}

/** Whether a date is followed by the dash or the "to" of "from … to …". */
function leadsOn(date: LabelledDate): boolean {
  const { text, terms, start } = linkAfter(date);
  const isLastDay = date.role === 'end' || (date.role === 'likelyEnd' && says(date, 'until'));
  const until = isLastDay ? undefined : termsMeaning(terms, 'until')[0];
  const isNear = until && countLetters(text.slice(0, until.start - start)) <= LETTERS_BEFORE_LINK;
  return isNear ?? /^[ .]*[-~][ .]*$/.test(text);
}

function isPeriod(first: LabelledDate, second: LabelledDate, sheet: Sheet): boolean {
  if (first.role === 'birth' || first.date >= second.date) return false;
  const link = linkAfter(first);
  const isNext = first.passage === second.passage && link.end === second.start;
  if (isNext && leadsOn(first)) return true;
  // Recognition often loses the dash. Two dates side by side under one label are a period too.
  const isPair = first.role === 'likelyEnd' || (isNext && (first.contested || says(first, 'from')));
  const isBeside =
    sheet.kind === 'insurance' &&
    second.labels.every(({ side, terms }) => side === 'row' || terms.length === 0) &&
    leftOf(second.passage.box, sheet.passages)[0] === first.passage;
  return isPair && countLetters(link.text) < 3 && (isNext || isBeside);
}

/** Of two dates that form a period the second is the end, and the label before them is its own. */
function inPeriod(date: LabelledDate, dates: readonly LabelledDate[], sheet: Sheet): LabelledDate {
  const first = dates.find((other) => isPeriod(other, date, sheet));
  if (first) {
    const labels = [...date.labels.filter(({ side }) => side === 'inline'), ...first.labels];
    return { ...date, role: 'end', contested: false, endsPeriod: true, labels };
  }
  // The second date may be hidden or misread.
  const begins = leadsOn(date) || dates.some((other) => isPeriod(date, other, sheet));
  return begins ? { ...date, role: 'start' } : date;
}

/** Cover that ends at 00:00 has its last day the day before. At 00:01, either may be meant. */
function toLastDay(date: LabelledDate, { passages }: Sheet): LabelledDate {
  const { box, text } = date.passage;
  const rest = text.slice(date.end);
  const cells = /^\W*$/.test(rest) ? [nextRight(box, passages), nextBelow(box, passages, 0.5)] : [];
  const after = [rest, ...cells.map((cell) => (cell?.dates.length === 0 ? cell.text : ''))];
  // In "from 1 May, 00:00, until 30 April", the time is the first day's.
  const before = (date.labels[0]?.lines ?? []).map(({ passage, terms, start, end }) => {
    const word = termsMeaning(terms, 'until', 'expiry').at(-1)?.start;
    return passage.text.slice(word ?? (date.endsPeriod ? end : start), end);
  });
  const time =
    after.map((words) => MIDNIGHT_AFTER.exec(words)?.[0]).find(Boolean) ??
    RegExp(MIDNIGHT, 'u').exec(before.join(' '))?.[0];
  if (!time || !isEnd(date.role)) return date;
  const [day = '', ...others] = [date.date, ...date.alternatives].map((one) => addDays(one, -1));
  const alternatives = time.includes('01') ? [...others, date.date] : others;
  return { ...date, date: day, alternatives, isAmbiguous: date.isAmbiguous || !!alternatives[0] };
}

export function findLabelledDates(sheet: Sheet): LabelledDate[] {
  const settle = dateSettler(sheet.passages, sheet.language);
  const datesIn = (passage: Passage) =>
    passage.dates.map((printed) => {
      const value = labelled(excerpt(passage, printed.start, printed.end), sheet.passages);
      return { ...printed, ...settle(printed), ...value };
    });
  const dates = sheet.passages.map(datesIn).flatMap(withTrailingClasses);
  return dates.map((date) => toLastDay(inPeriod(date, dates, sheet), sheet));
}
