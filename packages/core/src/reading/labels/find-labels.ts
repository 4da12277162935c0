import { rightOf, riseBetween, sharedWidth, type Box } from '../geometry';
import { countLetters } from '../text/letters';
import { boxOnPage, excerpt, termsOf, type Excerpt, type Passage } from '../text/passages';
import { means, type Term } from '../text/terms';
import * as page from './neighbours';
import { CLOSE, isAligned, isBareValue, isWording, nextAbove, nextBelow } from './neighbours';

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

export const labelOf = (side: Label['side'], lines: Excerpt[], adjacent = true): Label => ({
  side,
  lines,
  terms: termsOf(lines),
  adjacent,
});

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

function labelLeft(box: Box, passages: readonly Passage[]): Label | undefined {
  const before = page.leftOf(box, passages).filter(({ text }) => !FORMAT_HINT.test(text));
  const nearest = before.find((passage) => !isBareValue(passage));
  if (!nearest || !isWording(nearest)) return undefined;
  // A row whose cell in this column is hidden still shows in the columns before it.
  const otherRows = passages
    .filter((one) => one.box.x > rightOf(nearest.box) && one.box.x < rightOf(box))
    .filter((one) => sharedWidth(one.box, box) > 0 || (isBareValue(one) && !before.includes(one)));
  const rise = (line: Passage, to = box) => riseBetween(line.box, to) / box.height;
  const lines = passages
    .filter((line) => isWording(line) && sharedWidth(line.box, nearest.box) > 0)
    .filter((line) => rise(line) < 0.9 && rightOf(line.box) < box.x + box.height)
    .filter((line) => otherRows.every((other) => rise(line, other.box) > rise(line) - 0.1))
    .sort((a, b) => rise(a) - rise(b));
  const labelsAnother = (line: Passage) => {
    const below = nextBelow(line.box, passages, CLOSE);
    return below && isBareValue(below) && isAligned(below.box, line.box);
  };
  const words = lines.map((line) => excerpt(line));
  return lines[0] && !lines.some(labelsAnother)
    ? labelOf('row', words, nearest === before[0])
    : undefined;
}

/** Where recognition ran the headings of several columns together, keeps the part over `box`. */
function partOver(heading: Passage, box: Box, passages: readonly Passage[]): Excerpt {
  const cells = passages
    .map((cell) => cell.box)
    .filter((cell) => riseBetween(cell, box) < box.height / 2 && sharedWidth(cell, box) < 0)
    .filter((cell) => sharedWidth(cell, heading.box) > cell.width / 3);
  if (means(heading.terms, 'unrelated')) return excerpt(heading);
  const from = cells.some(({ x }) => x < box.x) ? box.x : -Infinity;
  const to = Math.min(...cells.map(({ x }) => (x > box.x ? x : Infinity)));
  const placeOf = (x: number) => heading.glyphs.filter((g) => g.level.x < x - box.height).length;
  return excerpt(heading, placeOf(from), placeOf(to));
}

function labelAbove(box: Box, passages: readonly Passage[]): Label | undefined {
  const first = nextAbove(box, passages, TALL_HEADING_GAP);
  let line = first;
  for (
    let cell = box;
    line && isBareValue(line);
    line = nextAbove(cell, passages, TALL_HEADING_GAP)
  ) {
    if (page.gapBetween(line.box, cell) > TABLE_ROW_GAP) return undefined;
    cell = { ...box, y: line.box.y };
  }
  // A label is often set in two languages, or broken in two.
  const lines: Passage[] = [];
  while (line && isWording(line) && lines.length < MOST_LINES) {
    lines.push(line);
    const upper = nextAbove(line.box, passages, page.STACKED);
    const isAlike = upper && upper.lineHeight < 1.6 * line.lineHeight;
    line = isAlike && isAligned(upper.box, line.box) ? upper : undefined;
  }
  if (!first || !lines[0]) return undefined;
  const adjacent = lines[0] === first && page.gapBetween(first.box, box) < TABLE_ROW_GAP;
  const words = lines.map((one) => partOver(one, box, passages));
  return labelOf('column', words, adjacent);
}

/** Some forms print the label under its value. That shows in the spacing. */
function labelBelow(box: Box, passages: readonly Passage[]): Label | undefined {
  const below = nextBelow(box, passages, CLOSE);
  if (!below || !isWording(below) || below.isProse || !isAligned(below.box, box)) return undefined;
  const isFar = (other: Passage | undefined, from: Box) =>
    !other || riseBetween(other.box, from) > 1.25 * riseBetween(below.box, box);
  const further = nextBelow(below.box, passages, CLOSE);
  const isTaken = further && isBareValue(further) && !isFar(further, below.box);
  return isFar(nextAbove(box, passages, TABLE_ROW_GAP), box) && !isTaken
    ? labelOf('column', [excerpt(below)])
    : undefined;
}

/** Others print it last in a row that begins with the value. */
function labelRight(box: Box, passages: readonly Passage[]): Label | undefined {
  const right = page.nextRight(box, passages);
  const [before, after] = [
    page.leftOf(box, passages)[0],
    right && page.nextRight(right.box, passages),
  ];
  const below = right && nextBelow(right.box, passages, CLOSE);
  return right && isWording(right) && !before && !after && !(below && isBareValue(below))
    ? labelOf('row', [excerpt(right)])
    : undefined;
}

/** A label beyond other values heads the row only if those values stand under headings as well. */
function isOneTable(label: Passage, heading: Passage, passages: readonly Passage[]): boolean {
  const firstCell = page.nextRight(label.box, passages);
  const other = firstCell && labelAbove(firstCell.box, passages)?.lines[0]?.passage;
  return !!other && riseBetween(other.box, heading.box) < TALL_HEADING_GAP * heading.lineHeight;
}

/** What may label a value, the likeliest first, by where things stand and not by reading order. */
export function findLabels(value: Excerpt, passages: readonly Passage[], notBefore = 0): Label[] {
  const inline = labelBefore(value, notBefore);
  if (value.passage.isProse) return inline ? [inline] : [];
  const others = passages.filter((passage) => passage !== value.passage);
  // The heading of "24:00 on 1 May" stands over the start of the cell, and not over its date.
  const box = inline && value.passage.dates.length === 1 ? value.passage.box : boxOnPage(value);
  const row = labelLeft(value.passage.box, others);
  const below = (row?.adjacent && row.terms[0]) || inline ? undefined : labelBelow(box, others);
  const column = below ?? labelAbove(box, others);
  const [left, top] = [row?.lines[0]?.passage, column?.lines[0]?.passage];
  let sides = [column, row, labelRight(value.passage.box, others)];
  if (row && column && left && top) {
    const isClose = column.adjacent && page.gapBetween(top.box, box) < CLOSE;
    // A title that begins over the rows' labels is not the heading of their values' column.
    if (row.adjacent && top.box.x < left.box.x + left.lineHeight) sides = [row];
    else if (row.adjacent ? !isClose || !isAligned(top.box, box) : !column.adjacent)
      sides = [row, column];
    else if (!row.adjacent && column.terms[0] && !isOneTable(left, top, others)) sides = [column];
  }
  // Nobody has a row or a column of birthdays.
  return [inline, ...sides]
    .filter((label) => label !== undefined)
    .filter(({ adjacent, terms }) => adjacent || !means(terms, 'birth'));
}
