import { distance, turned, type Point } from '../geometry';
import { median, sum } from '../numbers';
import type { RecognisedLine } from './recognised-page';

/** Shorter than this many times its height, a line says little about the page's slope. */
const TELLING_LENGTH = 3;
const STRAY_ANGLE = 0.3;
const FITTING_ROUNDS = 12;
/** Keeps a few lines that lie close together from bending the whole page. */
const STIFFNESS = 40 ** 2;

interface SlopeSample extends Point {
  slope: number;
  weight: number;
}

function chordOf({ characters, angle, height }: RecognisedLine) {
  const [first, last] = [characters[0], characters.at(-1)];
  if (!first || !last || distance(first, last) <= TELLING_LENGTH * height) return [];
  const middle = { x: (first.x + last.x) / 2, y: (first.y + last.y) / 2 };
  return [{ middle, angle, length: distance(first, last) }];
}

/** Fits `slope = base + perX·x + perY·y` by weighted least squares, about the samples' centre. */
function fitSlopes(samples: readonly SlopeSample[]) {
  const total = sum(samples.map(({ weight }) => weight)) || 1;
  const average = (value: (sample: SlopeSample) => number) =>
    sum(samples.map((sample) => sample.weight * value(sample))) / total;
  const centre = { x: average(({ x }) => x), y: average(({ y }) => y) };
  const base = average(({ slope }) => slope);
  const rate = { x: 0, y: 0 };
  const slopeAt = ({ x, y }: Point) => base + rate.x * (x - centre.x) + rate.y * (y - centre.y);
  for (let round = 0; round < FITTING_ROUNDS; round++) {
    for (const axis of ['x', 'y'] as const) {
      const offset = (sample: Point) => sample[axis] - centre[axis];
      const pull = average((sample) => offset(sample) * (sample.slope - slopeAt(sample)));
      rate[axis] += (pull - STIFFNESS * rate[axis]) / (average((s) => offset(s) ** 2) + STIFFNESS);
    }
  }
  return { centre, slopeAt };
}

/**
 * Makes the function that moves a point of the photo to where it would be if every line of text
 * were level. Perspective fans the lines out and curl bends them, so one turn is not enough.
 */
export function pageLeveller(lines: readonly RecognisedLine[]): (point: Point) => Point {
  const chords = lines.flatMap(chordOf);
  const tilt = median(chords.map(({ angle }) => angle));
  const { centre, slopeAt } = fitSlopes(
    chords
      .filter(({ angle }) => Math.abs(angle - tilt) < STRAY_ANGLE)
      .map(({ middle, angle, length }) => ({
        ...turned(middle, -tilt),
        slope: Math.tan(angle - tilt),
        weight: length ** 1.5,
      })),
  );
  return (point) => {
    const { x, y } = turned(point, -tilt);
    return { x, y: y - (x - centre.x) * slopeAt({ x: (x + centre.x) / 2, y }) };
  };
}
