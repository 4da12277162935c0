import type { Point } from '@tandem/core/reading';

/** Groups the set cells of a mask into regions that touch along a side. */
export function connectedRegions(mask: Uint8Array, width: number): Point[][] {
  const waiting = mask.slice();
  const regions: Point[][] = [];
  for (let seed = waiting.indexOf(1); seed >= 0; seed = waiting.indexOf(1, seed)) {
    const cells = [seed];
    const visit = (cell: number) => {
      if (waiting[cell] !== 1) return;
      waiting[cell] = 0;
      cells.push(cell);
    };
    waiting[seed] = 0;
    for (const cell of cells) {
      if (cell % width > 0) visit(cell - 1);
      if (cell % width < width - 1) visit(cell + 1);
      visit(cell - width);
      visit(cell + width);
    }
    regions.push(cells.map((cell) => ({ x: cell % width, y: Math.floor(cell / width) })));
  }
  return regions;
}
