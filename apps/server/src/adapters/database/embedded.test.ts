import { fsyncSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { temporaryFolder } from '../../testing/temporary-folder';
import { openEmbedded } from './embedded';

vi.mock('node:fs', async (original) => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

test('after an interrupted first start it opens, and a commit waits for the disk', async () => {
  const dataDir = await temporaryFolder();
  await mkdir(join(dataDir, 'database.new'));
  await writeFile(join(dataDir, 'database.new', 'PG_VERSION'), '');
  const database = await openEmbedded(dataDir);
  onTestFinished(() => database.close());

  await database.transaction(async (db) => {
    await db.execute('create table landings (at date)');
    vi.mocked(fsyncSync).mockClear();
  });
  expect(fsyncSync).toHaveBeenCalled();
});
