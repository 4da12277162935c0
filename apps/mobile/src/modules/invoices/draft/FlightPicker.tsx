import { type InvoiceOverview, invoicesApi, type UnbilledFlight } from '@tandem/core/api/invoices';
import { formatDate, monthRange } from '@tandem/core/dates';
import { countOf, joined } from '@tandem/core/fields';
import { PAYMENT_LABELS } from '@tandem/core/flights';
import { formatEuros } from '@tandem/core/money';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { usePagedApi } from '@/data/queries';
import { Button } from '@/theme/controls/Button';
import { ButtonBar } from '@/theme/controls/ButtonBar';
import { Icon } from '@/theme/content/Icon';
import { Loaded } from '@/theme/feedback/Loaded';
import { Pill } from '@/theme/content/Pill';
import { Sheet } from '@/theme/layout/Sheet';
import { Text } from '@/theme/content/Text';
import { MonthSelect } from './MonthSelect';
import type { Sale } from './use-chosen-flights';

const SHOWN_AT_A_TIME = 100;

const FULL_PRICE_LABELS = { noFee: 'No fee', notForRecipient: 'Not their flight' };

interface ChoiceProps {
  flight: UnbilledFlight;
  isChosen: boolean;
  onToggle: () => void;
}

function FlightChoice({ flight, isChosen, onToggle }: ChoiceProps) {
  const { localDate, startTime, siteName, passengerName, paymentMethod, whyFullPrice } = flight;
  const paid =
    paymentMethod !== 'invoice' && `Paid: ${PAYMENT_LABELS[paymentMethod].toLowerCase()}`;
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChosen}
      onPress={onToggle}
      className="min-h-14 flex-row items-center gap-3 border-b border-line py-2 active:opacity-70"
    >
      <Icon
        icon={isChosen ? CheckCircleIcon : CircleIcon}
        weight={isChosen ? 'fill' : 'regular'}
        colour={isChosen ? 'accent-text' : 'edge'}
        size={26}
      />
      <View className="flex-1">
        <Text variant="strong">{`${formatDate(localDate, 'day')}, ${startTime}`}</Text>
        <Text variant="detail">{joined(siteName, passengerName, paid)}</Text>
      </View>
      <View className="max-w-[45%] items-end gap-0.5">
        <Text>{formatEuros(flight.unitPrice)}</Text>
        {whyFullPrice && <Pill tone="warning" label={FULL_PRICE_LABELS[whyFullPrice]} />}
      </View>
    </Pressable>
  );
}

interface Props {
  sale: Sale;
  overview: InvoiceOverview;
  month: string;
  chosen: UnbilledFlight[];
  onChange: (chosen: UnbilledFlight[]) => void;
  onClose: () => void;
}

/** Every flight that may be billed, a month at a time. What is ticked stays so across months. */
export function FlightPicker({ sale, overview, chosen, onChange, onClose, ...props }: Props) {
  const [month, setMonth] = useState(props.month);
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  const offered = usePagedApi(invoicesApi.unbilledFlights, {
    query: { ...sale, ...monthRange(month) },
  });
  const chosenIds = new Set(chosen.map(({ id }) => id));

  const add = (flights: UnbilledFlight[]) =>
    onChange([...chosen, ...flights.filter(({ id }) => !chosenIds.has(id))]);
  const remove = (flight: UnbilledFlight) => onChange(chosen.filter(({ id }) => id !== flight.id));

  function showMore(loaded: number) {
    if (shown + SHOWN_AT_A_TIME > loaded) offered.loadMore();
    setShown(shown + SHOWN_AT_A_TIME);
  }

  return (
    <Sheet
      title="Unbilled flights"
      onClose={onClose}
      actions={<Button label={`Use ${countOf(chosen.length, 'flight')}`} onPress={onClose} />}
    >
      <MonthSelect label="Month" overview={overview} value={month} onChange={setMonth} />
      <Loaded
        query={offered}
        empty={<Text colour="muted">No unbilled flights in this month.</Text>}
      >
        {(flights) => (
          <View>
            <ButtonBar>
              <Button variant="quiet" label="Select all" onPress={() => add(flights)} />
              <Button variant="quiet" label="Select none" onPress={() => onChange([])} />
            </ButtonBar>
            {flights.slice(0, shown).map((flight) => (
              <FlightChoice
                key={flight.id}
                flight={flight}
                isChosen={chosenIds.has(flight.id)}
                onToggle={() => (chosenIds.has(flight.id) ? remove(flight) : add([flight]))}
              />
            ))}
            {(flights.length > shown || offered.hasMore) && (
              <Button variant="quiet" label="Show more" onPress={() => showMore(flights.length)} />
            )}
          </View>
        )}
      </Loaded>
    </Sheet>
  );
}
