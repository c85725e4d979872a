import { LIMITS } from '@aforesaid/contract';
import { createMiddleware } from 'hono/factory';
import { countUse, type RateRule } from '../db/rate-counts';
import type { AppEnv } from '../http/env';
import { markKeyUsed } from './store';

const PUSHES: RateRule = {
  name: 'pushes',
  limit: LIMITS.pushRequestsPerMinute,
  windowSeconds: 60,
  refusal: `A key can make ${LIMITS.pushRequestsPerMinute} requests a minute.`,
};

/** Counts a request against its key, and records that the key was used. */
export const limitPushRate = createMiddleware<AppEnv>(async (c, next) => {
  const { services, userId, apiKey } = c.var;
  await services.db.asUser(userId, async tx => {
    await countUse(tx, PUSHES, apiKey.id);
    await markKeyUsed(tx, apiKey.id);
  });
  await next();
});
