import { cuesIn, cuesOf, hasUnknownWords, type Caption } from './caption';
import type { Captions } from './captions';
import { means, type Cue } from './cues';
import { countLetters } from './letters';
import { sum } from './numbers';
import type { Excerpt } from './passages';

export type Role =
  | 'expiry'
  /** Labelled only "valid" or "until", which is most often the expiry. */
  | 'likelyExpiry'
  /** A day that the expiry has to follow: issue, examination, start of cover. */
  | 'beginning'
  | 'birth'
  | 'unrelated';

export interface Labelling {
  role: Role | undefined;
  /** Whether another label nearby says something else. */
  contested: boolean;
  /** The captions that speak of this date, the nearest first. */
  captions: Caption[];
}

/** "From" and "until" are short words that count only next to the date, or right after "valid". */
function directionIn(line: Excerpt): 'from' | 'until' | undefined {
  const cues = cuesIn(line);
  const { text } = line.passage;
  const leadsToDate = (cue: Cue) => {
    const skipped = cues.filter(
      (other) => other.start >= cue.end && means([other], 'filler', 'endOfMonth'),
    );
    const skippedLetters = new Map(
      skipped.map(({ start, end }) => [start, countLetters(text.slice(start, end))]),
    );
    return countLetters(text.slice(cue.end, line.end)) <= sum([...skippedLetters.values()]);
  };
  const followsValidity = (cue: Cue) =>
    cues.some(
      (other) =>
        other.meaning === 'validity' && cue.start >= other.end && cue.start - other.end <= 2,
    );
  const isWordOfItsOwn = (cue: Cue) => !line.passage.isProse && cue.end - cue.start > 3;
  const directions = cues.filter((cue) => means([cue], 'from', 'until') && cue.end - cue.start > 1);
  // The first of those that lead to the date: in "alle ore 24 del", "del" is no "from".
  const cue =
    directions.find(leadsToDate) ??
    directions.findLast((one) => followsValidity(one) || isWordOfItsOwn(one));
  return cue && (cue.meaning === 'from' ? 'from' : 'until');
}

function roleIn(caption: Caption | undefined): Role | undefined {
  if (!caption) return undefined;
  const cues = cuesOf(caption);
  const direction = caption.lines.map(directionIn).find(Boolean);
  if (means(cues, 'unrelated')) return 'unrelated';
  if (means(cues, 'next')) return means(cues, 'exam') ? 'likelyExpiry' : 'unrelated';
  const nearestFirst = caption.lines.flatMap((line) => cuesIn(line).reverse());
  const label = nearestFirst.find((cue) => means([cue], 'expiry', 'issue', 'birth'))?.meaning;
  if (label === 'expiry') return 'expiry';
  if (direction === 'until' && means(cues, 'validity')) return 'expiry';
  if (label) return label === 'birth' ? 'birth' : 'beginning';
  if (direction) return direction === 'from' ? 'beginning' : 'likelyExpiry';
  if (means(cues, 'validity')) return 'likelyExpiry';
  return means(cues, 'exam') ? 'beginning' : undefined;
}

export const isExpiryRole = (role: Role | undefined) =>
  role === 'expiry' || role === 'likelyExpiry';

function isTwoLabels(caption: Caption | undefined): boolean {
  const cues = cuesOf(caption);
  const isProse = caption?.lines[0]?.passage.isProse;
  return !isProse && means(cues, 'expiry') && means(cues, 'issue', 'birth');
}

/** "Bis 1. Mai gültig" ends a validity, and "bis 1. Mai zu zahlen" does not. */
function roleInSentence({ inline, trailing }: Captions): Role | undefined {
  const role = roleIn(inline);
  if (!trailing || !isExpiryRole(role)) return role;
  if (means(cuesIn(trailing), 'unrelated')) return 'unrelated';
  return means(cuesIn(trailing), 'validity', 'expiry') ? 'expiry' : role;
}

/** "Class 2:" and "on" leave it to a heading to say what their date is. "Innsbruck, on" does not. */
function defersToHeading(inline: Caption): boolean {
  const cues = cuesOf(inline);
  if (means(cues, 'class', 'lapl', 'tandem', 'otherRating', 'endOfMonth')) return true;
  return means(cues, 'filler') && !hasUnknownWords(inline);
}

/** Decides between the labels beside, before and above a date. */
export function labelDate({ inline, trailing, row, column }: Captions): Labelling {
  const ownRole = roleInSentence({ inline, trailing });
  if (inline && ownRole) {
    // A bare "until" takes its subject from the label to its left: "Premium   until 1 May".
    const isBare = cuesOf(inline).every((cue) => means([cue], 'from', 'until', 'filler'));
    const captions = isBare && row ? [inline, row] : [inline];
    const role = isBare && roleIn(row) === 'unrelated' ? 'unrelated' : ownRole;
    return { role, contested: isTwoLabels(inline), captions };
  }
  if (inline && !defersToHeading(inline)) {
    return { role: undefined, contested: false, captions: [inline] };
  }

  const columnFirst = column?.snug === true || (column?.adjacent === true && !row?.adjacent);
  const sides = (columnFirst ? [column, row] : [row, column]).filter((side) => side !== undefined);
  const [first, second] = sides.filter((side) => roleIn(side));
  const role = roleIn(first);
  const disagree = second?.adjacent === true && isExpiryRole(roleIn(second)) !== isExpiryRole(role);
  // A heading speaks for a cell further down or along only in a table, which has both headings.
  const isStray = first !== undefined && !first.adjacent && sides.length < 2 && !inline;
  return {
    role,
    contested: disagree || isStray || isTwoLabels(first),
    captions: inline ? [inline, ...sides] : sides,
  };
}
