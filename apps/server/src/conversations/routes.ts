import { conversationSchema } from '@aforesaid/contract';
import { compress } from 'hono/compress';
import { notFound } from '../http/errors';
import { idParams, jsonReply } from '../http/openapi';
import { createRouter, userRoute, type Router } from '../http/router';
import type { Services } from '../services';
import { readConversations, toConversation } from './read';
import { deleteConversations } from './write';

/** A smaller response fits TCP's initial congestion window, so compressing it saves no time. */
const COMPRESSION_THRESHOLD_BYTES = 12 * 1024;

const read = userRoute({
  method: 'get',
  path: '/conversations/{id}',
  summary: 'Read a conversation',
  middleware: [compress({ threshold: COMPRESSION_THRESHOLD_BYTES })],
  request: { params: idParams },
  responses: { 200: jsonReply(conversationSchema, 'With all its messages, in order.') },
});

const remove = userRoute({
  method: 'delete',
  path: '/conversations/{id}',
  summary: 'Delete a conversation',
  request: { params: idParams },
  responses: { 204: { description: 'Deleted, with its messages and their words.' } },
});

export function conversationRoutes({ db }: Services): Router {
  const router = createRouter();

  router.openapi(read, async c => {
    const { id } = c.req.valid('param');
    const [stored] = await db.asUser(c.var.userId, tx => readConversations(tx, [id]), {
      access: 'read',
    });
    if (!stored) throw notFound('conversation');
    const conversation = toConversation(stored);
    // `compress` compares its threshold with Content-Length, which `c.json` does not set.
    c.header('Content-Length', String(Buffer.byteLength(JSON.stringify(conversation))));
    return c.json(conversation, 200);
  });

  router.openapi(remove, async c => {
    const { id } = c.req.valid('param');
    const deleted = await db.asUser(c.var.userId, tx => deleteConversations(tx, [id]));
    if (deleted === 0) throw notFound('conversation');
    return c.body(null, 204);
  });

  return router;
}
