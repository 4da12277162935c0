import { operatorsApi } from '@tandem/core/api/operators';
import { wholeList } from '../../adapters/database/rows';
import type { Api } from '../../http/api';
import { createOperator, editOperator } from './company';
import { findOperator, listOperators } from './queries';

export function operatorRoutes(api: Api): void {
  api.serve(operatorsApi.list, async (call) => wholeList(await listOperators(call)));

  api.serve(operatorsApi.create, async (call) => {
    await createOperator(call, call.body);
    return findOperator(call, call.body.id);
  });

  api.serve(operatorsApi.update, async (call) => {
    await editOperator(call, call.params.id, call.body);
    return findOperator(call, call.params.id);
  });
}
