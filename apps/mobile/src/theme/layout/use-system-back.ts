import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's own Back do this, while the screen is in front. */
export function useSystemBack(onBack: (() => unknown) | undefined) {
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}
