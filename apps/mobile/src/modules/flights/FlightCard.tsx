import type { Flight } from '@tandem/core/api/flights';
import { isBilled } from '@tandem/core/flights';
import type { Logbook } from '@tandem/core/sync';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { ParachuteIcon } from 'phosphor-react-native/src/icons/Parachute';
import { Pressable } from 'react-native';
import { unsentPill } from '@/modules/sync';
import { Icon } from '@/theme/content/Icon';
import { ItemCard } from '@/theme/content/ItemCard';
import { openFlight } from './open-form';
import { earningsShown, flightDetail, flightTitle } from './wording';

interface Props {
  flight: Flight;
  logbook: Logbook;
  withoutMoney?: boolean;
  /** Makes it a box to tick, which does not open. */
  tick?: { ticked: boolean; onToggle: () => void };
}

/** Every imported flight was billed elsewhere, which is not worth a mark on each. */
function billingPill(flight: Flight) {
  if (isBilled(flight)) return { label: 'Billed' };
  return flight.billedElsewhere && !flight.importId ? { label: 'Billed elsewhere' } : null;
}

export function FlightCard({ flight, logbook, withoutMoney, tick }: Props) {
  const unsent = logbook.unsent.get(flight.id);
  const reason = unsent?.refused?.refusal?.message;
  const content = {
    title: flightTitle(flight, logbook.names),
    detail: [flightDetail(flight, logbook.names), reason].filter(Boolean).join('\n'),
    amount: withoutMoney ? undefined : earningsShown(flight),
    pill: unsentPill(unsent) ?? billingPill(flight),
  };
  if (!tick) {
    const iconTone = reason ? 'danger' : 'accent';
    return (
      <ItemCard
        {...content}
        icon={ParachuteIcon}
        iconTone={iconTone}
        onPress={() => openFlight(flight)}
      />
    );
  }
  const box = tick.ticked ? (
    <Icon icon={CheckCircleIcon} weight="fill" colour="accent-text" size={28} />
  ) : (
    <Icon icon={CircleIcon} colour="muted" size={28} />
  );
  return (
    <Pressable
      role="checkbox"
      aria-checked={tick.ticked}
      className="active:opacity-70"
      onPress={tick.onToggle}
    >
      <ItemCard {...content} trailing={box} />
    </Pressable>
  );
}
