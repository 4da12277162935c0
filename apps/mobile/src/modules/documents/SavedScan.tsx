import type { PilotDocument, Side } from '@tandem/core/api/documents';
import { Image, View } from 'react-native';
import { isOffline } from '@/theme/feedback/failure';
import { Spinner } from '@/theme/feedback/Loaded';
import { Text } from '@/theme/content/Text';
import { useScan } from './saved-scans';

/** A document's scan, fitted into its parent. */
export function SavedScan({ document, side }: { document: PilotDocument; side: Side }) {
  const { data, error } = useScan(document, side);
  if (data) {
    return (
      <Image
        accessible
        aria-label={`Scan of the ${side}`}
        source={data}
        resizeMode="contain"
        style={{ flex: 1 }}
      />
    );
  }
  if (!error) return <Spinner />;
  return (
    <View className="flex-1 justify-center p-2">
      <Text variant="detail" className="text-center">
        {isOffline(error) ? 'This scan needs a connection' : 'This scan did not load'}
      </Text>
    </View>
  );
}
