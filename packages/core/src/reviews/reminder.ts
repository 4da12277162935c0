import type { PlannedNotification } from '../alerts';
import { instantAt } from '../dates';
import { countOf } from '../fields';
import { daysSince, isUnasked, type Passenger } from './passengers';

const REMINDER_TIME = '19:00';

/** Due at 19:00 where the pilot flew today, while a passenger of today has not been asked. */
export function reviewReminder(
  passengers: readonly Passenger[],
  { reviewUrl, now }: { reviewUrl: string | null; now: Date },
): PlannedNotification | null {
  const waiting = passengers
    .filter(isUnasked)
    .flatMap(({ flights }) => flights.find((flight) => daysSince(flight, now) === 0) ?? []);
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
