import type { EquipmentItem } from '@tandem/core/api/equipment';
import { equipmentName } from '@tandem/core/equipment';
import { useRef, useState } from 'react';
import { useProfile } from '@/data/account';
import { useToday } from '@/data/clock';
import { withPlan } from '@/data/plan';
import { queueWrite, useQueuedForm } from '@/modules/sync';
import { Card } from '@/theme/content/Card';
import { Button } from '@/theme/controls/Button';
import { confirmDiscard } from '@/theme/feedback/confirm';
import { Notice } from '@/theme/feedback/Notice';
import { showToast } from '@/theme/feedback/toast';
import { useLeaveGuard } from '@/theme/forms/use-leave-guard';
import { goBack } from '@/theme/layout/navigation';
import { Screen } from '@/theme/layout/Screen';
import { itemSchema, itemValues } from './form';
import { InspectedSheet } from './InspectedSheet';
import { InspectionLead } from './InspectionLead';
import { ItemFacts } from './ItemFacts';
import { ItemFields } from './ItemFields';

export function EditItemScreen({ item }: { item: EquipmentItem }) {
  const { id: pilotId } = useProfile();
  const [inspecting, setInspecting] = useState(false);
  const discarded = useRef(false);

  const form = useQueuedForm({
    schema: itemSchema(useToday()),
    id: item.id,
    defaultValues: itemValues(item),
    writeOf: (subjectId, _all, fields) => ({ kind: 'editEquipment', subjectId, fields }),
    onSaved: () => showToast('Saved'),
    onClose: () => goBack('/equipment'),
  });
  const { formState } = form;
  useLeaveGuard({ formState, hasUnsavedWork: () => !discarded.current && form.hasUnsavedWork() });

  const setRetired = (retired: boolean) =>
    queueWrite({ kind: 'editEquipment', subjectId: item.id, fields: { retired } });
  const bringBack = withPlan(() => setRetired(false));

  async function retire() {
    if (formState.isDirty && !(await confirmDiscard())) return;
    await setRetired(true);
    discarded.current = true;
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
      {item.retired ? (
        <Notice
          title="Retired"
          message="It has no alerts and is not offered for new flights. Past flights keep it."
          action={{ label: 'Bring back', onPress: bringBack }}
        />
      ) : (
        <Card>
          <ItemFacts item={item} />
          <Button
            compact
            variant="secondary"
            label="Inspected today"
            onPress={withPlan(() => setInspecting(true))}
          />
        </Card>
      )}
      <ItemFields
        control={form.control}
        mayMove={item.ownerId === null || item.ownerId === pilotId}
      />
      {inspecting && <InspectedSheet item={item} onClose={() => setInspecting(false)} />}
    </Screen>
  );
}
