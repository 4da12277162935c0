import { boxAround, grown, median, turned, type Box, type Point } from '@tandem/core/reading';
import type { Grid } from '../models/runtime';
import { levelAt, resizePrint, type Print } from '../print';
import { pointOn, type Strip } from './strip';

/** The detector's time and memory grow with the pixels that it is shown. */
const PIXEL_BUDGET = 960 * 720;
const LONGEST_SIDE = 1600;
const SIDE_STEP = 32;
const DARKEST_WHITE = 60;
/** The detector breaks lines apart when they slope more than this, or are lower than this. */
const STEEP = 0.14;
const LOW_LINE = 13;
const COMFORTABLE_LINE = 22;
/** Text that the first look missed may lie this share of the picture beyond the rest. */
const SURROUNDINGS = 0.1;

/** A part of the picture as the detector is shown it: turned back by `angle`, then scaled. */
export interface View {
  angle: number;
  area: Box;
  scale: number;
}

function viewOf(area: Box, angle: number, largestScale: number): View {
  const affordable = Math.sqrt(PIXEL_BUDGET / (area.width * area.height));
  const scale = Math.min(
    largestScale,
    affordable,
    LONGEST_SIDE / Math.max(area.width, area.height),
  );
  return { angle, area, scale };
}

export function wholeView({ width, height }: Print): View {
  return viewOf({ x: 0, y: 0, width, height }, 0, 2);
}

/** A level view that is filled with the text, if that is worth a second look. */
export function closerView(
  print: Print,
  strips: readonly Strip[],
  angle: number,
): View | undefined {
  if (strips.length === 0) return undefined;
  const ends = strips.flatMap((strip) =>
    [-0.5, 0.5].map((end) => pointOn(strip, end * strip.length)),
  );
  const margin = SURROUNDINGS * Math.max(print.width, print.height);
  const area = grown(boxAround(ends.map((end) => turned(end, -angle))), margin, margin);
  const lineHeight = median(strips.map(({ height }) => height));
  const { scale } = wholeView(print);
  const view = viewOf(area, angle, Math.max(scale, COMFORTABLE_LINE / lineHeight));
  const showsMore = lineHeight * scale < LOW_LINE && view.scale > 1.2 * scale;
  return Math.abs(Math.sin(angle)) > STEEP || showsMore ? view : undefined;
}

/** Where a cell of the view lies in the picture. */
export function placeInPicture({ angle, area, scale }: View, cell: Point): Point {
  return turned(
    { x: area.x + (cell.x + 0.5) / scale - 0.5, y: area.y + (cell.y + 0.5) / scale - 0.5 },
    angle,
  );
}

/** The detector overlooks the print of a dark photo, so its lightest part is shown as white. */
function whiteOf({ levels }: Print): number {
  let lightest = DARKEST_WHITE;
  for (let at = 0; at < levels.length; at += 31) lightest = Math.max(lightest, levels[at] ?? 0);
  return lightest;
}

/** Draws the view as the detector wants it: from -1 for black to 1 for white. */
export async function drawView(print: Print, { angle, area, scale }: View): Promise<Grid> {
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  const source = await resizePrint(print, scaled(print.width), scaled(print.height));
  const padded = (side: number) => Math.ceil(scaled(side) / SIDE_STEP) * SIDE_STEP;
  const [width, height] = [padded(area.width), padded(area.height)];
  const values = new Float32Array(width * height);
  const gain = 2 / whiteOf(source);
  const across = turned({ x: 1, y: 0 }, angle);
  for (let row = 0; row < height; row++) {
    const { x, y } = turned({ x: area.x * scale, y: area.y * scale + row }, angle);
    for (let column = 0; column < width; column++) {
      const level = levelAt(source, x + across.x * column, y + across.y * column);
      values[row * width + column] = Math.min(1, level * gain - 1);
    }
  }
  return { values, shape: [1, 1, height, width] };
}
