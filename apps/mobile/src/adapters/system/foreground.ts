import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useInForeground() {
  return useSyncExternalStore(onChange, () => AppState.currentState !== 'background');
}
