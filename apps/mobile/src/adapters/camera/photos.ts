import { SCAN_SIZE } from '@tandem/core/api/documents';
import type { PhotoBox, Rotation } from '@tandem/core/api/reading';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { ExplainedError } from '../explained-error';
import type { LocalImage } from '../network/http';

export interface PhotoSize {
  width: number;
  height: number;
}

/** Null when the pilot picks nothing. The system's picker needs no permission. */
export async function pickPhoto(): Promise<LocalImage | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] }).catch(unopenable);
  return assets?.[0] ?? null;
}

function unopenable(): never {
  throw new ExplainedError('That file cannot be opened as a photo. Choose a JPEG or PNG');
}

async function asJpeg(image: ImageRef): Promise<LocalImage & PhotoSize> {
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  return { uri, width, height };
}

/** A JPEG that is small enough to send, turned as its EXIF data asks and then without that data. */
export async function shrinkPhoto({ uri }: LocalImage) {
  const context = ImageManipulator.manipulate(uri);
  const whole = await context.renderAsync().catch(unopenable);
  if (Math.max(whole.width, whole.height) <= SCAN_SIZE) return asJpeg(whole);

  const size = whole.width > whole.height ? { width: SCAN_SIZE } : { height: SCAN_SIZE };
  return asJpeg(await context.resize(size).renderAsync());
}

/** `box` is in fractions of the turned photo. */
export async function turnAndCrop({ uri }: LocalImage, rotation: Rotation, box: PhotoBox) {
  const context = ImageManipulator.manipulate(uri).rotate(rotation);
  const { width, height } = await context.renderAsync();
  const cropped = context.crop({
    originX: Math.floor(box.x * width),
    originY: Math.floor(box.y * height),
    width: Math.floor(box.width * width),
    height: Math.floor(box.height * height),
  });
  return asJpeg(await cropped.renderAsync());
}
