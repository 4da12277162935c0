/** A name that no file system or share target reads as a path. */
export function safeFileName(name: string) {
  return name.replace(/[^\p{L}\p{N}._-]+/gu, '-').replace(/^[.-]+/, '');
}

export interface FileToShare {
  /** With its extension. */
  name: string;
  mediaType: string;
  content: string | Uint8Array;
}
