import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readingApi } from '@tandem/core/api/reading';
import { startServerProcess } from '../../apps/server/src/testing/server-process';
import manifest from '../../package.json';

const FIRST_SCRIPT_LIMIT = 2_500_000;

const [command = 'tandem-logbook'] = process.argv.slice(2);
assert.equal(execFileSync(command, ['--version'], { encoding: 'utf8' }).trim(), manifest.version);

const DATA_DIR = await mkdtemp(join(tmpdir(), 'tandem-package-'));
const server = await startServerProcess({ DATA_DIR }, [command]);
try {
  const page = await (await server.send('GET', '/sign-in')).text();
  const script = await server.send('GET', /<script src="([^"]+)"/.exec(page)?.[1] ?? '/_expo/none');
  assert.equal(script.status, 200);
  assert.ok(script.headers.get('content-encoding'), 'the script is sent compressed');

  const code = await script.text();
  const size = Buffer.byteLength(code);
  assert.ok(size <= FIRST_SCRIPT_LIMIT, `the first screen needs ${size} bytes of script`);
  assert.match(await (await server.send('GET', '/service-worker.js')).text(), /index\.html/);

  const fonts = code.match(/\/assets\/[^"]+\.ttf/g) ?? [];
  assert.ok(fonts.length > 0, 'the script names its fonts');
  for (const font of fonts) assert.equal((await server.send('HEAD', font)).status, 200, font);

  const pilot = await server.signIn('pilot@example.com');
  const image = await readFile('samples/licence.jpg');
  const { number, expiresOn } = await pilot.call(readingApi.read, { image });
  assert.deepEqual({ number, expiresOn }, { number: 'SI-JP-2741', expiresOn: '2031-03-31' });
} finally {
  await server.stop();
  await rm(DATA_DIR, { recursive: true });
}
console.log('The installed command serves the app and reads a scan.');
