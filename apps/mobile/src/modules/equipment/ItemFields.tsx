import { EQUIPMENT_LABELS } from '@tandem/core/equipment';
import { useOperators } from '@/modules/operators';
import { optionsOf } from '@/theme/fields/choice';
import { DateField } from '@/theme/fields/DateField';
import { FieldPair } from '@/theme/fields/FieldShell';
import { PickerField } from '@/theme/fields/PickerField';
import { TextField } from '@/theme/fields/TextField';
import type { ItemControl } from './form';

const TYPES = optionsOf(EQUIPMENT_LABELS);
const NO_FLEET = { value: '', label: 'Not shared' };

/** Only the pilot who owns an item chooses its fleet. */
export function ItemFields({ control, isOwn }: { control: ItemControl; isOwn: boolean }) {
  const fleets = useOperators().map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <PickerField control={control} name="type" label="Type" options={TYPES} />
      <FieldPair>
        <TextField control={control} name="make" kind="name" label="Maker" className="flex-1" />
        <TextField control={control} name="model" kind="name" label="Model" className="flex-1" />
      </FieldPair>
      <TextField
        control={control}
        name="serial"
        kind="code"
        label="Serial number"
        placeholder="Optional"
      />
      <DateField control={control} name="lastInspection" label="Last inspection" clearable />
      <DateField control={control} name="nextInspection" label="Next inspection" clearable />
      {fleets.length > 0 && (
        <PickerField
          control={control}
          name="operatorId"
          label="Fleet"
          hint="Members can fly it, and admins get its alerts."
          options={[NO_FLEET, ...fleets]}
          disabled={!isOwn}
        />
      )}
    </>
  );
}
