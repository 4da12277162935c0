import { localDate, MINUTE_MS } from '@tandem/core/dates';
import { useSyncExternalStore } from 'react';
import { onReconnectOrForeground } from '@/adapters/network/network';
import { useAccount, useProfile } from './account';

/** The time by the server's clock, since a phone's may be wrong. */
export function now() {
  return new Date(Date.now() + useAccount.getState().clockOffsetMs);
}

function onTick(listener: () => void) {
  const timer = setInterval(listener, MINUTE_MS);
  const stops = [onReconnectOrForeground(listener), useAccount.subscribe(listener)];
  return () => {
    clearInterval(timer);
    for (const stop of stops) stop();
  };
}

/** Something coarse that follows from the time, such as a date. It renders when that changes. */
export function useClock<Value extends string | number | boolean>(read: (now: Date) => Value) {
  return useSyncExternalStore(onTick, () => read(now()));
}

/** Today's date, in the pilot's home timezone unless another is given. */
export function useToday(timezone?: string) {
  const home = useProfile().timezone;
  return useClock((time) => localDate(time, timezone ?? home));
}
