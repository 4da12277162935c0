import type { ReadingOptions } from '@tandem/core/api/imports';
import type { IsoDate } from '@tandem/core/dates';
import { readLog } from '@tandem/core/importing';
import { sheetsOf } from './files';
import { packer } from './parcels';
import { datesOf, type FileFlights } from './plan';

export { planImport as plan } from './plan';

export async function read(job: { file: Uint8Array; options: ReadingOptions; today: IsoDate }) {
  const { flights, ...understood } = readLog(await sheetsOf(job.file), job.options, job.today);
  const parcels = packer();
  flights.forEach(parcels.add);
  const [first, last] = [flights[0], flights.at(-1)];
  const inFile: FileFlights = {
    parcels: parcels.finish(),
    count: flights.length,
    // Our own export begins with the last flight, also when all are of one day.
    newestFirst: Boolean(first && last && (first.exportedId ?? first.date > last.date)),
  };
  return { understood, dates: datesOf(flights.map(({ date }) => date)), flights: inFile };
}
