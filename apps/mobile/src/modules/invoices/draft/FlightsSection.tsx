import {
  type Invoice,
  type InvoiceOverview,
  MAX_INVOICE_FLIGHTS,
  type UnbilledFlight,
} from '@tandem/core/api/invoices';
import { countOf } from '@tandem/core/fields';
import { flightsOn, groupFlights, lacksFee } from '@tandem/core/invoices';
import { useState } from 'react';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { Text } from '@/theme/content/Text';
import { Button } from '@/theme/controls/Button';
import { Loaded } from '@/theme/feedback/Loaded';
import { Notice } from '@/theme/feedback/Notice';
import { LineCard } from '../LineCard';
import { FlightPicker } from './FlightPicker';
import { MonthSelect } from './MonthSelect';
import { PendingFlights } from './PendingFlights';
import type { ChosenFlights, FlightSource, Sale } from './use-chosen-flights';

const NAMES_SHOWN = 4;

const WHEN_NONE: Partial<Record<FlightSource['kind'], string>> = {
  month: 'Nothing is waiting to be billed in this month.',
  passenger: "A passenger's unpaid flights appear here once you name them.",
};

function passengersOf(flights: UnbilledFlight[]) {
  const names = [...new Set(flights.map(({ passengerName }) => passengerName))].filter(Boolean);
  const others = names.length > NAMES_SHOWN ? ` and ${names.length - NAMES_SHOWN} more` : '';
  return names.length > 0 ? `Flown with ${names.slice(0, NAMES_SHOWN).join(', ')}${others}.` : null;
}

function pickLabel(count: number) {
  if (count === 0) return 'Choose flights';
  return count === 1 ? 'Change the flight' : `Change the ${count} flights`;
}

interface Props {
  sale: Sale;
  overview: InvoiceOverview;
  month: string;
  onMonth: (month: string) => void;
  flights: ChosenFlights;
  original: Invoice | undefined;
  onFee: (flightIds: string[]) => void;
}

function ChosenLines({ chosen, sale, flights, onFee }: Props & { chosen: UnbilledFlight[] }) {
  const toOperator = sale.recipientOperatorId !== undefined;
  const lacking = chosen.filter(lacksFee).map(({ id }) => id);
  const remark =
    chosen.length === 0 ? WHEN_NONE[flights.source.kind] : !toOperator && passengersOf(chosen);
  return (
    <>
      {groupFlights(chosen.filter((flight) => !lacksFee(flight))).map((line) => (
        <LineCard
          key={line.description + line.unitPrice}
          line={line}
          onFee={toOperator ? onFee : undefined}
        />
      ))}
      {lacking.length > 0 && (
        <Notice
          tone="warning"
          title={`${countOf(lacking.length, 'flight')} with no pilot fee`}
          message="Say what you are paid before you review."
          action={{ label: 'Set my fee', onPress: () => onFee(lacking) }}
        />
      )}
      {remark ? <Text colour="muted">{remark}</Text> : null}
    </>
  );
}

export function FlightsSection(props: Props) {
  const { sale, overview, month, flights, original } = props;
  const [isPicking, setIsPicking] = useState(false);
  const { source, data } = flights;
  const dropped =
    original && data && source.kind === 'invoice'
      ? flightsOn(original.lines).length - data.length
      : 0;

  function changeMonth(next: string) {
    props.onMonth(next);
    flights.setSource({ kind: 'month', month: next });
  }

  return (
    <>
      {source.kind === 'month' ? (
        <MonthSelect label="Flights of" overview={overview} value={month} onChange={changeMonth} />
      ) : (
        <SectionLabel>Flights</SectionLabel>
      )}
      <PendingFlights />
      {dropped > 0 && (
        <Notice
          tone="warning"
          message={`${countOf(dropped, 'flight')} left out: flown for someone else, billed since, or deleted.`}
        />
      )}
      {flights.isCutShort && (
        <Notice
          tone="warning"
          message={`An invoice takes ${MAX_INVOICE_FLIGHTS} flights. The rest stay ready to bill.`}
        />
      )}
      <Loaded query={flights}>
        {(chosen) => (
          <>
            <ChosenLines {...props} chosen={chosen} />
            <Button
              compact
              variant="secondary"
              label={pickLabel(chosen.length)}
              onPress={() => setIsPicking(true)}
            />
            {isPicking && (
              <FlightPicker
                {...{ sale, overview, month, chosen }}
                onChange={(picked) => flights.setSource({ kind: 'picked', flights: picked })}
                onClose={() => setIsPicking(false)}
              />
            )}
          </>
        )}
      </Loaded>
    </>
  );
}
