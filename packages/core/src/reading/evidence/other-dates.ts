import { addMonths, daysBetween, yearOf, type IsoDate } from '../../dates';
import { isWanted, rankOf, SURE_SCORE, WHOLE_DOCUMENT, type Candidate } from './candidates';
import { isEnd } from './role';
import type { Sheet } from './sheet';
import { hasGarbledDate, hasUnansweredLabel, lacksWantedPart } from './unread';

/** A date whose label was not understood is explained only beside one that scores this much more. */
const CLEAR_LEAD = 2;
/** Whatever its label, a date this near the issue is the letter's own, the start or a day to pay. */
export const AROUND_START_DAYS = 50;
export const FURTHEST_START_MONTHS = 6;
const LONGEST_TERM_MONTHS: Partial<Record<Sheet['kind'], number>> = { medical: 63, insurance: 40 };
const LONGEST_TERM_OF_ANY = 183;

/** The latest issue, examination or first day of the document itself. */
export function startOf(candidates: readonly Candidate[], { today }: Sheet): IsoDate | undefined {
  return candidates
    .filter(
      ({ role, day, repaired, isForeign }) => role === 'start' && day && !repaired && !isForeign,
    )
    .map(({ date }) => date)
    .filter((date) => date < addMonths(today, FURTHEST_START_MONTHS))
    .sort()
    .at(-1);
}

export function isPlausible(
  { date }: Candidate,
  start: IsoDate | undefined,
  { kind, today }: Sheet,
): boolean {
  const longest = LONGEST_TERM_MONTHS[kind];
  const latest = addMonths((longest && start) || today, longest ?? LONGEST_TERM_OF_ANY);
  return (
    date <= latest &&
    (start
      ? daysBetween(start, date) >= AROUND_START_DAYS
      : date > addMonths(today, -LONGEST_TERM_OF_ANY))
  );
}

/** Class 1 never outlasts Class 2, nor Class 2 LAPL: if one seems to, rows have slipped. */
function fitsClasses({ part, date }: Candidate, best: Candidate): boolean {
  if (best.part !== 'Class 2') return true;
  return part === 'LAPL' ? date >= best.date : !part.startsWith('Class 1') || date <= best.date;
}

/** Whether we know enough of another date to say that it is not the expiry. */
export function isExplained(
  other: Candidate,
  best: Candidate,
  start: IsoDate | undefined,
  { today }: Sheet,
): boolean {
  const { role, date, part, score } = other;
  if (date === best.date || other.isForeign || role === 'due') return true;
  if (start && daysBetween(start, date) < AROUND_START_DAYS) return true;
  // Nothing is issued or begins far ahead, so such a date has been given another's label.
  if (!isEnd(role))
    return role
      ? date < addMonths(today, FURTHEST_START_MONTHS)
      : date <= today && date < best.date;
  if (part !== WHOLE_DOCUMENT && rankOf(other) > rankOf(best)) return fitsClasses(other, best);
  const headingOf = ({ labels }: Candidate) =>
    labels.find(({ side }) => side === 'column')?.lines[0]?.passage;
  const isEarlierRenewal =
    date < today &&
    date < best.date &&
    headingOf(other) !== undefined &&
    headingOf(other) === headingOf(best) &&
    part === best.part;
  return (
    isEarlierRenewal || (score < SURE_SCORE && score <= best.score - CLEAR_LEAD && !other.contested)
  );
}

/** Whether the page has a place for a better date than `best`, which was not read. */
export function isBetterUnread(
  best: Candidate,
  candidates: readonly Candidate[],
  sheet: Sheet,
): boolean {
  if (isWanted(best.part)) return false;
  const { isUnderstood, block } = best.ownership;
  const earliestYear =
    isUnderstood && !sheet.isBlurry ? yearOf(best.date) + 1 : yearOf(sheet.today);
  const mayBeAnothers = sheet.hasGlare || !isUnderstood || block === 'unclear';
  return (
    lacksWantedPart(sheet, candidates) ||
    hasGarbledDate(sheet, earliestYear) ||
    (mayBeAnothers && hasUnansweredLabel(sheet, candidates))
  );
}
