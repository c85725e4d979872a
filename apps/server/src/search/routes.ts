import { searchPageSchema, searchRequestSchema } from '@aforesaid/contract';
import { jsonReply } from '../http/openapi';
import { createRouter, userRoute, type Router } from '../http/router';
import type { Services } from '../services';
import { search } from './search';

const searchRoute = userRoute({
  method: 'get',
  path: '/search',
  summary: 'Search the archive, or list its most recent conversations',
  request: { query: searchRequestSchema },
  responses: { 200: jsonReply(searchPageSchema, 'One result per conversation, the best first.') },
});

export function searchRoutes({ db }: Services): Router {
  const router = createRouter();

  router.openapi(searchRoute, async c => {
    const page = await db.asUser(c.var.userId, tx => search(tx, c.req.valid('query')), {
      access: 'read',
      signal: c.req.raw.signal,
    });
    return c.json(page, 200);
  });

  return router;
}
