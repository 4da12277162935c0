import type { FieldValues } from 'react-hook-form';
import { UNKNOWN } from './choice';
import { type FieldProps, useField } from './use-field';

export interface ChoiceFieldProps<Values extends FieldValues, Parsed> extends FieldProps<
  Values,
  Parsed
> {
  placeholder?: string;
  /** Called when the user, and not the app, changes the value. */
  onEdit?: (value: string) => void;
}

/** Joins a chosen value to its form. */
export function useChoiceField<Values extends FieldValues, Parsed>(
  props: ChoiceFieldProps<Values, Parsed>,
) {
  const { value, text, onChange, accessibilityLabel, shell } = useField(props);
  const choice = {
    label: accessibilityLabel,
    value: text,
    invalid: Boolean(shell.error),
    placeholder: props.placeholder ?? (value === null ? UNKNOWN : undefined),
    disabled: props.disabled,
    pill: props.pill,
    onChange: (chosen: string) => {
      onChange(chosen);
      props.onEdit?.(chosen);
    },
  };
  return { shell, choice };
}
