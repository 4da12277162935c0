import type { IsoDate } from '../../dates';
import { findPrintedDates } from '../dates/printed-dates';
import { boxAround, grown, rightOf, riseBetween, type Box, type Point } from '../geometry';
import { mean, minBy } from '../numbers';
import { pageLeveller } from '../page/level-page';
import type { RecognisedCharacter, RecognisedLine } from '../page/recognised-page';
import { findTerms, means } from './terms';

export interface Glyph extends RecognisedCharacter {
  /** Its place on the levelled page. `x` and `y` stay those of the photo. */
  level: Point;
  height: number;
  /** Whether something lies on the page right beside it. */
  covered: boolean;
}

/** A line or several, with its box on the levelled page. */
export interface Writing {
  glyphs: Glyph[];
  text: string;
  box: Box;
  lineHeight: number;
  confidence: number;
}

// Distances are in line heights, here and in the later steps.
export const HALF_LETTER = 0.2;
const WORD_GAP = 0.55;
const SCRIBBLE = 0.5;
const LONGEST_LABEL = 66;
/** A line that ends in a short word, a comma, the day of a date or a sign for "number" goes on below. */
const BREAKS_OFF = /( \p{Ll}{1,3}|,|\D\d\d?\.?|[ -](?:[Nn]\.?[°º]|[Nn][or]?\.|[sš]t\.|br\.))$/u;

export function writingOf(glyphs: Glyph[]): Writing {
  const lineHeight = mean(glyphs.map(({ height }) => height));
  const around = boxAround(glyphs.map(({ level }) => level));
  return {
    glyphs,
    text: glyphs.map(({ text }) => text).join(''),
    box: grown(around, HALF_LETTER * lineHeight, lineHeight / 2),
    lineHeight,
    confidence: mean(glyphs.map(({ confidence }) => confidence)),
  };
}

function levelled(line: RecognisedLine, level: (point: Point) => Point): Writing {
  const { characters, height, coveredStart, coveredEnd } = line;
  const places = characters.map(level);
  const middle = mean(places.map(({ y }) => y));
  const glyphs = characters.map(({ text, confidence, x, y }, at) => {
    const covered = (at === 0 && coveredStart) || (at === places.length - 1 && coveredEnd);
    const place = { x: places[at]?.x ?? 0, y: middle };
    return { text: text.replace(/\p{Pd}/u, '-'), confidence, x, y, level: place, height, covered };
  });
  return writingOf(glyphs);
}

/** Dotted rules, stamps and signatures also come back as text, and would hide a label. */
const isText = ({ text, confidence }: Writing) =>
  /\d/.test(text) || (/[\p{L}\-/]/u.test(text) && (text.length > 5 || confidence >= SCRIBBLE));

/** Joins the pieces, taken in order, wherever one `follows` another. */
function joined(pieces: Writing[], follows: (before: Writing, after: Writing) => boolean) {
  const chains: { last: Writing; glyphs: Glyph[] }[] = [];
  for (const piece of pieces) {
    const open = chains.filter(({ last }) => follows(last, piece));
    const chain = minBy(open, ({ last }) => riseBetween(last.box, piece.box));
    const space = chain?.glyphs.slice(-1).map((last) => ({ ...last, text: ' ', confidence: 1 }));
    chain?.glyphs.push(...(space ?? []), ...piece.glyphs);
    if (chain) chain.last = piece;
    else chains.push({ last: piece, glyphs: [...piece.glyphs] });
  }
  return chains.map(({ glyphs }) => writingOf(glyphs));
}

function continuesLine({ box: left }: Writing, { box: right }: Writing): boolean {
  const [height, gap] = [Math.min(left.height, right.height), right.x - rightOf(left)];
  return gap > -height && gap < WORD_GAP * height && riseBetween(left, right) < 0.35 * height;
}

export function readsAsProse(text: string): boolean {
  const isWordy = text.length >= 40 && (text.match(/(?<!\p{L})\p{Ll}+/gu) ?? []).length >= 5;
  const isBilingualLabel = /\p{L} ?\/ \p{Lu}|\p{L} \/\p{Lu}/u.test(text) && !/\d{4}/.test(text);
  return (isWordy || text.length >= LONGEST_LABEL) && !isBilingualLabel;
}

function continuesSentence(upper: string, lower: string, isAlone: boolean): boolean {
  if (/\p{L}{4}[.!]$/u.test(upper)) return false;
  // In a narrow panel, a sentence has few words to a line.
  if (!readsAsProse(upper))
    return /( .*){3}/.test(upper) && isAlone && /^\p{Ll}{2}.* .*\d{4}/u.test(lower);
  const runsOn = isAlone && /\p{L}$/u.test(upper) && !/^[^:]{1,40}:|^\P{Ll}+$/u.test(lower);
  return /^[\p{Ll}\d(]/u.test(lower) || BREAKS_OFF.test(upper) || runsOn;
}

/** A narrow cell breaks its line in the middle of a date, or between the two dates of a period. */
function continuesDate(upper: string, lower: string, today: IsoDate): boolean {
  const first = findPrintedDates(upper, today).at(-1);
  const link = first ? upper.slice(first.end) : '';
  if (first?.day && /^\.?$/.test(link)) return false;
  const leadsOn = link.endsWith('-') || means(findTerms(link), 'until', 'expiry');
  return findPrintedDates(`${upper} ${lower}`, today).some(({ start, end, style }) =>
    start < upper.length
      ? end > upper.length && style === 'name'
      : start === upper.length + 1 && leadsOn,
  );
}

/** Levels the page, and joins the lines and paragraphs that recognition gave in pieces. */
export function joinLines(recognised: readonly RecognisedLine[], today: IsoDate): Writing[] {
  const level = pageLeveller(recognised);
  const pieces = recognised.map((line) => levelled(line, level)).filter(isText);
  pieces.sort((a, b) => a.box.x - b.box.x);
  const lines = joined(pieces, continuesLine).sort((a, b) => a.box.y - b.box.y);
  // A long label in a table reads like a sentence too, but has a value beside it.
  const isAlone = ({ box: line }: Writing) =>
    !lines.some(({ box }) => box.x > rightOf(line) && riseBetween(box, line) < line.height);
  return joined(lines, (upper, lower) => {
    const step = riseBetween(upper.box, lower.box) / upper.lineHeight;
    return (
      step > 0.5 &&
      step < 1.6 &&
      Math.abs(lower.box.x - upper.box.x) < upper.lineHeight &&
      (continuesSentence(upper.text, lower.text, isAlone(upper) && isAlone(lower)) ||
        continuesDate(upper.text, lower.text, today))
    );
  });
}
