import { accountApi } from '@tandem/core/api/account';
import { localDate } from '@tandem/core/dates';
import { logbookCsv } from '@tandem/core/flights-csv';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { shareFile } from '@/adapters/files/files';
import { currentProfile } from '@/data/account';
import { call } from '@/data/api';
import { now } from '@/data/clock';
import { currentLogbook, pendingFlights, syncNow } from '@/modules/sync';

/** A flight that the server has not taken is the pilot's data all the same. */
function withPendingFlights(archive: Uint8Array) {
  const flights = pendingFlights();
  if (flights.length === 0) return archive;
  const { header, records } = logbookCsv(
    currentLogbook().names,
    'comma',
    currentProfile().timezone,
  );
  const files = {
    ...unzipSync(archive),
    'flights-pending.csv': strToU8(header + records(flights)),
  };
  return zipSync(files, { level: 0 });
}

export async function exportAllData() {
  await syncNow();
  const content = withPendingFlights(await call(accountApi.exportAll));
  const name = `tandem-logbook-${localDate(now(), currentProfile().timezone)}.zip`;
  await shareFile({ name, mediaType: accountApi.exportAll.download, content });
}
