import { View } from 'react-native';
import { Button } from '../controls/Button';
import { type Glyph, Icon } from '../content/Icon';
import { Text } from '../content/Text';
import type { PressHandler } from '../controls/use-press';

interface Props {
  icon: Glyph;
  title: string;
  /** What will appear here, and how. */
  message: string;
  /** Leave out when the screen's main button already does it. */
  action?: { label: string; onPress: PressHandler };
}

export function Empty({ icon, title, message, action }: Props) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-10">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-lead bg-accent-wash">
        <Icon icon={icon} size={32} colour="accent-text" />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      <Text colour="muted" className="max-w-80 text-center">
        {message}
      </Text>
      {action && <Button compact variant="secondary" className="mt-3" {...action} />}
    </View>
  );
}
