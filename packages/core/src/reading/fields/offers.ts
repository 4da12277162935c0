import { addMonths, type IsoDate } from '../../dates';
import { findDurations } from '../dates/durations';
import type { Candidate } from '../evidence/candidates';
import { ownershipOf } from '../evidence/owner';
import { isEnd, labelled } from '../evidence/role';
import { mustEnd, type Sheet } from '../evidence/sheet';
import { excerpt, termsOf, type Excerpt } from '../text/passages';
import { means, termsMeaning } from '../text/terms';

/** A date for the pilot to tap, and the place on the page that it comes from. */
export interface Offer {
  date: IsoDate;
  label: string;
  source: Excerpt;
}

/** Nothing is issued or begins further ahead than this. */
export const FURTHEST_START_MONTHS = 6;
export const LONGEST_TERM_MONTHS = 15 * 12 + 3;
const MOST_GUESSES = 4;

export const offersOf = (source: Candidate, label: string = source.part): Offer[] =>
  source.isFragment
    ? []
    : [source.date, ...source.alternatives].map((date) => ({ date, label, source }));

/** Every date that may be the expiry though no label says so, the latest first. */
export function guesses(candidates: readonly Candidate[], sheet: Sheet): Offer[] {
  const from = (months: number) => addMonths(sheet.today, months);
  const dates = candidates.filter(
    ({ isFragment, date }) => !isFragment && date < from(LONGEST_TERM_MONTHS),
  );
  const hasOwnEnd = dates.some(({ role, isForeign }) => isEnd(role) && !isForeign);
  function mayBeTheEnd({ role, date, isForeign, owner }: Candidate) {
    if (isForeign) return mustEnd(sheet) && isEnd(role) && (owner !== 'other' || !hasOwnEnd);
    // A date that has passed may be the end of a paper that has run out.
    const isLatest = dates.every((other) => other.isForeign || other.date <= date);
    const endsATerm = isLatest && dates.some((other) => addMonths(other.date, 11) < date);
    if (role === 'start' || role === 'birth') return date > from(FURTHEST_START_MONTHS);
    return date > sheet.today || (mustEnd(sheet) ? isLatest : endsATerm && sheet.isBlurry);
  }
  return dates
    .filter(mayBeTheEnd)
    .sort((a, b) => Number(a.isForeign) - Number(b.isForeign) || b.date.localeCompare(a.date))
    .slice(0, MOST_GUESSES)
    .flatMap((one) => offersOf(one, 'Date on the page'));
}

/** For words in place of a date: whether they are this document's, and whether of its validity. */
function standIn(words: Excerpt, sheet: Sheet) {
  const value = labelled(words, sheet.passages);
  const { owner, blockOwner } = ownershipOf(value, sheet);
  const isOwn = owner !== 'other' && blockOwner !== 'other';
  const terms = termsOf([...value.labels, value.trailing]);
  return { isOwn, isValidity: isOwn && means(terms, 'validity', 'expiry') };
}

/** "Valid for 24 months", counted from the latest days of issue or examination. */
export function computedOffers(candidates: readonly Candidate[], sheet: Sheet): Offer[] {
  const source = sheet.passages
    .flatMap(findDurations)
    .find((one) => standIn(one, sheet).isValidity);
  if (!source) return [];
  const starts = candidates
    .filter(({ role, date }) => role === 'start' || (!role && date <= sheet.today))
    .filter(({ isForeign, isFragment }) => !isForeign && !isFragment)
    .sort((a, b) => b.date.localeCompare(a.date));
  return starts
    .filter(({ date }) => date > addMonths(starts[0]?.date ?? date, -FURTHEST_START_MONTHS))
    .map(({ date, labels }) => {
      const event = means(termsOf(labels), 'exam') ? 'the examination' : 'issue';
      const label = `${source.months} months from ${event}`;
      return { date: addMonths(date, source.months), label, source };
    });
}

/** Whether the document says that it does not expire. Silence alone is no proof: it has a back. */
export function statesNoExpiry(sheet: Sheet): boolean {
  const { passages, kind } = sheet;
  const statements = passages.flatMap((passage) =>
    termsMeaning(passage.terms, 'noExpiry').map(({ start, end }) =>
      standIn(excerpt(passage, start, end), sheet),
    ),
  );
  // "Unlimited" on an insurance letter is usually a sum.
  if (mustEnd(sheet)) return kind === 'insurance' && statements.some((one) => one.isValidity);
  return (
    statements.some((one) => one.isOwn) ||
    (kind === 'licence' && means(termsOf(passages), 'lifelong'))
  );
}
