import { findBlock } from '../labels/block';
import { sentenceBefore, type Label } from '../labels/find-labels';
import { CLOSE, isBareValue, looksLikeName, nextAbove, nextBelow } from '../labels/neighbours';
import { countLetters } from '../text/letters';
import { excerpt, hasUnknownWords, termsOf, type Excerpt, type Passage } from '../text/passages';
import { means, sensesOf, termsMeaning, type Term } from '../text/terms';
import { SUBJECTS, type Meaning } from '../vocabulary';
import { isEnd, roleIn, type Labelled } from './role';
import { mustEnd, type Sheet } from './sheet';

/** Whom some words speak of. `unclear` is a subject that may or may not be this document. */
type Owner = 'own' | 'other' | 'unclear' | 'nobody';

const OWN: Partial<Record<Sheet['kind'], Meaning[]>> = {
  medical: ['medical', 'class', 'lapl'],
  insurance: ['insurance', 'policy', 'cover'],
  licence: ['licence', 'lifelong', 'rating', 'otherRating', 'tandem'],
};
/** These may be anything's, unless the title says that they are the document. */
const VAGUE: Meaning[] = ['member', 'card', 'exam'];
/** Subjects this many letters apart are one name, as in "the examiner's medical certificate". */
const NAME_REACH = 14;
/** How many fields back a subject such as "Passport no." may be carried on by "Valid until". */
const FIELDS_BACK = 5;

export function ownerIn(terms: readonly Term[], { kind, title }: Sheet): Owner {
  const inTitle = termsMeaning(title?.terms ?? [], ...VAGUE, ...(OWN[kind] ? [] : SUBJECTS));
  const usual: Meaning[] = OWN[kind] ?? [kind, 'card'];
  const own = [...usual, ...inTitle.map(({ meaning }) => meaning)];
  const neutral: Meaning = kind === 'medical' ? 'exam' : 'birth';
  const foreign = terms.filter((term) => !means(sensesOf(term, terms), ...own, neutral));
  const isTelling = ({ phrase, misreadLetters }: Term) => phrase.length > 6 || misreadLetters === 0;
  if (termsMeaning(foreign, ...SUBJECTS).some(isTelling)) return 'other';
  if (means(foreign, ...SUBJECTS, ...VAGUE)) return 'unclear';
  return means(terms, ...own, 'certificate') ? 'own' : 'nobody';
}

/** In a sentence, the last thing named, and the words from there to the value. */
function clauseOf(value: Excerpt, sheet: Sheet): { owner: Owner; clause: Excerpt[] } {
  const sentence = sentenceBefore(value);
  const { passage, start, end, terms } = sentence;
  const between = (term: Term, to: number) => passage.text.slice(term.end, Math.max(to, term.end));
  const named = terms
    .filter((term) => ownerIn(sensesOf(term, terms), sheet) !== 'nobody')
    .filter((term) => !/^[^(]*\)/.test(between(term, end)));
  const last = named.at(-1);
  if (!last) return { owner: 'nobody', clause: [sentence] };
  const name = named.filter((term) => countLetters(between(term, last.start)) <= NAME_REACH);
  const owner = ownerIn(name, sheet);
  // "Cover holds for those with a licence until…" names both, and either may be what ends.
  const namesBoth =
    ownerIn(named, sheet) === 'other' &&
    named.some((t) => !name.includes(t) && ownerIn([t], sheet) !== owner);
  const hasVerb = means(excerpt(passage, last.end, end).terms, 'expiry', 'validity');
  const wordBefore = /\p{L}*\P{L}*\p{L}*$/u.exec(passage.text.slice(start, name[0]?.start));
  const lastDate = passage.dates.findLast((date) => date.end <= end)?.end ?? 0;
  const clause = [
    excerpt(passage, start + (wordBefore?.index ?? 0), last.end),
    excerpt(passage, Math.max(last.end, lastDate), end),
  ];
  return { owner: namesBoth && !hasVerb ? 'unclear' : owner, clause };
}

