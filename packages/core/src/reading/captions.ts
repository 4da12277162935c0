import { means, type Cue } from './cues';
import { centreOf, rightOf, sharedWidth, type Box } from './geometry';
import { countLetters } from './letters';
import {
  gapBetween,
  isAligned,
  isBareValue,
  isFormatHint,
  isInRow,
  isLabel,
  leftOf,
  nextAbove,
  nextBelow,
  nextRight,
  riseBetween,
} from './neighbours';
import { cheapest } from './numbers';
import { boxOnPage, type Excerpt, type Passage } from './passages';

/** The words that say what a value is. */
export interface Caption {
  side: 'inline' | 'row' | 'column';
  /** The line nearest to the value comes first. */
  lines: Excerpt[];
  /** False for a table heading that other cells separate from the value. */
  adjacent: boolean;
  /** Set close above or below the value and in line with it, as only its own label is. */
  snug: boolean;
}

export interface Captions {
  /** Before the value, in its own line or sentence. */
  inline?: Caption;
  row?: Caption;
  column?: Caption;
}

const SENTENCE_REACH = 110;
const STACKED = 0.35;
const SNUG = 0.7;
const TABLE_ROW_GAP = 2.6;
/** A short heading stands far above its cells when the heading beside it runs to many lines. */
const TALL_HEADING_GAP = 5;
const MOST_LABEL_LINES = 3;

const whole = (passage: Passage): Excerpt => ({ passage, start: 0, end: passage.text.length });

export function cuesIn({ passage, start, end }: Excerpt): Cue[] {
  return passage.cues.filter((cue) => cue.start >= start && cue.start < end);
}

export const cuesOf = (caption: Caption | undefined) => caption?.lines.flatMap(cuesIn) ?? [];

/** Where the sentence that reaches `end` begins. Short words before a dot are abbreviations. */
function sentenceStart(text: string, end: number): number {
  const stops = [...text.slice(0, end).matchAll(/(?:\p{L}{4}|\d\d)[.;!] ?(?=\p{Lu}\p{Ll})/gu)];
  const last = stops.at(-1);
  return last ? last.index + last[0].length : 0;
}

function inlineCaption({ passage, start: end }: Excerpt, notBefore: number): Caption | undefined {
  const earlierDate = passage.dates.findLast((date) => date.end <= end);
  const sentence = passage.isProse ? sentenceStart(passage.text, end) : 0;
  const start = Math.max(notBefore, earlierDate?.end ?? 0, sentence, end - SENTENCE_REACH);
  const line = { passage, start, end };
  const hasWords = countLetters(passage.text.slice(start, end)) >= 3 || cuesIn(line).length > 0;
  return hasWords ? { side: 'inline', lines: [line], adjacent: true, snug: true } : undefined;
}

/** The lines of one label, which is often set in two languages or broken in two. */
function stackFrom(first: Passage, next: (box: Box) => Passage | undefined): Passage[] {
  const lines = [first];
  for (let last = first; lines.length < MOST_LABEL_LINES;) {
    const line = next(last.box);
    if (!line || !isLabel(line) || !isAligned(line.box, last.box)) break;
    if (line.lineHeight > 1.6 * last.lineHeight) break;
    lines.push((last = line));
  }
  return lines;
}

function hasValueBeneath(label: Passage, passages: readonly Passage[]): boolean {
  const below = nextBelow(label.box, passages, SNUG);
  return below !== undefined && isBareValue(below) && isAligned(below.box, label.box);
}

function rowCaption(box: Box, passages: readonly Passage[]): Caption | undefined {
  const toTheLeft = leftOf(box, passages).sort((a, b) => rightOf(b.box) - rightOf(a.box));
  const nearest = toTheLeft.find((passage) => !isBareValue(passage) && !isFormatHint(passage));
  if (!nearest || !isLabel(nearest)) return undefined;
  const cell = toTheLeft.filter((line) => isLabel(line) && sharedWidth(line.box, nearest.box) > 0);
  const anchor = cheapest(cell, (line) => riseBetween(line.box, box)) ?? nearest;
  // A row whose cell in this column is hidden still shows in the columns before it.
  const isEarlierCell = (other: Passage) =>
    other.box.x < box.x && isBareValue(other) && !isInRow(other.box, box);
  const otherRows = passages
    .filter((other) => other.box.x > rightOf(anchor.box))
    .filter((other) => sharedWidth(other.box, box) > 0 || isEarlierCell(other));
  const servesThisRow = (line: Passage) =>
    otherRows.every(
      (other) => riseBetween(other.box, line.box) > riseBetween(box, line.box) - 0.1 * box.height,
    );
  const stack = new Set([
    ...cell,
    ...stackFrom(anchor, (line) => nextAbove(line, passages, STACKED)),
    ...stackFrom(anchor, (line) => nextBelow(line, passages, STACKED)),
  ]);
  const isInReach = (line: Passage) =>
    centreOf(box).y - centreOf(line.box).y < 1.1 * box.height &&
    rightOf(line.box) < box.x + box.height;
  const lines = [...stack]
    .filter(isInReach)
    .filter(servesThisRow)
    .sort((a, b) => riseBetween(a.box, box) - riseBetween(b.box, box));
  if (!lines.includes(anchor) || lines.some((line) => hasValueBeneath(line, passages)))
    return undefined;
  const adjacent = toTheLeft.every((other) => !isBareValue(other) || other.box.x < nearest.box.x);
  return { side: 'row', lines: lines.map(whole), adjacent, snug: false };
}

