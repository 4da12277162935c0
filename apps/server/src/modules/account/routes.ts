import { accountApi } from '@tandem/core/api/account';
import { streamZip } from '../../adapters/zip';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { accountFiles } from './archive';
import { eraseAccount } from './erasure';

export function accountRoutes(api: Api, { database, keys }: Services): void {
  api.serveHeavy(accountApi.exportAll, async ({ transact }) => ({
    fileName: 'tandem-logbook.zip',
    body: streamZip(accountFiles(transact, keys)),
  }));

  api.serveSlow(accountApi.remove, async ({ transact }) => {
    await transact(eraseAccount);
    database.eraseTraces();
  });
}
