import { boxAround, centreOf, distance, turned, type Point } from '../geometry';
import { median, sum } from '../numbers';
import type { RecognisedLine } from './recognised-page';

/** Shorter than this many times its height, a line says little about the page's slope. */
const TELLING_LENGTH = 3;
const STRAY_ANGLE = 0.3;
/** Keeps a few lines that lie close together from bending the whole page. */
const STIFFNESS = 40 ** 2;

/**
 * Makes the function that moves a point of the photo to where it would be if every line of text
 * were level. Perspective fans the lines out and curl bends them, so one turn is not enough: the
 * slope that is left is fitted as `base + perX·x + perY·y`, with long lines counting most.
 */
export function pageLeveller(lines: readonly RecognisedLine[]): (point: Point) => Point {
  const chords = lines.flatMap(({ characters: [first, ...rest], angle, height }) => {
    const last = rest.at(-1);
    if (!first || !last || distance(first, last) <= TELLING_LENGTH * height) return [];
    return { ...centreOf(boxAround([first, last])), angle, weight: distance(first, last) ** 1.5 };
  });
  const tilt = median(chords.map(({ angle }) => angle));
  const samples = chords
    .filter(({ angle }) => Math.abs(angle - tilt) < STRAY_ANGLE)
    .map((chord) => ({ ...chord, ...turned(chord, -tilt), slope: Math.tan(chord.angle - tilt) }));
  const total = sum(samples.map(({ weight }) => weight)) || 1;
  const average = (value: (sample: (typeof samples)[number]) => number) =>
    sum(samples.map((sample) => sample.weight * value(sample))) / total;
  const [cx, cy, base] = [average((s) => s.x), average((s) => s.y), average((s) => s.slope)];
  const [xx, yy] = [
    average((s) => (s.x - cx) ** 2) + STIFFNESS,
    average((s) => (s.y - cy) ** 2) + STIFFNESS,
  ];
  const xy = average((s) => (s.x - cx) * (s.y - cy));
  const [xs, ys] = [average((s) => (s.x - cx) * s.slope), average((s) => (s.y - cy) * s.slope)];
  const perX = (xs * yy - ys * xy) / (xx * yy - xy ** 2);
  const perY = (ys - perX * xy) / yy;
  return (point) => {
    const { x, y } = turned(point, -tilt);
    return { x, y: y - (x - cx) * (base + (perX * (x - cx)) / 2 + perY * (y - cy)) };
  };
}
