import { reviewReminder } from '@tandem/core/reviews';
import { useMemo } from 'react';
import { useProfile } from '@/data/account';
import { now } from '@/data/clock';
import { useTodaysFlights } from '@/modules/flights';

export function useReviewReminder() {
  const flights = useTodaysFlights();
  const { reviewUrl } = useProfile();
  return useMemo(() => reviewReminder(flights, { reviewUrl, now: now() }), [flights, reviewUrl]);
}
