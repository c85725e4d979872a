import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from '../log';

/** Logs the route's pattern, never the address asked for: that holds queries, ids and links. */
export function logRequests(log: Logger): MiddlewareHandler {
  return async (c, next) => {
    const start = performance.now();
    await next();
    const entry = {
      method: c.req.method,
      route: routePath(c, -1),
      status: c.res.status,
      ms: Math.round(performance.now() - start),
    };
    if (entry.status < 500) log.info(entry, 'request');
    else if (c.req.raw.signal.aborted) log.info(entry, 'request abandoned');
    else log.error({ ...entry, err: c.error }, 'request failed');
  };
}
