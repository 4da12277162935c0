import type { EnteredFlight, TypedFlight } from '@tandem/core/flights';
import type { UseFormReturn } from 'react-hook-form';

export type FlightValues = TypedFlight & {
  /** The instant that the date and time were filled in from. */
  shownAt: string;
  /** Whether an estimate fills the weather fields, all but those in `typedWeather`. */
  estimating: boolean;
};

/** The parts of the form that stay the same from one render to the next. */
export type FlightForm = Pick<
  UseFormReturn<FlightValues, unknown, EnteredFlight>,
  'control' | 'getValues' | 'setValue'
>;
