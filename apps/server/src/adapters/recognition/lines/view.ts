import { boxAround, grown, median, turned, type Box, type Point } from '@tandem/core/reading';
import type { Grid } from '../models/models';
import { editPicture, sampleColour, toPicture, type Picture } from '../picture';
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

export function wholeView({ width, height }: Picture): View {
  return viewOf({ x: 0, y: 0, width, height }, 0, 2);
}

/** A level view that is filled with the text, if that is worth a second look. */
export function closerView(
  picture: Picture,
  strips: readonly Strip[],
  angle: number,
): View | undefined {
  if (strips.length === 0) return undefined;
  const ends = strips.flatMap((strip) =>
    [-0.5, 0.5].map((end) => pointOn(strip, end * strip.length)),
  );
  const margin = SURROUNDINGS * Math.max(picture.width, picture.height);
  const area = grown(boxAround(ends.map((end) => turned(end, -angle))), margin, margin);
  const lineHeight = median(strips.map(({ height }) => height));
  const { scale } = wholeView(picture);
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

/** Beyond the edge, the edge repeats. */
function copyPlanes(source: Picture, values: Float32Array, width: number, height: number) {
  for (let channel = 0; channel < 3; channel++) {
    for (let row = 0; row < height; row++) {
      const from = 3 * Math.min(row, source.height - 1) * source.width + channel;
      const to = ((2 - channel) * height + row) * width;
      for (let column = 0; column < width; column++) {
        values[to + column] = source.pixels[from + 3 * Math.min(column, source.width - 1)] ?? 0;
      }
    }
  }
}

function samplePlanes(
  source: Picture,
  view: View,
  values: Float32Array,
  width: number,
  height: number,
) {
  const plane = width * height;
  const across = turned({ x: 1, y: 0 }, view.angle);
  for (let row = 0; row < height; row++) {
    const start = turned(
      { x: view.area.x * view.scale, y: view.area.y * view.scale + row },
      view.angle,
    );
    for (let column = 0; column < width; column++) {
      const red = 2 * plane + row * width + column;
      sampleColour(
        source,
        start.x + across.x * column,
        start.y + across.y * column,
        values,
        red,
        -plane,
      );
    }
  }
}

/** The detector overlooks the print of a dark photo, so its lightest part is shown as white. */
function whiteOf({ pixels }: Picture): number {
  let lightest = DARKEST_WHITE;
  for (let at = 0; at < pixels.length; at += 101) lightest = Math.max(lightest, pixels[at] ?? 0);
  return lightest;
}

/** Draws the view as the detector wants it: blue, green and red planes from -1 to 1. */
export async function drawView(picture: Picture, view: View): Promise<Grid> {
  const scaled = (side: number) => Math.max(1, Math.round(side * view.scale));
  const source = await toPicture(
    editPicture(picture).resize(scaled(picture.width), scaled(picture.height), { fit: 'fill' }),
  );
  const padded = (side: number) => Math.ceil(scaled(side) / SIDE_STEP) * SIDE_STEP;
  const [width, height] = [padded(view.area.width), padded(view.area.height)];
  const values = new Float32Array(3 * width * height);
  const isWhole = view.angle === 0 && view.area.x === 0 && view.area.y === 0;
  if (isWhole) copyPlanes(source, values, width, height);
  else samplePlanes(source, view, values, width, height);
  const gain = 2 / whiteOf(source);
  for (let index = 0; index < values.length; index++)
    values[index] = Math.min(1, (values[index] ?? 0) * gain - 1);
  return { values, shape: [1, 3, height, width] };
}
