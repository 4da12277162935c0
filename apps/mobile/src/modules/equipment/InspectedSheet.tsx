import type { EquipmentItem } from '@tandem/core/api/equipment';
import { formatDate, isoDate } from '@tandem/core/dates';
import {
  INSPECTIONS_OUT_OF_ORDER,
  inspectionsInOrder,
  suggestedInspection,
} from '@tandem/core/equipment';
import { z } from 'zod';
import { useToday } from '@/data/clock';
import { queueWrite } from '@/modules/sync';
import { Text } from '@/theme/content/Text';
import { showToast } from '@/theme/feedback/toast';
import { DateField } from '@/theme/fields/DateField';
import { useSchemaForm } from '@/theme/forms/use-schema-form';
import { FormSheet } from '@/theme/layout/FormSheet';

const inspection = z
  .object({ lastInspection: isoDate, nextInspection: isoDate })
  .refine(inspectionsInOrder, { path: ['nextInspection'], error: INSPECTIONS_OUT_OF_ORDER });

export function InspectedSheet({ item, onClose }: { item: EquipmentItem; onClose: () => void }) {
  const today = useToday();
  const form = useSchemaForm({
    schema: inspection,
    defaultValues: { lastInspection: today, nextInspection: suggestedInspection(item, today) },
    async onSubmit(fields) {
      await queueWrite({ kind: 'editEquipment', subjectId: item.id, fields });
      onClose();
      showToast('Inspection recorded');
    },
  });

  return (
    <FormSheet title="Inspected today" saveLabel="Record inspection" form={form} onClose={onClose}>
      <Text>{`Its last inspection becomes ${formatDate(today)}.`}</Text>
      <DateField control={form.control} name="nextInspection" label="Next one is due" />
    </FormSheet>
  );
}
