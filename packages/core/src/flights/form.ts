import { z } from 'zod';
import {
  flight as storedFlight,
  flightFields,
  hasRequiredFields,
  type Flight,
  type FlightChanges,
  WEATHER_FIELDS,
} from '../api/flights';
import { clockTime, instantAt, isoDate, wallClock, type Instant, type WallClock } from '../dates';
import { id, requiredText } from '../fields';
import { startTimeOf } from './rules';
import { typedWeatherOf } from './weather';

/** Stands in for an unknown time. It is on the same day in the timezones round about. */
export const MIDDAY = '12:00';

const chosenSite = requiredText(36, 'Choose a site, or add one with +').pipe(id);

/** A flight's start is typed as a date and a time on the site's clocks. */
export const formFields = flightFields
  .omit({ startAt: true, timezone: true })
  .extend({ siteId: chosenSite, date: isoDate, time: clockTime });

export const flightForm = formFields.check(hasRequiredFields);

const timeOrNone = z.literal('').or(clockTime);

/** An imported flight may go on lacking what its file did not say. */
export function editFormOf({ importId, timeKnown }: Flight): z.ZodType<EnteredFlight> {
  if (!importId) return flightForm;
  return timeKnown ? formFields : formFields.extend({ time: timeOrNone });
}

export type EnteredFlight = z.output<typeof formFields>;

/** What the form's controls hold: text for all but switches and lists, and '' for nothing. */
export type TypedFlight = {
  [Name in keyof EnteredFlight]-?: NonNullable<EnteredFlight[Name]> extends boolean | unknown[]
    ? NonNullable<EnteredFlight[Name]>
    : string;
};

function asTyped(values: Record<string, unknown>): TypedFlight {
  const shown = (value: unknown) => (typeof value === 'number' ? String(value) : (value ?? ''));
  const names = Object.keys(formFields.shape);
  return Object.fromEntries(names.map((name) => [name, shown(values[name])])) as TypedFlight;
}

/** A form in which nothing has been chosen or typed. */
export const BLANK_FLIGHT = asTyped(storedFlight.partial().parse({}));

export function typedFlight(flight: Flight): TypedFlight {
  const typedWeather = typedWeatherOf(flight);
  return asTyped({ ...flight, typedWeather, date: flight.localDate, time: startTimeOf(flight) });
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
  if (!formFields.pick({ date: true, time: true }).safeParse(clock).success) return undefined;
  const { time } = wallClock(instantAt(clock, timezone), timezone);
  if (time === clock.time) return undefined;
  return `The clocks skip ${clock.time} on that day, so this is logged at ${time}`;
}

export function enteredFlight(
  { date, time, ...fields }: EnteredFlight,
  timezone: string,
  shownAt?: Instant,
) {
  return { ...fields, startAt: startOf({ date, time: time || MIDDAY }, timezone, shownAt) };
}

/** What an edit form sends. The parts of a start, and those of the weather, only mean something together. */
export function enteredChanges(
  flight: Flight,
  { date, time, ...changes }: Partial<EnteredFlight>,
  all: EnteredFlight,
  timezone: string,
): FlightChanges {
  const { startAt } = enteredFlight(all, timezone, flight.startAt);
  const isRetimed = startAt !== flight.startAt || time !== undefined;
  const hasWeather = [...WEATHER_FIELDS, 'weatherEstimated', 'typedWeather'].some(
    (name) => name in changes,
  );
  const { windKmh, windDirDeg, tempC, weatherEstimated, typedWeather } = all;
  return {
    ...changes,
    ...(isRetimed && { startAt }),
    ...(isRetimed && all.time === '' && { timeKnown: false }),
    ...(hasWeather && { windKmh, windDirDeg, tempC, weatherEstimated, typedWeather }),
  };
}
