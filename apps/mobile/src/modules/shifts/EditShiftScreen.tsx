import { newShift, type Shift, shiftsApi } from '@tandem/core/api/shifts';
import { countOf } from '@tandem/core/fields';
import { send } from '@/data/api';
import { useApi } from '@/data/queries';
import { syncNow } from '@/modules/sync';
import { Text } from '@/theme/content/Text';
import { Button } from '@/theme/controls/Button';
import { Loaded } from '@/theme/feedback/Loaded';
import { showToast } from '@/theme/feedback/toast';
import { useEditForm } from '@/theme/forms/use-edit-form';
import { useLeaveGuard } from '@/theme/forms/use-leave-guard';
import { goBack } from '@/theme/layout/navigation';
import { Screen } from '@/theme/layout/Screen';
import { ShiftFields } from './ShiftFields';

const TITLE = 'Edit shift';

function EditShiftForm({ shift }: { shift: Shift }) {
  const { id, operatorId, siteId, date, startTime, endTime, places, note, claims } = shift;
  const form = useEditForm({
    schema: newShift,
    saved: { id, operatorId, siteId, date, startTime, endTime, places: String(places), note },
    async onSubmit(body) {
      // A site added in this form is still in the outbox.
      await syncNow();
      await send(shiftsApi.update, { params: { id }, body });
      showToast('Shift saved');
      goBack(`/shifts/${id}`);
    },
  });
  useLeaveGuard(form);

  const told = claims.length > 0 ? `${countOf(claims.length, 'pilot')} will be told. ` : '';
  return (
    <Screen
      title={TITLE}
      aside={shift.operatorName}
      back={`/shifts/${id}`}
      problem={form.problem}
      actions={<Button label="Save shift" onPress={form.submit} />}
    >
      <Text colour="muted">{`${told}Reservations outside the new hours go back to confirmed.`}</Text>
      <ShiftFields control={form.control} />
    </Screen>
  );
}

export function EditShiftScreen({ id }: { id: string }) {
  const query = useApi(shiftsApi.get, { params: { id } });
  if (query.data) return <EditShiftForm shift={query.data} />;
  return (
    <Screen title={TITLE} back="/shifts">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
