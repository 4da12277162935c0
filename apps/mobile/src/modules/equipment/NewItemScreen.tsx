import { useToday } from '@/data/clock';
import { withPlan } from '@/data/plan';
import { useRunsOperator } from '@/modules/operators';
import { useQueuedForm } from '@/modules/sync';
import { Button } from '@/theme/controls/Button';
import { showToast } from '@/theme/feedback/toast';
import { useLeaveGuard } from '@/theme/forms/use-leave-guard';
import { goBack } from '@/theme/layout/navigation';
import { Screen } from '@/theme/layout/Screen';
import { itemSchema, itemValues } from './form';
import { ItemFields } from './ItemFields';

export function NewItemScreen({ operatorId }: { operatorId?: string }) {
  const ownedByOperator = useRunsOperator(operatorId);
  const form = useQueuedForm({
    schema: itemSchema(useToday()),
    defaultValues: { ...itemValues({ operatorId }), ownedByOperator },
    writeOf: (subjectId, fields) => ({ kind: 'addEquipment', subjectId, fields }),
    onSaved: () => showToast('Saved'),
    onClose: () => goBack('/equipment'),
  });
  useLeaveGuard(form);

  return (
    <Screen
      title="Add equipment"
      back="/equipment"
      problem={form.problem}
      actions={<Button label="Save" onPress={withPlan(form.submit)} />}
    >
      <ItemFields control={form.control} mayMove />
    </Screen>
  );
}
