import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { hideToast, useToast } from './toast';
import { raised } from '../look/tokens';
import { usePress } from '../controls/use-press';
import { useRoom } from '../layout/use-room';

const CLEAR_OF_ACTIONS = 92;
/** Where text is cramped, a screen's buttons wrap onto a second line. */
const SECOND_LINE = 64;

export function ToastHost() {
  const { toast } = useToast();
  const { bottom } = useSafeAreaInsets();
  const clearance = CLEAR_OF_ACTIONS + (useRoom().cramped ? SECOND_LINE : 0);
  const undo = usePress(() => {
    hideToast();
    return toast?.undo?.();
  });

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.undo || toast.failed ? 8000 : 3500);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      role="status"
      className="absolute w-full max-w-column self-center px-4"
      style={{ bottom: bottom + clearance, pointerEvents: toast?.undo ? 'auto' : 'none' }}
    >
      {toast && (
        <View
          className="min-h-14 flex-row items-center gap-3 rounded-card border border-edge bg-lead px-4"
          style={raised}
        >
          <Icon icon={toast.failed ? WarningCircleIcon : CheckCircleIcon} colour="lead-label" />
          <Text colour="on-lead" className="flex-1 py-3">
            {toast.message}
          </Text>
          {toast.undo && (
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
