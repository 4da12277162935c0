import type { FlightFilter } from '@tandem/core/api/flights';
import type { CsvDialect } from '@tandem/core/csv';
import { logbookCsv } from '@tandem/core/flights-csv';
import { readAhead } from '../../adapters/heavy-work/read-ahead';
import type { Transact } from '../../call';
import { wholeLog } from './queries';
import { findNames } from './references';

export async function* streamLogbookCsv(
  transact: Transact,
  dialect: CsvDialect,
  filter: FlightFilter = {},
) {
  const csv = await transact(async (call) =>
    logbookCsv(await findNames(call), dialect, call.caller.profile.timezone),
  );
  yield csv.header;
  for await (const page of readAhead(wholeLog(transact, filter))) yield csv.records(page);
}
