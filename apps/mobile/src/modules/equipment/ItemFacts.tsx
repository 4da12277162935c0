import { equipmentApi, type EquipmentItem } from '@tandem/core/api/equipment';
import { formatMinutes } from '@tandem/core/dates';
import { isLoggedOnFlights } from '@tandem/core/equipment';
import { countOf, joined } from '@tandem/core/fields';
import { useApi } from '@/data/queries';
import { useLogbook } from '@/modules/sync';
import { DetailLine } from '@/theme/content/DetailLine';

function Usage({ item: { id, lastInspection } }: { item: EquipmentItem }) {
  // While an edit waits, the server counts from an inspection that may no longer be the last.
  const isSynced = !useLogbook().unsent.has(id);
  const { data } = useApi(
    equipmentApi.usage,
    { params: { id } },
    { persist: true, enabled: isSynced },
  );
  const usage = isSynced && data;
  return (
    <DetailLine
      label={lastInspection ? 'Since inspection' : 'Flown so far'}
      value={usage ? joined(countOf(usage.flights, 'flight'), formatMinutes(usage.minutes)) : null}
    />
  );
}

/** The lines of a card that the item's form does not hold. */
export function ItemFacts({ item }: { item: EquipmentItem }) {
  return (
    <>
      {item.ownerName ? <DetailLine label="Owner" value={item.ownerName} /> : null}
      {isLoggedOnFlights(item) && <Usage item={item} />}
    </>
  );
}
