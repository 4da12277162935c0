import anyAscii from 'any-ascii';

/** Lower case, without accents, and with characters that are misread as each other made alike. */
export function bareLetters(text: string): string {
  return anyAscii(text.replace(/[^\p{L}\d]/gu, ''))
    .toLowerCase()
    .replace(/[l1]/g, 'i')
    .replaceAll('0', 'o');
}

export const countLetters = (text: string) => text.match(/\p{L}/gu)?.length ?? 0;
export const countDigits = (text: string) => text.match(/\d/g)?.length ?? 0;

/** A stretch of a text, from `start` up to but without `end`. */
export interface Span {
  start: number;
  end: number;
}

export const overlap = (a: Span, b: Span) => a.start < b.end && b.start < a.end;
export const covers = ({ start, end }: Span, at: number) => start <= at && at < end;

/** The text with a mark in place of each character of the spans. */
export const masked = (text: string, spans: readonly Span[], mark: string) =>
  spans.reduce(
    (rest, { start, end }) => rest.slice(0, start).padEnd(end, mark) + rest.slice(end),
    text,
  );
