import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { raised } from '../look/tokens';
import { type PressHandler, usePress } from '../controls/use-press';

interface Props {
  children: ReactNode;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: PressHandler;
  accessibilityLabel?: string;
  /** For a card that opens and closes what is under it. */
  expanded?: boolean;
  /** Leaves padding and gaps to the caller. */
  bare?: boolean;
  className?: string;
}

export function Card({ children, onPress, accessibilityLabel, expanded, bare, className }: Props) {
  const press = usePress(onPress);
  const classes = clsx('rounded-card bg-card', !bare && 'gap-3 p-4', className);
  if (!onPress) {
    return (
      <View className={classes} style={raised}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-expanded={expanded}
      className={clsx(classes, 'active:opacity-70')}
      style={{ ...raised, ...press.style }}
      onPress={press.onPress}
    >
      {children}
    </Pressable>
  );
}
