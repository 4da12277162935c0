import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { contact } from '@tandem/core/api/contacts';
import { equipmentItem } from '@tandem/core/api/equipment';
import { flight } from '@tandem/core/api/flights';
import { site } from '@tandem/core/api/sites';
import { withSystemRights } from '../../adapters/database/rights';
import type { Keys } from '../../adapters/keys';
import type { ZipEntry } from '../../adapters/zip';
import type { Call, Transact } from '../../call';
import { findContacts } from '../contacts';
import { exportDocuments, tryReadScan } from '../documents';
import { listEquipment } from '../equipment';
import { streamLogbookCsv, wholeLog } from '../flights';
import { listImports } from '../imports';
import { listMemberships } from '../operators';
import { purchases } from '../plan';
import { profileReply } from '../profile';
import { listClaims, pushMessages } from '../shifts';
import { listSites } from '../sites';
import { operatorFiles } from './export-operator';
import { invoiceEntries, json, longJson, recipientsOf, type Exporting } from './export-parts';

const flightReply = z.compile(flight);

const SCAN_LOST = 'This scan could not be read on the server, or was deleted during the export.\n';

/** Through the API's own schemas, so that the archive shows no more of an operator than the app. */
async function smallLists(call: Call): Promise<ZipEntry[]> {
  const { db, caller, now } = call;
  const bought = () => db.select().from(purchases).where(eq(purchases.pilotId, caller.id));
  return [
    json('profile', profileReply(caller.profile, now)),
    json('purchases', await withSystemRights(db, bought)),
    json('imports', await listImports(call)),
    await recipientsOf(call, caller.id),
    json('sites', site.array().parse(await listSites(call))),
    json('contacts', contact.array().parse(await findContacts(call))),
    json('equipment', equipmentItem.array().parse(await listEquipment(call))),
    json('memberships', await listMemberships(call)),
    json('claims', await listClaims(call)),
    json('notices', await db.select().from(pushMessages)),
  ];
}

async function* documentEntries(transact: Transact, keys: Keys): AsyncGenerator<ZipEntry> {
  const { scans, ...documents } = await transact(({ db }) => exportDocuments(db));
  yield json('documents', documents);
  for (const scan of scans) {
    const name = `documents/${scan.documentId}-${scan.side}`;
    const content = await transact(({ db }) => tryReadScan(db, keys.scans, scan));
    yield content
      ? { name: `${name}.${scan.extension}`, content }
      : { name: `${name}-missing.txt`, content: SCAN_LOST };
  }
}

/** All that is kept for the caller, and for each operator of which they are an admin. */
export async function* accountFiles(exporting: Exporting, keys: Keys): AsyncGenerator<ZipEntry> {
  const { transact } = exporting;
  yield* await transact(smallLists);
  yield { name: 'flights.csv', content: streamLogbookCsv(transact, 'comma') };
  yield longJson('flights', wholeLog(transact), (stored) => flightReply.parse(stored));
  yield* invoiceEntries(exporting, { operatorId: null });
  yield* documentEntries(transact, keys);

  for (const operatorId of await transact(async ({ caller }) => caller.adminOf)) {
    for await (const { name, content } of operatorFiles(exporting, operatorId)) {
      yield { name: `operators/${operatorId}/${name}`, content };
    }
  }
}
