import type { PilotDocument } from '@tandem/core/api/documents';
import type { ScanPage } from '@tandem/core/documents';
import { Image, View } from 'react-native';
import { Text } from '@/theme/content/Text';
import { isOffline } from '@/theme/feedback/failure';
import { Spinner } from '@/theme/feedback/Loaded';
import { PdfSheet } from '../pictures/PdfSheet';
import { isUnsentPdf, useScan } from './saved-scans';
import { pageName } from './wording';

/** One picture of a document, fitted into its parent. */
export function SavedScan({ document, page }: { document: PilotDocument; page: ScanPage }) {
  const { data, error } = useScan(document, page);
  if (isUnsentPdf(page.imageRef)) return <PdfSheet caption="Its pages show once it is saved" />;
  if (data) {
    return (
      <Image
        accessible
        aria-label={`Scan of ${pageName(page)}`}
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
