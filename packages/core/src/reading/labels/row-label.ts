import { CLOSE, STACKED, stackFrom, whole, type Label } from './label';
import { rightOf, sharedWidth, type Box } from '../geometry';
import {
  isAligned,
  isBareValue,
  isFormatHint,
  isInRow,
  isWording,
  leftOf,
  nextAbove,
  nextBelow,
  riseBetween,
} from './neighbours';
import { minBy } from '../numbers';
import type { Passage } from '../text/passages';

function hasValueBeneath(label: Passage, passages: readonly Passage[]): boolean {
  const below = nextBelow(label.box, passages, CLOSE);
  return below !== undefined && isBareValue(below) && isAligned(below.box, label.box);
}

export function rowLabel(box: Box, passages: readonly Passage[]): Label | undefined {
  const toTheLeft = leftOf(box, passages).sort((a, b) => rightOf(b.box) - rightOf(a.box));
  const nearest = toTheLeft.find((passage) => !isBareValue(passage) && !isFormatHint(passage));
  if (!nearest || !isWording(nearest)) return undefined;
  const cell = toTheLeft.filter(
    (line) => isWording(line) && sharedWidth(line.box, nearest.box) > 0,
  );
  const anchor = minBy(cell, (line) => riseBetween(line.box, box)) ?? nearest;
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
    riseBetween(box, line.box) < 1.1 * box.height && rightOf(line.box) < box.x + box.height;
  const lines = [...stack]
    .filter(isInReach)
    .filter(servesThisRow)
    .sort((a, b) => riseBetween(a.box, box) - riseBetween(b.box, box));
  if (!lines.includes(anchor) || lines.some((line) => hasValueBeneath(line, passages)))
    return undefined;
  const adjacent = toTheLeft.every((other) => !isBareValue(other) || other.box.x < nearest.box.x);
  return { side: 'row', lines: lines.map(whole), adjacent, close: false };
}
