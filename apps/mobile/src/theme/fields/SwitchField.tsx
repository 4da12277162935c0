import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { FieldNote } from './FieldShell';
import { Toggle } from './Toggle';
import { type FieldProps, useField } from './use-field';

export function SwitchField<Values extends FieldValues, Parsed>(props: FieldProps<Values, Parsed>) {
  const { value, onChange, accessibilityLabel, shell } = useField(props);
  const { ref, hint, error } = shell;
  return (
    <View ref={ref} collapsable={false} className={props.className}>
      <Toggle
        label={props.label}
        accessibilityLabel={accessibilityLabel}
        value={value === true}
        disabled={props.disabled}
        onChange={onChange}
      />
      <FieldNote hint={hint} error={error} />
    </View>
  );
}
