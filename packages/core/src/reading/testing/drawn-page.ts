import type { Box } from '../geometry';
import type { RecognisedLine, RecognisedPage } from '../page/recognised-page';

const LETTER = 12;
const LINE = 28;
const ROW = 34;
const MARGIN = 150;

interface Options {
  /** Radians by which the lines fan out from top to bottom, as under perspective. */
  fan?: number;
  /** Text whose characters were read with little confidence. */
  faint?: string;
  /** Text that has a thumb at its start. */
  covered?: string;
  /** Pixels from one row to the next. */
  rowStep?: number;
}

/**
 * What recognition would give for a page drawn as text. Two spaces part one line from the next
 * in its row, and a run of `░` is glare.
 */
export function drawnPage(
  drawing: string,
  { fan = 0, faint, covered, rowStep = ROW }: Options = {},
): RecognisedPage {
  const rows = drawing.split('\n');
  const lines: RecognisedLine[] = [];
  const glare: Box[] = [];
  rows.forEach((row, rowIndex) => {
    const angle = fan * (rowIndex / rows.length - 0.5);
    const place = (column: number) => ({
      x: MARGIN + column * LETTER,
      y: MARGIN + rowIndex * rowStep + column * LETTER * Math.tan(angle),
    });
    for (const { 0: text, index } of row.matchAll(/░+|[^ ░]+(?: [^ ░]+)*/g)) {
      if (text.startsWith('░')) {
        const { x, y } = place(index);
        glare.push({ x, y: y - LINE / 4, width: text.length * LETTER, height: LINE / 2 });
        continue;
      }
      const confidence = faint && text.includes(faint) ? 0.7 : 0.99;
      const characters = [...text].map((character, at) => ({
        text: character,
        confidence,
        ...place(index + at),
      }));
      lines.push({
        characters,
        height: LINE,
        angle,
        coveredStart: text === covered,
        coveredEnd: false,
      });
    }
  });
  return { width: 1800, height: 1400, lines, glare, brightness: 0.9, sharpness: 0.5 };
}
