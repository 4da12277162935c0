import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { inCheckout, npm, report, ROOT } from './checkout.js';

const OUTPUT = inCheckout('apps/mobile/dist');
const BUILT_FROM = join(OUTPUT, '.built-from');

const NOT_SOURCE =
  /^(\.|node_modules$|dist$|generated$|phone$|android$|ios$|testing$)|\.(test\.tsx?|tsbuildinfo)$/;
const COMPRESSIBLE = /\.(js|css|html|svg|ttf)$/;
// The two higher levels take ten times as long for a tenth less.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

function filesIn(folder, isWanted = () => true) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => isWanted(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesIn(path, isWanted) : [path];
    });
}

function fingerprintOfSources() {
  const sources = ['apps/mobile', 'packages/core'].flatMap((folder) =>
    filesIn(inCheckout(folder), (name) => !NOT_SOURCE.test(name)),
  );
  const hash = createHash('sha256');
  for (const file of [inCheckout('package-lock.json'), ...sources.sort()]) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

function compress(file) {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, BROTLI));
  writeFileSync(`${file}.gz`, gzipSync(bytes));
}

/** It keeps the app's own files and nothing else: with no runtime caching, no API reply. */
async function writeServiceWorker() {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: join(OUTPUT, 'service-worker.js'),
    globDirectory: OUTPUT,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json', '**/*.{br,gz}'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 5_000_000,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

/** Exports the app for the browser, unless the last export was of the same sources. */
export async function buildAppIfChanged() {
  const fingerprint = fingerprintOfSources();
  if (existsSync(BUILT_FROM) && readFileSync(BUILT_FROM, 'utf8') === fingerprint) return;

  report('Building the app. The first time takes about a minute…');
  npm(['run', 'build:web', '--workspace', '@tandem/mobile'], {
    env: { EXPO_OFFLINE: '1' },
    stdout: process.stderr,
  });
  for (const file of filesIn(OUTPUT)) if (COMPRESSIBLE.test(file)) compress(file);
  await writeServiceWorker();
  writeFileSync(BUILT_FROM, fingerprint);
}
