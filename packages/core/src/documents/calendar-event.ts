import { ALERT_HOUR } from '../alerts/alerts';
import { ALERT_DAYS } from '../alerts/urgency';
import type { PilotDocument } from '../api/documents';
import { formatDate, type IsoDate } from '../dates';
import { documentName } from './series';

/** An all-day event. Calendars get shared, so it never holds the document's number. */
export interface ExpiryEvent {
  /** The document's series, so that a renewal moves the event. It also stands in `notes`. */
  key: string;
  date: IsoDate;
  title: string;
  notes: string;
}

/** How long before the day starts each of an event's reminders fires. */
export const REMINDER_MINUTES = ALERT_DAYS.map((days) => (days * 24 - ALERT_HOUR) * 60);

/** Null for a document that does not expire. */
export function expiryEventOf(document: PilotDocument): ExpiryEvent | null {
  const { seriesId, expiresOn } = document;
  if (!expiresOn) return null;
  return {
    key: seriesId,
    date: expiresOn,
    title: `${documentName(document)} expires`,
    notes: `Valid through ${formatDate(expiresOn)}.\nTandem Logbook reference ${seriesId}`,
  };
}
