import { bottomOf, centreOf, rightOf, riseBetween, sharedWidth, type Box } from '../geometry';
import { minBy, sum } from '../numbers';
import { countDigits, countLetters } from '../text/letters';
import { excerpt, hasUnknownWords, type Passage } from '../text/passages';
import { termsMeaning } from '../text/terms';

/** The gap between the lines of one label, and between a label and its own value. */
export const STACKED = 0.35;
export const CLOSE = 0.7;

/** The space between a box and one below it, in line heights. */
export const gapBetween = (upper: Box, lower: Box) =>
  (lower.y - bottomOf(upper)) / Math.min(upper.height, lower.height);

export const isInRow = (a: Box, b: Box) => riseBetween(a, b) < 0.75 * Math.max(a.height, b.height);

/** Whether two boxes share a left edge, a centre or a right edge. */
export function isAligned(a: Box, b: Box): boolean {
  const offsets = [a.x - b.x, centreOf(a).x - centreOf(b).x, rightOf(a) - rightOf(b)];
  return offsets.some((offset) => Math.abs(offset) < 0.8 * Math.min(a.height, b.height));
}

/** A cell with a dash, or a word such as "none" or "unlimited", in place of a date. */
export function isBlank(passage: Passage): boolean {
  const said = termsMeaning(passage.terms, 'notApplicable', 'noExpiry');
  const saysNoMore = said.length > 0 && !hasUnknownWords(excerpt(passage), said);
  return /^([\W_]+|n[\WIl1]?a\W?|x+)$/i.test(passage.text) || (saysNoMore && !passage.dates[0]);
}

/** A cell that holds a date, a number or a dash, and so labels nothing. */
export function isBareValue(passage: Passage): boolean {
  const { text, dates } = passage;
  const inDates = sum(dates.map(({ start, end }) => countLetters(text.slice(start, end))));
  const letters = countLetters(text) - inDates;
  const isNumber = countDigits(text) >= Math.max(3, letters) && !/\p{Ll}{5}/u.test(text);
  return isBlank(passage) || (dates[0] ? letters < 3 : isNumber);
}

const isParagraph = ({ box, lineHeight }: Passage) => box.height > 1.5 * lineHeight;

export const isWording = (passage: Passage) =>
  passage.dates.length === 0 && !isBareValue(passage) && !isParagraph(passage);

export const looksLikeName = ({ text, terms }: Passage) =>
  terms.length === 0 && /^\p{Lu}\p{L}+( \p{Lu}\p{L}+){1,2}$/u.test(text);

/** The nearest first. */
export const leftOf = (box: Box, passages: readonly Passage[]) =>
  passages
    .filter(({ box: other }) => rightOf(other) < box.x + box.height / 2 && other.x < box.x)
    .filter((other) => !isParagraph(other) && isInRow(other.box, box))
    .sort((a, b) => rightOf(b.box) - rightOf(a.box));

export function nextRight(box: Box, passages: readonly Passage[]): Passage | undefined {
  const inRow = passages.filter((other) => other.box.x > rightOf(box) && isInRow(other.box, box));
  return minBy(inRow, (other) => other.box.x + 3 * riseBetween(other.box, box));
}

function nextInColumn(gapTo: (other: Box, box: Box) => number) {
  return (box: Box, passages: readonly Passage[], reach: number) => {
    const near = passages
      .filter(({ box: other }) => sharedWidth(other, box) > 0.3 * Math.min(other.width, box.width))
      .filter(({ box: other }) => gapTo(other, box) > -0.6 && gapTo(other, box) < reach);
    return minBy(near, (other) => gapTo(other.box, box));
  };
}

export const nextAbove = nextInColumn(gapBetween);
export const nextBelow = nextInColumn((other, box) => gapBetween(box, other));
