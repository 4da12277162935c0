import type { Reading } from '../api/reading';
import { means } from './cues';
import { median, sum } from './numbers';
import type { Passage } from './passages';
import type { Meaning } from './vocabulary';

export type DocumentKind = NonNullable<Reading['type']>;

const KINDS: DocumentKind[] = ['medical', 'insurance', 'licence'];

/** How strongly a word speaks for each kind. */
const EVIDENCE: Record<DocumentKind, Partial<Record<Meaning, number>>> = {
  medical: { medical: 1, lapl: 0.6, singlePilot: 0.3 },
  insurance: { insurance: 1, policy: 0.7 },
  licence: { licence: 1, lifelong: 1, flying: 0.55, member: 0.4, tandem: 0.3 },
};
const LEAST_SCORE = 0.45;
const BODY_SHARE = 0.25;

function evidenceIn({ cues }: Passage, kind: DocumentKind): number {
  // "Pilot liability insurance" and "Medical certificate for a pilot licence" are no licences.
  if (kind === 'licence' && means(cues, 'medical', 'insurance')) return 0;
  const weights = cues.map(({ meaning, misreadLetters, start, end }) => {
    const isShaky = misreadLetters > 0 && end - start < 8;
    return (EVIDENCE[kind][meaning] ?? 0) * (isShaky ? 0.4 : 1);
  });
  return Math.max(0, ...weights);
}

/** Each kind mentions the others, so large text near the top counts far more than the body. */
export function documentKind(passages: readonly Passage[]): DocumentKind | null {
  const lines = passages.filter(({ text }) => text.length > 3);
  const usualHeight = median(lines.map(({ lineHeight }) => lineHeight));
  const prominence = (passage: Passage, place: number) => {
    const size = Math.min(1.6, passage.lineHeight / usualHeight) ** 2;
    const isField = passage.dates.length > 0 || means(passage.cues, 'number', 'expiry', 'validity');
    const isCapitals = !/\p{Ll}{3}/u.test(passage.text);
    const shape = passage.isProse || isField ? 0.5 : isCapitals ? 1.2 : 1;
    return size * shape * (1.5 - place / lines.length);
  };
  const scores = KINDS.map((kind) => {
    const weights = lines.map((line, place) => evidenceIn(line, kind) * prominence(line, place));
    return { kind, score: Math.max(0, ...weights) + BODY_SHARE * sum(weights) };
  });
  const [best] = scores.sort((a, b) => b.score - a.score);
  return best && best.score >= LEAST_SCORE ? best.kind : null;
}
