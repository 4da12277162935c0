import { classesIn } from '../fields/medical-class';
import { bottomOf, rightOf } from '../geometry';
import { isBlank, isInRow, leftOf, nextBelow, nextRight } from '../labels/neighbours';
import { excerpt, type Passage } from '../text/passages';
import { means } from '../text/terms';
import { WHOLE_DOCUMENT, type Candidate } from './candidates';
import { ownerIn } from './owner';
import { isEnd, roleIn } from './role';
import type { Sheet } from './sheet';

/** Whether a label has a dash or "unlimited" in place of its date. */
const isStruckOut = ({ box, text, terms }: Passage, { passages }: Sheet) =>
  /(n\/a|--)$/i.test(text) ||
  means(terms, 'noExpiry') ||
  [nextRight(box, passages), nextBelow(box, passages, 1)].some((cell) => cell && isBlank(cell));

/** Whether a label of this document's expiry stands on the page with nothing to it. */
export function lacksAnEnd(candidates: readonly Candidate[], sheet: Sheet): boolean {
  const answered = candidates
    .flatMap(({ labels, heading, part, trailing }) => [
      trailing,
      ...labels.flatMap(({ lines, adjacent }, index) => (adjacent || index === 0 ? lines : [])),
      ...(part === WHOLE_DOCUMENT ? [] : heading),
    ])
    .map(({ passage }) => passage);
  return sheet.passages
    .filter((line) => !answered.includes(line) && (sheet.hasGlare || !line.isProse))
    .filter(({ terms }) => means(terms, 'expiry') && ownerIn(terms, sheet) !== 'other')
    .some((label) => !isStruckOut(label, sheet));
}

/** Whether a table has a place for the date of Class 2 or the tandem rating. */
export function lacksWantedPart(candidates: readonly Candidate[], sheet: Sheet): boolean {
  const { kind, passages } = sheet;
  const ends = candidates.filter(({ role }) => isEnd(role));
  const isClassTwo = (label: Passage) =>
    classesIn(excerpt(label)).join() === 'Class 2' &&
    !means(label.terms, 'medical', 'certificate') &&
    // With no date under another class, "Class 2" only says what kind of certificate this is.
    ends.some(({ part }) => part !== WHOLE_DOCUMENT);
  const headsEnds = (heading: Passage) =>
    heading.dates.length === 0 &&
    isEnd(roleIn([excerpt(heading)])) &&
    leftOf(heading.box, passages).some(({ terms }) => means(terms, 'rating', 'issue', 'exam'));
  const answers = [...passages.filter(isBlank), ...ends.map(({ passage }) => passage)];
  const isTandemRow = ({ terms, text, box }: Passage) =>
    means(terms, 'tandem') &&
    !text.includes(':') &&
    !answers.some((cell) => isInRow(cell.box, box)) &&
    passages.some((top) => bottomOf(top.box) < box.y && top.box.x > rightOf(box) && headsEnds(top));
  return passages
    .filter((line) => !line.isProse && !isStruckOut(line, sheet))
    .some((line) =>
      kind === 'medical' ? isClassTwo(line) : kind === 'licence' && isTandemRow(line),
    );
}
