import { clamp } from '@tandem/core/reading';
import sharp, { type Sharp } from 'sharp';

/** A picture in shades of grey, a byte for each pixel. Text is read from this, in a third of the work. */
export interface Print {
  levels: Uint8Array;
  width: number;
  height: number;
}

export function editPrint({ levels, width, height }: Print): Sharp {
  return sharp(levels, { raw: { width, height, channels: 1 } });
}

export async function toPrint(edit: Sharp): Promise<Print> {
  const { data, info } = await edit
    .toColourspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { levels: data, width: info.width, height: info.height };
}

export const resizePrint = (print: Print, width: number, height: number) =>
  toPrint(editPrint(print).resize(width, height, { fit: 'fill' }));

/** The level at a place between pixels. Beyond the edge, the edge repeats. */
export function levelAt({ levels, width, height }: Print, x: number, y: number): number {
  // In 256ths of a pixel, which keeps the arithmetic whole.
  const column = (clamp(x, 0, width - 1.001) * 256) | 0;
  const row = (clamp(y, 0, height - 1.001) * 256) | 0;
  const across = column & 255;
  const down = row & 255;
  const upper = (row >> 8) * width + (column >> 8);
  const lower = upper + width;
  const top = (levels[upper] ?? 0) * (256 - across) + (levels[upper + 1] ?? 0) * across;
  const bottom = (levels[lower] ?? 0) * (256 - across) + (levels[lower + 1] ?? 0) * across;
  return (top * (256 - down) + bottom * down) / 65_536;
}
