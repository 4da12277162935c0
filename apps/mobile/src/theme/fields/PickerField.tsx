import type { FieldValues } from 'react-hook-form';
import type { Option } from '../controls/Chips';
import { FieldShell } from './FieldShell';
import { Select } from './Select';
import { type ChoiceFieldProps, useChoiceField } from './use-choice-field';

export function PickerField<Values extends FieldValues, Parsed>(
  props: ChoiceFieldProps<Values, Parsed> & { options: readonly Option[] },
) {
  const { shell, choice } = useChoiceField(props);
  return (
    <FieldShell {...shell}>
      <Select {...choice} options={props.options} />
    </FieldShell>
  );
}
