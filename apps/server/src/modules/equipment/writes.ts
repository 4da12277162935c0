import { eq } from 'drizzle-orm';
import type { EquipmentChanges, EquipmentItem, NewEquipment } from '@tandem/core/api/equipment';
import { ApiError, invalidField } from '@tandem/core/api/errors';
import { localDate } from '@tandem/core/dates';
import {
  INSPECTED_IN_FUTURE,
  INSPECTIONS_OUT_OF_ORDER,
  inspectionsInOrder,
  isInCareOf,
  isInspectedInFuture,
} from '@tandem/core/equipment';
import { updateById } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { assertAdmin, assertMember, holdMembership } from '../operators';
import { findCurrentItem, findEquipment } from './queries';
import { equipment, fleetHistory } from './tables';

/** An admin cares for a member's item too, but only the member may move it or give it away. */
function ownerAfter(call: Call, item: EquipmentItem, changes: EquipmentChanges): string | null {
  const wasOperators = item.ownerId === null;
  const { operatorId = item.operatorId, ownedByOperator = wasOperators } = changes;
  if (operatorId === item.operatorId && ownedByOperator === wasOperators) return item.ownerId;

  if (!wasOperators && item.ownerId !== call.caller.id) {
    throw invalidField('operatorId', 'Only the pilot who owns an item can move it');
  }
  if (operatorId) (ownedByOperator ? assertAdmin : assertMember)(call, operatorId);
  else if (ownedByOperator) throw invalidField('operatorId', 'Choose the operator that owns it');
  return ownedByOperator ? null : call.caller.id;
}

export async function editItem(call: Call, id: string, changes: EquipmentChanges) {
  const { db, caller, now } = call;
  if (isInspectedInFuture(changes, localDate(now, caller.profile.timezone))) {
    throw invalidField('lastInspection', INSPECTED_IN_FUTURE);
  }
  // So that a removal either comes first or takes the item out of the fleet again.
  if (changes.operatorId) await holdMembership(call, changes.operatorId);
  // So that an admin's edit cannot hand back an item that its owner is just moving.
  await db.select().from(equipment).where(eq(equipment.id, id)).for('no key update');
  const item = await findCurrentItem(call, id);
  if (!isInCareOf(item, caller)) throw new ApiError('adminOnly');

  const { ownedByOperator, ...fields } = changes;
  await updateById(db, equipment, id, { ...fields, ownerId: ownerAfter(call, item, changes) });
  if (fields.operatorId) {
    await db
      .insert(fleetHistory)
      .values({ operatorId: fields.operatorId, equipmentId: id, createdAt: now.toISOString() })
      .onConflictDoNothing();
  }

  const edited = await findCurrentItem(call, id);
  if (!inspectionsInOrder(edited)) throw invalidField('nextInspection', INSPECTIONS_OUT_OF_ORDER);
  return edited;
}

/** Sent again after a lost reply, it leaves alone whatever has been edited since. */
export async function addItem(call: Call, { id, ...fields }: NewEquipment) {
  const { db, caller } = call;
  const [added] = await db
    .insert(equipment)
    .values({ id, ownerId: caller.id, type: fields.type, make: fields.make })
    .onConflictDoNothing()
    .returning();
  if (added) return editItem(call, id, fields);

  const [earlier] = await findEquipment(call, eq(equipment.id, id));
  if (!earlier || !isInCareOf(earlier.item, caller)) throw new ApiError('idTaken');
  return earlier.item;
}
