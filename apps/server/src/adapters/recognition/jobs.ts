import type { Reading } from '@tandem/core/api/reading';
import type { IsoDate } from '@tandem/core/dates';
import type { Straightening } from './straighten-photo';

export type Job =
  | { kind: 'read'; image: Buffer; today: IsoDate }
  | ({ kind: 'straighten'; image: Buffer } & Straightening);

export type Outcome =
  | { kind: 'read'; reading: Reading; peakMemoryBytes: number }
  | { kind: 'straighten'; jpeg: Buffer }
  | { kind: 'damaged' };
