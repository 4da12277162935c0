import { and, eq, or, type SQL } from 'drizzle-orm';
import type { EquipmentItem } from '@tandem/core/api/equipment';
import { anyOf, onlyRow } from '../../adapters/database/rows';
import type { Call } from '../../http/api';
import { memberships } from '../operators';
import { equipment, fleetHistory } from './tables';

export const NAME_ONLY = { serial: '', lastInspection: null, nextInspection: null, retired: true };

/** An item is lent to a fleet only while its owner is a member, and seen only by members. */
async function findEquipment({ db, caller }: Call, where: SQL | undefined) {
  const rows = await db
    .select({ item: equipment, ownerStatus: memberships.status })
    .from(equipment)
    .leftJoin(
      memberships,
      and(
        eq(memberships.operatorId, equipment.operatorId),
        eq(memberships.userId, equipment.ownerId),
      ),
    )
    .where(where)
    .orderBy(equipment.make, equipment.model, equipment.id);

  return rows.map(({ item, ownerStatus }) => {
    const inFleet =
      caller.memberOf.includes(item.operatorId ?? '') &&
      (item.ownerId === null || ownerStatus === 'active');
    if (inFleet) return { item, isPast: false };
    const isPast = item.ownerId !== caller.id;
    return { item: { ...item, ...(isPast && NAME_ONLY), operatorId: null }, isPast };
  });
}

/** Items that have left the pilot's fleets stay on past flights, as retired names. */
export async function listEquipment(call: Call): Promise<EquipmentItem[]> {
  const { db, caller } = call;
  const joinedIds = db
    .select({ id: memberships.operatorId })
    .from(memberships)
    .where(eq(memberships.userId, caller.id));
  const fleetItemIds = db
    .select({ id: fleetHistory.equipmentId })
    .from(fleetHistory)
    .where(anyOf(fleetHistory.operatorId, joinedIds));
  const found = await findEquipment(
    call,
    or(eq(equipment.ownerId, caller.id), anyOf(equipment.id, fleetItemIds)),
  );
  return found.map(({ item }) => item);
}

export async function findCurrentItem(call: Call, id: string): Promise<EquipmentItem> {
  const found = await findEquipment(call, eq(equipment.id, id));
  return onlyRow(found.filter(({ isPast }) => !isPast)).item;
}
