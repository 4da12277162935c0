import type { ReadingOptions } from '@tandem/core/api/imports';
import type { IsoDate } from '@tandem/core/dates';
import { readLog, type ReadFlight } from '@tandem/core/importing';
import { sheetsOf } from './files';
import type { LoggedFlight } from './matching';
import { datesOf, planImport, type PlanRequest } from './plan';

// Long lists cross between threads as JSON, since copying their objects would hold up the main one.

export async function read(job: { file: Uint8Array; options: ReadingOptions; today: IsoDate }) {
  const { flights, ...understood } = readLog(await sheetsOf(job.file), job.options, job.today);
  return {
    understood,
    count: flights.length,
    dates: datesOf(flights),
    flights: JSON.stringify(flights),
  };
}

export function plan({
  flights,
  logged,
  ...request
}: PlanRequest & { flights: string; logged: string[] }) {
  const inLog = logged.flatMap((page) => JSON.parse(page) as LoggedFlight[]);
  return planImport(JSON.parse(flights) as ReadFlight[], inLog, request);
}
