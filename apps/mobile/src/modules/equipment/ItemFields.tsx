import { EQUIPMENT_LABELS } from '@tandem/core/equipment';
import { useWatch } from 'react-hook-form';
import { useOperators, useRunsOperator } from '@/modules/operators';
import { optionsOf } from '@/theme/fields/choice';
import { DateField } from '@/theme/fields/DateField';
import { FieldPair } from '@/theme/fields/FieldShell';
import { PickerField } from '@/theme/fields/PickerField';
import { SwitchField } from '@/theme/fields/SwitchField';
import { TextField } from '@/theme/fields/TextField';
import type { ItemControl } from './form';

const TYPES = optionsOf(EQUIPMENT_LABELS);
const NO_FLEET = { value: '', label: 'Not shared' };

interface Props {
  control: ItemControl;
  /** Another pilot's item stays where that pilot put it. */
  mayMove: boolean;
}

function FleetFields({ control, mayMove }: Props) {
  const operators = useOperators();
  const [fleetId, ownedByOperator] = useWatch({ control, name: ['operatorId', 'ownedByOperator'] });
  const runsFleet = useRunsOperator(fleetId);
  if (operators.length === 0) return null;

  return (
    <>
      <PickerField
        control={control}
        name="operatorId"
        label="Fleet"
        hint="Members can fly it, and admins get its alerts."
        options={[NO_FLEET, ...operators.map(({ id, name }) => ({ value: id, label: name }))]}
        disabled={!mayMove || ownedByOperator}
      />
      {mayMove && runsFleet && (
        <SwitchField
          control={control}
          name="ownedByOperator"
          label="The operator owns it"
          hint={
            ownedByOperator
              ? 'It stays in the fleet whoever leaves.'
              : 'It is yours, and goes with you if you leave.'
          }
        />
      )}
    </>
  );
}

export function ItemFields({ control, mayMove }: Props) {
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
      <FleetFields control={control} mayMove={mayMove} />
    </>
  );
}
