import {
  batchResultSchema,
  contentHashListSchema,
  importListSchema,
  importRecordSchema,
  importUpdateSchema,
  LIMITS,
  newImportSchema,
  sourceSchema,
} from '@aforesaid/contract';
import { compress } from 'hono/compress';
import { z } from 'zod';
import { idParams, jsonBody, jsonReply } from '../http/openapi';
import { createRouter, userRoute, type Router } from '../http/router';
import type { Services } from '../services';
import { storeBatch } from './batches';
import { listContentHashes } from './content-hashes';
import { batchSchema, readBatch } from './read-batch';
import { createImport, deleteImport, getImport, listImports, updateImport } from './store';

const KB = 1024;
/** The largest batch on a slow connection, or the deletion of the largest import. */
const LONG_MS = 300_000;

const list = userRoute({
  method: 'get',
  path: '/imports',
  summary: 'List imports',
  responses: { 200: jsonReply(importListSchema, 'Newest first.') },
});

const create = userRoute({
  method: 'post',
  path: '/imports',
  summary: 'Start an import',
  request: { body: jsonBody(newImportSchema) },
  responses: { 201: jsonReply(importRecordSchema, 'Sending the same id again changes nothing.') },
});

const listHashes = userRoute({
  method: 'get',
  path: '/content-hashes',
  summary: "List the content hashes of a source's conversations",
  middleware: [compress()],
  request: { query: z.object({ source: sourceSchema }) },
  responses: { 200: jsonReply(contentHashListSchema, 'Only those that finished imports brought.') },
});

const upload = userRoute(
  {
    method: 'post',
    path: '/imports/{id}/batches',
    summary: 'Add a batch of conversations to an import',
    request: { params: idParams, body: jsonBody(batchSchema) },
    responses: { 200: jsonReply(batchResultSchema, 'A repeated batchId gets the first answer.') },
  },
  // The largest conversation must fit with its wrapping.
  { bodyBytes: LIMITS.conversationBytes + 1024 * KB, timeoutMs: LONG_MS }
);

const update = userRoute(
  {
    method: 'patch',
    path: '/imports/{id}',
    summary: "Report an import's progress or end",
    request: { params: idParams, body: jsonBody(importUpdateSchema) },
    responses: { 200: jsonReply(importRecordSchema, 'The import as it now stands.') },
  },
  { bodyBytes: 1024 * KB }
);

const remove = userRoute(
  {
    method: 'delete',
    path: '/imports/{id}',
    summary: 'Delete an import',
    request: { params: idParams },
    responses: { 204: { description: 'Deleted, with the conversations that it first brought.' } },
  },
  { timeoutMs: LONG_MS }
);

export function importRoutes({ db }: Services): Router {
  const router = createRouter();

  router.openapi(list, async c => {
    return c.json({ imports: await db.asUser(c.var.userId, listImports, { access: 'read' }) }, 200);
  });

  router.openapi(create, async c => {
    const newImport = c.req.valid('json');
    const record = await db.asUser(c.var.userId, async tx => {
      await createImport(tx, newImport);
      return getImport(tx, newImport.id);
    });
    return c.json(record, 201);
  });

  router.openapi(listHashes, async c => {
    const { source } = c.req.valid('query');
    const hashes = await db.asUser(c.var.userId, tx => listContentHashes(tx, source), {
      access: 'read',
    });
    return c.json({ hashes }, 200);
  });

  router.openapi(upload, async c => {
    const { id } = c.req.valid('param');
    const { batchId, conversations } = c.req.valid('json');
    const batch = readBatch(conversations);
    const result = await db.asUser(c.var.userId, tx => storeBatch(tx, id, batchId, batch), {
      lane: 'import',
      timeoutMs: LONG_MS,
    });
    return c.json(result, 200);
  });

  router.openapi(update, async c => {
    const { id } = c.req.valid('param');
    const body = c.req.valid('json');
    const record = await db.asUser(c.var.userId, tx => updateImport(tx, id, body), {
      // A concurrent batch could otherwise record a successor after the transfer has run.
      access: body.status === 'failed' ? 'exclusive' : 'write',
    });
    return c.json(record, 200);
  });

  router.openapi(remove, async c => {
    const { id } = c.req.valid('param');
    await db.asUser(c.var.userId, tx => deleteImport(tx, id), {
      access: 'exclusive',
      timeoutMs: LONG_MS,
    });
    return c.body(null, 204);
  });

  return router;
}
