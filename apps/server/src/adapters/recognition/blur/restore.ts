import { startModel } from '../models/runtime';
import type { Print } from '../print';
import type { Blur } from './blur';
import { BATCH, deconvolver } from './deconvolver';
import { OVERLAP, SIDE, type InkTile } from './ink-tiles';

const PAPER = 235;
const INK = 282;

function paint({ levels, width }: Print, tile: InkTile, ink: Float32Array): void {
  for (let row = 0; row < tile.height; row++) {
    for (let column = 0; column < tile.width; column++) {
      const level = PAPER - INK * (ink[(row + OVERLAP) * SIDE + column + OVERLAP] ?? 0);
      levels[(tile.y + row) * width + tile.x + column] = Math.max(0, level);
    }
  }
}

/** A blank picture of this size, with the tiles' print on it in black and its blur undone. */
export async function restore({ width, height }: Print, tiles: readonly InkTile[], blur: Blur) {
  const restored = { levels: new Uint8Array(width * height).fill(PAPER), width, height };
  const deconvolve = await startModel(deconvolver(blur, SIDE));
  for (let first = 0; first < tiles.length; first += BATCH) {
    const batch = tiles.slice(first, first + BATCH);
    const values = new Float32Array(BATCH * SIDE * SIDE);
    batch.forEach(({ ink }, index) => values.set(ink, index * SIDE * SIDE));
    const sharp = await deconvolve({ values, shape: [1, BATCH, SIDE, SIDE] });
    batch.forEach((tile, index) =>
      paint(restored, tile, sharp.values.subarray(index * SIDE * SIDE)),
    );
  }
  await deconvolve.release();
  return restored;
}
