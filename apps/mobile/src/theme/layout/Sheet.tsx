import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonBar } from '../controls/ButtonBar';
import { IconButton } from '../controls/IconButton';
import { ShrinkForKeyboard } from './keyboard';
import { Notice } from '../feedback/Notice';
import { SkinScope } from '../look/skin';
import { TapShield } from '../controls/TapShield';
import { Text } from '../content/Text';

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
export function Sheet({ title, open = true, onClose, actions, problem, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={open}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      onRequestClose={onClose}
      aria-label={title}
    >
      <SkinScope>
        <ShrinkForKeyboard>
          <View className="flex-1 justify-end bg-scrim" style={{ paddingTop: insets.top + 24 }}>
            <View
              className="z-10 w-full max-w-column shrink self-center rounded-t-lead border border-b-0 border-line bg-page"
              style={{ paddingBottom: insets.bottom }}
            >
              <View className="flex-row items-center gap-2 pl-4 pr-2 pt-2">
                <Text
                  variant="heading"
                  role="heading"
                  aria-level={2}
                  className="min-w-0 flex-1 py-2"
                >
                  {title}
                </Text>
                <IconButton icon={XIcon} label="Close" onPress={onClose} />
              </View>
              <ScrollView keyboardShouldPersistTaps="handled" className="grow-0">
                <View className="gap-3 px-4 pb-4 pt-1">{children}</View>
              </ScrollView>
              {(actions ?? problem) ? (
                <View className="gap-2 px-4 pb-4">
                  {problem ? <Notice tone="danger" message={problem} /> : null}
                  <ButtonBar>{actions}</ButtonBar>
                </View>
              ) : null}
            </View>
            <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
            <TapShield />
          </View>
        </ShrinkForKeyboard>
      </SkinScope>
    </Modal>
  );
}
