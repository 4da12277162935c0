import { findLabels, labelOf, type Label } from '../labels/find-labels';
import { excerpt, hasUnknownWords, type Excerpt, type Passage } from '../text/passages';
import { means, termsMeaning, type Term } from '../text/terms';

/**
 * What a date is to the thing that it belongs to. A `likelyEnd` says only "valid" or "until", a
 * `start` is also an issue or examination, and `due` is when something is next to be done.
 */
export type Role = 'end' | 'likelyEnd' | 'start' | 'birth' | 'due';

export interface Labelled extends Excerpt {
  role: Role | undefined;
  /** Whether another label nearby says something else. */
  contested: boolean;
  /** The labels that speak of this value, the one that gave the role first. */
  labels: Label[];
  /** A bracket or the few words after the value, where German puts the verb. */
  trailing: Excerpt;
}

const TRAILING_WORDS = /^ ?\([^)]*|^ *(?:\p{Ll}{1,3} )?\p{Ll}+/u;

export const isEnd = (role: Role | undefined) => role === 'end' || role === 'likelyEnd';

/** "From" and "until" are short words, which in a sentence count only next to the date. */
function directionIn({ passage, terms, end }: Excerpt) {
  const fillers = termsMeaning(terms, 'filler', 'endOfMonth');
  const leadsToDate = (term: Term) => !hasUnknownWords(excerpt(passage, term.end, end), fillers);
  const standsOut = (term: Term) => !passage.isProse && term.end - term.start > 3;
  const words = termsMeaning(terms, 'from', 'until').filter((term) => term.end - term.start > 1);
  // The first of those that lead to the date: in "alle ore 24 del", "del" is no "from".
  return (words.find(leadsToDate) ?? words.findLast(standsOut))?.meaning;
}

export function roleIn(lines: readonly Excerpt[] = []): Role | undefined {
  const terms = lines.flatMap((line) => [...line.terms].reverse());
  const direction = lines.map(directionIn).find(Boolean);
  const nearest = termsMeaning(terms, 'expiry', 'issue', 'birth', 'next')[0]?.meaning;
  const saysEnd = nearest === 'expiry' || (direction === 'until' && means(terms, 'validity'));
  if (means(terms, 'next') && (!saysEnd || means(terms, 'exam'))) return 'due';
  if (saysEnd) return 'end';
  if (direction === 'until') return 'likelyEnd';
  if (nearest) return nearest === 'birth' ? 'birth' : 'start';
  if (!direction && means(terms, 'validity')) return 'likelyEnd';
  return direction || means(terms, 'exam') ? 'start' : undefined;
}

/** "Class 2:" and "on" leave it to a heading to say what their date is. "Innsbruck, on" does not. */
const speaksForItself = ({ side, lines, terms }: Label) =>
  side === 'inline' &&
  (roleIn(lines) !== undefined ||
    (!means(terms, 'class', 'lapl', 'tandem') && lines.some((line) => hasUnknownWords(line))));

/** Decides between the labels before, beside and above a value. */
export function labelled(value: Excerpt, passages: readonly Passage[]): Labelled {
  const { passage, end } = value;
  const after = TRAILING_WORDS.exec(passage.text.slice(end))?.[0] ?? '';
  const trailing = excerpt(passage, end, end + after.length);
  const bracket = after.includes('(') ? [labelOf('inline', [trailing])] : [];
  const around = findLabels(value, passages);
  const inline = around.find(speaksForItself);
  // A cell that says "until 1 May" takes its subject from the cell's own label.
  const outer = around.find(({ side }) => side === 'row');
  const [first, second] = inline
    ? [inline]
    : [...around, ...bracket].filter(({ lines }) => roleIn(lines));
  const labels = [...new Set([first, ...(inline ? [outer] : around), ...bracket])].filter(
    (one) => !!one,
  );

  const role = roleIn(first?.lines);
  const disagrees = second?.adjacent === true && isEnd(roleIn(second.lines)) !== isEnd(role);
  const isTwoLabels = means(first?.terms, 'expiry') && means(first?.terms, 'issue', 'birth');
  const contested = disagrees || (isTwoLabels && !passage.isProse);
  const verb = roleIn([{ ...trailing, terms: termsMeaning(trailing.terms, 'next', 'expiry') }]);
  return {
    ...value,
    role: role === 'likelyEnd' && verb ? verb : role,
    contested,
    labels,
    trailing,
  };
}
