import type { Reading } from '@tandem/core/api/reading';
import type { IsoDate } from '@tandem/core/dates';
import { bestPage, betterReading, readDocument } from '@tandem/core/reading';
import { isPdf } from '../images';
import { drawPage } from '../pdf/draw-page';
import { withPdf, type Pdf } from '../pdf/open-pdf';
import { pageText } from '../pdf/page-text';
import { lookAt } from './looks';
import { loadModels, type Models } from './models/models';
import { decodePicture, toPicture, type Picture } from './picture';

/** More would not be read within the time that the app waits. */
const MOST_SCANNED_PAGES = 4;

let models: Promise<Models> | undefined;

async function readPicture(picture: Picture, today: IsoDate) {
  const { first, second } = await lookAt(picture, today, await (models ??= loadModels()));
  // Under blur, the first look can even take the page for upside down.
  const { page, rotation, corners, reading } =
    first.reading.type === null && second?.reading.type ? second : first;
  return {
    ...(second?.rotation === first.rotation
      ? betterReading(first.reading, second.reading)
      : reading),
    rotation,
    corners,
    size: { width: page.width, height: page.height },
  };
}

/** Pages with text cost next to nothing and are all read. Scanned ones only while the expiry is open. */
async function readPdf(pdf: Pdf, today: IsoDate): Promise<Reading> {
  const readings: Reading[] = [];
  const scanned: number[] = [];
  const onPage = (page: number) => ({ page, pages: pdf.pageCount, corners: null });
  for (let page = 1; page <= pdf.pageCount; page++) {
    const text = pdf.withPage(page, pageText);
    const size = text && { width: text.width, height: text.height };
    if (size) readings.push({ ...readDocument(text, today), rotation: 0, size, ...onPage(page) });
    else scanned.push(page);
  }
  for (const page of scanned.slice(0, MOST_SCANNED_PAGES)) {
    if (readings.some(({ sure }) => sure)) break;
    const picture = await toPicture(pdf.withPage(page, drawPage));
    readings.push({ ...(await readPicture(picture, today)), ...onPage(page) });
  }
  return bestPage(readings);
}

export async function readFile(file: Buffer, today: IsoDate): Promise<Reading> {
  if (isPdf(file)) return withPdf(file, (pdf) => readPdf(pdf, today));
  return { ...(await readPicture(await decodePicture(file), today)), page: 1, pages: 1 };
}
