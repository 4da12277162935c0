import { eq } from 'drizzle-orm';
import { equipmentApi, type EquipmentItem } from '@tandem/core/api/equipment';
import { ApiError, invalidField } from '@tandem/core/api/errors';
import { INSPECTIONS_OUT_OF_ORDER, inspectionsInOrder, isInCareOf } from '@tandem/core/equipment';
import { insertOnce, updateById, wholeList } from '../../adapters/database/rows';
import type { Api, Call } from '../../http/api';
import { assertAdmin, assertMember } from '../operators';
import { findCurrentItem, listEquipment } from './queries';
import { equipment } from './tables';

function withOrderedInspections(item: EquipmentItem): EquipmentItem {
  if (inspectionsInOrder(item)) return item;
  throw invalidField('nextInspection', INSPECTIONS_OUT_OF_ORDER);
}

async function findItemInCare(call: Call, id: string): Promise<EquipmentItem> {
  const item = await findCurrentItem(call, id);
  if (!isInCareOf(item, call.caller)) throw new ApiError('adminOnly');
  return item;
}

export function equipmentRoutes(api: Api): void {
  api.serve(equipmentApi.list, async (call) => wholeList(await listEquipment(call)));

  api.serve(equipmentApi.create, async (call) => {
    const { db, caller, now } = call;
    const { ownedByOperator, ...fields } = call.body;
    const { operatorId } = fields;
    if (operatorId) (ownedByOperator ? assertAdmin : assertMember)(call, operatorId);
    else if (ownedByOperator) throw invalidField('operatorId', 'Choose the operator that owns it');

    const ownerId = ownedByOperator ? null : caller.id;
    const isOwn =
      ownedByOperator && operatorId
        ? eq(equipment.operatorId, operatorId)
        : eq(equipment.ownerId, caller.id);
    const values = { ...fields, ownerId, createdAt: now.toISOString() };
    return withOrderedInspections(await insertOnce(db, equipment, values, isOwn));
  });

  api.serve(equipmentApi.update, async (call) => {
    const { db, caller, body } = call;
    const item = await findItemInCare(call, call.params.id);
    if (body.operatorId !== undefined && body.operatorId !== item.operatorId) {
      if (item.ownerId !== caller.id) {
        throw invalidField('operatorId', 'Only the pilot who owns an item can move it');
      }
      if (body.operatorId) assertMember(call, body.operatorId);
    }
    await updateById(db, equipment, item.id, body);
    return withOrderedInspections(await findCurrentItem(call, item.id));
  });

  api.serve(equipmentApi.retire, async (call) => {
    const item = await findItemInCare(call, call.params.id);
    await updateById(call.db, equipment, item.id, { retired: true });
  });
}
