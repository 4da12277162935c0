import { flightForm, type TypedFlight } from '@tandem/core/flights';
import type { z } from 'zod';
import { useSchemaForm } from '@/theme/forms/use-schema-form';

export const WEATHER_FIELDS = ['windKmh', 'windDirDeg', 'tempC'] as const;

export type FlightValues = TypedFlight & {
  /** The instant that the date and time were filled in from. */
  shownAt: string;
  /** Whether an estimate fills the weather fields, all but those in `typedWeather`. */
  estimating: boolean;
  typedWeather: (typeof WEATHER_FIELDS)[number][];
};

export function useFlightForm(
  defaultValues: FlightValues,
  onSubmit: (parsed: z.output<typeof flightForm>, typed: FlightValues) => Promise<void>,
) {
  return useSchemaForm({ schema: flightForm, defaultValues, onSubmit });
}

/** The parts of the form that stay the same from one render to the next. */
export type FlightForm = Pick<
  ReturnType<typeof useFlightForm>,
  'control' | 'getValues' | 'setValue'
>;
