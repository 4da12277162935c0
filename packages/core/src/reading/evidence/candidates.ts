import { addMonths, daysBetween, type IsoDate } from '../../dates';
import { classOf, MEDICAL_CLASSES } from '../fields/medical-class';
import { labelOf } from '../labels/find-labels';
import { sum } from '../numbers';
import { termsOf } from '../text/passages';
import { means } from '../text/terms';
import { findLabelledDates, type LabelledDate } from './labelled-dates';
import { ownershipOf } from './owner';
import { isEnd, roleIn } from './role';
import { mustEnd, type Sheet } from './sheet';

export const WHOLE_DOCUMENT = 'Valid until';
/** The parts of a document that may each have a date, the one that a tandem pilot needs first. */
const PARTS = ['Tandem', 'Class 2', WHOLE_DOCUMENT, ...MEDICAL_CLASSES, 'Other rating'] as const;
type Part = (typeof PARTS)[number];

export const rankOf = (part: Part) => PARTS.indexOf(part);
export const isWanted = (part: Part) => rankOf(part) < rankOf(WHOLE_DOCUMENT);

export const SURE_SCORE = 5;
/** A certificate may be renewed this many days early and keep its day. */
const EARLY_RENEWAL_DAYS = 45;

function partOf(labels: LabelledDate['labels'], { kind }: Sheet): Part {
  if (kind === 'medical') return classOf(labels) ?? WHOLE_DOCUMENT;
  const naming = labels.find(({ terms }) => means(terms, 'tandem', 'otherRating', 'licence'));
  if (kind === 'licence' && means(naming?.terms, 'tandem')) return 'Tandem';
  return kind === 'licence' && means(naming?.terms, 'otherRating')
    ? 'Other rating'
    : WHOLE_DOCUMENT;
}

function identify(date: LabelledDate, sheet: Sheet) {
  const ownership = ownershipOf(date, sheet);
  const { owner, blockOwner, heading, isUnderstood } = ownership;
  const part = partOf([...date.labels, labelOf('column', isUnderstood ? heading : [])], sheet);
  // Under the heading "Expiry date", a row needs only to say what it is the expiry of.
  const headed = owner === 'own' && isEnd(roleIn(heading)) ? roleIn(heading) : undefined;
  const isClassCell = sheet.kind === 'medical' && classOf(date.labels) !== undefined;
  const said = date.labels[0]?.adjacent ? (date.role ?? headed) : (headed ?? date.role);
  const role = said === 'due' && sheet.kind === 'equipment' ? 'end' : said;
  const namesItself = owner === 'own' && !means(termsOf(date.labels), 'certificate', 'card');
  const isForeign = owner === 'other' || (blockOwner === 'other' && !namesItself);
  return {
    ...date,
    ...ownership,
    role: role ?? (isClassCell ? 'likelyEnd' : role),
    part,
    isForeign,
  };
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
  const own = all.filter((other) => other.owner !== 'other');
  const followsStart = ({ date }: Identified) =>
    own.some((start) => !isEnd(start.role) && !start.isFragment && isAnniversary(start.date, date));
  const ends = own.filter((other) => (other.role ? isEnd(other.role) : followsStart(other)));
  const isBoundToEnd = mustEnd(sheet) && !sheet.hasGlare;
  const evidence: Record<string, [points: number, holds: boolean | undefined]> = {
    labelledAsEnd: [3, role === 'end'],
    labelledAsValidity: [2, role === 'likelyEnd'],
    labelUnderstood: [3, isEnd(role) && one.isUnderstood],
    namesThisDocument: [1, owner === 'own' || means(termsOf(one.heading), sheet.kind)],
    namesWantedPart: [1, isWanted(one.part)],
    onlyEndOnPage: [
      1,
      isBoundToEnd && !sheet.isBlurry && ends.every(({ date }) => date === one.date),
    ],
    wholeYearsFromStart: [1, isBoundToEnd && followsStart(one)],
    endsPeriod: [1, isBoundToEnd && one.endsPeriod],
    unclearSubject: [-1, owner === 'unclear'],
    unclearBlock: [-3, blockOwner === 'unclear' && owner !== 'own'],
    blockOfAnother: [-4, blockOwner === 'other'],
    contestedLabel: [-4, one.contested],
  };
  return sum(Object.values(evidence).map(([points, holds]) => (holds ? points : 0)));
}

/** Every date on the page, with its score. */
export function findCandidates(sheet: Sheet): Candidate[] {
  const dates = findLabelledDates(sheet).map((date) => identify(date, sheet));
  return dates.map((date) => ({ ...date, score: scoreOf(date, dates, sheet) }));
}
