import { z } from 'zod';
import { CSV_DIALECTS } from '../csv';
import { instant, isoDate, timezone } from '../dates';
import { clearable, id, phone, text, typedNumber, wholeNumber } from '../fields';
import { amount, typedAmount } from '../money';
import { byId, endpoint, pageOf, pageQuery } from './endpoint';
import type { FieldErrors } from './errors';

export const FLIGHT_KINDS = ['tandem', 'solo'] as const;
export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'invoice'] as const;
export const CONDITIONS = ['smooth', 'thermic', 'turbulent'] as const;
export const PASSENGER_SOURCES = ['walkIn', 'online', 'hotel', 'agency', 'other'] as const;
export const WEATHER_FIELDS = ['windKmh', 'windDirDeg', 'tempC'] as const;
export const MAX_BATCH_SIZE = 500;

/** The unit that a pasted number of minutes may have. */
export const MINUTES = /\s*min(ut[aes]*)?\.?$/i;

export type FlightKind = (typeof FLIGHT_KINDS)[number];
export type PassengerSource = (typeof PASSENGER_SOURCES)[number];
export type WeatherField = (typeof WEATHER_FIELDS)[number];

/** What a flight must have unless it was imported, and what to say when it is missing. */
const REQUIRED = {
  durationMin: 'Enter a number',
  conditions: 'Choose the conditions',
  price: 'Enter a number',
  paymentMethod: 'Choose how it was paid',
};

/** Messages by field. A solo flight is not paid for. */
export function missingFields(
  flight: Partial<Record<keyof typeof REQUIRED | 'kind', unknown>>,
): FieldErrors {
  const { price, paymentMethod, ...ofSolo } = REQUIRED;
  const given: Record<string, unknown> = flight;
  const required = Object.entries(flight.kind === 'solo' ? ofSolo : REQUIRED);
  return Object.fromEntries(required.filter(([name]) => (given[name] ?? null) === null));
}

/** Reports missing fields together with any that are wrong. */
export const hasRequiredFields = z.superRefine<Parameters<typeof missingFields>[0]>(
  (flight, context) => {
    const wrong = context.issues.map(({ path }) => path?.[0]);
    for (const [name, message] of Object.entries(missingFields(flight))) {
      if (!wrong.includes(name)) context.addIssue({ code: 'custom', path: [name], message });
    }
  },
  { when: ({ value }) => typeof value === 'object' && value !== null },
);

const weatherFields = z.object({
  windKmh: clearable(typedNumber({ places: 1, max: 200, unit: /\s*km\/?h$/i })),
  windDirDeg: clearable(wholeNumber(0, 360, /\s*°$/)),
  tempC: clearable(typedNumber({ places: 1, min: -60, max: 60, unit: /\s*(°\s*C?|C)$/i })),
});

/** A flight as it is entered. A new field goes here and into `flight`, the table and the form. */
export const flightFields = z.object({
  kind: z.enum(FLIGHT_KINDS, 'Choose tandem or solo').optional(),
  siteId: id,
  /** An operator that uses the app, or a private contact. */
  operatorId: clearable(id),
  startAt: instant,
  /** The clocks that the start was read on. Left out, they are the site's. */
  timezone: timezone.optional(),
  durationMin: clearable(wholeNumber(1, 1440, MINUTES)),
  passengerName: text(200).optional(),
  passengerPhone: clearable(phone),
  passengerSource: clearable(z.enum(PASSENGER_SOURCES, 'Choose where the passenger came from')),
  price: clearable(typedAmount),
  /** What the operator pays the pilot. */
  pilotFee: clearable(typedAmount),
  paymentMethod: clearable(z.enum(PAYMENT_METHODS, REQUIRED.paymentMethod)),
  billedElsewhere: z.boolean().optional(),
  conditions: clearable(z.enum(CONDITIONS, REQUIRED.conditions)),
  ...weatherFields.shape,
  weatherEstimated: z.boolean().optional(),
  typedWeather: z.array(z.enum(WEATHER_FIELDS)).max(WEATHER_FIELDS.length).optional(),
  wingId: clearable(id),
  harnessId: clearable(id),
  notes: text(2000).optional(),
});

export const newFlight = flightFields.extend({ id }).check(hasRequiredFields);
export type NewFlight = z.output<typeof newFlight>;

/** Only what changed, so that edits from two phones both survive. */
export const flightChanges = flightFields
  /** False beside `startAt` moves an imported flight to another day and still gives it no time. */
  .extend({ timeKnown: z.boolean() })
  .partial();
export type FlightChanges = z.output<typeof flightChanges>;

const orNull = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null);

/** A flight as it is stored. Each default is what it holds when an entry leaves the field out. */
export const flight = z.object({
  id: z.string(),
  pilotId: z.string().nullable(),
  kind: z.enum(FLIGHT_KINDS).default('tandem'),
  siteId: z.string(),
  operatorId: orNull(z.string()),
  startAt: z.string(),
  /** False when an import gave only the day. `startAt` then only orders the flights of that day. */
  timeKnown: z.boolean().default(true),
  /** The site's timezone when the flight was logged. `localDate` is the day there. */
  timezone: z.string(),
  localDate: z.string(),
  durationMin: orNull(z.number()),
  passengerName: z.string().default(''),
  passengerPhone: orNull(z.string()),
  passengerSource: z.enum(PASSENGER_SOURCES).nullable().default('walkIn'),
  price: orNull(amount),
  pilotFee: orNull(amount),
  paymentMethod: orNull(z.enum(PAYMENT_METHODS)),
  /** Billed outside this app, and so not offered for the pilot's invoices. */
  billedElsewhere: z.boolean().default(false),
  conditions: orNull(z.enum(CONDITIONS)),
  windKmh: orNull(z.number()),
  windDirDeg: orNull(z.number()),
  tempC: orNull(z.number()),
  /** Whether any of the weather is a model's estimate. */
  weatherEstimated: z.boolean().default(false),
  /** The weather fields that the pilot set or emptied, which no estimate touches. */
  typedWeather: z.array(z.enum(WEATHER_FIELDS)).default([]),
  wingId: orNull(z.string()),
  harnessId: orNull(z.string()),
  notes: z.string().default(''),
  /** The line of the pilot's own issued invoice, and of the operator's, that bills this flight. */
  invoiceLineId: orNull(z.string()),
  operatorInvoiceLineId: orNull(z.string()),
  reviewAskedAt: orNull(z.string()),
  /** The import that it came from. */
  importId: orNull(z.string()),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Flight = z.output<typeof flight>;

export const flightFilter = z.object({
  from: isoDate.optional(),
  to: isoDate.optional(),
  siteId: id.optional(),
  operatorId: id.optional(),
  kind: z.enum(FLIGHT_KINDS).optional(),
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
    summary: 'The log, or what a filter shows of it, as CSV, newest first',
    access: 'signedIn',
    query: flightFilter.extend({ dialect: z.enum(CSV_DIALECTS).default('comma') }),
    download: 'text/csv',
  }),
  statement: endpoint({
    method: 'GET',
    path: '/flights/statement.html',
    summary: 'A statement of experience to print and sign, without passengers or money',
    access: 'signedIn',
    query: flightFilter.extend({ listFlights: z.stringbool().default(false) }),
    download: 'text/html',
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
