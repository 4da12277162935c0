import type { DocumentType } from '../../api/documents';
import { median, minBy, sum } from '../numbers';
import type { Passage } from '../text/passages';
import { means, type Term } from '../text/terms';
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

const KINDS = Object.keys(SIGNS) as Kind[];

function signIn({ terms }: Passage, kind: Kind): number {
  // "Pilot liability insurance" and "Radio operator's licence" are not the pilot's licence.
  if (kind === 'licence' && means(terms, ...KINDS.slice(0, KINDS.indexOf(kind)))) return 0;
  if (kind === 'licence' && means(terms, 'rating') && means(terms, 'flying', 'tandem')) return 1;
  const weights: Partial<Record<Meaning, number>> = SIGNS[kind];
  const trust = (term: Term) => (term.misreadLetters > 0 && term.phrase.length < 8 ? 0.4 : 1);
  return Math.max(0, ...terms.map((term) => (weights[term.meaning] ?? 0) * trust(term)));
}

/** Words about flying suggest a licence, but stand on a lift pass too. A licence calls itself one. */
export const callsItselfALicence = ({ terms }: Passage) =>
  means(terms, 'licence', 'lifelong', 'rating', 'member') ||
  (means(terms, 'flying', 'tandem') && means(terms, 'certificate', 'card', 'number'));

/** Each kind mentions the others, so large text near the top counts far more than the body. */
export function findKind(lines: readonly Passage[]) {
  const usualHeight = median(lines.map(({ lineHeight }) => lineHeight));
  const scores = KINDS.map((kind) => {
    const weights = lines.map((line, index) => {
      const size = Math.min(1.6, line.lineHeight / usualHeight) ** 2;
      const isBody = line.isProse || means(line.terms, 'number', 'expiry', 'validity', 'unrelated');
      // Further down, a passport or a first aid course is only something that the paper mentions.
      if (typeOf(kind) === 'other' && index >= Math.min(TITLE_LINES, lines.length / 2)) return 0;
      return signIn(line, kind) * size * (isBody ? 0.5 : 1) * (1.5 - index / lines.length);
    });
    const most = Math.max(...weights.slice(0, Math.max(TITLE_LINES, (2 * lines.length) / 3)));
    return { kind, title: lines[weights.indexOf(most)], score: most + BODY_SHARE * sum(weights) };
  });
  return minBy(scores, ({ score }) => (score >= LEAST_SCORE ? -score : Infinity));
}

export const typeOf = (kind: Kind): DocumentType =>
  kind === 'medical' || kind === 'insurance' || kind === 'licence' ? kind : 'other';

/** A name for a paper of the type `other`: the usual one, or else what the page calls itself. */
export function suggestTitle(kind: Kind, title: Passage | undefined): string | null {
  if (typeOf(kind) !== 'other' || !title) return null;
  const text = title.text.slice(0, LONGEST_TITLE).trim();
  return TITLES[kind] ?? text.replace(/(?<=^.)\P{Ll}+$/u, (capitals) => capitals.toLowerCase());
}
