import type { IsoDate } from '../../dates';
import { findPrintedDates, type PrintedDate } from '../dates/printed-dates';
import { boxAround, grown, type Box } from '../geometry';
import { CLEAR_TEXT } from '../page/photo-problems';
import type { RecognisedLine } from '../page/recognised-page';
import { countLetters, covers, masked, type Span } from './letters';
import { HALF_LETTER, joinLines, readsAsProse, writingOf, type Writing } from './lines';
import { believable, findTerms, nationalLanguages, type Term } from './terms';

/** Text that is read in one go: a label, a value, a line with both, or a paragraph. */
export interface Passage extends Writing {
  isProse: boolean;
  terms: Term[];
  dates: PrintedDate[];
}

/** A stretch of a passage. */
export interface Excerpt extends Span {
  passage: Passage;
  text: string;
  terms: Term[];
}

const TELLING_LETTERS = 14;
/** The numeral of an official form's field, a hint such as "(dd/mm/yyyy)", and a code. */
const NO_WORDS =
  /^[IVX][IVXil]{0,3}a?(?!\p{Ll})|\([^)]*[/.][^)]*[/.].*|\b(\p{L})\1+\b|[A-Z.\-/]*\d[\dA-Z.\-/]*/gu;

export function excerpt(passage: Passage, start = 0, end = passage.text.length): Excerpt {
  const terms = passage.terms.filter((term) => covers({ start, end }, term.start));
  return { passage, start, end, text: passage.text.slice(start, end), terms };
}

export const termsOf = (some: readonly { terms: Term[] }[]) => some.flatMap(({ terms }) => terms);
export const glyphsOf = ({ passage, start, end }: Excerpt) => passage.glyphs.slice(start, end);
export const boxOnPage = (value: Excerpt) => writingOf(glyphsOf(value)).box;

export function boxInPhoto(value: Excerpt): Box {
  const { lineHeight } = value.passage;
  return grown(boxAround(glyphsOf(value)), HALF_LETTER * lineHeight, 0.35 * lineHeight);
}

/** Whether any word is left of an excerpt without its dates and the `known` terms. */
export function hasUnknownWords({ passage, start, end }: Excerpt, known = passage.terms): boolean {
  const rest = masked(passage.text, [...known, ...passage.dates], '_').slice(start, end);
  const words = rest.replace(NO_WORDS, ' ').match(/_?\p{L}+_?/gu) ?? [];
  // Up to three letters on a known word are its ending.
  return words.some((word) => countLetters(word) > (word.includes('_') ? 3 : 2));
}

/** The page's text with the dates and the vocabulary in it, and its language unless that is English. */
export function readText(lines: readonly RecognisedLine[], today: IsoDate) {
  const found = joinLines(lines, today).map((writing): Passage => {
    const { text, confidence } = writing;
    const dates = findPrintedDates(text, today);
    const words = masked(text, dates, '9');
    const terms = findTerms(words, confidence < CLEAR_TEXT ? 'soft' : 'crisp');
    return { ...writing, isProse: readsAsProse(text), terms, dates };
  });
  const national = nationalLanguages(found.map(({ terms }) => terms));
  const spoken = national.map(({ language }) => language);
  const passages = found.map((one) => ({ ...one, terms: believable(one.terms, spoken) }));
  const main = national.find(({ letters }) => letters >= TELLING_LETTERS);
  return { passages, language: main?.language };
}
