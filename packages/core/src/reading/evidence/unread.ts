import { yearOf } from '../../dates';
import { classesIn } from '../fields/medical-class';
import { findLabels } from '../labels/find-labels';
import { termsOf, whole } from '../labels/label';
import { isBareValue, isBlank, isInRow, leftOf, nextBelow, nextRight } from '../labels/neighbours';
import { bottomOf, rightOf } from '../geometry';
import { countDigits } from '../text/letters';
import type { Passage } from '../text/passages';
import { means, termsMeaning } from '../text/terms';
import { WHOLE_DOCUMENT, type Candidate } from './candidates';
import { ownershipOf } from './owner';
import { chooseLabels, isEnd, roleIn } from './role';
import type { Sheet } from './sheet';
import { subjectsOn } from './subjects';

const WITHOUT_DAY = /^[./-] ?\d\d?[./-] ?(\d\d){1,2}\.?$/;
const LONE_YEAR = /(?<=^|[ ./-])(?<!(?:\d{3}|\p{L})[./-])20[2-4]\d(?![\w/-])/gu;

const isGarbled = ({ dates, text }: Passage) =>
  dates.length === 0 && countDigits(text) >= 4 && !/[$£€+]|,\d{3}|\p{Lu}{2}/u.test(text);

/** Whether something that may be this document's end was seen and made no date, such as 11/99/2027. */
export function hasGarbledDate(sheet: Sheet, earliestYear = yearOf(sheet.today)): boolean {
  return sheet.passages.some((passage) => {
    const { text, dates } = passage;
    const year = [...text.matchAll(LONE_YEAR)].find(
      ({ 0: digits, index }) =>
        Number(digits) >= earliestYear &&
        !dates.some(({ start, end }) => start <= index && index < end),
    );
    const isCell = isGarbled(passage) && isBareValue(passage);
    if (!year && !isCell) return false;
    const value = isCell
      ? whole(passage)
      : { passage, start: year?.index ?? 0, end: (year?.index ?? 0) + 4 };
    const { role, contested, labels } = chooseLabels(findLabels(value, sheet.passages));
    if (ownershipOf(value, labels, sheet).label === 'other' || (role && !isEnd(role))) return false;
    return (
      (isEnd(role) && !contested) ||
      WITHOUT_DAY.test(text) ||
      (year !== undefined && /[\d./-] ?$/.test(text.slice(0, year.index)))
    );
  });
}

/** The labels of the page's dates, and of each "unlimited" that stands in place of one. */
function answeredLabels({ passages, dates }: Sheet): Set<Passage> {
  const ofUnlimited = passages.flatMap((passage) =>
    termsMeaning(passage.terms, 'noExpiry').flatMap((term) => {
      const { inline, row, column } = findLabels({ ...term, passage }, passages);
      // "The licence is unlimited" has its own subject, and answers no label beside or above it.
      const label = (inline ? [inline] : [row, column]).find((one) =>
        means(termsOf(one), 'expiry', 'validity'),
      );
      return [passage, ...(label?.lines.slice(0, 1).map((line) => line.passage) ?? [])];
    }),
  );
  const ofDates = dates.flatMap(({ labels }) =>
    labels.flatMap(({ lines }) => lines.map(({ passage }) => passage)),
  );
  return new Set([...ofDates, ...ofUnlimited]);
}

/** Whether a label of this document's expiry stands on the page with nothing to it. */
export function hasUnansweredLabel(sheet: Sheet, candidates: readonly Candidate[]): boolean {
  const answered = answeredLabels(sheet);
  const headings = candidates.flatMap(({ ownership }) =>
    ownership.heading.map(({ passage }) => passage),
  );
  return sheet.passages
    .filter((passage) => !answered.has(passage) && !headings.includes(passage))
    .filter(({ isProse }) => sheet.hasGlare || !isProse)
    .some(({ terms }) => means(terms, 'expiry') && subjectsOn(sheet).ownerIn(terms) !== 'other');
}

/** Whether a table has a place for the date of Class 2 or the tandem rating, which was not read. */
export function lacksWantedPart(
  { passages, kind }: Sheet,
  candidates: readonly Candidate[],
): boolean {
  const isStruckOut = ({ box, text }: Passage) =>
    /(n\/a|--)$/i.test(text) ||
    [nextRight(box, passages), nextBelow(box, passages, 1)].some((cell) => cell && isBlank(cell)) ||
    passages.some((cell) => means(cell.terms, 'noExpiry') && isInRow(cell.box, box));
  const isClassTwo = (label: Passage) =>
    classesIn(whole(label)).join() === 'Class 2' &&
    !means(label.terms, 'medical', 'certificate') &&
    // With no date under another class, "Class 2" only says what kind of certificate this is.
    candidates.some(({ part }) => part !== WHOLE_DOCUMENT);
  const isTandemRow = ({ terms, text, box }: Passage) =>
    means(terms, 'tandem') &&
    !text.includes(':') &&
    !candidates.some(({ passage, role }) => isEnd(role) && isInRow(passage.box, box)) &&
    passages.some(
      (heading) =>
        isColumnOfEnds(heading, passages) &&
        bottomOf(heading.box) < box.y &&
        heading.box.x > rightOf(box),
    );
  const labels = passages.filter(
    (one) =>
      !one.isProse &&
      (kind === 'medical' ? isClassTwo(one) : kind === 'licence' && isTandemRow(one)),
  );
  return labels.length > 0 && !labels.some(isStruckOut);
}

function isColumnOfEnds(heading: Passage, passages: readonly Passage[]): boolean {
  return (
    heading.dates.length === 0 &&
    isEnd(roleIn([whole(heading)])) &&
    leftOf(heading.box, passages).some(({ terms }) => means(terms, 'rating', 'issue', 'exam'))
  );
}
