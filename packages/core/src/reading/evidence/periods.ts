import { termsIn, termsOf } from '../labels/label';
import { isInRow, riseBetween } from '../labels/neighbours';
import { countLetters } from '../text/letters';
import type { Excerpt } from '../text/passages';
import { means } from '../text/terms';
import type { Meaning } from '../vocabulary';
import type { LabelledDate } from './labelled-dates';
import { isEnd } from './role';

const LONGEST_LINK = 24;
/** As in "1 May, 00:00 Uhr bis …". */
const LETTERS_BEFORE_LINK = 10;
const PERIOD_REACH = 3;

const says = ({ labels }: LabelledDate, meaning: Meaning) =>
  means(labels.flatMap(termsOf), meaning);

/** Whether the text that follows a date, up to `end`, is the "to" of "from … to …". */
function leadsOn({ passage, end: start }: Excerpt, end: number): boolean {
  const between = passage.text.slice(start, end);
  if (/^[ .]*[-~][ .]*$/.test(between)) return true;
  const until = termsIn({ passage, start, end }).find((term) => term.meaning === 'until');
  if (!until || countLetters(between) > LONGEST_LINK) return false;
  return countLetters(passage.text.slice(start, until.start)) <= LETTERS_BEFORE_LINK;
}

function isPeriodInText(first: LabelledDate, second: LabelledDate): boolean {
  if (first.passage !== second.passage || first.end > second.start) return false;
  if (leadsOn(first, second.start)) return true;
  // Recognition often loses the dash. Two dates under one label are a period all the same.
  const hasNoLink = countLetters(first.passage.text.slice(first.end, second.start)) < 3;
  const isLabelledAsPair =
    first.role === 'likelyEnd' ||
    says(first, 'from') ||
    (says(first, 'issue') && says(first, 'expiry'));
  return (
    hasNoLink &&
    isLabelledAsPair &&
    (!second.role || second.role === first.role || isEnd(second.role))
  );
}

/** A form may give "From" and "To" a row or a cell each, or two cells to one "Valid". */
function isPeriodInCells(first: LabelledDate, second: LabelledDate): boolean {
  const [one, other] = [first.passage, second.passage];
  if (one === other || other.isProse || second.role !== 'likelyEnd') return false;
  if (riseBetween(one.box, other.box) > PERIOD_REACH * other.lineHeight) return false;
  if (first.role === 'start') return says(first, 'from') && says(second, 'until');
  if (first.role !== 'likelyEnd' || says(first, 'until')) return false;
  const isUnderNoHeading = second.labels.every(
    (label) => label.side === 'row' || termsOf(label).length === 0,
  );
  return (
    says(second, 'until') ||
    (isInRow(one.box, other.box) && one.box.x < other.box.x && isUnderNoHeading)
  );
}

const isPeriod = (first: LabelledDate, second: LabelledDate) =>
  first.role !== 'birth' &&
  first.date < second.date &&
  (isPeriodInText(first, second) || isPeriodInCells(first, second));

/** Of two dates that form a period the second is the end, and the label before them is its own. */
export function withPeriods(dates: readonly LabelledDate[]): LabelledDate[] {
  return dates.map((date) => {
    const first = dates.findLast((other) => isPeriod(other, date));
    if (first) {
      return {
        ...date,
        role: 'end',
        contested: false,
        endsPeriod: true,
        labels: [...date.labels, ...first.labels],
      };
    }
    const next = date.passage.dates.find(({ start }) => start >= date.end);
    // The second date may be hidden or misread.
    const isLeftOpen =
      date.role !== 'end' &&
      leadsOn(date, Math.min(next?.start ?? Infinity, date.end + LONGEST_LINK));
    return isLeftOpen || dates.some((other) => isPeriod(date, other))
      ? { ...date, role: 'start' }
      : date;
  });
}
