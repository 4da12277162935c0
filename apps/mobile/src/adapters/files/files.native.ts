import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { type FileToShare, safeFileName } from './file-name';

const outbox = () => new Directory(Paths.cache, 'outbox');

/** Where a file waits to be shared. The receiving app may read it long after the sheet closes. */
export function outboxFile(name: string) {
  outbox().create({ idempotent: true });
  const file = new File(outbox(), safeFileName(name));
  if (file.exists) file.delete();
  return file;
}

/** Opens the share sheet on a phone, and downloads in a browser. */
export async function shareFile({ name, mediaType, content }: FileToShare) {
  const file = outboxFile(name);
  file.create();
  file.write(content);
  await Sharing.shareAsync(file.uri, { mimeType: mediaType, dialogTitle: name });
}

export function forgetSharedFiles() {
  if (outbox().exists) outbox().delete();
}
