import { LIMITS, pushResultSchema } from '@aforesaid/contract';
import { z } from 'zod';
import { jsonBody, jsonReply } from '../http/openapi';
import { createRouter, keyRoute, type Router } from '../http/router';
import { uncheckedConversationSchema } from '../imports/read-batch';
import { limitPushRate } from '../keys/push-rate';
import type { Services } from '../services';
import { createPushError, readPush } from './read-push';
import { storePush } from './store-push';

const TIMEOUT_MS = 120_000;
const SHAPE_ADVICE = 'Send {"conversations": [{"messages": [{"role": …, "content": …}]}]}.';

const pushSchema = z.object({ conversations: z.array(uncheckedConversationSchema) });

const push = keyRoute(
  {
    method: 'post',
    path: '/push',
    summary: 'Push conversations from a local tool',
    description:
      'externalId may be left out, content may be a list of OpenAI-style parts, and times may ' +
      'be Unix seconds or milliseconds. A refused request stores nothing.',
    middleware: [limitPushRate],
    request: { body: jsonBody(pushSchema) },
    responses: { 201: jsonReply(pushResultSchema, 'What became of each conversation.') },
  },
  { bodyBytes: LIMITS.pushBytes, timeoutMs: TIMEOUT_MS }
);

/** Replaces the default validation hook, so that every 422 has PushProblem details. */
function rejectInvalidBody({ success }: { success: boolean }): undefined {
  if (success) return;
  throw createPushError([
    { conversation: null, message: null, path: 'body', reason: SHAPE_ADVICE },
  ]);
}

export function pushRoutes({ db }: Services): Router {
  const router = createRouter();

  router.openapi(
    push,
    async c => {
      const copies = readPush(c.req.valid('json').conversations);
      const result = await db.asUser(c.var.userId, tx => storePush(tx, c.var.apiKey, copies), {
        lane: 'import',
        timeoutMs: TIMEOUT_MS,
      });
      return c.json(result, 201);
    },
    rejectInvalidBody
  );

  return router;
}
