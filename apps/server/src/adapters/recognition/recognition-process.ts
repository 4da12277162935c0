import sharp from 'sharp';
import { readDocument } from '@tandem/core/reading';
import type { Job, Outcome } from './jobs';
import { loadModels, type Models } from './models';
import { decodePicture } from './picture';
import { recognisePhoto } from './recognise-photo';
import { straightenPhoto } from './straighten-photo';

// A photo is seen once, and must not linger in memory.
sharp.cache(false);

let models: Promise<Models> | undefined;

async function work(job: Job): Promise<Outcome> {
  const picture = await decodePicture(job.image).catch(() => undefined);
  if (!picture) return { kind: 'damaged' };
  if (job.kind === 'straighten') {
    return { kind: 'straighten', jpeg: await straightenPhoto(picture, job) };
  }
  const { page, rotation, corners } = await recognisePhoto(
    picture,
    await (models ??= loadModels()),
  );
  const size = { width: page.width, height: page.height };
  return {
    kind: 'read',
    reading: { ...readDocument(page, job.today), rotation, corners, size },
    peakMemoryBytes: process.resourceUsage().maxRSS * 1024,
  };
}

// A failure is left to end this process: the server answers for the job and starts another.
process.on('message', (job: Job) => void work(job).then((outcome) => process.send?.(outcome)));
