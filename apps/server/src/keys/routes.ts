import { apiKeySchema, createdKeySchema, keyListSchema, newKeySchema } from '@aforesaid/contract';
import { notFound } from '../http/errors';
import { idParams, jsonBody, jsonReply } from '../http/openapi';
import { createRouter, userRoute, type Router } from '../http/router';
import type { Services } from '../services';
import { createKey, listKeys, revokeKey } from './store';

const list = userRoute({
  method: 'get',
  path: '/keys',
  summary: 'List API keys',
  responses: { 200: jsonReply(keyListSchema, 'Newest first, revoked ones too.') },
});

const create = userRoute({
  method: 'post',
  path: '/keys',
  summary: 'Create an API key',
  request: { body: jsonBody(newKeySchema) },
  responses: { 201: jsonReply(createdKeySchema, 'The only reply that holds the whole key.') },
});

const revoke = userRoute({
  method: 'post',
  path: '/keys/{id}/revoke',
  summary: 'Revoke an API key',
  request: { params: idParams },
  responses: { 200: jsonReply(apiKeySchema, 'Revoked. What it pushed stays in the archive.') },
});

export function keyRoutes({ db }: Services): Router {
  const router = createRouter();

  router.openapi(list, async c => {
    return c.json({ keys: await db.asUser(c.var.userId, listKeys, { access: 'read' }) }, 200);
  });

  router.openapi(create, async c => {
    const { label } = c.req.valid('json');
    return c.json(await db.asUser(c.var.userId, tx => createKey(tx, label)), 201);
  });

  router.openapi(revoke, async c => {
    const key = await db.asUser(c.var.userId, tx => revokeKey(tx, c.req.valid('param').id));
    if (!key) throw notFound('key');
    return c.json(key, 200);
  });

  return router;
}
