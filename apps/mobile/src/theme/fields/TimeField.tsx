import type { FieldValues } from 'react-hook-form';
import { FieldShell } from './FieldShell';
import { MomentInput } from './MomentInput';
import { type ChoiceFieldProps, useChoiceField } from './use-choice-field';

export function TimeField<Values extends FieldValues, Parsed>(
  props: ChoiceFieldProps<Values, Parsed> & { clearable?: boolean },
) {
  const { shell, choice } = useChoiceField(props);
  return (
    <FieldShell {...shell}>
      <MomentInput {...choice} mode="time" clearable={props.clearable} />
    </FieldShell>
  );
}
