import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { type PressHandler, usePress } from '../controls/use-press';

export function BackBar({ onBack, tools }: { onBack: PressHandler; tools?: ReactNode }) {
  const { working, ...press } = usePress(onBack);
  return (
    <View className="w-full max-w-column flex-row items-center justify-between self-center px-2">
      <Pressable
        role="button"
        className="min-h-12 flex-row items-center gap-1 pl-1.5 pr-4 active:opacity-60"
        {...press}
      >
        <Icon icon={CaretLeftIcon} colour="accent-text" size={18} />
        <Text variant="strong" colour="accent-text">
          Back
        </Text>
      </Pressable>
      <View className="flex-row items-center">{tools}</View>
    </View>
  );
}

interface TitleProps {
  title: string;
  aside?: ReactNode;
  tools?: ReactNode;
}

export function TitleBar({ title, aside, tools }: TitleProps) {
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-4">
        <Text variant="title" role="heading" aria-level={1} className="shrink">
          {title}
        </Text>
        {typeof aside === 'string' ? (
          <Text variant="detail" className="shrink">
            {aside}
          </Text>
        ) : (
          aside
        )}
      </View>
      {tools && <View className="-mr-2 flex-row">{tools}</View>}
    </View>
  );
}
