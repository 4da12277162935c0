import { randomUUID } from 'node:crypto';
import { WEATHER_FIELDS } from '@tandem/core/api/flights';
import type { ImportPreview } from '@tandem/core/api/imports';
import { wallClock, type Instant } from '@tandem/core/dates';
import { foldForSearch } from '@tandem/core/fields';
import { loggedFlight, MIDDAY, startOf } from '@tandem/core/flights';
import type { ReadFlight } from '@tandem/core/importing';
import { flightMatcher, importKeyOf, type LoggedFlight } from './matching';
import { nameBook, type NameKind, type NamesByKind } from './names';

/** A flight must have a site, and this one holds those whose file names none. */
export const UNKNOWN_SITE = 'Unknown site';

const BATCH_SIZE = 250;
const FLIGHTS_SHOWN = 5;

export interface PlanRequest {
  known: NamesByKind;
  pilot: { id: string; timezone: string };
  at: Instant;
  /** Left out for a preview. */
  importId?: string;
}

export interface Plan {
  summary: Pick<
    ImportPreview,
    'added' | 'minutes' | 'alreadyThere' | 'firstFlights' | 'dates' | 'sharedWith'
  >;
  created: NamesByKind;
  /** Rows of the flights table, as JSON. */
  batches: string[];
}

/** Whether the file begins with its last flight, as our own export does. */
function runsBackwards(flights: ReadFlight[]): boolean {
  const [first, last] = [flights[0], flights.at(-1)];
  return Boolean(first && last && (first.exportedId ?? first.date > last.date));
}

/** Flights with no time follow each other from midday, a millisecond apart, in the file's order. */
function startAtOf({ date, time, instant }: ReadFlight, timezone: string, place: number): Instant {
  if (time) return startOf({ date, time }, timezone, instant ?? undefined);
  const midday = () => Date.parse(startOf({ date, time: MIDDAY }, timezone));
  return instant ?? new Date(midday() + place).toISOString();
}

const withoutNulls = (_: string, value: unknown) => value ?? undefined;

/** What importing these flights adds to a log that holds `logged` on their days. */
export function planImport(
  flights: ReadFlight[],
  logged: LoggedFlight[],
  request: PlanRequest,
): Plan {
  const { known, pilot, at, importId } = request;
  const names = nameBook(known);
  const isLogged = flightMatcher(logged);
  const backwards = runsBackwards(flights);
  const sharedWith = new Set<string>();

  function idOf(kind: Exclude<NameKind, 'site'>, name: string) {
    const named = name ? names.findOrAdd(kind, name) : undefined;
    if (named?.isCompany) sharedWith.add(named.name);
    return named?.id;
  }

  const fresh = flights.flatMap((read, index) => {
    const site = read.site || UNKNOWN_SITE;
    const importKey = importKeyOf({ ...read, site });
    if (isLogged(read, importKey, names.find('site', site)?.id)) return [];
    const atSite = names.findOrAdd('site', site, read.timezone ?? pilot.timezone);
    const ids = {
      siteId: atSite.id,
      wingId: idOf('wing', read.wing),
      harnessId: idOf('harness', read.harness),
      operatorId: idOf('operator', read.operator),
    };
    const timezone = read.timezone ?? atSite.timezone ?? pilot.timezone;
    return {
      read,
      site,
      ids,
      importKey,
      timezone,
      place: backwards ? flights.length - index : index,
    };
  });

  function rowOf({ read, ids, importKey, timezone, place }: (typeof fresh)[number]) {
    const entry = {
      ...read,
      ...ids,
      id: randomUUID(),
      startAt: startAtOf(read, timezone, place),
      timeKnown: Boolean(read.time ?? read.instant),
      timezone,
      billedElsewhere: read.kind === 'tandem',
      // No estimate is added to what the file said.
      typedWeather: WEATHER_FIELDS.filter((name) => !read.weatherEstimated || read[name] === null),
      importId,
    };
    const flight = loggedFlight(entry, { pilotId: pilot.id, siteTimezone: timezone, at });
    return Object.assign(flight, {
      importKey,
      passengerSearch: foldForSearch(flight.passengerName),
    });
  }

  const batches: string[] = [];
  for (let from = 0; importId && from < fresh.length; from += BATCH_SIZE) {
    batches.push(JSON.stringify(fresh.slice(from, from + BATCH_SIZE).map(rowOf), withoutNulls));
  }
  return {
    summary: {
      added: fresh.length,
      minutes: fresh.reduce((sum, { read }) => sum + (read.durationMin ?? 0), 0),
      alreadyThere: flights.length - fresh.length,
      firstFlights: fresh.slice(0, FLIGHTS_SHOWN).map(({ read, site, timezone }) => ({
        ...read,
        site,
        time: read.time ?? (read.instant && wallClock(read.instant, timezone).time),
      })),
      dates: datesOf(fresh.map(({ read }) => read)),
      sharedWith: [...sharedWith],
    },
    created: names.created,
    batches,
  };
}

export function datesOf(flights: ReadFlight[]) {
  const days = [...new Set(flights.map(({ date }) => date))].sort();
  const [from, to] = [days[0], days.at(-1)];
  return from && to ? { from, to } : null;
}
