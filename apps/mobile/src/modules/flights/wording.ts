import type { Flight, FlightTotals } from '@tandem/core/api/flights';
import { formatMinutes, wallClock } from '@tandem/core/dates';
import { countOf, joined } from '@tandem/core/fields';
import {
  formatWind,
  type Names,
  PAYMENT_LABELS,
  SOURCE_LABELS,
  type TypedFlight,
} from '@tandem/core/flights';

export function flightTitle({ siteId, passengerName, passengerSource }: Flight, names: Names) {
  return joined(names.get(siteId), passengerName || SOURCE_LABELS[passengerSource].toLowerCase());
}

export function flightDetail(flight: Flight) {
  const { time } = wallClock(flight.startAt, flight.timezone);
  return joined(time, formatMinutes(flight.durationMin), formatWind(flight));
}

export function gearSummary(
  { wingId, harnessId, paymentMethod }: Pick<TypedFlight, 'wingId' | 'harnessId' | 'paymentMethod'>,
  names: Names,
) {
  const payments: Record<string, string> = PAYMENT_LABELS;
  return joined(names.get(wingId), names.get(harnessId), payments[paymentMethod]);
}

export function flightsAndAirtime({ flights, minutes }: Omit<FlightTotals, 'earnings'>) {
  return joined(countOf(flights, 'flight'), formatMinutes(minutes));
}
