import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { Pill, type PillProps } from '../content/Pill';
import { Text } from '../content/Text';
import { useRoom } from '../layout/use-room';

/** Room for a price or a time. Fields side by side wrap before they get narrower. */
const MIN_WIDTH = 88;

interface ShellProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
  ref?: Ref<View>;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function FieldShell({ label, hint, error, className, ref, children }: ShellProps) {
  const { textScale } = useRoom();
  return (
    <View
      ref={ref}
      collapsable={false}
      className={clsx('gap-1.5', className)}
      style={{ minWidth: MIN_WIDTH * textScale }}
    >
      {label ? (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      ) : null}
      {children}
      <FieldNote hint={hint} error={error} />
    </View>
  );
}

export function FieldNote({ hint, error }: Pick<ShellProps, 'hint' | 'error'>) {
  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="caption" colour="danger">
        {error}
      </Text>
    );
  }
  return hint ? <Text variant="detail">{hint}</Text> : null;
}

interface BoxProps {
  invalid?: boolean;
  focused?: boolean;
  disabled?: boolean;
  children: ReactNode;
}

export function FieldBox({ invalid, focused, disabled, children }: BoxProps) {
  const restingEdge = focused ? 'border-ink' : 'border-edge';
  return (
    <View
      className={clsx(
        'min-h-[52px] flex-row items-center rounded-field border web:focus-within:outline web:focus-within:outline-1',
        invalid ? 'border-danger web:outline-danger' : `${restingEdge} web:outline-ink`,
        disabled ? 'bg-line' : 'bg-card',
      )}
    >
      {children}
    </View>
  );
}

export function FieldPill({ pill }: { pill?: PillProps | null }) {
  if (!pill) return null;
  return (
    <View className="pr-3" style={{ pointerEvents: 'none' }}>
      <Pill {...pill} />
    </View>
  );
}

/** Short fields side by side. Give each `className="flex-1"`. */
export function FieldPair({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap items-start gap-x-2 gap-y-3">{children}</View>;
}
