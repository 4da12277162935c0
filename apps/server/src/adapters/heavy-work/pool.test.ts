import { setImmediate } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { accountQueues } from './account-queues';
import { createPool } from './pool';

const workerFile = fileURLToPath(new URL('../../testing/trial-worker.ts', import.meta.url));

function openPool(limits = {}) {
  const pool = createPool({ workerFile, ...limits });
  onTestFinished(() => pool.close());
  return pool;
}

function gate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { open, opened };
}

test('a job gives its result or its refusal, and one that outgrows its memory spoils no other', async () => {
  const run = openPool({ heapMb: 64 }).forAccount('ana').jobsOf('trial');
  await expect(run('refuse')).rejects.toMatchObject({
    status: 400,
    fields: { file: 'Row 3 has no date' },
  });
  await expect(run('hoard')).rejects.toMatchObject({ code: 'tooLarge' });
  expect(await run('echo', { rows: [1, 2] })).toEqual({ rows: [1, 2] });
});

test('a job that never ends is stopped', async () => {
  const run = openPool({ timeLimitMs: 1000 }).forAccount('ana').jobsOf('trial');
  await expect(run('spin')).rejects.toMatchObject({ code: 'unavailable' });
});

test('an account with much work takes one place, and the others take turns in the rest', async () => {
  const pool = openPool();
  const started = [];
  const [long, short] = [gate(), gate()];
  const work = (account, { opened }) =>
    pool.forAccount(account).inTurn(() => (started.push(account), opened));

  const anas = [work('ana', long), work('ana', long), work('ana', long)];
  const others = [work('bor', short), work('cene', short)];
  await setImmediate();
  expect(started).toEqual(['ana', 'bor']);

  short.open();
  await Promise.all(others);
  expect(started).toEqual(['ana', 'bor', 'cene']);
  long.open();
  await Promise.all(anas);
});

test("a full queue refuses its own account's next request, and nobody else's", async () => {
  const enqueue = accountQueues({ atOnce: 1, waiting: 1 });
  const { open, opened } = gate();
  const inHand = [enqueue('ana', () => opened), enqueue('ana', () => opened)];
  await expect(enqueue('ana', () => opened)).rejects.toMatchObject({ code: 'tooManyRequests' });
  expect(await enqueue('bor', async () => 'served')).toBe('served');

  open();
  await Promise.all(inHand);
  expect(await enqueue('ana', async () => 'served')).toBe('served');
});
