import { spawnSync } from 'node:child_process';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { temporaryFolder } from '../../../testing/temporary-folder';
import { lockDirectory } from './lock';

async function folderClaimedBy(pid) {
  const folder = await temporaryFolder();
  await writeFile(join(folder, `in-use-by-${pid}`), '');
  return folder;
}

async function expectTakenOver(folder) {
  const unlock = await lockDirectory(folder);
  expect(await readdir(folder)).toEqual([expect.stringContaining(`in-use-by-${process.pid}-`)]);
  await unlock();
  expect(await readdir(folder)).toEqual([]);
}

test.each(['data', 'a long name '.repeat(12)])(
  'a second server with the same process id, as in another container, is refused: %s',
  async (name) => {
    const folder = join(await temporaryFolder(), name);
    await mkdir(folder);
    const unlock = await lockDirectory(folder);
    const claims = await readdir(folder);

    await expect(lockDirectory(folder)).rejects.toThrow(`in use by process ${process.pid}`);
    expect(await readdir(folder)).toEqual(claims);
    await unlock();
    await expectTakenOver(folder);
  },
);

test("a killed server's claim is taken over, though another process now has its id", async () => {
  const folder = await temporaryFolder();
  const claimAndDie = `require('net').createServer().listen('in-use-by-${process.ppid}-0a', () => process.kill(process.pid, 'SIGKILL'))`;
  spawnSync(process.execPath, ['-e', claimAndDie], { cwd: folder });
  expect(await readdir(folder)).toHaveLength(1);
  await expectTakenOver(folder);
});

test('a claim that is a plain file holds while its process runs', async () => {
  const folder = await folderClaimedBy(process.ppid);
  await expect(lockDirectory(folder)).rejects.toThrow(`in use by process ${process.ppid}`);
  expect(await readdir(folder)).toEqual([`in-use-by-${process.ppid}`]);

  await expectTakenOver(await folderClaimedBy(spawnSync(process.execPath, ['--version']).pid));
});
