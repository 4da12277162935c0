import type { Statistics } from '@tandem/core/api/statistics';
import { formatDay } from '@tandem/core/dates';
import { countOf } from '@tandem/core/fields';
import { formatEuros } from '@tandem/core/money';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { ParachuteIcon } from 'phosphor-react-native/src/icons/Parachute';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { useToday } from '@/data/clock';
import { ItemCard } from '@/theme/content/ItemCard';
import { SectionLabel } from '@/theme/content/SectionLabel';

export function TopDays({ statistics }: { statistics: Statistics }) {
  const { bestDay, busiestDay, longestRun } = statistics;
  const today = useToday();
  const { days, from, to } = longestRun;
  if (!bestDay || !busiestDay || !from || !to) return null;

  const lastDay = formatDay(to, today);
  return (
    <>
      <SectionLabel>Top days</SectionLabel>
      <ItemCard
        icon={TrophyIcon}
        title="Best day"
        detail={formatDay(bestDay.date, today, 'weekday')}
        amount={formatEuros(bestDay.revenue)}
      />
      <ItemCard
        icon={ParachuteIcon}
        title="Busiest day"
        detail={formatDay(busiestDay.date, today, 'weekday')}
        amount={countOf(busiestDay.flights, 'flight')}
      />
      <ItemCard
        icon={CalendarDotsIcon}
        title="Longest run"
        detail={days > 1 ? `${formatDay(from, today)} to ${lastDay}` : lastDay}
        amount={countOf(days, 'day')}
      />
    </>
  );
}
