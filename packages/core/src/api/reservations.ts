import { z } from 'zod';
import { clockTime, isoDate } from '../dates';
import { id, phone, requiredText, text, wholeNumber } from '../fields';
import { byId, endpoint, pageOf, pageQuery } from './endpoint';
import { PASSENGER_SOURCES } from './flights';

export const RESERVATION_STATUSES = ['new', 'confirmed', 'assigned', 'cancelled'] as const;

export const reservationFields = z.object({
  name: requiredText(200, 'Enter a name for the booking'),
  phone,
  date: isoDate,
  slot: clockTime,
  groupSize: wholeNumber(1, 200),
  source: z.enum(PASSENGER_SOURCES, 'Choose where the booking came from'),
  note: text(500).optional(),
});

const newReservation = reservationFields.extend({ id, operatorId: id });
export type NewReservation = z.output<typeof newReservation>;

const reservation = z.object({
  id: z.string(),
  operatorId: z.string(),
  name: z.string(),
  phone: z.string(),
  date: z.string(),
  slot: z.string(),
  groupSize: z.number(),
  source: z.enum(PASSENGER_SOURCES),
  note: z.string(),
  status: z.enum(RESERVATION_STATUSES),
  /** Set while it is assigned. */
  shiftId: z.string().nullable(),
});
export type Reservation = z.output<typeof reservation>;

const reservationState = reservation.pick({ status: true, shiftId: true });
export type ReservationState = z.output<typeof reservationState>;

const step = z.object({
  /** What the admin was looking at. The step is refused with 409 if that has changed since. */
  seen: reservationState.optional(),
});

const aboutOne = { access: 'signedIn', params: byId, reply: reservation } as const;

/** All for the operator's admins. */
export const reservationsApi = {
  list: endpoint({
    method: 'GET',
    path: '/reservations',
    summary: "An operator's reservations, soonest first",
    access: 'signedIn',
    query: pageQuery.extend({
      operatorId: id,
      from: isoDate.optional(),
      to: isoDate.optional(),
      /** Only those still to confirm or assign. */
      unsettled: z.stringbool().optional(),
    }),
    reply: pageOf(reservation),
  }),
  create: endpoint({
    method: 'POST',
    path: '/reservations',
    summary: 'Take a reservation. Sent again, it is an edit',
    access: 'signedIn',
    body: newReservation,
    reply: reservation,
  }),
  get: endpoint({
    method: 'GET',
    path: '/reservations/:id',
    summary: 'One reservation',
    ...aboutOne,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/reservations/:id',
    summary: "Change the given fields. Moved out of its shift's hours, it leaves the shift",
    body: reservationFields.partial(),
    ...aboutOne,
  }),
  confirm: endpoint({
    method: 'POST',
    path: '/reservations/:id/confirm',
    summary: 'Confirm a new reservation, or bring back a cancelled one',
    body: step.nullish(),
    ...aboutOne,
  }),
  assign: endpoint({
    method: 'POST',
    path: '/reservations/:id/assign',
    summary: 'Assign a reservation to a shift whose hours hold its slot',
    body: step.extend({ shiftId: id }),
    ...aboutOne,
  }),
  unassign: endpoint({
    method: 'POST',
    path: '/reservations/:id/unassign',
    summary: 'Take a reservation off its shift, back to confirmed',
    body: step.nullish(),
    ...aboutOne,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/reservations/:id/cancel',
    summary: 'Cancel a reservation. It stays in the list',
    body: step.nullish(),
    ...aboutOne,
  }),
};
