import { createMiddleware } from 'hono/factory';
import { bearerToken } from '../http/bearer';
import type { AppEnv } from '../http/env';
import { unauthorized } from '../http/errors';
import { readAccessToken } from './access-tokens';

/** Checks the access token. That its account still exists is checked by every transaction. */
export const requireUser = createMiddleware<AppEnv>(async (c, next) => {
  const token = bearerToken(c);
  const userId = token && (await readAccessToken(c.var.services.config.authSecret, token));
  if (!userId) throw unauthorized();
  c.set('userId', userId);
  await next();
});
