import type { FlightFilter, FlightTotals } from '@tandem/core/api/flights';
import { formatMinutes } from '@tandem/core/dates';
import { addTotals, lastMonths } from '@tandem/core/flights';
import { formatEuros, NO_MONEY } from '@tandem/core/money';
import { router } from 'expo-router';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { SigmaIcon } from 'phosphor-react-native/src/icons/Sigma';
import { useMemo } from 'react';
import { useProfile } from '@/data/account';
import { useToday } from '@/data/clock';
import { useLogbook } from '@/modules/sync';
import { Disclosure } from '@/theme/controls/Disclosure';
import { ItemCard } from '@/theme/content/ItemCard';
import { LeadBlock } from '@/theme/content/LeadBlock';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { isFiltering } from './use-filter';
import { useTotals } from './use-filtered-log';
import { flightsAndAirtime } from '../wording';

export function useLastTwelveMonths() {
  const today = useToday();
  return useMemo(() => lastMonths(12, today), [today]);
}

function TotalsCard({ title, totals }: { title: string; totals: FlightTotals }) {
  return (
    <ItemCard
      title={title}
      detail={flightsAndAirtime(totals)}
      amount={totals.earnings === NO_MONEY ? undefined : formatEuros(totals.earnings)}
    />
  );
}

/** What the flights in view add up to. The whole log also counts those from before the app. */
export function LogbookTotals({ filter }: { filter: FlightFilter }) {
  const { openingFlights, openingMinutes } = useProfile();
  const { names } = useLogbook();
  const inView = useTotals(filter);
  const lastYear = useTotals(useLastTwelveMonths());

  const opening = { flights: openingFlights, minutes: openingMinutes, earnings: NO_MONEY };
  const isWholeLog = !isFiltering(filter) && !inView?.onlyOnPhone;
  const shown = inView && addTotals(isWholeLog ? [inView, opening] : [inView]);
  const scope = isFiltering(filter) ? 'with this filter' : 'in all';
  const knownLastYear = lastYear?.onlyOnPhone ? null : lastYear;
  const whyUnknown = lastYear ? 'Older flights did not load' : '—';

  return (
    <>
      <LeadBlock
        label={inView?.onlyOnPhone ? 'Flights on this device only' : `Flights ${scope}`}
        figure={shown && shown.flights.toLocaleString('en')}
        facts={[
          { label: 'Airtime', value: shown && formatMinutes(shown.minutes) },
          { label: 'Earned', value: shown && formatEuros(shown.earnings) },
        ]}
      />
      <Disclosure
        icon={SigmaIcon}
        title="Last 12 months, and per wing"
        detail={knownLastYear ? flightsAndAirtime(knownLastYear) : whyUnknown}
      >
        {knownLastYear && <TotalsCard title="Last 12 months" totals={knownLastYear} />}
        <ItemCard
          icon={ClockCounterClockwiseIcon}
          title="Before this logbook"
          detail={
            openingFlights > 0 ? flightsAndAirtime(opening) : 'Add your earlier flights and airtime'
          }
          onPress={() => router.push('/settings/profile')}
        />
        {Boolean(inView?.flights) && <SectionLabel>{`Per wing, ${scope}`}</SectionLabel>}
        {inView?.wings.map(({ wingId, ...totals }) => (
          <TotalsCard
            key={wingId}
            title={names.get(wingId ?? '') ?? 'No wing recorded'}
            totals={totals}
          />
        ))}
      </Disclosure>
    </>
  );
}
