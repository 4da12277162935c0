import type { PhotoProblem } from '../../api/reading';
import { boxAround, grown, intersects } from '../geometry';
import { mean, median } from '../numbers';
import type { RecognisedLine, RecognisedPage } from './recognised-page';

const DARK = 0.36;
const BLURRED = 0.12;
const SOFT = 0.26;
export const CLEAR_TEXT = 0.93;
const CUT_LINES = 2;
/** A value may lie this many line heights beyond the last text that was read. */
const BEYOND_TEXT = { x: 6, y: 1.5 };

function hasGlareOnText({ lines, glare }: RecognisedPage): boolean {
  if (lines.length === 0) return false;
  const height = median(lines.map((line) => line.height));
  const text = boxAround(lines.flatMap((line) => line.characters));
  const area = grown(text, BEYOND_TEXT.x * height, BEYOND_TEXT.y * height);
  return glare.some((patch) => intersects(patch, area));
}

const runsOffFrame = ({ characters, height }: RecognisedLine, page: RecognisedPage) =>
  characters.length > 3 &&
  characters.some(({ x, y }) => Math.min(x, y, page.width - x, page.height - y) < height / 2);

const isSoft = (characters: RecognisedLine['characters']) =>
  characters.length > 4 && mean(characters.map(({ confidence }) => confidence)) < CLEAR_TEXT;

/** Whether a line of some length was hard to make out. */
export const hasSoftPrint = ({ lines }: RecognisedPage) => lines.some((l) => isSoft(l.characters));

const isBlurred = ({ lines, sharpness }: RecognisedPage) =>
  sharpness < BLURRED || (sharpness < SOFT && isSoft(lines.flatMap((line) => line.characters)));

/** What is wrong with the photo itself, the likeliest cause of a failed reading first. */
export function photoProblems(page: RecognisedPage): PhotoProblem[] {
  const found: [PhotoProblem, boolean][] = [
    ['glare', hasGlareOnText(page)],
    ['dark', page.brightness < DARK],
    ['blurry', isBlurred(page)],
    ['cutOff', page.lines.filter((line) => runsOffFrame(line, page)).length >= CUT_LINES],
  ];
  return found.flatMap(([problem, isPresent]) => (isPresent ? [problem] : []));
}
