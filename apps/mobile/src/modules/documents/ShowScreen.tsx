import type { PilotDocument, Side } from '@tandem/core/api/documents';
import { documentName } from '@tandem/core/documents';
import { joined } from '@tandem/core/fields';
import { Redirect } from 'expo-router';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useState } from 'react';
import { Image, View } from 'react-native';
import type { PhotoSize } from '@/adapters/camera/photos';
import { Chips } from '@/theme/controls/Chips';
import { describeFailure } from '@/theme/feedback/failure';
import { IconButton } from '@/theme/controls/IconButton';
import { Spinner } from '@/theme/feedback/Loaded';
import { Notice } from '@/theme/feedback/Notice';
import { Text } from '@/theme/content/Text';
import { Zoomable } from '@/theme/content/Zoomable';
import { NightScreen } from './NightScreen';
import { scannedSides, shareAsPdf, useScan } from './saved-scans';
import { useDocuments } from './use-documents';
import { describeValidity } from './wording';

const SIDE_OPTIONS = [
  { value: 'front', label: 'Front' },
  { value: 'back', label: 'Back' },
] as const;

/** A scan at full size, to hand to an inspector. */
export function ShowScreen({ id, firstSide }: { id: string; firstSide: Side }) {
  const [side, setSide] = useState(firstSide);
  const { data, error } = useDocuments();
  const document = data?.find((one) => one.id === id);
  if (!document) return (data ?? error) ? <Redirect href="/documents" /> : <Spinner />;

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
      <ZoomedScan key={side} document={document} side={side} />
      <View className="items-center gap-3 px-4">
        <Text colour="on-lead" className="text-center">
          {joined(document.number, describeValidity(document))}
        </Text>
        {scannedSides(document).length > 1 && (
          <Chips label="Side" options={SIDE_OPTIONS} value={side} onChange={setSide} />
        )}
      </View>
    </NightScreen>
  );
}

function ZoomedScan({ document, side }: { document: PilotDocument; side: Side }) {
  const { data, error, refetch } = useScan(document, side);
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
            aria-label={`Scan of the ${side}`}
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
