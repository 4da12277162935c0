import { addMonths, type IsoDate } from '../../dates';
import { findDurations } from '../dates/durations';
import type { Candidate } from '../evidence/candidates';
import { FURTHEST_START_MONTHS } from '../evidence/other-dates';
import { ownershipOf } from '../evidence/owner';
import { chooseLabels, isEnd } from '../evidence/role';
import type { Sheet } from '../evidence/sheet';
import { findLabels } from '../labels/find-labels';
import { termsIn, termsOf } from '../labels/label';
import type { Excerpt } from '../text/passages';
import { means, termsMeaning } from '../text/terms';

/** A date for the pilot to tap, and the place on the page that it comes from. */
export interface Offer {
  date: IsoDate;
  alternatives: IsoDate[];
  label: string;
  source: Excerpt;
}

const MOST_GUESSES = 3;
const FURTHEST_GUESS_MONTHS = 15 * 12;

export const offerOf = (one: Candidate): Offer => ({
  date: one.date,
  alternatives: one.alternatives,
  label: one.part,
  source: one,
});

/** The dates that may be the expiry though no label says so, the latest first. */
export function guesses(candidates: readonly Candidate[], { kind, today }: Sheet): Offer[] {
  const mustEnd = kind === 'medical' || kind === 'insurance';
  const hasOwnEnd = candidates.some(({ role, isForeign }) => isEnd(role) && !isForeign);
  const endsAYear = ({ date }: Candidate) =>
    candidates.some(
      (other) => addMonths(other.date, 11) < date && date < addMonths(other.date, 13),
    );
  const isLatest = ({ date }: Candidate) =>
    candidates.every((other) => other.isForeign || other.date <= date);
  function isWorthOffering(one: Candidate) {
    const { role, date, ownership } = one;
    if (one.isForeign) return mustEnd && isEnd(role) && (ownership.label !== 'other' || !hasOwnEnd);
    if (role === 'start' || role === 'birth')
      return (
        date > addMonths(today, FURTHEST_START_MONTHS) ||
        (kind === 'insurance' && isLatest(one) && endsAYear(one))
      );
    return date > today || (isLatest(one) && endsAYear(one));
  }
  return candidates
    .filter((one) => isWorthOffering(one) && one.date < addMonths(today, FURTHEST_GUESS_MONTHS))
    .sort((a, b) => Number(a.isForeign) - Number(b.isForeign) || b.date.localeCompare(a.date))
    .slice(0, MOST_GUESSES)
    .map((one) => ({ ...offerOf(one), label: 'Date on the page' }));
}

/** The labels of words that stand in place of a date, unless they are something else's. */
function ownLabelsOf(value: Excerpt, sheet: Sheet) {
  const around = findLabels(value, sheet.passages);
  const { labels } = chooseLabels(around);
  const { label, block } = ownershipOf(value, labels, sheet);
  return label === 'other' || block === 'other'
    ? undefined
    : [...labels.flatMap(termsOf), ...termsIn(around.trailing)];
}

/** "Valid for 24 months", counted from the latest days of issue or examination. */
export function computedOffers(candidates: readonly Candidate[], sheet: Sheet): Offer[] {
  const starts = candidates
    .filter(
      ({ role, isForeign, date }) =>
        !isForeign && (role === 'start' || (!role && date <= sheet.today)),
    )
    .sort((a, b) => b.date.localeCompare(a.date));
  const duration = sheet.passages
    .flatMap(findDurations)
    .find((one) => means(ownLabelsOf(one, sheet) ?? [], 'validity', 'expiry'));
  if (!duration) return [];
  return starts
    .filter(({ date }) => date > addMonths(starts[0]?.date ?? date, -FURTHEST_START_MONTHS))
    .map((start) => ({
      date: addMonths(start.date, duration.months),
      alternatives: [],
      label: `${duration.months} months from ${means(start.labels.flatMap(termsOf), 'exam') ? 'the examination' : 'issue'}`,
      source: duration,
    }));
}

/** Whether the document says that it does not expire. Silence alone is no proof: it has a back. */
export function statesNoExpiry(sheet: Sheet): boolean {
  const { passages, kind } = sheet;
  if (kind === 'medical') return false;
  return passages.some((passage) => {
    const isStated = termsMeaning(passage.terms, 'noExpiry').some((term) => {
      const labels = ownLabelsOf({ ...term, passage }, sheet);
      // "Unlimited" on an insurance letter is usually a sum.
      return labels && (kind !== 'insurance' || means(labels, 'expiry', 'validity'));
    });
    return isStated || (kind === 'licence' && means(passage.terms, 'lifelong'));
  });
}
