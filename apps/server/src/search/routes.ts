import { searchPageSchema, searchRequestSchema, type SearchPage } from '@aforesaid/contract';
import { jsonReply } from '../http/openapi';
import { createRouter, userRoute, type Router } from '../http/router';
import type { Services } from '../services';
import { createReindexer, OutdatedIndexError } from './reindexer';
import { search } from './search';

const searchRoute = userRoute({
  method: 'get',
  path: '/search',
  summary: 'Search the archive, or list its most recent conversations',
  request: { query: searchRequestSchema },
  responses: { 200: jsonReply(searchPageSchema, 'One result per conversation, the best first.') },
});

export function searchRoutes(services: Services): Router {
  const router = createRouter();
  const reindexArchive = createReindexer(services);

  router.openapi(searchRoute, async c => {
    const { userId } = c.var;
    const runSearch = (): Promise<SearchPage> =>
      services.db.asUser(userId, tx => search(tx, c.req.valid('query')), {
        access: 'read',
        signal: c.req.raw.signal,
      });
    try {
      return c.json(await runSearch(), 200);
    } catch (error) {
      if (!(error instanceof OutdatedIndexError)) throw error;
      await reindexArchive(userId);
      return c.json(await runSearch(), 200);
    }
  });

  return router;
}
