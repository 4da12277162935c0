import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { watchNetwork } from '@/adapters/network/network';
import { queryClient } from '@/data/cache';
import { ConfirmHost } from '@/theme/feedback/confirm';
import { useFontsSettled } from '@/theme/look/fonts';
import { KeyboardProvider } from '@/theme/layout/keyboard';
import { restoreSkinChoice, SkinScope } from '@/theme/look/skin';
import { TapShield } from '@/theme/controls/TapShield';
import { ToastHost } from '@/theme/feedback/ToastHost';
import { GestureRoot } from './GestureRoot';
import { SignInUpkeep } from './SignInUpkeep';
import { SystemSkin } from './SystemSkin';

void SplashScreen.preventAutoHideAsync();

/** What every screen stands on. The splash stays until the typefaces and the skin are known. */
export function AppFrame({ children }: { children: ReactNode }) {
  const [skinKnown, setSkinKnown] = useState(false);
  const ready = useFontsSettled() && skinKnown;

  useEffect(() => {
    void restoreSkinChoice().finally(() => setSkinKnown(true));
    return watchNetwork();
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureRoot>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <SystemSkin />
          <SignInUpkeep />
          <SkinScope>
            <View className="flex-1 bg-page">{children}</View>
            <TapShield />
            <ToastHost />
            <ConfirmHost />
          </SkinScope>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureRoot>
  );
}
