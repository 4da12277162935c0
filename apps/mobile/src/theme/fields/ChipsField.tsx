import type { FieldValues } from 'react-hook-form';
import { Chips, type Option } from '../controls/Chips';
import { FieldShell } from './FieldShell';
import { type ChoiceFieldProps, useChoiceField } from './use-choice-field';

export function ChipsField<Values extends FieldValues, Parsed>(
  props: ChoiceFieldProps<Values, Parsed> & { options: readonly Option[] },
) {
  const { shell, choice } = useChoiceField(props);
  return (
    <FieldShell {...shell}>
      <Chips {...choice} options={props.options} />
    </FieldShell>
  );
}
