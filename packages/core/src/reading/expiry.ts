import { addMonths, type IsoDate } from '../dates';
import { cuesOf } from './caption';
import { means } from './cues';
import { isExpiryRole } from './date-roles';
import type { Evidence } from './doubts';
import { labelledExpiry } from './labelled-expiry';
import { classOf } from './medical-class';
import { medicalExpiry } from './medical-expiry';
import { hasGlareOnText } from './missing-values';
import { isForeign, type ExpiryFinding } from './offers';
import type { PageDate } from './page-dates';

const MOST_GUESSES = 3;
const FURTHEST_GUESS_MONTHS = 15 * 12;
const FURTHEST_BEGINNING_MONTHS = 6;

/** Nothing is issued or begins so far ahead, so such a date has been given another's label. */
const isMislabelled = ({ role, date }: PageDate, today: IsoDate) =>
  (role === 'beginning' || role === 'birth') && date > addMonths(today, FURTHEST_BEGINNING_MONTHS);

/** The page's last date, about a year after another, is likely an expiry even when it has passed. */
function endsAYear({ date }: PageDate, dates: readonly PageDate[]): boolean {
  const isYearBefore = (other: PageDate) =>
    addMonths(other.date, 11) < date && date < addMonths(other.date, 13);
  return dates.every((other) => other.date <= date) && dates.some(isYearBefore);
}

/** With no label to go by, the dates that lie ahead are offered, and none is chosen. */
export function guessExpiry(
  { dates, today }: Pick<Evidence, 'dates' | 'today'>,
  isWanted = (one: PageDate) => !one.role || isExpiryRole(one.role) || isMislabelled(one, today),
): ExpiryFinding {
  const furthest = addMonths(today, FURTHEST_GUESS_MONTHS);
  const offers = dates
    .filter(isWanted)
    .filter((one) => (one.date > today || endsAYear(one, dates)) && one.date < furthest)
    .sort((a, b) => b.date.localeCompare(a.date))
    .slice(0, MOST_GUESSES)
    .map((printed) => ({ printed, label: 'Date on the page' }));
  return { offers, doubts: [] };
}

function isWorthAGuess(printed: PageDate, { type, today, dates }: Evidence): boolean {
  const { role, captions } = printed;
  // Cover runs for a year, in whatever words.
  if (type === 'insurance' && endsAYear(printed, dates)) return true;
  if (role !== undefined && !isExpiryRole(role)) return isMislabelled(printed, today);
  // In "holder of licence no. 123, valid until …", it may be either document that expires.
  if (isForeign(printed, type)) return means(captions.flatMap(cuesOf), 'number');
  return role === undefined && !classOf(captions);
}

export function findExpiry(evidence: Evidence): ExpiryFinding {
  const finding = evidence.type === 'medical' ? medicalExpiry(evidence) : labelledExpiry(evidence);
  if (hasGlareOnText(evidence) || (finding.expiry && finding.doubts.length === 0)) return finding;
  const { offers } = guessExpiry(evidence, (printed) => isWorthAGuess(printed, evidence));
  return { ...finding, offers: [...finding.offers, ...offers] };
}
