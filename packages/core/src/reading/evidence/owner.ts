import { findBlock, looksLikeName } from '../labels/block';
import { findLabels, sentenceStart } from '../labels/find-labels';
import { CLOSE, termsIn, termsOf, textOf, unknownWords, whole, type Label } from '../labels/label';
import { isBareValue, nextAbove, nextBelow } from '../labels/neighbours';
import { countLetters } from '../text/letters';
import type { Excerpt, Passage } from '../text/passages';
import { means, termsMeaning, type Term } from '../text/terms';
import { isEnd, roleIn } from './role';
import type { Sheet } from './sheet';
import { subjectsOn, type Owner, type Subjects } from './subjects';

export interface Ownership {
  label: Owner;
  /** Whether every word of the label is known. */
  isUnderstood: boolean;
  /** Of the block's heading, or else of the field before. */
  block: Owner;
  heading: Excerpt[];
}

/** How many letters before a date a sentence may name what ends. */
const SUBJECT_REACH = 60;
/** Subjects this close together are one name, as in "the examiner's medical certificate". */
const NAME_REACH = 14;

/** In a sentence, the part from the last thing named up to the value. */
function clauseBefore({ passage, start: end }: Excerpt, subjects: Subjects) {
  const { text } = passage;
  const sentence = { passage, start: sentenceStart(text, end), end };
  const isAside = (term: Term) => /^[^(]*\)/.test(text.slice(term.end, end));
  const named = termsMeaning(termsIn(sentence), ...subjects.all).filter((term) => !isAside(term));
  const lettersBetween = (term: Term, at: number) =>
    countLetters(text.slice(term.end, Math.max(at, term.end)));
  const last = named.at(-1);
  if (!last) return { owner: 'nobody' as const, clause: sentence };
  const name = named.filter((term) => lettersBetween(term, last.start) <= NAME_REACH);
  const owner = subjects.ownerIn(name);
  const wordBefore =
    /\p{L}*\P{L}*\p{L}*$/u.exec(text.slice(sentence.start, name[0]?.start))?.index ?? 0;
  // "Cover holds for those with a licence until…" names both, and either may be what ends.
  const namesBoth =
    subjects.ownerIn(named) === 'other' &&
    named.some((term) => !name.includes(term) && subjects.ownerIn([term]) !== owner);
  const hasOwnVerb = termsMeaning(termsIn(sentence), 'expiry', 'validity').some(
    ({ start, meaning }) =>
      start >= last.end || (meaning === 'expiry' && start > last.start - SUBJECT_REACH),
  );
  const isClear = lettersBetween(last, end) <= SUBJECT_REACH && (hasOwnVerb || !namesBoth);
  return {
    owner: isClear || (owner === 'own' && !namesBoth) ? owner : 'unclear',
    clause: { ...sentence, start: sentence.start + wordBefore },
  } as const;
}

/** A label in two languages is understood if one of them is. */
function isUnderstood({ lines }: Label, { isKnown }: Subjects): boolean {
  const isClear = (part: Excerpt) => unknownWords(part, isKnown).length === 0;
  const parts = lines.flatMap((line) =>
    [...textOf(line).matchAll(/(?:[^/]|\/(?! ?\p{Lu}))+/gu)].map(({ 0: text, index }) => ({
      ...line,
      start: line.start + index,
      end: line.start + index + text.length,
    })),
  );
  const says = (part: Excerpt) =>
    roleIn([part]) !== undefined || means(termsIn(part), 'class', 'lapl', 'tandem');
  const isWholeLabel = (part: Excerpt) => says(part) && /^\P{L}*\p{Lu}/u.test(textOf(part));
  const isTranslation = (part: Excerpt) =>
    says(part) || lines.every((line) => textOf(line) !== textOf(part));
  return (
    parts.every(isClear) ||
    (parts.some((part) => isClear(part) && isWholeLabel(part)) &&
      parts.every((part) => isClear(part) || isTranslation(part)))
  );
}

