import type { ErrorBoundaryProps } from 'expo-router';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { View } from 'react-native';
import { Empty } from '@/theme/feedback/Empty';
import { SkinScope } from '@/theme/look/skin';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <SkinScope>
      <View role="main" className="flex-1 bg-page">
        <Empty
          icon={WarningCircleIcon}
          title="The app hit a fault"
          message="What you had saved is safe, flights waiting to sync included."
          action={{ label: 'Try again', onPress: retry }}
        />
      </View>
    </SkinScope>
  );
}
