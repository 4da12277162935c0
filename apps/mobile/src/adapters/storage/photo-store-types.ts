import type { LocalImage } from '../network/http';

/** A name that ends in `.pdf` stands for a PDF, and any other for a JPEG. */
export const isPdfName = (name: string) => name.endsWith('.pdf');

/** Scans on this device, by name. A name always stands for the same picture. */
export interface PhotoStore {
  /** Takes over a temporary file. Rejects when the device is full. */
  put(name: string, photo: LocalImage | Uint8Array): Promise<LocalImage>;
  find(name: string): Promise<LocalImage | undefined>;
  removeWhere(unwanted: (name: string) => boolean): Promise<void>;
}

/** Photos that wait to be saved, or copies of the scans that the server keeps. */
export type PhotoStoreKind = 'waiting' | 'saved';
