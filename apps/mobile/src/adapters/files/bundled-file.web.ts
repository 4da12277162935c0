import { ApiError } from '@tandem/core/api/errors';
import { Asset } from 'expo-asset';

export async function readBundledFile(module: number) {
  const response = await fetch(Asset.fromModule(module).uri).catch(() => null);
  if (!response?.ok) throw new ApiError('offline');
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}
