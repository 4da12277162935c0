import { daysBetween } from '../../dates';
import {
  findCandidates,
  isWanted,
  OTHER_RATING,
  rankOf,
  SURE_SCORE,
  WHOLE_DOCUMENT,
  type Candidate,
} from '../evidence/candidates';
import { isFullyRead, isPartlyHidden } from '../evidence/legibility';
import {
  AROUND_START_DAYS,
  isBetterUnread,
  isExplained,
  isPlausible,
  startOf,
} from '../evidence/other-dates';
import { isEnd } from '../evidence/role';
import type { Sheet } from '../evidence/sheet';
import { hasGarbledDate, hasUnansweredLabel, lacksWantedPart } from '../evidence/unread';
import { computedOffers, guesses, offerOf, statesNoExpiry, type Offer } from './offers';

export interface Expiry {
  /** The best first. */
  offers: Offer[];
  /** The first offer, when its label says that it is the expiry. */
  chosen?: Candidate;
  sure: boolean;
  noExpiry: boolean;
}

const NOTHING: Expiry = { offers: [], sure: false, noExpiry: false };

function withNoEndDate(candidates: readonly Candidate[], sheet: Sheet): Expiry {
  if (sheet.hasGlare) return NOTHING;
  const offers = [...computedOffers(candidates, sheet), ...guesses(candidates, sheet)];
  const mayBeUnread =
    hasUnansweredLabel(sheet, candidates) ||
    hasGarbledDate(sheet) ||
    lacksWantedPart(sheet, candidates) ||
    candidates.some(({ repaired }) => repaired);
  return {
    ...NOTHING,
    offers,
    noExpiry: offers.length === 0 && !mayBeUnread && statesNoExpiry(sheet),
  };
}

/** Beside "unlimited" or "valid for 24 months", a date has to say that it is the document's. */
function isContradicted(
  { part, date, ownership }: Candidate,
  computed: readonly Offer[],
  sheet: Sheet,
): boolean {
  if (isWanted(part)) return false;
  const agrees =
    computed.length === 0 ||
    computed.some((one) => Math.abs(daysBetween(one.date, date)) < AROUND_START_DAYS);
  return (
    (ownership.label !== 'own' && statesNoExpiry(sheet)) || (!ownership.isUnderstood && !agrees)
  );
}

/** Under glare, another class or a renewal that has passed may be only the next date along. */
function mayStandIn({ part, date, labels }: Candidate, { today }: Sheet): boolean {
  return (
    !isWanted(part) && (part !== WHOLE_DOCUMENT || (date < today && labels[0]?.side === 'column'))
  );
}

/** The expiry is sure if it is this document's, the rest is explained, and all of it was read. */
export function findExpiry(sheet: Sheet): Expiry {
  const candidates = findCandidates(sheet);
  const start = startOf(candidates, sheet);
  const isBelievable = (one: Candidate) =>
    isPlausible(one, start, sheet) && one.ownership.block !== 'other';
  const ends = candidates
    .filter(({ role, isForeign }) => isEnd(role) && !isForeign)
    .sort(
      (a, b) =>
        Number(isBelievable(b)) - Number(isBelievable(a)) ||
        rankOf(a) - rankOf(b) ||
        b.score - a.score ||
        b.date.localeCompare(a.date),
    );
  const [best] = ends;
  if (!best) return withNoEndDate(candidates, sheet);

  const computed = computedOffers(candidates, sheet);
  const isOwn =
    best.score >= SURE_SCORE &&
    best.part !== OTHER_RATING &&
    isBelievable(best) &&
    !isContradicted(best, computed, sheet);
  const missesBetter = isBetterUnread(best, candidates, sheet);
  const missesPart = !isWanted(best.part) && lacksWantedPart(sheet, candidates);
  const isHidden =
    isPartlyHidden(best, sheet) ||
    (missesPart && sheet.kind === 'medical' && hasGarbledDate(sheet)) ||
    (sheet.hasGlare && (missesBetter || !isOwn || mayStandIn(best, sheet)));
  if (isHidden) return NOTHING;

  const isRestExplained =
    !missesBetter && candidates.every((other) => isExplained(other, best, start, sheet));
  if (isOwn && isRestExplained && isFullyRead(best, sheet)) {
    const parts = ends.filter(
      (one) => one === best || (one.part !== WHOLE_DOCUMENT && isBelievable(one)),
    );
    return { ...NOTHING, offers: parts.map(offerOf), chosen: best, sure: true };
  }
  const chosen = isOwn && !missesPart ? best : undefined;
  const offers = chosen ? [...ends.map(offerOf), ...computed] : [...computed, ...ends.map(offerOf)];
  return { ...NOTHING, offers: [...offers, ...guesses(candidates, sheet)], chosen };
}
