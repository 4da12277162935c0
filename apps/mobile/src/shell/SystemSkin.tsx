import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, Platform } from 'react-native';
import { useColours, useChosenSkin, useActiveSkin } from '@/theme/look/skin';

/** Dresses what the system draws (bars, dialogs, pickers) in the chosen skin. */
export function SystemSkin() {
  const choice = useChosenSkin();
  const skin = useActiveSkin();
  const { page } = useColours();

  useEffect(() => {
    void setBackgroundColorAsync(page);
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = skin;
    else Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice, skin, page]);

  return <StatusBar style={skin === 'dark' ? 'light' : 'dark'} />;
}
