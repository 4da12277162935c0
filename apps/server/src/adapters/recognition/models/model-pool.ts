import { minBy, sum } from '@tandem/core/reading';
import { startProcess } from '../start-process';
import { CORES, type Grid, type Model } from './runtime';

export type PoolMessage = { file: Uint8Array } | { model: number; input: Grid };

function startWorker(files: readonly Uint8Array[]) {
  const child = startProcess('model-process');
  const send = (message: PoolMessage) => child.send(message);
  const waiting: { size: number; resolve: (output: Grid) => void }[] = [];
  child.on('message', (output: Grid) => waiting.shift()?.resolve(output));
  // The server then answers for the job, and starts the reader afresh.
  child.on('exit', () => process.exit(1));
  for (const file of files) send({ file });
  return {
    load: () => sum(waiting.map(({ size }) => size)),
    run: (model: number, input: Grid) =>
      new Promise<Grid>((resolve) => {
        waiting.push({ size: input.values.length, resolve });
        send({ model, input });
      }),
  };
}

/**
 * A line is too small to share out among threads, so lines are read side by side instead. That
 * takes processes, since this version of the runtime blocks its thread and cannot load in a worker.
 * Gives the function that runs a model, by its place in `files`.
 */
export function startModelPool(files: readonly Uint8Array[]): (model: number) => Model {
  const first = startWorker(files);
  const workers = [first, ...Array.from({ length: CORES - 1 }, () => startWorker(files))];
  return (model) => (input) => (minBy(workers, ({ load }) => load()) ?? first).run(model, input);
}
