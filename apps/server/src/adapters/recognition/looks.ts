import type { IsoDate } from '@tandem/core/dates';
import { deservesSecondLook, readDocument } from '@tandem/core/reading';
import { deblur } from './blur/deblur';
import type { Models } from './models/models';
import { editPicture, type Picture } from './picture';
import { toPrint } from './print';
import { recognisePhoto, type Photo } from './recognise-photo';

/** Reads a picture as it is, and a second time with its blur undone where that may help. */
export async function lookAt(picture: Picture, today: IsoDate, models: Models) {
  async function look(photo: Photo) {
    const recognition = await recognisePhoto(photo, models);
    return { ...recognition, reading: readDocument(recognition.page, today) };
  }
  const print = await toPrint(editPicture(picture));
  const first = await look({ picture, print });
  if (!deservesSecondLook(first.reading, first.page)) return { first };
  const deblurred = await deblur(print, first.strips, models);
  return { first, second: await look({ picture, print: deblurred, isSoft: true }) };
}
