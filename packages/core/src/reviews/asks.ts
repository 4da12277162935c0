import type { PlannedNotification } from '../alerts';
import type { Flight } from '../api/flights';
import { instantAt, localDate } from '../dates';
import { countOf } from '../fields';

const REMINDER_TIME = '19:00';

export type ReachableFlight = Flight & { passengerPhone: string };

/** Flights whose passenger left a number, in the order flown. */
export function reachableFlights(flights: readonly Flight[]): ReachableFlight[] {
  return flights
    .filter((flight): flight is ReachableFlight => Boolean(flight.passengerPhone))
    .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
}

export function flightsToAsk(flights: readonly Flight[]): ReachableFlight[] {
  return reachableFlights(flights).filter(({ reviewAskedAt }) => reviewAskedAt === null);
}

/** Due at 19:00 where the pilot flew today, while a passenger of today has not been asked. */
export function reviewReminder(
  flights: readonly Flight[],
  { reviewUrl, now }: { reviewUrl: string | null; now: Date },
): PlannedNotification | null {
  const waiting = flightsToAsk(flights).filter(
    (flight) => flight.localDate === localDate(now, flight.timezone),
  );
  const last = waiting.at(-1);
  if (!reviewUrl || !last) return null;

  const firesAt = instantAt({ date: last.localDate, time: REMINDER_TIME }, last.timezone);
  if (new Date(firesAt) <= now) return null;
  return {
    id: `reviews-${last.localDate}`,
    firesAt,
    title: `${countOf(waiting.length, 'passenger')} to ask for a review`,
    body: 'Send your link while the flight is fresh.',
    path: '/reviews',
  };
}
