import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { deviceTimezone, instantAt, wallClock } from '@tandem/core/dates';
import { useState } from 'react';
import { Keyboard, Platform, Pressable } from 'react-native';
import { Button } from '../controls/Button';
import { shielding } from '../controls/TapShield';
import { Sheet } from '../layout/Sheet';
import { useColours, useActiveSkin } from '../look/skin';
import type { MomentProps } from './choice';
import { MomentBox, momentInWords } from './MomentBox';

// The pickers deal in instants, so a bare date is given noon, and a bare time a day on which
// no clocks change.
const PLAIN_DAY = '2025-01-15';

function toInstant({ mode, value }: MomentProps) {
  if (!value) return new Date();
  const clock = mode === 'date' ? { date: value, time: '12:00' } : { date: PLAIN_DAY, time: value };
  return new Date(instantAt(clock, deviceTimezone()));
}

/** A date or time picker outside a form. In a form, use `DateField` or `TimeField`. */
export function MomentInput(props: MomentProps) {
  const { mode, label } = props;
  const [turnedTo, setTurnedTo] = useState<Date | null>(null);
  const colours = useColours();
  const skin = useActiveSkin();

  function choose(instant: Date) {
    setTurnedTo(null);
    props.onChange(wallClock(instant, deviceTimezone())[mode]);
  }

  function open() {
    Keyboard.dismiss();
    const value = toInstant(props);
    if (Platform.OS === 'ios') return setTurnedTo(value);
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      onValueChange: (_, instant) => choose(instant),
    });
  }

  return (
    <MomentBox {...props}>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={momentInWords(props)}
        disabled={props.disabled}
        onPress={shielding(open)}
        className="absolute inset-0 rounded-field active:bg-line active:opacity-40"
      />
      {turnedTo && (
        <Sheet
          title={label}
          onClose={() => setTurnedTo(null)}
          actions={<Button label="Done" onPress={() => choose(turnedTo)} />}
        >
          <DateTimePicker
            mode={mode}
            value={turnedTo}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale="en-GB"
            themeVariant={skin}
            accentColor={colours['accent-text']}
            style={{ alignSelf: 'center' }}
            onValueChange={(_, instant) => setTurnedTo(instant)}
          />
        </Sheet>
      )}
    </MomentBox>
  );
}
