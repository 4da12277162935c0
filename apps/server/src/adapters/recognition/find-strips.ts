import { mean, sum, turned, type Point } from '@tandem/core/reading';
import type { Grid, Model } from './models';
import { editPicture, toPicture, type Picture } from './picture';
import { connectedRegions } from './regions';
import { reversed, type Strip } from './strip';

const DETECTOR_SIDE = 960;
const DETECTOR_STEP = 32;
const TEXT_PIXEL_CHANCE = 0.3;
const TEXT_REGION_CHANCE = 0.55;
const SMALLEST_REGION = 12;
/** The detector marks only the core of a line; this much margin brings back the whole letters. */
const MARGIN = 1.7;
/** Shorter than this many times its height, a region has no slope of its own to speak of. */
const ELONGATED = 3;

async function detectorInput(picture: Picture): Promise<Grid> {
  const scale = DETECTOR_SIDE / Math.max(picture.width, picture.height);
  const fit = (side: number) =>
    Math.max(1, Math.round((side * scale) / DETECTOR_STEP)) * DETECTOR_STEP;
  const { pixels, width, height } = await toPicture(
    editPicture(picture).resize(fit(picture.width), fit(picture.height), { fit: 'fill' }),
  );
  const plane = width * height;
  const values = new Float32Array(3 * plane);
  for (let pixel = 0; pixel < plane; pixel++) {
    for (let channel = 0; channel < 3; channel++) {
      values[(2 - channel) * plane + pixel] = (pixels[pixel * 3 + channel] ?? 0) / 127.5 - 1;
    }
  }
  return { values, shape: [1, 3, height, width] };
}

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

/** Finds the lines of text, all pointing the same way along `angle`. */
export async function findStrips(picture: Picture, detector: Model) {
  const { values: chances, shape } = await detector(await detectorInput(picture));
  const [, , height = 1, width = 1] = shape;
  const [scaleX, scaleY] = [picture.width / width, picture.height / height];
  const pixelSize = Math.sqrt(scaleX * scaleY);
  const mask = new Uint8Array(chances.length);
  for (let cell = 0; cell < mask.length; cell++) {
    if ((chances[cell] ?? 0) >= TEXT_PIXEL_CHANCE) mask[cell] = 1;
  }
  const found = connectedRegions(mask, width)
    .filter((cells) => cells.length >= SMALLEST_REGION)
    .filter(
      (cells) => mean(cells.map(({ x, y }) => chances[y * width + x] ?? 0)) > TEXT_REGION_CHANCE,
    )
    .map((cells) =>
      cells.map(({ x, y }) => ({ x: (x + 0.5) * scaleX - 0.5, y: (y + 0.5) * scaleY - 0.5 })),
    )
    .map((points) => ({ points, strip: stripThrough(points, mainAxis(points), pixelSize) }));
  const angle = commonAngle(found.map(({ strip }) => strip));
  const strips = found.map(({ points, strip }) => {
    if (!isElongated(strip)) return stripThrough(points, angle, pixelSize);
    const pointsBack = Math.cos(strip.angle - angle) < 0;
    return pointsBack ? reversed(strip) : strip;
  });
  return { strips, angle };
}
