import { getDocumentAsync } from 'expo-document-picker';

export interface PickedFile {
  /** A temporary copy: a `file:` address on a phone, and `blob:` in a browser. */
  uri: string;
  name: string;
  /** As the system names it, which is a guess from the name. */
  mediaType: string | undefined;
  bytes: number | undefined;
}

/** Opens the system's file picker, which needs no permission. Null when nothing is picked. */
export async function pickFile(mediaTypes: readonly string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: [...mediaTypes], base64: false });
  const file = assets?.[0];
  return file
    ? { uri: file.uri, name: file.name, mediaType: file.mimeType, bytes: file.size }
    : null;
}
