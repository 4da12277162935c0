import type { Reading } from '@tandem/core/api/reading';
import type { IsoDate } from '@tandem/core/dates';
import { betterReading, deservesSecondLook, readDocument } from '@tandem/core/reading';
import { isPdf } from '../images';
import { drawPage } from '../pdf/draw-page';
import { withPdf, type Pdf } from '../pdf/open-pdf';
import { pageText } from '../pdf/page-text';
import { loadModels, type Models } from './models/models';
import { decodePicture, sharpened, toPicture, type Picture } from './picture';
import { recognisePhoto } from './recognise-photo';

let models: Promise<Models> | undefined;

async function readPicture(picture: Picture, today: IsoDate) {
  models ??= loadModels();
  const { page, ...framing } = await recognisePhoto(picture, await models);
  let reading = readDocument(page, today);
  if (deservesSecondLook(reading)) {
    // Only the text is taken, since sharpening would hide blur and invent glare.
    const { lines } = (await recognisePhoto(await sharpened(picture), await models)).page;
    reading = betterReading(reading, readDocument({ ...page, lines }, today));
  }
  return { ...reading, ...framing, size: { width: page.width, height: page.height } };
}

async function readPdf(pdf: Pdf, today: IsoDate): Promise<Reading> {
  const readings: Reading[] = [];
  for (let page = 1; page <= pdf.pageCount; page++) {
    const text = pdf.withPage(page, pageText);
    const reading = text
      ? {
          ...readDocument(text, today),
          rotation: 0 as const,
          size: { width: text.width, height: text.height },
        }
      : await readPicture(await toPicture(pdf.withPage(page, drawPage)), today);
    readings.push({ ...reading, corners: null, page, pages: pdf.pageCount });
    if (reading.sure) break;
  }
  const worth = ({ sure, choices, type }: Reading) =>
    4 * Number(sure) + 2 * Number(choices.length > 0) + Number(type !== null);
  return readings.reduce((best, reading) => (worth(reading) > worth(best) ? reading : best));
}

export async function readFile(file: Buffer, today: IsoDate): Promise<Reading> {
  if (isPdf(file)) return withPdf(file, (pdf) => readPdf(pdf, today));
  return { ...(await readPicture(await decodePicture(file), today)), page: 1, pages: 1 };
}
