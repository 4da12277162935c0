import { readFile } from 'node:fs/promises';
import { inCheckout, ROOT } from './checkout.js';

/** Bundles the server with core and core's libraries. The package's own dependencies stay out. */
export async function buildServer() {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(await readFile(inCheckout('package.json'), 'utf8'));
  await build({
    absWorkingDir: ROOT,
    entryPoints: {
      main: 'apps/server/src/main.ts',
      'database-thread': 'apps/server/src/database-thread.ts',
      worker: 'apps/server/src/worker.ts',
      'recognition-process': 'apps/server/src/adapters/recognition/recognition-process.ts',
      'model-process': 'apps/server/src/adapters/recognition/model-process.ts',
    },
    outdir: 'apps/server/dist',
    bundle: true,
    // Keeps the database driver that is not in use from being loaded.
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    // Bundled CommonJS libraries still call `require` for Node's own modules.
    banner: {
      js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);",
    },
    logLevel: 'warning',
  });
}
