import { insightsSchema, modelListSchema, timeZoneSchema } from '@aforesaid/contract';
import { z } from 'zod';
import { jsonReply } from '../http/openapi';
import { createRouter, userRoute, type Router } from '../http/router';
import type { Services } from '../services';
import { countGroups, countMonths } from './counts';
import { rankModels, listRecentMonths, summarize } from './summarize';

const models = userRoute({
  method: 'get',
  path: '/models',
  summary: "List the archive's models",
  responses: { 200: jsonReply(modelListSchema, 'Most conversations first. Null is "Unknown".') },
});

const insights = userRoute({
  method: 'get',
  path: '/insights',
  summary: 'Count conversations by month, source and model',
  request: { query: z.object({ tz: timeZoneSchema }) },
  responses: { 200: jsonReply(insightsSchema, 'Months are those of the zone `tz`.') },
});

export function insightRoutes({ db }: Services): Router {
  const router = createRouter();

  router.openapi(models, async c => {
    const groups = await db.asUser(c.var.userId, countGroups, { access: 'read' });
    return c.json({ models: rankModels(groups) }, 200);
  });

  router.openapi(insights, async c => {
    const months = listRecentMonths(c.req.valid('query').tz, new Date());
    const counts = await db.asUser(
      c.var.userId,
      tx => Promise.all([countGroups(tx), countMonths(tx, months)]),
      { access: 'read' }
    );
    return c.json(summarize(...counts), 200);
  });

  return router;
}
