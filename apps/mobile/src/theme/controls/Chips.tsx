import { clsx } from 'clsx';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { Pressable, View } from 'react-native';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { shielding } from './TapShield';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  chosen: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, chosen, onPress, role = 'checkbox' }: ChipProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={chosen}
      onPress={shielding(onPress)}
      className={clsx(
        'min-h-12 max-w-full flex-row items-center gap-1.5 rounded-full py-1 active:opacity-70',
        chosen
          ? 'border-2 border-accent-text bg-accent-wash px-3'
          : 'border border-edge bg-card px-4',
      )}
    >
      {chosen && <Icon icon={CheckIcon} colour="accent-text" size={14} weight="bold" />}
      <Text
        variant={chosen ? 'strong' : 'body'}
        colour={chosen ? 'accent-text' : 'ink'}
        numberOfLines={2}
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface ChipsProps<Value extends string> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One choice out of a few. */
export function Chips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
