import { ApiError } from '@aforesaid/contract';
import { createMiddleware } from 'hono/factory';
import { bearerToken } from '../http/bearer';
import type { AppEnv } from '../http/env';
import { findActiveKey } from './store';

export const requireKey = createMiddleware<AppEnv>(async (c, next) => {
  const presented = bearerToken(c);
  if (!presented) {
    throw new ApiError(401, 'invalid_key', 'Send an API key, as "Authorization: Bearer af_…".');
  }
  const key = await findActiveKey(c.var.services.db, presented);
  if (!key) throw new ApiError(401, 'invalid_key', 'That API key is unknown or has been revoked.');
  c.set('userId', key.userId);
  c.set('apiKey', { id: key.id, label: key.label });
  await next();
});
