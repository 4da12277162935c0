import type { DocumentType } from '../api/documents';
import { addDays, addMonths, daysBetween, type IsoDate } from '../dates';
import { cuesIn, cuesOf, hasUnknownWords } from './caption';
import { means } from './cues';
import { bottomOf, grown, intersects, rightOf } from './geometry';
import { isLetter } from './letters';
import { classOf } from './medical-class';
import { median } from './numbers';
import type { PageDate } from './page-dates';
import { boxInPhoto, glyphsOf, type Excerpt, type Passage } from './passages';
import type { RecognisedPage } from './recognised-page';

/** All that is known of a page when its expiry is chosen. */
export interface Evidence {
  page: RecognisedPage;
  passages: Passage[];
  dates: PageDate[];
  type: DocumentType;
  today: IsoDate;
  isBlurry: boolean;
}

type Check = (date: PageDate, evidence: Evidence) => boolean;

const CONFIDENT = 0.9;
const CONFIDENT_IN_BLUR = 0.97;
const CONFIDENT_LETTER = 0.7;
const SHORT_NAME = 6;
const DIGIT_WIDTH = 0.3;
const SHORTEST_VALIDITY_DAYS = 25;
const AROUND_ISSUE_DAYS = 50;
const USUAL_VALIDITY_MONTHS = 12;
const LONGEST_VALIDITY_MONTHS: Record<DocumentType, number> = {
  medical: 63,
  insurance: 40,
  other: 123,
  licence: 123,
};

const othersOf = (date: PageDate, { dates }: Evidence) =>
  dates.filter((other) => other !== date && other.day !== undefined);

const faintCharacter: Check = (date, { isBlurry }) => {
  const confident = isBlurry ? CONFIDENT_IN_BLUR : CONFIDENT;
  const glyphs = glyphsOf(date);
  const letters = glyphs.filter(({ text }) => isLetter(text));
  const digits = glyphs.filter(({ text }) => /\d/.test(text));
  const isFaint = (some: typeof glyphs, least: number) =>
    some.some(({ confidence }) => confidence < least);
  if (date.style !== 'name') return isFaint([...digits, ...letters], confident);
  // One wrong letter turns JUN into JUL, but a long name into no month at all.
  return (
    isFaint(digits, confident) ||
    (letters.length <= SHORT_NAME && isFaint(letters, CONFIDENT_LETTER))
  );
};

export const isLegible: Check = (date, evidence) => !date.mended && !faintCharacter(date, evidence);

const touchesGlare: Check = (date, { page }) => {
  const reach = grown(boxInPhoto(date), 0.8 * date.passage.lineHeight, 0);
  return page.glare.some((patch) => intersects(patch, reach));
};

const touchesFrame: Check = (date, { page }) => {
  const reach = grown(boxInPhoto(date), 0.6 * date.passage.lineHeight, 0);
  return reach.x < 0 || reach.y < 0 || rightOf(reach) > page.width || bottomOf(reach) > page.height;
};

/** A covered digit leaves a shorter date that reads perfectly: 27/07/2028 becomes 7/07/2028. */
const mayBeCovered: Check = (date) => {
  const [first, last] = [date.passage.glyphs[date.start], date.passage.glyphs[date.end - 1]];
  const mayGoOn =
    date.year.length === 2 ||
    (date.passage.text.startsWith(date.year, date.start) && date.day?.length === 1);
  return (first?.covered === true && date.day?.length !== 2) || (last?.covered === true && mayGoOn);
};

const isPadded = ({ day, month }: PageDate) => [day, month].some((part) => part?.startsWith('0'));
const isUnpadded = ({ day, month }: PageDate) => [day, month].some((part) => part?.length === 1);

const unlikeOtherDates: Check = (date, evidence) => {
  const alike = othersOf(date, evidence).filter(
    (other) => (other.style === 'name') === (date.style === 'name'),
  );
  if (date.day === undefined) {
    const isSpeltOut = means(date.captions.flatMap(cuesOf), 'endOfMonth');
    return !isSpeltOut && alike.some((other) => other.style === date.style);
  }
  const pagePads =
    isPadded(date) || alike.filter(isPadded).length > alike.filter(isUnpadded).length;
  const lacksCentury = date.year.length === 2 && alike.some((other) => other.year.length === 4);
  return (pagePads && isUnpadded(date)) || lacksCentury;
};

/** A stray digit or letter before a short day or a bare month may be the rest of the day. */
const strayCharacter: Check = ({ passage, start, day }) => {
  const isLabelled = passage.cues.some((cue) => cue.end <= start && start - cue.end <= 4);
  return (
    day?.length !== 2 &&
    !isLabelled &&
    /(\d|(?<!\p{L})\p{L})[ .]{0,2}$/u.test(passage.text.slice(0, start))
  );
};

/** In a sentence, a speck of glare on the 2 of 28 leaves an 8 after too wide a space. */
const gapBeforeDay: Check = ({ passage: { isProse, glyphs, lineHeight }, start, day }) => {
  const gapAt = (space: number) =>
    (glyphs[space + 1]?.level.x ?? NaN) - (glyphs[space - 1]?.level.x ?? NaN);
  const gaps = glyphs.flatMap(({ text }, at) => (text === ' ' && gapAt(at) > 0 ? gapAt(at) : []));
  return isProse && day?.length === 1 && gapAt(start - 1) > median(gaps) + DIGIT_WIDTH * lineHeight;
};

