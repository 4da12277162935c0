import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { type PressHandler, usePress } from '@/theme/controls/use-press';

interface Props {
  label: string;
  filled?: boolean;
  onPress: PressHandler;
  children: ReactNode;
}

/** The place of one side of a document: its picture, or room for one. */
export function Slot({ label, filled, onPress, children }: Props) {
  const { working, ...press } = usePress(onPress);
  const look = filled
    ? 'bg-line p-1.5'
    : 'items-center justify-center border border-dashed border-edge p-1.5';
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`flex-1 gap-1 overflow-hidden rounded-square active:opacity-70 ${look}`}
      {...press}
    >
      {children}
    </Pressable>
  );
}
