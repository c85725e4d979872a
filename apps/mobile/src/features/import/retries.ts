import { ApiError, LIMITS, UnreachableError } from '@aforesaid/contract';
import pRetry from 'p-retry';

const FIRST_PAUSE_MS = 1000;
const PASSING_STATUSES = [408, 429];

/** Whether the same request could succeed later. */
export function isPassing(error: unknown): boolean {
  if (error instanceof ApiError)
    return error.status >= 500 || PASSING_STATUSES.includes(error.status);
  return error instanceof UnreachableError;
}

/** Every import call is safe to repeat. The pause doubles after each failure. */
export function withRetries<T>(call: () => Promise<T>, signal?: AbortSignal): Promise<T> {
  return pRetry(call, {
    retries: LIMITS.batchRetries,
    minTimeout: FIRST_PAUSE_MS,
    // Not p-retry's `signal`, which needs a method that React Native's AbortSignal lacks.
    shouldRetry: ({ error }) => !signal?.aborted && isPassing(error),
  });
}
