import { withPlainDashes } from './pasted';

/** What Unicode does not take apart into a letter and an accent. */
const PLAIN_SPELLINGS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '´': "'",
};

/**
 * Lower case without accents, so that "cebelar" finds "Čebelar" and "soren" finds "Søren".
 * Flights store their passenger in this form, so a change here needs a migration.
 */
export function foldForSearch(text: string): string {
  return withPlainDashes(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^ -~]/g, (letter) => PLAIN_SPELLINGS[letter] ?? letter);
}

/** `1 flight`, `3 flights`. */
export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** `12:40 · 22 min`, leaving out the parts that are not there. */
export function joined(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
