import type { ReadingOptions } from '@tandem/core/api/imports';
import type { IsoDate } from '@tandem/core/dates';
import { readLog, type ReadFlight } from '@tandem/core/importing';
import { sheetsOf } from './files';
import { packer } from './parcels';
import { datesOf, type FileFlights } from './plan';

export { planImport as plan } from './plan';

export async function read(job: { file: Uint8Array; options: ReadingOptions; today: IsoDate }) {
  const parcels = packer();
  const days = new Set<IsoDate>();
  let first: ReadFlight | undefined;
  const flights = { count: 0, newestFirst: false };
  const understood = readLog(await sheetsOf(job.file), job.options, job.today, (flight) => {
    parcels.add(flight);
    days.add(flight.date);
    first ??= flight;
    flights.count++;
    // Our own export begins with the last flight, also when all are of one day.
    flights.newestFirst = Boolean(first.exportedId ?? first.date > flight.date);
  });
  const inFile: FileFlights = { ...flights, parcels: parcels.finish() };
  return { understood, dates: datesOf(days), flights: inFile };
}
