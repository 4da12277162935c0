import { equipmentApi } from '@tandem/core/api/equipment';
import { useState } from 'react';
import { newId } from '@/adapters/system/ids';
import { send } from '@/data/api';
import { withPlan } from '@/data/plan';
import { useRunsOperator } from '@/modules/operators';
import { Button } from '@/theme/controls/Button';
import { useLeaveGuard } from '@/theme/forms/use-leave-guard';
import { useSchemaForm } from '@/theme/forms/use-schema-form';
import { goBack } from '@/theme/layout/navigation';
import { Screen } from '@/theme/layout/Screen';
import { showToast } from '@/theme/feedback/toast';
import { itemSchema, itemValues } from './form';
import { ItemFields } from './ItemFields';

export function NewItemScreen({ operatorId }: { operatorId?: string }) {
  const [id] = useState(newId);
  const ownedByOperator = useRunsOperator(operatorId);

  const form = useSchemaForm({
    schema: itemSchema,
    defaultValues: { ...itemValues({ operatorId }), ownedByOperator },
    async onSubmit(fields) {
      await send(equipmentApi.create, { body: { ...fields, id } });
      showToast('Saved');
      goBack('/equipment');
    },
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
