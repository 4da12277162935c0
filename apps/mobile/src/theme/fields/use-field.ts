import { useEffect, useEffectEvent, useRef } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import type { TextInput, View } from 'react-native';
import type { PillProps } from '../content/Pill';
import { useReveal } from '../layout/RevealingScroll';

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
  const { field, fieldState, formState } = useController({ control, name });
  const error = fieldState.error?.message;
  const view = useRef<View>(null);
  const input = useRef<TextInput>(null);
  const reveal = useReveal();

  const revealError = useEffectEvent(() => {
    if (error && view.current) reveal({ view: view.current, focus: () => input.current?.focus() });
  });
  useEffect(() => revealError(), [formState.submitCount]);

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
    input,
    accessibilityLabel,
    shell: { label, hint, className, error, ref: view },
  };
}
