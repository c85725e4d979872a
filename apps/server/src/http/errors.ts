import { ApiError } from '@aforesaid/contract';
import { DateTime } from 'luxon';

export class RateLimitError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(reason: string, retryAfterSeconds: number) {
    const base = DateTime.utc();
    const when = base
      .plus({ seconds: retryAfterSeconds })
      .toRelative({ base, locale: 'en', rounding: 'ceil' });
    super(429, 'rate_limited', `${reason} Try again ${when}.`, { retryAfterSeconds });
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Also the answer for something of another user's, which must look no different. */
export function notFound(thing: string): ApiError {
  return new ApiError(404, 'not_found', `That ${thing} doesn't exist.`);
}

export function unauthorized(): ApiError {
  return new ApiError(401, 'unauthorized', 'Sign in to continue.');
}

export function timedOut(): ApiError {
  return new ApiError(503, 'timeout', 'That took too long. Try again.');
}

export function unavailable(cause: unknown): ApiError {
  const message = "The archive's database isn't answering. Try again in a moment.";
  return Object.assign(new ApiError(503, 'unavailable', message), { cause });
}
