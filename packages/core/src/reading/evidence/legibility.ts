import type { PrintedDate } from '../dates/printed-dates';
import { bottomOf, boxAround, centreOf, grown, intersects, rightOf } from '../geometry';
import { mean, median } from '../numbers';

import { boxInPhoto, glyphsOf, termsOf } from '../text/passages';
import { means } from '../text/terms';
import type { LabelledDate } from './labelled-dates';
import type { Sheet } from './sheet';

const CONFIDENT = 0.9;
const CONFIDENT_IN_BLUR = 0.97;
const CONFIDENT_LETTER = 0.7;
const SHORT_NAME = 6;
const DIGIT_WIDTH = 0.3;

/** Whether the characters that were read are beyond doubt. */
export function isLegible(date: LabelledDate, { isBlurry }: Sheet): boolean {
  const confident = isBlurry ? CONFIDENT_IN_BLUR : CONFIDENT;
  const [digits = [], letters = []] = [/\d/, /\p{L}/u].map((kind) =>
    glyphsOf(date).flatMap(({ text, confidence }) => (kind.test(text) ? confidence : [])),
  );
  // One wrong letter turns JUN into JUL, but a long name into no month at all.
  const ofName = letters.length > SHORT_NAME ? mean(letters) : Math.min(...letters);
  const isNameClear = ofName >= (date.style === 'name' ? CONFIDENT_LETTER : confident);
  return !date.repaired && !date.isFragment && Math.min(...digits) >= confident && isNameClear;
}

export function touchesFrame(date: LabelledDate, { page }: Sheet): boolean {
  const reach = grown(boxInPhoto(date), 0.6 * date.passage.lineHeight, 0);
  return reach.x < 0 || reach.y < 0 || rightOf(reach) > page.width || bottomOf(reach) > page.height;
}

/** Whether glare lies beside a date, or within so many `lines` above or below it. */
export function isNearGlare(date: LabelledDate, { page }: Sheet, lines = 0): boolean {
  const { lineHeight } = date.passage;
  const reach = grown(boxInPhoto(date), 0.8 * lineHeight, lines * lineHeight);
  return page.glare.some((patch) => intersects(patch, reach));
}

/** Whether glare lies between a date and its label, which may then be a hidden date's. */
export function isBeyondGlare(date: LabelledDate, { page }: Sheet): boolean {
  const [label] = date.labels;
  const line = label?.side === 'inline' ? undefined : label?.lines[0];
  if (!line) return false;
  const way = boxAround([line, date].map((words) => centreOf(boxInPhoto(words))));
  return page.glare.some((patch) => intersects(patch, grown(way, 1, 1)));
}

/** Whether glare, the frame or a thumb touches the date where it may go on. */
function isObstructed(date: LabelledDate, sheet: Sheet): boolean {
  const [glyphs, { text, day, year }] = [glyphsOf(date), date];
  const mayGoOn = year.length === 2 || (text.startsWith(year) && day?.length === 1);
  const isCovered =
    (glyphs[0]?.covered && day?.length !== 2) || (glyphs.at(-1)?.covered && mayGoOn);
  return isCovered || touchesFrame(date, sheet) || isNearGlare(date, sheet);
}

const isPadded = ({ day, month }: PrintedDate) => day?.[0] === '0' || month?.[0] === '0';
const isUnpadded = ({ day, month }: PrintedDate) => day?.length === 1 || month?.length === 1;

/** A lost digit leaves a shorter date that reads perfectly: 27/07/2028 becomes 7/07/2028. */
function isWrittenInFull(date: LabelledDate, { passages, today }: Sheet): boolean {
  const alike = passages
    .flatMap(({ dates }) => dates)
    .filter(({ day, style }) => day && (style === 'name') === (date.style === 'name'));
  if (date.day === undefined)
    return means(termsOf(date.labels), 'endOfMonth') || alike.every((d) => d.style !== date.style);
  const pads = isPadded(date) || alike.filter(isPadded).length >= alike.filter(isUnpadded).length;
  // Two digits lost from a year leave it right, or in the past.
  const isCut = date.date < today && alike.some(({ year }) => year.length > date.year.length);
  return !(pads && isUnpadded(date)) && !isCut;
}

/** Before a short day or a month alone, a stray mark or too wide a space may be the rest of the day. */
function beginsCleanly({ passage, start, day }: LabelledDate): boolean {
  if (day?.length === 2) return true;
  const { text, terms, glyphs, isProse, lineHeight } = passage;
  const lead = text.slice(terms.findLast(({ end }) => end <= start)?.end ?? 0, start);
  const hasStrayMark = day
    ? /(\d|(?<!\p{L})\p{L})[ .]{0,2}$/u.test(lead)
    : /[^\s:.,(]/.test(lead) || /\d\S{0,3} ?(of )?$/.test(text.slice(0, start));
  const gapAt = (at: number) => (glyphs[at + 1]?.level.x ?? NaN) - (glyphs[at - 1]?.level.x ?? NaN);
  const gaps = [...text.matchAll(/ /g)].map(({ index }) => gapAt(index)).filter((gap) => gap > 0);
  return !hasStrayMark && !(isProse && gapAt(start - 1) > median(gaps) + DIGIT_WIDTH * lineHeight);
}

/** Whether a part of the date is visibly gone, so that the rest is not even worth offering. */
export const isPartlyHidden = (date: LabelledDate, sheet: Sheet) =>
  (date.year.length === 2 && touchesFrame(date, sheet)) ||
  (isObstructed(date, sheet) && !(isLegible(date, sheet) && isWrittenInFull(date, sheet)));

/** Whether all of the date was read, and it can mean only one day. */
export const isFullyRead = (date: LabelledDate, sheet: Sheet) =>
  isLegible(date, sheet) &&
  !isObstructed(date, sheet) &&
  isWrittenInFull(date, sheet) &&
  beginsCleanly(date) &&
  !date.isAmbiguous;
