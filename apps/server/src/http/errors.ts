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
  '42501': 'notFound', // Row-level security refused a write.
};

function causeCode({ cause }: Error): string | undefined {
  return cause instanceof Error && 'code' in cause ? String(cause.code) : undefined;
}

function asApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields: FieldErrors = {};
    for (const { instancePath, message = 'Not valid' } of error.validation) {
      fields[instancePath.slice(1).replaceAll('/', '.') || 'body'] ??= message;
    }
    return new ApiError('invalidInput', { fields });
  }
  const { statusCode = 500 } = error;
  const known = BY_HTTP_STATUS[statusCode] ?? BY_SQL_STATE[causeCode(error) ?? ''];
  if (known) return new ApiError(known);
  return statusCode < 500
    ? new ApiError('invalidInput', { message: 'The request could not be read' })
    : new ApiError('serverFault');
}

/** Messages and addresses stay out of the log: they quote query parameters, which are personal. */
function logFault(error: FastifyError, request: FastifyRequest): void {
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
  if ((code === 'serverFault' && !callerHungUp) || (status >= 500 && error.cause))
    logFault(error, request);
  return reply.code(status).type('application/json').send({ code, message, fields });
}
