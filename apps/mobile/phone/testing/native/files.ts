import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { basename, dirname, extname, join } from 'node:path';
import { Platform } from 'react-native';
import { phoneState, systemSheet } from './state';

const library = dirname(require.resolve('expo-file-system/package.json'));
export const FileSystem = jest.requireActual(join(library, 'mocks/FileSystem'));
const { FileSystemDirectory, FileSystemFile, cacheDirectory, documentDirectory } = FileSystem;

/** Stands for every font and picture of the app. expo-asset remembers where it is. */
const BUNDLED_FILE = `${FileSystem.bundleDirectory}asset`;

function filesUnder(folder) {
  return new FileSystemDirectory(folder)
    .listAsRecords()
    .flatMap(({ isDirectory, uri }) => (isDirectory ? filesUnder(uri) : [uri]));
}

/** The phone's files, on the in-memory file system that expo-file-system ships. */
export const files = phoneState(() => {
  FileSystem.__resetMockFileSystem();
  new FileSystemFile(BUNDLED_FILE).write('a bundled file');
  return {
    list: () => [documentDirectory, cacheDirectory].flatMap(filesUnder),
    exists: (uri) => new FileSystemFile(uri).exists,
    read: (uri) => Buffer.from(new FileSystemFile(uri).bytesSync()),
    write(uri, content) {
      const file = new FileSystemFile(uri);
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
      return uri;
    },
    remove: (uri) => new FileSystemFile(uri).delete(),
  };
});

export function cacheFile(extension, content) {
  return files.write(`${cacheDirectory}${randomUUID()}${extension}`, content);
}

/** A path on this computer, or `{ name, content, mimeType? }`. */
export function offered(file) {
  const { name, content, mimeType } =
    typeof file === 'string' ? { name: basename(file), content: readFileSync(file) } : file;
  const bytes = Buffer.from(content);
  const type = mimeType ?? MEDIA_TYPES[extname(name).toLowerCase()];
  return { uri: cacheFile(extname(name), bytes), name, size: bytes.length, mimeType: type };
}

const MEDIA_TYPES = {
  '.csv': Platform.OS === 'android' ? 'text/comma-separated-values' : 'text/csv',
  '.jpg': 'image/jpeg',
  '.pdf': 'application/pdf',
  '.png': 'image/png',
  '.xlsx': 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** `next` is what the pilot picks, once. Null cancels. */
export const documentPicker = phoneState(() => ({ next: null }));

export const ExpoDocumentPicker = {
  async getDocumentAsync({ type }) {
    const picked = [documentPicker.next ?? []].flat().map(offered);
    documentPicker.next = null;
    const admits = (mimeType) => (wanted) =>
      wanted === '*/*' || wanted === mimeType || wanted === mimeType?.replace(/\/.*/, '/*');
    // The system greys out a file of any other type.
    const assets = picked.filter(({ mimeType }) => type.some(admits(mimeType)));
    return assets.length === 0 ? { canceled: true, assets: null } : { canceled: false, assets };
  },
};

/** What went to the share sheet, and the pages that were printed to make PDFs. */
export const sharing = phoneState(() => ({ shared: [], printed: [] }));

const showShareSheet = systemSheet('Another share request is being processed now');

export const ExpoSharing = {
  async shareAsync(uri, { mimeType }) {
    if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
    const bytes = files.read(uri);
    const name = decodeURIComponent(basename(uri));
    await showShareSheet(Platform.OS === 'android');
    sharing.shared.push({ name, mimeType, bytes, text: bytes.toString() });
  },
};

export const ExpoPrint = {
  /** The "PDF" holds the page's HTML, for tests to read. */
  async printToFileAsync(options) {
    sharing.printed.push(options);
    return { uri: cacheFile('.pdf', `%PDF-1.4\n${options.html}`), numberOfPages: 1 };
  },
};

export const ExpoAsset = {
  downloadAsync: async () => BUNDLED_FILE,
};
