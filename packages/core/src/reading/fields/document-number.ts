import type { DocumentType } from '../../api/documents';
import { findLabels } from '../labels/find-labels';
import { mean, minBy } from '../numbers';
import { countDigits, countLetters, masked } from '../text/letters';
import { excerpt, glyphsOf, hasUnknownWords, type Excerpt, type Passage } from '../text/passages';
import { means, termsMeaning, type Term } from '../text/terms';
import type { Meaning } from '../vocabulary';

/** The words that name each type's own number, the best first. */
const OWN: Record<DocumentType, Meaning[]> = {
  licence: ['licence', 'certificate', 'card', 'member', 'flying', 'rating'],
  medical: ['certificate', 'medical'],
  insurance: ['policy', 'certificate', 'insurance'],
  other: ['certificate', 'passport', 'identityCard', 'licence', 'card', 'otherNumber'],
};
const OWNERS: Meaning[] = ['licence', 'member', 'policy', 'insurance', 'medical'];
const OTHERS: Meaning[] = ['otherNumber', 'unrelated', 'identityCard', 'firstAid', 'radio'];
/** How many letters before a number its label may end. */
const LABEL_REACH = 30;

// Capitals and digits, in groups. The small letters are those that look like a capital or a digit.
const GROUP = String.raw`[A-Z\d](?:[A-Z\d]|(?:[ol](?![a-km-np-z])|[cksuvxz](?![a-z])))*`;
const JOINT = String.raw`(?: ?[./\-] ?|(?<=\d)['’](?=\d)|(?<=\d|\b[A-Z]{1,4}) (?=\d)|(?<=\b[A-Z]{1,3}) (?=[A-Z]{1,3}[ .\-]?\d))`;
const CODE = RegExp(String.raw`${GROUP}(?:${JOINT}${GROUP})*(?:(?![a-z])|(?<=\d|[A-Z]{2}))`, 'g');

/** Tells apart 0 and O, and 1 and I, by the company they keep. */
function tidyNumber(text: string): string {
  return text
    .replace(/ ?([./-]) ?/g, '$1')
    .replace(/(?<=\d)[oO]+(?=\d)|(?<=[./-])[oO]+(?=\d\d)|o/g, (run) => '0'.repeat(run.length))
    .replace(/(?<=\d)l|l(?=\d)/g, '1')
    .replaceAll('l', 'I')
    .replace(/^0(?=[A-Z])|(?<=^[A-Z]{2,})0(?=[./-]\d)|(?<=[A-Z][./-])0(?=[A-Z]+[./-])/, 'O')
    .toUpperCase();
}

/** The codes in a passage, apart from its dates and from labels such as the "N." of "N.123". */
function codesIn(passage: Passage): Excerpt[] {
  const { text, terms, dates } = passage;
  const isLabel = ({ meaning, start, end }: Term) =>
    meaning === 'number'
      ? !/^[-\d/]/.test(text.slice(end)) && !/\b[A-Z\d]{1,3}[-./]$/.test(text.slice(0, start))
      : end - start > 4 || (meaning === 'otherNumber' && text[end] === ' ');
  const labels = terms.filter((term) => term.misreadLetters === 0 && isLabel(term));
  // The raised "o" of "n.º" is read as a 9 or a 0.
  const rest = masked(
    text,
    [...dates.filter(({ day, style }) => day && style), ...labels],
    '\t',
  ).replace(/(?<=\t\.?)[09] /g, '\t ');
  return [...rest.matchAll(CODE)]
    .map(({ 0: { length }, index }) => excerpt(passage, index, index + length))
    .filter((code) => countDigits(code.text) >= 3 && code.text.length <= 40)
    .filter(({ start, end }) => text[start - 1] !== '+' && !/^(,\d\d| ?€)/.test(text.slice(end)));
}

function scoreOf(code: Excerpt, lines: readonly Excerpt[], own: Meaning[]): number {
  const isNear = (line: Excerpt, { end }: Term) =>
    line.passage !== code.passage || code.start - end < LABEL_REACH;
  const terms = lines.flatMap((line) => line.terms.filter((term) => isNear(line, term)));
  const rank = own.findIndex((meaning) => means(terms, meaning));
  const owner = termsMeaning(terms, ...own, ...OWNERS).at(-1);
  const isAnothers = owner && !own.includes(owner.meaning) && rank !== 0;
  if (isAnothers || means(terms, 'expiry', ...OTHERS.filter((one) => !own.includes(one)))) return 0;
  const saysNumber = termsMeaning(terms, 'number');
  // A label that says only "No." can mean nothing but the document's own.
  const saysNoMore = saysNumber[0] && !lines.some((line) => hasUnknownWords(line, saysNumber));
  const forOwner = rank >= 0 ? 3 - 0.6 * Math.min(rank, 3) : saysNoMore ? 1.9 : 0;
  const forShape = countLetters(code.text) > 0 ? 1 : /^(19|20)\d\d$/.test(code.text) ? -2.5 : 0.5;
  return forOwner + forShape + (saysNumber[0] ? 2.5 : 0);
}

/** The document's own number, among those of phones, customers and other documents. */
export function findNumber(passages: readonly Passage[], type: DocumentType): string | null {
  const candidates = passages.flatMap((passage) =>
    codesIn(passage).map((code, index, all) => {
      const labels = findLabels(code, passages, all[index - 1]?.end).filter((one) => one.adjacent);
      const label = labels.find(
        ({ side, terms }) => side === 'inline' || means(terms, 'number', 'otherNumber'),
      );
      const lines = label?.lines.slice(0, 2) ?? labels.flatMap((one) => one.lines);
      const score = scoreOf(code, lines, OWN[type]);
      const counts = score > (code.text.length >= passage.text.length - 1 ? 0 : 1);
      const confidence = mean(glyphsOf(code).map((glyph) => glyph.confidence));
      return { code, cost: counts ? -score - confidence : Infinity };
    }),
  );
  const best = minBy(candidates, ({ cost }) => cost);
  return best ? tidyNumber(best.code.text) : null;
}
