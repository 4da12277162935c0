import type { Side } from '@tandem/core/api/documents';
import { router, useIsFocused, useNavigation } from 'expo-router';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { FlashlightIcon } from 'phosphor-react-native/src/icons/Flashlight';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { KeyboardIcon } from 'phosphor-react-native/src/icons/Keyboard';
import { useRef, useState } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import type { CameraHandle, CameraStatus } from '@/adapters/camera/types';
import { CameraView } from '@/adapters/camera/CameraView';
import { pickPhoto } from '@/adapters/camera/photos';
import { pickFile } from '@/adapters/files/pick';
import { useLogbook } from '@/modules/sync';
import { IconButton } from '@/theme/controls/IconButton';
import { goBack } from '@/theme/layout/navigation';
import { useColours } from '@/theme/look/skin';
import { Text } from '@/theme/content/Text';
import { type PressHandler, usePress } from '@/theme/controls/use-press';
import { type Draft, newDraft } from '../drafts/draft';
import { attachPdf, attachPhoto } from '../drafts/scans';
import { findDraft, keepDraft } from '../drafts/store';
import { draftPath } from '../navigation';
import { Fitted } from '../pictures/Fitted';
import { NightAction, NightScreen } from '../pictures/NightScreen';
import { NoCamera } from './NoCamera';

/** A phone camera's own shape, so that the frame shows just what the photo will hold. */
const FRAME = { width: 3, height: 4 };

interface Props {
  side: Side;
  /** The draft that is getting a new photo. Without one, the photo starts a draft. */
  draftId?: string;
  renewsId?: string;
}

export function ScanScreen({ side, draftId, renewsId }: Props) {
  const camera = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>({ state: 'starting', hasTorch: false });
  const [torch, setTorch] = useState(false);
  const [preparing, setPreparing] = useState(false);
  const navigation = useNavigation();
  const focused = useIsFocused();
  const renewed = useLogbook().documents.find(({ id }) => id === renewsId);
  const { state } = status;
  const unusable = state === 'denied' || state === 'absent';

  async function goOn(keep: (draft: Draft) => Promise<void>) {
    const open = draftId ? findDraft(draftId) : undefined;
    const draft = open ?? newDraft(renewed);
    setPreparing(true);
    await keep(draft).finally(() => setPreparing(false));
    // The pilot may have closed the camera meanwhile. The draft then waits in the list.
    if (!navigation.isFocused()) return;
    if (open) goBack(draftPath(draft.id));
    else router.replace(draftPath(draft.id));
  }

  async function pickFromLibrary() {
    const photo = await pickPhoto();
    if (photo) await goOn((draft) => attachPhoto(draft, side, photo));
  }

  async function pickPdf() {
    const file = await pickFile(['application/pdf']);
    if (file) await goOn((draft) => attachPdf(draft, file));
  }

  async function takePhoto() {
    const photo = await camera.current?.takePhoto();
    if (photo) await goOn((draft) => attachPhoto(draft, side, photo));
  }

  return (
    <NightScreen
      title={side === 'front' ? 'Front side' : 'Back side'}
      tool={
        status.hasTorch && (
          <IconButton
            repeatable
            icon={FlashlightIcon}
            label={torch ? 'Turn the torch off' : 'Turn the torch on'}
            colour={torch ? 'night' : 'on-lead'}
            className={torch ? 'bg-lead-label' : undefined}
            onPress={() => setTorch(!torch)}
          />
        )
      }
    >
      <View className="flex-1 px-3">
        <Fitted shape={FRAME}>
          {() => (
            <View className="flex-1 justify-center overflow-hidden rounded-card bg-lead-inset">
              <CameraView ref={camera} active={focused} torch={torch} onStatus={setStatus} />
              {unusable ? <NoCamera reason={state} onPick={pickFromLibrary} /> : <FrameGuide />}
            </View>
          )}
        </Fitted>
      </View>
      <Text colour="on-lead" aria-live="polite" className="min-h-6 px-4 text-center">
        {preparing ? 'Preparing the scan…' : !unusable && 'Fit the whole page inside the frame'}
      </Text>
      <View className="flex-row items-center px-1 pb-2">
        <View className="flex-1 flex-row">
          <NightAction icon={ImagesIcon} label="Library" onPress={pickFromLibrary} />
          {side === 'front' && <NightAction icon={FilePdfIcon} label="PDF" onPress={pickPdf} />}
        </View>
        <Shutter disabled={state !== 'ready'} onPress={takePhoto} />
        <View className="flex-1 flex-row">
          <NightAction icon={KeyboardIcon} label="Type it" onPress={() => goOn(keepDraft)} />
        </View>
      </View>
    </NightScreen>
  );
}

function FrameGuide() {
  const corner = 'absolute h-10 w-10 border-lead-label';
  return (
    <View className="absolute inset-3" style={{ pointerEvents: 'none' }}>
      <View className={`${corner} left-0 top-0 rounded-tl-square border-l-4 border-t-4`} />
      <View className={`${corner} right-0 top-0 rounded-tr-square border-r-4 border-t-4`} />
      <View className={`${corner} bottom-0 left-0 rounded-bl-square border-b-4 border-l-4`} />
      <View className={`${corner} bottom-0 right-0 rounded-br-square border-b-4 border-r-4`} />
    </View>
  );
}

function Shutter({ disabled, onPress }: { disabled: boolean; onPress: PressHandler }) {
  const { working, ...press } = usePress(onPress);
  const colours = useColours();
  return (
    <Pressable
      role="button"
      aria-label="Take the photo"
      aria-busy={working}
      disabled={disabled}
      className={`mx-2 h-20 w-20 rounded-full border-4 border-accent p-1 active:scale-95 ${disabled ? 'opacity-30' : ''}`}
      {...press}
    >
      <View className="flex-1 items-center justify-center rounded-full bg-on-lead">
        {working && <ActivityIndicator aria-hidden color={colours.accent} />}
      </View>
    </Pressable>
  );
}
