import { addMonths, daysBetween, type IsoDate } from '../../dates';
import {
  isWanted,
  rankOf,
  SURE_SCORE,
  WHOLE_DOCUMENT,
  type Candidate,
} from '../evidence/candidates';
import { isFullyRead, isNearGlare, isPartlyHidden } from '../evidence/legibility';
import { isEnd } from '../evidence/role';
import type { Sheet } from '../evidence/sheet';
import { lacksAnEnd, lacksWantedPart } from '../evidence/unread';
import * as offer from './offers';

interface Expiry {
  /** The best first. */
  offers: offer.Offer[];
  /** The first offer, when its label says that it is the expiry. */
  chosen?: Candidate;
  sure: boolean;
  noExpiry: boolean;
}

const NOTHING: Expiry = { offers: [], sure: false, noExpiry: false };
/** A date whose label was not understood is explained only beside one that scores this much more. */
const CLEAR_LEAD = 2;
/** Whatever its label, a date this near the issue is the letter's own, the start or a day to pay. */
const AROUND_START_DAYS = 50;
const LONGEST_TERM_MONTHS: Partial<Record<Sheet['kind'], number>> = { medical: 63, insurance: 40 };

const mayBegin = (date: IsoDate, { today }: Sheet) =>
  date < addMonths(today, offer.FURTHEST_START_MONTHS);

/** The latest issue, examination or first day of the document itself. */
const startOf = (candidates: readonly Candidate[], sheet: Sheet) =>
  candidates
    .filter(
      ({ role, day, repaired, isForeign }) => role === 'start' && day && !repaired && !isForeign,
    )
    .map(({ date }) => date)
    .sort()
    .findLast((date) => mayBegin(date, sheet));

function isPlausible(
  { date, role }: Candidate,
  start: IsoDate | undefined,
  { kind, today }: Sheet,
) {
  const latest = addMonths(today, LONGEST_TERM_MONTHS[kind] ?? offer.LONGEST_TERM_MONTHS);
  // A past date that says only "valid" may well be the first day.
  const isAfterStart = start
    ? daysBetween(start, date) >= AROUND_START_DAYS
    : role === 'end' || date >= today;
  return isAfterStart && date <= latest && date > addMonths(today, -offer.LONGEST_TERM_MONTHS);
}

/** Whether we know enough of another date to say that it is not the expiry. */
function isExplained(other: Candidate, best: Candidate, start: IsoDate | undefined, sheet: Sheet) {
  const { role, date, part, score } = other;
  const isPast = date <= sheet.today && date < best.date;
  if (date === best.date || other.isForeign || role === 'due') return true;
  if (start && daysBetween(start, date) < AROUND_START_DAYS) return true;
  // A start that lies far ahead has been given another date's label.
  if (!isEnd(role)) return role ? mayBegin(date, sheet) || other.isFragment : isPast;
  // Class 1 never outlasts Class 2, nor Class 2 LAPL: if one seems to, rows have slipped.
  if (best.part === 'Class 2' && !other.isFragment && /^(LAPL|Class 1)/.test(part))
    return date > best.date === (part === 'LAPL');
  if (part !== WHOLE_DOCUMENT && rankOf(part) > rankOf(best.part)) return true;
  const [heading, ours] = [other, best].map(({ labels }) => labels[0]?.lines[0]?.passage);
  const isEarlierRenewal = isPast && heading === ours && part === best.part;
  const isOutscored = score < SURE_SCORE && score <= best.score - CLEAR_LEAD;
  return isEarlierRenewal || (isOutscored && !other.contested && !other.isFragment);
}

/** Beside "unlimited" or "valid for 24 months", a date has to say that it is the document's. */
function isContradicted(best: Candidate, computed: readonly offer.Offer[], sheet: Sheet) {
  const agrees = ({ date }: offer.Offer) =>
    Math.abs(daysBetween(date, best.date)) < AROUND_START_DAYS;
  const differs = computed.length > 0 && !computed.some(agrees);
  return (best.owner !== 'own' && offer.statesNoExpiry(sheet)) || (differs && !best.isUnderstood);
}

/** The expiry is sure if it is this document's, the rest is explained, and all of it was read. */
export function findExpiry(candidates: Candidate[], sheet: Sheet): Expiry {
  const start = startOf(candidates, sheet);
  const isBelievable = (one: Candidate) =>
    isPlausible(one, start, sheet) && one.blockOwner !== 'other';
  const ends = candidates
    .filter(({ role, isForeign }) => isEnd(role) && !isForeign)
    .sort((a, b) => b.score - a.score || b.date.localeCompare(a.date))
    .sort(
      (a, b) =>
        Number(isBelievable(b)) - Number(isBelievable(a)) || rankOf(a.part) - rankOf(b.part),
    );
  const [best] = ends;
  const [computed, guesses] = [
    offer.computedOffers(candidates, sheet),
    offer.guesses(candidates, sheet),
  ];
  const isWantedPart = best !== undefined && isWanted(best.part);
  const lacksPart = !isWantedPart && lacksWantedPart(candidates, sheet);
  const lacksEnd = !isWantedPart && lacksAnEnd(candidates, sheet);
  // When the expiry's own place cannot be read, the next date along must not be offered for it.
  if (sheet.hasGlare && (!best || lacksPart || lacksEnd)) return NOTHING;
  if (!best) {
    const offers = [...computed, ...guesses];
    const isUnread =
      lacksPart || lacksEnd || candidates.some((one) => one.repaired || one.isFragment);
    return {
      offers,
      sure: false,
      noExpiry: !offers[0] && !isUnread && offer.statesNoExpiry(sheet),
    };
  }
  if (isPartlyHidden(best, sheet) || (best.isFragment && isWantedPart)) return NOTHING;

  const isOwn =
    best.score >= SURE_SCORE &&
    best.part !== 'Other rating' &&
    isBelievable(best) &&
    !best.isFragment &&
    !lacksPart &&
    (isWantedPart || !isContradicted(best, computed, sheet));
  // Glare may hide the date that another class or a past renewal would be standing in for.
  const standsIn =
    !isWantedPart &&
    (best.part !== WHOLE_DOCUMENT ||
      (best.date < sheet.today && best.labels[0]?.side === 'column'));
  if ((standsIn || !isOwn) && isNearGlare(best, sheet, 3)) return NOTHING;
  const isRestExplained =
    !(standsIn && (sheet.hasGlare || sheet.isBlurry)) &&
    !(lacksEnd && (!best.isUnderstood || best.owner !== 'own')) &&
    candidates.every((other) => isExplained(other, best, start, sheet));
  const sure = isOwn && isRestExplained && isFullyRead(best, sheet);
  const isAnotherPart = (one: Candidate) => one.part !== WHOLE_DOCUMENT && isBelievable(one);
  const labelled = ends
    .filter((one) => !sure || one === best || isAnotherPart(one))
    .flatMap((one) => offer.offersOf(one));
  const unsure = isOwn ? [...labelled, ...computed] : [...computed, ...labelled];
  return {
    offers: sure ? labelled : [...unsure, ...guesses],
    chosen: isOwn ? best : undefined,
    sure,
    noExpiry: false,
  };
}
