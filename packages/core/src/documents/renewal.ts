import type { DocumentType, PilotDocument } from '../api/documents';
import { addDays, type IsoDate } from '../dates';
import { foldForSearch } from '../fields';
import { currentDocuments } from './series';

/** How long before a document expires a new one of its kind may well be its successor. */
const RENEWAL_SEASON_DAYS = 90;

/** A document, or a form on its way to being one. */
interface Details {
  type: string;
  title: string;
  number: string;
  expiresOn: IsoDate | null;
}

/** Evens out punctuation, case, and the look-alikes that the reader confuses. */
function comparable(text: string): string {
  return foldForSearch(text)
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/o/g, '0')
    .replace(/[il]/g, '1');
}

const agree = (one: string, other: string) =>
  comparable(one) !== '' && comparable(one) === comparable(other);

export function sharesNumber(one: { number: string }, other: { number: string }): boolean {
  return agree(one.number, other.number);
}

/** A document of another type stands alone, so that it cannot end the warnings of this one. */
export const mayRenew = (scanned: { type?: string }, held: Details) => scanned.type === held.type;

/** Null where either has no date. */
export function compareExpiry(scanned: Pick<Details, 'expiresOn'>, held: Details) {
  if (!scanned.expiresOn || !held.expiresOn) return null;
  if (scanned.expiresOn === held.expiresOn) return 'same';
  return scanned.expiresOn > held.expiresOn ? 'later' : 'earlier';
}

/** A pilot holds one medical at a time, but may hold several licences and policies. */
function mayFollow(scanned: Details, held: Details, today: IsoDate): boolean {
  if (compareExpiry(scanned, held) !== 'later') return false;
  if (held.type === 'medical' || agree(scanned.title, held.title)) return true;
  const isDue = held.expiresOn !== null && held.expiresOn <= addDays(today, RENEWAL_SEASON_DAYS);
  return isDue && held.type !== 'other';
}

/** The current document that this one seems to be a version of: by its number, else by its dates. */
export function findReplaced(
  documents: readonly PilotDocument[],
  scanned: Details,
  today: IsoDate,
): PilotDocument | undefined {
  const ofItsType = currentDocuments(documents).filter((held) => mayRenew(scanned, held));
  // The nearest in time first, so that one which lapsed years ago is not the one asked about.
  const followed = ofItsType.filter((held) => mayFollow(scanned, held, today)).reverse();
  return (
    ofItsType.find((held) => sharesNumber(scanned, held)) ??
    followed.find((held) => agree(scanned.title, held.title)) ??
    followed[0]
  );
}

/** A document that was saved on its own, though it seems to have replaced this one. */
export function findSuccessor(
  documents: readonly PilotDocument[],
  held: PilotDocument,
  today: IsoDate,
): PilotDocument | undefined {
  return documents.find(
    (other) =>
      compareExpiry(other, held) === 'later' &&
      findReplaced([held], other, today) &&
      !documents.some(({ id, seriesId }) => seriesId === other.seriesId && id !== other.id),
  );
}

/**
 * The type that a scan was read as, where saving it as another could do harm: it would silence the
 * warnings of the document that it replaces, or keep health data without consent.
 */
export function conflictingType(
  read: DocumentType | null | undefined,
  saved: { type: string; replaces: boolean },
): DocumentType | null {
  if (!read || !saved.type || read === saved.type) return null;
  return saved.replaces || read === 'medical' ? read : null;
}

export const TYPE_WITH_ARTICLE: Record<DocumentType, string> = {
  licence: 'a licence',
  medical: 'a medical',
  insurance: 'an insurance',
  other: 'another kind of document',
};

export const looksLike = (type: DocumentType) => `This looks like ${TYPE_WITH_ARTICLE[type]}`;
