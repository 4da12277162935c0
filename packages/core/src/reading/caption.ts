import type { Cue } from './cues';
import type { Box } from './geometry';
import { countLetters } from './letters';
import { isAligned, isLabel, isParagraph } from './neighbours';
import { sum } from './numbers';
import type { Excerpt, Passage } from './passages';

/** The words that say what a value is. */
export interface Caption {
  side: 'inline' | 'row' | 'column';
  /** The line nearest to the value comes first. */
  lines: Excerpt[];
  /** False for a table heading that other cells separate from the value. */
  adjacent: boolean;
  /** Set close above or below the value and in line with it, as only its own label is. */
  snug: boolean;
}

export const STACKED = 0.35;
export const SNUG = 0.7;
const MOST_LABEL_LINES = 3;
const STRAY_LETTERS = 2;
/** Official forms number their fields, as in "III Nr.". */
const FIELD_NUMERAL = /^[IVXl]{1,4}\b/;

export const whole = (passage: Passage): Excerpt => ({
  passage,
  start: 0,
  end: passage.text.length,
});

export function cuesIn({ passage, start, end }: Excerpt): Cue[] {
  return passage.cues.filter((cue) => cue.start >= start && cue.start < end);
}

export const cuesOf = (caption: Caption | undefined) => caption?.lines.flatMap(cuesIn) ?? [];

export function hasUnknownWords(caption: Caption): boolean {
  const words = caption.lines.map(({ passage, start, end }) => passage.text.slice(start, end));
  const known = sum(cuesOf(caption).map(({ start, end }) => end - start));
  return countLetters(words.join('').replace(FIELD_NUMERAL, '')) > known + STRAY_LETTERS;
}

/** The lines of one label, which is often set in two languages or broken in two. */
export function stackFrom(first: Passage, next: (box: Box) => Passage | undefined): Passage[] {
  const lines = [first];
  for (let last = first; lines.length < MOST_LABEL_LINES;) {
    const line = next(last.box);
    if (!line || !isLabel(line) || !isAligned(line.box, last.box)) break;
    if (isParagraph(line) || line.lineHeight > 1.6 * last.lineHeight) break;
    lines.push((last = line));
  }
  return lines;
}
