import { clsx } from 'clsx';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import type { PillProps } from '../content/Pill';
import { useCanFocus } from '../layout/open-sheets';
import { useColours, useActiveSkin } from '../look/skin';
import { FieldBox, FieldPill } from './FieldShell';

export interface InputProps extends TextInputProps {
  /** Its name for screen readers. */
  label: string;
  invalid?: boolean;
  disabled?: boolean;
  pill?: PillProps | null;
  ref?: RefObject<TextInput | null>;
}

/** A text box outside a form, such as a search. In a form, use `TextField`. */
export function Input({
  label,
  invalid,
  disabled,
  pill,
  onBlur,
  autoFocus,
  ref,
  ...props
}: InputProps) {
  const ownRef = useRef<TextInput>(null);
  const input = ref ?? ownRef;
  const canFocus = useCanFocus();
  const [focused, setFocused] = useState(false);
  const colours = useColours();

  useEffect(() => {
    if (autoFocus && canFocus) input.current?.focus();
  }, [autoFocus, canFocus, input]);

  return (
    <FieldBox invalid={invalid} focused={focused} disabled={disabled}>
      <TextInput
        ref={input}
        autoFocus={autoFocus && canFocus}
        aria-label={label}
        aria-invalid={invalid}
        readOnly={disabled}
        keyboardAppearance={useActiveSkin()}
        placeholderTextColor={colours.muted}
        maxFontSizeMultiplier={2}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={clsx(
          'min-w-0 flex-1 self-stretch rounded-field px-4 py-3 font-regular text-[1rem] text-ink web:outline-none',
          props.multiline && 'min-h-24',
        )}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      <FieldPill pill={pill} />
    </FieldBox>
  );
}
