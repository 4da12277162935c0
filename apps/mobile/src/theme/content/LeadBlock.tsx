import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { useRoom } from '../layout/use-room';

export interface Fact {
  label: string;
  /** Null when unknown, which shows as a dash. */
  value: string | null;
}

interface Props {
  label: string;
  figure: string | null;
  facts?: readonly Fact[];
  children?: ReactNode;
}

const DIGIT_WIDTH = 23;
const MARGINS = 64;

/** The one dark block at the top of a screen, with the figure that matters most there. */
export function LeadBlock({ label, figure, facts = [], children }: Props) {
  const { width, textScale } = useRoom();
  // A sum of money must not break in two.
  const fits = (figure?.length ?? 0) * DIGIT_WIDTH * textScale <= width - MARGINS;
  return (
    <View className="gap-2 rounded-lead bg-lead p-4 pt-5">
      <View accessible className="gap-1">
        <Text variant="label" colour="lead-label">
          {label}
        </Text>
        <Text variant={fits ? 'figure' : 'title'} colour="on-lead">
          {figure ?? '—'}
        </Text>
      </View>
      {facts.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {facts.map((fact) => (
            <View
              key={fact.label}
              accessible
              className="max-w-full grow rounded-square bg-lead-inset px-2.5 py-2"
            >
              <Text variant="detail" colour="lead-label">
                {fact.label}
              </Text>
              <Text variant="strong" colour="on-lead">
                {fact.value ?? '—'}
              </Text>
            </View>
          ))}
        </View>
      )}
      {children}
    </View>
  );
}
