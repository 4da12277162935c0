import { wallClock } from '@tandem/core/dates';
import type { ReachableFlight } from '@tandem/core/reviews';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { markReviewAsked } from '@/modules/flights';
import { Button } from '@/theme/controls/Button';
import { ItemCard } from '@/theme/content/ItemCard';

interface Props {
  flight: ReachableFlight;
  /** Absent while there is no review link to send. */
  onSend?: (flight: ReachableFlight) => Promise<void>;
}

export function PassengerCard({ flight, onSend }: Props) {
  const name = flight.passengerName || flight.passengerPhone;
  const { time } = wallClock(flight.startAt, flight.timezone);

  if (flight.reviewAskedAt) {
    return (
      <ItemCard
        icon={CheckIcon}
        iconTone="good"
        title={name}
        detail={`${time} · Asked`}
        trailing={
          <Button
            compact
            variant="quiet"
            label="Undo"
            accessibilityLabel={`Undo asking ${name}`}
            onPress={() => markReviewAsked(flight.id, false)}
          />
        }
      />
    );
  }
  return (
    <ItemCard
      icon={UserIcon}
      title={name}
      detail={flight.passengerName ? `${time} · ${flight.passengerPhone}` : time}
      trailing={
        onSend && (
          <Button
            compact
            variant="secondary"
            label="Send"
            accessibilityLabel={`Send to ${name}`}
            onPress={() => onSend(flight)}
          />
        )
      }
    />
  );
}
