import { riseBetween, sharedWidth, type Box } from '../geometry';
import { countLetters } from '../text/letters';
import {
  boxOnPage,
  excerpt,
  hasUnknownWords,
  termsOf,
  type Excerpt,
  type Passage,
} from '../text/passages';
import { means, type Term } from '../text/terms';
import { SUBJECTS } from '../vocabulary';
import {
  CLOSE,
  gapBetween,
  isAligned,
  isBareValue,
  isWording,
  leftOf,
  looksLikeName,
  nextAbove,
  nextBelow,
  nextRight,
  STACKED,
} from './neighbours';

/** Words that may say what a value is. */
export interface Label {
  side: 'inline' | 'row' | 'column';
  /** The line nearest to the value comes first. */
  lines: Excerpt[];
  terms: Term[];
  /** False for a table's heading that other cells separate from the value. */
  adjacent: boolean;
}

const MOST_LINES = 3;
const TABLE_ROW_GAP = 1.8;
/** A short heading stands far above its cells when the heading beside it runs to many lines. */
const TALL_HEADING_GAP = 5;
const FORMAT_HINT = /^\W*(\p{L})\1\W?(\p{L})\2\W?\p{L}{2,4}\W*$/u;
/** Short words before a dot are abbreviations. */
const SENTENCE_END = /(?:\p{L}{3}[\p{L}0]|\d\d|\))[.!] ?(?=\p{Lu}[\p{Ll}' ]|[1l]l )|; /gu;

export function labelOf(side: Label['side'], lines: Excerpt[], adjacent = true): Label {
  return { side, lines, terms: termsOf(lines), adjacent };
}

/** The value's own line or sentence, up to the value. */
export function sentenceBefore({ passage, start }: Excerpt): Excerpt {
  const stop = [...passage.text.slice(0, start).matchAll(SENTENCE_END)].at(-1);
  return excerpt(passage, stop && passage.isProse ? stop.index + stop[0].length : 0, start);
}

function labelBefore(value: Excerpt, notBefore: number): Label | undefined {
  const earlierDate = value.passage.dates.findLast(({ end }) => end <= value.start);
  const start = Math.max(notBefore, earlierDate?.end ?? 0, sentenceBefore(value).start);
  const line = excerpt(value.passage, start, value.start);
  return countLetters(line.text) >= 3 || line.terms[0] ? labelOf('inline', [line]) : undefined;
}

/** Whether a line can be a label from the side or from below: it has no value of its own under it. */
function isFree(line: Passage | undefined, passages: readonly Passage[]): line is Passage {
  const below = line && nextBelow(line.box, passages, STACKED);
  return line !== undefined && isWording(line) && !(below && isBareValue(below));
}

/** A row's label is its nearest words to the left, or to the right if it begins with the value. */
function labelInRow(box: Box, passages: readonly Passage[]): Label | undefined {
  const before = leftOf(box, passages).filter(({ text }) => !FORMAT_HINT.test(text));
  const right = before[0] ? undefined : nextRight(box, passages);
  if (right && isFree(right, passages) && !nextRight(right.box, passages))
    return labelOf('row', [excerpt(right)]);
  const nearest = before.find((passage) => !isBareValue(passage));
  if (!isFree(nearest, passages)) return undefined;
  const rise = (line: Passage, to = box) => riseBetween(line.box, to) / box.height;
  const column = passages.filter((cell) => sharedWidth(cell.box, box) > 0);
  const lines = passages
    .filter((line) => isWording(line) && sharedWidth(line.box, nearest.box) > 0 && rise(line) < 0.9)
    .filter((line) =>
      column.every((cell) => cell === line || rise(line, cell.box) > rise(line) - 0.1),
    )
    .sort((a, b) => rise(a) - rise(b))
    .map((line) => excerpt(line));
  return lines[0] && labelOf('row', lines, nearest === before[0]);
}

/** Where recognition ran the headings of several columns together, keeps the part over `box`. */
function partOver(heading: Passage, box: Box, passages: readonly Passage[]): Excerpt {
  const starts = passages
    .filter((cell) => riseBetween(cell.box, box) < box.height / 2)
    .filter((cell) => sharedWidth(cell.box, heading.box) > cell.box.width / 3)
    .map((cell) => (means(heading.terms, 'unrelated') ? box.x : cell.box.x));
  const placeOf = (x: number) => heading.glyphs.filter((g) => g.level.x < x - box.height).length;
  const start = starts.some((x) => x < box.x) ? placeOf(box.x) : 0;
  return excerpt(heading, start, placeOf(Math.min(...starts.filter((x) => x > box.x))));
}

function labelAbove(box: Box, passages: readonly Passage[]): Label | undefined {
  let [cell, line] = [box, nextAbove(box, passages, TALL_HEADING_GAP)];
  while (line && isBareValue(line) && gapBetween(line.box, cell) < TABLE_ROW_GAP) {
    cell = { ...box, y: line.box.y };
    line = nextAbove(cell, passages, TALL_HEADING_GAP);
  }
  const adjacent = cell === box && line !== undefined && gapBetween(line.box, box) < TABLE_ROW_GAP;
  // A label is often set in two languages, or broken in two.
  const lines: Excerpt[] = [];
  while (line && isWording(line) && lines.length < MOST_LINES) {
    lines.push(partOver(line, box, passages));
    const upper = nextAbove(line.box, passages, STACKED);
    line = upper && isAligned(upper.box, line.box) && !looksLikeName(upper) ? upper : undefined;
  }
  return lines[0] && labelOf('column', lines, adjacent);
}

/** Some forms print the label under its value. That shows in the spacing. */
function labelBelow(box: Box, passages: readonly Passage[]): Label | undefined {
  const [above, below] = [nextAbove(box, passages, TABLE_ROW_GAP), nextBelow(box, passages, CLOSE)];
  if (!isFree(below, passages) || below.isProse || !isAligned(below.box, box)) return undefined;
  const isCloser = !above || riseBetween(above.box, box) > 1.25 * riseBetween(below.box, box);
  return isCloser ? labelOf('column', [excerpt(below)]) : undefined;
}

/** A table's row may name its subject several cells before the value, under the same headings. */
function subjectOfRow(box: Box, heading: Box, passages: readonly Passage[]): Label | undefined {
  const [, ...further] = leftOf(box, passages).filter((cell) => !isBareValue(cell));
  const headings = leftOf(heading, passages);
  const subject = further.findLast(
    (cell) =>
      isWording(cell) &&
      !hasUnknownWords(excerpt(cell)) &&
      means(cell.terms, ...SUBJECTS, 'tandem') &&
      headings.some((top) => isAligned(top.box, cell.box) && sharedWidth(top.box, cell.box) > 0),
  );
  return subject && labelOf('row', [excerpt(subject)], false);
}

/** What may label a value, the likeliest first, by where things stand and not by reading order. */
export function findLabels(value: Excerpt, passages: readonly Passage[], notBefore = 0): Label[] {
  const inline = labelBefore(value, notBefore);
  if (value.passage.isProse) return inline ? [inline] : [];
  const others = passages.filter((passage) => passage !== value.passage);
  // The heading of "24:00 on 1 May" stands over the start of the cell, and not over its date.
  const box = inline ? value.passage.box : boxOnPage(value);
  const row = labelInRow(value.passage.box, others);
  const column = labelBelow(box, others) ?? labelAbove(box, others);
  const [left, top] = [row, column].map((label) => label?.lines[0]?.passage.box);
  const isClose = top && gapBetween(top, box) < CLOSE && isAligned(top, box);
  let sides = column?.adjacent && (isClose || !row?.adjacent) ? [column, row] : [row, column];
  // A title that begins over the rows' labels is not the heading of their values' column.
  if (row?.adjacent && left && top && top.x < left.x + left.height && left.x < box.x) sides = [row];
  // A label beyond other values heads the row only if those values stand under headings as well.
  const firstCell = row?.adjacent === false && left && nextRight(left, others);
  if (firstCell && column?.terms[0] && !labelAbove(firstCell.box, others)) sides = [column];
  const subject = top && sides.includes(column) ? subjectOfRow(box, top, others) : undefined;
  const labels = [inline, ...sides, subject].filter((label) => label !== undefined);
  // Nobody has a row or a column of birthdays.
  return labels.filter(({ adjacent, terms }) => adjacent || !means(terms, 'birth'));
}
