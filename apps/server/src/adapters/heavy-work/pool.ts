import pLimit from 'p-limit';
import { ApiError } from '@tandem/core/api/errors';
import { WORKER_FILE } from '../../paths';
import { startThreads, type Threads } from '../threads/threads';
import { accountQueues } from './account-queues';
import type { JobOutcome, JobRequest } from './jobs';

/** Also leaves half of Node's four I/O threads free, which every token check needs. */
const AT_ONCE = 2;
const MAX_WAITING = 100;
const MAX_WAITING_OF_ACCOUNT = 15;
/** Only the end of its thread gives a large job's memory back. Starting another takes 0.3 s. */
const IDLE_MS = 2000;
/** Smaller than V8 would choose, which takes 35 MB off a large job for 5% more time. */
const YOUNG_HEAP_MB = 8;

const USUAL = { workerFile: WORKER_FILE, heapMb: 256, timeLimitMs: 30_000 };

type Job = (input: never) => unknown;

/** One account's way into the pool. Its work runs one piece at a time, in turn with others'. */
export interface Heavy {
  /**
   * Runs the functions of `modules/<feature>/jobs.ts` in a worker thread. Input and result are
   * copied as by `structuredClone`, so a Buffer arrives as a Uint8Array.
   */
  jobsOf<Jobs extends Record<keyof Jobs, Job>>(
    feature: string,
  ): <Name extends keyof Jobs & string>(
    name: Name,
    input: Parameters<Jobs[Name]>[0],
  ) => Promise<Awaited<ReturnType<Jobs[Name]>>>;

  /** For sharp, which has threads of its own, and memory that only a turn here can bound. */
  inTurn<Result>(work: () => Promise<Result>): Promise<Result>;
}

function explained(error: NodeJS.ErrnoException): never {
  if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') throw new ApiError('tooLarge');
  if (error.name !== 'AbortError') throw error;
  const overdue = new ApiError('unavailable', { message: 'That took too long. Try again' });
  throw Object.assign(overdue, { cause: error });
}

/** The one place for work that would hold up other requests. No thread starts before its first job. */
export function createPool(changes: Partial<typeof USUAL> = {}) {
  const { workerFile, heapMb, timeLimitMs } = { ...USUAL, ...changes };
  const inAccountsTurn = accountQueues({ atOnce: 1, waiting: MAX_WAITING_OF_ACCOUNT });
  const inFreePlace = pLimit(AT_ONCE);
  let threads: Promise<Threads<JobRequest, JobOutcome>> | undefined;

  async function runInThread(request: JobRequest): Promise<unknown> {
    threads ??= startThreads(workerFile, {
      minThreads: 0,
      maxThreads: AT_ONCE,
      idleTimeout: IDLE_MS,
      resourceLimits: { maxOldGenerationSizeMb: heapMb, maxYoungGenerationSizeMb: YOUNG_HEAP_MB },
    });
    const outcome = await (await threads).run(request, timeLimitMs).catch(explained);
    if ('refusal' in outcome) throw new ApiError(outcome.refusal.code, outcome.refusal);
    return outcome.result;
  }

  return {
    forAccount(accountId: string): Heavy {
      const inTurn: Heavy['inTurn'] = (work) =>
        inAccountsTurn(accountId, () => {
          if (inFreePlace.pendingCount >= MAX_WAITING) throw new ApiError('serverBusy');
          return inFreePlace(work);
        });
      return {
        inTurn,
        jobsOf: (feature) => (name, input) =>
          inTurn(() => runInThread({ feature, name, input })) as Promise<never>,
      };
    },

    close: async () => (await threads)?.stop(),
  };
}
