import type { Flight } from '@tandem/core/api/flights';
import { isBilled } from '@tandem/core/flights';
import type { Logbook } from '@tandem/core/sync';
import { ParachuteIcon } from 'phosphor-react-native/src/icons/Parachute';
import { unsentPill } from '@/modules/sync';
import { ItemCard } from '@/theme/content/ItemCard';
import { openFlight } from './open-form';
import { earningsShown, flightDetail, flightTitle } from './wording';

export function FlightCard({ flight, logbook }: { flight: Flight; logbook: Logbook }) {
  const unsent = logbook.unsent.get(flight.id);
  const reason = unsent?.refused?.refusal?.message;
  return (
    <ItemCard
      icon={ParachuteIcon}
      iconTone={reason ? 'danger' : 'accent'}
      title={flightTitle(flight, logbook.names)}
      detail={[flightDetail(flight, logbook.names), reason].filter(Boolean).join('\n')}
      amount={earningsShown(flight)}
      pill={unsentPill(unsent) ?? (isBilled(flight) ? { label: 'Billed' } : null)}
      onPress={() => openFlight(flight.id)}
    />
  );
}
