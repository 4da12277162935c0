import { z } from 'zod';
import { CSV_DIALECTS } from '../csv';
import { instant, isoDate } from '../dates';
import { clearable, id, phone, text, typedNumber, wholeNumber } from '../fields';
import { amount, typedAmount } from '../money';
import { byId, endpoint, pageOf, pageQuery } from './endpoint';
import { weather } from './weather';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'invoice'] as const;
export const CONDITIONS = ['smooth', 'thermic', 'turbulent'] as const;
export const PASSENGER_SOURCES = ['walkIn', 'online', 'hotel', 'agency', 'other'] as const;
export const MAX_BATCH_SIZE = 500;

export type PassengerSource = (typeof PASSENGER_SOURCES)[number];

const weatherFields = z.object({
  windKmh: clearable(typedNumber({ places: 1, max: 200 })),
  windDirDeg: clearable(wholeNumber(0, 360)),
  tempC: clearable(typedNumber({ places: 1, min: -60, max: 60 })),
});

export const flightFields = z.object({
  siteId: id,
  /** An operator that uses the app, or a private contact. */
  operatorId: clearable(id),
  startAt: instant,
  durationMin: wholeNumber(1, 1440),
  passengerName: text(200).optional(),
  passengerPhone: clearable(phone),
  passengerSource: z.enum(PASSENGER_SOURCES, 'Choose where the passenger came from').optional(),
  price: typedAmount,
  /** What the operator pays the pilot. */
  pilotFee: clearable(typedAmount),
  paymentMethod: z.enum(PAYMENT_METHODS, 'Choose how it was paid'),
  conditions: z.enum(CONDITIONS, 'Choose the conditions'),
  ...weatherFields.shape,
  /** Whether any of the weather is a model's estimate. */
  weatherEstimated: z.boolean().optional(),
  wingId: clearable(id),
  harnessId: clearable(id),
  notes: text(2000).optional(),
});

export const newFlight = flightFields.extend({ id });
export type NewFlight = z.output<typeof newFlight>;

/** Only what changed, so that edits from two phones both survive. */
export const flightChanges = flightFields.partial();
export type FlightChanges = z.output<typeof flightChanges>;

export const flight = z.object({
  id: z.string(),
  pilotId: z.string().nullable(),
  siteId: z.string(),
  operatorId: z.string().nullable(),
  startAt: z.string(),
  /** The site's timezone when the flight was logged. `localDate` is the day there. */
  timezone: z.string(),
  localDate: z.string(),
  durationMin: z.number(),
  passengerName: z.string(),
  passengerPhone: z.string().nullable(),
  passengerSource: z.enum(PASSENGER_SOURCES),
  price: amount,
  pilotFee: amount.nullable(),
  paymentMethod: z.enum(PAYMENT_METHODS),
  conditions: z.enum(CONDITIONS),
  ...weather.shape,
  weatherEstimated: z.boolean(),
  wingId: z.string().nullable(),
  harnessId: z.string().nullable(),
  notes: z.string(),
  /** The line of the pilot's own issued invoice, and of the operator's, that bills this flight. */
  invoiceLineId: z.string().nullable(),
  operatorInvoiceLineId: z.string().nullable(),
  reviewAskedAt: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Flight = z.output<typeof flight>;

const flightFilter = z.object({
  from: isoDate.optional(),
  to: isoDate.optional(),
  siteId: id.optional(),
  operatorId: id.optional(),
  /** Part of a passenger's name, in any case and with or without accents. */
  passenger: text(200).optional(),
});
export type FlightFilter = z.output<typeof flightFilter>;

const totals = z.object({ flights: z.number(), minutes: z.number(), earnings: amount });
export type FlightTotals = z.output<typeof totals>;

export const flightsApi = {
  list: endpoint({
    method: 'GET',
    path: '/flights',
    summary: "The pilot's own flights, newest first",
    access: 'signedIn',
    query: flightFilter.extend(pageQuery.shape),
    reply: pageOf(flight),
  }),
  totals: endpoint({
    method: 'GET',
    path: '/flights/totals',
    summary: 'Flights, airtime and earnings for a filter, in all and per wing',
    access: 'signedIn',
    query: flightFilter,
    reply: totals.extend({ wings: z.array(totals.extend({ wingId: z.string().nullable() })) }),
  }),
  exportCsv: endpoint({
    method: 'GET',
    path: '/flights/export.csv',
    summary: 'The whole log as CSV, newest first',
    access: 'signedIn',
    query: z.object({ dialect: z.enum(CSV_DIALECTS).default('comma') }),
    download: 'text/csv',
  }),
  get: endpoint({
    method: 'GET',
    path: '/flights/:id',
    summary: 'One flight',
    access: 'signedIn',
    params: byId,
    reply: flight,
  }),
  create: endpoint({
    method: 'POST',
    path: '/flights',
    summary: 'Log a flight. Sent again, it answers with the stored flight, or 410 if deleted',
    access: 'queuedEntry',
    body: newFlight,
    reply: flight,
  }),
  createBatch: endpoint({
    method: 'POST',
    path: '/flights/batch',
    summary: 'Log several flights, all or none. The reply leaves out any that were since deleted',
    access: 'queuedEntry',
    body: z.object({
      flights: z
        .array(newFlight)
        .min(1, 'Add a flight')
        .max(MAX_BATCH_SIZE, `At most ${MAX_BATCH_SIZE} flights at once`),
    }),
    reply: pageOf(flight),
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/flights/:id',
    summary: 'Change the given fields of a flight',
    access: 'queuedEntry',
    params: byId,
    body: flightChanges,
    reply: flight,
  }),
  fillWeather: endpoint({
    method: 'PUT',
    path: '/flights/:id/weather',
    summary: "Put an estimate into a flight's empty weather fields",
    access: 'signedIn',
    params: byId,
    body: weatherFields,
    reply: flight,
  }),
  markReviewAsked: endpoint({
    method: 'PUT',
    path: '/flights/:id/review-ask',
    summary: 'Record that the passenger was asked for a review, or undo that with null',
    access: 'signedIn',
    params: byId,
    body: z.object({ reviewAskedAt: instant.nullable() }),
    reply: flight,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/flights/:id',
    summary: 'Delete a flight for good. Sent again, it succeeds again',
    access: 'signedIn',
    params: byId,
  }),
};
