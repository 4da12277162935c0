import type { IsoDate } from '../../dates';
import { believableAmong, findTerms, means, nearestLabel, type Term } from './terms';
import { boxAround, centreOf, grown, rightOf, type Box, type Point } from '../geometry';
import { overlap, type Span } from './letters';
import { pageLeveller } from '../page/level-page';
import { minBy, mean } from '../numbers';
import { findPrintedDates, type PrintedDate } from '../dates/printed-dates';
import type { RecognisedCharacter, RecognisedLine } from '../page/recognised-page';

interface Glyph extends RecognisedCharacter {
  /** Its place on the levelled page. `x` and `y` stay those of the photo. */
  level: Point;
  height: number;
  /** Whether something lies on the page right beside it. */
  covered: boolean;
}

/** Text that is read in one go: a label, a value, a line with both, or a paragraph. */
export interface Passage {
  text: string;
  glyphs: Glyph[];
  /** On the levelled page. */
  box: Box;
  lineHeight: number;
  isProse: boolean;
  terms: Term[];
  dates: PrintedDate[];
}

/** A stretch of a passage. */
export interface Excerpt extends Span {
  passage: Passage;
}

const SCRIBBLE = 0.5;
const BLURRED = 0.92;
// Distances are in line heights, here and throughout this folder.
const HALF_LETTER = 0.2;
const WORD_GAP = 0.55;
const PROSE_WORDS = 5;
const PROSE_LETTERS = 40;
const LONGEST_LABEL = 66;
/** A line that ends in a short word, a comma, the day of a date or a sign for "number" goes on below. */
const BREAKS_OFF = /( \p{Ll}{1,3}|,|\D\d\d?\.?|[ -](?:[Nn]\.?[°º]|[Nn][or]?\.|[sš]t\.|br\.))$/u;

const heightOf = (glyphs: readonly Glyph[]) => mean(glyphs.map(({ height }) => height));
const textOf = (glyphs: readonly Glyph[]) => glyphs.map(({ text }) => text).join('');

/** Every line is compared with every other, so its box is worked out once. */
const levelBoxes = new WeakMap<readonly Glyph[], Box>();

function levelBox(glyphs: readonly Glyph[]): Box {
  const known = levelBoxes.get(glyphs);
  if (known) return known;
  const height = heightOf(glyphs);
  const box = grown(boxAround(glyphs.map(({ level }) => level)), HALF_LETTER * height, height / 2);
  levelBoxes.set(glyphs, box);
  return box;
}

export const glyphsOf = ({ passage, start, end }: Excerpt) => passage.glyphs.slice(start, end);
export const boxOnPage = (excerpt: Excerpt) => levelBox(glyphsOf(excerpt));

export function boxInPhoto(excerpt: Excerpt): Box {
  const glyphs = glyphsOf(excerpt);
  const height = heightOf(glyphs);
  return grown(boxAround(glyphs), HALF_LETTER * height, 0.35 * height);
}

function glyphsOfLine(line: RecognisedLine, level: (point: Point) => Point): Glyph[] {
  const places = line.characters.map(level);
  const y = mean(places.map((place) => place.y));
  return line.characters.map((character, index) => ({
    ...character,
    text: character.text.replace(/\p{Pd}/u, '-'),
    level: { x: places[index]?.x ?? 0, y },
    height: line.height,
    covered: (index === 0 && line.coveredStart) || (index === places.length - 1 && line.coveredEnd),
  }));
}

/** Dotted rules, stamps and signatures also come back as text, and would hide a label. */
function isWriting(glyphs: readonly Glyph[]): boolean {
  const text = textOf(glyphs);
  const isScribble =
    text.length < 6 &&
    !/\d/.test(text) &&
    mean(glyphs.map(({ confidence }) => confidence)) < SCRIBBLE;
  return /[\p{L}\d\-/]/u.test(text) && !isScribble;
}

function joined(lines: readonly Glyph[][]): Glyph[] {
  return lines.flatMap((line, index) => {
    const last = line.at(-1);
    const isFinal = index === lines.length - 1;
    return last && !isFinal ? [...line, { ...last, text: ' ', confidence: 1 }] : line;
  });
}

/** Strings the pieces, taken in order, into chains in which each `follows` the one before. */
function chain(pieces: Glyph[][], follows: (before: Glyph[], after: Glyph[]) => boolean) {
  const chains: Glyph[][][] = [];
  for (const piece of pieces) {
    const open = chains.filter((links) => follows(links.at(-1) ?? [], piece));
    const rise = (links: Glyph[][]) => Math.abs(levelBox(links.at(-1) ?? []).y - levelBox(piece).y);
    const nearest = minBy(open, rise);
    if (nearest) nearest.push(piece);
    else chains.push([piece]);
  }
  return chains;
}

