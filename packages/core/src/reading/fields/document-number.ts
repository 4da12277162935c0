import type { DocumentType } from '../../api/documents';
import { findLabels, type Label } from '../labels/find-labels';
import { means, termsMeaning, type Term } from '../text/terms';
import { countDigits, countLetters, overlap } from '../text/letters';
import { minBy, mean } from '../numbers';
import {
  excerpt,
  glyphsOf,
  hasUnknownWords,
  termsOf,
  type Excerpt,
  type Passage,
} from '../text/passages';
import type { Meaning } from '../vocabulary';

/** The words that name each type's own number, the best first, and those that name another's. */
const OWNERS: Record<DocumentType, { own: Meaning[]; foreign: Meaning[] }> = {
  other: {
    own: ['certificate', 'passport', 'identityCard', 'licence', 'card'],
    foreign: ['member', 'policy'],
  },
  medical: { own: ['certificate', 'medical'], foreign: ['licence', 'member', 'policy'] },
  insurance: {
    own: ['policy', 'certificate', 'insurance'],
    foreign: ['licence', 'member', 'flying'],
  },
  licence: {
    own: ['licence', 'certificate', 'card', 'member', 'flying', 'rating'],
    foreign: ['policy', 'insurance', 'medical'],
  },
};

// Capitals and digits, in groups. The small letters are those that look like a capital or a digit.
const GROUP = String.raw`[A-Z\d](?:[A-Z\d]|(?:[ol](?![a-km-np-z])|[cksuvxz](?![a-z])))*`;
const JOINT = String.raw`(?: ?[./\-] ?|(?<=\d|\b[A-Z]{1,4}) (?=\d)|(?<=\b[A-Z]{1,3}) (?=[A-Z]{1,3}[ .\-]?\d))`;
const IDENTIFIER = new RegExp(
  String.raw`${GROUP}(?:${JOINT}${GROUP})*(?:(?![a-z])|(?<=\d|[A-Z]{2}))`,
  'g',
);
const LEAST_DIGITS = 3;
const LONGEST = 40;
const AMOUNT = /^ ?(,\d\d|EUR|CHF|GBP|USD|€|kg)/i;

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

/** The passage's text with its dates and number labels blanked out, such as the "N." of "N.123". */
function withoutLabels({ text, terms, dates }: Passage): string {
  // As in "Br./No." and "CERT.NUM."
  const followsLabel = ({ start }: Term) =>
    terms.some(({ end }) => /^\.?\/?$/.test(text.slice(end, start)) && end < start);
  const isLabelWord = (term: Term) =>
    term.misreadLetters === 0 &&
    (term.meaning === 'number'
      ? !/^[-\d/]/.test(text.slice(term.end)) &&
        (followsLabel(term) || !/[-./]$/.test(text.slice(0, term.start).replace(/\p{L}{4}.$/u, '')))
      : term.end - term.start > 4 || (term.meaning === 'otherNumber' && text[term.end] === ' '));
  // The raised "o" of "n.º" is read as a 9 or a 0.
  const withRaisedO = ({ start, end }: Term) => ({
    start,
    end: end + (/^\.?[09] /.exec(text.slice(end))?.[0].length ?? 0),
  });
  const blanked = [
    ...dates.filter((date) => date.day !== undefined || date.isFragment),
    ...terms.filter(isLabelWord).map(withRaisedO),
  ];
  return Array.from(text, (character, at) =>
    blanked.some((span) => overlap(span, { start: at, end: at + 1 })) ? '\t' : character,
  ).join('');
}

function identifiersIn(passage: Passage): Excerpt[] {
  return [...withoutLabels(passage).matchAll(IDENTIFIER)]
    .filter(([text]) => countDigits(text) >= LEAST_DIGITS && text.length <= LONGEST)
    .map((match) => excerpt(passage, match.index, match.index + match[0].length))
    .filter(
      ({ start, end }) => !AMOUNT.test(passage.text.slice(end)) && passage.text[start - 1] !== '+',
    );
}

function labelTerms({ passage, start }: Excerpt, labels: readonly Label[]): Term[] {
  if (labels[0]?.side === 'inline')
    return labels[0].terms.filter(({ end }) => start - end < (passage.isProse ? 28 : 60));
  // The nearest line of a label is enough when it says whose number this is.
  const lists = labels.map(({ lines, terms }) => {
    const nearest = termsOf(lines.slice(0, 1));
    return means(nearest, 'number') && nearest.some((t) => t.meaning !== 'number')
      ? nearest
      : terms;
  });
  return lists.find((terms) => means(terms, 'number', 'otherNumber')) ?? lists.flat();
}

/** A label that says only "No." can mean nothing but the document's own. */
const saysOnlyNumber = ({ lines, terms }: Label) =>
  means(terms, 'number') &&
  !lines.some((line) => hasUnknownWords(line, termsMeaning(terms, 'number')));

function score(value: Excerpt, labels: readonly Label[], type: DocumentType): number {
  const { passage, start, text } = value;
  const terms = labelTerms(value, labels);
  const saysNumber = means(terms, 'number') || /# ?:? ?$/.test(passage.text.slice(0, start));
  const { own, foreign } = OWNERS[type];
  const owner = terms.findLast((term) => means([term], ...own, ...foreign));
  const rank = own.findIndex((meaning) => means(terms, meaning));
  const isForeign = owner && foreign.includes(owner.meaning) && rank !== 0;
  const others: Meaning[] =
    type === 'other'
      ? []
      : ['unrelated', 'identityCard', 'passport', 'firstAid', 'radio', 'otherPermit'];
  if (
    isForeign ||
    means(terms, 'expiry', ...others) ||
    (means(terms, 'otherNumber') && !(type === 'other' && rank >= 0))
  )
    return 0;
  const unnamed = labels.some(saysOnlyNumber) ? 1.9 : 0;
  const label = (rank < 0 ? unnamed : 3 - 0.6 * Math.min(rank, 3)) + (saysNumber ? 2.5 : 0);
  const looksLikeCode = countLetters(text) > 0 && countDigits(text) >= 4;
  const isYear = /^(19|20)\d\d$/.test(text);
  return (isYear ? label - 3 : label) + (looksLikeCode ? 1 : 0.5);
}

/** The document's own number, among those of phones, customers and other documents. */
export function findNumber(passages: readonly Passage[], type: DocumentType) {
  const candidates = passages.flatMap((passage) =>
    identifiersIn(passage).map((value, index, all) => {
      const labels = findLabels(value, passages, all[index - 1]?.end);
      const points = score(
        value,
        labels.filter(({ adjacent }) => adjacent),
        type,
      );
      const confidence = mean(glyphsOf(value).map((glyph) => glyph.confidence));
      const counts = points > (value.text.length >= passage.text.length - 1 ? 0 : 1);
      return { text: value.text, cost: counts ? -points - confidence : Infinity };
    }),
  );
  const best = minBy(candidates, ({ cost }) => cost);
  return best ? tidyNumber(best.text) : null;
}
