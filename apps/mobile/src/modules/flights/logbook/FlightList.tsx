import type { FlightFilter } from '@tandem/core/api/flights';
import { formatDate, formatMinutes } from '@tandem/core/dates';
import { countOf, joined } from '@tandem/core/fields';
import { totalsOf } from '@tandem/core/flights';
import { formatEuros, NO_MONEY } from '@tandem/core/money';
import type { Logbook } from '@tandem/core/sync';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { refresh } from '@/data/freshness';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { describeFailure, isOffline } from '@/theme/feedback/failure';
import { Notice } from '@/theme/feedback/Notice';
import { List } from '@/theme/lists/List';
import type { Selection } from '../bulk/use-selection';
import { FlightCard } from '../FlightCard';
import { linesByDay, type LogLine } from './by-day';
import { useFilteredFlights } from './use-filtered-log';

function DayHeading({ line, whole }: { line: LogLine & { type: 'day' }; whole: boolean }) {
  const { flights, minutes, earnings } = totalsOf(line.flights);
  const sum = joined(
    countOf(flights, 'flight'),
    earnings === NO_MONEY ? minutes > 0 && formatMinutes(minutes) : formatEuros(earnings),
  );
  return (
    <SectionLabel aside={whole ? sum : undefined}>{formatDate(line.key, 'full')}</SectionLabel>
  );
}

interface Props {
  logbook: Logbook;
  filter: FlightFilter;
  selection: Selection;
  header: ReactNode;
  empty: ReactElement;
}

export function FlightList({ logbook, filter, selection, header, empty }: Props) {
  const { flights, hasMore, olderFailure, ...paging } = useFilteredFlights(filter);
  const lines = useMemo(() => linesByDay(flights), [flights]);
  const unfinishedDay = hasMore ? flights.at(-1)?.localDate : undefined;
  return (
    <List
      items={lines}
      keyOf={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={(line) =>
        line.type === 'day' ? (
          <DayHeading line={line} whole={line.key !== unfinishedDay} />
        ) : (
          <FlightCard
            flight={line.flight}
            logbook={logbook}
            tick={selection.active ? selection.tickOf(line.key) : undefined}
          />
        )
      }
      header={header}
      empty={hasMore ? undefined : empty}
      footer={
        olderFailure && (
          <Notice
            message={
              isOffline(olderFailure)
                ? 'Older flights need a connection.'
                : describeFailure(olderFailure)
            }
            action={{ label: 'Try again', onPress: () => paging.retry() }}
          />
        )
      }
      loadingMore={paging.loadingMore}
      onEndReached={paging.loadMore}
      onRefresh={() => refresh()}
    />
  );
}
