import type { Shift } from '@tandem/core/api/shifts';
import { formatDate } from '@tandem/core/dates';
import { countOf } from '@tandem/core/fields';
import {
  enteredFlight,
  MAX_DAY_ROWS,
  prefilledDay,
  prefilledFee,
  prefilledFlight,
  rowAfter,
  type TypedDay,
} from '@tandem/core/flights';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { currentProfile } from '@/data/account';
import { now } from '@/data/clock';
import { withPlan } from '@/data/plan';
import { OperatorField } from '@/modules/contacts';
import { useNextShift } from '@/modules/shifts';
import { currentLogbook } from '@/modules/sync';
import { Button } from '@/theme/Button';
import { DateField } from '@/theme/fields/DateField';
import { FieldPair } from '@/theme/fields/FieldShell';
import { TextField } from '@/theme/fields/TextField';
import { useLeaveGuard } from '@/theme/fields/use-leave-guard';
import { Spinner } from '@/theme/Loaded';
import { goBack } from '@/theme/navigation';
import { Screen } from '@/theme/Screen';
import { Text } from '@/theme/Text';
import { showToast } from '@/theme/toast';
import { DayRowCard } from './DayRowCard';
import { RestoredNotice } from './RestoredNotice';
import { timezoneOfSite } from './timezone';
import { useDayForm } from './use-day-form';
import { type DraftProps, useDraft, useKeptDraft } from './use-draft';

const TITLE = 'Log day';

export function LogDayScreen() {
  const { draft, onStartAfresh } = useDraft<TypedDay>('day');
  if (draft) return <DayGrid key={draft.flightId} draft={draft} onStartAfresh={onStartAfresh} />;
  return (
    <Screen title={TITLE}>
      <Spinner />
    </Screen>
  );
}

const nextDay = (shift: Shift | null) =>
  prefilledDay(prefilledFlight(currentLogbook(), currentProfile(), now().toISOString(), shift));

function DayGrid({ draft, onStartAfresh }: DraftProps<TypedDay>) {
  const shift = useNextShift();
  const [defaultValues] = useState(() => draft.restored ?? nextDay(shift));
  const form = useDayForm(defaultValues, async ({ date, operatorId, rows }) => {
    const { sites } = currentLogbook();
    await draft.save(
      rows.map((row) =>
        enteredFlight({ ...row, date, operatorId }, timezoneOfSite(sites, row.siteId)),
      ),
    );
    showToast(`${countOf(rows.length, 'flight')} saved to ${formatDate(date)}`);
    goBack();
  });
  const { control, getValues, setValue } = form;
  const { fields: rows, append, remove } = useFieldArray({ control, name: 'rows' });
  const badRow = [...rows.keys()].find((index) => form.formState.errors.rows?.[index]);
  useKeptDraft(form, draft);
  useLeaveGuard(form);

  function addRow() {
    const day = getValues();
    const last = day.rows.at(-1);
    if (last) append(rowAfter(last, day.intervalMin), { shouldFocus: false });
  }

  function setFees(operatorId: string) {
    const fee = prefilledFee(currentLogbook(), operatorId);
    rows.forEach((_, index) => setValue(`rows.${index}.pilotFee`, fee));
  }

  return (
    <Screen
      title={TITLE}
      problem={
        badRow === undefined ? form.problem : `Nothing is saved yet. Check flight ${badRow + 1}`
      }
      actions={
        <Button label={`Save ${countOf(rows.length, 'flight')}`} onPress={withPlan(form.submit)} />
      }
    >
      {draft.restored && <RestoredNotice onStartAfresh={onStartAfresh} />}
      <FieldPair>
        <DateField control={control} name="date" label="Date" className="flex-[3]" />
        <TextField
          control={control}
          name="intervalMin"
          kind="whole"
          label="Minutes apart"
          className="flex-[2]"
          onEdit={form.copyDown}
        />
      </FieldPair>
      <OperatorField control={control} name="operatorId" label="Operator" onEdit={setFees} />
      <Text variant="detail">
        Site, gear, minutes and price copy down from the row above, until you change them there.
      </Text>
      {rows.map(({ id }, index) => (
        <DayRowCard
          key={id}
          form={form}
          index={index}
          onRemove={rows.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {rows.length < MAX_DAY_ROWS && (
        <Button
          repeatable
          variant="secondary"
          icon={PlusIcon}
          label="Add a flight"
          onPress={addRow}
        />
      )}
    </Screen>
  );
}
