import { MAX_PAGE_SIZE } from '@tandem/core/api/endpoint';
import { type Flight, flightsApi } from '@tandem/core/api/flights';
import type { CsvDialect } from '@tandem/core/csv';
import { localDate } from '@tandem/core/dates';
import { countOf } from '@tandem/core/fields';
import { logbookCsv } from '@tandem/core/flights';
import { withServerFlights } from '@tandem/core/sync';
import { shareFile } from '@/adapters/files/files';
import { currentProfile } from '@/data/account';
import { call } from '@/data/api';
import { now } from '@/data/clock';
import { currentLogbook, syncNow } from '@/modules/sync';
import { confirm } from '@/theme/feedback/confirm';
import { isOffline } from '@/theme/feedback/failure';

function csvOf(flights: Flight[], dialect: CsvDialect) {
  const { header, records } = logbookCsv(currentLogbook().names, dialect);
  return header + records(flights);
}

async function everyServerFlight() {
  const flights: Flight[] = [];
  let cursor: string | undefined;
  do {
    const page = await call(flightsApi.list, { query: { limit: MAX_PAGE_SIZE, cursor } });
    flights.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return flights;
}

/** The server writes the file, unless some of the log is still only on this device. */
async function wholeLog(dialect: CsvDialect) {
  if ((await syncNow()) === 0) return call(flightsApi.exportCsv, { query: { dialect } });
  const fetched = await everyServerFlight();
  return csvOf(withServerFlights(currentLogbook(), fetched), dialect);
}

function share(content: string | Uint8Array, suffix = '') {
  const name = `logbook-${localDate(now(), currentProfile().timezone)}${suffix}.csv`;
  return shareFile({ name, mediaType: 'text/csv', content });
}

export async function exportCsv(dialect: CsvDialect) {
  try {
    await share(await wholeLog(dialect));
  } catch (error) {
    if (!isOffline(error)) throw error;
    const { flights } = currentLogbook();
    const agreed = await confirm({
      title: 'No connection',
      message: `The file will hold only what is on this device: ${countOf(flights.length, 'flight')}, pending ones included.`,
      action: 'Export these',
    });
    if (agreed) await share(csvOf(flights, dialect), '-this-device');
  }
}
