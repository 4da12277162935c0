import { hkdfSync, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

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
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await writeFile(file, randomBytes(32).toString('hex'), {
      mode: 0o600,
      flag: 'wx',
      flush: true,
    });
  }
  return readFile(file, 'utf8');
}
