import { ApiError } from '@tandem/core/api/errors';
import type { IsoDate } from '@tandem/core/dates';
import type { Framing } from '@tandem/core/documents';
import type { InputOf, Jobs, Outcome, ResultOf } from './process/jobs';
import { processQueue } from './process/process-queue';
import { startProcess } from './start-process';

/** The last in line is still answered within the 15 seconds that the app waits. */
const CAPACITY = 8;
const CAPACITY_PER_ACCOUNT = 4;
const TIME_LIMIT_MS = 30_000;

export type DocumentReader = ReturnType<typeof createDocumentReader>;

/** Works on photos and PDFs in another process, so that no other request waits for one. */
export function createDocumentReader() {
  const queue = processQueue({
    start: () => startProcess('recognition-process'),
    capacity: CAPACITY,
    capacityPerAccount: CAPACITY_PER_ACCOUNT,
    timeLimitMs: TIME_LIMIT_MS,
  });

  async function run<Name extends keyof Jobs>(accountId: string, name: Name, input: InputOf<Name>) {
    const outcome = await queue.run<Outcome<ResultOf<Name>>>(accountId, { name, input });
    if ('refusal' in outcome) throw new ApiError(outcome.refusal.code, outcome.refusal);
    return outcome.result;
  }

  return {
    read: (accountId: string, file: Buffer, today: IsoDate) =>
      run(accountId, 'read', { file, today }),
    straighten: (accountId: string, file: Buffer, framing: Framing) =>
      run(accountId, 'straighten', { file, ...framing }),
    /** Checks a PDF, and draws the pages named, or all, as JPEGs. */
    renderPdf: (accountId: string, file: Buffer, pageNumbers?: number[]) =>
      run(accountId, 'renderPdf', { file, pageNumbers }),
    close: queue.close,
  };
}
