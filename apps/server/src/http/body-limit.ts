import { ApiError, megabytes } from '@aforesaid/contract';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

export function limitBody(maxSize: number): MiddlewareHandler {
  const size = maxSize < 1024 * 1024 ? `${maxSize / 1024} KB` : megabytes(maxSize);
  return bodyLimit({
    maxSize,
    onError: () => {
      throw new ApiError(413, 'too_large', `The request is larger than ${size}.`);
    },
  });
}
