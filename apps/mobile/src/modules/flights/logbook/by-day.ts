import type { Flight } from '@tandem/core/api/flights';

export type LogLine =
  { type: 'day'; key: string; flights: Flight[] } | { type: 'flight'; key: string; flight: Flight };

/** Flights in log order, with a heading before each day's. */
export function linesByDay(flights: readonly Flight[]): LogLine[] {
  const lines: LogLine[] = [];
  let day: Flight[] = [];
  for (const flight of flights) {
    if (day[0]?.localDate !== flight.localDate) {
      day = [];
      lines.push({ type: 'day', key: flight.localDate, flights: day });
    }
    day.push(flight);
    lines.push({ type: 'flight', key: flight.id, flight });
  }
  return lines;
}
