import { equipmentApi } from '@tandem/core/api/equipment';
import { wholeList } from '../../adapters/database/rows';
import type { Api } from '../../http/api';
import { listEquipment } from './queries';
import { addItem, editItem } from './writes';

export function equipmentRoutes(api: Api): void {
  api.serve(equipmentApi.list, async (call) => wholeList(await listEquipment(call)));

  api.serve(equipmentApi.create, (call) => addItem(call, call.body));

  api.serve(equipmentApi.update, (call) => editItem(call, call.params.id, call.body));

  api.serve(equipmentApi.retire, (call) => editItem(call, call.params.id, { retired: true }));
}
