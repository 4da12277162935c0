import { minBy, clamp } from '@tandem/core/reading';
import { levelAt, type Print } from '../print';
import { pointOn, type Strip } from './strip';

const ROWS = 32;
const MOST_COLUMNS = 120;
/** A row belongs to the letters while it has this share of the strokes of the busiest row. */
const INKED = 0.4;
/** The share of a strip's height that the body of its letters should fill. */
const BODY_SHARE = 0.52;
const TIGHTEST = 0.55;

/** How much each row of the strip changes along its length. A ruled line does not, and letters do. */
function strokesByRow(print: Print, strip: Strip): number[] {
  const columns = Math.min(MOST_COLUMNS, Math.ceil((8 * strip.length) / strip.height));
  const [cos, sin] = [Math.cos(strip.angle), Math.sin(strip.angle)];
  const [rowStep, strokeWidth] = [strip.height / ROWS, strip.height / 12];
  const strokes = Array.from({ length: ROWS }, () => 0);
  for (let column = 0; column < columns; column++) {
    const along = ((column + 0.5) / columns - 0.5) * strip.length;
    const top = pointOn(strip, along, (rowStep - strip.height) / 2);
    for (let row = 0; row < ROWS; row++) {
      const x = top.x - sin * rowStep * row;
      const y = top.y + cos * rowStep * row;
      const change =
        levelAt(print, x, y) - levelAt(print, x + cos * strokeWidth, y + sin * strokeWidth);
      strokes[row] = (strokes[row] ?? 0) + Math.abs(change);
    }
  }
  return strokes;
}

/**
 * The detector marks small print as thickly as any other, so its strip is mostly paper, and the
 * recogniser then skips letters. Gives the strip that hugs them.
 */
export function fitToInk(print: Print, strip: Strip): Strip {
  const strokes = strokesByRow(print, strip);
  const strokesAt = (row: number) => strokes[row] ?? 0;
  const middleRows = [...strokes.keys()].slice(0.3 * ROWS, 0.7 * ROWS);
  const busiest = minBy(middleRows, (row) => -strokesAt(row)) ?? 0;
  const grain = Math.min(...strokes);
  const isInked = (row: number) => strokesAt(row) - grain > INKED * (strokesAt(busiest) - grain);
  let [first, last] = [busiest, busiest];
  while (isInked(first - 1)) first--;
  while (isInked(last + 1)) last++;
  const share = clamp((last + 1 - first) / ROWS / BODY_SHARE, TIGHTEST, 1);
  const slack = (1 - share) / 2;
  const offCentre = clamp((first + last + 1) / 2 / ROWS - 0.5, -slack, slack);
  return {
    ...strip,
    centre: pointOn({ ...strip, bend: [] }, 0, offCentre * strip.height),
    height: share * strip.height,
  };
}
