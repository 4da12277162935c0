import type { EquipmentItem } from '../api/equipment';

export const EQUIPMENT_LABELS: Record<EquipmentItem['type'], string> = {
  wing: 'Wing',
  harness: 'Harness',
  reserve: 'Reserve',
  passengerHarness: 'Passenger harness',
};

export function equipmentName({ make, model }: { make: string; model: string }): string {
  return `${make} ${model}`.trim();
}
