import { bottomOf, centreOf, rightOf, sharedWidth, type Box } from '../geometry';
import { minBy } from '../numbers';
import { countDigits } from '../text/letters';
import { termsOf, type Passage } from '../text/passages';
import { means } from '../text/terms';
import { SUBJECTS } from '../vocabulary';
import * as page from './neighbours';

/** A wider gap than this ends a block. Its heading may stand further above the first row. */
const BLOCK_GAP = 1.15;
const HEADING_GAP = 2;

/** A bare "Class" asks for one, and is no medical's. */
function isField({ terms = [], text = '' }: Partial<Passage> = {}): boolean {
  if (means(terms, 'class')) return !/[\dI]/.test(text);
  return means(terms, 'field', 'number') && !means(terms, ...SUBJECTS);
}

/** A line on its own that is neither a field's label nor its value. */
function isHeading(line: Passage, strip: readonly Passage[], passages: readonly Passage[]) {
  const { text, box } = line;
  // The holder's name comes before the expiry. After it, "Locker Rental" only looks like a name.
  const earlier = passages.filter((one) => one.box.y < box.y && sharedWidth(one.box, box) > 0);
  const isValue = isField(page.nextAbove(box, passages, page.CLOSE));
  const above = page.nextAbove(box, passages, page.STACKED);
  const around = [above, page.nextBelow(box, passages, page.CLOSE), page.nextRight(box, passages)];
  return !(
    !page.isWording(line) ||
    line.isProse ||
    (page.looksLikeName(line) && (isValue || !means(termsOf(earlier), 'expiry', 'validity'))) ||
    countDigits(text) > 2 ||
    /[:,] ?\S|\p{L}{4}\.$/u.test(text) ||
    around.some((one) => one && (page.looksLikeName(one) || page.isBareValue(one))) ||
    [line, above].some(isField) ||
    strip.some((other) => other !== line && page.isInRow(other.box, box))
  );
}

/** The lines above a row, the lowest first, up to a gap. */
function linesAbove(row: Box, passages: readonly Passage[]): Passage[] {
  const lines: Passage[] = [];
  let top = row.y;
  for (const line of [...passages].sort((a, b) => bottomOf(b.box) - bottomOf(a.box))) {
    if (sharedWidth(line.box, row) <= 0 || centreOf(line.box).y > row.y) continue;
    if (top - bottomOf(line.box) > (lines[0] ? BLOCK_GAP : HEADING_GAP) * row.height) break;
    lines.push(line);
    top = Math.min(top, line.box.y);
  }
  return lines;
}

/**
 * What stands before a value and its labels, below the page's title, and may say whose the value
 * is: the lines of the block's heading, and the fields just before, the nearest first.
 */
export function findBlock(own: [Passage, ...Passage[]], passages: Passage[], title?: Passage) {
  const [value] = own;
  const others = passages.filter((one) => !own.includes(one));
  const top = minBy(own, ({ box }) => box.y) ?? value;
  const left = Math.min(...own.map(({ box }) => box.x));
  const beside = page.leftOf(top.box, others).filter(({ box }) => box.x < left);
  // A heading over several columns begins above the first of them.
  const blocks = [left, ...beside.map(({ box }) => box.x)].map((x) => {
    const row = { x, y: top.box.y, width: rightOf(value.box) - x, height: value.lineHeight };
    const strip = linesAbove(row, others);
    const end = title ? strip.indexOf(title) : -1;
    const lines = end < 0 ? strip : strip.slice(0, end);
    const heads = (line?: Passage) =>
      line && line.box.x < x + line.lineHeight && isHeading(line, strip, passages) ? [line] : [];
    const at = lines.findIndex((line) => heads(line)[0]);
    const line = lines[at];
    const upper = line && page.nextAbove(line.box, lines, page.STACKED);
    const heading = [...heads(line), ...heads(upper)];
    // Right under the title and with several fields after it, it is the title's second line.
    const isSubtitle = at + heading.length === end && at > 2;
    const before = [...beside.slice(0, 1), ...(line ? lines.slice(0, at) : lines)];
    return { heading: isSubtitle ? [] : heading, before };
  });
  const lowest = ({ heading }: (typeof blocks)[number]) => heading[0]?.box.y ?? -Infinity;
  return blocks.reduce((best, block) => (lowest(block) > lowest(best) ? block : best));
}
