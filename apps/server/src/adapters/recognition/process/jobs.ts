import type { ErrorCode } from '@tandem/core/api/errors';
import type { Reading } from '@tandem/core/api/reading';
import type { IsoDate } from '@tandem/core/dates';
import type { Framing } from '@tandem/core/documents';

/** What the reader's process can be asked, and what it answers. */
export interface Jobs {
  read: (input: {
    file: Buffer;
    today: IsoDate;
  }) => Promise<{ reading: Reading; peakMemoryBytes: number }>;
  straighten: (input: { file: Buffer } & Framing) => Promise<Buffer>;
  /** Pages count from 1. All are drawn when none are named. */
  renderPdf: (input: {
    file: Buffer;
    pageNumbers?: number[];
  }) => Promise<{ pageCount: number; pages: Buffer[] }>;
}

export type InputOf<Name extends keyof Jobs> = Parameters<Jobs[Name]>[0];
export type ResultOf<Name extends keyof Jobs> = Awaited<ReturnType<Jobs[Name]>>;

export type Job = { [Name in keyof Jobs]: { name: Name; input: InputOf<Name> } }[keyof Jobs];

export type Outcome<Result> =
  { result: Result } | { refusal: { code: ErrorCode; message: string } };
