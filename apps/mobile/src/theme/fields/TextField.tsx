import type { FieldValues } from 'react-hook-form';
import { Platform, type TextInputProps } from 'react-native';
import { FieldShell } from './FieldShell';
import { Input } from './Input';
import { type FieldProps, useField } from './use-field';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard, and the corrections, that suit each kind of text. */
const kinds = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  notes: { multiline: true },
  email: { ...verbatim, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...verbatim, inputMode: 'url' },
  /** An IBAN, a serial or a licence number. */
  code: { autoCapitalize: 'characters', autoCorrect: false },
  /** Money too. */
  decimal: { inputMode: 'decimal' },
  whole: { inputMode: 'numeric' },
  /** Decimal keypads have no minus sign, except Android's. */
  signed: { keyboardType: Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation' },
} satisfies Record<string, TextInputProps>;

type Passed = 'placeholder' | 'autoFocus' | 'autoComplete' | 'onSubmitEditing' | 'returnKeyType';

interface Props<Values extends FieldValues, Parsed>
  extends FieldProps<Values, Parsed>, Pick<TextInputProps, Passed> {
  kind?: keyof typeof kinds;
  /** Called when the user, and not the app, changes the value. */
  onEdit?: (typed: string) => void;
}

export function TextField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>) {
  const { text, onChange, onBlur, input, accessibilityLabel, shell } = useField(props);
  const { placeholder, autoFocus, autoComplete = 'off', onSubmitEditing, returnKeyType } = props;
  return (
    <FieldShell {...shell}>
      <Input
        {...kinds[props.kind ?? 'text']}
        {...{ placeholder, autoFocus, autoComplete, onSubmitEditing, returnKeyType }}
        ref={input}
        label={accessibilityLabel}
        accessibilityHint={shell.error ?? shell.hint}
        value={text}
        invalid={Boolean(shell.error)}
        disabled={props.disabled}
        pill={props.pill}
        onBlur={onBlur}
        onChangeText={(typed) => {
          onChange(typed);
          props.onEdit?.(typed);
        }}
      />
    </FieldShell>
  );
}
