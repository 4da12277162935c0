import sharp, { type Sharp } from 'sharp';
import { SCAN_SIZE } from '@tandem/core/api/documents';
import { ApiError } from '@tandem/core/api/errors';

const MAX_IMAGE_PIXELS = 50_000_000;
const TIME_LIMIT = { seconds: 30 };

// A photo is seen once, and must not linger in memory.
sharp.cache(false);

// JPEG, PNG and WebP. sharp opens many more formats, SVG among them, and none of those is a photo.
const PHOTO_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

export const isPdf = (bytes: Uint8Array) =>
  Buffer.from(bytes.subarray(0, 5)).toString() === '%PDF-';

/** Refuses anything but a photo within the limits, from its header alone. */
export async function assertPhoto(bytes: Buffer): Promise<void> {
  if (!PHOTO_SIGNATURE.test(bytes.toString('hex', 0, 12))) throw new ApiError('notAnImage');
  const { width, height } = await sharp(bytes, { limitInputPixels: false, failOn: 'truncated' })
    .metadata()
    .catch(damagedPhoto);
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new ApiError('tooLarge', { message: 'That picture has more than 50 megapixels' });
  }
}

/** Upright, opaque and no larger than a scan. What sharp writes from it has no metadata. */
export function openPhoto(photo: Uint8Array): Sharp {
  // Some phones' JPEGs raise harmless warnings, on which sharp fails by default.
  return sharp(photo, { failOn: 'truncated', autoOrient: true })
    .resize(SCAN_SIZE, SCAN_SIZE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .timeout(TIME_LIMIT);
}

export function encodeScan(picture: Sharp): Promise<Buffer> {
  return picture.jpeg({ quality: 85 }).toBuffer();
}

export function damagedPhoto(): never {
  throw new ApiError('notAnImage', { message: 'That picture is damaged or cut short' });
}
