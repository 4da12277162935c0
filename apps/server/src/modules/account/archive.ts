import { contact } from '@tandem/core/api/contacts';
import { equipmentItem } from '@tandem/core/api/equipment';
import { flight } from '@tandem/core/api/flights';
import { site } from '@tandem/core/api/sites';
import type { Keys } from '../../adapters/keys';
import type { ZipEntry } from '../../adapters/zip';
import type { Call, Transact } from '../../call';
import { findContacts } from '../contacts';
import { exportDocuments, readScan } from '../documents';
import { listEquipment } from '../equipment';
import { streamLogbookCsv, wholeLog } from '../flights';
import { exportInvoices } from '../invoices';
import { listMemberships } from '../operators';
import { profileReply } from '../profile';
import { listClaims } from '../shifts';
import { listSites } from '../sites';

const json = (name: string, value: unknown): ZipEntry => ({
  name: `${name}.json`,
  content: JSON.stringify(value, null, 2),
});

/** Through the API's own schemas, so that the archive shows no more of an operator than the app. */
async function smallLists(call: Call): Promise<ZipEntry[]> {
  return [
    json('profile', profileReply(call.caller.profile, call.now)),
    json('sites', site.array().parse(await listSites(call))),
    json('contacts', contact.array().parse(await findContacts(call))),
    json('equipment', equipmentItem.array().parse(await listEquipment(call))),
    json('memberships', await listMemberships(call)),
    json('claims', await listClaims(call)),
  ];
}

async function* flightsAsJson(transact: Transact): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const page of wholeLog(transact)) {
    if (page.length === 0) continue;
    yield separator + page.map((each) => `\n${JSON.stringify(flight.parse(each))}`).join(',');
    separator = ',';
  }
  yield '\n]\n';
}

export async function* accountFiles(transact: Transact, keys: Keys): AsyncGenerator<ZipEntry> {
  yield* await transact(smallLists);
  yield { name: 'flights.csv', content: streamLogbookCsv(transact, 'comma') };
  yield { name: 'flights.json', content: flightsAsJson(transact) };

  const { invoices, pages } = await transact(exportInvoices);
  yield json('invoices', invoices);
  for (const { fileName, html } of pages) yield { name: `invoices/${fileName}`, content: html };

  const { scans, ...documents } = await transact(({ db }) => exportDocuments(db));
  yield json('documents', documents);
  for (const scan of scans) {
    yield {
      name: `documents/${scan.documentId}-${scan.side}.${scan.extension}`,
      content: await transact(({ db }) => readScan(db, keys.scans, scan)),
    };
  }
}
