import { and, eq, inArray, isNull, notExists } from 'drizzle-orm';
import type { Db } from '../../adapters/database/connection';
import { NAME_ONLY } from './queries';
import { equipment, fleetHistory } from './tables';

/** Needs system rights. What members shared leaves with them, and stays private if they return. */
export async function withdrawFromFleet(db: Db, pilotIds: string[], operatorId: string) {
  await db
    .update(equipment)
    .set({ operatorId: null })
    .where(and(eq(equipment.operatorId, operatorId), inArray(equipment.ownerId, pilotIds)));
}

/** Needs system rights. A closed operator's own items stay as names, for those who flew them. */
export async function eraseFleet(db: Db, operatorId: string): Promise<void> {
  await db
    .update(equipment)
    .set(NAME_ONLY)
    .where(and(eq(equipment.operatorId, operatorId), isNull(equipment.ownerId)));
}

/** Needs system rights. An item that was ever in a fleet stays as a name, for others who flew it. */
export async function eraseEquipment(db: Db, pilotId: string): Promise<void> {
  const own = eq(equipment.ownerId, pilotId);
  const fleets = db.select().from(fleetHistory).where(eq(fleetHistory.equipmentId, equipment.id));
  await db.delete(equipment).where(and(own, notExists(fleets)));
  await db.update(equipment).set(NAME_ONLY).where(own);
}
