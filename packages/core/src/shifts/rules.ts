import type { Reservation } from '../api/reservations';
import type { Shift } from '../api/shifts';

type Places = Pick<Shift, 'places' | 'claims'>;

type Hours = Pick<Shift, 'startTime' | 'endTime'>;

export const ENDS_BEFORE_START = 'End after the start';
export const ALREADY_OVER = 'That shift would already be over';

export function endsAfterStart({ startTime, endTime }: Hours): boolean {
  return endTime > startTime;
}

/** A slot at the very end leaves no time to fly. */
export function holdsSlot(
  shift: Hours & Pick<Shift, 'date'>,
  { date, slot }: Pick<Reservation, 'date' | 'slot'>,
): boolean {
  return date === shift.date && shift.startTime <= slot && slot < shift.endTime;
}

export function passengerCount({ reservations }: Pick<Shift, 'reservations'>): number {
  return reservations.reduce((sum, { groupSize }) => sum + groupSize, 0);
}

export function freePlaces({ places, claims }: Places): number {
  return places - claims.length;
}

/** Derived, so a released place or a deleted account reopens the shift with no further step. */
export function shiftStatus(shift: Places & { cancelled: boolean }): Shift['status'] {
  if (shift.cancelled) return 'cancelled';
  return freePlaces(shift) > 0 ? 'open' : 'full';
}

export function holdsPlace({ claims }: Pick<Shift, 'claims'>, pilotId: string): boolean {
  return claims.some((claim) => claim.pilotId === pilotId);
}

export function hasBegun({ startsAt }: Pick<Shift, 'startsAt'>, now: Date): boolean {
  return Date.parse(startsAt) <= now.getTime();
}

export function isOver({ endsAt }: Pick<Shift, 'endsAt'>, now: Date): boolean {
  return Date.parse(endsAt) <= now.getTime();
}

/** A closed shift takes neither claims nor reservations. */
export function isClosed(shift: Pick<Shift, 'status' | 'endsAt'>, now: Date): boolean {
  return shift.status === 'cancelled' || isOver(shift, now);
}
