import { access, constants, mkdir } from 'node:fs/promises';
import { StartError } from '../settings';

/** A folder that exists keeps its permissions, so what goes in it is owner-only as well. */
export async function makeDataFolder(dataDir: string): Promise<void> {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await access(dataDir, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartError(`DATA_DIR ${dataDir} is not a folder that can be written to (${code}).`);
  }
}
