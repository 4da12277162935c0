import { cuesIn, cuesOf } from './caption';
import { means } from './cues';
import { isExpiryRole } from './date-roles';
import { countLetters } from './letters';
import { isInRow, riseBetween } from './neighbours';
import type { PageDate } from './page-dates';
import type { Excerpt } from './passages';
import type { Meaning } from './vocabulary';

const LONGEST_LINK = 24;
/** As in "1 May, 00:00 Uhr bis …". */
const LETTERS_BEFORE_LINK = 10;
const PERIOD_REACH = 3;

const says = ({ captions }: PageDate, meaning: Meaning) => means(captions.flatMap(cuesOf), meaning);

/** Whether the text that follows a date, up to `end`, is the "to" of "from … to …". */
function leadsOn({ passage, end: start }: Excerpt, end: number): boolean {
  const between = passage.text.slice(start, end);
  if (/^[ .]*[-~][ .]*$/.test(between)) return true;
  const until = cuesIn({ passage, start, end }).find((cue) => cue.meaning === 'until');
  if (!until || countLetters(between) > LONGEST_LINK) return false;
  return countLetters(passage.text.slice(start, until.start)) <= LETTERS_BEFORE_LINK;
}

function isPeriodInText(first: PageDate, second: PageDate): boolean {
  if (first.passage !== second.passage || first.end > second.start) return false;
  if (leadsOn(first, second.start)) return second.role !== 'unrelated';
  // Recognition often loses the dash. Two dates under one label are a period all the same.
  const hasNoLink = countLetters(first.passage.text.slice(first.end, second.start)) < 3;
  const sharesLabel =
    second.role === undefined || second.role === first.role || isExpiryRole(second.role);
  const isLabelledAsPair =
    first.role === 'likelyExpiry' ||
    says(first, 'from') ||
    (says(first, 'issue') && says(first, 'expiry'));
  return hasNoLink && sharesLabel && isLabelledAsPair;
}

/** A form may give "From" and "To" a row or a cell each, or two cells to one "Valid". */
function isPeriodInCells(first: PageDate, second: PageDate): boolean {
  const [one, other] = [first.passage, second.passage];
  if (one === other || other.isProse || second.role !== 'likelyExpiry') return false;
  if (riseBetween(one.box, other.box) > PERIOD_REACH * other.lineHeight) return false;
  if (first.role === 'beginning') return says(first, 'from') && says(second, 'until');
  if (first.role === 'likelyExpiry' && !says(first, 'until') && says(second, 'until')) return true;
  const isUnderNoHeading = second.captions.every(
    (caption) => caption.side === 'row' || cuesOf(caption).length === 0,
  );
  return (
    first.role === 'likelyExpiry' &&
    isInRow(one.box, other.box) &&
    one.box.x < other.box.x &&
    isUnderNoHeading
  );
}

function isPeriod(first: PageDate, second: PageDate): boolean {
  return (
    first.role !== 'birth' &&
    first.date < second.date &&
    (isPeriodInText(first, second) || isPeriodInCells(first, second))
  );
}

/** Of two dates that form a period the second is the expiry, whatever the label before them. */
export function withPeriods(dates: readonly PageDate[]): PageDate[] {
  return dates.map((date) => {
    const first = dates.findLast((other) => isPeriod(other, date));
    if (first) {
      const role = first.role === 'unrelated' ? 'unrelated' : 'expiry';
      return { ...date, role, contested: false, captions: [...date.captions, ...first.captions] };
    }
    const next = date.passage.dates.find(({ start }) => start >= date.end);
    // The second date may be hidden or misread.
    const isLeftOpen =
      date.role !== 'expiry' && leadsOn(date, next?.start ?? date.passage.text.length);
    const begins = isLeftOpen || dates.some((other) => isPeriod(date, other));
    return begins && date.role !== 'unrelated' ? { ...date, role: 'beginning' } : date;
  });
}
