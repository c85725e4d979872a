import { ApiError, type ApiKey, type BatchResult, type ImportRecord } from '@aforesaid/contract';
import type { Stored } from '@aforesaid/server/conversations/read';
import { notFound } from '@aforesaid/server/http/errors';
import type { Progress } from '@aforesaid/server/imports/progress';
import type { z } from 'zod';

export interface MemoryImport extends Pick<
  ImportRecord,
  'id' | 'source' | 'fileName' | 'createdAt'
> {
  progress: Progress;
  /** By batch id. */
  answers: Map<string, BatchResult>;
}

export interface MemoryConversation extends Stored {
  contentHash: string;
}

/** One user's rows, by id and oldest first. */
export interface MemoryArchive {
  conversations: Map<string, MemoryConversation>;
  imports: Map<string, MemoryImport>;
  keys: Map<string, ApiKey>;
}

export function emptyArchive(): MemoryArchive {
  return { conversations: new Map(), imports: new Map(), keys: new Map() };
}

export function checked<T>(schema: z.ZodType<T>, value: unknown, status: number): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new ApiError(status, 'invalid_request', result.error.issues[0]?.message ?? '');
}

export function find<Row>(rows: Map<string, Row>, id: string, thing: string): Row {
  const row = rows.get(id);
  if (!row) throw notFound(thing);
  return row;
}
