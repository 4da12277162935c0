import { randomUUID } from 'node:crypto';
import { WEATHER_FIELDS, type Flight } from '@tandem/core/api/flights';
import type { ImportPreview } from '@tandem/core/api/imports';
import { localDate, wallClock, type Instant, type IsoDate } from '@tandem/core/dates';
import { foldForSearch } from '@tandem/core/fields';
import { loggedFlight, MIDDAY, startOf } from '@tandem/core/flights';
import type { ReadFlight } from '@tandem/core/importing';
import { flightMatcher, importKeyOf, type LoggedFlight } from './matching';
import { nameBook, type NameKind, type NamesByKind } from './names';
import { packer, unpacked, type Parcel } from './parcels';

/** A flight must have a site, and this one holds those whose file names none. */
export const UNKNOWN_SITE = 'Unknown site';

const FLIGHTS_SHOWN = 5;

export interface FileFlights {
  parcels: Parcel[];
  count: number;
  newestFirst: boolean;
}

interface PlanRequest {
  flights: FileFlights;
  /** What the log already holds on their days. */
  logged: Parcel[];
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
  /** Rows of the flights table. */
  batches: Parcel[];
}

export function datesOf(dates: Iterable<IsoDate>) {
  const days = [...new Set(dates)].sort();
  const [from, to] = [days[0], days.at(-1)];
  return from && to ? { from, to } : null;
}

/** Flights with no time follow each other from midday, a millisecond apart, in the file's order. */
function startAtOf({ date, time, instant }: ReadFlight, timezone: string, place: number): Instant {
  if (time) return startOf({ date, time }, timezone, instant ?? undefined);
  const midday = () => Date.parse(startOf({ date, time: MIDDAY }, timezone));
  return instant ?? new Date(midday() + place).toISOString();
}

type Placing = Pick<Flight, 'siteId' | 'wingId' | 'harnessId' | 'operatorId' | 'timezone'>;

/** Makes rows of the flights table. Each starts as a copy of one, which is quicker than core's parsing. */
function rowMaker({ pilot, at, importId }: PlanRequest) {
  const entry = { id: '', siteId: '', startAt: at, importId };
  const logged = loggedFlight(entry, { pilotId: pilot.id, siteTimezone: pilot.timezone, at });
  const blank = { ...logged, importKey: '', passengerSearch: '' };

  return (read: ReadFlight, placing: Placing, place: number, importKey: string) => {
    const { date, time, instant, exportedId, site, wing, harness, operator, ...said } = read;
    const startAt = startAtOf(read, placing.timezone, place);
    return Object.assign({ ...blank }, said, placing, {
      id: randomUUID(),
      startAt,
      timeKnown: Boolean(time ?? instant),
      localDate: instant && !time ? localDate(instant, placing.timezone) : date,
      billedElsewhere: read.kind === 'tandem',
      // No estimate is added to what the file said.
      typedWeather: WEATHER_FIELDS.filter((name) => !read.weatherEstimated || read[name] === null),
      importKey,
      passengerSearch: foldForSearch(read.passengerName),
    });
  };
}

/** What importing a file's flights adds to the log. */
export function planImport(request: PlanRequest): Plan {
  const { flights, pilot } = request;
  const names = nameBook(request.known);
  const rowOf = rowMaker(request);
  const isLogged = flightMatcher(unpacked<LoggedFlight>(request.logged));
  const [sharedWith, days, rows] = [new Set<string>(), new Set<IsoDate>(), packer()];
  const firstFlights: Plan['summary']['firstFlights'] = [];
  let [seen, added, minutes] = [0, 0, 0];

  function idOf(kind: Exclude<NameKind, 'site'>, name: string) {
    const named = name ? names.findOrAdd(kind, name) : undefined;
    if (named?.isCompany) sharedWith.add(named.name);
    return named?.id ?? null;
  }

  for (const read of unpacked<ReadFlight>(flights.parcels)) {
    seen++;
    read.site ||= UNKNOWN_SITE;
    const importKey = importKeyOf(read);
    if (isLogged(read, importKey, names.find('site', read.site)?.id)) continue;

    const site = names.findOrAdd('site', read.site, read.timezone ?? pilot.timezone);
    const placing = {
      siteId: site.id,
      wingId: idOf('wing', read.wing),
      harnessId: idOf('harness', read.harness),
      operatorId: idOf('operator', read.operator),
      timezone: read.timezone ?? site.timezone ?? pilot.timezone,
    };
    days.add(read.date);
    minutes += read.durationMin ?? 0;
    if (added++ < FLIGHTS_SHOWN) {
      const time = read.time ?? (read.instant && wallClock(read.instant, placing.timezone).time);
      firstFlights.push({ ...read, time });
    }
    const place = flights.newestFirst ? flights.count - seen : seen;
    if (request.importId) rows.add(rowOf(read, placing, place, importKey));
  }

  const alreadyThere = flights.count - added;
  return {
    summary: {
      added,
      minutes,
      alreadyThere,
      firstFlights,
      dates: datesOf(days),
      sharedWith: [...sharedWith],
    },
    created: names.created,
    batches: rows.finish(),
  };
}
