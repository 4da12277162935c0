import type { DocumentType } from '../../api/documents';
import { median, minBy, sum } from '../numbers';
import type { Passage } from '../text/passages';
import { means } from '../text/terms';
import type { Meaning } from '../vocabulary';

/** How strongly a word speaks for each kind of paper. The first that a line names outranks the rest. */
const SIGNS = {
  otherPaper: { otherPaper: 1 },
  firstAid: { firstAid: 1 },
  radio: { radio: 1 },
  passport: { passport: 1 },
  identityCard: { identityCard: 1 },
  medical: { medical: 1, lapl: 0.6, singlePilot: 0.3 },
  insurance: { insurance: 1, policy: 0.7 },
  equipment: { equipment: 0.9 },
  otherPermit: { otherPermit: 0.9 },
  licence: { licence: 1, lifelong: 1, rating: 0.55, flying: 0.55, member: 0.4, tandem: 0.3 },
  certificate: { certificate: 0.25 },
} satisfies Partial<Record<Meaning, Partial<Record<Meaning, number>>>>;

export type Kind = keyof typeof SIGNS;

const TITLES: Partial<Record<Kind, string>> = {
  firstAid: 'First aid certificate',
  radio: 'Radio licence',
  passport: 'Passport',
  identityCard: 'ID card',
};
const LONGEST_TITLE = 80;
const TITLE_LINES = 6;
const LEAST_SCORE = 0.45;
const BODY_SHARE = 0.25;

function signIn({ terms }: Passage, kind: Kind): number {
  // "Pilot liability insurance" and "Radio operator's licence" are not the pilot's licence.
  const kinds = Object.keys(SIGNS) as Kind[];
  if (
    (kind === 'licence' || kind === 'certificate') &&
    means(terms, ...kinds.slice(0, kinds.indexOf(kind)))
  )
    return 0;
  if (kind === 'licence' && means(terms, 'rating') && means(terms, 'flying', 'tandem')) return 1;
  const weights: Partial<Record<Meaning, number>> = SIGNS[kind];
  const signs = terms.map(
    ({ meaning, misreadLetters, start, end }) =>
      (weights[meaning] ?? 0) * (misreadLetters > 0 && end - start < 8 ? 0.4 : 1),
  );
  return Math.max(0, ...signs);
}

/** Words about flying suggest a licence, but stand on a lift pass too. A licence calls itself one. */
export function callsItselfALicence(passages: readonly Passage[]): boolean {
  return passages.some(({ terms, isProse }) => {
    // A long title reads like a sentence, but starts with the name.
    const naming = isProse ? terms.filter(({ start }) => start === 0) : terms;
    const isPilotsCard =
      means(naming, 'flying') && means(naming, 'certificate', 'card', 'tandem', 'number');
    return isPilotsCard || means(naming, 'licence', 'lifelong', 'rating', 'member');
  });
}

/** Each kind mentions the others, so large text near the top counts far more than the body. */
export function findKind(
  passages: readonly Passage[],
): { kind: Kind; title: Passage | undefined } | undefined {
  const lines = passages.filter(({ text }) => text.length > 3);
  const upperLines = lines.slice(0, Math.max(TITLE_LINES, (2 * lines.length) / 3));
  const usualHeight = median(lines.map(({ lineHeight }) => lineHeight));
  const prominence = (passage: Passage) => {
    const size = Math.min(1.6, passage.lineHeight / usualHeight) ** 2;
    const isField =
      passage.dates.length > 0 || means(passage.terms, 'number', 'expiry', 'validity', 'unrelated');
    const isCapitals = !/\p{Ll}{3}/u.test(passage.text);
    const shape = passage.isProse || isField ? 0.5 : isCapitals ? 1.2 : 1;
    return size * shape * (1.5 - lines.indexOf(passage) / lines.length);
  };
  const scores = (Object.keys(SIGNS) as Kind[]).map((kind) => {
    // Further down, a passport or a first aid course is only something that the paper mentions.
    const isInReach = (line: Passage) =>
      typeOf(kind) !== 'other' ||
      kind === 'otherPaper' ||
      lines.indexOf(line) < Math.min(TITLE_LINES, lines.length / 2);
    const weight = (line: Passage) => (isInReach(line) ? signIn(line, kind) * prominence(line) : 0);
    const title = minBy(upperLines, (line) => -weight(line));
    return {
      kind,
      title,
      score: (title ? weight(title) : 0) + BODY_SHARE * sum(lines.map(weight)),
    };
  });
  const best = minBy(scores, ({ score }) => -score);
  return best && best.score >= LEAST_SCORE ? best : undefined;
}

export const typeOf = (kind: Kind): DocumentType =>
  kind === 'medical' || kind === 'insurance' || kind === 'licence' ? kind : 'other';

/** A name for a paper of the type `other`: the usual one, or else what the page calls itself. */
export function suggestTitle(kind: Kind, title: Passage | undefined): string | null {
  if (typeOf(kind) !== 'other' || !title) return null;
  const text = title.text.slice(0, LONGEST_TITLE).trim();
  return (
    TITLES[kind] ?? (/\p{Ll}/u.test(text) ? text : text.charAt(0) + text.slice(1).toLowerCase())
  );
}
