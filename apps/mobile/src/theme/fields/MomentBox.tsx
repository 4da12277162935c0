import { formatDate } from '@tandem/core/dates';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import type { MomentProps } from './choice';
import { ChosenValue } from './ChosenValue';
import { FieldBox } from './FieldShell';

const NARROW = 200;

export function momentInWords({ mode, value }: MomentProps, narrow = false) {
  return mode === 'date' && value ? formatDate(value, narrow ? 'short' : 'long') : value;
}

/** A date or time in words, under the platform's control for changing it. */
export function MomentBox({ children, ...props }: MomentProps & { children: ReactNode }) {
  const { mode, value, label, invalid, disabled } = props;
  const [narrow, setNarrow] = useState(false);
  return (
    <FieldBox invalid={invalid} disabled={disabled}>
      <View
        className="flex-1 flex-row"
        onLayout={({ nativeEvent }) => setNarrow(nativeEvent.layout.width < NARROW)}
      >
        <ChosenValue
          {...props}
          words={momentInWords(props, narrow)}
          icon={mode === 'date' ? CalendarBlankIcon : ClockIcon}
        />
        {children}
      </View>
      {props.clearable && value !== '' && !disabled && (
        <IconButton
          icon={XIcon}
          colour="muted"
          label={`Clear ${label.toLowerCase()}`}
          onPress={() => props.onChange('')}
        />
      )}
    </FieldBox>
  );
}
