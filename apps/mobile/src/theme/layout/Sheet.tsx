import { XIcon } from 'phosphor-react-native/src/icons/X';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../content/Text';
import { ButtonBar } from '../controls/ButtonBar';
import { IconButton } from '../controls/IconButton';
import { shielding, TapShield } from '../controls/TapShield';
import { Notice } from '../feedback/Notice';
import { ToastCard } from '../feedback/ToastHost';
import { SkinScope } from '../look/skin';
import { ShrinkForKeyboard } from './keyboard';
import { CanFocus, useOpenSheet } from './open-sheets';
import { RevealingScroll } from './RevealingScroll';

const inBrowser = Platform.OS === 'web';

/** Android reports a dialog as shown just before its window takes the keyboard. */
const WINDOW_FOCUS_MS = 100;

interface Props {
  title: string;
  /** Leave out to open it by mounting it, which also gives its form a fresh start. */
  open?: boolean;
  onClose: () => void;
  actions?: ReactNode;
  problem?: string | null;
  children?: ReactNode;
}

/** A short task over the current screen. */
export function Sheet({ open = true, ...props }: Props) {
  return open && <OpenSheet {...props} />;
}

function OpenSheet(props: Props) {
  const { top } = useSafeAreaInsets();
  const uppermost = useOpenSheet();
  const [canFocus, setCanFocus] = useState(inBrowser);

  // The keyboard of the screen beneath would stay up, over the sheet's buttons.
  useEffect(() => {
    if (!inBrowser) Keyboard.dismiss();
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={inBrowser ? 'none' : 'fade'}
      onShow={() => setTimeout(() => setCanFocus(true), WINDOW_FOCUS_MS)}
      onRequestClose={props.onClose}
      aria-label={props.title}
    >
      <SkinScope>
        <ShrinkForKeyboard>
          <View className="flex-1 justify-end bg-scrim" style={{ paddingTop: top + 24 }}>
            <CanFocus value={canFocus}>
              <Panel {...props} />
            </CanFocus>
            <Pressable
              aria-hidden
              tabIndex={-1}
              className="absolute inset-0"
              onPress={shielding(props.onClose)}
            />
            {uppermost && (
              <View
                className="absolute z-10 w-full"
                style={{ top: top + 8, pointerEvents: 'none' }}
              >
                <ToastCard />
              </View>
            )}
            <TapShield />
          </View>
        </ShrinkForKeyboard>
      </SkinScope>
    </Modal>
  );
}

function Panel({ title, onClose, actions, problem, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="z-10 w-full max-w-column shrink self-center rounded-t-lead border border-b-0 border-line bg-page"
      style={{ paddingBottom: bottom }}
    >
      <View className="flex-row items-center gap-2 pl-4 pr-2 pt-2">
        <Text variant="heading" role="heading" aria-level={2} className="flex-1 py-2">
          {title}
        </Text>
        <IconButton icon={XIcon} label="Close" onPress={onClose} />
      </View>
      <RevealingScroll
        as={ScrollView}
        style={{ flexGrow: 0 }}
        contentClassName="gap-3 px-4 pb-4 pt-1"
      >
        {children}
      </RevealingScroll>
      {(actions ?? problem) ? (
        <View className="gap-2 px-4 pb-4">
          {problem ? <Notice tone="danger" message={problem} /> : null}
          <ButtonBar>{actions}</ButtonBar>
        </View>
      ) : null}
    </View>
  );
}
