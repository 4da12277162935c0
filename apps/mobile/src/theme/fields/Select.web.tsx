import { Picker } from '@react-native-picker/picker';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { View } from 'react-native';
import { Icon } from '../content/Icon';
import { useColours } from '../look/skin';
import { fonts, radii } from '../look/tokens';
import { itemsOf, type SelectProps } from './choice';
import { FieldBox, FieldPill } from './FieldShell';

const bareSelect = {
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  paddingLeft: 16,
  paddingVertical: 12,
  borderWidth: 0,
  borderRadius: radii.field,
  fontFamily: fonts.regular,
  ...({ appearance: 'none', outlineStyle: 'none', textOverflow: 'ellipsis' } as object),
} as const;

export function Select(props: SelectProps) {
  const { label, value, options, invalid, disabled, pill } = props;
  const colours = useColours();
  const chosen = options.some((option) => option.value === value);
  return (
    <FieldBox invalid={invalid} disabled={disabled}>
      <Picker
        aria-label={label}
        aria-invalid={invalid}
        enabled={!disabled}
        selectedValue={value}
        onValueChange={(next) => props.onChange(next)}
        style={{
          ...bareSelect,
          paddingRight: pill ? 104 : 36,
          color: chosen ? colours.ink : colours.muted,
          backgroundColor: disabled ? colours.line : colours.card,
        }}
      >
        {itemsOf(props).map((item) => (
          <Picker.Item key={item.value} {...item} />
        ))}
      </Picker>
      <View className="absolute right-3 flex-row items-center" style={{ pointerEvents: 'none' }}>
        <FieldPill pill={pill} />
        <Icon icon={CaretDownIcon} size={18} />
      </View>
    </FieldBox>
  );
}
