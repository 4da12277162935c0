import type { Side } from '@tandem/core/api/documents';
import type { Instant } from '@tandem/core/dates';
import type { Draft, DraftPhoto } from './draft';

interface Version1 extends Omit<Draft, 'scans' | 'standsAlone' | 'setBeforeRetake'> {
  photos: Partial<Record<Side, DraftPhoto | 'removed'>>;
  pending: { queuedAt: Instant } | null;
  refusal: string | null;
}

function withWholeReading(photo: DraftPhoto | 'removed') {
  if (photo === 'removed' || !photo.reading) return photo;
  return { ...photo, reading: { ...photo.reading, title: null, page: 1, pages: 1 } };
}

function fromVersion1({ photos, pending, refusal, ...draft }: Version1): Draft {
  const scans = Object.entries(photos).map(([side, photo]) => [side, withWholeReading(photo)]);
  return {
    ...draft,
    standsAlone: false,
    // No reading gave a title then.
    setByPilot: [...draft.setByPilot, 'title'],
    setBeforeRetake: [],
    scans: Object.fromEntries(scans),
    savedAt: pending?.queuedAt,
  };
}

export const DRAFT_UPGRADES = [fromVersion1];
