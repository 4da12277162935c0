import type { CsvDialect } from '@tandem/core/csv';
import { logbookCsv, namesById } from '@tandem/core/flights';
import type { Call, Transact } from '../../http/api';
import { findContacts } from '../contacts';
import { listEquipment } from '../equipment';
import { listSites } from '../sites';
import { wholeLog } from './queries';

async function findNames(call: Call) {
  const named = [...(await listSites(call)), ...(await findContacts(call))];
  return namesById(named, await listEquipment(call));
}

export async function* streamLogbookCsv(transact: Transact, dialect: CsvDialect) {
  const csv = logbookCsv(await transact(findNames), dialect);
  yield csv.header;
  for await (const page of wholeLog(transact)) yield csv.records(page);
}
