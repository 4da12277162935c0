import { spawnSync } from 'node:child_process';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { temporaryFolder } from '../../testing/temporary-folder';
import { lockDirectory } from './lock';

async function folderClaimedBy(pid) {
  const folder = await temporaryFolder();
  await writeFile(join(folder, `in-use-by-${pid}`), '');
  return folder;
}

test('a folder that a running process holds is refused, and stays with that process', async () => {
  const folder = await folderClaimedBy(process.ppid);
  await expect(lockDirectory(folder)).rejects.toThrow(`in use by process ${process.ppid}`);
  expect(await readdir(folder)).toEqual([`in-use-by-${process.ppid}`]);
});

test('the claim of a process that has ended is taken over', async () => {
  const folder = await folderClaimedBy(spawnSync(process.execPath, ['--version']).pid);
  const unlock = await lockDirectory(folder);
  expect(await readdir(folder)).toEqual([`in-use-by-${process.pid}`]);
  await unlock();
  expect(await readdir(folder)).toEqual([]);
});
