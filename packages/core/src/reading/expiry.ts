import { addMonths } from '../dates';
import { cuesOf } from './captions';
import { means } from './cues';
import { isExpiryRole } from './date-roles';
import type { DocumentKind } from './document-type';
import { doubtsAbout, isMutilated, type Doubt, type Evidence } from './doubts';
import { classOf } from './medical-class';
import { classTwoCell, hasGlareOnText, hasUnansweredExpiryLabel } from './missing-values';
import type { PageDate } from './page-dates';
import type { Meaning } from './vocabulary';

export interface Offer {
  printed: PageDate;
  label: string;
}

export interface ExpiryFinding {
  /** The best first. */
  offers: Offer[];
  /** The first offer, when its label says that it is the expiry. */
  expiry?: PageDate;
  doubts: Doubt[];
}

const NOTHING: ExpiryFinding = { offers: [], doubts: [] };
const PLAIN_LABEL = 'Valid until';
const MEDICAL_ORDER = [
  'Class 2',
  PLAIN_LABEL,
  'LAPL',
  'Class 1',
  'Class 1, single pilot',
  'Class 3',
];
const LICENCE_ORDER = ['Tandem', PLAIN_LABEL, 'Other rating'];
const MOST_GUESSES = 3;
const FURTHEST_GUESS_MONTHS = 15 * 12;

/** A licence also gives the expiry of its holder's medical or insurance, and the reverse. */
const FOREIGN: Record<DocumentKind, Meaning[]> = {
  licence: ['medical', 'insurance'],
  medical: ['insurance'],
  insurance: ['medical', 'licence'],
};

function isForeign(date: PageDate, kind: DocumentKind): boolean {
  return date.captions.some((caption) => {
    const [line] = caption.lines;
    const isNear = (end: number) => !line?.passage.isProse || line.end - end < 40;
    const cues = cuesOf(caption).filter((cue) => isNear(cue.end));
    const isRemote = caption !== date.captions[0] && means(cuesOf(date.captions[0]), kind);
    return (
      !isRemote &&
      means(cues, ...FOREIGN[kind]) &&
      !means(cues, kind, ...(kind === 'insurance' ? ['policy' as const] : []))
    );
  });
}

function inOrder(offers: Offer[], order: readonly string[]): Offer[] {
  const rank = ({ label, printed }: Offer) =>
    2 * order.indexOf(label) + Number(printed.role === 'likelyExpiry');
  return offers.sort((a, b) => rank(a) - rank(b) || b.printed.date.localeCompare(a.printed.date));
}

function conclude(
  offers: Offer[],
  isRival: (other: Offer) => boolean,
  evidence: Evidence,
): ExpiryFinding {
  const expiry = offers[0]?.printed;
  if (!expiry) return NOTHING;
  if (isMutilated(expiry, evidence)) return { offers: [], doubts: doubtsAbout(expiry, evidence) };
  const hasRival = offers.some((other) => other.printed.date !== expiry.date && isRival(other));
  return {
    offers,
    expiry,
    doubts: [...doubtsAbout(expiry, evidence), ...(hasRival ? ['rival' as const] : [])],
  };
}

function medicalExpiry(evidence: Evidence): ExpiryFinding {
  const offers = inOrder(
    evidence.dates.flatMap((printed) => {
      const named = classOf(printed.captions);
      const isExpiry = isExpiryRole(printed.role) || (named && printed.role === undefined);
      return isExpiry && !isForeign(printed, 'medical')
        ? { printed, label: named ?? PLAIN_LABEL }
        : [];
    }),
    MEDICAL_ORDER,
  );
  const [best] = offers;
  if (!best) return NOTHING;
  if (best.label === 'Class 2') {
    // Class 1 never outlasts Class 2, nor Class 2 LAPL: if it seems to, rows have slipped.
    const isOutOfOrder = ({ label, printed }: Offer) =>
      label === 'LAPL'
        ? printed.date < best.printed.date
        : label.startsWith('Class 1') && printed.date > best.printed.date;
    return conclude(offers, (other) => other.label === 'Class 2' || isOutOfOrder(other), evidence);
  }
  const cell = classTwoCell(evidence);
  const isOnlyDate =
    best.label === PLAIN_LABEL && offers.every(({ label }) => label === PLAIN_LABEL);
  if (
    cell === 'unreadable' ||
    (hasGlareOnText(evidence) && cell !== 'struckOut' && !(isOnlyDate && cell === 'absent'))
  )
    return NOTHING;
  if (cell === 'empty' && !isOnlyDate) return { offers, doubts: [] };
  const finding = conclude(offers, () => true, evidence);
  return cell === 'empty' ? { ...finding, doubts: [...finding.doubts, 'rival'] } : finding;
}

function ratingOf({ captions }: PageDate): string {
  const cues = captions.map(cuesOf).find((some) => means(some, 'tandem', 'otherRating')) ?? [];
  if (means(cues, 'tandem')) return 'Tandem';
  return cues.length > 0 ? 'Other rating' : PLAIN_LABEL;
}

function labelledExpiry(evidence: Evidence): ExpiryFinding {
  const { dates, kind } = evidence;
  const offers = inOrder(
    dates
      .filter((printed) => isExpiryRole(printed.role) && !isForeign(printed, kind))
      .map((printed) => ({ printed, label: kind === 'licence' ? ratingOf(printed) : PLAIN_LABEL })),
    LICENCE_ORDER,
  );
  const [best] = offers;
  if (!best) return NOTHING;
  const isWeak = best.label === 'Other rating' || best.printed.role === 'likelyExpiry';
  const mayHideBetter = hasGlareOnText(evidence) && (isWeak || hasUnansweredExpiryLabel(evidence));
  if (mayHideBetter && isWeak) return NOTHING;
  const isRival = ({ label, printed }: Offer) =>
    label !== 'Other rating' && (printed.role === 'expiry' || isWeak);
  const finding = conclude(offers, isRival, evidence);
  return mayHideBetter || best.label === 'Other rating'
    ? { ...finding, doubts: [...finding.doubts, 'rival'] }
    : finding;
}

/** With no label to go by, the dates that lie ahead are offered, and none is chosen. */
export function guessExpiry({ dates, today }: Pick<Evidence, 'dates' | 'today'>): ExpiryFinding {
  const furthest = addMonths(today, FURTHEST_GUESS_MONTHS);
  const offers = dates
    .filter(
      ({ role, date }) =>
        (role === undefined || isExpiryRole(role)) && date > today && date < furthest,
    )
    .sort((a, b) => b.date.localeCompare(a.date))
    .slice(0, MOST_GUESSES)
    .map((printed) => ({ printed, label: 'Date on the page' }));
  return { offers, doubts: [] };
}

export function findExpiry(evidence: Evidence): ExpiryFinding {
  const finding = evidence.kind === 'medical' ? medicalExpiry(evidence) : labelledExpiry(evidence);
  const unlabelled = evidence.dates.filter(
    ({ role, captions }) => role === undefined && !classOf(captions),
  );
  if (hasGlareOnText(evidence) || (finding.expiry && finding.doubts.length === 0)) return finding;
  const { offers } = guessExpiry({
    ...evidence,
    dates: unlabelled.filter((date) => !isForeign(date, evidence.kind)),
  });
  return { ...finding, offers: [...finding.offers, ...offers] };
}
