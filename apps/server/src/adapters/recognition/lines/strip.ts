import { clamp, turned, type Point } from '@tandem/core/reading';
import type { Grid } from '../models/runtime';
import { levelAt, type Print } from '../print';

export const STRIP_HEIGHT = 48;

/** A line of text in the picture, which may slope and bend. */
export interface Strip {
  centre: Point;
  angle: number;
  length: number;
  height: number;
  /** The middle of the letters, left to right: x along the strip from its centre, y across it. */
  bend: Point[];
}

export function reversed(strip: Strip): Strip {
  const bend = strip.bend.map(({ x, y }) => ({ x: -x, y: -y })).reverse();
  return { ...strip, angle: strip.angle + Math.PI, bend };
}

function bendAt({ bend }: Strip, along: number): number {
  const next = bend.findIndex((point) => point.x > along);
  const index = next < 0 ? bend.length - 1 : Math.max(1, next);
  const [from, to] = [bend[index - 1], bend[index]];
  return from && to ? from.y + ((to.y - from.y) * (along - from.x)) / (to.x - from.x) : 0;
}

/** The place in the picture that lies `along` the strip from its centre and `across` its middle. */
export function pointOn(strip: Strip, along: number, across = 0): Point {
  const offset = turned({ x: along, y: across + bendAt(strip, along) }, strip.angle);
  return { x: strip.centre.x + offset.x, y: strip.centre.y + offset.y };
}

/** The strip as it lies once the picture is resized by `factor`. */
export function resized({ centre, angle, length, height, bend }: Strip, factor: number): Strip {
  const moved = ({ x, y }: Point) => ({ x: x * factor, y: y * factor });
  return {
    centre: moved(centre),
    angle,
    length: length * factor,
    height: height * factor,
    bend: bend.map(moved),
  };
}

/** The part of a strip between two positions, each from 0 to 1. */
export function partOf(strip: Strip, from: number, to: number): Strip {
  const along = ((from + to) / 2 - 0.5) * strip.length;
  const across = bendAt(strip, along);
  const bend = strip.bend.map(({ x, y }) => ({ x: x - along, y: y - across }));
  return { ...strip, centre: pointOn(strip, along), length: (to - from) * strip.length, bend };
}

/** The levels of ink and paper: all but the darkest and lightest hundredth lie between them. */
function levelRange(levels: Float32Array): [darkest: number, lightest: number] {
  const counts = new Uint32Array(256);
  for (let index = 0; index < levels.length; index++) {
    const level = (levels[index] ?? 0) | 0;
    counts[level] = (counts[level] ?? 0) + 1;
  }
  const ignored = levels.length / 100;
  let [darkest, lightest] = [0, 255];
  for (let seen = counts[0] ?? 0; seen < ignored;) seen += counts[++darkest] ?? 0;
  for (let seen = counts[255] ?? 0; seen < ignored;) seen += counts[--lightest] ?? 0;
  return [darkest, Math.max(lightest, darkest + 30)];
}

/** Lays a strip out straight, as the models want it: from -1 for ink to 1 for paper. */
export function cutStrip(print: Print, strip: Strip, width: number, height = STRIP_HEIGHT): Grid {
  const values = new Float32Array(height * width);
  const down = turned({ x: 0, y: strip.height / height }, strip.angle);
  for (let column = 0; column < width; column++) {
    const { x, y } = pointOn(strip, ((column + 0.5) / width - 0.5) * strip.length);
    for (let row = 0; row < height; row++) {
      const steps = row + 0.5 - height / 2;
      values[row * width + column] = levelAt(print, x + down.x * steps, y + down.y * steps);
    }
  }
  const [darkest, lightest] = levelRange(values);
  const scale = 2 / (lightest - darkest);
  for (let index = 0; index < values.length; index++) {
    values[index] = clamp(((values[index] ?? 0) - darkest) * scale - 1, -1, 1);
  }
  return { values, shape: [1, 1, height, width] };
}
