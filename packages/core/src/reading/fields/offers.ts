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

const MOST_GUESSES = 4;

/** Nothing is issued or begins more than half a year ahead. */
export const mayBegin = (date: IsoDate, { today }: Sheet) => date < addMonths(today, 6);

export function offersOf(source: Candidate, label: string = source.part): Offer[] {
  const dates = source.isFragment ? [] : [source.date, ...source.alternatives];
  return dates.map((date) => ({ date, label, source }));
}

/** Every date that may be the expiry though no label says so, the latest first. */
export function guesses(candidates: readonly Candidate[], sheet: Sheet): Offer[] {
  const dates = candidates.filter(({ isFragment, day, role }) => !isFragment && (day ?? role));
  dates.sort((a, b) => Number(a.isForeign) - Number(b.isForeign) || b.date.localeCompare(a.date));
  const needsAnEnd = mustEnd(sheet) && dates.every((one) => one.isForeign || !isEnd(one.role));
  function mayBeTheEnd({ role, date, isForeign }: Candidate, index: number) {
    if (isForeign) return needsAnEnd && (isEnd(role) || (!role && date > sheet.today));
    if (role === 'start' || role === 'birth') return !mayBegin(date, sheet);
    // The latest date may be the end of a paper that has run out.
    const mayHaveRunOut =
      index === 0 && (mustEnd(sheet) || (sheet.isBlurry && !statesNoExpiry(sheet)));
    return date > addMonths(sheet.today, mayHaveRunOut ? -24 : 0);
  }
  const likeliest = dates.filter(mayBeTheEnd).slice(0, MOST_GUESSES);
  return likeliest.flatMap((one) => offersOf(one, 'Date on the page'));
}

/** What labels the words that stand in place of a date, unless they are something else's. */
function ownLabelOf(words: Excerpt, sheet: Sheet) {
  const value = labelled(words, sheet.passages);
  const { owner, blockOwner } = ownershipOf(value, sheet);
  const isOwn = owner !== 'other' && blockOwner !== 'other';
  return isOwn ? termsOf([...value.labels, value.trailing]) : undefined;
}

/** "Valid for 24 months", counted from the latest days of issue or examination. */
export function computedOffers(candidates: readonly Candidate[], sheet: Sheet): Offer[] {
  const durations = sheet.passages.flatMap(findDurations);
  const source = durations.find((one) => means(ownLabelOf(one, sheet), 'validity', 'expiry'));
  if (!source) return [];
  const starts = candidates
    .filter(({ role = 'start', date }) => role === 'start' && mayBegin(date, sheet))
    .filter(({ isForeign, isFragment }) => !isForeign && !isFragment)
    .sort((a, b) => b.date.localeCompare(a.date));
  const latest = starts.filter(({ date }) => date > addMonths(starts[0]?.date ?? date, -6));
  return latest.map(({ date, labels }) => {
    const event = means(termsOf(labels), 'exam') ? 'the examination' : 'issue';
    const label = `${source.months} months from ${event}`;
    return { date: addMonths(date, source.months), label, source };
  });
}

/** Whether the document says that it does not expire. Silence alone is no proof: it has a back. */
export function statesNoExpiry(sheet: Sheet): boolean {
  const statements = sheet.passages.flatMap((passage) =>
    termsMeaning(passage.terms, 'noExpiry').map(({ start, end }) => excerpt(passage, start, end)),
  );
  const isLifelong = sheet.kind === 'licence' && means(termsOf(sheet.passages), 'lifelong');
  // "Unlimited" on an insurance letter is a sum.
  return isLifelong || (!mustEnd(sheet) && statements.some((one) => ownLabelOf(one, sheet)));
}
