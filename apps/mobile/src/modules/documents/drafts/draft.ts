import type { PilotDocument, Side } from '@tandem/core/api/documents';
import type { Reading } from '@tandem/core/api/reading';
import type { Instant } from '@tandem/core/dates';
import {
  BLANK_DOCUMENT,
  documentValues,
  type FilledForm,
  type Framing,
  READ_FIELDS,
} from '@tandem/core/documents';
import { shallow } from 'zustand/shallow';
import type { PhotoSize } from '@/adapters/camera/photos';
import { newId } from '@/adapters/system/ids';

interface DraftFile {
  /** In the store of waiting photos. The names of pictures made from it start with this. */
  name: string;
  reading: Reading | null;
}

export interface DraftPhoto extends DraftFile, PhotoSize {
  /** Null until the pilot frames it. Until then the reading does. */
  framing: Framing | null;
  transparent?: boolean;
  /** The saved scan, opened to be cropped or turned. */
  isSavedScan?: boolean;
}

export interface DraftPdf extends DraftFile {
  /** As the pilot knows it. */
  fileName: string;
}

export type DraftScan = DraftPhoto | DraftPdf;

/** A document, or a change to one, up to the moment of Save. From then on it is the outbox's. */
export interface Draft extends FilledForm {
  /** The document's own. */
  id: string;
  isEdit: boolean;
  renewsId: string | null;
  /** The pilot has said that it replaces nothing. */
  standsAlone: boolean;
  /** A side that is left out stays as it is saved. */
  scans: Partial<Record<Side, DraftScan | 'removed'>>;
  /** When Save was pressed, in format 1, whose drafts waited for a signal by themselves. */
  savedAt?: Instant;
}

export function newDraft(renewed?: PilotDocument): Draft {
  const start = renewed
    ? { ...documentValues(renewed), expiresOn: '', noExpiry: false }
    : BLANK_DOCUMENT;
  return {
    id: newId(),
    isEdit: false,
    renewsId: renewed?.id ?? null,
    standsAlone: false,
    start,
    values: start,
    setByPilot: [],
    setBeforeRetake: [],
    scans: {},
  };
}

export function editDraft(document: PilotDocument): Draft {
  const start = documentValues(document);
  const { id } = document;
  return { ...newDraft(), id, isEdit: true, start, values: start, setByPilot: READ_FIELDS };
}

export const isPdf = (scan: DraftScan): scan is DraftPdf => 'fileName' in scan;

export function scanOf({ scans }: Draft, side: Side) {
  const scan = scans[side];
  return scan === 'removed' ? undefined : scan;
}

export function photoOf(draft: Draft, side: Side) {
  const scan = scanOf(draft, side);
  return scan && !isPdf(scan) ? scan : undefined;
}

const isSavedScan = (scan: DraftScan) => !isPdf(scan) && scan.isSavedScan === true;

/** What has just been photographed or picked, as against a saved scan that is being adjusted. */
export function newScanOf(draft: Draft, side: Side) {
  const scan = scanOf(draft, side);
  return scan && !isSavedScan(scan) ? scan : undefined;
}

export function changesSide(draft: Draft, side: Side) {
  const photo = photoOf(draft, side);
  return photo?.isSavedScan ? photo.framing !== null : draft.scans[side] !== undefined;
}

export function hasWork(draft: Draft) {
  const { start, values } = draft;
  return changesSide(draft, 'front') || changesSide(draft, 'back') || !shallow(start, values);
}
