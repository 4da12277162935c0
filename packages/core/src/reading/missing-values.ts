import { yearOf } from '../dates';
import { cuesIn, cuesOf } from './caption';
import { captionsOf } from './captions';
import { means, type Cue } from './cues';
import { labelDate } from './date-roles';
import type { Evidence } from './doubts';
import { bottomOf, boxAround, grown, intersects } from './geometry';
import { countDigits } from './letters';
import { classesIn } from './medical-class';
import { isAligned, isBareValue, isBlank, isInRow, nextBelow, nextRight } from './neighbours';
import { median } from './numbers';
import type { PageDate } from './page-dates';
import type { Passage } from './passages';
import type { Meaning } from './vocabulary';

/** A value may lie this many line heights beyond the last text that was read. */
const BEYOND_TEXT = { x: 6, y: 1.5 };
const WITHOUT_DAY = /^[./-] ?\d\d?[./-] ?(\d\d){1,2}\.?$/;
const LONE_YEAR = /(?<=^|[ ./-])(?<!(?:\d{3}|\p{L})[./-])20[2-4]\d(?![\w/-])/gu;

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

const isGarbled = ({ dates, text }: Passage) =>
  dates.length === 0 && countDigits(text) >= 4 && !/[$£€]/.test(text);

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

/** Whether the page has a date that lacks its day, or this year or a later one outside any date. */
export function hasRestOfDate({ passages }: Evidence, earliestYear: number): boolean {
  return passages.some(({ text, dates }) => {
    const isOutsideDates = (at: number) => !dates.some(({ start, end }) => start <= at && at < end);
    const years = [...text.matchAll(LONE_YEAR)].filter(({ index }) => isOutsideDates(index));
    const isCut = dates.length === 0 && WITHOUT_DAY.test(text);
    return isCut || years.some(([year]) => Number(year) >= earliestYear);
  });
}

/** Whether this date is in a table that has a row for the tandem rating, and is not in that row. */
export function isBesideTandemRow({ captions }: PageDate, evidence: Evidence): boolean {
  const { passages, dates, type } = evidence;
  const label = captions.find(({ side }) => side === 'row')?.lines[0]?.passage;
  const heading = captions.find(({ side }) => side === 'column');
  if (type !== 'licence' || !label || !means(cuesOf(heading), 'expiry', 'validity')) return false;
  const top = Math.min(...(heading?.lines ?? []).map(({ passage }) => passage.box.y));
  const isInTableBelow = (row: Passage) =>
    dates
      .filter(({ passage }) => isInRow(passage.box, row.box))
      .flatMap((date) => date.captions.find(({ side }) => side === 'column')?.lines[0] ?? [])
      .some(({ passage }) => passage.box.y > bottomOf(label.box));
  return passages
    .filter(({ cues, box }) => means(cues, 'tandem') && box.y > top && isAligned(box, label.box))
    .some((row) => !isInTableBelow(row));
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

/** In a table of expiries, the other ratings' "unlimited" says nothing of the tandem rating. */
function hasOpenTandemRow({ passages }: Evidence): boolean {
  const saying = (meaning: Meaning) =>
    passages.filter(({ cues, isProse }) => !isProse && means(cues, meaning));
  return saying('tandem').some(
    ({ box }) =>
      saying('expiry').some((heading) => heading.box.y < box.y) &&
      !saying('noExpiry').some((cell) => isInRow(cell.box, box)),
  );
}

/** Whether the document shows that it does not expire. Silence alone is no proof: it has a back. */
export function showsNoExpiry(evidence: Evidence): boolean {
  const { passages, dates, type, today } = evidence;
  if (type === 'medical' || hasGlareOnText(evidence)) return false;
  if (dates.some(({ date, role, mended }) => mended || (date > today && role !== 'unrelated')))
    return false;
  if (hasRestOfDate(evidence, yearOf(today)) || hasOpenTandemRow(evidence)) return false;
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
