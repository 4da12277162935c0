import type { Label } from '../labels/find-labels';
import type { Excerpt } from '../text/passages';
import { means, termsMeaning } from '../text/terms';

/** Besides Class 2, the most useful to a tandem pilot first. */
export const MEDICAL_CLASSES = ['LAPL', 'Class 1', 'Class 1, single pilot', 'Class 3'] as const;
type MedicalClass = 'Class 2' | (typeof MEDICAL_CLASSES)[number];

const NUMBERED = ['Class 1', 'Class 2', 'Class 3'] as const;
const NUMBER_AFTER = /^[a-z]?[ .:]{0,2}([123]|(?:I{1,3}|l)(?!\p{L}))(?: ?[/,+&] ?([23])(?!\d))?/u;
const NUMBER_BEFORE = /(?<![\p{L}\d])([123]|I{1,3})(?:\.|st|nd|rd|a|e|°)? ?$/u;

export function classesIn({ passage: { text }, terms, start, end }: Excerpt): MedicalClass[] {
  const numerals = termsMeaning(terms, 'class').flatMap((term) => {
    const [after, before] = [text.slice(term.end, end), text.slice(start, term.start)];
    return (NUMBER_AFTER.exec(after) ?? NUMBER_BEFORE.exec(before))?.slice(1).filter(Boolean) ?? [];
  });
  // A table may have a column headed "Class" with nothing but the numbers in it.
  const numbers = (/^[12]$/.test(text) ? [text] : numerals).map((one) => Number(one) || one.length);
  const classes = NUMBERED.filter((_, index) => numbers.includes(index + 1));
  return means(terms, 'lapl') ? [...classes, 'LAPL'] : classes;
}

/** "CLASS 2 MEDICAL CERTIFICATE" may stand level with any date of the next panel. */
const isTitle = ({ terms, passage }: Excerpt) =>
  means(terms, 'medical') && !passage.dates[0] && !means(terms, 'expiry', 'validity', 'until');

/** The class that a date's labels name. A list of every class held names none. */
export function classOf(labels: readonly Label[]): MedicalClass | undefined {
  for (const { lines, terms } of labels) {
    const named = lines.filter((line) => !isTitle(line)).map(classesIn);
    const classes = named.find(({ length }) => length > 0) ?? [];
    if (means(terms, 'singlePilot') && classes.every((one) => one === 'Class 1'))
      return 'Class 1, single pilot';
    if (classes.length === 1 || classes.join() === 'Class 2,LAPL') return classes[0];
  }
  return undefined;
}
