import { yearOf, type IsoDate } from '../dates';
import { isExpiryRole } from './date-roles';
import { isAroundIssue, type Evidence } from './doubts';
import { classOf } from './medical-class';
import { classTwoCell, hasGarbledExpiry, hasGlareOnText, hasRestOfDate } from './missing-values';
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

const MEDICAL_ORDER = [
  'Class 2',
  PLAIN_LABEL,
  'LAPL',
  'Class 1',
  'Class 1, single pilot',
  'Class 3',
];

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

export function medicalExpiry(evidence: Evidence): ExpiryFinding {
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
  const mayHaveClasses = namesClasses || evidence.isBlurry || best.printed.role !== 'expiry';
  const mayBeClassTwo = (other: PageDate) =>
    other.date !== date &&
    !isAroundIssue(other, evidence) &&
    (isExpiryRole(other.role) ||
      (other.role === undefined && (mayHaveClasses || other.date > evidence.today)));
  const mayBeUnread =
    cell === 'empty' ||
    hasGarbledExpiry(evidence) ||
    (namesClasses && hasRestOfDate(evidence, yearOf(evidence.today)));
  return conclude(offers, mayBeUnread || evidence.dates.some(mayBeClassTwo), evidence);
}
