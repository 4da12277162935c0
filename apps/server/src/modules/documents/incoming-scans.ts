import type { DocumentType, Side } from '@tandem/core/api/documents';
import type { Scan } from './scans';

export interface IncomingScan extends Scan {
  /** What the reader took it for, where it was read on arrival. */
  readAs?: DocumentType | null;
}

export type IncomingScans = Partial<Record<Side, IncomingScan>>;
