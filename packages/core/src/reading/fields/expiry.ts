import { addMonths, daysBetween, yearOf, type IsoDate } from '../../dates';
import {
  findCandidates,
  OTHER_RATING,
  PARTS,
  SURE_SCORE,
  WHOLE_DOCUMENT,
  type Candidate,
} from '../evidence/candidates';
import { isFullyRead, isLegible, isObstructed, isWrittenInFull } from '../evidence/legibility';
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

/** A date whose label was not understood is explained only beside one that scores this much more. */
const CLEAR_LEAD = 2;
/** Whatever its label, a date this near the issue is the letter's own, the start or a day to pay. */
const AROUND_START_DAYS = 50;
const FURTHEST_START_MONTHS = 6;
const LONGEST_TERM_MONTHS: Partial<Record<Sheet['kind'], number>> = { medical: 63, insurance: 40 };
const LONGEST_TERM_OF_ANY = 183;

const rankOf = ({ part }: Candidate) => PARTS.indexOf(part);

/** The latest issue, examination or first day of the document itself. */
function startOf(candidates: readonly Candidate[], { today }: Sheet): IsoDate | undefined {
  return candidates
    .filter(
      ({ role, day, repaired, isForeign }) => role === 'start' && day && !repaired && !isForeign,
    )
    .map(({ date }) => date)
    .filter((date) => date < addMonths(today, FURTHEST_START_MONTHS))
    .sort()
    .at(-1);
}

function isPlausible(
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
function isExplained(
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

/** Chooses the expiry. It is sure only if it is this document's, was fully read, and the rest is explained. */
export function findExpiry(sheet: Sheet): Expiry {
  const candidates = findCandidates(sheet);
  const start = startOf(candidates, sheet);
  const isBelievable = (one: Candidate) =>
    Number(isPlausible(one, start, sheet) && one.ownership.block !== 'other');
  const ends = candidates
    .filter(({ role, isForeign }) => isEnd(role) && !isForeign)
    .sort(
      (a, b) =>
        isBelievable(b) - isBelievable(a) ||
        rankOf(a) - rankOf(b) ||
        b.score - a.score ||
        b.date.localeCompare(a.date),
    );
  const computed = computedOffers(candidates, sheet);
  const isUnlimited = statesNoExpiry(sheet);
  const isUnanswered = hasUnansweredLabel(sheet, candidates);
  const [best] = ends;
  if (!best) {
    const offers = sheet.hasGlare ? [] : [...computed, ...guesses(candidates, sheet)];
    const isAllRead =
      !sheet.hasGlare &&
      !isUnanswered &&
      !hasGarbledDate(sheet) &&
      !candidates.some(({ repaired }) => repaired);
    return {
      offers,
      sure: false,
      noExpiry:
        isUnlimited && offers.length === 0 && isAllRead && !lacksWantedPart(sheet, candidates),
    };
  }

  const isWanted = rankOf(best) < PARTS.indexOf(WHOLE_DOCUMENT);
  const isPartMissing = !isWanted && lacksWantedPart(sheet, candidates);
  const isBetterUnread =
    isPartMissing ||
    (!isWanted &&
      (hasGarbledDate(
        sheet,
        sheet.isBlurry || !best.ownership.isUnderstood
          ? yearOf(sheet.today)
          : yearOf(best.date) + 1,
      ) ||
        (isUnanswered &&
          (sheet.hasGlare || !best.ownership.isUnderstood || best.ownership.block === 'unclear'))));
  // Beside "unlimited" or "valid for 24 months", a date has to say that it is the document's.
  const isContradicted =
    !isWanted &&
    ((isUnlimited && best.ownership.label !== 'own') ||
      (computed.length > 0 &&
        !best.ownership.isUnderstood &&
        !computed.some(({ date }) => Math.abs(daysBetween(date, best.date)) < AROUND_START_DAYS)));
  const isOwn =
    best.score >= SURE_SCORE &&
    best.part !== OTHER_RATING &&
    isBelievable(best) === 1 &&
    !isContradicted;
  const isRestExplained =
    !isBetterUnread && candidates.every((other) => isExplained(other, best, start, sheet));
  const sure = isOwn && isRestExplained && isFullyRead(best, sheet);

  // Under glare the true date may be the hidden one, and the next date along must not stand in.
  const isMutilated =
    isObstructed(best, sheet) && !(isLegible(best, sheet) && isWrittenInFull(best, sheet));
  const isPastBesideGlare =
    sheet.hasGlare && !isWanted && best.date < sheet.today && best.labels[0]?.side === 'column';
  if (
    isMutilated ||
    (isPartMissing && sheet.kind === 'medical' && hasGarbledDate(sheet)) ||
    isPastBesideGlare ||
    (sheet.hasGlare && (isBetterUnread || !isOwn || (!isWanted && best.part !== WHOLE_DOCUMENT)))
  ) {
    return { offers: [], sure: false, noExpiry: false };
  }
  const parts = ends
    .filter((one) => !sure || one === best || (one.part !== WHOLE_DOCUMENT && isBelievable(one)))
    .map(offerOf);
  if (sure) return { offers: parts, chosen: best, sure, noExpiry: false };
  const chosen = isOwn && !isPartMissing ? best : undefined;
  const offers = chosen ? [...parts, ...computed] : [...computed, ...parts];
  return { offers: [...offers, ...guesses(candidates, sheet)], chosen, sure, noExpiry: false };
}
