import { DOCUMENT_TYPES, type DocumentType } from '../api/documents';
import { means } from './cues';
import { median, sum } from './numbers';
import type { Passage } from './passages';
import type { Meaning } from './vocabulary';

type Kind = DocumentType | 'other';

/** How strongly a word speaks for each kind of paper. */
const EVIDENCE: Record<Kind, Partial<Record<Meaning, number>>> = {
  other: { otherPaper: 1 },
  medical: { medical: 1, lapl: 0.6, singlePilot: 0.3 },
  insurance: { insurance: 1, policy: 0.7 },
  licence: { licence: 1, lifelong: 1, flying: 0.55, member: 0.4, tandem: 0.3 },
};
const LEAST_SCORE = 0.45;
const BODY_SHARE = 0.25;

function evidenceIn({ cues }: Passage, kind: Kind): number {
  // "Pilot liability insurance" and "Medical certificate for a pilot licence" are no licences.
  if (kind === 'licence' && means(cues, 'medical', 'insurance', 'otherPaper')) return 0;
  const weights = cues.map(({ meaning, misreadLetters, start, end }) => {
    const isShaky = misreadLetters > 0 && end - start < 8;
    return (EVIDENCE[kind][meaning] ?? 0) * (isShaky ? 0.4 : 1);
  });
  return Math.max(0, ...weights);
}

/** Words about flying suggest a licence, but stand on a lift pass too. A licence calls itself one. */
export function callsItselfALicence(passages: readonly Passage[]): boolean {
  return passages.some(({ cues, isProse }) => {
    // A long title reads like a sentence, but starts with the name.
    const naming = isProse ? cues.filter(({ start }) => start === 0) : cues;
    const isPilotsCard =
      means(naming, 'flying') && means(naming, 'certificate', 'tandem', 'number');
    return isPilotsCard || means(naming, 'licence', 'lifelong', 'member');
  });
}

/** Each type mentions the others, so large text near the top counts far more than the body. */
export function findType(passages: readonly Passage[]): DocumentType | null {
  const lines = passages.filter(({ text }) => text.length > 3);
  const usualHeight = median(lines.map(({ lineHeight }) => lineHeight));
  const prominence = (passage: Passage, place: number) => {
    const size = Math.min(1.6, passage.lineHeight / usualHeight) ** 2;
    const isField = passage.dates.length > 0 || means(passage.cues, 'number', 'expiry', 'validity');
    const isCapitals = !/\p{Ll}{3}/u.test(passage.text);
    const shape = passage.isProse || isField ? 0.5 : isCapitals ? 1.2 : 1;
    return size * shape * (1.5 - place / lines.length);
  };
  const scores = [...DOCUMENT_TYPES, 'other' as const].map((kind) => {
    const weights = lines.map((line, place) => evidenceIn(line, kind) * prominence(line, place));
    return { kind, score: Math.max(0, ...weights) + BODY_SHARE * sum(weights) };
  });
  const [best] = scores.sort((a, b) => b.score - a.score);
  return best && best.kind !== 'other' && best.score >= LEAST_SCORE ? best.kind : null;
}
