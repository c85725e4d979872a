import { z } from 'zod';
import { sourceSchema, timeSchema } from './conversation';
import { LIMITS } from './limits';

export const importCountsSchema = z.object({
  new: z.int(),
  updated: z.int(),
  skipped: z.int(),
  failed: z.int(),
});
export type ImportCounts = z.infer<typeof importCountsSchema>;

const importStatusSchema = z.enum(['parsing', 'uploading', 'done', 'failed']);

export const importFailureSchema = z.object({ title: z.string(), reason: z.string() });
export type ImportFailure = z.infer<typeof importFailureSchema>;

export const importRecordSchema = z.object({
  id: z.uuid(),
  source: sourceSchema,
  fileName: z.string(),
  status: importStatusSchema,
  counts: importCountsSchema,
  /** Why the whole import failed. A second line, if any, says what to do about it. */
  error: z.string().nullable(),
  failures: z.array(importFailureSchema),
  /** How many conversations go if this import is deleted. */
  conversationCount: z.int(),
  /** Set on the row that collects one key's pushes. */
  apiKeyId: z.uuid().nullable(),
  createdAt: timeSchema,
});
export type ImportRecord = z.infer<typeof importRecordSchema>;

export const importListSchema = z.object({ imports: z.array(importRecordSchema) });

export const newImportSchema = z.object({
  id: z.uuid(),
  source: sourceSchema,
  fileName: z.string().min(1).max(1024),
});
export type NewImport = z.infer<typeof newImportSchema>;

const tallySchema = z.int().min(0).max(LIMITS.importConversations);

export const importUpdateSchema = z.object({
  status: importStatusSchema,
  error: z.string().max(2000).nullish(),
  /**
   * The device's totals: conversations it took from the file, and blank or unchanged ones among
   * them that it didn't send. Any others that no batch stored count as failed, so the four counts
   * add up to `read` even when a batch arrived and only its reply was lost.
   */
  tally: z.object({ read: tallySchema, skipped: tallySchema }).optional(),
  failures: z.array(importFailureSchema).max(LIMITS.importFailuresListed).optional(),
});
export type ImportUpdate = z.infer<typeof importUpdateSchema>;

const contentHashSchema = z.object({ externalId: z.string(), contentHash: z.string() });
export type ContentHash = z.infer<typeof contentHashSchema>;

export const contentHashListSchema = z.object({ hashes: z.array(contentHashSchema) });

export interface Batch {
  batchId: string;
  /** A JSON array of `ConversationInput`. Batching has already serialized it, to measure it. */
  conversationsJson: string;
}

export const batchResultSchema = z.object({
  counts: importCountsSchema,
  /** Conversations that were refused, by their index in the batch. The rest are stored. */
  failures: z.array(z.object({ index: z.int(), reason: z.string() })),
});
export type BatchResult = z.infer<typeof batchResultSchema>;
