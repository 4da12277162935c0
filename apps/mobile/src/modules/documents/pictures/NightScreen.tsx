import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Glyph, Icon } from '@/theme/content/Icon';
import { IconButton } from '@/theme/controls/IconButton';
import { goBack } from '@/theme/layout/navigation';
import { Text } from '@/theme/content/Text';
import { type PressHandler, usePress } from '@/theme/controls/use-press';

interface Props {
  title: string;
  /** An icon button at the top right. */
  tool?: ReactNode;
  children: ReactNode;
}

/** A dark, full screen for looking at a picture, the same in both skins. */
export function NightScreen({ title, tool, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 bg-night"
      style={{ paddingTop: insets.top + 4, paddingBottom: insets.bottom + 16 }}
    >
      {/* On iOS, dragging a corner or a zoomed scan to the right would otherwise leave the screen. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {useIsFocused() && <StatusBar style="light" />}
      <View className="w-full max-w-column flex-1 gap-3 self-center">
        <View className="flex-row items-center px-2">
          <IconButton
            icon={XIcon}
            label="Close"
            colour="on-lead"
            onPress={() => goBack('/documents')}
          />
          <Text
            variant="strong"
            colour="on-lead"
            role="heading"
            aria-level={1}
            numberOfLines={2}
            className="flex-1 text-center"
          >
            {title}
          </Text>
          <View className="w-12">{tool}</View>
        </View>
        {children}
      </View>
    </View>
  );
}

interface ActionProps {
  icon: Glyph;
  label: string;
  onPress: PressHandler;
  repeatable?: boolean;
}

export function NightAction({ icon, label, onPress, repeatable }: ActionProps) {
  const { working, ...press } = usePress(onPress, repeatable);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={working}
      className="min-h-16 min-w-12 shrink grow items-center gap-1 py-2 active:opacity-60"
      {...press}
    >
      <Icon icon={icon} colour="on-lead" size={26} />
      <Text variant="detail" colour="on-lead" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
