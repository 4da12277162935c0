import type { LabelsAround } from '../labels/find-labels';
import { hasUnknownWords, termsIn, termsOf, type Label } from '../labels/label';
import { sum } from '../numbers';
import { countLetters } from '../text/letters';
import type { Excerpt } from '../text/passages';
import { means, termsMeaning, type Term } from '../text/terms';

/** What a date is to the thing that it belongs to. */
export type Role =
  | 'end'
  /** Labelled only "valid" or "until", which is most often the end. */
  | 'likelyEnd'
  /** Issue, examination or first day. */
  | 'start'
  | 'birth'
  /** When something is next to be done. */
  | 'due';

export interface Labelling {
  role: Role | undefined;
  /** Whether another label nearby says something else. */
  contested: boolean;
  /** The labels that speak of this value, the one that gave the role first. */
  labels: Label[];
}

export const isEnd = (role: Role | undefined) => role === 'end' || role === 'likelyEnd';

/** "From" and "until" are short words that count only next to the date, or right after "valid". */
function directionIn(line: Excerpt) {
  const terms = termsIn(line);
  const lettersBetween = (start: number, end: number) =>
    countLetters(line.passage.text.slice(start, end));
  const leadsToDate = (term: Term) => {
    const skipped = termsMeaning(terms, 'filler', 'endOfMonth').filter(
      ({ start }) => start >= term.end,
    );
    const letters = new Map(skipped.map(({ start, end }) => [start, lettersBetween(start, end)]));
    return lettersBetween(term.end, line.end) <= sum([...letters.values()]);
  };
  const followsValidity = ({ start }: Term) =>
    termsMeaning(terms, 'validity').some(({ end }) => start >= end && start - end <= 2);
  const isWordOfItsOwn = ({ start, end }: Term) => !line.passage.isProse && end - start > 3;
  const directions = termsMeaning(terms, 'from', 'until').filter(
    ({ start, end }) => end - start > 1,
  );
  // The first of those that lead to the date: in "alle ore 24 del", "del" is no "from".
  const term =
    directions.find(leadsToDate) ??
    directions.findLast((one) => followsValidity(one) || isWordOfItsOwn(one));
  return term?.meaning;
}

export function roleIn(lines: readonly Excerpt[] = []): Role | undefined {
  const terms = lines.flatMap((line) => termsIn(line).reverse());
  const direction = lines.map(directionIn).find(Boolean);
  const nearest = termsMeaning(terms, 'expiry', 'issue', 'birth', 'next')[0]?.meaning;
  if (means(terms, 'next') && (nearest !== 'expiry' || means(terms, 'exam'))) return 'due';
  if (nearest === 'expiry' || (direction === 'until' && means(terms, 'validity'))) return 'end';
  if (direction === 'until' && lines[0]?.passage.isProse) return 'likelyEnd';
  if (nearest) return nearest === 'birth' ? 'birth' : 'start';
  if (direction) return direction === 'from' ? 'start' : 'likelyEnd';
  if (means(terms, 'validity')) return 'likelyEnd';
  return means(terms, 'exam') ? 'start' : undefined;
}

function isTwoLabels(label: Label | undefined): boolean {
  const terms = termsOf(label);
  return (
    !label?.lines[0]?.passage.isProse && means(terms, 'expiry') && means(terms, 'issue', 'birth')
  );
}

/** "Class 2:" and "on" leave it to a heading to say what their date is. "Innsbruck, on" does not. */
const defersToHeading = (inline: Label) =>
  means(termsOf(inline), 'class', 'lapl', 'tandem', 'otherRating', 'endOfMonth') ||
  !hasUnknownWords(inline);

/** Decides between the labels before, beside and above a value. */
export function chooseLabels({ inline, trailing, row, column }: LabelsAround): Labelling {
  const inlineRole = roleIn(inline?.lines);
  if (inline && (inlineRole || !defersToHeading(inline))) {
    // German puts the verb last: "bis 1. Mai gültig".
    const role =
      isEnd(inlineRole) && means(termsIn(trailing), 'validity', 'expiry') ? 'end' : inlineRole;
    // A cell that says "until 1 May" takes its subject from the cell's own label.
    const owner =
      column?.close &&
      !row?.adjacent &&
      !inline.lines[0]?.passage.text.includes(':') &&
      /^[\p{Ll}\d]/u.test(trailing.passage.text)
        ? column
        : row;
    return { role, contested: isTwoLabels(inline), labels: owner ? [inline, owner] : [inline] };
  }

  const columnFirst = column?.close === true || (column?.adjacent === true && !row?.adjacent);
  const sides = (columnFirst ? [column, row] : [row, column]).filter((side) => side !== undefined);
  const [first, second] = sides.filter((side) => roleIn(side.lines));
  const role = roleIn(first?.lines);
  const disagree = second?.adjacent === true && isEnd(roleIn(second.lines)) !== isEnd(role);
  // A heading speaks for a cell further down or along only in a table, which has both headings.
  const isStray = first !== undefined && !first.adjacent && sides.length < 2 && !inline;
  const labels = new Set([inline, first, ...sides].filter((label) => label !== undefined));
  return { role, contested: disagree || isStray || isTwoLabels(first), labels: [...labels] };
}
