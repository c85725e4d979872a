import { z } from 'zod';
import manifest from '../../package.json' with { type: 'json' };
import type { Services } from '../services';
import { jsonReply } from './openapi';
import { createRouter, publicRoute, type Router } from './router';

const health = publicRoute(
  {
    method: 'get',
    path: '/health',
    summary: 'Check the server and its database',
    responses: { 200: jsonReply(z.object({ status: z.literal('ok') }), 'Both answer.') },
  },
  { timeoutMs: 5_000 }
);

const description = publicRoute({
  method: 'get',
  path: '/openapi.json',
  summary: 'Describe this API',
  responses: { 200: { description: 'An OpenAPI 3.1 document.' } },
});

/** The routes about the server itself. `app` is the API to describe. */
export function serviceRoutes({ config, db }: Services, app: Router): Router {
  const router = createRouter();
  router.openAPIRegistry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
    description: 'From POST /auth/verify or POST /auth/refresh.',
  });
  router.openAPIRegistry.registerComponent('securitySchemes', 'apiKey', {
    type: 'http',
    scheme: 'bearer',
    description: 'From POST /keys. It can push, and do nothing else.',
  });

  router.openapi(health, async c => {
    await db.asVisitor([], tx => tx.query('SELECT'));
    return c.json({ status: 'ok' as const }, 200);
  });

  let document: object | undefined;
  router.openapi(description, c => {
    document ??= app.getOpenAPI31Document({
      openapi: '3.1.0',
      info: { title: 'Aforesaid', version: manifest.version },
      servers: [{ url: config.publicUrl }],
    });
    return c.json(document);
  });
  return router;
}
