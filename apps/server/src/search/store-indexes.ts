import { TOKENIZER_VERSION } from '@aforesaid/text';
import type { Transaction } from '../db/database';
import type { ConversationIndex } from './indexer';

export interface IndexedConversation {
  conversationId: string;
  index: ConversationIndex;
}

// Each column travels as lines of text, which costs both sides less than an array literal.
const fromLines = (count: number): string =>
  `unnest(${Array.from({ length: count }, (_, n) => `string_to_array($${n + 1}, E'\\n')`).join()})`;

function toLines<Row>(rows: Row[], columns: (keyof Row)[]): string[] {
  return columns.map(column => rows.map(row => row[column]).join('\n'));
}

const INSERT_SHARDS = `
  WITH conversation AS MATERIALIZED (
    SELECT found.* FROM unnest($7::uuid[]) AS wanted, LATERAL (
      SELECT user_id, id, created_at, source, model FROM conversations WHERE id = wanted LIMIT 1
    ) AS found
  )
  INSERT INTO search_shards (user_id, conversation_id, created_at, source, model,
                             tokenizer_version, shard, words, offsets, postings, pairs)
  SELECT conversation.*, ${TOKENIZER_VERSION}, shard::smallint, string_to_array(words, ' '),
         offsets::integer[], decode(postings, 'base64'), decode(pairs, 'base64')
  FROM ${fromLines(6)} AS line (conversation_id, shard, words, offsets, postings, pairs)
  JOIN conversation ON id = conversation_id::uuid
  ORDER BY shard::smallint`;

const INSERT_PASSAGES = `
  INSERT INTO search_passages (user_id, conversation_id, ordinal, part, start, search_vector)
  SELECT (SELECT current_subject()), id::uuid, ordinal::int, part::int, start::int, vector::tsvector
  FROM ${fromLines(5)} AS line (id, ordinal, part, start, vector)`;

/**
 * Replaces the index rows of conversations that this transaction has just written. A batch's
 * rows go in by shard, so that a look-up finds them side by side.
 */
export async function storeIndexes(tx: Transaction, indexed: IndexedConversation[]): Promise<void> {
  if (indexed.length === 0) return;
  const ids = indexed.map(({ conversationId }) => conversationId);
  const shards = indexed.flatMap(({ conversationId: id, index }) =>
    index.shards.map(row => ({ id, ...row }))
  );
  const passages = indexed.flatMap(({ conversationId: id, index }) =>
    index.passages.map(row => ({ id, ...row }))
  );
  await Promise.all([
    tx.query('DELETE FROM search_shards WHERE conversation_id = ANY ($1)', [ids]),
    tx.query('DELETE FROM search_passages WHERE conversation_id = ANY ($1)', [ids]),
    tx.query(INSERT_SHARDS, [
      ...toLines(shards, ['id', 'shard', 'words', 'offsets', 'postings', 'pairs']),
      ids,
    ]),
    tx.query(INSERT_PASSAGES, toLines(passages, ['id', 'ordinal', 'part', 'start', 'vector'])),
  ]);
}
