import { means, termsMeaning, type Term } from '../text/terms';
import type { Meaning } from '../vocabulary';
import type { Sheet } from './sheet';

/** Whom some words speak of. `unclear` is a subject that may or may not be this document. */
export type Owner = 'own' | 'other' | 'unclear' | 'nobody';

const MEDICAL: Meaning[] = ['medical', 'class', 'lapl'];
const INSURANCE: Meaning[] = ['insurance', 'policy', 'cover'];
const LICENCE: Meaning[] = ['licence', 'lifelong', 'rating', 'otherRating'];
const PAPERS: Meaning[] = [
  'firstAid',
  'radio',
  'passport',
  'identityCard',
  'equipment',
  'otherPermit',
];
const SUBJECTS: Meaning[] = [
  ...MEDICAL,
  ...INSURANCE,
  ...LICENCE,
  ...PAPERS,
  'unrelated',
  'otherPaper',
];
/** These are the document only where its title says so. */
const VAGUE: Meaning[] = ['member', 'card'];

function ownSubjects({ kind, title }: Sheet): Meaning[] {
  const inTitle = termsMeaning(title?.terms ?? [], ...VAGUE).map(({ meaning }) => meaning);
  if (kind === 'medical') return [...MEDICAL, 'certificate', ...inTitle];
  if (kind === 'insurance') return [...INSURANCE, 'certificate', ...inTitle];
  if (kind === 'licence') return [...LICENCE, 'tandem', 'certificate', ...inTitle];
  return [
    kind,
    'certificate',
    'card',
    ...termsMeaning(title?.terms ?? [], ...SUBJECTS).map(({ meaning }) => meaning),
  ];
}

/** Reads terms for whose they are, on one page. */
export function subjectsOn(sheet: Sheet) {
  const own = ownSubjects(sheet);
  const others = SUBJECTS.filter((meaning) => !own.includes(meaning));
  const vague = [...VAGUE, ...(sheet.kind === 'medical' ? [] : ['exam' as const])].filter(
    (meaning) => !own.includes(meaning) && !(meaning === 'card' && sheet.kind === 'licence'),
  );
  const hasOwnSense = (term: Term, terms: readonly Term[]) =>
    terms.some(
      ({ start, meaning }) =>
        start === term.start && meaning !== 'certificate' && [...own, 'birth'].includes(meaning),
    );
  return {
    all: [...own, ...others, ...VAGUE],
    isKnown: ({ meaning }: Term) => ![...vague, 'field', 'number', 'otherNumber'].includes(meaning),
    ownerIn(terms: readonly Term[]): Owner {
      if (termsMeaning(terms, ...others).some((term) => !hasOwnSense(term, terms))) return 'other';
      if (means(terms, ...vague)) return 'unclear';
      return means(terms, ...own) ? 'own' : 'nobody';
    },
  };
}

export type Subjects = ReturnType<typeof subjectsOn>;
