import { type IDBPDatabase, openDB } from 'idb';
import type { LocalImage } from '../network/http';
import { isPdfName, type PhotoStore, type PhotoStoreKind } from './photo-store-types';

/** A browser may be shared, so until the app is installed, saved scans last only as long as the page. */
export const keepsScansOffline = window.matchMedia('(display-mode: standalone)').matches;

const STORE = 'photos';
const addresses = new Map<string, string>();
let opening: Promise<IDBPDatabase<{ [STORE]: { key: string; value: Blob } }>> | undefined;

const database = () =>
  (opening ??= openDB('waiting-photos', 1, { upgrade: (empty) => empty.createObjectStore(STORE) }));

const blobAt = async ({ uri }: LocalImage) => (await fetch(uri)).blob();

async function takeOver(name: string, photo: LocalImage | Uint8Array) {
  const type = isPdfName(name) ? 'application/pdf' : 'image/jpeg';
  if (photo instanceof Uint8Array) return new Blob([photo as BlobPart], { type });
  const blob = await blobAt(photo);
  discardPhoto(photo);
  return blob;
}

function addressFor(key: string, blob: Blob) {
  const uri = addresses.get(key) ?? URL.createObjectURL(blob);
  addresses.set(key, uri);
  return { uri };
}

export function photoStore(accountId: string, kind: PhotoStoreKind): PhotoStore {
  const prefix = `${accountId}/${kind}/`;
  return {
    async put(name, photo) {
      const blob = await takeOver(name, photo);
      if (kind === 'waiting' || keepsScansOffline)
        await (await database()).put(STORE, blob, prefix + name);
      return addressFor(prefix + name, blob);
    },

    async find(name) {
      const uri = addresses.get(prefix + name);
      if (uri) return { uri };
      const blob = await (await database()).get(STORE, prefix + name);
      return blob && addressFor(prefix + name, blob);
    },

    async removeWhere(unwanted) {
      const stored = await (await database()).getAllKeys(STORE);
      for (const key of new Set([...stored, ...addresses.keys()])) {
        if (!key.startsWith(prefix) || !unwanted(key.slice(prefix.length))) continue;
        URL.revokeObjectURL(addresses.get(key) ?? '');
        addresses.delete(key);
        await (await database()).delete(STORE, key);
      }
    },
  };
}

export function discardPhoto({ uri }: LocalImage) {
  URL.revokeObjectURL(uri);
}

export async function bytesOf(photo: LocalImage): Promise<Uint8Array> {
  return new Uint8Array(await (await blobAt(photo)).arrayBuffer());
}

export async function dataAddressOf(photo: LocalImage) {
  const blob = await blobAt(photo);
  return new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
