import { captionsOf, cuesIn, cuesOf } from './captions';
import { means, type Cue } from './cues';
import { labelDate } from './date-roles';
import type { Evidence } from './doubts';
import { boxAround, grown, intersects } from './geometry';
import { countDigits } from './letters';
import { classesIn } from './medical-class';
import { isAligned, isBareValue, isBlank, nextBelow, nextRight } from './neighbours';
import { median } from './numbers';
import type { PageDate } from './page-dates';
import type { Passage } from './passages';

/** A value may lie this many line heights beyond the last text that was read. */
const BEYOND_TEXT = { x: 6, y: 1.5 };

export function hasGlareOnText({ page }: Pick<Evidence, 'page'>): boolean {
  if (page.lines.length === 0) return false;
  const height = median(page.lines.map((line) => line.height));
  const text = boxAround(page.lines.flatMap((line) => line.characters));
  const area = grown(text, BEYOND_TEXT.x * height, BEYOND_TEXT.y * height);
  return page.glare.some((patch) => intersects(patch, area));
}

/** Whether an expiry label stands on the page with neither a date nor "unlimited" to it. */
export function hasUnansweredExpiryLabel({ passages, dates }: Evidence): boolean {
  const labelOfUnlimited = (passage: Passage, cue: Cue) => {
    const { inline, row, column } = captionsOf({ ...cue, passage }, passages);
    // "The licence is unlimited" has its own subject, and answers no label beside or above it.
    const captions = inline ? [inline] : [row, column];
    return captions.find((caption) => means(cuesOf(caption), 'expiry', 'validity'));
  };
  const unlimited = passages.flatMap((passage) =>
    passage.cues
      .filter(({ meaning }) => meaning === 'noExpiry')
      .flatMap((cue) => labelOfUnlimited(passage, cue)?.lines ?? [])
      // The next row of a list looks like the label's second line when its own value is missing.
      .filter((line, index) => index === 0 || !means(cuesIn(line), 'tandem')),
  );
  const answered = new Set([
    ...dates.flatMap(({ captions }) => captions.flatMap(cuesOf)),
    ...unlimited.flatMap(cuesIn),
  ]);
  return passages.some(({ cues }) =>
    cues.some((cue) => cue.meaning === 'expiry' && !answered.has(cue)),
  );
}

const isGarbled = (cell: Passage) => cell.dates.length === 0 && countDigits(cell.text) >= 4;

/** Whether figures that make no date, such as 11/99/2027, stand where an expiry belongs. */
export function hasGarbledExpiry({ passages }: Evidence): boolean {
  return passages
    .filter(isGarbled)
    .filter(isBareValue)
    .some((passage) => {
      const cell = { passage, start: 0, end: passage.text.length };
      const { role, contested } = labelDate(captionsOf(cell, passages));
      return role === 'expiry' && !contested;
    });
}

/** Whether this date is in a table that has a row for the tandem rating, and is not in that row. */
export function isBesideTandemRow({ captions }: PageDate, { passages }: Evidence): boolean {
  const label = captions.find(({ side }) => side === 'row')?.lines[0]?.passage;
  const heading = captions.find(({ side }) => side === 'column');
  if (!label || !means(cuesOf(heading), 'expiry', 'validity')) return false;
  const top = Math.min(...(heading?.lines ?? []).map(({ passage }) => passage.box.y));
  return passages.some(
    ({ cues, box }) => means(cues, 'tandem') && box.y > top && isAligned(box, label.box),
  );
}

function isClassTwoLabel(passage: Passage): boolean {
  const classes = classesIn({ passage, start: 0, end: passage.text.length });
  return (
    classes.length === 1 &&
    classes[0] === 'Class 2' &&
    !means(passage.cues, 'medical', 'certificate')
  );
}

/** What stands where a medical's Class 2 date would be, when no such date was read. */
export function classTwoCell({
  passages,
  dates,
}: Evidence): 'absent' | 'struckOut' | 'unreadable' | 'empty' {
  const namesClass = (passage: Passage) => means(passage.cues, 'lapl', 'class');
  const labelsOfDates = dates.flatMap(({ captions }) => captions.flatMap(({ lines }) => lines));
  // With no date under another class, "Class 2" only says what kind of certificate this is.
  const isOneOfSeveral = (label: Passage) =>
    labelsOfDates.some(({ passage }) => passage !== label && namesClass(passage));
  const labels = passages.filter(isClassTwoLabel).filter(isOneOfSeveral);
  if (labels.length === 0) return 'absent';
  const cells = labels
    .flatMap((label) => [nextRight(label.box, passages), nextBelow(label.box, passages, 1)])
    .filter((cell) => cell !== undefined);
  if ([...labels, ...cells].some(isGarbled)) return 'unreadable';
  return cells.some(isBlank) || labels.some(({ text }) => /(n\/a|--)$/i.test(text))
    ? 'struckOut'
    : 'empty';
}

/** Whether the document shows that it does not expire. Silence alone is no proof: it has a back. */
export function showsNoExpiry(evidence: Evidence): boolean {
  const { passages, dates, type, today } = evidence;
  if (type === 'medical' || hasGlareOnText(evidence)) return false;
  if (dates.some(({ date, role }) => date > today && role !== 'unrelated')) return false;
  const cues = passages.flatMap((passage) => passage.cues);
  // "Unlimited" on an insurance letter is usually a sum.
  const isStated = passages.some(
    (passage) =>
      means(passage.cues, 'noExpiry') &&
      (type === 'licence' || means(passage.cues, 'expiry', 'validity')),
  );
  return (
    (isStated || (type === 'licence' && means(cues, 'lifelong'))) &&
    !hasUnansweredExpiryLabel(evidence)
  );
}
