import { Picker } from '@react-native-picker/picker';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, View } from 'react-native';
import { Button } from '../controls/Button';
import { shielding } from '../controls/TapShield';
import { Sheet } from '../layout/Sheet';
import { useColours } from '../look/skin';
import { fonts } from '../look/tokens';
import { blankOf, itemsOf, type SelectProps } from './choice';
import { ChosenValue } from './ChosenValue';
import { FieldBox } from './FieldShell';

/** A picker outside a form, such as a filter. In a form, use `PickerField`. */
export function Select(props: SelectProps) {
  const words = props.options.find((option) => option.value === props.value)?.label;
  const Control = Platform.OS === 'ios' ? WheelInSheet : SystemDialog;
  return (
    <FieldBox invalid={props.invalid} disabled={props.disabled}>
      <Control {...props} words={words} />
    </FieldBox>
  );
}

type ControlProps = SelectProps & { words: string | undefined };

const pickerItems = (props: SelectProps) =>
  itemsOf(props).map((item) => <Picker.Item key={item.value} {...item} />);

/** Android's picker cannot take our typeface, so it lies unseen over our own drawing of it. */
function SystemDialog(props: ControlProps) {
  return (
    <>
      <ChosenValue {...props} placeholder={blankOf(props)} icon={CaretDownIcon} />
      <View className="absolute inset-0 justify-center opacity-[0.02]">
        <Picker
          accessibilityLabel={props.label}
          prompt={props.label}
          enabled={!props.disabled}
          selectedValue={props.value}
          // It also reports a tap on the row that is chosen already.
          onValueChange={(value) => value !== props.value && props.onChange(value)}
        >
          {pickerItems(props)}
        </Picker>
      </View>
    </>
  );
}

function WheelInSheet(props: ControlProps) {
  const [turnedTo, setTurnedTo] = useState<string | null>(null);
  const colours = useColours();

  function open() {
    Keyboard.dismiss();
    setTurnedTo(props.value);
  }

  function choose(value: string) {
    setTurnedTo(null);
    if (value !== props.value) props.onChange(value);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={props.label}
        aria-valuetext={props.words}
        disabled={props.disabled}
        onPress={shielding(open)}
        className="flex-1 flex-row active:opacity-60"
      >
        <ChosenValue {...props} placeholder={blankOf(props)} icon={CaretDownIcon} />
      </Pressable>
      {turnedTo !== null && (
        <Sheet
          title={props.label}
          onClose={() => setTurnedTo(null)}
          actions={<Button label="Done" onPress={() => choose(turnedTo)} />}
        >
          <Picker
            selectedValue={turnedTo}
            onValueChange={(value) => setTurnedTo(value)}
            itemStyle={{ color: colours.ink, fontFamily: fonts.regular }}
          >
            {pickerItems(props)}
          </Picker>
        </Sheet>
      )}
    </>
  );
}
