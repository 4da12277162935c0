import type { Term } from '../text/terms';
import type { Box } from '../geometry';
import { countLetters } from '../text/letters';
import { isAligned, isWording, isParagraph } from './neighbours';
import type { Excerpt, Passage } from '../text/passages';

/** The words that say what a value is. */
export interface Label {
  side: 'inline' | 'row' | 'column';
  /** The line nearest to the value comes first. */
  lines: Excerpt[];
  /** False for a table heading that other cells separate from the value. */
  adjacent: boolean;
  /** Set close above or below the value and in line with it, as only its own label is. */
  close: boolean;
}

export const STACKED = 0.35;
export const CLOSE = 0.7;
const MOST_LABEL_LINES = 3;
/** The numeral of an official form's field, a hint such as "(dd/mm/yyyy)", and a code. */
const NO_WORDS =
  /^[IVX][IVXil]{0,3}a?(?!\p{Ll})|\([^)]*[/.][^)]*[/.].*|\b(\p{L})\1+\b|[A-Z.\-/]*\d[\dA-Z.\-/]*/gu;

export const whole = (passage: Passage): Excerpt => ({
  passage,
  start: 0,
  end: passage.text.length,
});

export function termsIn({ passage, start, end }: Excerpt): Term[] {
  return passage.terms.filter((term) => term.start >= start && term.start < end);
}

export const termsOf = (label: Label | undefined) => label?.lines.flatMap(termsIn) ?? [];

export const textOf = ({ passage, start, end }: Excerpt) => passage.text.slice(start, end);

/** What is left of an excerpt without its dates and the terms that count as `known`. */
export function unknownWords(
  excerpt: Excerpt,
  isKnown: (term: Term) => boolean = () => true,
): string[] {
  const { text, terms, dates } = excerpt.passage;
  const spans = [...terms.filter(isKnown), ...dates];
  const rest = textOf(excerpt).replace(/./g, (character, at: number) =>
    spans.some(({ start, end }) => start <= excerpt.start + at && excerpt.start + at < end)
      ? '_'
      : character,
  );
  const words = rest.replace(NO_WORDS, ' ').match(/_?\p{L}+_?/gu) ?? [];
  const isAcronym = (word: string) => /^\p{Lu}{2}$/u.test(word) && /\p{Ll}/u.test(text);
  // Up to three letters on a known word are its ending.
  return words.filter(
    (word) => countLetters(word) > (word.includes('_') ? 3 : 2) || isAcronym(word),
  );
}

export const hasUnknownWords = ({ lines }: Label) =>
  lines.some((line) => unknownWords(line).length > 0);

/** The lines of one label, which is often set in two languages or broken in two. */
export function stackFrom(first: Passage, next: (box: Box) => Passage | undefined): Passage[] {
  const lines = [first];
  for (let last = first; lines.length < MOST_LABEL_LINES;) {
    const line = next(last.box);
    if (!line || !isWording(line) || !isAligned(line.box, last.box)) break;
    if (isParagraph(line) || line.lineHeight > 1.6 * last.lineHeight) break;
    lines.push((last = line));
  }
  return lines;
}
