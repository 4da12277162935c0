import type { UnbilledFlight } from '@tandem/core/api/invoices';
import { formatDay } from '@tandem/core/dates';
import { joined } from '@tandem/core/fields';
import { PAYMENT_LABELS, SOURCE_LABELS } from '@tandem/core/flights';
import { lacksFee } from '@tandem/core/invoices';
import { formatEuros } from '@tandem/core/money';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { Pressable, View } from 'react-native';
import { Icon } from '@/theme/content/Icon';
import { Pill } from '@/theme/content/Pill';
import { Text } from '@/theme/content/Text';

interface Props {
  flight: UnbilledFlight;
  today: string;
  /** Of the operator that it was flown for. */
  operatorName: string | undefined;
  isChosen: boolean;
  onToggle: () => void;
}

function cautionOf({ flight, operatorName = 'an operator' }: Props) {
  if (flight.flownForOther) return `Flown for ${operatorName}`;
  return flight.whyFullPrice === 'notForRecipient' && 'Not their flight';
}

export function FlightChoice(props: Props) {
  const { flight, today, isChosen } = props;
  const { startTime, siteName, pilotName, passengerName, passengerSource, paymentMethod } = flight;
  const paid =
    paymentMethod && paymentMethod !== 'invoice' && `Paid: ${PAYMENT_LABELS[paymentMethod]}`;
  const caution = cautionOf(props);
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChosen}
      onPress={props.onToggle}
      className="min-h-14 flex-row items-center gap-3 border-b border-line py-2 active:opacity-70"
    >
      <Icon
        icon={isChosen ? CheckCircleIcon : CircleIcon}
        weight={isChosen ? 'fill' : 'regular'}
        colour={isChosen ? 'accent-text' : 'edge'}
        size={26}
      />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="strong" className="max-w-full">
          {joined(formatDay(flight.localDate, today), startTime, passengerName)}
        </Text>
        <Text variant="detail" className="max-w-full">
          {joined(pilotName, siteName, passengerSource && SOURCE_LABELS[passengerSource], paid)}
        </Text>
        {caution && <Pill tone="warning" label={caution} />}
      </View>
      <Text>{lacksFee(flight) ? 'No fee' : formatEuros(flight.unitPrice)}</Text>
    </Pressable>
  );
}
