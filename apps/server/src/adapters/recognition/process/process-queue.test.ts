import { spawn } from 'node:child_process';
import { afterEach, expect, it } from 'vitest';
import { processQueue } from './process-queue';

const WORKER = `process.on('message', (job) => {
  if (job === 'crash') process.exit(1);
  if (job === 'hang') for (;;);
  process.send({ job, pid: process.pid });
});`;

let queue;
let started;

function startQueue({ timeLimitMs = 30_000 } = {}) {
  started = [];
  const start = () => {
    started.push(
      spawn(process.execPath, ['-e', WORKER], { stdio: ['ignore', 'ignore', 'ignore', 'ipc'] }),
    );
    return started.at(-1);
  };
  queue = processQueue({ start, capacity: 3, capacityPerAccount: 2, timeLimitMs });
}

/** Each job comes from an account of its own. */
const run = (job) => queue.run(job, job);

afterEach(() => queue.close());

it('starts one process on demand, and gives each job its own answer', async () => {
  startQueue();
  expect(started).toHaveLength(0);
  const answers = await Promise.all(['a', 'b', 'c'].map(run));
  expect(answers.map(({ job }) => job)).toEqual(['a', 'b', 'c']);
  expect(started).toHaveLength(1);
});

it('refuses a job beyond its capacity, and has room again afterwards', async () => {
  startQueue();
  const accepted = ['a', 'b', 'c'].map(run);
  await expect(run('d')).rejects.toMatchObject({ code: 'readerBusy' });
  await Promise.all(accepted);
  expect(await run('e')).toMatchObject({ job: 'e' });
});

it('keeps room for others when one account sends many jobs', async () => {
  startQueue();
  const accepted = [queue.run('nika', 'a'), queue.run('nika', 'b')];
  await expect(queue.run('nika', 'c')).rejects.toMatchObject({ code: 'readerBusy' });
  expect(await queue.run('jonas', 'd')).toMatchObject({ job: 'd' });
  await Promise.all(accepted);
});

it('fails only the job that the process dies on', async () => {
  startQueue();
  const [crashed, next] = await Promise.allSettled([run('crash'), run('a')]);
  expect(crashed.reason).toMatchObject({ code: 'readerFailed' });
  expect(next.value).toEqual({ job: 'a', pid: started[1].pid });
});

it('ends a process that overruns the time limit', async () => {
  startQueue({ timeLimitMs: 200 });
  await expect(run('hang')).rejects.toMatchObject({ code: 'readerFailed' });
  expect(started[0].signalCode).toBe('SIGKILL');
});

it('leaves no process and no waiting job behind when it closes', async () => {
  startQueue();
  await run('a');
  const jobs = Promise.allSettled([run('hang'), run('b')]);
  await queue.close();
  expect((await jobs).map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect(started.map(({ signalCode }) => signalCode)).toEqual(['SIGKILL']);
});
