import { formatDate } from '@tandem/core/dates';
import { countOf, joined } from '@tandem/core/fields';
import { totalsOf } from '@tandem/core/flights';
import { formatEuros } from '@tandem/core/money';
import type { Logbook } from '@tandem/core/sync';
import { router } from 'expo-router';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MountainsIcon } from 'phosphor-react-native/src/icons/Mountains';
import { useEffect, useMemo, useState } from 'react';
import { refresh } from '@/data/api';
import { refreshLogbook, useLogbookQuery, usePendingCount } from '@/modules/sync';
import { Button } from '@/theme/controls/Button';
import { Empty } from '@/theme/feedback/Empty';
import { describeFailure, isOffline } from '@/theme/feedback/failure';
import { IconButton } from '@/theme/controls/IconButton';
import { List } from '@/theme/lists/List';
import { Loaded } from '@/theme/feedback/Loaded';
import { Notice } from '@/theme/feedback/Notice';
import { Screen } from '@/theme/layout/Screen';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { linesByDay, type LogLine } from './by-day';
import { ExportSheet } from './ExportSheet';
import { FlightCard } from './FlightCard';
import { LogbookFilters } from './LogbookFilters';
import { LogbookTotals } from './LogbookTotals';
import { openLogFlight } from './open-form';
import { RefusedNotice } from './RefusedNotice';
import { isFiltering, NO_CHOICES, useFilter } from './use-filter';
import { useFilteredFlights } from './use-filtered-log';

export function LogbookScreen() {
  const pending = usePendingCount();
  const [exporting, setExporting] = useState(false);
  useEffect(() => void Promise.allSettled([refreshLogbook()]), []);
  return (
    <Screen
      title="Logbook"
      aside={pending > 0 && `${countOf(pending, 'change')} to send`}
      scroll={false}
      tools={
        <>
          <IconButton icon={MountainsIcon} label="Sites" onPress={() => router.push('/sites')} />
          <IconButton
            icon={BuildingsIcon}
            label="Private operators"
            onPress={() => router.push('/contacts')}
          />
        </>
      }
      actions={
        <>
          <Button variant="secondary" label="Export CSV" onPress={() => setExporting(true)} />
          <Button label="Log flight" onPress={openLogFlight} />
        </>
      }
    >
      <Loaded query={useLogbookQuery()}>{(logbook) => <FlightList logbook={logbook} />}</Loaded>
      {exporting && <ExportSheet onClose={() => setExporting(false)} />}
    </Screen>
  );
}

function DayHeading({ line, whole }: { line: LogLine & { type: 'day' }; whole: boolean }) {
  const { flights, earnings } = totalsOf(line.flights);
  const sum = joined(countOf(flights, 'flight'), formatEuros(earnings));
  return (
    <SectionLabel aside={whole ? sum : undefined}>{formatDate(line.key, 'full')}</SectionLabel>
  );
}

function FlightList({ logbook }: { logbook: Logbook }) {
  const [choices, setChoices] = useState(NO_CHOICES);
  const filter = useFilter(choices);
  const { flights, hasMore, olderFailure, ...paging } = useFilteredFlights(filter);
  const lines = useMemo(() => linesByDay(flights), [flights]);
  const unfinishedDay = hasMore ? flights.at(-1)?.localDate : undefined;

  const empty = isFiltering(filter) ? (
    <Empty
      icon={MagnifyingGlassIcon}
      title="No flights match"
      message="Try another name, or wider dates."
      action={{ label: 'Clear the filter', onPress: () => setChoices(NO_CHOICES) }}
    />
  ) : (
    <Empty
      icon={BookOpenIcon}
      title="No flights yet"
      message="Each flight that you log appears here, by day, with your totals."
    />
  );

  return (
    <List
      items={lines}
      keyOf={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={(line) =>
        line.type === 'day' ? (
          <DayHeading line={line} whole={line.key !== unfinishedDay} />
        ) : (
          <FlightCard flight={line.flight} logbook={logbook} />
        )
      }
      header={
        <>
          <LogbookTotals filter={filter} />
          <RefusedNotice />
          {(logbook.flights.length > 0 || isFiltering(filter)) && (
            <LogbookFilters
              choices={choices}
              onChange={(changes) => setChoices({ ...choices, ...changes })}
            />
          )}
        </>
      }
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
