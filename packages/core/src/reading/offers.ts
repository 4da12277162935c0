import type { DocumentType } from '../api/documents';
import { yearOf } from '../dates';
import { cuesOf, type Caption } from './caption';
import { means, type Cue } from './cues';
import { doubtsAbout, isMutilated, type Doubt, type Evidence } from './doubts';
import { hasGlareOnText, hasRestOfDate } from './missing-values';
import type { PageDate } from './page-dates';
import type { Meaning } from './vocabulary';

export interface Offer {
  printed: PageDate;
  label: string;
}

export interface ExpiryFinding {
  /** The best first. */
  offers: Offer[];
  /** The first offer, when its label says that it is the expiry. */
  expiry?: PageDate;
  doubts: Doubt[];
}

export const NOTHING: ExpiryFinding = { offers: [], doubts: [] };
export const PLAIN_LABEL = 'Valid until';
/** How many letters before a date a sentence may name what expires. */
const SUBJECT_REACH = 60;

/** These question which date it is, and not how it was read. Under glare the true one is hidden. */
const DOUBTS_OF_IDENTITY: Doubt[] = [
  'implausible',
  'isAroundIssue',
  'contestedLabel',
  'borrowsLabel',
  'passedBesideGlare',
  'rival',
];

/** A licence also gives the expiry of its holder's medical or insurance, and the reverse. */
const FOREIGN: Record<DocumentType, Meaning[]> = {
  other: [],
  licence: ['medical', 'insurance'],
  medical: ['insurance'],
  insurance: ['medical', 'licence'],
};

export function isForeign({ captions }: PageDate, type: DocumentType): boolean {
  const own: Meaning[] = type === 'insurance' ? [type, 'policy'] : type === 'other' ? [] : [type];
  const subjectsIn = (caption: Caption) => {
    const [line] = caption.lines;
    const cues = cuesOf(caption);
    if (!line?.passage.isProse) return cues;
    // In "Cover holds for those with a licence until …", the licence is not what expires.
    const verb = cues.findLast((cue) => means([cue], 'expiry', 'validity'));
    const isAside = ({ end }: Cue) => /^[^(]*\)/.test(line.passage.text.slice(end, line.end));
    return cues
      .filter(({ end }) => line.end - end < SUBJECT_REACH && (!verb || end <= verb.start))
      .filter((cue) => !isAside(cue));
  };
  const subjects = captions.map(subjectsIn).find((cues) => means(cues, ...own, ...FOREIGN[type]));
  return subjects !== undefined && !means(subjects, ...own);
}

export function inOrder(offers: Offer[], order: readonly string[]): Offer[] {
  const rank = ({ label, printed }: Offer) =>
    2 * order.indexOf(label) + Number(printed.role === 'likelyExpiry');
  return offers.sort((a, b) => rank(a) - rank(b) || b.printed.date.localeCompare(a.printed.date));
}

/** The first offer is the expiry. It is `rivalled` when another date might be meant instead. */
export function conclude(offers: Offer[], rivalled: boolean, evidence: Evidence): ExpiryFinding {
  const [best] = offers;
  if (!best) return NOTHING;
  const { printed: expiry, label } = best;
  const doubts = doubtsAbout(expiry, evidence);
  const mayMissLater = label === PLAIN_LABEL && hasRestOfDate(evidence, yearOf(expiry.date) + 1);
  if (rivalled || mayMissLater) doubts.push('rival');
  const mayBeAnother = doubts.some((doubt) => DOUBTS_OF_IDENTITY.includes(doubt));
  if (isMutilated(expiry, evidence) || (mayBeAnother && hasGlareOnText(evidence))) {
    return { offers: [], doubts };
  }
  return doubts.includes('implausible') ? { offers, doubts } : { offers, expiry, doubts };
}
