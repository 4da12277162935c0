import type { Statistics } from '@tandem/core/api/statistics';
import { formatDate } from '@tandem/core/dates';
import { countOf } from '@tandem/core/fields';
import { formatEuros } from '@tandem/core/money';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { ParachuteIcon } from 'phosphor-react-native/src/icons/Parachute';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { ItemCard } from '@/theme/content/ItemCard';

export function TopDays({ statistics }: { statistics: Statistics }) {
  const { bestDay, busiestDay, longestRun } = statistics;
  const { days, from, to } = longestRun;
  if (!bestDay || !busiestDay || !from || !to) return null;

  const lastDay = formatDate(to, 'day');
  return (
    <>
      <ItemCard
        icon={TrophyIcon}
        title="Best day"
        detail={formatDate(bestDay.date, 'weekday')}
        amount={formatEuros(bestDay.revenue)}
      />
      <ItemCard
        icon={ParachuteIcon}
        title="Busiest day"
        detail={formatDate(busiestDay.date, 'weekday')}
        amount={countOf(busiestDay.flights, 'flight')}
      />
      <ItemCard
        icon={CalendarDotsIcon}
        title="Longest run"
        detail={days > 1 ? `${formatDate(from, 'day')} to ${lastDay}` : lastDay}
        amount={countOf(days, 'day')}
      />
    </>
  );
}
