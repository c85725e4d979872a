import { ApiError, type ErrorBody } from '@aforesaid/contract';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { AppEnv } from './env';
import { RateLimitError, timedOut } from './errors';

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException && error.status === 504) return timedOut();
  if (error instanceof HTTPException && error.status === 415) {
    const message = 'Send JSON, with the header "Content-Type: application/json".';
    return new ApiError(415, 'unsupported_media_type', message);
  }
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError(error.status, 'invalid_request', `${error.message}.`);
  }
  return new ApiError(500, 'internal', 'Something went wrong on the server. Try again.');
}

export const handleError: ErrorHandler<AppEnv> = (error, c) => {
  const { status, code, message, details } = toApiError(error);
  if (status === 401) c.header('WWW-Authenticate', 'Bearer');
  if (error instanceof RateLimitError) c.header('Retry-After', String(error.retryAfterSeconds));
  const body: ErrorBody = { error: { code, message, details } };
  return c.json(body, status as ContentfulStatusCode);
};
