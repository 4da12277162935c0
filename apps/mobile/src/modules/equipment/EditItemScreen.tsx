import { equipmentApi, type EquipmentItem } from '@tandem/core/api/equipment';
import { equipmentName } from '@tandem/core/equipment';
import { useProfile } from '@/data/account';
import { send } from '@/data/api';
import { withPlan } from '@/data/plan';
import { syncNow } from '@/modules/sync';
import { Button } from '@/theme/controls/Button';
import { useLeaveGuard } from '@/theme/forms/use-leave-guard';
import { useSchemaForm } from '@/theme/forms/use-schema-form';
import { goBack } from '@/theme/layout/navigation';
import { Notice } from '@/theme/feedback/Notice';
import { Screen } from '@/theme/layout/Screen';
import { showToast } from '@/theme/feedback/toast';
import { itemSchema, itemValues } from './form';
import { InspectionLead } from './InspectionLead';
import { ItemFields } from './ItemFields';

export function EditItemScreen({ item }: { item: EquipmentItem }) {
  const { id: pilotId } = useProfile();
  const params = { id: item.id };

  const form = useSchemaForm({
    schema: itemSchema,
    defaultValues: itemValues(item),
    async onSubmit(fields) {
      // An item added while logging a flight may still be in the queue.
      await syncNow();
      // Only what was changed, so that an admin's edit and the owner's both survive.
      const changed = Object.entries(fields).filter(([name]) => name in dirtyFields);
      await send(equipmentApi.update, { params, body: Object.fromEntries(changed) });
      showToast('Saved');
      goBack('/equipment');
    },
  });
  const dirtyFields: object = form.formState.dirtyFields;
  useLeaveGuard(form);

  const bringBack = withPlan(() => send(equipmentApi.update, { params, body: { retired: false } }));

  async function retire() {
    await syncNow();
    await send(equipmentApi.retire, { params });
    showToast(`${equipmentName(item)} retired`, { undo: bringBack });
    goBack('/equipment');
  }

  return (
    <Screen
      title={equipmentName(item)}
      back="/equipment"
      problem={form.problem}
      actions={
        <>
          {!item.retired && <Button variant="secondary" label="Retire" onPress={retire} />}
          <Button label="Save" onPress={withPlan(form.submit)} />
        </>
      }
    >
      <InspectionLead item={item} label="Next inspection" />
      {item.retired && (
        <Notice
          title="Retired"
          message="It has no alerts and is not offered for new flights. Past flights keep it."
          action={{ label: 'Bring back', onPress: bringBack }}
        />
      )}
      <ItemFields
        control={form.control}
        mayMove={item.ownerId === null || item.ownerId === pilotId}
      />
    </Screen>
  );
}
