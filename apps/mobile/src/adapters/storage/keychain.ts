import type { TextStorage } from '@tandem/core/sync';
import { secret } from './token';

// One secret holds every entry, since a keychain cannot list its keys.
const entries = secret('entries.v1');

const readAll = async () => JSON.parse((await entries.read()) ?? '{}') as Record<string, string>;

async function put(key: string, text?: string) {
  const all = JSON.stringify({ ...(await readAll()), [key]: text });
  await (all === '{}' ? entries.remove() : entries.write(all));
}

/** Storage that is as safe as the token's, for a few short values. */
export const keychain: TextStorage = {
  getAllKeys: async () => Object.keys(await readAll()),
  getItem: async (key) => (await readAll())[key] ?? null,
  setItem: put,
  removeItem: put,
};
