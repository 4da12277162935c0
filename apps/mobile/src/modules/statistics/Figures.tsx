import type { Statistics, Tally } from '@tandem/core/api/statistics';
import { daysBetween, formatDate, monthRange } from '@tandem/core/dates';
import { SOURCE_LABELS } from '@tandem/core/flights';
import { formatEuros } from '@tandem/core/money';
import { formatChange, type PeriodLength, periodName, weekdayName } from '@tandem/core/statistics';
import type { ComponentProps } from 'react';
import { Card } from '@/theme/content/Card';
import { LeadBlock } from '@/theme/content/LeadBlock';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { FigureTable } from './FigureTable';
import { RevenueBars } from './RevenueBars';
import { TopDays } from './TopDays';

const tallyCells = (name: string, { flights, revenue }: Tally) =>
  [name, String(flights), formatEuros(revenue)] as const;

function TableSection(table: ComponentProps<typeof FigureTable>) {
  if (table.lines.length === 0) return null;
  return (
    <>
      <SectionLabel>{table.label}</SectionLabel>
      <Card bare className="px-4 pb-2 pt-3">
        <FigureTable {...table} />
      </Card>
    </>
  );
}

export function Figures({ statistics, length }: { statistics: Statistics; length: PeriodLength }) {
  const { months, weekdays, pilots, sources } = statistics;
  const name = periodName(length, statistics);
  const { previousPeriod } = statistics;
  const isPartial = daysBetween(previousPeriod.to, statistics.from) > 1;
  const isRolling = length === 'twelveMonths';
  const previousName = {
    month: formatDate(previousPeriod.from, 'monthName'),
    year: periodName('year', previousPeriod),
    twelveMonths: 'A year before',
  }[length];
  const monthName = (month: string) =>
    isRolling ? periodName('month', monthRange(month)) : formatDate(month, 'monthName');
  const sameDays = isPartial && !isRolling && `Same days of ${previousName}`;
  const against = isRolling ? 'Year on year' : `Against ${previousName}`;

  return (
    <>
      <LeadBlock
        label={`Revenue · ${name}`}
        figure={formatEuros(statistics.revenue)}
        facts={[
          { label: sameDays || against, value: formatChange(statistics.change) },
          { label: 'Flights', value: String(statistics.flights) },
          { label: 'Days flown', value: String(statistics.flownDays) },
        ]}
      />

      <SectionLabel>Revenue by month</SectionLabel>
      <Card>
        <RevenueBars months={months} periodName={name} previousName={sameDays || previousName} />
        <FigureTable
          label="Revenue by month"
          heads={['Month', 'Revenue', 'Change']}
          wide={1}
          lines={months
            .filter(({ flights, change }) => flights > 0 || change !== null)
            .map(({ month, revenue, change }) => ({
              key: month,
              cells: [monthName(month), formatEuros(revenue), formatChange(change)],
            }))}
        />
      </Card>

      <TopDays statistics={statistics} />

      <TableSection
        label="Average by weekday"
        heads={['Weekday', 'Days flown', 'Average']}
        lines={weekdays.map(({ weekday, flownDays, average }) => ({
          key: weekday,
          cells: [weekdayName(weekday), String(flownDays), average ? formatEuros(average) : '—'],
        }))}
      />
      <TableSection
        label="Pilots"
        heads={['Pilot', 'Flights', 'Revenue']}
        lines={pilots.map((pilot) => ({
          key: pilot.pilotId ?? pilot.name,
          cells: tallyCells(pilot.name, pilot),
        }))}
      />
      <TableSection
        label="Passenger origin"
        heads={['Origin', 'Flights', 'Revenue']}
        lines={sources.map((entry) => ({
          key: entry.source,
          cells: tallyCells(SOURCE_LABELS[entry.source], entry),
        }))}
      />
    </>
  );
}
