import type { z } from 'zod';
import { flightFields, type Flight } from '../api/flights';
import { clockTime, instantAt, isoDate, wallClock, type Instant, type WallClock } from '../dates';
import { id, requiredText } from '../fields';

const chosenSite = requiredText(36, 'Choose a site, or add one with +').pipe(id);

/** A flight as it is typed: its start is a date and a time on the site's clocks. */
export const flightForm = flightFields
  .omit({ startAt: true })
  .extend({ siteId: chosenSite, date: isoDate, time: clockTime });

export type TypedFlight = Record<
  Exclude<keyof z.input<typeof flightForm>, 'weatherEstimated'>,
  string
> & { weatherEstimated: boolean };

export function typedFlight(flight: Flight): TypedFlight {
  const shown = (value: string | number | null) => String(value ?? '');
  return {
    ...wallClock(flight.startAt, flight.timezone),
    siteId: flight.siteId,
    operatorId: shown(flight.operatorId),
    durationMin: shown(flight.durationMin),
    passengerName: flight.passengerName,
    passengerPhone: shown(flight.passengerPhone),
    passengerSource: flight.passengerSource,
    price: flight.price,
    pilotFee: shown(flight.pilotFee),
    paymentMethod: flight.paymentMethod,
    conditions: flight.conditions,
    windKmh: shown(flight.windKmh),
    windDirDeg: shown(flight.windDirDeg),
    tempC: shown(flight.tempC),
    weatherEstimated: flight.weatherEstimated,
    wingId: shown(flight.wingId),
    harnessId: shown(flight.harnessId),
    notes: flight.notes,
  };
}

/**
 * The instant that a date and time mean. While they still show `shownAt` they mean just that,
 * which keeps its seconds, and its side of an hour that the clocks show twice.
 */
export function startOf({ date, time }: WallClock, timezone: string, shownAt?: Instant): Instant {
  const shown = shownAt === undefined ? undefined : wallClock(shownAt, timezone);
  if (shownAt && shown?.date === date && shown.time === time) return shownAt;
  return instantAt({ date, time }, timezone);
}

/** What to tell the pilot about a time that the clocks skip. */
export function clockChangeNote(clock: WallClock, timezone: string): string | undefined {
  if (!flightForm.pick({ date: true, time: true }).safeParse(clock).success) return undefined;
  const { time } = wallClock(instantAt(clock, timezone), timezone);
  if (time === clock.time) return undefined;
  return `The clocks skip ${clock.time} on that day, so this is logged at ${time}`;
}

export function enteredFlight(
  { date, time, ...fields }: z.output<typeof flightForm>,
  timezone: string,
  shownAt?: Instant,
) {
  return { ...fields, startAt: startOf({ date, time }, timezone, shownAt) };
}
