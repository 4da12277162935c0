import type { DocumentType } from '../api/documents';
import { addMonths, type IsoDate } from '../dates';
import { cuesOf, type Caption } from './captions';
import { means } from './cues';
import { isExpiryRole } from './date-roles';
import { doubtsAbout, isMutilated, type Doubt, type Evidence } from './doubts';
import { classOf } from './medical-class';
import {
  classTwoCell,
  hasGarbledExpiry,
  hasGlareOnText,
  hasUnansweredExpiryLabel,
  isBesideTandemRow,
} from './missing-values';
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
const OTHER_RATING = 'Other rating';
const MEDICAL_ORDER = [
  'Class 2',
  PLAIN_LABEL,
  'LAPL',
  'Class 1',
  'Class 1, single pilot',
  'Class 3',
];
const LICENCE_ORDER = ['Tandem', PLAIN_LABEL, OTHER_RATING];
/** How many letters before a date a sentence may name what expires. */
const SUBJECT_REACH = 60;
const MOST_GUESSES = 3;
const FURTHEST_GUESS_MONTHS = 15 * 12;
const FURTHEST_BEGINNING_MONTHS = 6;

/** A licence also gives the expiry of its holder's medical or insurance, and the reverse. */
const FOREIGN: Record<DocumentType, Meaning[]> = {
  licence: ['medical', 'insurance'],
  medical: ['insurance'],
  insurance: ['medical', 'licence'],
};

function isForeign({ captions }: PageDate, type: DocumentType): boolean {
  const own: Meaning[] = type === 'insurance' ? [type, 'policy'] : [type];
  const subjectsIn = (caption: Caption) => {
    const [line] = caption.lines;
    const cues = cuesOf(caption);
    if (!line?.passage.isProse) return cues;
    // In "Cover holds for those with a licence until …", the licence is not what expires.
    const verb = cues.findLast((cue) => means([cue], 'expiry', 'validity'));
    return cues.filter(({ end }) => line.end - end < SUBJECT_REACH && (!verb || end <= verb.start));
  };
  const subjects = captions.map(subjectsIn).find((cues) => means(cues, ...own, ...FOREIGN[type]));
  return subjects !== undefined && !means(subjects, ...own);
}

function inOrder(offers: Offer[], order: readonly string[]): Offer[] {
  const rank = ({ label, printed }: Offer) =>
    2 * order.indexOf(label) + Number(printed.role === 'likelyExpiry');
  return offers.sort((a, b) => rank(a) - rank(b) || b.printed.date.localeCompare(a.printed.date));
}

/** The first offer is the expiry. It is `rivalled` when another date might be meant instead. */
function conclude(offers: Offer[], rivalled: boolean, evidence: Evidence): ExpiryFinding {
  const expiry = offers[0]?.printed;
  if (!expiry) return NOTHING;
  const doubts = doubtsAbout(expiry, evidence);
  if (rivalled) doubts.push('rival');
  const isImplausible = doubts.includes('implausible');
  if (isMutilated(expiry, evidence) || (isImplausible && hasGlareOnText(evidence))) {
    return { offers: [], doubts };
  }
  return isImplausible ? { offers, doubts } : { offers, expiry, doubts };
}

function medicalOffers({ dates }: Evidence): Offer[] {
  const offers = dates.flatMap((printed) => {
    const named = classOf(printed.captions);
    const isExpiry = isExpiryRole(printed.role) || (named && printed.role === undefined);
    return isExpiry && !isForeign(printed, 'medical')
      ? { printed, label: named ?? PLAIN_LABEL }
      : [];
  });
  return inOrder(offers, MEDICAL_ORDER);
}

/** Class 1 never outlasts Class 2, nor Class 2 LAPL: if one seems to, rows have slipped. */
function contradictsClassTwo({ label, printed }: Offer, classTwo: IsoDate): boolean {
  if (label === 'Class 2') return printed.date !== classTwo;
  if (label === 'LAPL') return printed.date < classTwo;
  return label.startsWith('Class 1') && printed.date > classTwo;
}

