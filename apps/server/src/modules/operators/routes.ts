import { operatorsApi } from '@tandem/core/api/operators';
import { updateById, wholeList } from '../../adapters/database/rows';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { teamRoutes } from '../teams/routes';
import { assertMayRunOperator } from './access';
import { createOperator } from './company';
import { findOperator, listOperators } from './queries';
import { operators } from './tables';

export function operatorRoutes(api: Api, services: Services): void {
  teamRoutes(api, services);

  api.serve(operatorsApi.list, async (call) => wholeList(await listOperators(call)));

  api.serve(operatorsApi.create, async (call) => {
    await createOperator(call, call.body);
    return findOperator(call, call.body.id);
  });

  api.serve(operatorsApi.update, async (call) => {
    const { db, params, body } = call;
    await assertMayRunOperator(call, params.id);
    await updateById(db, operators, params.id, body);
    return findOperator(call, params.id);
  });
}
