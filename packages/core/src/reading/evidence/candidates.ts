import { addMonths, daysBetween, type IsoDate } from '../../dates';
import { classOf, MEDICAL_CLASSES } from '../fields/medical-class';
import { labelOf } from '../labels/find-labels';
import { sum } from '../numbers';

import { means } from '../text/terms';
import { findLabelledDates, type LabelledDate } from './labelled-dates';
import { ownershipOf } from './owner';
import { isEnd, roleIn } from './role';
import { mustEnd, type Sheet } from './sheet';

export const WHOLE_DOCUMENT = 'Valid until';
/** The parts of a document that may each have a date, the one that a tandem pilot needs first. */
export const PARTS = [
  'Tandem',
  'Class 2',
  WHOLE_DOCUMENT,
  ...MEDICAL_CLASSES,
  'Other rating',
] as const;
type Part = (typeof PARTS)[number];

export const isWanted = (part: Part) => part === 'Tandem' || part === 'Class 2';

/** A certificate may be renewed this many days early and keep its day. */
const EARLY_RENEWAL_DAYS = 45;

function partOf(labels: LabelledDate['labels'], { kind }: Sheet): Part {
  if (kind === 'medical') return classOf(labels) ?? WHOLE_DOCUMENT;
  const naming = labels.find(({ terms }) => means(terms, 'tandem', 'otherRating', 'licence'));
  const terms = kind === 'licence' ? naming?.terms : [];
  if (means(terms, 'tandem')) return 'Tandem';
  return means(terms, 'otherRating') ? 'Other rating' : WHOLE_DOCUMENT;
}

function identify(date: LabelledDate, sheet: Sheet) {
  const ownership = ownershipOf(date, sheet);
  const { owner, blockOwner, heading, isUnderstood } = ownership;
  // A row whose date is hidden looks like a heading, and must not lend its class to the next.
  const namesPart = isUnderstood && !sheet.hasGlare && !roleIn(heading);
  const part = partOf([...date.labels, labelOf('column', namesPart ? heading : [])], sheet);
  // A row needs only to say what it is the expiry of: a class, or anything under "Expiry date".
  const isHeaded = owner === 'own' && isEnd(roleIn(heading));
  const isClassCell = sheet.kind === 'medical' && classOf(date.labels) !== undefined;
  let role = date.role ?? (isHeaded || isClassCell ? 'likelyEnd' : undefined);
  if (role === 'due' && sheet.kind === 'equipment') role = 'end';
  const isForeign = owner === 'other' || blockOwner === 'other';
  return { ...date, ...ownership, role, part, isForeign };
}

type Identified = ReturnType<typeof identify>;
export type Candidate = Identified & { score: number };

const isAnniversary = (start: IsoDate, date: IsoDate) =>
  [12, 24, 36, 48, 60].some(
    (months) => Math.abs(daysBetween(addMonths(start, months), date)) <= EARLY_RENEWAL_DAYS,
  );

/** Adds up what speaks for a date being this document's expiry, and what against. */
function scoreOf(one: Identified, all: readonly Identified[], sheet: Sheet): number {
  const { role, owner, blockOwner } = one;
  const own = all.filter(({ isForeign }) => !isForeign);
  const followsStart = ({ date }: Identified) => own.some((one) => isAnniversary(one.date, date));
  const isRival = (other: Identified) =>
    other.date !== one.date && (other.role ? isEnd(other.role) : followsStart(other));
  const isBoundToEnd = mustEnd(sheet) && !sheet.hasGlare;
  const evidence: Record<string, [points: number, holds: boolean | undefined]> = {
    labelledAsEnd: [3, role === 'end'],
    labelledAsValidity: [2, role === 'likelyEnd'],
    labelUnderstood: [3, isEnd(role) && one.isUnderstood],
    namesThisDocument: [1, owner === 'own'],
    namesWantedPart: [1, isWanted(one.part)],
    onlyEndOnPage: [1, isBoundToEnd && !sheet.isBlurry && !own.some(isRival)],
    wholeYearsFromStart: [1, isBoundToEnd && followsStart(one)],
    endsPeriod: [1, isBoundToEnd && one.endsPeriod],
    unclearSubject: [mustEnd(sheet) ? -1 : -2, owner === 'unclear'],
    unclearBlock: [-3, blockOwner === 'unclear' && owner !== 'own'],

    contestedLabel: [-4, one.contested],
  };
  return sum(Object.values(evidence).map(([points, holds]) => (holds ? points : 0)));
}

/** Every date on the page, with its score. */
export function findCandidates(sheet: Sheet): Candidate[] {
  const dates = findLabelledDates(sheet).map((date) => identify(date, sheet));
  return dates.map((date) => ({ ...date, score: scoreOf(date, dates, sheet) }));
}
