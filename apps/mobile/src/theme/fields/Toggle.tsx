import { clsx } from 'clsx';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { Pressable, View } from 'react-native';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** A switch whose whole line can be tapped. In a form, use `SwitchField`. */
export function Toggle({ label, value, onChange, disabled, accessibilityLabel = label }: Props) {
  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={clsx(
        'min-h-12 flex-row items-center gap-3 active:opacity-70',
        disabled && 'opacity-50',
      )}
    >
      <Text variant="control" className="flex-1">
        {label}
      </Text>
      <View
        className={clsx(
          'h-8 w-14 justify-center rounded-full border px-[3px]',
          value ? 'items-end border-accent-text bg-accent' : 'border-edge bg-card',
        )}
      >
        <View
          className={clsx(
            'h-6 w-6 items-center justify-center rounded-full',
            value ? 'bg-on-accent' : 'bg-edge',
          )}
        >
          {value && <Icon icon={CheckIcon} colour="accent" size={14} weight="bold" />}
        </View>
      </View>
    </Pressable>
  );
}
