import { termsIn, termsOf, type Label } from './label';
import { labelAbove, labelBelow, TALL_HEADING_GAP } from './column-label';
import { means } from '../text/terms';
import { countLetters } from '../text/letters';
import { isAligned, isWording, leftOf, nextRight, riseBetween } from './neighbours';
import { boxOnPage, type Excerpt, type Passage } from '../text/passages';
import { rowLabel } from './row-label';

export interface LabelsAround {
  /** Before the value, in its own line or sentence. */
  inline?: Label;
  /** A bracket or the few words after the value, where German puts the verb. */
  trailing: Excerpt;
  row?: Label;
  column?: Label;
}

const SENTENCE_REACH = 110;
const TRAILING_WORDS = /^ ?\([^)]*|^[ ,]*(?:\p{Ll}{1,3} )?\p{Ll}+/u;

/** Where the sentence that reaches `end` begins. Short words before a dot are abbreviations. */
export function sentenceStart(text: string, end: number): number {
  const stops = [
    ...text
      .slice(0, end)
      .matchAll(/(?:\p{L}{3}[\p{L}0]|\d\d|\))[.!] ?(?=\p{Lu}[\p{Ll}' ]|[1l]l )|; /gu),
  ];
  const last = stops.at(-1);
  return last ? last.index + last[0].length : 0;
}

function inlineLabel({ passage, start: end }: Excerpt, notBefore: number): Label | undefined {
  const earlierDate = passage.dates.findLast((date) => date.end <= end);
  const sentence = passage.isProse ? sentenceStart(passage.text, end) : 0;
  const start = Math.max(notBefore, earlierDate?.end ?? 0, sentence, end - SENTENCE_REACH);
  const line = { passage, start, end };
  const hasWords = countLetters(passage.text.slice(start, end)) >= 3 || termsIn(line).length > 0;
  return hasWords ? { side: 'inline', lines: [line], adjacent: true, close: true } : undefined;
}

function trailingWords({ passage, end: start }: Excerpt): Excerpt {
  const words = TRAILING_WORDS.exec(passage.text.slice(start))?.[0] ?? '';
  return { passage, start, end: start + words.length };
}

/** In a list of "label: value" rows, the words above a value are only the previous row's value. */
function isValueOfRowAbove(column: Label, row: Label, passages: readonly Passage[]) {
  const [above, label] = [column.lines[0]?.passage, row.lines[0]?.passage];
  if (!above || !label || above.text.endsWith(':')) return false;
  return leftOf(above.box, passages).some(
    (other) => other.text.endsWith(':') && isAligned(other.box, label.box),
  );
}

/** A title or heading that begins over the rows' labels is not the heading of their values' column. */
function spansRows(column: Label, row: Label): boolean {
  const [above, label] = [column.lines[0]?.passage, row.lines[0]?.passage];
  return (
    row.adjacent &&
    above !== undefined &&
    label !== undefined &&
    above.box.x < label.box.x + label.lineHeight &&
    !means(above.terms, 'expiry', 'validity')
  );
}

/** A label beyond other values heads the row only if those values stand under headings as well. */
function isOneTable(row: Label, column: Label, passages: readonly Passage[]): boolean {
  const [label, heading] = [row.lines[0]?.passage, column.lines[0]?.passage];
  if (!label || !heading || termsOf(column).length === 0) return true;
  const firstCell = nextRight(label.box, passages);
  const itsHeading = firstCell && labelAbove(firstCell.box, passages)?.lines[0]?.passage;
  const isLevel =
    itsHeading && riseBetween(itsHeading.box, heading.box) < TALL_HEADING_GAP * heading.lineHeight;
  return !means(termsOf(row), 'birth') && (isLevel === true || !column.adjacent);
}

/** A heading over a list, such as "Expiry date for", ends the reach of an earlier date's label. */
function isAboveOwnHeading(column: Label, row: Label, passages: readonly Passage[]): boolean {
  const [above, label] = [column.lines.at(-1)?.passage, row.lines[0]?.passage];
  if (!above || !label || column.close) return false;
  const isBetween = ({ box }: Passage, lower: Passage) =>
    box.y > above.box.y - box.height / 2 && box.y < lower.box.y;
  const dates = passages.filter(({ dates, box }) => dates.length > 0 && box.x > label.box.x);
  return passages
    .filter((passage) => isBetween(passage, label) && isAligned(passage.box, label.box))
    .filter((passage) => isWording(passage) && means(passage.terms, 'expiry'))
    .filter(({ box }) => dates.every((date) => riseBetween(date.box, box) > box.height / 2))
    .some((heading) => dates.some((date) => isBetween(date, heading)));
}

function labelsAround(
  value: Excerpt,
  passages: readonly Passage[],
  hasInline: boolean,
): Pick<LabelsAround, 'row' | 'column'> {
  const others = passages.filter((passage) => passage !== value.passage);
  // The heading of "24:00 on 1 May" stands over the start of the cell, and not over its date.
  const box = hasInline && value.passage.dates.length === 1 ? value.passage.box : boxOnPage(value);
  const row = rowLabel(value.passage.box, others);
  const below =
    (row?.adjacent && termsOf(row).length > 0) || hasInline ? undefined : labelBelow(box, others);
  const column = below ?? labelAbove(box, passages);
  if (!row || !column) return { row, column };
  if (
    isValueOfRowAbove(column, row, passages) ||
    spansRows(column, row) ||
    isAboveOwnHeading(column, row, passages)
  ) {
    return { row };
  }
  return row.adjacent || isOneTable(row, column, passages) ? { row, column } : { column };
}

/** Finds what may label a value, by where things stand on the page and not by reading order. */
export function findLabels(
  value: Excerpt,
  passages: readonly Passage[],
  notBefore = 0,
): LabelsAround {
  const inline = inlineLabel(value, notBefore);
  const around = value.passage.isProse ? {} : labelsAround(value, passages, Boolean(inline));
  return { inline, trailing: trailingWords(value), ...around };
}
