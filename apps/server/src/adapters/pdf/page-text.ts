import {
  distance,
  type Point,
  type RecognisedLine,
  type RecognisedPage,
} from '@tandem/core/reading';
import { withMemory, type PdfPage } from './open-pdf';

/** With fewer letters, a page is a scan with a stamp such as "Scanned with…" on it. */
const FEWEST_LETTERS = 50;
/** These bound the time that a page of small print can take. */
const MOST_CHARACTERS = 10_000;
const MOST_LINES = 300;
/** A scanner hides its own reading behind the picture, mistakes included. Ours is used instead. */
const INVISIBLE = 3;
// In font sizes.
const WORD_GAP = 0.15;
const CELL_GAP = 0.8;
const BASELINE_TO_MIDDLE = 0.33;
const LINE_HEIGHT = 1.3;

interface Letter {
  text: string;
  left: number;
  right: number;
  baseline: number;
  size: number;
}

/** Text positions ignore the page's turn and crop. Makes the function that applies both. */
function pixelMapper({ pdfium, handle, width, height }: PdfPage, scratch: number) {
  const FAR = 10_000;
  const pixelAt = (x: number, y: number) => {
    pdfium.FPDF_PageToDevice(handle, 0, 0, width, height, 0, x, y, scratch, scratch + 4);
    const { pdfium: memory } = pdfium;
    return { x: memory.getValue(scratch, 'i32'), y: memory.getValue(scratch + 4, 'i32') };
  };
  const [origin, across, up] = [pixelAt(0, 0), pixelAt(FAR, 0), pixelAt(0, FAR)];
  const along = (axis: keyof Point, x: number, y: number) =>
    origin[axis] + ((across[axis] - origin[axis]) * x + (up[axis] - origin[axis]) * y) / FAR;
  return (x: number, y: number): Point => ({ x: along('x', x, y), y: along('y', x, y) });
}

/** The letters that show on the page and run level, which leaves out watermarks. */
function lettersOn(page: PdfPage, text: number, scratch: number): Letter[] {
  const { pdfium } = page;
  const toPixels = pixelMapper(page, scratch);
  const float = (index: number) => pdfium.pdfium.getValue(scratch + 4 * index, 'float');
  const double = (index: number) => pdfium.pdfium.getValue(scratch + 8 * index, 'double');
  const count = Math.min(pdfium.FPDFText_CountChars(text), MOST_CHARACTERS);

  return Array.from({ length: count }, (_, index) => index).flatMap((index) => {
    const character = String.fromCharCode(pdfium.FPDFText_GetUnicode(text, index));
    const object = pdfium.FPDFText_GetTextObject(text, index);
    const isHidden = !object || pdfium.FPDFTextObj_GetTextRenderMode(object) === INVISIBLE;
    if (isHidden || /[\s\p{C}\p{M}]/u.test(character)) return [];

    pdfium.FPDFText_GetMatrix(text, index, scratch);
    const [zero, ahead, above] = [
      toPixels(0, 0),
      toPixels(float(0), float(1)),
      toPixels(float(2), float(3)),
    ];
    if (Math.abs(Math.atan2(ahead.y - zero.y, ahead.x - zero.x)) > 0.1) return [];
    const size = Math.abs(pdfium.FPDFText_GetFontSize(text, index)) * distance(zero, above);

    pdfium.FPDFText_GetLooseCharBox(text, index, scratch);
    const edges = [toPixels(float(0), float(1)).x, toPixels(float(2), float(3)).x];
    pdfium.FPDFText_GetCharOrigin(text, index, scratch, scratch + 8);
    const { x, y: baseline } = toPixels(double(0), double(1));
    if (!(size > 0 && x >= 0 && x <= page.width && baseline >= 0 && baseline <= page.height))
      return [];
    return { text: character, left: x, right: Math.max(...edges), baseline, size };
  });
}

function toLines(letters: readonly Letter[]): RecognisedLine[] {
  const lines: RecognisedLine[] = [];
  let last: Letter | undefined;
  for (const letter of letters) {
    const { text, left, right, baseline, size } = letter;
    const y = baseline - BASELINE_TO_MIDDLE * size;
    const character = { text, confidence: 1, x: (left + right) / 2, y };
    const line = lines.at(-1);
    const em = Math.max(size, last?.size ?? 0);
    const gap =
      last && Math.abs(baseline - last.baseline) < 0.6 * em ? left - last.right : Infinity;
    if (line && Math.abs(gap) < CELL_GAP * em) {
      if (gap > WORD_GAP * em) line.characters.push({ ...character, text: ' ', x: left - gap / 2 });
      line.characters.push(character);
    } else {
      const height = LINE_HEIGHT * size;
      lines.push({
        characters: [character],
        height,
        angle: 0,
        coveredStart: false,
        coveredEnd: false,
      });
    }
    last = letter;
  }
  return lines.slice(0, MOST_LINES);
}

/** The page's own text, as if it had been recognised without a fault. Nothing for a scan. */
export function pageText(page: PdfPage): RecognisedPage | undefined {
  const { pdfium, handle, width, height } = page;
  const text = pdfium.FPDFText_LoadPage(handle);
  const letters = withMemory(pdfium, 24, (scratch) => lettersOn(page, text, scratch));
  pdfium.FPDFText_ClosePage(text);
  if (letters.length < FEWEST_LETTERS) return undefined;
  return { width, height, lines: toLines(letters), glare: [], brightness: 1, sharpness: 1 };
}
