import { hkdfSync, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { makeDataFolder } from './data-folder';

export type Keys = Record<'tokens' | 'signInProofs' | 'scans', Buffer>;

/** The purposes are part of the stored format: renaming one makes what it protects unreadable. */
export function deriveKeys(secret: string): Keys {
  const key = (purpose: string) =>
    Buffer.from(hkdfSync('sha256', secret, 'tandem-logbook', purpose, 32));
  return { tokens: key('tokens'), signInProofs: key('sign-in proofs'), scans: key('scans') };
}

export async function storedSecret(dataDir: string): Promise<string> {
  const file = join(dataDir, 'secret');
  if (!existsSync(file)) {
    await makeDataFolder(dataDir);
    // Linked once it is whole, so that no crash leaves it empty and no other copy replaces it.
    const draft = `${file}.${randomBytes(4).toString('hex')}`;
    await writeFile(draft, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
    await link(draft, file).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') throw error;
    });
    await rm(draft);
  }
  return (await readFile(file, 'utf8')).trim();
}
