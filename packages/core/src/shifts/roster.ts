import type { RosterDay, Shift } from '../api/shifts';
import { freePlaces } from './rules';

function rosterDay(date: string, shifts: Shift[]): RosterDay {
  const pilots = new Map<string, RosterDay['pilots'][number]>();
  for (const { id, siteName, startTime, endTime, claims } of shifts) {
    for (const { pilotId, name } of claims) {
      const pilot = pilots.get(pilotId) ?? { pilotId, name, shifts: [] };
      pilot.shifts.push({ id, siteName, startTime, endTime });
      pilots.set(pilotId, pilot);
    }
  }
  return {
    date,
    freePlaces: shifts.reduce((sum, shift) => sum + freePlaces(shift), 0),
    pilots: [...pilots.values()],
  };
}

/** Each day that has a shift, with each pilot once. `shifts` come soonest first. */
export function rosterOf(shifts: Shift[]): RosterDay[] {
  const running = shifts.filter(({ status }) => status !== 'cancelled');
  const dates = [...new Set(running.map(({ date }) => date))];
  return dates.map((date) =>
    rosterDay(
      date,
      running.filter((shift) => shift.date === date),
    ),
  );
}
