import type { EquipmentItem } from '../api/equipment';
import { joined } from '../fields';

export const EQUIPMENT_LABELS: Record<EquipmentItem['type'], string> = {
  wing: 'Wing',
  harness: 'Harness',
  reserve: 'Reserve',
  passengerHarness: 'Passenger harness',
};

export function equipmentName({ make, model }: { make: string; model: string }): string {
  return `${make} ${model}`.trim();
}

/** A fleet holds many of one model, which only their owners and serial numbers tell apart. */
export function fleetMarks({ ownerName, serial }: Pick<EquipmentItem, 'ownerName' | 'serial'>) {
  return ownerName ? joined(ownerName, serial) : undefined;
}
