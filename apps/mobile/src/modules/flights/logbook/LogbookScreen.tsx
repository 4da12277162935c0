import { countOf } from '@tandem/core/fields';
import { router } from 'expo-router';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MountainsIcon } from 'phosphor-react-native/src/icons/Mountains';
import { useState } from 'react';
import { withPlan } from '@/data/plan';
import { OutboxNotice, useLogbookQuery, usePendingCount } from '@/modules/sync';
import { Button } from '@/theme/controls/Button';
import { ButtonBar } from '@/theme/controls/ButtonBar';
import { IconButton } from '@/theme/controls/IconButton';
import { Empty } from '@/theme/feedback/Empty';
import { Loaded } from '@/theme/feedback/Loaded';
import { Notice } from '@/theme/feedback/Notice';
import { Screen } from '@/theme/layout/Screen';
import { ChangeSheet, type DoneChange } from '../bulk/ChangeSheet';
import { useLastChange } from '../bulk/use-last-change';
import { useSelection } from '../bulk/use-selection';
import { ExportSheet } from '../export/ExportSheet';
import { StatementSheet } from '../export/StatementSheet';
import { openLogFlight } from '../open-form';
import { FlightList } from './FlightList';
import { LogbookFilters } from './LogbookFilters';
import { LogbookTotals } from './LogbookTotals';
import { isFiltering, NO_CHOICES, useFilter } from './use-filter';
import { useTotals } from './use-filtered-log';

const openImport = () => router.push('/logbook/import');

const TOOLS = (
  <>
    <IconButton icon={MountainsIcon} label="Sites" onPress={() => router.push('/sites')} />
    <IconButton
      icon={BuildingsIcon}
      label="Operators I bill"
      onPress={() => router.push('/contacts')}
    />
  </>
);

const NO_FLIGHTS = (
  <Empty
    icon={BookOpenIcon}
    title="No flights yet"
    message="Each flight that you log appears here. Bring the earlier ones from your spreadsheet."
    action={{ label: 'Import your old log', onPress: openImport }}
  />
);

export function LogbookScreen() {
  const query = useLogbookQuery();
  const pending = usePendingCount();
  const [choices, setChoices] = useState(NO_CHOICES);
  const filter = useFilter(choices);
  const inView = useTotals(filter)?.flights ?? 0;
  const selection = useSelection(filter, inView);
  const change = useLastChange();
  const [sheet, setSheet] = useState<'export' | 'statement' | 'change' | null>(null);
  const close = () => setSheet(null);

  function finishChange(done: DoneChange) {
    close();
    selection.stop();
    change.note(done);
  }

  const tasks = selection.active ? (
    <>
      <Button
        compact
        variant="secondary"
        label={`Select all ${inView}`}
        onPress={() => selection.start(true)}
      />
      <Button compact variant="secondary" label="Select none" onPress={() => selection.start()} />
    </>
  ) : (
    <>
      <Button
        compact
        variant="secondary"
        label="Select"
        onPress={withPlan(() => selection.start())}
      />
      <Button compact variant="secondary" label="Statement" onPress={() => setSheet('statement')} />
      <Button compact variant="secondary" label="Import" onPress={openImport} />
    </>
  );
  const header = (
    <>
      <LogbookTotals filter={filter} />
      <OutboxNotice about="flights" />
      {change.last && (
        <Notice
          message={change.last.message}
          action={{ label: 'Undo the change', onPress: change.last.undo }}
        />
      )}
      {(Boolean(query.data?.flights.length) || isFiltering(filter)) && (
        <>
          <LogbookFilters
            choices={choices}
            onChange={(changes) => setChoices({ ...choices, ...changes })}
          />
          <ButtonBar>{tasks}</ButtonBar>
        </>
      )}
    </>
  );
  const noMatches = (
    <Empty
      icon={MagnifyingGlassIcon}
      title="No flights match"
      message="Try another name, or wider dates."
      action={{ label: 'Clear the filter', onPress: () => setChoices(NO_CHOICES) }}
    />
  );

  return (
    <Screen
      title="Logbook"
      aside={pending > 0 && `${countOf(pending, 'change')} to send`}
      scroll={false}
      tools={TOOLS}
      actions={
        selection.active ? (
          <>
            <Button key="cancel" variant="secondary" label="Cancel" onPress={selection.stop} />
            <Button
              key="change"
              label={`Change ${countOf(selection.count, 'flight')}`}
              disabled={selection.count === 0}
              onPress={() => setSheet('change')}
            />
          </>
        ) : (
          <>
            <Button variant="secondary" label="Export CSV" onPress={() => setSheet('export')} />
            <Button label="Log flight" onPress={openLogFlight} />
          </>
        )
      }
    >
      <Loaded query={query}>
        {(logbook) => (
          <FlightList
            {...{ logbook, filter, selection, header }}
            empty={isFiltering(filter) ? noMatches : NO_FLIGHTS}
          />
        )}
      </Loaded>
      {sheet === 'export' && <ExportSheet filter={filter} onClose={close} />}
      {sheet === 'statement' && <StatementSheet filter={filter} onClose={close} />}
      {sheet === 'change' && (
        <ChangeSheet
          flights={selection.flights}
          count={selection.count}
          onChanged={finishChange}
          onClose={close}
        />
      )}
    </Screen>
  );
}
