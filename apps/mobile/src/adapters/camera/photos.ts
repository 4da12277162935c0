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

export interface Photo extends LocalImage {
  /** It may have a transparent ground, which a JPEG would make black. */
  transparent?: boolean;
}

/** Null when the pilot picks nothing. The system's picker needs no permission. */
export async function pickPhoto(): Promise<Photo | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] }).catch(unopenable);
  const picked = assets?.[0];
  if (!picked) return null;
  return { uri: picked.uri, transparent: /^image\/(png|webp|gif)$/.test(picked.mimeType ?? '') };
}

function unopenable(): never {
  throw new ExplainedError('That file cannot be opened as a photo. Choose a JPEG or PNG');
}

async function saved(image: ImageRef, { transparent }: Photo): Promise<LocalImage & PhotoSize> {
  const format = transparent ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri, width, height } = await image.saveAsync({ format, compress: 0.85 });
  return { uri, width, height };
}

/** A copy that is small enough to send, turned as its EXIF data asks and then without that data. */
export async function shrinkPhoto(photo: Photo) {
  const context = ImageManipulator.manipulate(photo.uri);
  const whole = await context.renderAsync().catch(unopenable);
  if (Math.max(whole.width, whole.height) <= SCAN_SIZE) return saved(whole, photo);

  const size = whole.width > whole.height ? { width: SCAN_SIZE } : { height: SCAN_SIZE };
  return saved(await context.resize(size).renderAsync(), photo);
}

/** `box` is in fractions of the turned photo. */
export async function turnAndCrop(photo: Photo, rotation: Rotation, box: PhotoBox) {
  const context = ImageManipulator.manipulate(photo.uri).rotate(rotation);
  const { width, height } = await context.renderAsync();
  const cropped = context.crop({
    originX: Math.floor(box.x * width),
    originY: Math.floor(box.y * height),
    width: Math.floor(box.width * width),
    height: Math.floor(box.height * height),
  });
  return saved(await cropped.renderAsync(), photo);
}
