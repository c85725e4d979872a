import { exportLinkSchema } from '@aforesaid/contract';
import { except } from 'hono/combine';
import { z } from 'zod';
import { requireUser } from '../auth/require-user';
import { jsonReply } from '../http/openapi';
import { createRouter, publicRoute, userRoute, type Router } from '../http/router';
import type { Services } from '../services';
import { archiveFileName } from './archive-files';
import { issueTicket, redeemTicket } from './links';
import { DOWNLOAD_WAIT_MS, streamArchive } from './stream-archive';

const link = userRoute({
  method: 'post',
  path: '/account/export-link',
  summary: 'Make a link that downloads the archive without a header',
  responses: { 201: jsonReply(exportLinkSchema, 'It works once, within a minute.') },
});

const download = {
  ...publicRoute(
    {
      method: 'get',
      path: '/account/export',
      summary: "Download the whole archive, with an access token or a link's ticket",
      middleware: [except(c => Boolean(c.req.query('ticket')), requireUser)],
      request: { query: z.object({ ticket: z.string().optional() }) },
      responses: { 200: { description: 'A zip of Markdown and JSON Lines files.' } },
    },
    { timeoutMs: DOWNLOAD_WAIT_MS }
  ),
  security: [{ accessToken: [] }],
};

export function exportRoutes(services: Services): Router {
  const { db } = services;
  const router = createRouter();

  router.openapi(link, async c => {
    const ticket = await db.asUser(c.var.userId, issueTicket);
    const path = `${download.path}?ticket=${ticket}`;
    return c.json({ path, fileName: archiveFileName(new Date()) }, 201);
  });

  router.openapi(download, async c => {
    const headers = {
      'Content-Type': 'application/zip',
      'Content-Disposition': `attachment; filename="${archiveFileName(new Date())}"`,
      // Otherwise nginx would spool the archive to its own disk.
      'X-Accel-Buffering': 'no',
    };
    // Download managers ask for the headers first, which must not use the link up.
    if (c.req.method === 'HEAD') return c.body(null, 200, headers);
    const { ticket } = c.req.valid('query');
    const userId = ticket ? await redeemTicket(db, ticket) : c.var.userId;
    return c.body(await streamArchive(services, userId, c.env.outgoing), 200, headers);
  });

  return router;
}
