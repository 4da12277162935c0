import { bareLetters } from '../text/letters';
import { excerpt, type Passage } from '../text/passages';
import { termsMeaning } from '../text/terms';

const COUNT = /(?<![\p{L}\d.,/])(\d\d?|\p{L}+(?= ))\)? ?$/u;

/** The lengths of time in a passage, as in "valid for 24 months". */
export function findDurations(passage: Passage) {
  return termsMeaning(passage.terms, 'months', 'years').flatMap((unit) => {
    const before = COUNT.exec(passage.text.slice(0, unit.start));
    const word = before?.[1] ?? '';
    const numerals = Object.entries(unit.language.numerals ?? {});
    const count = numerals.find(([name]) => bareLetters(name) === bareLetters(word))?.[1];
    const months = (count ?? Number(word)) * (unit.meaning === 'years' ? 12 : 1);
    return months > 0 ? { ...excerpt(passage, before?.index, unit.end), months } : [];
  });
}
