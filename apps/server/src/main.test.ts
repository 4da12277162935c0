import { once } from 'node:events';
import { readdir, stat, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { profileApi } from '@tandem/core/api/profile';
import { freePort } from './testing/free-port';
import { FROM_SOURCE, launch, startServerProcess } from './testing/server-process';
import { temporaryFolder } from './testing/temporary-folder';

const SLOW = { timeout: 240_000 };

const run = (settings, ...args) => launch(settings, [...FROM_SOURCE, ...args]).ended;

/** One line, so no stack trace. */
async function expectRefusal(ending, words) {
  const { status, stderr } = await ending;
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(words)]);
  expect(status).toBe(1);
}

async function startServer(settings) {
  const server = await startServerProcess(settings);
  onTestFinished(async () => void (await server.stop()));
  return server;
}

test('--help and --version work whatever the settings', async () => {
  expect((await run({ PORT: 'x' }, '--version')).stdout).toMatch(/^\d+\.\d+\.\d+\n$/);
  expect((await run({ PORT: 'x' }, '--help')).stdout).toMatch(/plan [^]*DATABASE_URL/);
});

test('a wrong setting, database or data folder is named', SLOW, async () => {
  const file = join(await temporaryFolder(), 'file');
  await writeFile(file, '');
  const DATABASE_URL = `postgres://tandem:hunter2@127.0.0.1:${await freePort()}/tandem`;

  await expectRefusal(run({ PORT: 'eighty' }), 'PORT must be');
  await expectRefusal(run({ DATA_DIR: file }), `DATA_DIR ${file} is not a folder`);
  const unreachable = run({ DATABASE_URL, SECRET: 's'.repeat(32) });
  await expectRefusal(unreachable, 'DATABASE_URL: connect ECONNREFUSED');
  expect((await unreachable).stderr).not.toContain('hunter2');
});

test('a busy port is named, and the data folder is left unlocked', SLOW, async () => {
  const DATA_DIR = await temporaryFolder();
  const other = createServer().listen(0, '127.0.0.1');
  await once(other, 'listening');
  onTestFinished(() => void other.close());

  const PORT = String(other.address().port);
  await expectRefusal(run({ DATA_DIR, PORT }), `Port ${PORT} is in use`);
  expect(await readdir(DATA_DIR)).toEqual(['database', 'secret']);
});

test('the data is private, locked while serving, and kept over a restart', SLOW, async () => {
  const DATA_DIR = join(await temporaryFolder(), 'data');
  const settings = { DATA_DIR, PORT: String(await freePort()) };
  const setPlan = (email, until) => run(settings, 'plan', email, '--until', until);
  const server = await startServer(settings);
  const pilot = await server.signIn('ana@example.com');

  for (const name of ['', 'secret', 'database']) {
    expect((await stat(join(DATA_DIR, name))).mode & 0o077).toBe(0);
  }
  await expectRefusal(run({ DATA_DIR }), `in use by process ${server.pid}`);
  await expectRefusal(setPlan(pilot.email, '2099-12-31'), `in use by process ${server.pid}`);
  expect(await server.stop()).toMatchObject({ status: 0, stderr: '' });

  await expectRefusal(setPlan(pilot.email, '31.12.2099'), 'YYYY-MM-DD');
  await expectRefusal(setPlan('bor@example.com', '2099-12-31'), 'No account');
  expect(await setPlan('Ana@Example.com', '2099-12-31')).toMatchObject({ status: 0 });

  await startServer(settings);
  expect(await pilot.call(profileApi.get)).toMatchObject({ planState: 'active' });
});

test('a request in hand is answered before the server stops', SLOW, async () => {
  const server = await startServer({ DATA_DIR: await temporaryFolder() });
  const slow = request(`${server.url}/api/auth/link`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(slow, 'continue');

  const stopped = server.stop();
  await expect
    .poll(() => server.send('GET', '/api/health').catch(() => 'closed'), { timeout: 10_000 })
    .toBe('closed');
  slow.end(JSON.stringify({ email: 'ana@example.com' }));

  const [response] = await once(slow, 'response');
  expect(response.resume().statusCode).toBe(200);
  expect((await stopped).status).toBe(0);
});
