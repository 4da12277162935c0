import { type Side, SIDES } from '@tandem/core/api/documents';
import { cropAround, imageRefOf } from '@tandem/core/documents';
import { skipToken, useQuery } from '@tanstack/react-query';
import { CropIcon } from 'phosphor-react-native/src/icons/Crop';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { ActivityIndicator, Image, View } from 'react-native';
import { Button } from '@/theme/controls/Button';
import { Card } from '@/theme/content/Card';
import { Icon } from '@/theme/content/Icon';
import { IconButton } from '@/theme/controls/IconButton';
import { useColours } from '@/theme/look/skin';
import { Text } from '@/theme/content/Text';
import { useRoom } from '@/theme/layout/use-room';
import { changePhoto, framedName, framingOf, removePhoto, straightened } from './draft-photos';
import { type Draft, type DraftPhoto, photoOf } from './drafts';
import { adjustSide, photographSide } from './navigation';
import { PhotoWindow } from './PhotoWindow';
import { SavedScan } from './SavedScan';
import { Slot } from './Slot';
import { useDocuments } from './use-documents';

/** The front and the back as they will be kept. */
export function DraftSides({ draft, isReading }: { draft: Draft; isReading: boolean }) {
  const photos = SIDES.flatMap((side) => photoOf(draft, side) ?? []);
  const cutByReader = photos.filter(({ framing, reading }) => !framing && reading?.corners);
  const colours = useColours();
  const { cramped } = useRoom();

  async function keepWhole() {
    for (const photo of cutByReader) {
      await changePhoto(draft.id, photo.name, { framing: { ...framingOf(photo), corners: null } });
    }
  }

  return (
    <Card bare className="p-3">
      <View className={`flex-row gap-2 ${photos.length > 0 || draft.isEdit ? 'h-32' : 'h-20'}`}>
        {SIDES.map((side) => (
          <SideSlot key={side} draft={draft} side={side} />
        ))}
      </View>
      {/* One height for all that it says, so that the form does not jump when the reading comes. */}
      {photos.length > 0 && (
        <View className="-mb-3 min-h-12 flex-row items-center gap-2 pl-1">
          {isReading && <ActivityIndicator aria-hidden color={colours['accent-text']} />}
          <Text variant="detail" aria-live="polite" className="flex-1">
            {isReading && 'Reading the photo…'}
            {!isReading &&
              (cutByReader.length > 0 ? 'Straightened' : 'Tap a photo to crop or rotate it')}
          </Text>
          {cutByReader.length > 0 && (
            <Button
              compact
              variant="quiet"
              label={cramped ? 'Undo' : 'Use whole photo'}
              className="-mr-3"
              onPress={keepWhole}
            />
          )}
        </View>
      )}
    </Card>
  );
}

function SideSlot({ draft, side }: { draft: Draft; side: Side }) {
  const saved = useDocuments().data?.find(({ id }) => draft.isEdit && id === draft.id);
  const photo = photoOf(draft, side);
  const photograph = () => photographSide(draft.id, side);

  if (photo) {
    return (
      <Slot filled label={`Adjust the ${side}`} onPress={() => adjustSide(draft.id, side)}>
        <FramedPhoto photo={photo} />
        <View className="absolute bottom-1.5 right-1.5 rounded-full bg-night p-1.5">
          <Icon icon={CropIcon} colour="on-lead" size={16} />
        </View>
      </Slot>
    );
  }
  if (saved && imageRefOf(saved, side) && draft.photos[side] !== 'removed') {
    return (
      <View className="flex-1 flex-row">
        <Slot filled label={`Retake the ${side}`} onPress={photograph}>
          <SavedScan document={saved} side={side} />
        </Slot>
        <IconButton
          icon={TrashIcon}
          colour="on-lead"
          label={`Remove the ${side}`}
          className="absolute bottom-1 right-1 bg-night"
          onPress={() => removePhoto(draft, side)}
        />
      </View>
    );
  }
  return (
    <Slot label={`Add ${side}`} onPress={photograph}>
      <Icon icon={PlusIcon} size={24} />
      <Text variant="detail" colour="ink">{`Add ${side}`}</Text>
    </Slot>
  );
}

function FramedPhoto({ photo }: { photo: DraftPhoto }) {
  const { rotation, corners } = framingOf(photo);
  const { data } = useQuery({
    queryKey: ['straightened', framedName(photo)],
    // A photo that has not been read has not been allowed to leave the device yet.
    queryFn: corners && photo.reading ? () => straightened(photo) : skipToken,
    staleTime: Infinity,
  });
  if (!data) return <PhotoWindow photo={photo} rotation={rotation} box={cropAround(corners)} />;
  return <Image aria-hidden source={data} resizeMode="contain" style={{ flex: 1 }} />;
}
