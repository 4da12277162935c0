import { bottomOf, rightOf, sharedWidth } from '../geometry';
import { minBy } from '../numbers';
import { countDigits } from '../text/letters';
import type { Passage } from '../text/passages';
import { means } from '../text/terms';
import { CLOSE, STACKED, type Label } from './label';
import {
  gapBetween,
  isBareValue,
  isInRow,
  leftOf,
  nextAbove,
  nextBelow,
  nextRight,
} from './neighbours';

/** A wider gap than this ends a block. */
const BLOCK_GAP = 1.15;
const HEADING_GAP = 2;

export const looksLikeName = ({ text, terms }: Passage) =>
  terms.length === 0 && /^\p{Lu}\p{L}+( \p{Lu}\p{L}+){1,2}$/u.test(text);

/** What stands before a value's own label, and may say whose the value is. */
export interface Block {
  /** Its lines, the lowest first. */
  heading: Passage[];
  /** The fields just before, the nearest first. "Valid until" may carry on from "Passport no.". */
  before: Passage[][];
}

function isHeading(line: Passage, value: Passage, passages: readonly Passage[]): boolean {
  const { text, box, terms } = line;
  if (
    line.dates.length > 0 ||
    line.isProse ||
    countDigits(text) > 2 ||
    means(terms, 'number') ||
    isBareValue(line)
  )
    return false;
  if (/[:,] ?\S|\p{L}{4}\.$/u.test(text) || looksLikeName(line)) return false;
  const [right, below, above] = [
    nextRight(box, passages),
    nextBelow(box, passages, CLOSE),
    nextAbove(box, passages, STACKED),
  ];
  const isFieldLabel = (one?: Passage) =>
    one?.terms.some(({ meaning, start }) => meaning === 'field' && start < 5) === true;
  const hasValue =
    (right && right.box.x < rightOf(value.box)) ||
    (below && (isBareValue(below) || looksLikeName(below)));
  return !hasValue && !isFieldLabel(line) && !isFieldLabel(above);
}

/** The rows above `first` that begin at its left edge or further left, up to a gap or the title. */
function rowsAbove(first: Passage, value: Passage, passages: readonly Passage[]): Passage[][] {
  const span = { ...first.box, width: rightOf(value.box) - first.box.x };
  const above = passages
    .filter(
      ({ box }) =>
        sharedWidth(box, span) > 0 &&
        box.y < first.box.y &&
        !isInRow(
          { ...box, height: 0, y: bottomOf(box) - first.lineHeight / 2 },
          { ...first.box, height: first.lineHeight },
        ),
    )
    .sort((a, b) => bottomOf(b.box) - bottomOf(a.box));
  const rows: Passage[][] = [];
  let top = { ...first.box, height: value.lineHeight };
  for (const line of above) {
    const row = rows.at(-1);
    const gap = gapBetween(line.box, top);
    if (gap > (rows.length === 0 ? HEADING_GAP : BLOCK_GAP)) break;
    if (row && gap < -0.5) row.push(line);
    else rows.push([line]);
    top = { ...top, y: Math.min(top.y, line.box.y) };
  }
  return rows.map((row) => row.sort((a, b) => a.box.x - b.box.x));
}

/** Finds the block that a value stands in, below the page's title. */
export function findBlock(
  value: Passage,
  labels: readonly Label[],
  passages: readonly Passage[],
  title: Passage | undefined,
  fieldLabels: readonly Passage[],
): Block {
  const own = [value, ...labels.flatMap(({ lines }) => lines.map(({ passage }) => passage))];
  const others = passages.filter((one) => !own.includes(one));
  const top = minBy(own, ({ box }) => box.y) ?? value;
  const left = Math.min(...own.map(({ box }) => box.x));
  const beside = leftOf(top.box, others)
    .filter(({ box }) => box.x < left)
    .sort((a, b) => b.box.x - a.box.x);

  // A heading over several columns begins above the first of them.
  const blocks = [left, ...beside.map(({ box }) => box.x)].map((x) => {
    const rows = rowsAbove({ ...top, box: { ...top.box, x } }, value, others);
    const end = rows.findIndex((row) => title && row.includes(title));
    const inBlock = end < 0 ? rows : rows.slice(0, end);
    const isHeadingRow = ([line, ...rest]: Passage[] = []) =>
      line !== undefined &&
      rest.length === 0 &&
      line.box.x < x + line.lineHeight &&
      !fieldLabels.includes(line) &&
      isHeading(line, value, passages);
    const at = inBlock.findIndex(isHeadingRow);
    const [line, upper] = [inBlock[at]?.[0], inBlock[at + 1]?.[0]];
    const isTwoLines =
      line !== undefined &&
      upper !== undefined &&
      gapBetween(upper.box, line.box) < STACKED &&
      isHeadingRow(inBlock[at + 1]);
    // A line right under the title with several fields after it is the title's second line.
    if (line && end > 0 && at + Number(isTwoLines) >= end - 1 && at > 1)
      return { heading: [], before: inBlock.slice(0, at) };
    return {
      heading: line ? (isTwoLines ? [line, upper] : [line]) : [],
      before: [beside.slice(0, 1), ...(at < 0 ? inBlock : inBlock.slice(0, at))].filter(
        ({ length }) => length > 0,
      ),
    };
  });
  return (
    minBy(blocks, ({ heading: [line] }) => (line ? -line.box.y : Number.MAX_VALUE)) ?? {
      heading: [],
      before: [],
    }
  );
}
