import { means } from '../text/terms';
import { bottomOf, centreOf, rightOf, sharedWidth, type Box } from '../geometry';
import { countDigits, countLetters } from '../text/letters';
import { minBy, sum } from '../numbers';
import type { Passage } from '../text/passages';

const SAME_ROW = 0.75;

export const riseBetween = (a: Box, b: Box) => Math.abs(centreOf(a).y - centreOf(b).y);

/** The space between a box and one below it, in heights of the lower one. */
export const gapBetween = (upper: Box, lower: Box) => (lower.y - bottomOf(upper)) / lower.height;

export function isInRow(a: Box, b: Box): boolean {
  return riseBetween(a, b) < SAME_ROW * Math.max(a.height, b.height);
}

/** Whether two boxes share a left edge, a centre or a right edge. */
export function isAligned(a: Box, b: Box): boolean {
  const offsets = [a.x - b.x, centreOf(a).x - centreOf(b).x, rightOf(a) - rightOf(b)];
  return offsets.some((offset) => Math.abs(offset) < 0.8 * Math.min(a.height, b.height));
}

function isInColumn(a: Box, b: Box): boolean {
  return sharedWidth(a, b) > 0.3 * Math.min(a.width, b.width);
}

export function isBlank({ text, terms }: Passage): boolean {
  const said = terms.filter(({ meaning }) => meaning === 'notApplicable');
  const saysNoMore = sum(said.map(({ start, end }) => end - start)) >= countLetters(text);
  return (
    /^([\W_]+|n[\WIl1]?a\W?|x+)$/i.test(text) || (said.length > 0 && saysNoMore && !/\d/.test(text))
  );
}

/** A cell that holds a date, a number or a dash, and so labels nothing. */
export function isBareValue(passage: Passage): boolean {
  const { text, dates, terms } = passage;
  if (isBlank(passage) || (means(terms, 'noExpiry') && terms.length === 1)) return true;
  const datedLetters = countLetters(dates.map(({ start, end }) => text.slice(start, end)).join(''));
  const letters = countLetters(text) - datedLetters;
  return dates.length > 0 ? letters < 3 : countDigits(text) >= Math.max(3, letters);
}

export const isFormatHint = ({ text }: Passage) =>
  /^\W*(\p{L})\1\W?(\p{L})\2\W?\p{L}{2,4}\W*$/u.test(text);

export const isParagraph = ({ box, lineHeight }: Passage) => box.height > 1.5 * lineHeight;

export const isWording = (passage: Passage) => passage.dates.length === 0 && !isBareValue(passage);

export function leftOf(box: Box, passages: readonly Passage[]): Passage[] {
  return passages.filter(
    (other) =>
      rightOf(other.box) < box.x + box.height / 2 &&
      other.box.x < box.x &&
      other.box.height < 2 * other.lineHeight &&
      isInRow(other.box, box),
  );
}

export function nextRight(box: Box, passages: readonly Passage[]): Passage | undefined {
  const inRow = passages.filter((other) => other.box.x > rightOf(box) && isInRow(other.box, box));
  return minBy(inRow, (other) => other.box.x + 3 * riseBetween(other.box, box));
}

export function nextAbove(box: Box, passages: readonly Passage[], reach: number) {
  const above = passages.filter(({ box: other }) => {
    const gap = gapBetween(other, box);
    return gap > -0.6 && gap < reach && other.y < box.y && isInColumn(other, box);
  });
  return minBy(above, (other) => gapBetween(other.box, box));
}

export function nextBelow(box: Box, passages: readonly Passage[], reach: number) {
  const below = passages.filter(({ box: other }) => {
    const gap = (other.y - bottomOf(box)) / box.height;
    return gap > -0.6 && gap < reach && other.y > box.y && isInColumn(other, box);
  });
  return minBy(below, (other) => other.box.y);
}
