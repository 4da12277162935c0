import { accountApi } from '@tandem/core/api/account';
import { streamZip } from '../../adapters/zip';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { eraseAccount } from './erasure';
import { accountFiles } from './export-account';
import { operatorFiles } from './export-operator';

export function accountRoutes(api: Api, { database, keys }: Services): void {
  api.serveHeavy(accountApi.exportAll, async (exporting) => ({
    fileName: 'tandem-logbook.zip',
    body: streamZip(accountFiles(exporting, keys)),
  }));

  api.serveHeavy(accountApi.exportOperator, async ({ params, ...exporting }) => ({
    fileName: 'tandem-logbook-operator.zip',
    body: streamZip(operatorFiles(exporting, params.id)),
  }));

  api.serveSlow(accountApi.remove, async ({ transact }) => {
    await transact(eraseAccount);
    database.eraseTraces();
  });
}
