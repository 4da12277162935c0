import { DOCUMENT_TYPES, type DocumentType } from '../api/documents';
import { means } from './cues';
import { median, sum } from './numbers';
import type { Passage } from './passages';
import type { Meaning } from './vocabulary';

/** How strongly a word speaks for each type. */
const EVIDENCE: Record<DocumentType, Partial<Record<Meaning, number>>> = {
  medical: { medical: 1, lapl: 0.6, singlePilot: 0.3 },
  insurance: { insurance: 1, policy: 0.7 },
  licence: { licence: 1, lifelong: 1, flying: 0.55, member: 0.4, tandem: 0.3 },
};
const LEAST_SCORE = 0.45;
const BODY_SHARE = 0.25;

function evidenceIn({ cues }: Passage, type: DocumentType): number {
  // "Pilot liability insurance" and "Medical certificate for a pilot licence" are no licences.
  if (type === 'licence' && means(cues, 'medical', 'insurance')) return 0;
  const weights = cues.map(({ meaning, misreadLetters, start, end }) => {
    const isShaky = misreadLetters > 0 && end - start < 8;
    return (EVIDENCE[type][meaning] ?? 0) * (isShaky ? 0.4 : 1);
  });
  return Math.max(0, ...weights);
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
  const scores = DOCUMENT_TYPES.map((type) => {
    const weights = lines.map((line, place) => evidenceIn(line, type) * prominence(line, place));
    return { type, score: Math.max(0, ...weights) + BODY_SHARE * sum(weights) };
  });
  const [best] = scores.sort((a, b) => b.score - a.score);
  return best && best.score >= LEAST_SCORE ? best.type : null;
}
