import { View } from 'react-native';
import { Button } from '../controls/Button';
import { Text } from './Text';
import type { PressHandler } from '../controls/use-press';

interface Props {
  children: string;
  aside?: string;
  /** Acts on the whole section, as "Show all" does, and takes no line of its own. */
  action?: { label: string; onPress: PressHandler } | false;
}

export function SectionLabel({ children, aside, action }: Props) {
  return (
    <View className="flex-row items-center pt-2">
      <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-4">
        <Text variant="label" role="heading" aria-level={2} className="shrink">
          {children}
        </Text>
        {aside ? <Text variant="detail">{aside}</Text> : null}
      </View>
      {action && <Button compact variant="quiet" className="-my-3 -mr-4" {...action} />}
    </View>
  );
}
