import type { Reading } from '@tandem/core/api/reading';
import type { IsoDate } from '@tandem/core/dates';
import type { Framing } from '@tandem/core/documents';

export type Job =
  | { kind: 'read'; image: Buffer; today: IsoDate }
  | ({ kind: 'straighten'; image: Buffer } & Framing);

export type Outcome =
  | { kind: 'read'; reading: Reading; peakMemoryBytes: number }
  | { kind: 'straighten'; jpeg: Buffer }
  | { kind: 'damaged' };
