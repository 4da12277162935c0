import { equipmentApi } from '@tandem/core/api/equipment';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { newId } from '@/adapters/ids';
import { send } from '@/data/api';
import { withPlan } from '@/data/plan';
import { isAdminOf, useOperators } from '@/modules/operators';
import { Button } from '@/theme/Button';
import { SwitchField } from '@/theme/fields/SwitchField';
import { useLeaveGuard } from '@/theme/fields/use-leave-guard';
import { useSchemaForm } from '@/theme/fields/use-schema-form';
import { goBack } from '@/theme/navigation';
import { Screen } from '@/theme/Screen';
import { showToast } from '@/theme/toast';
import { itemSchema, itemValues } from './form';
import { ItemFields } from './ItemFields';

export function NewItemScreen({ operatorId }: { operatorId?: string }) {
  const [id] = useState(newId);
  const companies = useOperators().filter(isAdminOf);
  const mayStock = (fleetId?: string | null) => companies.some((each) => each.id === fleetId);

  const form = useSchemaForm({
    schema: itemSchema,
    defaultValues: { ...itemValues({ operatorId }), ownedByOperator: mayStock(operatorId) },
    async onSubmit(fields) {
      const ownedByOperator = fields.ownedByOperator && mayStock(fields.operatorId);
      await send(equipmentApi.create, { body: { ...fields, id, ownedByOperator } });
      showToast('Saved');
      goBack('/equipment');
    },
  });
  const { control } = form;
  const fleetId = useWatch({ control, name: 'operatorId' });
  useLeaveGuard(form);

  return (
    <Screen
      title="Add equipment"
      back="/equipment"
      problem={form.problem}
      actions={<Button label="Save" onPress={withPlan(form.submit)} />}
    >
      <ItemFields control={control} isOwn />
      {mayStock(fleetId) && (
        <SwitchField
          control={control}
          name="ownedByOperator"
          label="The operator owns it"
          hint="It then stays in the fleet if you leave."
        />
      )}
    </Screen>
  );
}
