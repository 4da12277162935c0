import { useIsFocused } from 'expo-router';

/** Leaves a second for the answer, so that nothing on screen is more than five seconds old. */
const LIVE_REFRESH_MS = 4000;

/** Query options for what must stay current while its screen is on top. */
export function useLive() {
  return { persist: true, refetchInterval: useIsFocused() ? LIVE_REFRESH_MS : undefined };
}
