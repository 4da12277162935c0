import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ApiError, type ErrorCode, type FieldErrors } from '@tandem/core/api/errors';

const BY_HTTP_STATUS: Record<number, ErrorCode> = {
  404: 'notFound',
  413: 'tooLarge',
  429: 'tooManyRequests',
};

const BY_SQL_STATE: Record<string, ErrorCode> = {
  '23503': 'conflict', // A referenced row went away.
  '40P01': 'unavailable', // Deadlock: a retry succeeds.
  '57014': 'unavailable', // The statement ran past its time limit.
  '42501': 'notFound', // Row-level security refused a write.
};

/** The disk is full, or the database has been made read-only before it is. */
const CANNOT_WRITE = ['53100', '25006'];
const NOT_SAVED = 'The server has no room to save this. Try again later, or tell whoever runs it';

const WHY_UNREADABLE: Record<string, string> = {
  FST_ERR_BAD_URL: 'The address is not a valid URL',
  FST_ERR_CTP_INVALID_JSON_BODY: 'The body is not valid JSON',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'Send the body as application/json',
};

function causeCode({ cause }: Error): string | undefined {
  return cause instanceof Error && 'code' in cause ? String(cause.code) : undefined;
}

function asApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validationContext === 'params') return new ApiError('notFound');
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields: FieldErrors = {};
    for (const { instancePath, message = 'Not valid' } of error.validation) {
      fields[instancePath.slice(1).replaceAll('/', '.') || 'body'] ??= message;
    }
    return new ApiError('invalidInput', { fields });
  }
  const { statusCode = 500 } = error;
  const sqlState = causeCode(error) ?? '';
  if (CANNOT_WRITE.includes(sqlState)) return new ApiError('unavailable', { message: NOT_SAVED });
  const known = BY_HTTP_STATUS[statusCode] ?? BY_SQL_STATE[sqlState];
  if (known) return new ApiError(known);
  if (statusCode >= 500) return new ApiError('serverFault');
  const message = WHY_UNREADABLE[error.code] ?? 'The request could not be read';
  return new ApiError('invalidInput', { message });
}

/** Messages and addresses stay out of the log: they quote query parameters, which are personal. */
export function logFault(error: Error & { code?: string }, request: FastifyRequest): void {
  const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length);
  request.log.error(
    {
      route: `${request.method} ${request.routeOptions.url ?? ''}`,
      fault: error.name,
      code: error.code,
      cause: causeCode(error),
      frames: frames?.split('\n').filter((line) => /^ {4}at /.test(line)),
    },
    'request failed',
  );
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, fields } = asApiError(error);
  const callerHungUp = error.code === 'ECONNRESET' && request.socket.destroyed;
  const isFault = code === 'serverFault' ? !callerHungUp : status >= 500 && Boolean(error.cause);
  if (isFault) logFault(error, request);
  reply.removeHeader('content-disposition');
  return reply.code(status).type('application/json').send({ code, message, fields });
}
