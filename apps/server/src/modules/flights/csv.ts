import { eq, inArray, or } from 'drizzle-orm';
import type { CsvDialect } from '@tandem/core/csv';
import { equipmentName } from '@tandem/core/equipment';
import { logbookCsv } from '@tandem/core/flights';
import type { Call, Transact } from '../../http/api';
import { findContacts } from '../contacts';
import { equipment } from '../equipment';
import { listSites } from '../sites';
import { wholeLog } from './queries';

async function namesById(call: Call): Promise<Map<string, string>> {
  const contacts = await findContacts(call);
  const gear = await call.db
    .select()
    .from(equipment)
    .where(
      or(
        eq(equipment.ownerId, call.caller.id),
        inArray(
          equipment.operatorId,
          contacts.map(({ id }) => id),
        ),
      ),
    );
  return new Map([
    ...[...contacts, ...(await listSites(call))].map(({ id, name }) => [id, name] as const),
    ...gear.map((item) => [item.id, equipmentName(item)] as const),
  ]);
}

export async function* streamLogbookCsv(transact: Transact, dialect: CsvDialect) {
  const csv = logbookCsv(await transact(namesById), dialect);
  yield csv.header;
  for await (const page of wholeLog(transact)) yield csv.records(page);
}
