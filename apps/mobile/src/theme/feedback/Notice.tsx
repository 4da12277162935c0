import { clsx } from 'clsx';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { View } from 'react-native';
import { Button } from '../controls/Button';
import { type Glyph, Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { type Tone, tones } from '../look/tones';
import type { PressHandler } from '../controls/use-press';

const icons: Record<Tone, Glyph> = {
  neutral: InfoIcon,
  accent: InfoIcon,
  good: CheckCircleIcon,
  warning: WarningCircleIcon,
  danger: WarningCircleIcon,
};

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  action?: { label: string; onPress: PressHandler };
}

/** Something to know, in the flow of a screen, with at most one thing to do about it. */
export function Notice({ message, title, tone = 'neutral', icon, action }: Props) {
  const { wash, colour } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={clsx('flex-row gap-3 rounded-card px-4 py-3', wash)}
    >
      <Icon icon={icon ?? icons[tone]} colour={colour} />
      <View className="flex-1 items-start gap-0.5">
        {title ? <Text variant="strong">{title}</Text> : null}
        <Text variant={title ? 'detail' : 'body'} colour="ink" className="max-w-full">
          {message}
        </Text>
        {action && <Button compact variant="secondary" className="mt-2" {...action} />}
      </View>
    </View>
  );
}
