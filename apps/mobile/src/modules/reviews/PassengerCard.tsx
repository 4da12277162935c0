import { formatDay, wallClock } from '@tandem/core/dates';
import { joined } from '@tandem/core/fields';
import { isUnasked, type Passenger } from '@tandem/core/reviews';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useToday } from '@/data/clock';
import { markReviewAsked } from '@/modules/flights';
import { ItemCard } from '@/theme/content/ItemCard';
import { Button } from '@/theme/controls/Button';

export async function markAsked({ flights }: Passenger, asked: boolean) {
  for (const { id } of flights) await markReviewAsked(id, asked);
}

interface Props {
  passenger: Passenger;
  /** Absent while there is no review link to send. */
  onSend?: (passenger: Passenger) => Promise<void>;
}

export function PassengerCard({ passenger, onSend }: Props) {
  const { phone, flights } = passenger;
  const [first] = flights;
  const today = useToday(first.timezone);
  const names = [...new Set(flights.flatMap(({ passengerName }) => passengerName || []))].join(
    ', ',
  );
  const name = names || phone;
  const { date, time } = wallClock(first.startAt, first.timezone);
  const when = date === today ? time : `${formatDay(date, today)}, ${time}`;

  if (!isUnasked(passenger)) {
    return (
      <ItemCard
        icon={CheckIcon}
        iconTone="good"
        title={name}
        detail={joined(when, 'Asked')}
        trailing={
          <Button
            compact
            variant="quiet"
            label="Undo"
            accessibilityLabel={`Undo asking ${name}`}
            onPress={() => markAsked(passenger, false)}
          />
        }
      />
    );
  }
  return (
    <ItemCard
      icon={UserIcon}
      title={name}
      detail={joined(when, names && phone)}
      trailing={
        onSend && (
          <Button
            compact
            variant="secondary"
            label="Send"
            accessibilityLabel={`Send to ${name}`}
            onPress={() => onSend(passenger)}
          />
        )
      }
    />
  );
}
