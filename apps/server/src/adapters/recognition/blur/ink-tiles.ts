import { clamp, type Box } from '@tandem/core/reading';
import { editPrint, resizePrint, toPrint, type Print } from '../print';

/** Only the squares of a photo that hold print are restored. They overlap, to hide their edges. */
const TILE = 66;
export const OVERLAP = 12;
export const SIDE = TILE + 2 * OVERLAP;
/** The paper is judged on a copy this many times smaller, which has little grain left. */
const COARSE = 3;
const PAPER_WINDOW = 19;
/** As a share of the brightest paper. */
const FAINTEST_PRINT = 0.08;

export interface InkTile extends Box {
  /** `SIDE` by `SIDE` values, from 0 for paper to about 1 for the strongest print. */
  ink: Float32Array;
}

/** Print that is cut off sharply at a tile's edge would echo through the tile, so it fades out. */
const FADE = Float32Array.from({ length: SIDE }, (_, place) =>
  Math.min(1, (Math.min(place, SIDE - 1 - place) + 0.5) / (OVERLAP - 4)),
);

/** Lifts the print off the paper, whatever the light, and whether it is dark on light or light on dark. */
export async function inkTiles(print: Print): Promise<InkTile[]> {
  const { levels, width, height } = print;
  const [columns, rows] = [Math.ceil(width / COARSE), Math.ceil(height / COARSE)];
  const small = await resizePrint(print, columns, rows);
  const coarse = small.levels;
  const { levels: paper } = await toPrint(editPrint(small).median(PAPER_WINDOW));
  const white = paper.reduce((most, level) => Math.max(most, level));
  const paperAt = (x: number, y: number) =>
    paper[((y / COARSE) | 0) * columns + ((x / COARSE) | 0)] ?? 0;

  /** How much lighter than its paper the tile's strongest print is. */
  function contrastOf(tile: Box): number {
    let strongest = 0;
    for (let row = tile.y / COARSE; row < (tile.y + tile.height) / COARSE; row++) {
      for (let column = tile.x / COARSE; column < (tile.x + tile.width) / COARSE; column++) {
        const difference =
          (coarse[row * columns + column] ?? 0) - (paper[row * columns + column] ?? 0);
        if (Math.abs(difference) > Math.abs(strongest)) strongest = difference;
      }
    }
    return strongest;
  }

  function inkOf(tile: Box, isLight: boolean): Float32Array {
    const ink = new Float32Array(SIDE * SIDE);
    for (let row = 0; row < SIDE; row++) {
      const y = clamp(tile.y + row - OVERLAP, 0, height - 1);
      for (let column = 0; column < SIDE; column++) {
        const x = clamp(tile.x + column - OVERLAP, 0, width - 1);
        const ground = paperAt(x, y);
        const fullInk = isLight ? Math.max(white, 2 * ground) : -Math.max(ground, white / 2);
        const fade = (FADE[row] ?? 0) * (FADE[column] ?? 0);
        ink[row * SIDE + column] = (fade * ((levels[y * width + x] ?? 0) - ground)) / fullInk;
      }
    }
    return ink;
  }

  const tiles: InkTile[] = [];
  for (let y = 0; y < height; y += TILE) {
    for (let x = 0; x < width; x += TILE) {
      const tile = { x, y, width: Math.min(TILE, width - x), height: Math.min(TILE, height - y) };
      const contrast = contrastOf(tile);
      if (Math.abs(contrast) > FAINTEST_PRINT * white)
        tiles.push({ ...tile, ink: inkOf(tile, contrast > 0) });
    }
  }
  return tiles;
}
