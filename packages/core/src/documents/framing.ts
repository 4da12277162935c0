import type { PageCorners, PhotoBox, Rotation } from '../api/reading';
import { boxAround } from '../reading/geometry';
import { clamp } from '../reading/numbers';

/** How a photo becomes a scan: turned, then cut to the corners. Without any, it stays whole. */
export interface Framing {
  rotation: Rotation;
  corners: PageCorners | null;
}

export const WHOLE_PHOTO: PhotoBox = { x: 0, y: 0, width: 1, height: 1 };

export const PHOTO_CORNERS: PageCorners = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

const NEXT_ROTATION = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

export const withinPhoto = (fraction: number) => clamp(fraction, 0, 1);

/** A quarter turn clockwise, with the corners staying on the same part of the page. */
export function turnClockwise({ rotation, corners }: Framing): Framing {
  const turned = corners?.map(({ x, y }) => ({ x: 1 - y, y: x }));
  return {
    rotation: NEXT_ROTATION[rotation],
    corners: turned ? [...turned.slice(-1), ...turned.slice(0, -1)] : null,
  };
}

export function turnedSize(
  { width, height }: { width: number; height: number },
  rotation: Rotation,
) {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** The part of the photo that holds these points. Without any, it is all of it. */
export function cropAround(points: PageCorners | null): PhotoBox {
  if (!points) return WHOLE_PHOTO;
  return boxAround(points.map(({ x, y }) => ({ x: withinPhoto(x), y: withinPhoto(y) })));
}

/** A date with its surroundings, which hold its label: to the left or above. */
export function surroundingsOf({ x, y, width, height }: PhotoBox): PhotoBox {
  return cropAround([
    { x: x - width * 1.8, y: y - height * 1.3 },
    { x: x + width * 1.6, y: y + height * 1.9 },
  ]);
}
