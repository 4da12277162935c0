import type { Reservation } from '@tandem/core/api/reservations';
import { countOf, joined } from '@tandem/core/fields';
import { SOURCE_LABELS } from '@tandem/core/flights';
import { router } from 'expo-router';
import { AddressBookIcon } from 'phosphor-react-native/src/icons/AddressBook';
import { ItemCard } from '@/theme/content/ItemCard';
import { statusPill } from './wording';

interface Props {
  reservation: Reservation;
  /** Its day in words, where no heading gives that. */
  day?: string;
}

export function ReservationCard({ reservation, day }: Props) {
  const { id, name, slot, groupSize, source, status } = reservation;
  return (
    <ItemCard
      icon={AddressBookIcon}
      iconTone={status === 'cancelled' ? 'neutral' : undefined}
      title={joined(slot, name)}
      detail={joined(day, countOf(groupSize, 'passenger'), !day && SOURCE_LABELS[source])}
      pill={statusPill(status)}
      onPress={() => router.push(`/reservations/${id}`)}
    />
  );
}
