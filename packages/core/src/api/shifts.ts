import { z } from 'zod';
import { clockTime, daysBetween, isoDate } from '../dates';
import { id, text, wholeNumber } from '../fields';
import { byId, endpoint, pageOf, pageQuery } from './endpoint';

const MAX_PLACES = 200;
const MAX_ROSTER_DAYS = 62;

/** The date and times are those of the site's clocks. The operator's members get to see the site. */
export const newShift = z
  .object({
    id,
    operatorId: id,
    siteId: id,
    date: isoDate,
    startTime: clockTime,
    endTime: clockTime,
    places: wholeNumber(1, MAX_PLACES),
    note: text(500).optional(),
  })
  .refine(({ startTime, endTime }) => endTime > startTime, {
    path: ['endTime'],
    error: 'End after the start',
  });
export type NewShift = z.output<typeof newShift>;

const claim = z.object({ pilotId: z.string(), name: z.string(), claimedAt: z.string() });
export type Claim = z.output<typeof claim>;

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
      /** The last one that ended in the past day, whose flights may still be unlogged. */
      previous: shift.nullable(),
    }),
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
