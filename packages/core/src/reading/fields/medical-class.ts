import { termsIn, type Label } from '../labels/label';
import { means } from '../text/terms';
import type { Excerpt } from '../text/passages';

export type MedicalClass = 'Class 2' | 'LAPL' | 'Class 1' | 'Class 1, single pilot' | 'Class 3';

const NUMBER_AFTER =
  /^[a-z]?[ .:]{0,2}(?<first>[123]|I{1,3}(?!\p{L})|l(?!\p{L}))(?: ?[/,+&] ?(?<second>[23])(?!\d))?/u;
const NUMBER_BEFORE = /(?<![\p{L}\d])(?<first>[123]|I{1,3})(?:\.|st|nd|rd|a|e|°)? ?$/u;

function classNumbered(numeral: string | undefined): MedicalClass[] {
  if (numeral === undefined) return [];
  const number = Number(numeral) || numeral.length;
  return [number === 1 ? 'Class 1' : number === 2 ? 'Class 2' : 'Class 3'];
}

export function classesIn(line: Excerpt): MedicalClass[] {
  const { text } = line.passage;
  // A table may have a column headed "Class" with nothing but the numbers in it.
  if (/^[12]$/.test(text)) return classNumbered(text);
  const classes = termsIn(line).flatMap((term): MedicalClass[] => {
    if (term.meaning === 'lapl') return ['LAPL'];
    if (term.meaning !== 'class') return [];
    const numerals =
      NUMBER_AFTER.exec(text.slice(term.end, line.end)) ??
      NUMBER_BEFORE.exec(text.slice(line.start, term.start));
    return [numerals?.groups?.first, numerals?.groups?.second].flatMap(classNumbered);
  });
  return [...new Set(classes)];
}

/** "CLASS 2 MEDICAL CERTIFICATE" may stand level with any date of the next panel. */
function isTitle(line: Excerpt): boolean {
  const terms = termsIn(line);
  const isLabel = line.passage.dates.length > 0 || means(terms, 'expiry', 'validity', 'until');
  return means(terms, 'medical') && means(terms, 'certificate') && !isLabel;
}

/** The class that a date's labels name. A list of every class held names none. */
export function classOf(labels: readonly Label[]): MedicalClass | undefined {
  for (const { lines } of labels) {
    const classes =
      lines
        .filter((line) => !isTitle(line))
        .map(classesIn)
        .find(({ length }) => length > 0) ?? [];
    const isSinglePilot = means(lines.flatMap(termsIn), 'singlePilot');
    if (isSinglePilot && classes.every((one) => one === 'Class 1')) return 'Class 1, single pilot';
    if (classes.length === 1) return classes[0];
    if (classes.length === 2 && classes.includes('Class 2') && classes.includes('LAPL'))
      return 'Class 2';
  }
  return undefined;
}
