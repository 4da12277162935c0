import { clsx } from 'clsx';
import { useState } from 'react';
import { TextInput, View, type ViewStyle } from 'react-native';
import { useField } from '@/theme/fields/use-field';
import { useActiveSkin, useColours } from '@/theme/look/skin';
import type { GridColumn } from './columns';
import type { cellOf } from './use-day-form';

type Props = ReturnType<typeof cellOf> & {
  column: GridColumn;
  style: ViewStyle;
  /** The pilot set it here, where its column mostly follows the first row. */
  standsOut: boolean;
};

export function GridCell({ column, style, standsOut, onEdit, ...props }: Props) {
  const { text, onChange, onBlur, input, accessibilityLabel, shell } = useField(props);
  const { ref: box, error } = shell;
  const [focused, setFocused] = useState(false);
  const restingEdge = focused ? 'border-ink bg-card' : 'border-transparent border-l-line';
  return (
    <View ref={box} collapsable={false} style={style}>
      <TextInput
        {...column.input}
        ref={input}
        aria-label={accessibilityLabel}
        aria-invalid={Boolean(error)}
        accessibilityHint={error}
        value={text}
        selectTextOnFocus={column.name !== 'passengerName'}
        autoComplete="off"
        autoCorrect={false}
        keyboardAppearance={useActiveSkin()}
        placeholderTextColor={useColours().muted}
        maxFontSizeMultiplier={2}
        className={clsx(
          'min-h-11 w-full border px-1 py-0 text-[1rem] web:outline-none',
          column.name !== 'passengerName' && 'text-center',
          standsOut ? 'font-strong text-accent-text' : 'font-regular text-ink',
          error ? 'border-danger bg-danger-wash' : restingEdge,
        )}
        onChangeText={(typed) => {
          onChange(typed);
          onEdit();
        }}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          const tidy = column.tidy?.(text) ?? text;
          if (tidy !== text) onChange(tidy);
          setFocused(false);
          onBlur();
        }}
      />
    </View>
  );
}
