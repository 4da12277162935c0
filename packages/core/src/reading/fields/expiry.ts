import { addMonths, daysBetween, type IsoDate } from '../../dates';
import { isWanted, PARTS, WHOLE_DOCUMENT, type Candidate } from '../evidence/candidates';
import { isBeyondGlare, isFullyRead, isNearGlare, isPartlyHidden } from '../evidence/legibility';
import { isEnd } from '../evidence/role';
import type { Sheet } from '../evidence/sheet';
import { lacksAnEnd, lacksWantedPart } from '../evidence/unread';
import { computedOffers, guesses, mayBegin, offersOf, statesNoExpiry, type Offer } from './offers';

interface Expiry {
  /** The best first. */
  offers: Offer[];
  /** The first offer, when its label says that it is the expiry. */
  chosen?: Candidate;
  sure: boolean;
  noExpiry: boolean;
}

const NOTHING: Expiry = { offers: [], sure: false, noExpiry: false };
const SURE_SCORE = 5;
/** A date whose label was not understood is explained only beside one that scores this much more. */
const CLEAR_LEAD = 2;
/** Whatever its label, a date this near the issue is the letter's own, the start or a day to pay. */
const AROUND_START_DAYS = 50;
const LONGEST_TERM_MONTHS: Partial<Record<Sheet['kind'], number>> = { medical: 63, insurance: 40 };
const LONGEST_TERM_OF_ANY = 183;

const labelLineOf = ({ labels }: Candidate) => labels[0]?.lines[0]?.passage;
const rankOf = ({ part }: Candidate) => PARTS.indexOf(part);

const isTooLate = ({ date }: Candidate, { today, kind }: Sheet) =>
  date > addMonths(today, LONGEST_TERM_MONTHS[kind] ?? LONGEST_TERM_OF_ANY);

function isLateEnough({ date, role }: Candidate, start: IsoDate | undefined, sheet: Sheet) {
  if (start) return daysBetween(start, date) >= AROUND_START_DAYS;
  // A past date that says only "valid" may well be the first day.
  return date >= addMonths(sheet.today, role === 'end' ? -LONGEST_TERM_OF_ANY : 0);
}

/** Whether we know enough of another date to say that it is not the expiry. */
function isExplained(other: Candidate, best: Candidate, start: IsoDate | undefined, sheet: Sheet) {
  const { role, date, part, score } = other;
  const isPast = date <= sheet.today && date < best.date;
  if (date === best.date || other.isForeign || role === 'due') return true;
  if (start && daysBetween(start, date) < AROUND_START_DAYS) return true;
  // A start that lies far ahead has been given another date's label.
  if (!isEnd(role))
    return role ? mayBegin(date, sheet) || other.isFragment : isPast || isTooLate(other, sheet);
  // Class 1 never outlasts Class 2, nor Class 2 LAPL: if one seems to, rows have slipped.
  const hasSlipped = best.part === 'Class 2' && date > best.date !== (part === 'LAPL');
  if (part !== WHOLE_DOCUMENT && rankOf(other) > rankOf(best)) return !hasSlipped;
  const isEarlierRenewal = isPast && labelLineOf(other) === labelLineOf(best);
  const isFirstDay = isPast && role === 'likelyEnd' && isWanted(best.part);
  const isOutscored = score < SURE_SCORE && score <= best.score - CLEAR_LEAD;
  return isEarlierRenewal || isFirstDay || (isOutscored && !other.isFragment);
}

/** The expiry is sure if it is this document's, the rest is explained, and all of it was read. */
export function findExpiry(candidates: Candidate[], sheet: Sheet): Expiry {
  const own = candidates.filter(({ isForeign }) => !isForeign);
  own.sort((a, b) => b.date.localeCompare(a.date));
  const start = own.find(
    (one) => one.role === 'start' && one.day && mayBegin(one.date, sheet),
  )?.date;
  const ends = own.filter(({ role }) => isEnd(role));
  ends.sort((a, b) => rankOf(a) - rankOf(b) || b.score - a.score);
  const [computed, guessed] = [computedOffers(own, sheet), guesses(candidates, sheet)];
  const [best] = ends;
  const isBest = best !== undefined && isWanted(best.part);
  const lacksPart = !isBest && lacksWantedPart(candidates, sheet);
  const isUnread = lacksPart || (!isBest && lacksAnEnd(candidates, sheet));
  // When the expiry's own place cannot be read, the next date along must not be offered for it.
  if (sheet.hasGlare && (!best || isUnread)) return NOTHING;
  if (!best) {
    const isSilent = isUnread || guessed[0] || own.some((one) => one.isFragment || one.repaired);
    const noExpiry = !isSilent && !computed[0] && statesNoExpiry(sheet);
    return { offers: [...computed, ...guessed], sure: false, noExpiry };
  }

  // Beside "unlimited", "valid for 24 months" or an empty label, a date must say whose it is.
  const isNamed = isBest || best.owner === 'own';
  const isContradicted = !isNamed && (statesNoExpiry(sheet) || (computed[0] && !best.isUnderstood));
  const isRuledOut = isContradicted || lacksPart || best.isFragment || best.part === 'Other rating';
  const isPlausible = isLateEnough(best, start, sheet) && !isTooLate(best, sheet);
  const isOwn = best.score >= SURE_SCORE && !isRuledOut && isPlausible;
  // Another class or a past renewal may be standing in for a date that cannot be seen.
  const isRenewal = best.date < sheet.today && best.labels[0]?.side === 'column';
  const standsIn = !isBest && (best.part !== WHOLE_DOCUMENT || isRenewal);
  const isHidden =
    isPartlyHidden(best, sheet) || (isBest ? best.isFragment : isBeyondGlare(best, sheet));
  if (isHidden || ((standsIn || !isOwn) && isNearGlare(best, sheet, 3))) return NOTHING;

  const isRestExplained =
    !(isUnread && !(isNamed && best.isUnderstood)) &&
    !(standsIn && (sheet.hasGlare || sheet.isBlurry)) &&
    candidates.every((other) => isExplained(other, best, start, sheet));
  const sure = isOwn && isRestExplained && isFullyRead(best, sheet);
  const shown = ends.filter((one) => !sure || one === best || one.part !== WHOLE_DOCUMENT);
  const offers = [
    ...shown.flatMap((one) => offersOf(one)),
    ...(sure ? [] : [...computed, ...guessed]),
  ];
  return { offers, chosen: isOwn ? best : undefined, sure, noExpiry: false };
}
