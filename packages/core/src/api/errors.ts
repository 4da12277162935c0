import { z } from 'zod';

/** Every error that the API gives, with its status and usual wording. The codes never change. */
const SERVER_ERRORS = {
  invalidInput: [400, 'Check the marked fields'],
  signInRefused: [400, 'That link or code is wrong, used or too old. Ask for a new one'],
  receiptRefused: [400, 'That purchase could not be confirmed'],
  signedOut: [401, 'Your sign-in has ended. Sign in again'],
  accountDeleted: [401, 'This account was deleted'],
  planRequired: [402, 'Your account is read-only. Choose a plan to make new entries'],
  operatorReadOnly: [402, 'This operator is read-only until one of its admins has a plan'],
  adminOnly: [403, 'Only an admin of this operator can do that'],
  notFound: [404, 'That does not exist, or is not yours to see'],
  conflict: [409, 'That has changed in the meantime. Look again and retry'],
  idTaken: [409, 'That id is already in use'],
  consentRequired: [409, 'A medical is health data, and is kept only with your consent'],
  flightBilled: [409, 'This flight is on an issued invoice. Void the invoice first'],
  flightChanged: [409, 'A flight has changed since it was put on this invoice'],
  invoiceFrozen: [409, 'An issued invoice cannot be changed, only voided'],
  invoiceState: [409, 'This invoice is not in a state that allows that'],
  shiftFull: [409, 'Shift just filled'],
  shiftClosed: [409, 'This shift is over or cancelled'],
  shiftClash: [409, 'You hold a place on another shift at that time'],
  lastAdmin: [409, 'An operator needs an admin. Hand it over or close it first'],
  flightDeleted: [410, 'This flight has been deleted'],
  documentDeleted: [410, 'This document has been deleted'],
  tooLarge: [413, 'That is too large'],
  notAnImage: [415, 'That file is not a JPEG, PNG or WebP picture'],
  fileUnreadable: [422, 'That file could not be read'],
  pdfLocked: [422, 'That PDF needs a password. Save a copy without one, or photograph the page'],
  pdfTooLong: [422, 'That PDF has too many pages. Choose a shorter one, or photograph the page'],
  invoiceIncomplete: [422, 'Some details are needed before this invoice can be issued'],
  noWeather: [422, 'The weather source has nothing for that time'],
  tooManyRequests: [429, 'Too many tries. Wait a few minutes'],
  serverFault: [500, 'Something went wrong on our side. Try again'],
  unavailable: [503, 'The server is not ready. Try again in a moment'],
  serverBusy: [503, 'The server is busy with other long work. Try again in a moment'],
  mailFailed: [503, 'The e-mail could not be sent. Try again in a moment'],
  readerBusy: [503, 'The reader is busy. Type the details, or try again'],
  readerFailed: [503, 'The photo could not be read. Type the details instead'],
  noStore: [503, 'No app store is connected to this server, so plans cannot be bought here'],
  weatherNotSetUp: [503, 'Weather source not set up'],
  weatherFailed: [503, 'The weather source did not answer'],
} as const;

/** Failures in which our server's answer never arrived, so the call may or may not have counted. */
const TRANSPORT_ERRORS = {
  offline: [0, 'This needs a connection'],
  timeout: [0, 'The server took too long to answer. Try again'],
  badReply: [0, 'This needs a connection. The network answered, but our server did not'],
} as const;

const CATALOGUE = {
  ...SERVER_ERRORS,
  ...TRANSPORT_ERRORS,
  /** A newer server's code, which brings its own status and wording. */
  unknown: [500, 'Something went wrong. Update the app and try again'],
} as const;

export type ErrorCode = keyof typeof CATALOGUE;

/** Messages by field path, such as `price` or `flights.4.price`. */
export type FieldErrors = Record<string, string>;

export const errorReply = z.object({
  code: z.enum(Object.keys(SERVER_ERRORS) as (keyof typeof SERVER_ERRORS)[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

export class ApiError extends Error {
  readonly code: ErrorCode;
  /** Zero when our server's answer never arrived. */
  readonly status: number;
  readonly fields: FieldErrors | undefined;

  constructor(
    code: ErrorCode,
    details: { message?: string; fields?: FieldErrors; status?: number } = {},
  ) {
    const [usualStatus, usualMessage] = CATALOGUE[code];
    super(details.message ?? usualMessage);
    this.name = 'ApiError';
    this.code = code;
    this.status = details.status ?? usualStatus;
    this.fields = details.fields;
  }
}

const anyErrorReply = errorReply.extend({ code: z.string() });

/** The error that an answer tells of. Anything not in our shape came from someone else. */
export function errorOf(status: number, data: unknown): ApiError {
  const refusal = anyErrorReply.safeParse(data).data;
  if (!refusal) return new ApiError('badReply');
  const code = errorReply.shape.code.safeParse(refusal.code).data ?? 'unknown';
  return new ApiError(code, { ...refusal, status });
}

export function invalidField(path: string, message: string): ApiError {
  return new ApiError('invalidInput', { message, fields: { [path]: message } });
}

/** The caller's own plan has ended. An operator's tools refuse an admin for no other reason. */
export function needsPlan(error: unknown): boolean {
  return isApiError(error, 'planRequired', 'operatorReadOnly');
}

/**
 * The server's last word on a call, by its status, so that a code from a later release counts too.
 * No sign-in, a request that was cut short, and too many tries say nothing about the call.
 */
export function isRefusal(error: unknown): error is ApiError {
  if (!isApiError(error) || [401, 408, 429].includes(error.status)) return false;
  return error.status >= 400 && error.status < 500;
}

export function isApiError(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && (codes.length === 0 || codes.includes(error.code));
}
