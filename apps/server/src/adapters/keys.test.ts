import { readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { temporaryFolder } from '../testing/temporary-folder';
import { deriveKeys, storedSecret } from './keys';

test('the secret is generated once', async () => {
  const folder = await temporaryFolder();
  const secret = await storedSecret(folder);
  expect(secret).toMatch(/^[0-9a-f]{64}$/);
  expect(await storedSecret(folder)).toBe(secret);
  expect(await readdir(folder)).toEqual(['secret']);
});

test('each purpose has a key of its own', () => {
  const keys = Object.values(deriveKeys('a secret')).map((key) => key.toString('hex'));
  expect(new Set(keys).size).toBe(3);
});
