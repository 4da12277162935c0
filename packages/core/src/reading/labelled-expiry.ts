import { cuesOf, hasUnknownWords } from './caption';
import { means } from './cues';
import { isExpiryRole } from './date-roles';
import { callsItselfALicence } from './document-type';
import { isAroundIssue, type Evidence } from './doubts';
import {
  hasGarbledExpiry,
  hasGlareOnText,
  hasUnansweredExpiryLabel,
  isBesideTandemRow,
} from './missing-values';
import {
  conclude,
  inOrder,
  isForeign,
  NOTHING,
  PLAIN_LABEL,
  type ExpiryFinding,
  type Offer,
} from './offers';
import type { PageDate } from './page-dates';

const OTHER_RATING = 'Other rating';
const LICENCE_ORDER = ['Tandem', PLAIN_LABEL, OTHER_RATING];

function ratingOf({ captions }: PageDate): string {
  const cues = captions.map(cuesOf).find((some) => means(some, 'tandem', 'otherRating')) ?? [];
  if (means(cues, 'tandem')) return 'Tandem';
  return cues.length > 0 ? OTHER_RATING : PLAIN_LABEL;
}

/** In a table of ratings, a row that names neither the licence nor a validity is another rating. */
function isUnknownRating({ captions }: PageDate): boolean {
  const row = captions.find(({ side }) => side === 'row');
  return row !== undefined && !means(cuesOf(row), 'tandem', 'licence', 'expiry', 'validity');
}

/** A table of renewals lists the expiries that have passed above the one in force. */
function isRenewedBy(earlier: PageDate, later: PageDate, { today }: Evidence): boolean {
  const headingOf = ({ captions }: PageDate) =>
    captions.find(({ side }) => side === 'column')?.lines[0]?.passage;
  const hasRowName = ({ captions }: PageDate) =>
    captions.some(
      (caption) =>
        caption.side !== 'column' && (cuesOf(caption).length > 0 || hasUnknownWords(caption)),
    );
  return (
    earlier.date < today &&
    headingOf(earlier) === headingOf(later) &&
    ![earlier, later].some(hasRowName)
  );
}

const isWeak = ({ label, printed }: Offer) =>
  label === OTHER_RATING || printed.role === 'likelyExpiry' || printed.contested;

function rivals({ label, printed }: Offer, best: Offer, evidence: Evidence): boolean {
  const isOtherRating =
    label === OTHER_RATING || (best.label === 'Tandem' && isUnknownRating(printed));
  if (isOtherRating || printed.date === best.printed.date) return false;
  if (printed.date > best.printed.date) return true;
  if (isAroundIssue(printed, evidence) || isRenewedBy(printed, best.printed, evidence))
    return false;
  return printed.role === 'expiry' || isWeak(best);
}

/** The expiry of a licence or an insurance, neither of which has classes. */
export function labelledExpiry(evidence: Evidence): ExpiryFinding {
  const { dates, type } = evidence;
  const offers = inOrder(
    dates
      .filter((printed) => isExpiryRole(printed.role) && !isForeign(printed, type))
      .map((printed) => ({ printed, label: type === 'licence' ? ratingOf(printed) : PLAIN_LABEL })),
    LICENCE_ORDER,
  );
  const [best] = offers;
  if (!best) return NOTHING;
  if (type === 'licence' && !callsItselfALicence(evidence.passages)) return { offers, doubts: [] };
  const hasGlare = hasGlareOnText(evidence);
  if (isWeak(best) && hasGlare) return NOTHING;
  const mayHideBetter =
    (hasGlare && hasUnansweredExpiryLabel(evidence)) ||
    (best.label !== 'Tandem' &&
      (hasGarbledExpiry(evidence) || isBesideTandemRow(best.printed, evidence)));
  const hasRival = offers.some((other) => rivals(other, best, evidence));
  return conclude(offers, best.label === OTHER_RATING || mayHideBetter || hasRival, evidence);
}
