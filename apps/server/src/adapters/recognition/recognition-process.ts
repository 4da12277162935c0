import { ApiError } from '@tandem/core/api/errors';
import { encodeScan } from '../images';
import { drawPage } from '../pdf/draw-page';
import { withPdf, type Pdf } from '../pdf/open-pdf';
import type { Job, Outcome } from './process/jobs';
import { endProcessAbove } from './process/memory-limit';
import { decodePicture } from './picture';
import { readFile } from './read-file';
import { straightenPhoto } from './page/straighten-photo';

const MEMORY_LIMIT_BYTES = 2 ** 30;

endProcessAbove(MEMORY_LIMIT_BYTES);

async function renderPages(
  pdf: Pdf,
  numbers = Array.from({ length: pdf.pageCount }, (_, index) => index + 1),
) {
  const pages: Buffer[] = [];
  for (const number of numbers) pages.push(await encodeScan(pdf.withPage(number, drawPage)));
  return { pageCount: pdf.pageCount, pages };
}

async function work({ name, input }: Job) {
  switch (name) {
    case 'read': {
      const reading = await readFile(input.file, input.today);
      return { reading, peakMemoryBytes: process.resourceUsage().maxRSS * 1024 };
    }
    case 'straighten':
      return straightenPhoto(await decodePicture(input.file), input);
    case 'renderPdf':
      return withPdf(input.file, (pdf) => renderPages(pdf, input.pageNumbers));
  }
}

async function outcomeOf(job: Job): Promise<Outcome<unknown>> {
  try {
    return { result: await work(job) };
  } catch (error) {
    // Any other failure ends this process: the server answers for the job and starts another.
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { code: error.code, message: error.message } };
  }
}

process.on('message', (job: Job) => void outcomeOf(job).then((outcome) => process.send?.(outcome)));

// Its own child processes would keep it alive after a server that was killed.
process.on('disconnect', () => process.exit());
