import { CLOSE, STACKED, stackFrom, whole, type Label } from './label';
import { means } from '../text/terms';
import { centreOf, sharedWidth, type Box } from '../geometry';
import {
  gapBetween,
  isAligned,
  isBareValue,
  isWording,
  isParagraph,
  leftOf,
  nextAbove,
  nextBelow,
  riseBetween,
} from './neighbours';
import { boxOnPage, type Excerpt, type Passage } from '../text/passages';

const TABLE_ROW_GAP = 2.6;
/** A short heading stands far above its cells when the heading beside it runs to many lines. */
export const TALL_HEADING_GAP = 5;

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
  if (others.length === 0 || means(heading.terms, 'unrelated')) return whole(heading);
  const from = others.some((other) => other.x < box.x) ? box.x - box.height : -Infinity;
  const to = Math.min(
    ...others.filter((other) => other.x > box.x).map((other) => other.x - box.height),
  );
  const placeOf = (x: number) => heading.glyphs.filter(({ level }) => level.x < x).length;
  return { passage: heading, start: placeOf(from), end: placeOf(to) };
}

/** A word such as "Replaced" in a row of dates is a cell of the table, and not its heading. */
function isCell(passage: Passage, passages: readonly Passage[]): boolean {
  if (isBareValue(passage)) return true;
  const [before] = leftOf(passage.box, passages).sort((a, b) => b.box.x - a.box.x);
  const followsDate = before !== undefined && before.dates.length > 0 && isBareValue(before);
  return followsDate && passage.terms.length === 0 && !passage.text.includes(' ');
}

export function labelAbove(box: Box, passages: readonly Passage[]): Label | undefined {
  let above = nextAbove(box, passages, TALL_HEADING_GAP);
  let adjacent = above !== undefined && gapBetween(above.box, box) < TABLE_ROW_GAP;
  while (above && isCell(above, passages)) {
    [above, adjacent] = [nextAbove({ ...box, y: above.box.y }, passages, TALL_HEADING_GAP), false];
  }
  if (!above || !isWording(above) || isParagraph(above)) return undefined;
  const lines = stackFrom(above, (line) => nextAbove(line, passages, STACKED)).map((line) =>
    partOver(line, box, passages),
  );
  const close = adjacent && gapBetween(above.box, box) < CLOSE && isAligned(above.box, box);
  return { side: 'column', lines, adjacent, close };
}

/** Some forms print the label under its value. That shows in the spacing. */
export function labelBelow(box: Box, passages: readonly Passage[]): Label | undefined {
  const below = nextBelow(box, passages, CLOSE);
  if (
    !below ||
    !isWording(below) ||
    below.isProse ||
    !isAligned(below.box, box) ||
    below.lineHeight > 1.4 * box.height
  )
    return undefined;
  const stepTo = (other: Passage | undefined, from: Box) =>
    other ? Math.abs(centreOf(other.box).y - centreOf(from).y) : Infinity;
  const step = stepTo(below, box);
  const isClosest = stepTo(nextAbove(box, passages, TABLE_ROW_GAP), box) > 1.25 * step;
  const further = nextBelow(below.box, passages, CLOSE);
  const isTaken = further && isBareValue(further) && stepTo(further, below.box) < 1.25 * step;
  return isClosest && !isTaken
    ? { side: 'column', lines: [whole(below)], adjacent: true, close: true }
    : undefined;
}
