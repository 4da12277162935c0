import { z } from 'zod';
import { clockTime, isoDate } from '../dates';
import { id, phone, requiredText, wholeNumber } from '../fields';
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
  status: z.enum(RESERVATION_STATUSES),
  /** Set while it is assigned. */
  shiftId: z.string().nullable(),
});
export type Reservation = z.output<typeof reservation>;

const aboutOne = { access: 'signedIn', params: byId, reply: reservation } as const;

/** All for the operator's admins. */
export const reservationsApi = {
  list: endpoint({
    method: 'GET',
    path: '/reservations',
    summary: "An operator's reservations, soonest first",
    access: 'signedIn',
    query: pageQuery.extend({ operatorId: id, from: isoDate.optional(), to: isoDate.optional() }),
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
    summary: 'Change the given fields. Moved to another day, it leaves its shift',
    body: reservationFields.partial(),
    ...aboutOne,
  }),
  confirm: endpoint({
    method: 'POST',
    path: '/reservations/:id/confirm',
    summary: 'Confirm a new reservation, or bring back a cancelled one',
    ...aboutOne,
  }),
  assign: endpoint({
    method: 'POST',
    path: '/reservations/:id/assign',
    summary: "Assign a reservation to one of that day's shifts",
    body: z.object({ shiftId: id }),
    ...aboutOne,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/reservations/:id/cancel',
    summary: 'Cancel a reservation. It stays in the list',
    ...aboutOne,
  }),
};
