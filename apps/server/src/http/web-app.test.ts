import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { temporaryFolder } from '../testing/temporary-folder';
import { handleError } from './errors';
import { serveWebApp } from './web-app';

const BUILD = { 'index.html': 'page', '_expo/a1.js': 'script', '_expo/a1.js.br': 'packed' };

async function serverOf(files) {
  const root = await temporaryFolder();
  await mkdir(join(root, '_expo'));
  for (const [name, text] of Object.entries(files)) await writeFile(join(root, name), text);
  const app = Fastify().setErrorHandler(handleError);
  await serveWebApp(app, root);
  return (url, headers = {}) => app.inject({ url, headers });
}

test('every screen gets the page, which is checked for changes on each visit', async () => {
  const get = await serverOf(BUILD);
  for (const url of ['/', '/sign-in', '/invoices/new?issuerId=1']) {
    const { body, headers } = await get(url, { 'accept-encoding': 'br, gzip' });
    expect([body, headers['cache-control']]).toEqual(['page', 'no-cache']);
  }
});

test('a hashed file is kept for a year, and is compressed for a browser that asks', async () => {
  const get = await serverOf(BUILD);
  expect((await get('/_expo/a1.js')).body).toBe('script');
  expect(await get('/_expo/a1.js', { 'accept-encoding': 'gzip, br' })).toMatchObject({
    body: 'packed',
    headers: { 'content-encoding': 'br', 'cache-control': 'public, max-age=31536000, immutable' },
  });
});

test.each(['/api', '/api/nothing', '/_expo/old.js'])('%s is not found', async (url) => {
  const get = await serverOf(BUILD);
  expect((await get(url)).json()).toMatchObject({ code: 'notFound' });
});

test('with no build, the page says how to make one', async () => {
  const get = await serverOf({});
  expect((await get('/')).body).toContain('npm start');
});