function medicalExpiry(evidence: Evidence): ExpiryFinding {
  const offers = medicalOffers(evidence);
  const [best] = offers;
  if (!best) return NOTHING;
  const { date } = best.printed;
  if (best.label === 'Class 2') {
    return conclude(
      offers,
      offers.some((other) => contradictsClassTwo(other, date)),
      evidence,
    );
  }

  // Another date stands in for Class 2 only when the certificate clearly has none.
  const cell = classTwoCell(evidence);
  const namesClasses = offers.some(({ label }) => label !== PLAIN_LABEL);
  const mayBeHidden =
    hasGlareOnText(evidence) && cell !== 'struckOut' && (namesClasses || cell === 'empty');
  if (cell === 'unreadable' || mayBeHidden) return NOTHING;
  if (cell === 'empty' && namesClasses) return { offers, doubts: [] };
  const mayBeClassTwo = (other: PageDate) =>
    other.date !== date &&
    (isExpiryRole(other.role) ||
      (other.role === undefined && (namesClasses || other.date > evidence.today)));
  const mayBeUnread = cell === 'empty' || hasGarbledExpiry(evidence);
  return conclude(offers, mayBeUnread || evidence.dates.some(mayBeClassTwo), evidence);
}

function ratingOf({ captions }: PageDate): string {
  const cues = captions.map(cuesOf).find((some) => means(some, 'tandem', 'otherRating')) ?? [];
  if (means(cues, 'tandem')) return 'Tandem';
  return cues.length > 0 ? OTHER_RATING : PLAIN_LABEL;
}

function labelledExpiry(evidence: Evidence): ExpiryFinding {
  const { dates, type } = evidence;
  const offers = inOrder(
    dates
      .filter((printed) => isExpiryRole(printed.role) && !isForeign(printed, type))
      .map((printed) => ({ printed, label: type === 'licence' ? ratingOf(printed) : PLAIN_LABEL })),
    LICENCE_ORDER,
  );
  const [best] = offers;
  if (!best) return NOTHING;
  const isWeak = best.label === OTHER_RATING || best.printed.role === 'likelyExpiry';
  const hasGlare = hasGlareOnText(evidence);
  if (isWeak && hasGlare) return NOTHING;
  const isRival = ({ label, printed }: Offer) =>
    printed.date !== best.printed.date &&
    label !== OTHER_RATING &&
    (printed.role === 'expiry' || isWeak);
  const mayHideBetter =
    (hasGlare && hasUnansweredExpiryLabel(evidence)) ||
    (best.label !== 'Tandem' &&
      (hasGarbledExpiry(evidence) || isBesideTandemRow(best.printed, evidence)));
  return conclude(
    offers,
    best.label === OTHER_RATING || mayHideBetter || offers.some(isRival),
    evidence,
  );
}

/** Nothing is issued or begins so far ahead, so such a date has been given another's label. */
const isMislabelled = ({ role, date }: PageDate, today: IsoDate) =>
  role === 'beginning' && date > addMonths(today, FURTHEST_BEGINNING_MONTHS);

/** With no label to go by, the dates that lie ahead are offered, and none is chosen. */
export function guessExpiry({ dates, today }: Pick<Evidence, 'dates' | 'today'>): ExpiryFinding {
  const furthest = addMonths(today, FURTHEST_GUESS_MONTHS);
  const offers = dates
    .filter((one) => one.role === undefined || isExpiryRole(one.role) || isMislabelled(one, today))
    .filter(({ date }) => date > today && date < furthest)
    .sort((a, b) => b.date.localeCompare(a.date))
    .slice(0, MOST_GUESSES)
    .map((printed) => ({ printed, label: 'Date on the page' }));
  return { offers, doubts: [] };
}

function isWorthAGuess(printed: PageDate, { type, today }: Evidence): boolean {
  const { role, captions } = printed;
  // In "holder of licence no. 123, valid until …", it may be either document that expires.
  if (isForeign(printed, type)) return means(captions.flatMap(cuesOf), 'number');
  return (role === undefined && !classOf(captions)) || isMislabelled(printed, today);
}

export function findExpiry(evidence: Evidence): ExpiryFinding {
  const finding = evidence.type === 'medical' ? medicalExpiry(evidence) : labelledExpiry(evidence);
  if (hasGlareOnText(evidence) || (finding.expiry && finding.doubts.length === 0)) return finding;
  const dates = evidence.dates.filter((printed) => isWorthAGuess(printed, evidence));
  const { offers } = guessExpiry({ ...evidence, dates });
  return { ...finding, offers: [...finding.offers, ...offers] };
}
