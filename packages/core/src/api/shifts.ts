import { z } from 'zod';
import { clockTime, daysBetween, isoDate } from '../dates';
import { id, text, wholeNumber } from '../fields';
import { ENDS_BEFORE_START, endsAfterStart } from '../shifts/rules';
import { byId, endpoint, pageOf, pageQuery } from './endpoint';

const MAX_PLACES = 200;
const MAX_ROSTER_DAYS = 62;

/** The date and times are those of the site's clocks. The operator's members get to see the site. */
const shiftFields = z.object({
  siteId: id,
  date: isoDate,
  startTime: clockTime,
  endTime: clockTime,
  places: wholeNumber(1, MAX_PLACES),
  note: text(500).optional(),
});

const shiftChanges = shiftFields.partial();
export type ShiftChanges = z.output<typeof shiftChanges>;

export const newShift = shiftFields
  .extend({ id, operatorId: id })
  .refine(endsAfterStart, { path: ['endTime'], error: ENDS_BEFORE_START });
export type NewShift = z.output<typeof newShift>;

const claim = z.object({ pilotId: z.string(), name: z.string(), claimedAt: z.string() });
export type Claim = z.output<typeof claim>;

const booking = z.object({
  id: z.string(),
  slot: z.string(),
  groupSize: z.number(),
  /** For admins only. */
  name: z.string().nullable(),
});
export type Booking = z.output<typeof booking>;

const shift = z.object({
  id: z.string(),
  operatorId: z.string(),
  operatorName: z.string(),
  siteId: z.string(),
  siteName: z.string(),
  date: z.string(),
  startTime: z.string(),
  endTime: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  places: z.number(),
  note: z.string(),
  status: z.enum(['open', 'full', 'cancelled']),
  /** Everyone who holds a place, in the order of claiming. */
  claims: z.array(claim),
  /** By slot. Empty for a pilot who holds no place. */
  reservations: z.array(booking),
});
export type Shift = z.output<typeof shift>;

const shiftFilter = z.object({
  operatorId: id.optional(),
  /** Left out, the list starts with the shifts that are not over yet. */
  from: isoDate.optional(),
  to: isoDate.optional(),
});
export type ShiftFilter = z.output<typeof shiftFilter>;

const rosterDay = z.object({
  date: z.string(),
  freePlaces: z.number(),
  pilots: z.array(
    claim.pick({ pilotId: true, name: true }).extend({
      shifts: z.array(shift.pick({ id: true, siteName: true, startTime: true, endTime: true })),
    }),
  ),
});
export type RosterDay = z.output<typeof rosterDay>;

const rosterPeriod = z
  .object({ from: isoDate, to: isoDate })
  .refine(({ from, to }) => from <= to && daysBetween(from, to) < MAX_ROSTER_DAYS, {
    path: ['to'],
    error: `Choose a period of 1 to ${MAX_ROSTER_DAYS} days`,
  });

export const shiftsApi = {
  list: endpoint({
    method: 'GET',
    path: '/shifts',
    summary: "The shifts of all the caller's operators, soonest first",
    access: 'signedIn',
    query: shiftFilter.extend(pageQuery.shape),
    reply: pageOf(shift),
  }),
  next: endpoint({
    method: 'GET',
    path: '/shifts/next',
    summary: 'The running or next shift on which the caller holds a place',
    access: 'signedIn',
    reply: z.object({
      shift: shift.nullable(),
      /** The few after it, so that a phone with no signal knows what comes next. */
      later: z.array(shift),
      /** The last one that ended in the past day, whose flights may still be unlogged. */
      previous: shift.nullable(),
    }),
  }),
  version: endpoint({
    method: 'GET',
    path: '/shifts/version',
    summary: "A text that changes whenever a coming shift of the caller's operators does",
    access: 'signedIn',
    reply: z.object({ version: z.string() }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/shifts/:id',
    summary: 'One shift',
    access: 'signedIn',
    params: byId,
    reply: shift,
  }),
  create: endpoint({
    method: 'POST',
    path: '/shifts',
    summary: 'Post a shift. Sent again, it replaces the first until that is claimed. For admins',
    access: 'signedIn',
    body: newShift,
    reply: shift,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/shifts/:id',
    summary: 'Change the given fields, and tell everyone who holds a place. For admins',
    access: 'signedIn',
    params: byId,
    body: shiftChanges,
    reply: shift,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/shifts/:id/cancel',
    summary: 'Cancel a shift for good, and tell everyone who holds a place. For admins',
    access: 'signedIn',
    params: byId,
    reply: shift,
  }),
  claim: endpoint({
    method: 'POST',
    path: '/shifts/:id/claim',
    summary: 'Claim a place, or 409 when there is none. Claiming twice is one claim',
    access: 'entry',
    params: byId,
    body: z
      .object({
        /** Answers `shiftClash` when the caller holds another shift at the same time. */
        unlessClash: z.boolean().optional(),
      })
      .nullish(),
    reply: shift,
  }),
  release: endpoint({
    method: 'DELETE',
    path: '/shifts/:id/claim',
    summary: "Release the caller's place",
    access: 'signedIn',
    params: byId,
    reply: shift,
  }),
  roster: endpoint({
    method: 'GET',
    path: '/operators/:id/roster',
    summary: 'Who is on duty, for each day that has a shift',
    access: 'signedIn',
    params: byId,
    query: rosterPeriod,
    reply: pageOf(rosterDay),
  }),
};
