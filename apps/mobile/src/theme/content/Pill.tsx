import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from './Text';
import { type Tone, tones } from '../look/tones';

export interface PillProps {
  label: string;
  tone?: Tone;
}

export function Pill({ label, tone = 'neutral' }: PillProps) {
  const { wash, colour } = tones[tone];
  return (
    <View className={clsx('max-w-full shrink rounded-field px-2.5 py-1', wash)}>
      <Text variant="pill" colour={colour}>
        {label}
      </Text>
    </View>
  );
}
