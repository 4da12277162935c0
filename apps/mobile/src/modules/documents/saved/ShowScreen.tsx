import type { PilotDocument } from '@tandem/core/api/documents';
import { documentName, pagesOf, type ScanPage } from '@tandem/core/documents';
import { joined } from '@tandem/core/fields';
import { Redirect } from 'expo-router';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useState } from 'react';
import { Image, ScrollView, View } from 'react-native';
import type { PhotoSize } from '@/adapters/camera/photos';
import { Chip } from '@/theme/controls/Chips';
import { describeFailure } from '@/theme/feedback/failure';
import { IconButton } from '@/theme/controls/IconButton';
import { Spinner } from '@/theme/feedback/Loaded';
import { Notice } from '@/theme/feedback/Notice';
import { Text } from '@/theme/content/Text';
import { Zoomable } from '@/theme/content/Zoomable';
import { NightScreen } from '../pictures/NightScreen';
import { useDocuments } from '../use-documents';
import { shareAsPdf, useScan } from './saved-scans';
import { describeValidity, pageName } from './wording';

/** A scan at full size, to hand to an inspector. */
export function ShowScreen({ id, firstPage }: { id: string; firstPage: number }) {
  const [index, setIndex] = useState(firstPage - 1);
  const { data, error } = useDocuments();
  const document = data?.find((one) => one.id === id);
  if (!document) return (data ?? error) ? <Redirect href="/documents" /> : <Spinner />;
  const pages = pagesOf(document);
  const page = pages[index] ?? pages[0];
  if (!page) return <Redirect href="/documents" />;

  return (
    <NightScreen
      title={documentName(document)}
      tool={
        <IconButton
          icon={ExportIcon}
          colour="on-lead"
          label="Share as PDF"
          onPress={() => shareAsPdf(document)}
        />
      }
    >
      <ZoomedScan key={page.label} document={document} page={page} />
      <View className="items-center gap-3 px-4">
        <Text colour="on-lead" className="max-w-full text-center">
          {joined(document.number, describeValidity(document))}
        </Text>
        {pages.length > 1 && (
          <ScrollView horizontal className="max-w-full grow-0">
            <View role="radiogroup" aria-label="Page" className="flex-row gap-2">
              {pages.map(({ label }, at) => (
                <Chip
                  key={label}
                  role="radio"
                  label={label}
                  chosen={label === page.label}
                  onPress={() => setIndex(at)}
                />
              ))}
            </View>
          </ScrollView>
        )}
      </View>
    </NightScreen>
  );
}

function ZoomedScan({ document, page }: { document: PilotDocument; page: ScanPage }) {
  const { data, error, refetch } = useScan(document, page);
  const [room, setRoom] = useState<PhotoSize>();
  if (!data && error) {
    const action = { label: 'Try again', onPress: () => refetch() };
    return (
      <View className="flex-1 justify-center px-4">
        <Notice tone="warning" message={describeFailure(error)} action={action} />
      </View>
    );
  }
  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {data && room ? (
        <Zoomable>
          <Image
            accessible
            aria-label={`Scan of ${pageName(page)}`}
            source={data}
            resizeMode="contain"
            // Android would otherwise decode it at the screen's size, which blurs when zoomed.
            resizeMethod="scale"
            style={{ width: room.width, height: room.height }}
          />
        </Zoomable>
      ) : (
        <Spinner />
      )}
    </View>
  );
}
