import type { PilotDocument } from '@tandem/core/api/documents';
import type { IsoDate } from '@tandem/core/dates';
import type { ExpiryEvent } from '@tandem/core/documents';
import pLimit from 'p-limit';
import { create } from 'zustand';
import type { PlacedEvent } from '@/adapters/calendar/types';
import { accountStorage } from '@/adapters/storage/storage';
import { currentProfile } from '@/data/account';

export interface Entry extends PlacedEvent, ExpiryEvent {}

/** What this device knows of its calendars. It never goes to the server. */
interface CalendarRecord {
  chosenId: string | null;
  entries: Entry[];
  /** Every date that a series has had. An earlier install or another phone may have used one. */
  datesSeen: Record<string, IsoDate[]>;
}

const NOTHING_YET: CalendarRecord = { chosenId: null, entries: [], datesSeen: {} };

const withDatesSeen = (record: Omit<CalendarRecord, 'datesSeen'>): CalendarRecord => ({
  ...record,
  datesSeen: Object.fromEntries(record.entries.map(({ key, date }) => [key, [date]])),
});

const oneAtATime = pLimit(1);

export const useCalendarRecord = create<CalendarRecord>(() => NOTHING_YET);

export function entryOf({ entries }: CalendarRecord, seriesId: string) {
  return entries.find(({ key }) => key === seriesId);
}

/** Runs `work` alone, on the account's record, and keeps what it has done even if it then fails. */
export function withRecord<Result>(work: () => Promise<Result>, accountId = currentProfile().id) {
  const stored = accountStorage<CalendarRecord>(accountId, 'calendar', [withDatesSeen]);
  return oneAtATime(async () => {
    useCalendarRecord.setState((await stored.read()) ?? NOTHING_YET);
    return work().finally(() => stored.write(useCalendarRecord.getState()));
  });
}

export function noteEntry(key: string, entry: Entry | null) {
  useCalendarRecord.setState(({ entries }) => ({
    entries: [...entries.filter((other) => other.key !== key), ...(entry ? [entry] : [])],
  }));
}

export function noteDates(documents: readonly PilotDocument[]) {
  const datesSeen = { ...useCalendarRecord.getState().datesSeen };
  for (const { seriesId, expiresOn } of documents) {
    if (expiresOn) datesSeen[seriesId] = [...new Set([...(datesSeen[seriesId] ?? []), expiresOn])];
  }
  useCalendarRecord.setState({ datesSeen });
}

export function forgetSeries(key: string) {
  noteEntry(key, null);
  useCalendarRecord.setState(({ datesSeen: { [key]: forgotten, ...datesSeen } }) => ({
    datesSeen,
  }));
}
