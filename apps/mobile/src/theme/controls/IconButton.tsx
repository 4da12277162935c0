import { clsx } from 'clsx';
import { Pressable } from 'react-native';
import { type Glyph, Icon } from '../content/Icon';
import type { Colour } from '../look/tokens';
import { type PressHandler, usePress } from './use-press';

interface Props {
  icon: Glyph;
  /** Its name for screen readers. */
  label: string;
  onPress: PressHandler;
  colour?: Colour;
  disabled?: boolean;
  repeatable?: boolean;
  className?: string;
}

export function IconButton({ icon, label, colour, disabled, className, ...props }: Props) {
  const { working, ...press } = usePress(props.onPress, props.repeatable);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={working}
      disabled={disabled}
      className={clsx(
        'h-12 w-12 items-center justify-center rounded-full active:opacity-60',
        (disabled || working) && 'opacity-40',
        className,
      )}
      {...press}
    >
      <Icon icon={icon} colour={colour} size={24} />
    </Pressable>
  );
}
