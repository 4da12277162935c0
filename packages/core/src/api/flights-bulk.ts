import { z } from 'zod';
import { id } from '../fields';
import { typedAmount } from '../money';
import { byId, endpoint } from './endpoint';
import { flight, flightFields, flightFilter } from './flights';

const MAX_PICKED_FLIGHTS = 5000;
const SKIP_REASONS = ['billed', 'solo', 'leftOperator'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

const picked = z
  .array(id)
  .max(MAX_PICKED_FLIGHTS, `Pick at most ${MAX_PICKED_FLIGHTS}, or use a filter`);

const selection = z.union(
  [
    z.strictObject({ ids: picked }),
    z.strictObject({ filter: z.strictObject(flightFilter.shape), except: picked.optional() }),
  ],
  'Give either ids or a filter',
);
export type FlightSelection = z.output<typeof selection>;

export const bulkFields = flightFields
  .pick({ pilotFee: true, operatorId: true, wingId: true, billedElsewhere: true })
  .extend({ price: typedAmount.optional() });
export type BulkChanges = z.output<typeof bulkFields>;

const request = z.object({
  flights: selection,
  changes: bulkFields.refine((changes) => Object.keys(changes).length > 0, 'Choose what to change'),
});
export type BulkRequest = z.output<typeof request>;

const outcome = z.object({
  changed: z.number(),
  /** Flights that have these values already. */
  unchanged: z.number(),
  skipped: z.record(z.enum(SKIP_REASONS), z.number()),
  /** The newest of the billed ones that are skipped. */
  billed: z.array(
    flight.pick({
      id: true,
      localDate: true,
      startAt: true,
      timezone: true,
      timeKnown: true,
      siteId: true,
      passengerName: true,
    }),
  ),
});
export type BulkOutcome = z.output<typeof outcome>;

export const bulkApi = {
  preview: endpoint({
    method: 'POST',
    path: '/flights/changes/preview',
    summary: 'What a change of many flights would do. Nothing is saved',
    access: 'signedIn',
    body: request,
    reply: outcome,
  }),
  change: endpoint({
    method: 'POST',
    path: '/flights/changes',
    summary: 'Change many flights at once, skipping those that an invoice locks',
    access: 'entry',
    body: request.extend({
      id,
      /** The number of changes that the preview promised. Any other is refused. */
      expected: z.int().optional(),
    }),
    reply: outcome,
  }),
  undo: endpoint({
    method: 'DELETE',
    path: '/flights/changes/:id',
    summary: 'Undo the latest such change, but for flights that were since edited or invoiced',
    access: 'signedIn',
    params: byId,
    reply: z.object({ restored: z.number(), kept: z.number() }),
  }),
};
