import { ApiError, megabytes } from '@aforesaid/contract';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { createFairQueue } from '../fair-queue';
import type { AppEnv } from './env';
import { exceededJsonLimit, JSON_LIMITS } from './json-shape';

const KB = 1024;
const MB = 1024 * KB;

function limitSize(maxSize: number): MiddlewareHandler {
  const size = maxSize < MB ? `${maxSize / KB} KB` : megabytes(maxSize - (maxSize % MB));
  return bodyLimit({
    maxSize,
    onError: () => {
      throw new ApiError(413, 'too_large', `The request is larger than ${size}.`);
    },
  });
}

const limitShape: MiddlewareHandler = async (c, next) => {
  const body = await c.req.text().catch(() => {
    throw new ApiError(400, 'invalid_request', 'The request was cut short.');
  });
  const exceeded = exceededJsonLimit(body);
  if (exceeded === 'depth') {
    const message = `The JSON is nested more than ${JSON_LIMITS.depth} levels deep.`;
    throw new ApiError(400, 'invalid_request', message);
  }
  if (exceeded === 'values') {
    const message = `The JSON holds more than ${JSON_LIMITS.values.toLocaleString('en')} values.`;
    throw new ApiError(413, 'too_large', message);
  }
  await next();
};

/** A user's further uploads wait unread, so that one user can't fill the server's memory. */
function takeTurns(): MiddlewareHandler<AppEnv> {
  const queue = createFairQueue({ perUser: 4, total: Infinity });
  return (c, next) => queue(c.var.userId, next);
}

export function limitBody(maxSize: number): MiddlewareHandler[] {
  return maxSize < MB ? [limitSize(maxSize)] : [takeTurns(), limitSize(maxSize), limitShape];
}
