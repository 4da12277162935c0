import type { EquipmentItem } from '../api/equipment';
import { addMonths, daysBetween, type IsoDate } from '../dates';

type Inspections = Partial<Pick<EquipmentItem, 'lastInspection' | 'nextInspection'>>;

export const INSPECTIONS_OUT_OF_ORDER = 'Choose a date after the last inspection';

export function inspectionsInOrder({ lastInspection, nextInspection }: Inspections): boolean {
  return !lastInspection || !nextInspection || lastInspection < nextInspection;
}

export const INSPECTED_IN_FUTURE = 'Choose today or an earlier date';

export function isInspectedInFuture({ lastInspection }: Inspections, today: IsoDate): boolean {
  return (lastInspection ?? today) > today;
}

const USUAL_INTERVAL_MONTHS = 12;
const AVERAGE_MONTH_DAYS = 365.25 / 12;

/** After as many months as last time, or else a year. */
export function suggestedInspection(
  { lastInspection, nextInspection }: Inspections,
  today: IsoDate,
) {
  const lastInterval =
    lastInspection && nextInspection ? daysBetween(lastInspection, nextInspection) : 0;
  return addMonths(today, Math.round(lastInterval / AVERAGE_MONTH_DAYS) || USUAL_INTERVAL_MONTHS);
}

/** A flight records its wing and harness, and no other gear. */
export function isLoggedOnFlights({ type }: Pick<EquipmentItem, 'type'>): boolean {
  return type === 'wing' || type === 'harness';
}

/** A pilot answers for their own items, and an admin for the whole fleet. */
export function isInCareOf(
  { ownerId, operatorId }: Pick<EquipmentItem, 'ownerId' | 'operatorId'>,
  pilot: { id: string; adminOf: readonly string[] },
): boolean {
  return ownerId === pilot.id || (operatorId !== null && pilot.adminOf.includes(operatorId));
}
