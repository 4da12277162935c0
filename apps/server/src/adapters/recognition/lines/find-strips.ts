import { mean, sum, turned, type Point } from '@tandem/core/reading';
import type { Grid, Model } from '../models/runtime';
import type { Print } from '../print';
import { connectedRegions } from '../regions';
import { reversed, type Strip } from './strip';
import { closerView, drawView, placeInPicture, wholeView, type View } from './view';

const TEXT_PIXEL_CHANCE = 0.2;
const TEXT_REGION_CHANCE = 0.3;
const SMALLEST_REGION = 12;
/** The detector marks only the core of a line; this much margin brings back the whole letters. */
const MARGIN = 2;
/** Shorter than this many times its height, a region has no slope of its own to speak of. */
const ELONGATED = 3;

function centroid(points: readonly Point[]): Point {
  return { x: mean(points.map(({ x }) => x)), y: mean(points.map(({ y }) => y)) };
}

/** The direction in which the points spread most. */
function mainAxis(points: readonly Point[]): number {
  const centre = centroid(points);
  let [wide, diagonal] = [0, 0];
  for (const { x, y } of points) {
    wide += (x - centre.x) ** 2 - (y - centre.y) ** 2;
    diagonal += 2 * (x - centre.x) * (y - centre.y);
  }
  return Math.atan2(diagonal, wide) / 2;
}

function middleLine(points: readonly Point[], length: number, parts: number): Point[] {
  const groups = Array.from({ length: parts }, (): Point[] => []);
  for (const point of points) groups[Math.floor((point.x / length + 0.5) * parts)]?.push(point);
  return groups.filter((group) => group.length > 0).map(centroid);
}

function stripThrough(points: readonly Point[], angle: number, pixelSize: number): Strip {
  const level = points.map((point) => turned(point, -angle));
  const start = level.reduce((least, { x }) => Math.min(least, x), Infinity);
  const end = level.reduce((most, { x }) => Math.max(most, x), -Infinity);
  const middle = { x: (start + end) / 2, y: centroid(level).y };
  const length = end - start + pixelSize;
  // From the area, since the rectangle around a bent line is much taller than its letters.
  const height = (points.length * pixelSize ** 2) / length;
  const parts = Math.round(length / height / 8);
  const centred = level.map(({ x, y }) => ({ x: x - middle.x, y: y - middle.y }));
  const margin = (MARGIN * length * height) / (length + height);
  return {
    centre: turned(middle, angle),
    angle,
    length: length + margin,
    height: height + margin,
    bend: parts >= 2 ? middleLine(centred, length, parts + 1) : [],
  };
}

const isElongated = (strip: Strip) => strip.length > ELONGATED * strip.height;

/** The direction that the lines share, which may yet be upside down. */
function commonAngle(strips: readonly Strip[]): number {
  const pull = (part: (angle: number) => number) =>
    sum(strips.filter(isElongated).map((strip) => strip.length * part(2 * strip.angle)));
  return Math.atan2(pull(Math.sin), pull(Math.cos)) / 2;
}

function textRegions({ values: chances, shape: [, , , width = 1] }: Grid): Point[][] {
  const mask = new Uint8Array(chances.length);
  for (let cell = 0; cell < mask.length; cell++) {
    if ((chances[cell] ?? 0) >= TEXT_PIXEL_CHANCE) mask[cell] = 1;
  }
  const chanceAt = ({ x, y }: Point) => chances[y * width + x] ?? 0;
  return connectedRegions(mask, width).filter(
    (cells) => cells.length >= SMALLEST_REGION && mean(cells.map(chanceAt)) > TEXT_REGION_CHANCE,
  );
}

async function stripsInView(print: Print, view: View, detector: Model) {
  const pixelSize = 1 / view.scale;
  const found = textRegions(await detector(await drawView(print, view)))
    .map((cells) => cells.map((cell) => placeInPicture(view, cell)))
    .map((points) => ({ points, strip: stripThrough(points, mainAxis(points), pixelSize) }));
  const angle = commonAngle(found.map(({ strip }) => strip));
  const strips = found.map(({ points, strip }) => {
    if (!isElongated(strip)) return stripThrough(points, angle, pixelSize);
    const pointsBack = Math.cos(strip.angle - angle) < 0;
    return pointsBack ? reversed(strip) : strip;
  });
  return { strips, angle };
}

/** Finds the lines of text, all pointing the same way along `angle`. */
export async function findStrips(print: Print, detector: Model) {
  const firstLook = await stripsInView(print, wholeView(print), detector);
  const closer = closerView(print, firstLook.strips, firstLook.angle);
  return closer ? stripsInView(print, closer, detector) : firstLook;
}