/** Where recognition ran the headings of several columns together, keeps the part over `box`. */
function partOver(heading: Passage, box: Box, passages: readonly Passage[]): Excerpt {
  const isBeside = (other: Box) =>
    riseBetween(other, box) < box.height / 2 &&
    sharedWidth(other, box) < 0 &&
    sharedWidth(other, heading.box) > other.width / 3;
  const others = passages
    .flatMap((passage) =>
      passage.dates.length > 0
        ? passage.dates.map((date) => boxOnPage({ ...date, passage }))
        : [passage.box],
    )
    .filter(isBeside);
  if (others.length === 0 || means(heading.cues, 'unrelated')) return whole(heading);
  const from = others.some((other) => other.x < box.x) ? box.x - box.height : -Infinity;
  const to = Math.min(
    ...others.filter((other) => other.x > box.x).map((other) => other.x - box.height),
  );
  const placeOf = (x: number) => heading.glyphs.filter(({ level }) => level.x < x).length;
  return { passage: heading, start: placeOf(from), end: placeOf(to) };
}

function captionAbove(box: Box, passages: readonly Passage[]): Caption | undefined {
  let above = nextAbove(box, passages, TALL_HEADING_GAP);
  let adjacent = above !== undefined && gapBetween(above.box, box) < TABLE_ROW_GAP;
  while (above && isBareValue(above)) {
    [above, adjacent] = [nextAbove({ ...box, y: above.box.y }, passages, TALL_HEADING_GAP), false];
  }
  if (!above || !isLabel(above) || above.box.height > 2 * above.lineHeight) return undefined;
  const lines = stackFrom(above, (line) => nextAbove(line, passages, STACKED)).map((line) =>
    partOver(line, box, passages),
  );
  const snug = adjacent && gapBetween(above.box, box) < SNUG && isAligned(above.box, box);
  return { side: 'column', lines, adjacent, snug };
}

/** Some forms print the label under its value. That shows in the spacing. */
function captionBelow(box: Box, passages: readonly Passage[]): Caption | undefined {
  const below = nextBelow(box, passages, SNUG);
  if (
    !below ||
    !isLabel(below) ||
    !isAligned(below.box, box) ||
    below.lineHeight > 1.4 * box.height
  )
    return undefined;
  const stepTo = (other: Passage | undefined, from: Box) =>
    other ? Math.abs(centreOf(other.box).y - centreOf(from).y) : Infinity;
  const step = stepTo(below, box);
  const isClosest = stepTo(nextAbove(box, passages, TABLE_ROW_GAP), box) > 1.25 * step;
  const further = nextBelow(below.box, passages, SNUG);
  const isTaken = further && isBareValue(further) && stepTo(further, below.box) < 1.25 * step;
  return isClosest && !isTaken
    ? { side: 'column', lines: [whole(below)], adjacent: true, snug: true }
    : undefined;
}

/** In a list of "label: value" rows, the words above a value are only the previous row's value. */
function isValueOfRowAbove(column: Caption, row: Caption, passages: readonly Passage[]) {
  const [above, label] = [column.lines[0]?.passage, row.lines[0]?.passage];
  if (!above || !label || above.text.endsWith(':')) return false;
  return leftOf(above.box, passages).some(
    (other) => other.text.endsWith(':') && isAligned(other.box, label.box),
  );
}

/** A label beyond other values heads the row only if those values stand under headings as well. */
function isOneTable(row: Caption, column: Caption, passages: readonly Passage[]): boolean {
  const [label, heading] = [row.lines[0]?.passage, column.lines[0]?.passage];
  if (!label || !heading || cuesOf(column).length === 0) return true;
  const firstCell = nextRight(label.box, passages);
  const itsHeading = firstCell && captionAbove(firstCell.box, passages)?.lines[0]?.passage;
  const isLevel =
    itsHeading && riseBetween(itsHeading.box, heading.box) < TALL_HEADING_GAP * heading.lineHeight;
  return !means(cuesOf(row), 'birth') && (isLevel === true || !column.adjacent);
}

/** Finds what may label a value, by where things stand on the page and not by reading order. */
export function captionsOf(value: Excerpt, passages: readonly Passage[], notBefore = 0): Captions {
  const inline = inlineCaption(value, notBefore);
  if (value.passage.isProse) return { inline };
  const others = passages.filter((passage) => passage !== value.passage);
  const box = boxOnPage(value);
  const row = rowCaption(value.passage.box, others);
  const below =
    (row?.adjacent && cuesOf(row).length > 0) || inline ? undefined : captionBelow(box, others);
  const column = below ?? captionAbove(box, passages);
  if (!row || !column) return { inline, row, column };
  if (isValueOfRowAbove(column, row, passages)) return { inline, row };
  return row.adjacent || isOneTable(row, column, passages)
    ? { inline, row, column }
    : { inline, column };
}
