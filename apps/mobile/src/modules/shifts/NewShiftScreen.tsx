import { invalidField } from '@tandem/core/api/errors';
import type { Operator } from '@tandem/core/api/operators';
import { newShift, shiftsApi } from '@tandem/core/api/shifts';
import { addDays, instantAt, isoDate } from '@tandem/core/dates';
import { ALREADY_OVER, isOver } from '@tandem/core/shifts';
import { useState } from 'react';
import { newId } from '@/adapters/system/ids';
import { send } from '@/data/api';
import { now, useToday } from '@/data/clock';
import { isAdminOf, useOperatorsQuery } from '@/modules/operators';
import { useSites } from '@/modules/sites';
import { syncNow } from '@/modules/sync';
import { Button } from '@/theme/controls/Button';
import { PickerField } from '@/theme/fields/PickerField';
import { useLeaveGuard } from '@/theme/forms/use-leave-guard';
import { useSchemaForm } from '@/theme/forms/use-schema-form';
import { Loaded } from '@/theme/feedback/Loaded';
import { goBack } from '@/theme/layout/navigation';
import { Notice } from '@/theme/feedback/Notice';
import { Screen } from '@/theme/layout/Screen';
import { showToast } from '@/theme/feedback/toast';
import { ShiftFields } from './ShiftFields';

const TITLE = 'New shift';

/** What a link may fill in. */
interface Props {
  operatorId?: string;
  date?: string;
}

function useShiftForm(operator: Operator, linkedDate: string | undefined) {
  const [id] = useState(newId);
  const sites = useSites();
  const tomorrow = addDays(useToday(operator.timezone), 1);
  return useSchemaForm({
    schema: newShift,
    defaultValues: {
      id,
      operatorId: operator.id,
      siteId: '',
      date: isoDate.safeParse(linkedDate).data ?? tomorrow,
      startTime: '09:00',
      endTime: '17:00',
      places: '1',
      note: '',
    },
    onSubmit: async (body) => {
      // The list shows only coming shifts, so one that is over would vanish as it was posted.
      const { timezone } = sites.find((site) => site.id === body.siteId) ?? operator;
      const endsAt = instantAt({ date: body.date, time: body.endTime }, timezone);
      if (isOver({ endsAt }, now())) throw invalidField('date', ALREADY_OVER);
      // A site added in this form is still in the queue.
      await syncNow();
      await send(shiftsApi.create, { body });
      showToast('Shift posted');
      goBack('/shifts');
    },
  });
}

interface FormProps {
  operators: Operator[];
  usual: Operator;
  date?: string;
}

function ShiftForm({ operators, usual, date }: FormProps) {
  const form = useShiftForm(usual, date);
  const { control } = form;
  useLeaveGuard(form);

  return (
    <Screen
      title={TITLE}
      back="/shifts"
      problem={form.problem}
      actions={<Button label="Post shift" onPress={form.submit} />}
    >
      <PickerField
        control={control}
        name="operatorId"
        label="Operator"
        options={operators.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <ShiftFields control={control} />
    </Screen>
  );
}

export function NewShiftScreen({ operatorId, date }: Props) {
  const query = useOperatorsQuery();
  const operators = query.data?.filter(isAdminOf) ?? [];
  const linked = operators.find(({ id }) => id === operatorId);
  const usual = linked ?? operators.find(({ subscribed }) => subscribed) ?? operators[0];
  if (usual) return <ShiftForm operators={operators} usual={usual} date={date} />;
  return (
    <Screen title={TITLE} back="/shifts">
      <Loaded query={query}>
        {() => <Notice message="An operator's admins post its shifts." />}
      </Loaded>
    </Screen>
  );
}
