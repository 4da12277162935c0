import { View } from 'react-native';
import { Text } from './Text';

export function SectionLabel({ children, aside }: { children: string; aside?: string }) {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-4 pt-2">
      <Text variant="label" role="heading" aria-level={2} className="shrink">
        {children}
      </Text>
      {aside ? <Text variant="detail">{aside}</Text> : null}
    </View>
  );
}
