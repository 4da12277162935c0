import { type InvoiceOverview, MAX_INVOICE_FLIGHTS } from '@tandem/core/api/invoices';
import { countOf } from '@tandem/core/fields';
import { groupFlights } from '@tandem/core/invoices';
import { useState } from 'react';
import { Button } from '@/theme/controls/Button';
import { Loaded } from '@/theme/feedback/Loaded';
import { Notice } from '@/theme/feedback/Notice';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { Text } from '@/theme/content/Text';
import { FlightPicker } from './FlightPicker';
import { LineCard } from '../LineCard';
import { MonthSelect } from './MonthSelect';
import { PendingFlights } from './PendingFlights';
import type { ChosenFlights, Sale } from './use-chosen-flights';

interface Props {
  sale: Sale;
  overview: InvoiceOverview;
  month: string;
  onMonth: (month: string) => void;
  flights: ChosenFlights;
  flightsBefore?: number;
}

export function FlightsSection({ sale, overview, month, flights, ...props }: Props) {
  const [isPicking, setIsPicking] = useState(false);
  const { source, data } = flights;
  const dropped = data && 'invoiceId' in source ? (props.flightsBefore ?? 0) - data.length : 0;

  function changeMonth(next: string) {
    props.onMonth(next);
    flights.setSource({ month: next });
  }

  return (
    <>
      {'month' in source ? (
        <MonthSelect label="Flights of" overview={overview} value={month} onChange={changeMonth} />
      ) : (
        <SectionLabel>Flights</SectionLabel>
      )}
      <PendingFlights />
      {dropped > 0 && (
        <Notice
          tone="warning"
          message={`${countOf(dropped, 'flight')} left out: deleted since, or on another invoice.`}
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
            {chosen.length === 0 && 'month' in source && (
              <Text colour="muted">Nothing is waiting to be billed in this month.</Text>
            )}
            {groupFlights(chosen).map((line) => (
              <LineCard key={line.description + line.unitPrice} line={line} />
            ))}
            <Button
              compact
              variant="secondary"
              label={
                chosen.length > 0
                  ? `Change the ${countOf(chosen.length, 'flight')}`
                  : 'Choose flights'
              }
              onPress={() => setIsPicking(true)}
            />
            {isPicking && (
              <FlightPicker
                {...{ sale, overview, month, chosen }}
                onChange={(picked) => flights.setSource({ picked })}
                onClose={() => setIsPicking(false)}
              />
            )}
          </>
        )}
      </Loaded>
    </>
  );
}
