import { isApiError } from '@tandem/core/api/errors';
import { ExplainedError } from '@/adapters/explained-error';

/** What to tell the user. Other errors' messages are written for developers. */
export function describeFailure(error: unknown) {
  const explained = isApiError(error) || error instanceof ExplainedError;
  return explained ? error.message : 'Something went wrong. Try again';
}

export function isOffline(error: unknown) {
  return isApiError(error, 'offline', 'timeout', 'badReply');
}
