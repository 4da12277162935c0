import { formatDate } from '@tandem/core/dates';
import { countOf } from '@tandem/core/fields';
import {
  dayTotals,
  enteredFlight,
  MAX_DAY_ROWS,
  prefilledDay,
  type TypedDay,
} from '@tandem/core/flights';
import { formatEuros } from '@tandem/core/money';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { currentProfile } from '@/data/account';
import { now } from '@/data/clock';
import { withPlan } from '@/data/plan';
import { useLastBegunShift } from '@/modules/shifts';
import { currentLogbook } from '@/modules/sync';
import { DetailLine } from '@/theme/content/DetailLine';
import { Text } from '@/theme/content/Text';
import { Button } from '@/theme/controls/Button';
import { Spinner } from '@/theme/feedback/Loaded';
import { showToast } from '@/theme/feedback/toast';
import { DateField } from '@/theme/fields/DateField';
import { FieldPair, FieldShell } from '@/theme/fields/FieldShell';
import { Select } from '@/theme/fields/Select';
import { TextField } from '@/theme/fields/TextField';
import { useLeaveGuard } from '@/theme/forms/use-leave-guard';
import { goBack } from '@/theme/layout/navigation';
import { Screen } from '@/theme/layout/Screen';
import { RestoredNotice } from '../drafts/RestoredNotice';
import { type DraftProps, useDraft, useKeptDraft } from '../drafts/use-draft';
import { assertNotAhead, timezoneOfSite } from '../timezone';
import { flightsAndAirtime } from '../wording';
import { AlreadyLogged } from './AlreadyLogged';
import { DayDetails } from './DayDetails';
import { DayGrid } from './DayGrid';
import { type DayForm, useDayForm } from './use-day-form';

const TITLE = 'Log day';

const COUNTS = Array.from({ length: MAX_DAY_ROWS }, (_, index) => String(index + 1)).map(
  (count) => ({ value: count, label: count }),
);

export function LogDayScreen() {
  const { draft, onStartAfresh } = useDraft<TypedDay>('day');
  if (draft) return <NewDayForm key={draft.flightId} draft={draft} onStartAfresh={onStartAfresh} />;
  return (
    <Screen title={TITLE}>
      <Spinner />
    </Screen>
  );
}

function DayTotal({ control }: Pick<DayForm, 'control'>) {
  const totals = dayTotals(useWatch({ control, name: 'rows' }));
  return (
    <View className="w-full px-1">
      <DetailLine strong label={flightsAndAirtime(totals)} value={formatEuros(totals.earnings)} />
    </View>
  );
}

function NewDayForm({ draft, onStartAfresh }: DraftProps<TypedDay>) {
  const shift = useLastBegunShift();
  const [defaultValues] = useState(
    () =>
      draft.restored ??
      prefilledDay(currentLogbook(), currentProfile(), now().toISOString(), shift),
  );
  const form = useDayForm({
    defaultValues,
    onRowsChanged: (day) => draft.note(day, true),
    async onSubmit({ date, operatorId, rows }) {
      const flights = rows.map((row) => {
        const timezone = timezoneOfSite(currentLogbook().sites, row.siteId);
        assertNotAhead(date, timezone);
        return enteredFlight({ ...row, date, operatorId }, timezone);
      });
      await draft.save(flights);
      showToast(`${countOf(rows.length, 'flight')} saved to ${formatDate(date)}`);
      goBack();
    },
  });
  const { control, rows } = form;
  const badRow = [...rows.keys()].find((index) => form.formState.errors.rows?.[index]);
  useKeptDraft(form, draft);
  useLeaveGuard(form);

  return (
    <Screen
      title={TITLE}
      problem={
        badRow === undefined ? form.problem : `Nothing is saved yet. Check flight ${badRow + 1}`
      }
      actions={
        <>
          <DayTotal control={control} />
          <Button
            label={`Save ${countOf(rows.length, 'flight')}`}
            onPress={withPlan(form.submit)}
          />
        </>
      }
    >
      {draft.restored && <RestoredNotice onStartAfresh={onStartAfresh} />}
      <FieldPair>
        <DateField control={control} name="date" label="Date" className="flex-[7]" />
        <FieldShell label="Flights" className="flex-[3]">
          <Select
            label="Flights"
            options={COUNTS}
            value={String(rows.length)}
            onChange={(count) => void form.setRowCount(Number(count))}
          />
        </FieldShell>
        <TextField
          control={control}
          name="intervalMin"
          kind="whole"
          label="Min apart"
          accessibilityLabel="Minutes apart"
          className="flex-[3]"
          onEdit={form.copyDown}
        />
      </FieldPair>
      <AlreadyLogged control={control} />
      <DayDetails form={form} />
      <DayGrid form={form} />
      {rows.length < MAX_DAY_ROWS && (
        <Button
          repeatable
          variant="quiet"
          icon={PlusIcon}
          label="Add a flight"
          onPress={() => void form.setRowCount(form.getValues('rows').length + 1)}
        />
      )}
      <Text variant="detail">
        Minutes and money follow the first flight until you change them. Tap a number for that
        flight’s phone, site or notes.
      </Text>
    </Screen>
  );
}
