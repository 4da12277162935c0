import { shiftsApi } from '@tandem/core/api/shifts';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { refresh } from '@/data/freshness';
import { useApi } from '@/data/queries';

/** Leaves a second for the answers, so that nothing on screen is more than five seconds old. */
const LIVE_REFRESH_MS = 4000;

/** The version for which shifts were last fetched. Null while the server cannot be reached. */
let followed: string | null | undefined;

/** While its screen is on top, asks only whether anything has changed, and fetches shifts if so. */
export function useLiveShifts() {
  const refetchInterval = useIsFocused() ? LIVE_REFRESH_MS : undefined;
  const { data, error } = useApi(shiftsApi.version, {}, { refetchInterval });
  const version = error ? null : data?.version;
  useEffect(() => {
    if (version === undefined || version === followed) return;
    followed = version;
    void refresh(shiftsApi.list, shiftsApi.get, shiftsApi.next, shiftsApi.roster);
  }, [version]);
}
