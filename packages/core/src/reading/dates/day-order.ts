import { minBy, sum } from '../numbers';
import type { Passage } from '../text/passages';
import { means } from '../text/terms';
import { english, LANGUAGES, type Language } from '../vocabulary';
import type { DayOrder, PrintedDate } from './printed-dates';

const US_ADDRESS = /, ?[A-Z]{2},? ?\d{5}(-\d{4})?$/;
const TELLING_LETTERS = 14;

/** The language with the most letters in phrases that English does not share. */
function nationalLanguage(passages: readonly Passage[]): Language | undefined {
  const telling = passages
    .flatMap(({ terms }) => terms)
    .filter(
      (term) =>
        term.misreadLetters === 0 && term.end - term.start > 4 && !term.languages.includes(english),
    );
  const letters = (language: Language) =>
    sum(
      telling
        .filter((term) => term.languages.includes(language))
        .map((term) => term.end - term.start),
    );
  const best = minBy(LANGUAGES, (language) => -letters(language));
  return best && letters(best) >= TELLING_LETTERS ? best : undefined;
}

function dayOrderOf(passages: readonly Passage[], language?: Language): DayOrder | undefined {
  const terms = passages
    .flatMap((passage) => passage.terms)
    .filter((term) => term.misreadLetters === 0 || term.end - term.start > 7);
  const shows = (pattern: RegExp) => passages.some(({ text }) => pattern.test(text));
  const count = (order: DayOrder) =>
    passages
      .flatMap(({ dates }) => dates)
      .filter(({ interpretations: [only, other] }) => !other && only?.order === order).length;
  const lead =
    2 * (count('dayFirst') - count('monthFirst')) +
    (language ? 3 : 0) +
    Number(means(terms, 'dayFirst', 'lapl') || shows(/licence|£|€/i)) -
    Number(means(terms, 'monthFirst') || shows(US_ADDRESS));
  if (lead === 0) return undefined;
  return lead > 0 ? 'dayFirst' : 'monthFirst';
}

/** Makes the function that says which day a printed date is, by the page's language and country. */
export function dateSettler(passages: readonly Passage[]) {
  const language = nationalLanguage(passages);
  const order = dayOrderOf(passages, language);
  return ({ interpretations: all }: PrintedDate) => {
    const inOrder = all.filter((one) => !order || !one.order || one.order === order);
    const inLanguage = inOrder.filter((one) => one.language === (language ?? english));
    const fitting = [inLanguage, inOrder].find(({ length }) => length > 0) ?? all;
    const [date = '', ...alternatives] = new Set(fitting.map((one) => one.date));
    return { date, alternatives, isAmbiguous: alternatives.length > 0 || inOrder.length === 0 };
  };
}
