import { termsOf } from '../labels/label';
import { bottomOf, grown, intersects, rightOf } from '../geometry';
import { median } from '../numbers';
import { isLetter } from '../text/letters';
import { boxInPhoto, glyphsOf } from '../text/passages';
import { means } from '../text/terms';
import type { LabelledDate } from './labelled-dates';
import type { Sheet } from './sheet';

const CONFIDENT = 0.9;
const CONFIDENT_IN_BLUR = 0.97;
const CONFIDENT_LETTER = 0.7;
const SHORT_NAME = 6;
const DIGIT_WIDTH = 0.3;

/** Whether the characters that were read are beyond doubt. */
export function isLegible(date: LabelledDate, { isBlurry }: Pick<Sheet, 'isBlurry'>): boolean {
  const confident = isBlurry ? CONFIDENT_IN_BLUR : CONFIDENT;
  const glyphs = glyphsOf(date);
  const letters = glyphs.filter(({ text }) => isLetter(text));
  // One wrong letter turns JUN into JUL, but a long name into no month at all.
  const forLetters =
    date.style !== 'name' ? confident : letters.length <= SHORT_NAME ? CONFIDENT_LETTER : 0;
  return (
    !date.repaired &&
    glyphs.every(
      ({ text, confidence }) =>
        confidence >= (/\d/.test(text) ? confident : isLetter(text) ? forLetters : 0),
    )
  );
}

export function touchesFrame(date: LabelledDate, { page }: Sheet): boolean {
  const reach = grown(boxInPhoto(date), 0.6 * date.passage.lineHeight, 0);
  return reach.x < 0 || reach.y < 0 || rightOf(reach) > page.width || bottomOf(reach) > page.height;
}

/** Whether glare, the frame or a thumb touches the date where it may go on. */
function isObstructed(date: LabelledDate, sheet: Sheet): boolean {
  const { passage, start, end, day, year } = date;
  const reach = grown(boxInPhoto(date), 0.8 * passage.lineHeight, 0);
  const mayGoOn = year.length === 2 || (passage.text.startsWith(year, start) && day?.length === 1);
  const isCovered =
    (passage.glyphs[start]?.covered && day?.length !== 2) ||
    (passage.glyphs[end - 1]?.covered && mayGoOn);
  return (
    isCovered ||
    touchesFrame(date, sheet) ||
    sheet.page.glare.some((patch) => intersects(patch, reach))
  );
}

const isPadded = ({ day, month }: LabelledDate) =>
  [day, month].some((part) => part?.startsWith('0'));
const isUnpadded = ({ day, month }: LabelledDate) =>
  [day, month].some((part) => part?.length === 1);

/** A lost digit leaves a shorter date that reads perfectly: 27/07/2028 becomes 7/07/2028. */
function isWrittenInFull(date: LabelledDate, { dates }: Sheet): boolean {
  const alike = dates.filter(
    (other) => other !== date && other.day && (other.style === 'name') === (date.style === 'name'),
  );
  if (date.day === undefined) {
    return (
      means(date.labels.flatMap(termsOf), 'endOfMonth') ||
      !alike.some(({ style }) => style === date.style)
    );
  }
  const pagePads =
    isPadded(date) || alike.filter(isPadded).length > alike.filter(isUnpadded).length;
  const lacksCentury = date.year.length === 2 && alike.some(({ year }) => year.length === 4);
  return !(pagePads && isUnpadded(date)) && !lacksCentury;
}

/** Before a short day or a month alone, a stray mark or too wide a space may be the rest of the day. */
function beginsCleanly({
  passage: { text, terms, glyphs, isProse, lineHeight },
  start,
  day,
}: LabelledDate): boolean {
  if (day?.length === 2) return true;
  const lead = text.slice(0, start);
  const labelEnd = Math.max(0, ...terms.filter(({ end }) => end <= start).map(({ end }) => end));
  const stray = day ? /(\d|(?<!\p{L})\p{L})[ .]{0,2}$/u : /[^\s:.,(]/;
  const hasStrayMark =
    stray.test(lead.slice(labelEnd)) || (!day && /\d\S{0,3} ?(of )?$/.test(lead));
  const gapAt = (space: number) =>
    (glyphs[space + 1]?.level.x ?? NaN) - (glyphs[space - 1]?.level.x ?? NaN);
  const gaps = glyphs.flatMap((glyph, at) =>
    glyph.text === ' ' && gapAt(at) > 0 ? gapAt(at) : [],
  );
  return !hasStrayMark && !(isProse && gapAt(start - 1) > median(gaps) + DIGIT_WIDTH * lineHeight);
}

/** Whether a part of the date is visibly gone, so that the rest is not even worth offering. */
export function isPartlyHidden(date: LabelledDate, sheet: Sheet): boolean {
  const isCutShort = date.year.length === 2 && touchesFrame(date, sheet);
  return (
    isCutShort ||
    (isObstructed(date, sheet) && !(isLegible(date, sheet) && isWrittenInFull(date, sheet)))
  );
}

/** Whether all of the date was read, and it can mean only one day. */
export function isFullyRead(date: LabelledDate, sheet: Sheet): boolean {
  return (
    isLegible(date, sheet) &&
    !isObstructed(date, sheet) &&
    isWrittenInFull(date, sheet) &&
    beginsCleanly(date) &&
    !date.isAmbiguous
  );
}
