import type { Flight } from '../api/flights';
import { daysBetween, localDate } from '../dates';

/** The day of the flight and the two after it. Later a request would come out of the blue. */
export const DAYS_TO_ASK = 3;

/** Whoever has one phone number, such as a parent who booked for two. They get one text. */
export interface Passenger {
  phone: string;
  /** In the order flown. */
  flights: [Flight, ...Flight[]];
}

const significantDigits = (phone: string) =>
  phone.replace('(0)', '').replace(/\D/g, '').replace(/^0+/, '');

/** One of the two may have been typed without its country code. */
function isSameNumber(one: string, other: string): boolean {
  const [first, second] = [significantDigits(one), significantDigits(other)];
  return first.endsWith(second) || second.endsWith(first);
}

/** The days since a flight, where it was flown. */
export const daysSince = (flight: Flight, now: Date) =>
  daysBetween(flight.localDate, localDate(now, flight.timezone));

/** Those who left a number in the last few days, in the order flown. An import brings none. */
export function recentPassengers(flights: readonly Flight[], now: Date): Passenger[] {
  const recent = flights
    .filter((flight) => flight.passengerPhone && flight.importId === null)
    .filter((flight) => daysSince(flight, now) >= 0 && daysSince(flight, now) < DAYS_TO_ASK)
    .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));

  const passengers: Passenger[] = [];
  for (const flight of recent) {
    const phone = flight.passengerPhone ?? '';
    const known = passengers.find((passenger) => isSameNumber(passenger.phone, phone));
    if (known) known.flights.push(flight);
    else passengers.push({ phone, flights: [flight] });
  }
  return passengers;
}

export const isUnasked = ({ flights }: Passenger) =>
  flights.every(({ reviewAskedAt }) => reviewAskedAt === null);
