import type { Source } from '@aforesaid/contract';
import { encodeArray } from '../db/binary-array';
import type { Transaction } from '../db/database';
import { buildSegments, listVectors } from '../search/indexer';
import { addToIndex, removeFromIndex } from '../search/storage/segments';
import type { Archived } from './archived';
import { storePromptTimes } from './prompt-times';

/** Where new conversations are filed. */
export interface Destination {
  source: Source;
  importId: string;
  apiKeyId: string | null;
}

export interface Row extends Archived {
  id: string;
  importId: string;
  contentHash: string;
}

function upsertConversations(tx: Transaction, rows: Row[], to: Destination): Promise<unknown> {
  const records = rows.map(row => ({
    id: row.id,
    import_id: row.importId,
    external_id: row.externalId,
    title: row.title,
    model: row.model,
    created_at: row.createdAt,
    updated_at: row.updatedAt,
    is_updated_at_stated: row.isUpdatedAtStated,
    content_hash: row.contentHash,
    message_count: row.messages.length,
    text_bytes: row.messages.reduce((sum, { content }) => sum + Buffer.byteLength(content), 0),
  }));
  return tx.query(
    `INSERT INTO conversations (user_id, source, api_key_id, import_id, id, external_id, title,
       model, created_at, updated_at, is_updated_at_stated, content_hash, message_count, text_bytes)
     SELECT current_subject(), $2, $3, import_id, id, external_id, title,
       model, created_at, updated_at, is_updated_at_stated, content_hash, message_count, text_bytes
     FROM json_populate_recordset(NULL::conversations, $1)
     ON CONFLICT (user_id, id) DO UPDATE SET
       title = excluded.title, model = excluded.model, content_hash = excluded.content_hash,
       created_at = excluded.created_at, updated_at = excluded.updated_at,
       is_updated_at_stated = excluded.is_updated_at_stated,
       message_count = excluded.message_count, text_bytes = excluded.text_bytes`,
    [JSON.stringify(records), to.source, to.apiKeyId]
  );
}

function insertMessages(tx: Transaction, rows: Row[], vectors: Uint8Array[]): Promise<unknown> {
  const messages = rows.flatMap(row => row.messages);
  return tx.query(
    `INSERT INTO messages
       (user_id, conversation_id, ordinal, role, kind, model, created_at, content, search_vector)
     SELECT (SELECT current_subject()),
            conversation_id, ordinal, role, kind, model, created_at, content, vector
     FROM unnest($1::uuid[], $2::integer[], $3::text[], $4::text[], $5::text[], $6::timestamptz[],
                 $7::text[], $8::tsvector[])
       AS input (conversation_id, ordinal, role, kind, model, created_at, content, vector)`,
    [
      rows.flatMap(row => row.messages.map(() => row.id)),
      rows.flatMap(row => row.messages.map((_, ordinal) => ordinal)),
      messages.map(({ role }) => role),
      messages.map(({ kind }) => kind),
      messages.map(({ model }) => model),
      messages.map(({ createdAt }) => createdAt),
      encodeArray(
        'TEXT',
        messages.map(({ content }) => content)
      ),
      encodeArray('TSVECTOR', vectors),
    ]
  );
}

/** Writes conversations whole, over any of the same id, and makes them searchable. */
export async function writeConversations(
  tx: Transaction,
  rows: Row[],
  to: Destination
): Promise<void> {
  if (rows.length === 0) return;
  const segments = await buildSegments(rows.map(row => ({ ...row, source: to.source })));
  const vectors = listVectors(rows, segments);
  const ids = rows.map(({ id }) => id);
  const [replaced] = await Promise.all([
    tx.query<{ id: string }>('SELECT id FROM conversations WHERE id = ANY ($1)', [ids]),
    upsertConversations(tx, rows, to),
    tx.query('DELETE FROM messages WHERE conversation_id = ANY ($1)', [ids]),
    insertMessages(tx, rows, vectors),
    to.source === 'gemini' && storePromptTimes(tx, rows),
  ]);
  await removeFromIndex(
    tx,
    replaced.rows.map(({ id }) => id)
  );
  await addToIndex(tx, segments);
}

/** Returns how many there were. Their messages and index rows go with them. */
export async function deleteConversations(tx: Transaction, ids: string[]): Promise<number> {
  if (ids.length === 0) return 0;
  const { rowCount } = await tx.query('DELETE FROM conversations WHERE id = ANY ($1)', [ids]);
  await removeFromIndex(tx, ids);
  return rowCount ?? 0;
}