function continuesLine(before: Glyph[], after: Glyph[]): boolean {
  const [left, right] = [levelBox(before), levelBox(after)];
  const height = Math.min(left.height, right.height);
  const gap = right.x - rightOf(left);
  const rise = Math.abs(centreOf(left).y - centreOf(right).y);
  return gap > -height && gap < WORD_GAP * height && rise < 0.35 * height;
}

function readsAsProse(text: string): boolean {
  const smallWords = text.match(/(?<!\p{L})\p{Ll}+/gu) ?? [];
  const isWordy = text.length >= PROSE_LETTERS && smallWords.length >= PROSE_WORDS;
  const isBilingualLabel = /\p{L} ?\/ \p{Lu}|\p{L} \/\p{Lu}/u.test(text);
  return (isWordy || text.length >= LONGEST_LABEL) && !isBilingualLabel;
}

function continuesSentence(upper: string, lower: string, isAlone: boolean): boolean {
  if (/\p{L}{4}[.!]$/u.test(upper)) return false;
  if (readsAsProse(upper))
    return (
      /^[\p{Ll}\d(]/u.test(lower) ||
      BREAKS_OFF.test(upper) ||
      (isAlone && /\p{L}$/u.test(upper) && !/^[^:]{1,40}:/.test(lower))
    );
  // In a narrow panel, a sentence has few words to a line.
  return (
    upper.split(' ').length > 3 &&
    upper.length > lower.length / 2 &&
    /^\p{Ll}{2}.* .*\d{4}/u.test(lower)
  );
}

/** A narrow cell breaks its line in the middle of a date, or between the two dates of a period. */
function continuesDate(upper: string, lower: string, today: IsoDate): boolean {
  const dates = findPrintedDates(`${upper} ${lower}`, today);
  const first = findPrintedDates(upper, today).at(-1);
  if (first?.day && /^\.?$/.test(upper.slice(first.end))) return false;
  const link = first ? upper.slice(first.end) : '';
  const leadsOn = link.endsWith('-') || means(findTerms(link), 'until', 'expiry');
  return dates.some(({ start, end, style }) =>
    start < upper.length
      ? end > upper.length && style === 'name'
      : start === upper.length + 1 && leadsOn,
  );
}

function continuesParagraph(
  before: Glyph[],
  after: Glyph[],
  boxes: Box[],
  today: IsoDate,
): boolean {
  const [upper, lower] = [levelBox(before), levelBox(after)];
  const height = heightOf(before);
  const step = centreOf(lower).y - centreOf(upper).y;
  // A long label in a table reads like a sentence too, but has a value beside it.
  const isAlone = (line: Box) =>
    !boxes.some((box) => box.x > rightOf(line) && Math.abs(box.y - line.y) < height);
  return (
    step > 0.5 * height &&
    step < 1.6 * height &&
    Math.abs(lower.x - upper.x) < height &&
    (continuesSentence(textOf(before), textOf(after), isAlone(upper) && isAlone(lower)) ||
      continuesDate(textOf(before), textOf(after), today))
  );
}

function toPassage(lines: Glyph[][], today: IsoDate): Passage {
  const glyphs = joined(lines);
  const text = textOf(glyphs);
  const dates = findPrintedDates(text, today);
  const isInDate = (term: Term) =>
    dates.some((date) => overlap(date, term) && term.start >= date.start);
  const terms = findTerms(text).filter((term) => !isInDate(term));
  const isBlurred =
    mean(glyphs.map(({ confidence }) => confidence)) < BLURRED &&
    !terms.some(({ start, end }) => end - start > 4);
  const label = isBlurred && dates.length === 0 ? nearestLabel(text) : undefined;
  return {
    text,
    glyphs,
    box: levelBox(glyphs),
    lineHeight: heightOf(glyphs),
    isProse:
      readsAsProse(textOf(lines[0] ?? [])) || (lines.length > 1 && text.length > LONGEST_LABEL),
    terms: label ? [label] : terms,
    dates,
  };
}

/** Levels the page, and joins lines and paragraphs that recognition gave in pieces. */
export function toPassages(lines: readonly RecognisedLine[], today: IsoDate): Passage[] {
  const level = pageLeveller(lines);
  const pieces = lines.map((line) => glyphsOfLine(line, level)).filter(isWriting);
  const leftToRight = pieces.sort((a, b) => levelBox(a).x - levelBox(b).x);
  const whole = chain(leftToRight, continuesLine).map(joined);
  const topToBottom = whole.sort((a, b) => levelBox(a).y - levelBox(b).y);
  const boxes = whole.map(levelBox);
  const paragraphs = chain(topToBottom, (upper, lower) =>
    continuesParagraph(upper, lower, boxes, today),
  );
  const passages = paragraphs.map((paragraph) => toPassage(paragraph, today));
  const isBelievable = believableAmong(passages.flatMap(({ terms }) => terms));
  return passages.map((passage) => ({ ...passage, terms: passage.terms.filter(isBelievable) }));
}
