import { MINUTE_MS } from '@tandem/core/dates';
import { recentPassengers, reviewReminder } from '@tandem/core/reviews';
import { useMemo } from 'react';
import { useProfile } from '@/data/account';
import { now, useClock } from '@/data/clock';
import { useLogbook } from '@/modules/sync';

/** Every timezone's midnight falls on one. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

export function useRecentPassengers() {
  const { flights } = useLogbook();
  const quarter = useClock((time) => Math.floor(time.getTime() / QUARTER_HOUR_MS));
  return useMemo(
    () => recentPassengers(flights, new Date(quarter * QUARTER_HOUR_MS)),
    [flights, quarter],
  );
}

export function useReviewReminder() {
  const passengers = useRecentPassengers();
  const { reviewUrl } = useProfile();
  return useMemo(
    () => reviewReminder(passengers, { reviewUrl, now: now() }),
    [passengers, reviewUrl],
  );
}
