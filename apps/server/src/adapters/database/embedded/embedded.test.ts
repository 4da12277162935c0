import { fsyncSync, statfsSync } from 'node:fs';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { expect, onTestFinished, test, vi } from 'vitest';
import { temporaryFolder } from '../../../testing/temporary-folder';
import { openEmbedded } from '.';
import { durableFilesIn } from './durable-files';

vi.mock('node:fs', async (original) => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync), statfsSync: vi.fn(fs.statfsSync) };
});

function leaveFree(megabytes) {
  vi.mocked(statfsSync).mockReturnValue({ bavail: megabytes, bsize: 1024 * 1024 });
  onTestFinished(() => void vi.mocked(statfsSync).mockReset());
}

async function filesHolding(text, folder) {
  const found = [];
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    if (entry.isFile() && (await readFile(path)).includes(text)) found.push(path);
  }
  return found;
}

test('a start on a full disk says so', async () => {
  leaveFree(0);
  await expect(openEmbedded(await temporaryFolder())).rejects.toThrow('less than 20 MB free');
});

test('the database outlasts an interrupted first start and a full disk, notices growth, and erases for good', async () => {
  const dataDir = await temporaryFolder();
  await mkdir(join(dataDir, 'database.new'));
  await writeFile(join(dataDir, 'database.new', 'PG_VERSION'), '');
  const database = await openEmbedded(dataDir);
  const run = (statement) => database.transaction((db) => db.execute(statement));
  const board = () => run("insert into passengers values ('Zora Zabukovec'), ('Zora Zabukovec')");
  await run('create table passengers (name text)');

  const log = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  leaveFree(14);
  await expect(board()).rejects.toMatchObject({ cause: { code: '25006' } });
  expect((await run('select * from passengers')).rows).toEqual([]);
  leaveFree(100);
  await board();
  expect(log.mock.calls.join()).toMatch(/less than 20 MB free[^]*has room again/);
  log.mockRestore();

  await run("insert into passengers select 'Zora Zabukovec' from generate_series(1, 998)");
  const sizeKnown = async () =>
    (await run("select reltuples from pg_class where relname = 'passengers'")).rows[0].reltuples;
  await expect.poll(sizeKnown, { interval: 5, timeout: 60_000 }).toBe(1000);

  await run('delete from passengers');
  expect(await filesHolding('Zabukovec', dataDir)).not.toEqual([]);
  database.eraseTraces();
  await database.close();
  expect(await filesHolding('Zabukovec', dataDir)).toEqual([]);

  // Opened on this thread, where its calls to the disk can be seen.
  const client = await PGlite.create(durableFilesIn(join(dataDir, 'database')));
  vi.mocked(fsyncSync).mockClear();
  await client.query("insert into passengers values ('Ana')");
  expect(fsyncSync, 'a commit waits for the disk').toHaveBeenCalled();
  await client.close();
}, 240_000);
