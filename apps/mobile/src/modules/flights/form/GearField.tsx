import { equipmentFields } from '@tandem/core/api/equipment';
import { equipmentName } from '@tandem/core/equipment';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useLogbook, useQueuedForm } from '@/modules/sync';
import { AddablePickerField, type AddingProps } from '@/theme/fields/AddablePickerField';
import { TextField } from '@/theme/fields/TextField';
import type { ChoiceFieldProps } from '@/theme/fields/use-choice-field';
import { FormSheet } from '@/theme/layout/FormSheet';
import { Text } from '@/theme/content/Text';

interface Gear {
  type: 'wing' | 'harness';
}

/** Picks a wing or a harness, or adds one. */
export function GearField<Values extends FieldValues, Parsed>({
  type,
  ...props
}: ChoiceFieldProps<Values, Parsed> & Gear) {
  const chosen: unknown = useWatch({ control: props.control, name: props.name });
  const options = useLogbook()
    .equipment.filter((item) => (item.type === type && !item.retired) || item.id === chosen)
    .map((item) => ({ value: item.id, label: equipmentName(item) }));
  return (
    <AddablePickerField
      {...props}
      options={[{ value: '', label: 'Not recorded' }, ...options]}
      addLabel={`Add a ${type}`}
      renderSheet={(sheet) => <GearSheet type={type} {...sheet} />}
    />
  );
}

function GearSheet({ type, ...sheet }: AddingProps & Gear) {
  const form = useQueuedForm({
    ...sheet,
    schema: equipmentFields,
    defaultValues: { type, make: '', model: '' },
    writeOf: (subjectId, fields) => ({ kind: 'addEquipment', subjectId, fields }),
  });
  return (
    <FormSheet title={`New ${type}`} form={form} saveLabel={`Save ${type}`} onClose={sheet.onClose}>
      <TextField control={form.control} name="make" kind="name" label="Maker" autoFocus />
      <TextField control={form.control} name="model" kind="name" label="Model" />
      <Text variant="detail">Add its serial number and inspection dates under Equipment.</Text>
    </FormSheet>
  );
}