function latestBeginning({ dates }: Evidence): IsoDate | undefined {
  return dates
    .filter(({ role, day, mended }) => role === 'beginning' && day !== undefined && !mended)
    .map(({ date }) => date)
    .sort()
    .at(-1);
}

/** Whatever label it seems to have, such a date is the letter's own, the start or a day to pay. */
export const isAroundIssue: Check = ({ date }, evidence) => {
  const beginning = latestBeginning(evidence);
  return beginning !== undefined && Math.abs(daysBetween(beginning, date)) < AROUND_ISSUE_DAYS;
};

const implausible: Check = ({ date }, evidence) => {
  const { type, today } = evidence;
  const latest = latestBeginning(evidence);
  const months = LONGEST_VALIDITY_MONTHS[type];
  if (date > addMonths(today, months) || date < addMonths(today, -LONGEST_VALIDITY_MONTHS.licence))
    return true;
  if (latest === undefined) return false;
  // A licence is renewed many times after its issue.
  const tooFar = type !== 'licence' && date > addMonths(latest, months);
  return tooFar || date < addDays(latest, SHORTEST_VALIDITY_DAYS);
};

/** A date that has passed may be the start, or may have been extended by a stamp. */
const mayBeSuperseded: Check = (date, evidence) => {
  const hasLater = othersOf(date, evidence).some(
    (other) => other.role === undefined && other.date > date.date,
  );
  const isPast = date.date <= evidence.today;
  if (date.role !== 'likelyExpiry') return isPast && hasLater && evidence.type !== 'medical';
  const beginning = latestBeginning(evidence);
  const mayBeStart = !beginning || date.date < addMonths(beginning, USUAL_VALIDITY_MONTHS - 1);
  return hasLater || (isPast && mayBeStart);
};

/** A sentence gives a first day, and its last day was not read. This date is then some other. */
const periodLeftOpen: Check = (date, { dates }) =>
  date.passage.isProse &&
  dates.some(
    ({ role, captions, passage, end }) =>
      role === 'beginning' &&
      passage !== date.passage &&
      means(captions.flatMap(cuesOf), 'from') &&
      passage.dates.at(-1)?.end === end &&
      /\d{4}/.test(passage.text.slice(end)),
  );

/** Under glare a row loses its date, and its label then looks like a line of the next row's. */
const borrowsLabel: Check = (date, { page }) => {
  const [own, ...others] = date.captions.find(({ side }) => side === 'row')?.lines ?? [];
  const saysExpiry = (line: Excerpt) => means(cuesIn(line), 'expiry', 'validity', 'until');
  const rows = grown(boxInPhoto(date), 0, date.passage.lineHeight);
  const isBorrowed = own !== undefined && !saysExpiry(own) && others.some(saysExpiry);
  return isBorrowed && page.glare.some((patch) => intersects(patch, rows));
};

/** Glare further along the row or down the column may hide the date that follows a passed one. */
const passedBesideGlare: Check = (date, { page, today }) => {
  const box = boxInPhoto(date);
  const onwards = [
    { ...grown(box, 0, box.height), width: page.width },
    { ...box, height: page.height },
  ];
  return (
    date.date < today && page.glare.some((patch) => onwards.some((area) => intersects(patch, area)))
  );
};

/** Whether a part of the date is visibly gone, so that the rest is not even worth offering. */
export const isMutilated: Check = (date, evidence) => {
  const isObstructed = [touchesGlare, touchesFrame, mayBeCovered].some((check) =>
    check(date, evidence),
  );
  return (
    isObstructed && (date.mended || unlikeOtherDates(date, evidence) || implausible(date, evidence))
  );
};

/** In a table of classes, a row or column whose heading was not understood may be the next ECG. */
const unknownHeading: Check = ({ role, captions }) => {
  const naming = captions.find((caption) => classOf([caption]));
  const hasOtherHeading = captions.some(({ side }) => side !== naming?.side);
  return (
    role === undefined && naming?.adjacent === false && (hasOtherHeading || naming.side === 'row')
  );
};

/** "Until" after words that were not understood may be the last day to pay. */
const unknownSubject: Check = ({ role, captions: [caption] }) =>
  role === 'likelyExpiry' &&
  caption?.side === 'inline' &&
  cuesOf(caption).every((cue) => means([cue], 'from', 'until', 'filler')) &&
  hasUnknownWords(caption);

const CHECKS = {
  illegible: (date, evidence) => !isLegible(date, evidence),
  touchesGlare,
  touchesFrame,
  mayBeCovered,
  unlikeOtherDates,
  strayCharacter,
  gapBeforeDay,
  implausible,
  isAroundIssue,
  mayBeSuperseded,
  periodLeftOpen,
  borrowsLabel,
  passedBesideGlare,
  unknownHeading,
  unknownSubject,
  contestedLabel: (date) => date.contested,
  twoMeanings: (date) => date.alternatives.length > 0 || date.againstOrder,
} satisfies Record<string, Check>;

export type Doubt = keyof typeof CHECKS | 'rival';

/** Every reason not to fill this date in unasked. */
export function doubtsAbout(date: PageDate, evidence: Evidence): Doubt[] {
  const names = Object.keys(CHECKS) as (keyof typeof CHECKS)[];
  return names.filter((name) => CHECKS[name](date, evidence));
}
