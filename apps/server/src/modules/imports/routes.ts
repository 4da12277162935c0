import { randomUUID } from 'node:crypto';
import { importsApi } from '@tandem/core/api/imports';
import { wholeList } from '../../adapters/database/rows';
import { accountQueues } from '../../adapters/heavy-work/account-queues';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { previewImport, runImport, undoImport } from './importing';
import { listImports } from './queries';
import { assertCanBeUndone, takeBackUnfinished } from './undo';
import { deductFromProfile } from './writes';

export function importRoutes(api: Api, { database }: Services): void {
  // A file that is sent twice finds its flights there the second time.
  const inTurn = accountQueues({ atOnce: 1, waiting: 3 });
  api.onStart(() => takeBackUnfinished(database));

  api.serveHeavy(importsApi.preview, (upload) => previewImport(upload, upload.query));

  api.serveHeavy(importsApi.run, (upload) => {
    const { id = randomUUID(), ...request } = upload.query;
    return inTurn(upload.caller.id, () => runImport(upload, { ...request, id }));
  });

  api.serveHeavy(importsApi.undo, ({ transact, caller, params }) =>
    inTurn(caller.id, async () =>
      undoImport(transact, await transact((call) => assertCanBeUndone(call, params.id))),
    ),
  );

  api.serve(importsApi.list, async (call) => wholeList(await listImports(call)));
  api.serve(importsApi.deduct, (call) => deductFromProfile(call, call.params.id));
}
