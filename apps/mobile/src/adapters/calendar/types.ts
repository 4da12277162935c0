import type { ExpiryEvent } from '@tandem/core/documents';

interface CalendarChoice {
  id: string;
  name: string;
  /** Tells apart two of one name, such as iCloud's and Outlook's "Calendar". */
  account: string;
}

/** Where an event stands. The ids mean something on this device alone. */
export interface PlacedEvent {
  eventId: string;
  calendarId: string;
}

export interface DeviceCalendar {
  hasAccess(): Promise<boolean>;
  askForAccess(): Promise<boolean>;
  /** Those that take events, the device's usual one first. */
  calendars(): Promise<CalendarChoice[]>;
  /** Our events with this key: the one known by `eventId`, and any on these dates. */
  find(sought: { key: string; eventId?: string; dates: string[] }): Promise<PlacedEvent[]>;
  add(event: ExpiryEvent, calendarId: string): Promise<PlacedEvent>;
  update(placed: PlacedEvent, event: ExpiryEvent): Promise<void>;
  remove(placed: PlacedEvent): Promise<void>;
}
