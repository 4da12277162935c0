import { z } from 'zod';
import { isoDate } from '../dates';
import { id } from '../fields';
import { amount } from '../money';
import { endpoint } from './endpoint';
import { PASSENGER_SOURCES } from './flights';

const tally = z.object({ flights: z.number(), revenue: amount });
export type Tally = z.output<typeof tally>;

const flownDay = tally.extend({ date: z.string() });
export type FlownDay = z.output<typeof flownDay>;

const comparison = z.object({
  previousRevenue: amount,
  /** A fraction: 0.25 is up by a quarter. Null when there was no revenue before. */
  change: z.number().nullable(),
});

const dateRange = z.object({ from: z.string(), to: z.string() });

const statistics = z.object({
  ...dateRange.shape,
  /** Solo flights count here and in `pilots`. Every other figure is of tandem flights. */
  ...tally.shape,
  ...comparison.shape,
  previousPeriod: dateRange,
  flownDays: z.number(),
  /** Every month of the period, each against its counterpart in the previous one. */
  months: z.array(z.object({ month: z.string(), ...tally.shape, ...comparison.shape })),
  /** All seven, from Monday, which is 1. One that was never flown has no average. */
  weekdays: z.array(
    z.object({ weekday: z.number(), flownDays: z.number(), average: amount.nullable() }),
  ),
  sources: z.array(tally.extend({ source: z.enum(PASSENGER_SOURCES) })),
  /** Empty in a pilot's own scope. Deleted accounts share one entry, which has no id. */
  pilots: z.array(tally.extend({ pilotId: z.string().nullable(), name: z.string() })),
  bestDay: flownDay.nullable(),
  busiestDay: flownDay.nullable(),
  longestRun: z.object({
    days: z.number(),
    from: z.string().nullable(),
    to: z.string().nullable(),
  }),
});
export type Statistics = z.output<typeof statistics>;

export const statisticsApi = {
  get: endpoint({
    method: 'GET',
    path: '/statistics',
    summary: "The pilot's figures, or an operator's for its admins. With no dates, of every flight",
    access: 'signedIn',
    query: z
      .object({
        from: isoDate.optional(),
        to: isoDate.optional(),
        operatorId: id.optional(),
        /** Compares a period that is still running with only as much of the previous one. */
        soFar: z.stringbool().optional(),
      })
      .refine(({ from, to }) => !from || !to || from <= to, {
        path: ['to'],
        error: 'The period ends before it starts',
      }),
    reply: statistics,
  }),
};
