import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';

const require = createRequire(import.meta.url);
const { version } = require(join(require.resolve('@electric-sql/pglite'), '../../package.json'));
const COPY = join(tmpdir(), `tandem-blank-pglite-${version}.tar`);

/** Setting a database up takes five times as long as loading one, so the first is kept as a copy. */
export async function blankDatabase(): Promise<PGlite> {
  if (existsSync(COPY)) return PGlite.create({ loadDataDir: new Blob([await readFile(COPY)]) });
  const client = await PGlite.create();
  // Renamed once whole, since several test files start at once.
  const draft = `${COPY}.${randomUUID()}`;
  await writeFile(draft, Buffer.from(await (await client.dumpDataDir('none')).arrayBuffer()));
  await rename(draft, COPY);
  return client;
}
