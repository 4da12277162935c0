import { isPageShape, type PageCorners } from '@tandem/core/api/reading';
import { boxAround, clamp, mean, turned, type Point } from '@tandem/core/reading';
import { sampleColour, type Picture } from '../picture';

const PROBES = 24;
/** Colours are compared this many pixels to either side of an edge. */
const REACH = 3;
/** Differences in colour, summed over the channels: one that counts, and one that is plenty. */
const FAINT_EDGE = 24;
const CLEAR_EDGE = 70;
const STEEPEST = 0.3;
const LEAST_SUPPORT = 0.8;
const BEYOND_CORNER = [0.05, 0.08, 0.11, 0.14, 0.17];
/** The outline is widened by this share, so that it never shaves the page. */
const MARGIN = 0.012;

/** One side of the page, turned so that it is the bottom: `y = offset + slope·x`. */
interface PageSide {
  angle: number;
  offset: number;
  slope: number;
  /** The share of its length along which an edge shows. */
  support: number;
}

/** How much the colour changes at each step down a column of the turned picture. */
function edgeProfile(picture: Picture, angle: number, x: number, top: number, depth: number) {
  const colours = new Float32Array(3 * (depth + 2 * REACH)).fill(NaN);
  const [start, down] = [turned({ x, y: top - REACH }, angle), turned({ x: 0, y: 1 }, angle)];
  for (let step = 0; step < depth + 2 * REACH; step++) {
    const at = { x: start.x + down.x * step, y: start.y + down.y * step };
    const isInside = at.x >= 0 && at.y >= 0 && at.x < picture.width && at.y < picture.height;
    if (isInside) sampleColour(picture, at.x, at.y, colours, 3 * step);
  }
  const change = (from: number, to: number) =>
    Math.abs((colours[3 * from] ?? 0) - (colours[3 * to] ?? 0)) +
    Math.abs((colours[3 * from + 1] ?? 0) - (colours[3 * to + 1] ?? 0)) +
    Math.abs((colours[3 * from + 2] ?? 0) - (colours[3 * to + 2] ?? 0));
  // A ruled line changes the colour at one distance only. The page's edge does at both.
  return Float32Array.from({ length: depth }, (_, step) => {
    return Math.min(change(step, step + 2 * REACH), change(step + 1, step + 2 * REACH - 1)) || 0;
  });
}

/** The strongest straight edge that passes below all the text, between `from` and `to`. */
function findSide(picture: Picture, angle: number, text: Point[], between: Point[]): PageSide {
  const held = text.map((point) => turned(point, -angle));
  const { x: from, width } = boxAround(between.map((point) => turned(point, -angle)));
  const top = Math.max(...held.map(({ y }) => y)) - STEEPEST * width;
  const frame = [0, picture.width].flatMap((x) =>
    [0, picture.height].map((y) => turned({ x, y }, -angle).y),
  );
  const depth = Math.ceil(clamp(Math.max(...frame) - top, 1, picture.width + picture.height));
  const probes = Array.from({ length: PROBES }, (_, index) => {
    const x = from + width * (0.05 + (0.9 * index) / (PROBES - 1));
    const profile = edgeProfile(picture, angle, x, top, depth);
    return { x, profile, weights: profile.map((edge) => Math.min(edge, CLEAR_EDGE) + edge / 20) };
  });
  let best = { offset: 0, slope: 0, strength: -1 };
  for (let slope = -STEEPEST; slope <= STEEPEST; slope += 3 / Math.max(width, 50)) {
    const nearest = Math.max(...held.map(({ x, y }) => y - slope * x));
    const strengths = new Float32Array(depth);
    for (const { x, weights } of probes) {
      const first = Math.round(nearest + slope * x - top);
      for (let step = Math.max(0, -first); step < depth - Math.max(0, first); step++) {
        strengths[step] = (strengths[step] ?? 0) + (weights[first + step] ?? 0);
      }
    }
    for (let step = 0; step < depth; step++) {
      const strength = strengths[step] ?? 0;
      if (strength > best.strength) best = { offset: nearest + step, slope, strength };
    }
  }
  const shows = probes.map(({ x, profile }) => {
    const step = Math.round(best.offset + best.slope * x - top);
    return Number(
      profile.subarray(Math.max(0, step - 2), step + 3).some((edge) => edge > FAINT_EDGE),
    );
  });
  return { angle, offset: best.offset, slope: best.slope, support: mean(shows) };
}

function crossing(a: PageSide, b: PageSide): Point {
  const p = turned({ x: -a.slope, y: 1 }, a.angle);
  const q = turned({ x: -b.slope, y: 1 }, b.angle);
  const determinant = p.x * q.y - p.y * q.x;
  return {
    x: (a.offset * q.y - b.offset * p.y) / determinant,
    y: (b.offset * p.x - a.offset * q.x) / determinant,
  };
}

const cornersOf = (sides: PageSide[]) =>
  sides.map((side, index) => crossing(sides.at(index - 1) ?? side, side));

/** Whether a side's edge goes on past its corner, as it does when a shadow was taken for a side. */
function runsOn(picture: Picture, side: PageSide, ends: Point[]): boolean {
  const { x, width } = boxAround(ends.map((end) => turned(end, -side.angle)));
  const showsAt = (along: number) => {
    const top = side.offset + side.slope * along - 2 * REACH;
    return edgeProfile(picture, side.angle, along, top, 4 * REACH).some(
      (edge) => edge > CLEAR_EDGE,
    );
  };
  return (
    BEYOND_CORNER.every((share) => showsAt(x - share * width)) ||
    BEYOND_CORNER.every((share) => showsAt(x + width + share * width))
  );
}

/** The two corners between which a side runs. */
const endsOf = (corners: Point[], side: number) =>
  corners.filter((_, corner) => corner === side || corner === (side + 1) % corners.length);

function holds(corners: Point[], point: Point): boolean {
  return corners.every((to, index) => {
    const from = corners.at(index - 1) ?? to;
    return (
      (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x) > -MARGIN / 4
    );
  });
}

/**
 * Finds the page's corners around `text`, whose lines slope by `tilt`. Gives nothing unless all
 * four edges show clearly: a wrong outline would cut the kept picture.
 */
export function findOutline(picture: Picture, text: Point[], tilt: number): PageCorners | null {
  if (text.length === 0) return null;
  // Top, right, bottom, left.
  const angles = [2, 3, 0, 1].map((quarters) => tilt + (quarters * Math.PI) / 2);
  const rough = cornersOf(angles.map((angle) => findSide(picture, angle, text, text)));
  const sides = angles.map((angle, index) => findSide(picture, angle, text, endsOf(rough, index)));
  if (sides.some(({ support }) => support < LEAST_SUPPORT)) return null;
  const crossings = cornersOf(sides);
  if (sides.some((side, index) => runsOn(picture, side, endsOf(crossings, index)))) return null;
  const corners = crossings.map(({ x, y }) => ({
    x: x / picture.width,
    y: y / picture.height,
  }));
  if (corners.some(({ x, y }) => Math.min(x, y, 1 - x, 1 - y) < -MARGIN)) return null;
  if (!text.every(({ x, y }) => holds(corners, { x: x / picture.width, y: y / picture.height })))
    return null;
  const widen = (value: number, centre: number) => clamp(value + (value - centre) * MARGIN, 0, 1);
  const centre = { x: mean(corners.map(({ x }) => x)), y: mean(corners.map(({ y }) => y)) };
  const outline = corners.map(({ x, y }) => ({ x: widen(x, centre.x), y: widen(y, centre.y) }));
  return isPageShape(outline) ? outline : null;
}
