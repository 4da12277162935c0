import type { FieldValues } from 'react-hook-form';
import { Chips, type Option } from '../controls/Chips';
import { UNKNOWN } from './choice';
import { FieldShell } from './FieldShell';
import { type ChoiceFieldProps, useChoiceField } from './use-choice-field';

export function ChipsField<Values extends FieldValues, Parsed>(
  props: ChoiceFieldProps<Values, Parsed> & { options: readonly Option[] },
) {
  const { shell, choice } = useChoiceField(props);
  const listed = props.options.some(({ value }) => value === choice.value);
  const unknown = !listed && (choice.value !== '' || choice.placeholder === UNKNOWN);
  // Last, so that no other chip moves when a choice takes it away.
  const dash = unknown ? [{ value: choice.value, label: UNKNOWN }] : [];
  return (
    <FieldShell {...shell}>
      <Chips
        {...choice}
        onChange={(value) => value !== choice.value && choice.onChange(value)}
        options={[...props.options, ...dash]}
      />
    </FieldShell>
  );
}
