import { addMonths, daysBetween, type IsoDate } from '../../dates';
import { classOf } from '../fields/medical-class';
import { termsIn, termsOf } from '../labels/label';
import { sum } from '../numbers';
import { means } from '../text/terms';
import type { LabelledDate } from './labelled-dates';
import { ownershipOf, type Ownership } from './owner';
import { isEnd, roleIn } from './role';
import type { Sheet } from './sheet';

/** What speaks for a date being this document's expiry, and what against. */
const POINTS = {
  labelledAsEnd: 3,
  labelledAsValidity: 2,
  labelUnderstood: 3,
  namesWantedPart: 2,
  namesThisDocument: 1,
  // A medical and an insurance always end, so on them these three count as well.
  onlyEndOnPage: 1,
  wholeYearsFromStart: 1,
  endsPeriod: 1,
  unclearSubject: -1,
  unclearBlock: -3,
  blockOfAnother: -4,
  contestedLabel: -4,
};
type Evidence = keyof typeof POINTS;

export const SURE_SCORE = 5;

const scoreOf = (evidence: readonly Evidence[]) => sum(evidence.map((one) => POINTS[one]));

export const WHOLE_DOCUMENT = 'Valid until';
export const OTHER_RATING = 'Other rating';
/** The parts of a document that may each have a date, the one that a tandem pilot needs first. */
const PARTS = [
  'Class 2',
  'Tandem',
  WHOLE_DOCUMENT,
  'LAPL',
  'Class 1',
  'Class 1, single pilot',
  'Class 3',
  OTHER_RATING,
] as const;
type Part = (typeof PARTS)[number];

export const rankOf = ({ part }: Candidate) => PARTS.indexOf(part);
export const isWanted = (part: Part) => part === 'Class 2' || part === 'Tandem';

export interface Candidate extends LabelledDate {
  part: Part;
  ownership: Ownership;
  /** Whether it is known to be something else's. */
  isForeign: boolean;
  score: number;
}

/** A certificate may be renewed this many days early and keep its day. */
const EARLY_RENEWAL_DAYS = 45;

function partOf({ labels }: LabelledDate, ownership: Ownership, { kind }: Sheet): Part {
  const heading = ownership.isUnderstood ? ownership.heading : [];
  const withHeading = [
    ...labels,
    { side: 'column' as const, lines: heading, adjacent: false, close: false },
  ];
  if (kind === 'medical') return classOf(withHeading) ?? WHOLE_DOCUMENT;
  const terms = withHeading
    .map(termsOf)
    .find((some) => means(some, 'tandem', 'otherRating', 'licence'));
  if (kind !== 'licence' || !terms) return WHOLE_DOCUMENT;
  return means(terms, 'tandem')
    ? 'Tandem'
    : means(terms, 'otherRating')
      ? OTHER_RATING
      : WHOLE_DOCUMENT;
}

function isWholeYearsAfter(start: IsoDate, date: IsoDate): boolean {
  return [1, 2, 3, 4, 5].some((years) => {
    const days = daysBetween(addMonths(start, 12 * years), date);
    return days >= -2 && days <= EARLY_RENEWAL_DAYS;
  });
}

function identify(date: LabelledDate, sheet: Sheet) {
  const ownership = ownershipOf(date, date.labels, sheet);
  const part = partOf(date, ownership, sheet);
  // Under the heading "Expiry date", a row needs only to say what it is the expiry of.
  const headed = ownership.label === 'own' ? roleIn(ownership.heading) : undefined;
  const isClassCell = sheet.kind === 'medical' && classOf(date.labels) !== undefined;
  let role = date.role ?? headed ?? (isClassCell ? 'likelyEnd' : undefined);
  if (role === 'due' && sheet.kind === 'equipment') role = 'end';
  const namesItself =
    date.labels
      .flatMap(termsOf)
      .some(({ meaning }) => meaning !== 'certificate' && meaning !== 'card') &&
    ownership.label === 'own';
  const isForeign = ownership.label === 'other' || (ownership.block === 'other' && !namesItself);
  return { ...date, role, part, ownership, isForeign };
}

/** Every date on the page, with the evidence for it. */
export function findCandidates(sheet: Sheet): Candidate[] {
  const dates = sheet.dates.map((date) => identify(date, sheet));
  const starts = dates.filter(
    ({ role, ownership }) => (role === 'start' || !role) && ownership.label !== 'other',
  );
  const followsStart = (date: IsoDate) =>
    starts.some((start) => isWholeYearsAfter(start.date, date));
  const ends = dates.filter(
    ({ role, ownership, date }) =>
      (role ? isEnd(role) : followsStart(date)) && ownership.label !== 'other',
  );
  const mustEnd = (sheet.kind === 'medical' || sheet.kind === 'insurance') && !sheet.hasGlare;

  return dates.map((one) => {
    const { role, part, ownership, date } = one;
    const found: Record<Evidence, boolean> = {
      labelledAsEnd: role === 'end',
      labelledAsValidity: role === 'likelyEnd',
      labelUnderstood: isEnd(role) && ownership.isUnderstood,
      namesWantedPart: isWanted(part),
      namesThisDocument:
        !isWanted(part) &&
        (ownership.label === 'own' ||
          (ownership.block === 'own' && means(ownership.heading.flatMap(termsIn), sheet.kind))),
      onlyEndOnPage: mustEnd && !sheet.isBlurry && ends.every((other) => other.date === date),
      wholeYearsFromStart: mustEnd && followsStart(date),
      endsPeriod: mustEnd && one.endsPeriod,
      unclearSubject: ownership.label === 'unclear',
      unclearBlock:
        ownership.block === 'unclear' &&
        ownership.label !== 'own' &&
        !(one.endsPeriod && one.passage.isProse),
      blockOfAnother: ownership.block === 'other',
      contestedLabel: one.contested,
    };
    const evidence = (Object.keys(POINTS) as Evidence[]).filter((name) => found[name]);
    return { ...one, score: scoreOf(evidence) };
  });
}
