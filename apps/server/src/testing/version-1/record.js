// Makes database.sql and recorded.json by running version 1. Needs PostgreSQL's programs.
//   git worktree add ../version-1 11a34ec && (cd ../version-1 && npm ci)
//   npx tsx apps/server/src/testing/version-1/record.js ../version-1
import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { startPostgresCluster } from '../postgres-cluster';
import { withRequests } from '../requests';
import { fillAccounts } from './accounts.js';
import { digestOf, printedOn } from './printed';

const SECRET = 'the secret of the version 1 test database';
const NOW = '2027-07-20T12:00:00Z';
const NAMES = { admin: 'Maja Zupan', ana: 'Ana Kovač', bor: 'Bor Černe' };

const released = (path) => import(pathToFileURL(resolve(process.argv[2], path)).href);
const { startStandIn } = await released('apps/server/src/testing/stand-in.ts');
const { deriveKeys } = await released('apps/server/src/adapters/keys.ts');
const { cancellationPage, invoicePage } = await released(
  'packages/core/src/invoice-pages/index.ts',
);

async function seenBy(account, operatorId, isAdmin) {
  const seen = { jwt: account.jwt, replies: {}, scans: {}, pages: {} };
  const get = async (path) => (seen.replies[path] = await account.request('GET', path));

  const own = ['profile', 'sites', 'contacts', 'equipment', 'flights', 'operators'];
  for (const path of [...own, 'documents/consent', 'push-messages']) await get(`/${path}`);
  delete seen.replies['/profile'].serverTime;
  await get(`/operators/${operatorId}/members`);
  await get(`/shifts?operatorId=${operatorId}`);
  if (isAdmin) await get(`/reservations?operatorId=${operatorId}`);

  for (const { id, imageRef } of (await get('/documents')).items) {
    for (const side of imageRef ? ['front', 'back'] : []) {
      const path = `/documents/${id}/image?side=${side}`;
      seen.scans[path] = digestOf(await (await account.send('GET', `/api${path}`)).bytes());
    }
  }
  for (const { id } of (await get(`/invoices${isAdmin ? `?issuerId=${operatorId}` : ''}`)).items) {
    const invoice = await get(`/invoices/${id}`);
    if (invoice.status === 'draft') continue;
    seen.pages[id] = {
      invoice: printedOn(invoicePage(invoice)),
      ...(invoice.status === 'void' && { cancellation: printedOn(cancellationPage(invoice)) }),
    };
  }
  return seen;
}

/** Plain SQL that both engines run: no comments, and none of psql's own commands. */
async function dumpOf(cluster, server) {
  const { rows } = await server.seed((db) => db.execute('select current_database() as name'));
  const flags = ['--inserts', '--no-owner', '--no-privileges'];
  const { stdout } = await cluster.run(
    'pg_dump',
    ...flags,
    cluster.urlOf('postgres', rows[0].name),
  );
  return stdout.replace(/^(--.*|\\.*|SET .*timeout.*|)\n/gm, '');
}

const cluster = await startPostgresCluster();
try {
  process.env.TEST_DATABASE_URL = cluster.urlOf('tandem');
  const server = await startStandIn();
  Object.assign(server.services.keys, deriveKeys(SECRET));
  server.clock.set(NOW);

  const accounts = {};
  for (const [who, name] of Object.entries(NAMES)) {
    accounts[who] = withRequests(await server.signIn({ name, email: `${who}@example.com` }));
  }
  const { operatorId } = await fillAccounts(accounts);
  const seen = {};
  for (const who of Object.keys(NAMES)) {
    seen[who] = await seenBy(accounts[who], operatorId, who === 'admin');
  }

  const save = (name, text) => writeFile(new URL(name, import.meta.url), text);
  await save('database.sql', await dumpOf(cluster, server));
  await save('recorded.json', JSON.stringify({ SECRET, now: server.clock.now(), seen }));
  await server.close();
} finally {
  await cluster.remove();
}
