import {
  boxAround,
  grown,
  mean,
  median,
  quantile,
  type Box,
  type Point,
} from '@tandem/core/reading';
import { sampleColour, type Picture } from '../picture';
import { connectedRegions } from '../regions';
import { pointOn, type Strip } from '../lines/strip';

const BURNT_OUT = 250;
/** On paper as white as this, as in a flatbed scan, a reflection cannot be told from the page. */
const WHITE_PAPER = 246;
const SMALLEST_GLARE = 12;
/** Difference from the paper, in levels of one colour channel, that shows something lies on it. */
const FOREIGN_COLOUR = 40;
const EVEN_LIGHT = 1.06;
const DEEPEST_SHADOW = 0.5;

function greyLevels({ pixels, width, height }: Picture): Uint8Array {
  const grey = new Uint8Array(width * height);
  for (let pixel = 0; pixel < grey.length; pixel++) {
    const [red, green, blue] = [pixels[pixel * 3], pixels[pixel * 3 + 1], pixels[pixel * 3 + 2]];
    grey[pixel] = ((red ?? 0) + 2 * (green ?? 0) + (blue ?? 0)) / 4;
  }
  return grey;
}

/** The level that only `share` of the levels exceed. */
function topLevel(levels: Uint8Array, share: number): number {
  const counts = new Uint32Array(256);
  for (const level of levels) counts[level] = (counts[level] ?? 0) + 1;
  let level = 255;
  for (let seen = counts[255] ?? 0; seen < share * levels.length;) seen += counts[--level] ?? 0;
  return level;
}

function steepestStep(grey: Uint8Array, stride: number): number {
  const steps = new Uint8Array(Math.max(0, grey.length - stride));
  for (let pixel = 0; pixel < steps.length; pixel++) {
    steps[pixel] = Math.abs((grey[pixel] ?? 0) - (grey[pixel + stride] ?? 0));
  }
  return topLevel(steps, 0.004);
}

export function measureLight(picture: Picture) {
  const grey = greyLevels(picture);
  const lightest = topLevel(grey, 0.005);
  const steepest = Math.min(steepestStep(grey, 1), steepestStep(grey, picture.width));
  return { brightness: lightest / 255, sharpness: Math.min(1, steepest / Math.max(1, lightest)) };
}

function medianColour(picture: Picture, points: readonly Point[]): number[] {
  const colours = points.map(({ x, y }) => {
    const colour = new Float32Array(3);
    sampleColour(picture, x, y, colour);
    return colour;
  });
  return [0, 1, 2].map((channel) => median(colours.map((colour) => colour[channel] ?? 0)));
}

/** The ground colour of a stretch of the strip: ink covers less than half of it. */
function groundColour(picture: Picture, strip: Strip, from: number, to: number): number[] {
  const points = [0.1, 0.3, 0.5, 0.7, 0.9].flatMap((along) =>
    [-0.42, -0.3, 0, 0.3, 0.42].map((across) =>
      pointOn(strip, from + (to - from) * along, across * strip.height),
    ),
  );
  return medianColour(picture, points);
}

/** Whether the paper gives way to something else right beside one end of the text. */
export function isEndCovered(picture: Picture, strip: Strip, end: -1 | 1): boolean {
  const at = (heights: number) => end * (strip.length / 2 + heights * strip.height);
  const paper = groundColour(picture, strip, at(-2.5), at(-0.7));
  const beside = groundColour(picture, strip, at(-0.2), at(0.3));
  const light = paper.map((level, channel) => (beside[channel] ?? 0) / Math.max(1, level));
  const [least, most] = [Math.min(...light), Math.max(...light)];
  // The edge of a shadow changes every colour alike, and hides nothing.
  const isShadow = most < EVEN_LIGHT * least && least > DEEPEST_SHADOW && most < 1 / DEEPEST_SHADOW;
  return (
    !isShadow &&
    paper.some((level, channel) => Math.abs(level - (beside[channel] ?? 0)) > FOREIGN_COLOUR)
  );
}

export function paperLevel(picture: Picture, strips: readonly Strip[]): number {
  const levels = strips.map((strip) =>
    mean(groundColour(picture, strip, -strip.length / 2, strip.length / 2)),
  );
  return quantile(levels, 0.6);
}

/** Burnt-out patches, in pixels of `picture`. White lettering is too thin to count. */
export function findGlare(picture: Picture, paper: number): Box[] {
  if (paper > WHITE_PAPER) return [];
  const { width } = picture;
  const grey = greyLevels(picture);
  const isBurnt = (pixel: number) => (grey[pixel] ?? 0) >= BURNT_OUT;
  const mask = grey.map((_, pixel) =>
    Number(
      isBurnt(pixel) &&
        isBurnt(pixel - 2) &&
        isBurnt(pixel + 2) &&
        isBurnt(pixel - 2 * width) &&
        isBurnt(pixel + 2 * width),
    ),
  );
  return connectedRegions(mask, width)
    .filter((cells) => cells.length >= SMALLEST_GLARE)
    .map((cells) => grown(boxAround(cells), 2, 2));
}
