import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { minBy, sum } from '@tandem/core/reading';
import type { Grid, Model } from './models';

/**
 * A line is too small to share out among threads, so lines are read side by side instead. That
 * takes processes, since this version of the runtime blocks its thread and cannot load in a worker.
 */
export const POOL_SIZE = Math.min(3, availableParallelism());

// Takes the models' files first, then one input at a time. It ends when its parent does.
const WORKER = `
  const { InferenceSession, Tensor } = require(process.argv[1]);
  const options = { intraOpNumThreads: 1, enableMemPattern: false, logSeverityLevel: 3 };
  let sessions, last;
  async function run({ model, values, shape }) {
    const session = (await sessions)[model];
    const input = { [session.inputNames[0]]: new Tensor(values, shape) };
    const [{ data, dims }] = Object.values(await session.run(input));
    process.send({ values: data, shape: dims }, (error) => error && process.exit());
  }
  process.on('message', (message) => {
    if (sessions) last = last.then(() => run(message));
    else last = sessions = Promise.all(message.map((file) => InferenceSession.create(file, options)));
  });`;

function startWorker(files: readonly Uint8Array[]) {
  const runtime = createRequire(import.meta.url).resolve('onnxruntime-node');
  const child = spawn(process.execPath, ['-e', WORKER, runtime], {
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const waiting: { size: number; resolve: (output: Grid) => void }[] = [];
  child.on('message', (output: Grid) => waiting.shift()?.resolve(output));
  // The server then answers for the job, and starts the reader afresh.
  child.on('exit', () => process.exit(1));
  child.send(files);
  return {
    load: () => sum(waiting.map(({ size }) => size)),
    run: (model: number, input: Grid) =>
      new Promise<Grid>((resolve) => {
        waiting.push({ size: input.values.length, resolve });
        child.send({ model, ...input });
      }),
  };
}

/** Starts the pool with these models. Gives the function that runs one, by its place in `files`. */
export function startModelPool(files: readonly Uint8Array[]): (model: number) => Model {
  const first = startWorker(files);
  const workers = [first, ...Array.from({ length: POOL_SIZE - 1 }, () => startWorker(files))];
  return (model) => (input) => (minBy(workers, ({ load }) => load()) ?? first).run(model, input);
}
