import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { LocalImage } from '../network/http';
import { isPdfName, type PhotoStore, type PhotoStoreKind } from './photo-store-types';

export const keepsScansOffline: boolean = true;

/**
 * iOS backs up all but the cache, and a medical does not belong in iCloud. The system may empty the
 * cache, so it takes only what the server can give again. Android's backup is off.
 */
function rootOf(kind: PhotoStoreKind) {
  return kind === 'saved' && Platform.OS === 'ios' ? Paths.cache : Paths.document;
}

export function photoStore(accountId: string, kind: PhotoStoreKind): PhotoStore {
  const folder = new Directory(rootOf(kind), 'photos-v1', accountId, kind);
  const fileOf = (name: string) => new File(folder, isPdfName(name) ? name : `${name}.jpg`);

  function written(name: string, bytes: Uint8Array) {
    const file = new File(folder, `${name}.part`);
    file.create({ overwrite: true });
    file.write(bytes);
    return file;
  }

  return {
    async put(name, photo) {
      folder.create({ idempotent: true, intermediates: true });
      // A move is whole or absent, so a full phone leaves no half picture under this name.
      const source = photo instanceof Uint8Array ? written(name, photo) : new File(photo.uri);
      await source.move(fileOf(name), { overwrite: true });
      return { uri: fileOf(name).uri };
    },

    async find(name) {
      const { exists, uri } = fileOf(name);
      return exists ? { uri } : undefined;
    },

    async removeWhere(unwanted) {
      if (!folder.exists) return;
      for (const file of folder.list()) {
        if (unwanted(file.name.replace(/\.(jpg|part)$/, ''))) file.delete();
      }
    },
  };
}

/** Deletes the temporary copy that the camera or the picker made. */
export function discardPhoto({ uri }: LocalImage) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export const bytesOf = ({ uri }: LocalImage): Promise<Uint8Array> => new File(uri).bytes();

/** For a printed page, which cannot load the phone's files. */
export async function dataAddressOf({ uri }: LocalImage) {
  return `data:image/jpeg;base64,${await new File(uri).base64()}`;
}
