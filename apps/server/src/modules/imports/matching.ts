import { createHash } from 'node:crypto';
import type { Flight } from '@tandem/core/api/flights';
import { wallClock } from '@tandem/core/dates';
import { nameKey, type ReadFlight } from '@tandem/core/importing';

/** Enough of a flight in the log to know its row again. */
export type LoggedFlight = Pick<
  Flight,
  'id' | 'localDate' | 'startAt' | 'timezone' | 'siteId' | 'durationMin' | 'passengerName'
> & { importKey: string | null };

/** Leaves out money, notes and weather, so that a row corrected in the sheet is the same flight. */
export function importKeyOf(flight: ReadFlight): string {
  const { kind, date, time, instant, durationMin, site, wing, operator, passengerName } = flight;
  const names = nameKey([site, wing, operator, passengerName].join('|'));
  const said = [kind, date, time ?? instant, durationMin, names].join('|');
  return createHash('sha256').update(said).digest('base64').slice(0, 16);
}

/**
 * Tells whether the log already has a row's flight: by its exported id, by the row that it was
 * imported from, or as one logged by hand. Each flight answers for one row only, so identical rows
 * stay separate flights.
 */
export function flightMatcher(logged: Iterable<LoggedFlight>) {
  const unmatched = new Set<string>();
  const idsByKey = new Map<string, string[]>();
  const offer = (key: string, id: string) => {
    if (!idsByKey.get(key)?.push(id)) idsByKey.set(key, [id]);
  };
  const atTime = (siteId: string, date: string, time: string) => [siteId, date, time].join();
  const onDay = (
    siteId: string,
    date: string,
    flight: Pick<Flight, 'durationMin' | 'passengerName'>,
  ) => [siteId, date, flight.durationMin, nameKey(flight.passengerName)].join();

  for (const flight of logged) {
    const { id, siteId, localDate, startAt, timezone, importKey } = flight;
    unmatched.add(id);
    if (importKey) {
      offer(importKey, id);
    } else {
      offer(atTime(siteId, localDate, wallClock(startAt, timezone).time), id);
      offer(onDay(siteId, localDate, flight), id);
    }
  }

  function take(key: string): boolean {
    const ids = idsByKey.get(key) ?? [];
    for (let id = ids.pop(); id; id = ids.pop()) if (unmatched.delete(id)) return true;
    return false;
  }

  return (flight: ReadFlight, importKey: string, siteId = ''): boolean => {
    const { exportedId, date, time } = flight;
    return (
      unmatched.delete(exportedId ?? '') ||
      take(importKey) ||
      take(time ? atTime(siteId, date, time) : onDay(siteId, date, flight))
    );
  };
}
