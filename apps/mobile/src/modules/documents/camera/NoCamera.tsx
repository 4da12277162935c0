import { CameraSlashIcon } from 'phosphor-react-native/src/icons/CameraSlash';
import { ScrollView, View } from 'react-native';
import { canOpenSystemSettings, openSystemSettings } from '@/adapters/system/links';
import { Button } from '@/theme/controls/Button';
import { Icon } from '@/theme/content/Icon';
import { Text } from '@/theme/content/Text';
import type { PressHandler } from '@/theme/controls/use-press';

const WORDING = {
  denied: {
    title: 'The camera is not allowed',
    message: canOpenSystemSettings
      ? 'Allow it in the settings, or use a photo that you already have.'
      : "Allow it in this browser's site settings, or use a photo that you already have.",
  },
  absent: {
    title: 'No camera is available',
    message: 'Use a photo that you already have, or type the details.',
  },
};

export function NoCamera({
  reason,
  onPick,
}: {
  reason: keyof typeof WORDING;
  onPick: PressHandler;
}) {
  const { title, message } = WORDING[reason];
  return (
    <ScrollView className="grow-0">
      <View className="items-center gap-3 p-6">
        <Icon icon={CameraSlashIcon} colour="lead-label" size={40} />
        <Text variant="heading" colour="on-lead" className="text-center">
          {title}
        </Text>
        <Text colour="on-lead" className="text-center">
          {message}
        </Text>
        <Button compact label="Choose a photo" className="mt-2" onPress={onPick} />
        {reason === 'denied' && canOpenSystemSettings && (
          <Button compact variant="secondary" label="Open settings" onPress={openSystemSettings} />
        )}
      </View>
    </ScrollView>
  );
}
