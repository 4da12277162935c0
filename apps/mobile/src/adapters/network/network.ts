import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { create } from 'zustand';

/** What the system says. It is a hint: only a call can tell whether our server is reachable. */
const useOnline = create<boolean>(() => true);

const note = ({ isConnected }: NetworkState) => useOnline.setState(isConnected !== false);

/** Keeps `useOnline` up to date until the returned function is called. */
export function watchNetwork() {
  void getNetworkStateAsync().then(note);
  const subscription = addNetworkStateListener(note);
  return () => subscription.remove();
}

/** Calls back when the connection returns or the app comes to the front. Returns its own undo. */
export function onReconnectOrForeground(listener: () => void) {
  const stopWatching = useOnline.subscribe((online) => online && listener());
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => {
    stopWatching();
    foreground.remove();
  };
}
