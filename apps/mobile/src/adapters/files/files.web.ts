import { type FileToShare, safeFileName } from './file-name';

const DOWNLOAD_START_MS = 60_000;

export async function shareFile({ name, mediaType, content }: FileToShare) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mediaType }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

/** A download belongs to the user, so the app has no copy to remove. */
export function forgetSharedFiles() {}
