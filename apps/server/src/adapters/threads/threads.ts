import { pathToFileURL } from 'node:url';
import type { Piscina } from 'piscina';

type Options = ConstructorParameters<typeof Piscina>[0];

export type Threads<Task, Result> = Awaited<ReturnType<typeof startThreads<Task, Result>>>;

/** Worker threads that run the default export of `file`. One that fails or overruns is replaced. */
export async function startThreads<Task, Result>(file: string, options: Options) {
  const { Piscina } = await import('piscina');
  const workerData = pathToFileURL(file).href;
  const filename = file.endsWith('.ts') ? new URL('from-source.js', import.meta.url).href : file;
  const threads = new Piscina<Task, Result>({ ...options, workerData, execArgv: [] });
  // Unheard, a thread's failure between two tasks would end the process.
  threads.on('error', () => undefined);

  return {
    /** Past its time limit, a task fails with an `AbortError`. */
    run(task: Task, timeLimitMs?: number): Promise<Result> {
      const overdue = new AbortController();
      const timer = timeLimitMs && setTimeout(() => overdue.abort(), timeLimitMs);
      const signal = overdue.signal;
      return threads.run(task, { filename, signal }).finally(() => clearTimeout(timer));
    },
    stop: () => threads.destroy(),
  };
}
