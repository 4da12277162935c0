import type { Side } from '@tandem/core/api/documents';
import { PHOTO_CORNERS, turnClockwise } from '@tandem/core/documents';
import { Redirect, router } from 'expo-router';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { CornersOutIcon } from 'phosphor-react-native/src/icons/CornersOut';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/theme/controls/Button';
import { goBack } from '@/theme/layout/navigation';
import { Text } from '@/theme/content/Text';
import { type Draft, photoOf } from '../drafts/draft';
import { framingOf } from '../drafts/pictures';
import { changeScan, removeScan } from '../drafts/scans';
import { ScanWindow } from '../drafts/ScanWindow';
import { draftPath } from '../navigation';
import { NightAction, NightScreen } from '../pictures/NightScreen';
import { CropOutline } from './CropOutline';

export function AdjustScreen({ draft, side }: { draft: Draft; side: Side }) {
  const [photo] = useState(photoOf(draft, side));
  const [framing, setFraming] = useState(photo && framingOf(photo));
  if (!photo || !framing) return <Redirect href={draftPath(draft.id)} />;

  async function leaveAfter(change: Promise<void>) {
    await change;
    goBack(draftPath(draft.id));
  }

  return (
    <NightScreen title="Adjust the photo">
      <View className="flex-1 px-7 py-4">
        <ScanWindow
          scan={photo}
          rotation={framing.rotation}
          overlay={(size) => (
            <CropOutline
              size={size}
              corners={framing.corners ?? PHOTO_CORNERS}
              onChange={(corners) => setFraming({ ...framing, corners })}
            />
          )}
        />
      </View>
      <Text colour="on-lead" className="px-4 text-center">
        Drag the corners to the edges of the page
      </Text>
      <View className="flex-row px-2">
        <NightAction
          icon={CameraIcon}
          label="Retake"
          onPress={() => router.replace(`/documents/scan?draft=${draft.id}&side=${side}`)}
        />
        <NightAction
          repeatable
          icon={ArrowClockwiseIcon}
          label="Rotate"
          onPress={() => setFraming(turnClockwise(framing))}
        />
        <NightAction
          icon={CornersOutIcon}
          label="Whole photo"
          onPress={() => setFraming({ ...framing, corners: null })}
        />
        <NightAction
          icon={TrashIcon}
          label="Remove"
          onPress={() => leaveAfter(removeScan(draft, side))}
        />
      </View>
      <Button
        label="Done"
        className="mx-4"
        onPress={() => leaveAfter(changeScan(draft.id, photo.name, { framing }))}
      />
    </NightScreen>
  );
}
