import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Side } from '@tandem/core/api/documents';

// Format 1 is the version byte, the nonce, the tag, then the file under AES-256-GCM.
const FORMAT = 1;
const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const TAG_START = 1 + NONCE_BYTES;
const BODY_START = TAG_START + TAG_BYTES;

export interface ScanPlace {
  documentId: string;
  side: Side;
}

/** Authenticated with the scan, so that one copied into another row does not decrypt. */
const bindingOf = ({ documentId, side }: ScanPlace) => Buffer.from(`${documentId}/${side}`);

export function encryptScan(key: Buffer, place: ScanPlace, file: Buffer): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, key, nonce).setAAD(bindingOf(place));
  const body = Buffer.concat([cipher.update(file), cipher.final()]);
  return Buffer.concat([Buffer.of(FORMAT), nonce, cipher.getAuthTag(), body]);
}

export function decryptScan(key: Buffer, place: ScanPlace, stored: Uint8Array): Buffer {
  if (stored[0] !== FORMAT) throw new Error(`A scan is stored in unknown format ${stored[0]}`);
  const nonce = stored.subarray(1, TAG_START);
  const decipher = createDecipheriv(CIPHER, key, nonce, { authTagLength: TAG_BYTES })
    .setAAD(bindingOf(place))
    .setAuthTag(stored.subarray(TAG_START, BODY_START));
  return Buffer.concat([decipher.update(stored.subarray(BODY_START)), decipher.final()]);
}
