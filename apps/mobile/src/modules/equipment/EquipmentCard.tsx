import { urgencyOf } from '@tandem/core/alerts';
import type { EquipmentItem } from '@tandem/core/api/equipment';
import { formatDate } from '@tandem/core/dates';
import { EQUIPMENT_LABELS, equipmentName } from '@tandem/core/equipment';
import { joined } from '@tandem/core/fields';
import { router } from 'expo-router';
import { BackpackIcon } from 'phosphor-react-native/src/icons/Backpack';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { ParachuteIcon } from 'phosphor-react-native/src/icons/Parachute';
import { SeatIcon } from 'phosphor-react-native/src/icons/Seat';
import { unsentPill, useLogbook } from '@/modules/sync';
import { ItemCard } from '@/theme/content/ItemCard';

const ICONS = {
  wing: ParachuteIcon,
  harness: BackpackIcon,
  reserve: LifebuoyIcon,
  passengerHarness: SeatIcon,
};

interface Props {
  item: EquipmentItem;
  today: string;
  /** Among others' items, where it needs its owner's name. */
  inFleet: boolean;
}

export function EquipmentCard({ item, today, inFleet }: Props) {
  const unsent = unsentPill(useLogbook().unsent.get(item.id));
  const { type, serial, nextInspection, retired } = item;
  const kind = joined(EQUIPMENT_LABELS[type], serial);
  const due = !retired && nextInspection && `Due ${formatDate(nextInspection, 'short')}`;
  return (
    <ItemCard
      icon={ICONS[type]}
      iconTone={retired ? 'neutral' : undefined}
      title={equipmentName(item)}
      detail={[kind, inFleet && item.ownerName, due].filter(Boolean).join('\n')}
      pill={
        unsent ?? (retired ? { label: 'Retired' } : urgencyOf('equipment', nextInspection, today))
      }
      onPress={() => router.push(`/equipment/${item.id}`)}
    />
  );
}
