import type { ReservationState } from '../api/reservations';

/** Those that an admin has yet to confirm or assign. */
export const UNSETTLED_STATUSES = ['new', 'confirmed'] as const;

export const UNASSIGNED: ReservationState = { status: 'confirmed', shiftId: null };
export const CANCELLED: ReservationState = { status: 'cancelled', shiftId: null };

export function isSameState(one: ReservationState, other: ReservationState): boolean {
  return one.status === other.status && one.shiftId === other.shiftId;
}

/** Why a step that was meant for another state is refused. */
export const STATE_NEWS: Record<ReservationState['status'], string> = {
  new: 'This reservation is not confirmed yet',
  confirmed: 'This reservation is now confirmed, and on no shift',
  assigned: 'This reservation has just been assigned to a shift',
  cancelled: 'This reservation is cancelled',
};
