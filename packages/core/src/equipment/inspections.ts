import type { EquipmentItem } from '../api/equipment';

type Inspections = Partial<Pick<EquipmentItem, 'lastInspection' | 'nextInspection'>>;

export const INSPECTIONS_OUT_OF_ORDER = 'Choose a date after the last inspection';

export function inspectionsInOrder({ lastInspection, nextInspection }: Inspections): boolean {
  return !lastInspection || !nextInspection || lastInspection < nextInspection;
}

/** A pilot answers for their own items, and an admin for the whole fleet. */
export function isInCareOf(
  { ownerId, operatorId }: Pick<EquipmentItem, 'ownerId' | 'operatorId'>,
  pilot: { id: string; adminOf: readonly string[] },
): boolean {
  return ownerId === pilot.id || (operatorId !== null && pilot.adminOf.includes(operatorId));
}
