import { LimitReachedError } from '../../lib/actions/freeLimits';
import { ApiError, ConnectionError } from '../../lib/api/apiErrors';
import { formatCount } from '../../lib/format/counts';
import { StorageWriteError } from '../../lib/storage/keyValueStorage';

export const NEEDS_CONNECTION_MESSAGE = 'Needs a connection';

function describeRateLimit({ retryAfterSeconds }: ApiError): string {
  if (!retryAfterSeconds) return 'Too many tries. Try again later.';
  return `Too many tries. Try again in ${formatCount(Math.ceil(retryAfterSeconds / 60), 'minute')}.`;
}

/** Returns what to tell the user about a failed action. The server's own messages are for developers. */
export function describeError(error: unknown): string {
  if (error instanceof ConnectionError) return NEEDS_CONNECTION_MESSAGE;
  if (error instanceof LimitReachedError) return 'You’ve reached a limit of the free plan.';
  if (error instanceof StorageWriteError)
    return 'That wasn’t saved. Free up storage on your phone and try again.';
  if (error instanceof ApiError && error.status === 429) return describeRateLimit(error);
  if (error instanceof ApiError && error.status >= 500)
    return 'Lintel is having trouble. Try again in a moment.';
  return 'Something went wrong. Please try again.';
}
