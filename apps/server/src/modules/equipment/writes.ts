import { and, eq, inArray, isNull, notExists, or } from 'drizzle-orm';
import type { EquipmentChanges, EquipmentItem, NewEquipment } from '@tandem/core/api/equipment';
import { ApiError, invalidField } from '@tandem/core/api/errors';
import { INSPECTIONS_OUT_OF_ORDER, inspectionsInOrder, isInCareOf } from '@tandem/core/equipment';
import type { Db } from '../../adapters/database/connection';
import { insertOnce, updateById } from '../../adapters/database/rows';
import type { Call } from '../../http/api';
import { assertAdmin, assertMember } from '../operators';
import { findCurrentItem, NAME_ONLY } from './queries';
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

/** A blank item and then an edit, so a form that is changed and sent again loses nothing. */
export async function addItem(call: Call, { id, ...fields }: NewEquipment) {
  const { db, caller } = call;
  const blank = { id, ownerId: caller.id, type: fields.type, make: fields.make };
  const isOperators = and(isNull(equipment.ownerId), inArray(equipment.operatorId, caller.adminOf));
  await insertOnce(db, equipment, blank, or(eq(equipment.ownerId, caller.id), isOperators));
  return editItem(call, id, fields);
}

/** Needs system rights. An item that was ever in a fleet stays as a name, for others who flew it. */
export async function eraseEquipment(db: Db, pilotId: string): Promise<void> {
  const own = eq(equipment.ownerId, pilotId);
  const fleets = db.select().from(fleetHistory).where(eq(fleetHistory.equipmentId, equipment.id));
  await db.delete(equipment).where(and(own, notExists(fleets)));
  await db.update(equipment).set(NAME_ONLY).where(own);
}
