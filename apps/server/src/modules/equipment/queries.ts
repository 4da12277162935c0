import { eq, inArray, or, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { EquipmentItem } from '@tandem/core/api/equipment';
import { shownName } from '@tandem/core/operators';
import { withSystemRights } from '../../adapters/database/rights';
import { anyOf, onlyRow } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { memberships, operators } from '../operators';
import { profiles } from '../profile';
import { equipment, fleetHistory } from './tables';

type StoredItem = typeof equipment.$inferSelect;

export const NAME_ONLY = { serial: '', lastInspection: null, nextInspection: null, retired: true };

/** By the id of the pilot or operator. Others' profiles need system rights. */
async function ownerNames({ db }: Call, fleetItems: StoredItem[]): Promise<Map<string, string>> {
  if (fleetItems.length === 0) return new Map();
  const ids = fleetItems.flatMap(({ ownerId, operatorId }) => ownerId ?? operatorId ?? []);
  const named = (table: typeof profiles | typeof operators) =>
    db.select({ id: table.id, name: table.name }).from(table).where(inArray(table.id, ids));
  const rows = await withSystemRights(db, () => unionAll(named(profiles), named(operators)));
  return new Map(rows.map(({ id, name }) => [id, shownName(name)]));
}

/** Only members see a fleet's item whole. To those who once flew it, it is a retired name. */
export async function findEquipment(call: Call, where: SQL | undefined) {
  const { db, caller } = call;
  const items = await db
    .select()
    .from(equipment)
    .where(where)
    .orderBy(equipment.make, equipment.model, equipment.id);
  const isInFleet = ({ operatorId }: StoredItem) => caller.memberOf.includes(operatorId ?? '');
  const names = await ownerNames(call, items.filter(isInFleet));

  return items.map((item): { item: EquipmentItem; isPast: boolean } => {
    if (isInFleet(item)) {
      const ownerName = names.get(item.ownerId ?? item.operatorId ?? '');
      return { item: { ...item, ownerName }, isPast: false };
    }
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
