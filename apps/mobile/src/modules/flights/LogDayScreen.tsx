import { formatDate, wallClock } from '@tandem/core/dates';
import { countOf } from '@tandem/core/fields';
import {
  enteredFlight,
  MAX_DAY_ROWS,
  prefilledDay,
  prefilledFee,
  type TypedDay,
} from '@tandem/core/flights';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { currentProfile } from '@/data/account';
import { now } from '@/data/clock';
import { withPlan } from '@/data/plan';
import { OperatorField } from '@/modules/contacts';
import { useLastBegunShift } from '@/modules/shifts';
import { currentLogbook } from '@/modules/sync';
import { Button } from '@/theme/controls/Button';
import { DateField } from '@/theme/fields/DateField';
import { FieldPair } from '@/theme/fields/FieldShell';
import { TextField } from '@/theme/fields/TextField';
import { useLeaveGuard } from '@/theme/forms/use-leave-guard';
import { Spinner } from '@/theme/feedback/Loaded';
import { goBack } from '@/theme/layout/navigation';
import { Notice } from '@/theme/feedback/Notice';
import { Screen } from '@/theme/layout/Screen';
import { Text } from '@/theme/content/Text';
import { showToast } from '@/theme/feedback/toast';
import { DayRowCard } from './DayRowCard';
import { RestoredNotice } from './RestoredNotice';
import { timezoneOfSite } from './timezone';
import { type DayForm, useDayForm } from './use-day-form';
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

/** Keeps flights that were logged on landing from being logged again in the evening. */
function AlreadyLogged({ control }: Pick<DayForm, 'control'>) {
  const date = useWatch({ control, name: 'date' });
  // As when the form opened, or its own flights would show here while it leaves.
  const [{ flights }] = useState(currentLogbook);
  const times = flights
    .filter(({ localDate }) => localDate === date)
    .map(({ startAt, timezone }) => wallClock(startAt, timezone).time)
    .reverse();
  if (times.length === 0) return null;
  return (
    <Notice
      title={`${countOf(times.length, 'flight')} already logged on this day`}
      message={`At ${times.join(', ')}. What you save here is added.`}
    />
  );
}

function DayGrid({ draft, onStartAfresh }: DraftProps<TypedDay>) {
  const shift = useLastBegunShift();
  const [defaultValues] = useState(
    () =>
      draft.restored ??
      prefilledDay(currentLogbook(), currentProfile(), now().toISOString(), shift),
  );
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
  const { control, getValues, setValue, rows } = form;
  const badRow = [...rows.keys()].find((index) => form.formState.errors.rows?.[index]);
  useKeptDraft(form, draft);
  useLeaveGuard(form);

  // The form does not report a new row as the pilot's doing.
  function addRow() {
    form.addRow();
    draft.note(getValues(), true);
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
      <AlreadyLogged control={control} />
      <OperatorField control={control} name="operatorId" label="Operator" onEdit={setFees} />
      <Text variant="detail">
        Site, gear, minutes and price copy down from the row above, until you change them there.
      </Text>
      {rows.map(({ id }, index) => (
        <DayRowCard
          key={id}
          form={form}
          index={index}
          onRemove={rows.length > 1 ? () => form.removeRow(index) : undefined}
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