/** Whether every word is known, and none is another field's label, as in "Name, No., valid until". */
function isPlain(words: Excerpt, sheet: Sheet): boolean {
  const isKnown = (term: Term) =>
    !means([term], 'field', 'otherNumber') && ownerIn([term], sheet) !== 'unclear';
  return !hasUnknownWords(words, words.passage.terms.filter(isKnown));
}

/** A label in two languages is understood if one of them is. */
function isUnderstood({ lines }: Label, sheet: Sheet): boolean {
  const parts = lines.flatMap(({ passage, text, start }) =>
    [...text.matchAll(/(?:[^/]|\/(?! ?\p{Lu}))+/gu)].map(({ 0: { length }, index }) =>
      excerpt(passage, start + index, start + index + length),
    ),
  );
  const says = (part: Excerpt) => roleIn([part]) || means(part.terms, 'class', 'lapl', 'tandem');
  const isTranslated = parts.length > lines.length || parts.every(says);
  return (
    parts.every((part) => isPlain(part, sheet)) ||
    (isTranslated && parts.some((part) => says(part) && isPlain(part, sheet)))
  );
}

/** The words to a value's left may name its row in a table, or be only another field's value. */
function ownLabels({ passage, labels }: Labelled, { passages }: Sheet): Label[] {
  const below = nextBelow(passage.box, passages, 2);
  const isFar = labels[0]?.adjacent === false;
  const isInTable = labels[0]?.side !== 'column' || isFar || (below && isBareValue(below));
  const isValue = ({ passage: left }: Excerpt) =>
    looksLikeName(left) ||
    means(nextAbove(left.box, passages, CLOSE)?.terms, 'field', 'rating', 'number', 'issue');
  const isOwn = ({ side, lines }: Label) =>
    side === 'column' ? isFar : side === 'inline' || isInTable || !lines.some(isValue);
  return labels.filter((label, index) => index === 0 || isOwn(label));
}

function ownerOfBlock(heading: Excerpt[], before: Passage[], sheet: Sheet): Owner {
  const owner = ownerIn(termsOf(heading), sheet);
  // "Fishing licence" has a word of ours in it, and is not ours.
  const isOdd =
    heading.length > 0 &&
    heading.every((line) => hasUnknownWords(line)) &&
    !means(termsOf(heading), 'flying', 'tandem', 'rating', 'class');
  // A field without an end date of its own, such as "Passport no.", may be carried on by the next.
  const verdicts = before.slice(0, FIELDS_BACK).map((field) => {
    if (isEnd(roleIn([excerpt(field)])) || means(field.terms, 'exam', 'next')) return 'closed';
    if (means(field.terms, ...SUBJECTS, 'certificate', 'from')) return ownerIn(field.terms, sheet);
    return means(field.terms, 'field', 'birth') ? 'closed' : 'nobody';
  });
  const verdict = verdicts.find((one) => one !== 'nobody');
  const carriesOn = verdict === 'other' || verdict === 'unclear';
  return owner !== 'other' && (isOdd || carriesOn) ? 'unclear' : owner;
}

/** Whose a value is, by its whole label and by the heading of its block. */
export function ownershipOf(value: Labelled, sheet: Sheet) {
  const { passage, labels, trailing } = value;
  const own = ownLabels(value, sheet);
  const { owner, clause } = clauseOf(value, sheet);
  const named = passage.isProse ? 'nobody' : ownerIn(termsOf(labels), sheet);
  const ownLines = own
    .filter((label, index) => index === 0 || label.adjacent)
    .flatMap(({ lines }) => lines.map((line) => line.passage));
  const block = findBlock([passage, ...ownLines], sheet.passages, sheet.title);
  const heading = block.heading.map((line) => excerpt(line));
  const isClear = passage.isProse
    ? owner !== 'unclear' && [...clause, trailing].every((words) => isPlain(words, sheet))
    : own.length > 0 && own.every((label) => isUnderstood(label, sheet));
  const before = named === 'nobody' ? owner : named;
  return {
    owner: ownerIn(trailing.terms, sheet) === 'other' ? 'other' : before,
    isUnderstood: isClear,
    blockOwner: ownerOfBlock(
      heading,
      block.before.filter((line) => !mustEnd(sheet) || !(line.isProse || passage.isProse)),
      sheet,
    ),
    heading,
  };
}
