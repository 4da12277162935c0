import { formatMinutes } from '@tandem/core/dates';
import { totalsOf } from '@tandem/core/flights';
import { formatEuros } from '@tandem/core/money';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { useLogbookQuery } from '@/modules/sync';
import { type Fact, LeadBlock } from '@/theme/content/LeadBlock';
import { IconButton } from '@/theme/controls/IconButton';
import { setMoneyHidden, useMoneyHidden } from './hidden-money';
import { useTodaysFlights } from './today';

export function TodayFigures({ extraFacts }: { extraFacts: Fact[] }) {
  const flights = useTodaysFlights();
  const hidden = useMoneyHidden();
  const totals = useLogbookQuery().data && hidden !== undefined ? totalsOf(flights) : null;
  const count = totals && String(totals.flights);
  const facts = [
    { label: 'Airtime', value: totals && formatMinutes(totals.minutes) },
    ...extraFacts,
  ];
  const lead = hidden
    ? { label: 'Flights today', figure: count, facts }
    : {
        label: 'Earned today',
        figure: totals && formatEuros(totals.earnings),
        facts: [{ label: 'Flights', value: count }, ...facts],
      };
  return (
    <LeadBlock {...lead}>
      <IconButton
        icon={hidden ? EyeIcon : EyeSlashIcon}
        label={hidden ? 'Show money' : 'Hide money'}
        colour="lead-label"
        className="absolute right-1 top-1"
        onPress={() => setMoneyHidden(!hidden)}
      />
    </LeadBlock>
  );
}
