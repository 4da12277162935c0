import type { Flight } from '@tandem/core/api/flights';
import { joined } from '@tandem/core/fields';
import type { Logbook } from '@tandem/core/sync';
import { useState } from 'react';
import { useLogbookQuery } from '@/modules/sync';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { Text } from '@/theme/content/Text';
import { FlightCard } from '../FlightCard';
import { useMoneyHidden } from './hidden-money';
import { useTodaysFlights } from './today';

/** More would push the destinations out of sight. */
const SHOWN_AT_FIRST = 2;

/** Counts the flights that are folded away too. */
function unsentSummary(flights: Flight[], { unsent }: Logbook) {
  const waiting = flights.flatMap(({ id }) => unsent.get(id) ?? []);
  const refused = waiting.filter((each) => each.refused).length;
  const pending = waiting.length - refused;
  return joined(pending > 0 && `${pending} pending`, refused > 0 && `${refused} refused`);
}

export function TodayFlights() {
  const { data: logbook, error } = useLogbookQuery();
  const flights = useTodaysFlights();
  const withoutMoney = useMoneyHidden() !== false;
  const [showingAll, setShowingAll] = useState(false);
  const whileUnknown = error ? 'Your log did not load. You can still log flights.' : 'Loading…';
  return (
    <>
      <SectionLabel
        aside={logbook && unsentSummary(flights, logbook)}
        action={
          flights.length > SHOWN_AT_FIRST && {
            label: showingAll ? 'Show fewer' : `Show all ${flights.length}`,
            onPress: () => setShowingAll(!showingAll),
          }
        }
      >
        Today’s flights
      </SectionLabel>
      {flights.length === 0 && (
        <Text colour="muted" className="pb-2">
          {logbook ? 'None yet. Log one after you land, signal or not.' : whileUnknown}
        </Text>
      )}
      {logbook &&
        flights
          .slice(0, showingAll ? undefined : SHOWN_AT_FIRST)
          .map((flight) => (
            <FlightCard
              key={flight.id}
              flight={flight}
              logbook={logbook}
              withoutMoney={withoutMoney}
            />
          ))}
    </>
  );
}
