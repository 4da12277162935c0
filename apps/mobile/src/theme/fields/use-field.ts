import { useEffect } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import type { PillProps } from '../content/Pill';

export interface FieldProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  /** For screen readers, where several fields share a label, as in the rows of a grid. */
  accessibilityLabel?: string;
  hint?: string;
  /** Inside the box, after the value. */
  pill?: PillProps | null;
  disabled?: boolean;
  className?: string;
}

const namesOnScreen = new WeakMap<object, Set<string>>();

/** Whether a field is there to show an error at this path. */
export function isOnScreen(control: object, path: string) {
  return namesOnScreen.get(control)?.has(path) ?? false;
}

export function useField<Values extends FieldValues, Parsed>(props: FieldProps<Values, Parsed>) {
  const { control, name, label, accessibilityLabel = label, hint, className } = props;
  const { field, fieldState } = useController({ control, name });

  useEffect(() => {
    const names = namesOnScreen.get(control) ?? new Set();
    namesOnScreen.set(control, names.add(name));
    return () => void names.delete(name);
  }, [control, name]);

  const value: unknown = field.value;
  return {
    value,
    text: typeof value === 'string' || typeof value === 'number' ? String(value) : '',
    onChange: field.onChange,
    onBlur: field.onBlur,
    attach: field.ref,
    accessibilityLabel,
    shell: { label, hint, className, error: fieldState.error?.message },
  };
}
