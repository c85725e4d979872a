import { ApiError, UnreachableError } from '@aforesaid/contract';

/** A sentence for the user. Only our own errors have messages written for them. */
export function describeError(error: unknown): string {
  return error instanceof ApiError || error instanceof UnreachableError
    ? error.message
    : 'Something went wrong. Try again.';
}
