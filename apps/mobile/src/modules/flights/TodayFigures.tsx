import { formatMinutes } from '@tandem/core/dates';
import { totalsOf } from '@tandem/core/flights';
import { formatEuros } from '@tandem/core/money';
import { useLogbookQuery } from '@/modules/sync';
import { type Fact, LeadBlock } from '@/theme/content/LeadBlock';
import { useTodaysFlights } from './today';

export function TodayFigures({ extraFacts }: { extraFacts: Fact[] }) {
  const flights = useTodaysFlights();
  const totals = useLogbookQuery().data ? totalsOf(flights) : null;
  return (
    <LeadBlock
      label="Earned today"
      figure={totals && formatEuros(totals.earnings)}
      facts={[
        { label: 'Flights', value: totals && String(totals.flights) },
        { label: 'Airtime', value: totals && formatMinutes(totals.minutes) },
        ...extraFacts,
      ]}
    />
  );
}
