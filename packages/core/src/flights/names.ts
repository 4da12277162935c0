import type { EquipmentItem } from '../api/equipment';
import { equipmentName } from '../equipment';

/** The names of the sites, operators and equipment that flights refer to, by id. */
export type Names = ReadonlyMap<string, string>;

export function namesById(
  sitesAndContacts: readonly { id: string; name: string }[],
  equipment: readonly EquipmentItem[],
): Names {
  return new Map([
    ...sitesAndContacts.map(({ id, name }) => [id, name] as const),
    ...equipment.map((item) => [item.id, equipmentName(item)] as const),
  ]);
}
