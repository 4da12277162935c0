import { equipmentApi } from '@tandem/core/api/equipment';
import { useState } from 'react';
import { newId } from '@/adapters/ids';
import { send } from '@/data/api';
import { withPlan } from '@/data/plan';
import { useRunsOperator } from '@/modules/operators';
import { Button } from '@/theme/Button';
import { useLeaveGuard } from '@/theme/fields/use-leave-guard';
import { useSchemaForm } from '@/theme/fields/use-schema-form';
import { goBack } from '@/theme/navigation';
import { Screen } from '@/theme/Screen';
import { showToast } from '@/theme/toast';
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