/** The words to a value's left may name its row in a table, or be only another field's value. */
function ownLabels({ passage }: Excerpt, [first, ...rest]: readonly Label[], { passages }: Sheet) {
  const below = nextBelow(passage.box, passages, 2);
  const isInTable = first?.side !== 'column' || !first.adjacent || (below && isBareValue(below));
  function isOtherValue({ lines: [line] }: Label) {
    const above = line && nextAbove(line.passage.box, passages, CLOSE);
    return (
      line &&
      (looksLikeName(line.passage) ||
        means(above?.terms ?? [], 'field', 'rating', 'number', 'issue'))
    );
  }
  const isOwn = (label: Label) =>
    label.side === 'inline' || (label.side === 'row' && (isInTable || !isOtherValue(label)));
  return first ? [first, ...rest.filter(isOwn)] : [];
}

/** "Fishing licence" has a word of ours in it, and is not ours. */
function ownerOfHeading(heading: readonly Excerpt[], subjects: Subjects): Owner {
  const terms = heading.flatMap(termsIn);
  const owner = subjects.ownerIn(terms);
  const isAboutFlying = means(terms, 'flying', 'tandem', 'rating', 'class');
  const isClear =
    isAboutFlying ||
    heading.length === 0 ||
    heading.some((line) => unknownWords(line).length === 0);
  return isClear || owner === 'other' ? owner : 'unclear';
}

/** A field without an end date of its own, such as "Passport no.", may be carried on by the next. */
function ownerOfFields(rows: readonly Passage[][], sheet: Sheet, subjects: Subjects): Owner {
  for (const row of rows.slice(0, 3)) {
    const terms = row.filter(({ isProse }) => !isProse).flatMap((passage) => passage.terms);
    const isClosed =
      means(terms, 'expiry', 'field', 'birth', 'exam', 'next') ||
      sheet.dates.some(({ passage, role }) => row.includes(passage) && isEnd(role));
    const owner = subjects.ownerIn(terms);
    if (isClosed || owner === 'own') break;
    if (owner === 'other' || (owner === 'unclear' && means(terms, 'from', 'issue')))
      return 'unclear';
  }
  return 'nobody';
}

/** Whose a value is, by its whole label and by the heading of its block. */
export function ownershipOf(value: Excerpt, labels: readonly Label[], sheet: Sheet): Ownership {
  const subjects = subjectsOn(sheet);
  const { passages, title } = sheet;
  const own = ownLabels(value, labels, sheet);
  const sentence = value.passage.isProse ? clauseBefore(value, subjects) : undefined;
  // "Passport issued 1 May, valid until…" names its subject before the earlier date.
  const inLine = termsIn({ ...value, start: 0, end: value.start });
  const named = subjects.ownerIn(labels.flatMap(termsOf));
  const before = sentence?.owner ?? (named === 'nobody' ? subjects.ownerIn(inLine) : named);
  const { trailing } = findLabels(value, passages);
  const after = textOf(trailing).startsWith(',') ? 'nobody' : subjects.ownerIn(termsIn(trailing));
  const hasOddBracket =
    textOf(trailing).includes('(') && unknownWords(trailing, subjects.isKnown).length > 0;

  const fieldLabels = sheet.dates.flatMap(({ labels: [label] }) =>
    label?.close && label.side === 'column' ? label.lines.slice(0, 1) : [],
  );
  const block = findBlock(
    value.passage,
    own,
    passages,
    title,
    fieldLabels.map(({ passage }) => passage),
  );
  const heading = block.heading.map(whole);
  const headed = ownerOfHeading(heading, subjects);
  const fields = sentence ? 'nobody' : ownerOfFields(block.before, sheet, subjects);
  const isClear = sentence
    ? unknownWords(sentence.clause, subjects.isKnown).length === 0
    : own.length > 0 && own.every((label) => isUnderstood(label, subjects));
  return {
    label: after === 'other' ? after : before,
    isUnderstood: isClear && !hasOddBracket,
    block: headed === 'other' || fields === 'nobody' ? headed : fields,
    heading,
  };
}
