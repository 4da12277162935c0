import type { Flight, FlightTotals } from '@tandem/core/api/flights';
import { formatMinutes } from '@tandem/core/dates';
import { countOf, joined } from '@tandem/core/fields';
import {
  earningsOf,
  formatWind,
  type Names,
  PAYMENT_LABELS,
  SOURCE_LABELS,
  startTimeOf,
  type TypedFlight,
} from '@tandem/core/flights';
import { formatEuros } from '@tandem/core/money';

export function flightTitle(
  { kind, siteId, passengerName, passengerSource }: Flight,
  names: Names,
) {
  const source = passengerSource && passengerSource !== 'walkIn' && SOURCE_LABELS[passengerSource];
  const who = kind === 'solo' ? 'solo' : passengerName || (source && source.toLowerCase());
  return joined(names.get(siteId), who);
}

export function flightDetail(flight: Flight, names?: Names) {
  const { durationMin, operatorId } = flight;
  return joined(
    startTimeOf(flight) ?? 'Time unknown',
    durationMin === null ? 'airtime unknown' : formatMinutes(durationMin),
    names?.get(operatorId ?? '') ?? formatWind(flight),
  );
}

export function earningsShown(flight: Pick<Flight, 'price' | 'pilotFee'>) {
  const earnings = earningsOf(flight);
  return earnings === null ? undefined : formatEuros(earnings);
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
