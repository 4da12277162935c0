import { type InvoiceOverview, invoicesApi, type UnbilledFlight } from '@tandem/core/api/invoices';
import { monthRange } from '@tandem/core/dates';
import { countOf } from '@tandem/core/fields';
import { useState } from 'react';
import { View } from 'react-native';
import { usePagedApi } from '@/data/queries';
import { useContacts } from '@/modules/contacts';
import { Text } from '@/theme/content/Text';
import { Button } from '@/theme/controls/Button';
import { ButtonBar } from '@/theme/controls/ButtonBar';
import { Loaded } from '@/theme/feedback/Loaded';
import { Sheet } from '@/theme/layout/Sheet';
import { FlightChoice } from './FlightChoice';
import { type FlightFilter, FlightFilters } from './FlightFilters';
import { MonthSelect } from './MonthSelect';
import type { Sale } from './use-chosen-flights';

const SHOWN_AT_A_TIME = 100;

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
  const [filter, setFilter] = useState<FlightFilter>({});
  const contacts = useContacts();
  const offered = usePagedApi(invoicesApi.unbilledFlights, {
    query: { ...sale, ...monthRange(month), ...filter },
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
      {sale.issuerId && (
        <FlightFilters operatorId={sale.issuerId} filter={filter} onChange={setFilter} />
      )}
      <Loaded
        query={offered}
        empty={<Text colour="muted">No such unbilled flights in this month.</Text>}
      >
        {(flights) => (
          <View>
            <ButtonBar>
              <Button
                variant="quiet"
                label="Select all"
                onPress={() => add(flights.filter(({ suggested }) => suggested))}
              />
              <Button variant="quiet" label="Select none" onPress={() => onChange([])} />
            </ButtonBar>
            {flights.some(({ suggested }) => !suggested) && (
              <Text variant="detail">
                Select all leaves out what is paid, or is for someone else to pay.
              </Text>
            )}
            {flights.slice(0, shown).map((flight) => (
              <FlightChoice
                key={flight.id}
                flight={flight}
                today={overview.today}
                operatorName={contacts.find(({ id }) => id === flight.operatorId)?.name}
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
