import { type DocumentType, type Side, SIDES } from '@tandem/core/api/documents';
import { invalidField, isApiError } from '@tandem/core/api/errors';
import type { Heavy } from '../../adapters/heavy-work/pool';
import { damagedPhoto, encodeScan, isPdf, openPhoto } from '../../adapters/images';
import type { DocumentReader } from '../../adapters/recognition/document-reader';
import type { Caller } from '../../call';
import type { Scan } from './scans';

export interface IncomingScan extends Scan {
  /** What the reader took it for, where it was read on arrival. */
  readAs?: DocumentType | null;
}

export type IncomingScans = Partial<Record<Side, IncomingScan>>;

interface Request {
  caller: Caller;
  heavy: Heavy;
  now: Date;
}

/** A busy reader is worth waiting for, but one that fails on a file must not keep it unsaved. */
function withoutReading(error: unknown) {
  if (isApiError(error, 'readerFailed')) return undefined;
  throw error;
}

/** Decodes files whole before anything is written, so that a damaged one replaces nothing. */
export function scanIntake(reader: DocumentReader, { caller, heavy, now }: Request) {
  async function take(side: Side, file: Buffer): Promise<Scan> {
    if (!isPdf(file)) {
      const content = await heavy.inTurn(() => encodeScan(openPhoto(file)).catch(damagedPhoto));
      return { content, pdfPages: null };
    }
    if (side === 'back') throw invalidField('back', 'Only the front can be a PDF');
    const { pageCount } = await reader.renderPdf(caller.id, file, []);
    return { content: file, pdfPages: pageCount };
  }

  async function readAndTake(side: Side, file: Buffer): Promise<IncomingScan> {
    const today = now.toISOString().slice(0, 10);
    const { reading } = (await reader.read(caller.id, file, today).catch(withoutReading)) ?? {};
    if (!reading?.rotation || isPdf(file)) {
      return { ...(await take(side, file)), readAs: reading?.type };
    }
    const framing = { rotation: reading.rotation, corners: null };
    const content = await reader.straighten(caller.id, file, framing);
    return { content, pdfPages: null, readAs: reading.type };
  }

  async function takeAll(files: Partial<Record<Side, Buffer>>, unread: Side[] = []) {
    const scans: IncomingScans = {};
    for (const side of SIDES) {
      const file = files[side];
      if (file) scans[side] = await (unread.includes(side) ? readAndTake : take)(side, file);
    }
    return scans;
  }

  return { take, takeAll };
}
