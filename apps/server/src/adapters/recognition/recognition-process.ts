import sharp from 'sharp';
import type { Reading } from '@tandem/core/api/reading';
import type { IsoDate } from '@tandem/core/dates';
import { betterReading, deservesSecondLook, readDocument } from '@tandem/core/reading';
import type { Job, Outcome } from './jobs';
import { loadModels, type Models } from './models';
import { decodePicture, sharpened, type Picture } from './picture';
import { recognisePhoto } from './recognise-photo';
import { straightenPhoto } from './straighten-photo';

// A photo is seen once, and must not linger in memory.
sharp.cache(false);

let models: Promise<Models> | undefined;

async function readPicture(picture: Picture, today: IsoDate): Promise<Reading> {
  models ??= loadModels();
  const { page, ...framing } = await recognisePhoto(picture, await models);
  let reading = readDocument(page, today);
  if (deservesSecondLook(reading)) {
    // Only the text is taken, since sharpening would hide blur and invent glare.
    const { lines } = (await recognisePhoto(await sharpened(picture), await models)).page;
    reading = betterReading(reading, readDocument({ ...page, lines }, today));
  }
  const { legibleDates, ...fields } = reading;
  return { ...fields, ...framing, size: { width: page.width, height: page.height } };
}

async function work(job: Job): Promise<Outcome> {
  const picture = await decodePicture(job.image).catch(() => undefined);
  if (!picture) return { kind: 'damaged' };
  if (job.kind === 'straighten') {
    return { kind: 'straighten', jpeg: await straightenPhoto(picture, job) };
  }
  return {
    kind: 'read',
    reading: await readPicture(picture, job.today),
    peakMemoryBytes: process.resourceUsage().maxRSS * 1024,
  };
}

// A failure is left to end this process: the server answers for the job and starts another.
process.on('message', (job: Job) => void work(job).then((outcome) => process.send?.(outcome)));
