import { monthNames } from '../dates/month-names';
import { LANGUAGES } from '../vocabulary';

/** Every phrase of the vocabulary and every month's name, as printed. */
export function knownPhrases(): string[] {
  const lists = LANGUAGES.flatMap(({ phrases }) => Object.values(phrases));
  return [...new Set([...lists.join(', ').split(', '), ...monthNames().map(({ name }) => name)])];
}
