import { accountSchema } from '@aforesaid/contract';
import { jsonReply } from '../http/openapi';
import { createRouter, userRoute, type Router } from '../http/router';
import type { Services } from '../services';
import { deleteAccount, readAccount } from './store';

const DELETION_TIMEOUT_MS = 300_000;

const read = userRoute({
  method: 'get',
  path: '/account',
  summary: 'Show the account and its storage totals',
  responses: { 200: jsonReply(accountSchema, 'The signed-in account.') },
});

const remove = userRoute(
  {
    method: 'delete',
    path: '/account',
    summary: 'Delete the account and all its data',
    responses: { 204: { description: 'Every row is gone. Its tokens and keys no longer work.' } },
  },
  { timeoutMs: DELETION_TIMEOUT_MS }
);

export function accountRoutes({ config, db }: Services): Router {
  const router = createRouter();

  router.openapi(read, async c => {
    return c.json(await db.asUser(c.var.userId, readAccount, { access: 'read' }), 200);
  });

  router.openapi(remove, async c => {
    await db.asUser(c.var.userId, tx => deleteAccount(tx, config.authSecret), {
      access: 'exclusive',
      lane: 'import',
      timeoutMs: DELETION_TIMEOUT_MS,
    });
    return c.body(null, 204);
  });

  return router;
}
