import { readFile } from 'node:fs/promises';
import { afterAll, describe, expect, test } from 'vitest';
import { accountApi } from '@tandem/core/api/account';
import { invoicesApi } from '@tandem/core/api/invoices';
import { cancellationPage, invoicePage } from '@tandem/core/invoice-pages';
import { MIGRATIONS_DIR } from '../../paths';
import { connect } from '../client';
import { openThrowawayDatabase } from '../database';
import { addInvoice } from '../invoices';
import { startStandIn } from '../stand-in';
import { digestOf, printedOn } from './printed';
import recorded from './recorded.json';

// Roles belong to the cluster, so no dump holds them.
const roles = await readFile(`${MIGRATIONS_DIR}/0000_roles.sql`, 'utf8');
const dump = await readFile(new URL('database.sql', import.meta.url), 'utf8');

const { SECRET, now, seen } = recorded;
const server = await startStandIn({ SECRET }, { dump: roles + dump, now });
afterAll(() => server.close());

describe.each(Object.entries(seen))('what version 1 stored for %s', (_who, before) => {
  const account = connect(server.url, before.jwt);

  test('opens whole, with the token of that time', async () => {
    for (const [path, reply] of Object.entries(before.replies)) {
      const response = await account.send('GET', `/api${path}`);
      expect.soft(await response.json(), path).toMatchObject(reply);
    }
    for (const [path, digest] of Object.entries(before.scans)) {
      const response = await account.send('GET', `/api${path}`);
      expect.soft(digestOf(await response.bytes()), path).toBe(digest);
    }
    expect(await account.call(accountApi.exportAll)).toBeInstanceOf(Uint8Array);
  });

  test('prints each invoice as it did', async () => {
    for (const [id, pages] of Object.entries(before.pages)) {
      const invoice = await account.call(invoicesApi.get, { params: { id } });
      expect.soft(printedOn(invoicePage(invoice)), invoice.number).toEqual(pages.invoice);
      if (pages.cancellation) {
        expect.soft(printedOn(cancellationPage(invoice))).toEqual(pages.cancellation);
      }
    }
  });
});

test('numbering goes on from version 1, and such an account can still be deleted', async () => {
  const ana = connect(server.url, seen.ana.jwt);
  expect((await addInvoice(ana)).number).toBe('2027-0047');
  await ana.call(accountApi.remove);
});

test('a database that a later release has migrated is refused, with what to do', async () => {
  const later = `insert into drizzle.__drizzle_migrations (hash, created_at) values ('', ${2 ** 50});`;
  await expect(openThrowawayDatabase(roles + dump + later)).rejects.toThrow(
    /newer release.*Install that release/,
  );
});
