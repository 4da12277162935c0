import type { PilotDocument, Side } from '@tandem/core/api/documents';
import { cropAround, pagesOf, type ScanPage } from '@tandem/core/documents';
import { skipToken, useQuery } from '@tanstack/react-query';
import { CropIcon } from 'phosphor-react-native/src/icons/Crop';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { useLogbook } from '@/modules/sync';
import { Icon } from '@/theme/content/Icon';
import { Text } from '@/theme/content/Text';
import { IconButton } from '@/theme/controls/IconButton';
import type { PressHandler } from '@/theme/controls/use-press';
import { type Draft, type DraftPhoto, isPdf, scanOf } from '../drafts/draft';
import { framedName, framingOf, straightened } from '../drafts/pictures';
import { removeScan, reopenScan } from '../drafts/scans';
import { ScanWindow } from '../drafts/ScanWindow';
import { adjustSide, photographSide } from '../navigation';
import { Slot } from '../pictures/Slot';
import { fetchScan, hasPdf } from '../saved/saved-scans';
import { SavedScan } from '../saved/SavedScan';

interface Props {
  draft: Draft;
  side: Side;
}

export function SideSlot({ draft, side }: Props) {
  const saved = useLogbook().documents.find(({ id }) => draft.isEdit && id === draft.id);
  const savedPage = saved && pagesOf(saved).find((page) => page.side === side);
  const scan = scanOf(draft, side);

  async function adjustSaved(document: PilotDocument, page: ScanPage) {
    await reopenScan(draft, side, await fetchScan(document, page), true);
    adjustSide(draft.id, side);
  }

  if (scan && isPdf(scan)) {
    return (
      <Replaceable draft={draft} side={side} pdf>
        <ScanWindow scan={scan} rotation={scan.reading?.rotation ?? 0} />
      </Replaceable>
    );
  }
  if (scan) {
    return (
      <Slot filled label={`Adjust the ${side}`} onPress={() => adjustSide(draft.id, side)}>
        <FramedPhoto photo={scan} />
        <View className="absolute bottom-1.5 right-1.5 rounded-full bg-night p-1.5">
          <Icon icon={CropIcon} colour="on-lead" size={16} />
        </View>
      </Slot>
    );
  }
  if (savedPage && draft.scans[side] !== 'removed') {
    const pdf = side === 'front' && hasPdf(saved);
    return (
      <Replaceable
        draft={draft}
        side={side}
        pdf={pdf}
        onAdjust={() => adjustSaved(saved, savedPage)}
      >
        <SavedScan document={saved} page={savedPage} />
      </Replaceable>
    );
  }
  return (
    <Slot label={`Add ${side}`} onPress={() => photographSide(draft.id, side)}>
      <Icon icon={PlusIcon} size={24} />
      <Text variant="detail" colour="ink">{`Add ${side}`}</Text>
    </Slot>
  );
}

interface ReplaceableProps extends Props {
  pdf: boolean;
  onAdjust?: PressHandler;
  children: ReactNode;
}

function Replaceable({ draft, side, pdf, onAdjust, children }: ReplaceableProps) {
  return (
    <View className="flex-1 flex-row">
      <Slot
        filled
        label={pdf ? 'Replace the PDF' : `Retake the ${side}`}
        onPress={() => photographSide(draft.id, side)}
      >
        {children}
      </Slot>
      {onAdjust && !pdf && (
        <IconButton
          icon={CropIcon}
          colour="on-lead"
          label={`Adjust the ${side}`}
          className="absolute bottom-1 left-1 bg-night"
          onPress={onAdjust}
        />
      )}
      <IconButton
        icon={TrashIcon}
        colour="on-lead"
        label={pdf ? 'Remove the PDF' : `Remove the ${side}`}
        className="absolute bottom-1 right-1 bg-night"
        onPress={() => removeScan(draft, side)}
      />
    </View>
  );
}

function FramedPhoto({ photo }: { photo: DraftPhoto }) {
  const { rotation, corners } = framingOf(photo);
  const { data } = useQuery({
    queryKey: ['straightened', framedName(photo)],
    // A new photo that has not been read has not been allowed to leave the device yet.
    queryFn:
      corners && (photo.reading || photo.isSavedScan) ? () => straightened(photo) : skipToken,
    staleTime: Infinity,
  });
  if (!data) return <ScanWindow scan={photo} rotation={rotation} box={cropAround(corners)} />;
  return <Image aria-hidden source={data} resizeMode="contain" style={{ flex: 1 }} />;
}
