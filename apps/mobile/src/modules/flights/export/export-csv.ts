import { MAX_PAGE_SIZE } from '@tandem/core/api/endpoint';
import { type Flight, type FlightFilter, flightsApi } from '@tandem/core/api/flights';
import type { CsvDialect } from '@tandem/core/csv';
import { localDate } from '@tandem/core/dates';
import { countOf } from '@tandem/core/fields';
import { matchesFilter } from '@tandem/core/flights';
import { logbookCsv } from '@tandem/core/flights-csv';
import { withServerFlights } from '@tandem/core/sync';
import { shareFile } from '@/adapters/files/files';
import { currentProfile } from '@/data/account';
import { call } from '@/data/api';
import { now } from '@/data/clock';
import { currentLogbook, syncNow } from '@/modules/sync';
import { confirm } from '@/theme/feedback/confirm';
import { isOffline } from '@/theme/feedback/failure';
import { isFiltering } from '../logbook/use-filter';

function csvOf(flights: Flight[], dialect: CsvDialect) {
  const { header, records } = logbookCsv(
    currentLogbook().names,
    dialect,
    currentProfile().timezone,
  );
  return header + records(flights);
}

function withPending(fetched: Flight[], filter: FlightFilter) {
  return withServerFlights(currentLogbook(), fetched).filter((flight) =>
    matchesFilter(flight, filter),
  );
}

async function everyServerFlight(filter: FlightFilter) {
  const flights: Flight[] = [];
  let cursor: string | undefined;
  do {
    const page = await call(flightsApi.list, {
      query: { ...filter, limit: MAX_PAGE_SIZE, cursor },
    });
    flights.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return flights;
}

/** The server writes the file, unless some of the log is still only on this device. */
async function wholeFile(dialect: CsvDialect, filter: FlightFilter) {
  if ((await syncNow()) === 0) return call(flightsApi.exportCsv, { query: { ...filter, dialect } });
  return csvOf(withPending(await everyServerFlight(filter), filter), dialect);
}

export async function exportCsv(dialect: CsvDialect, filter: FlightFilter) {
  const day = localDate(now(), currentProfile().timezone);
  const share = (content: string | Uint8Array, suffix = '') => {
    const name = `logbook-${day}${isFiltering(filter) ? '-filtered' : ''}${suffix}.csv`;
    return shareFile({ name, mediaType: 'text/csv', content });
  };
  try {
    await share(await wholeFile(dialect, filter));
  } catch (error) {
    if (!isOffline(error)) throw error;
    const flights = withPending([], filter);
    const agreed = await confirm({
      title: 'No connection',
      message: `The file will hold only what is on this device: ${countOf(flights.length, 'flight')}, pending ones included.`,
      action: 'Export these',
    });
    if (agreed) await share(csvOf(flights, dialect), '-this-device');
  }
}
