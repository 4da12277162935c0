import { clsx } from 'clsx';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useInButtonBar } from './ButtonBar';
import { type Glyph, Icon } from '../content/Icon';
import { useColours } from '../look/skin';
import { Text, type TextColour } from '../content/Text';
import { type PressHandler, usePress } from './use-press';

const variants = {
  primary: { box: 'bg-accent', colour: 'on-accent' },
  secondary: { box: 'border border-edge bg-card', colour: 'ink' },
  danger: { box: 'border border-danger bg-danger-wash', colour: 'danger' },
  quiet: { box: '', colour: 'accent-text' },
} satisfies Record<string, { box: string; colour: TextColour }>;

interface Props {
  label: string;
  /** May return a promise: the button is then busy until it settles, and shows its failure. */
  onPress: PressHandler;
  variant?: keyof typeof variants;
  icon?: Glyph;
  /** 48 high instead of 56, for buttons inside a card. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Lets quick taps each count, as when adding rows. */
  repeatable?: boolean;
  /** For screen readers, where the label alone does not say what it acts on. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({ label, variant = 'primary', icon, compact, disabled, ...props }: Props) {
  const { working, ...press } = usePress(props.onPress, props.repeatable);
  const colours = useColours();
  const inBar = useInButtonBar();
  const busy = working || props.busy === true;
  const { box, colour } = variants[variant];
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || props.busy}
      className={clsx(
        'max-w-full items-center justify-center rounded-full px-4 py-2 active:scale-[0.97] active:opacity-90',
        compact || variant === 'quiet' ? 'min-h-12' : 'min-h-14',
        inBar && (variant === 'primary' ? 'grow-[3]' : 'grow'),
        disabled && 'opacity-50',
        box,
        props.className,
      )}
      {...press}
    >
      <View className={clsx('max-w-full flex-row items-center gap-2', busy && 'opacity-0')}>
        {icon && <Icon icon={icon} colour={colour} />}
        <Text
          variant={compact ? 'strong' : 'button'}
          colour={colour}
          className="shrink text-center"
        >
          {label}
        </Text>
      </View>
      {busy && <ActivityIndicator aria-hidden color={colours[colour]} className="absolute" />}
    </Pressable>
  );
}
