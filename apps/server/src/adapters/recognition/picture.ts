import type { Rotation } from '@tandem/core/api/reading';
import { clamp, type Point } from '@tandem/core/reading';
import sharp, { type Sharp } from 'sharp';
import { damagedPhoto, openPhoto } from '../images';

/** Rows of red, green and blue bytes. */
export interface Picture {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export function editPicture({ pixels, width, height }: Picture): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export async function toPicture(edit: Sharp): Promise<Picture> {
  const { data, info } = await edit.raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function decodePicture(image: Uint8Array): Promise<Picture> {
  return toPicture(openPhoto(image).toColourspace('srgb')).catch(damagedPhoto);
}

/** Writes the colour at a place between pixels into `colour`, from `at` on. Beyond the edge, the edge repeats. */
export function sampleColour(
  picture: Picture,
  x: number,
  y: number,
  colour: Float32Array,
  at = 0,
): void {
  const { pixels, width, height } = picture;
  // In 256ths of a pixel, which keeps the arithmetic whole.
  const column = (clamp(x, 0, width - 1.001) * 256) | 0;
  const row = (clamp(y, 0, height - 1.001) * 256) | 0;
  const across = column & 255;
  const down = row & 255;
  const upper = ((row >> 8) * width + (column >> 8)) * 3;
  const lower = upper + width * 3;
  for (let channel = 0; channel < 3; channel++) {
    const top =
      (pixels[upper + channel] ?? 0) * (256 - across) + (pixels[upper + 3 + channel] ?? 0) * across;
    const bottom =
      (pixels[lower + channel] ?? 0) * (256 - across) + (pixels[lower + 3 + channel] ?? 0) * across;
    colour[at + channel] = (top * (256 - down) + bottom * down) / 65_536;
  }
}

/** Where a point of the picture lies once the picture is turned clockwise. */
export function rotatePoint({ x, y }: Point, { width, height }: Picture, by: Rotation): Point {
  switch (by) {
    case 0:
      return { x, y };
    case 90:
      return { x: height - y, y: x };
    case 180:
      return { x: width - x, y: height - y };
    case 270:
      return { x: y, y: width - x };
  }
}
