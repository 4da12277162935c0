import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { usePress } from '../controls/use-press';
import { AboveKeyboard } from '../layout/keyboard';
import { useIsAnySheetOpen } from '../layout/open-sheets';
import { useRoom } from '../layout/use-room';
import { raised } from '../look/tokens';
import { hideToast, useToast } from './toast';

const CLEAR_OF_ACTIONS = 92;
/** Where text is cramped, a screen's buttons wrap onto a second line. */
const SECOND_LINE = 64;

/** Shows the toast above the screen's buttons. An open sheet shows it instead. */
export function ToastHost() {
  const { toast } = useToast();
  const underSheet = useIsAnySheetOpen();
  const { bottom } = useSafeAreaInsets();
  const clearance = CLEAR_OF_ACTIONS + (useRoom().cramped ? SECOND_LINE : 0);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.undo || toast.failed ? 8000 : 3500);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <AboveKeyboard
      style={{
        position: 'absolute',
        width: '100%',
        bottom: bottom + clearance,
        pointerEvents: toast?.undo ? 'auto' : 'none',
      }}
    >
      {!underSheet && <ToastCard canUndo />}
    </AboveKeyboard>
  );
}

export function ToastCard({ canUndo }: { canUndo?: boolean }) {
  const { toast } = useToast();
  const undo = usePress(() => {
    hideToast();
    return toast?.undo?.();
  });
  return (
    <View role="status" className="w-full max-w-column self-center px-4">
      {toast && (
        <View
          className="min-h-14 flex-row items-center gap-3 rounded-card border border-edge bg-lead px-4"
          style={raised}
        >
          <Icon icon={toast.failed ? WarningCircleIcon : CheckCircleIcon} colour="lead-label" />
          <Text colour="on-lead" className="flex-1 py-3">
            {toast.message}
          </Text>
          {canUndo && toast.undo && (
            <Pressable
              role="button"
              onPress={undo.onPress}
              className="min-h-12 justify-center px-2 active:opacity-60"
            >
              <Text variant="button" colour="lead-label">
                Undo
              </Text>
            </Pressable>
          )}
        </View>
      )}
    </View>
  );
}
