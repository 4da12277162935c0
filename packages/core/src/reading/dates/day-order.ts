import { termsOf, type Passage } from '../text/passages';
import { means } from '../text/terms';
import { english, type Language } from '../vocabulary';
import type { DayOrder, PrintedDate } from './printed-dates';

const US_ADDRESS = /, ?[A-Z]{2},? ?\d{5}(-\d{4})?$/;

function dayOrderOf(passages: readonly Passage[], language?: Language): DayOrder | undefined {
  const terms = termsOf(passages).filter((term) => term.isFirm || term.misreadLetters === 0);
  const shows = (pattern: RegExp) => passages.some(({ text }) => pattern.test(text));
  const count = (order: DayOrder) =>
    passages
      .flatMap(({ dates }) => dates)
      .filter(({ interpretations: [only, other] }) => !other && only?.order === order).length;
  const lead =
    2 * (count('dayFirst') - count('monthFirst')) +
    (language ? 2 : 0) +
    Number(means(terms, 'dayFirst', 'lapl') || shows(/licence|£|€/i)) -
    Number(means(terms, 'monthFirst') || shows(US_ADDRESS));
  return lead > 0 ? 'dayFirst' : lead < 0 ? 'monthFirst' : undefined;
}

/** Makes the function that says which day a printed date is, by the page's language and country. */
export function dateSettler(passages: readonly Passage[], language: Language | undefined) {
  const order = dayOrderOf(passages, language);
  return ({ interpretations: all }: PrintedDate) => {
    const inOrder = all.filter((one) => !order || !one.order || one.order === order);
    const inLanguage = inOrder.filter((one) => one.language === (language ?? english));
    const fitting = [inLanguage, inOrder].find(({ length }) => length > 0) ?? all;
    const [date = '', ...alternatives] = new Set(fitting.map((one) => one.date));
    return { date, alternatives, isAmbiguous: alternatives.length > 0 || inOrder.length === 0 };
  };
}
