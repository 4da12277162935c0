import { z } from 'zod';
import { id, text } from '../fields';
import { amount } from '../money';
import { byId, endpoint, pageOf } from './endpoint';
import { FLIGHT_KINDS } from './flights';

export const MAX_IMPORT_FLIGHTS = 50_000;
export const MAX_IMPORT_COLUMNS = 100;

export const IMPORT_STATES = ['adding', 'done', 'undoing'] as const;

/** What a column of a file can be taken to hold. */
export const COLUMN_MEANINGS = [
  'date',
  'time',
  'startUtc',
  'landingTime',
  'duration',
  'hours',
  'minutesSeconds',
  'count',
  'kind',
  'site',
  'wing',
  'harness',
  'operator',
  'passengerName',
  'passengerPhone',
  'passengerSource',
  'price',
  'pilotFee',
  'paymentMethod',
  'conditions',
  'windKmh',
  'windDirDeg',
  'tempC',
  'weatherEstimated',
  'timezone',
  'id',
  'notes',
  'ignored',
] as const;
export type ColumnMeaning = (typeof COLUMN_MEANINGS)[number];

/** Those that several columns can have. */
export const SHAREABLE_MEANINGS: ColumnMeaning[] = ['notes', 'ignored', 'passengerName'];

/** What the values of a file may leave open. */
const choices = z.object({
  dateOrder: z.enum(['dayFirst', 'monthFirst']),
  /** Of the rows that name neither their kind nor a passenger. */
  kind: z.enum(FLIGHT_KINDS),
  /** Whether a row that counts several flights gives the airtime of each, or of all together. */
  airtimeOf: z.enum(['each', 'all']),
  moneyOf: z.enum(['each', 'all']),
});
export type ImportChoices = z.output<typeof choices>;

const readingOptions = choices.partial().extend({
  /** A meaning for each column, in order, with commas between. */
  columns: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(z.enum(COLUMN_MEANINGS)).max(MAX_IMPORT_COLUMNS))
    .optional(),
});
export type ReadingOptions = z.output<typeof readingOptions>;

/** `row` is as a spreadsheet numbers it. `sheet` is given when the flights are on several. */
const problem = z.object({ row: z.number(), sheet: z.string().optional(), message: z.string() });
export type ImportProblem = z.output<typeof problem>;

const outcome = z.object({
  added: z.number(),
  minutes: z.number(),
  alreadyThere: z.number(),
  problems: z.array(problem),
});

const preview = outcome.extend({
  columns: z.array(
    z.object({ title: z.string(), meaning: z.enum(COLUMN_MEANINGS), example: z.string() }),
  ),
  /** Those that matter to this file, as they were made or given. */
  choices: choices.partial(),
  /** What must be settled before any row can be read. */
  question: z.object({ about: z.enum(['columns', 'dateOrder']), message: z.string() }).nullable(),
  firstFlights: z.array(
    z.object({
      kind: z.enum(FLIGHT_KINDS),
      date: z.string(),
      time: z.string().nullable(),
      site: z.string(),
      durationMin: z.number().nullable(),
      passengerName: z.string(),
      wing: z.string(),
      price: amount.nullable(),
      pilotFee: amount.nullable(),
    }),
  ),
  dates: z.object({ from: z.string(), to: z.string() }).nullable(),
  newNames: z.record(z.enum(['site', 'wing', 'harness', 'operator']), z.array(z.string())),
  /** The companies that use the app, and will see the flights that name them. */
  sharedWith: z.array(z.string()),
  /** Headings and totals between the flights. */
  passedOverRows: z.array(z.number()),
  passedOverSheets: z.array(z.string()),
});
export type ImportPreview = z.output<typeof preview>;

const flightImport = z.object({
  id: z.string(),
  fileName: z.string(),
  /** While it is adding, `added` climbs towards `total`. */
  state: z.enum(IMPORT_STATES),
  added: z.number(),
  total: z.number(),
  minutes: z.number(),
  deductedFlights: z.number(),
  deductedMinutes: z.number(),
  createdAt: z.string(),
});
export type FlightImport = z.output<typeof flightImport>;

export const importsApi = {
  preview: endpoint({
    method: 'POST',
    path: '/flights/import/preview',
    summary: 'What importing this CSV or XLSX file would do. Nothing is saved',
    access: 'signedIn',
    upload: 'file',
    query: readingOptions,
    reply: preview,
  }),
  run: endpoint({
    method: 'POST',
    path: '/flights/import',
    summary:
      'Add the flights of a CSV or XLSX file that the log lacks, all or none. While rows have problems none is added, unless they are skipped',
    access: 'entry',
    upload: 'file',
    query: readingOptions.extend({
      id: id.optional(),
      fileName: text(255).default(''),
      skipProblems: z.stringbool().default(false),
    }),
    reply: outcome.extend({ id: z.string() }),
  }),
  list: endpoint({
    method: 'GET',
    path: '/flights/imports',
    summary: 'The imports that added flights, newest first, and the progress of one under way',
    access: 'signedIn',
    reply: pageOf(flightImport),
  }),
  deduct: endpoint({
    method: 'POST',
    path: '/flights/imports/:id/deduct',
    summary: "Lower the profile's earlier flights and airtime by what an import added, once",
    access: 'signedIn',
    params: byId,
    reply: flightImport,
  }),
  undo: endpoint({
    method: 'DELETE',
    path: '/flights/imports/:id',
    summary: 'Take out the flights of an import, with the sites, gear and operators only they use',
    access: 'signedIn',
    params: byId,
  }),
};
