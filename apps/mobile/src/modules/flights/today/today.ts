import { localDate, MINUTE_MS } from '@tandem/core/dates';
import { useMemo } from 'react';
import { now, useClock } from '@/data/clock';
import { queueWrite, useLogbook } from '@/modules/sync';

/** Every timezone's midnight falls on one. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** The flights whose day it still is where they were flown, newest first, pending ones too. */
export function useTodaysFlights() {
  const { flights } = useLogbook();
  const quarter = useClock((time) => Math.floor(time.getTime() / QUARTER_HOUR_MS));
  return useMemo(() => {
    const moment = new Date(quarter * QUARTER_HOUR_MS);
    return flights.filter((flight) => flight.localDate === localDate(moment, flight.timezone));
  }, [flights, quarter]);
}

/** Works offline and in read-only. Pass false to undo it. */
export function markReviewAsked(flightId: string, asked = true) {
  const fields = { reviewAskedAt: asked ? now().toISOString() : null };
  return queueWrite({ kind: 'markReviewAsked', subjectId: flightId, fields });
}
