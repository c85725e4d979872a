import { TOKENIZER_VERSION } from '@aforesaid/text';
import pLimit from 'p-limit';
import { lockNames } from '../../conversations/lock-names';
import { readConversations } from '../../conversations/read';
import type { Transaction } from '../../db/database';
import { buildSegments, SEGMENT_LIMITS, type BuiltSegment } from '../indexer';
import { shrinkSegment } from './shrink-segment';
import { insertSegments, replacePassages, updateMessageVectors } from './write-rows';

/** An import's segments that are less than half full are merged when there are this many. */
const MERGE_THRESHOLD = 8;
const SEGMENTS_PER_REINDEX_STEP = 3;
/** Lets PostgreSQL read and write some segments while another is being remapped. */
const SHRINK_CONCURRENCY = 4;

interface SegmentMembers {
  id: string;
  conversationIds: string[];
}

/**
 * Keeps the user's other transactions from replacing any segment. Transactions that only add
 * segments never take the lock.
 */
function lockIndex(tx: Transaction): Promise<void> {
  return lockNames(tx, ['search segments']);
}

/** Returns the segments that `findSegments` selects, and locks the index if there are any. */
async function lockSegments(
  tx: Transaction,
  findSegments: () => Promise<SegmentMembers[]>
): Promise<SegmentMembers[]> {
  if ((await findSegments()).length === 0) return [];
  await lockIndex(tx);
  // The previous lock holder may have replaced them.
  return findSegments();
}

async function findSegmentsContaining(
  tx: Transaction,
  conversationIds: string[]
): Promise<SegmentMembers[]> {
  if (conversationIds.length === 0) return [];
  const { rows } = await tx.query<SegmentMembers>(
    `SELECT id, conversation_ids AS "conversationIds" FROM search_segments
     WHERE EXISTS (SELECT FROM unnest(conversation_ids) AS member WHERE member = ANY ($1))`,
    [conversationIds]
  );
  return rows;
}

async function findSegmentsToMerge(tx: Transaction, importId: string): Promise<SegmentMembers[]> {
  const { rows } = await tx.query<SegmentMembers>(
    `SELECT id, conversation_ids AS "conversationIds" FROM search_segments
     WHERE import_id = $1 AND 2 * cardinality(conversation_ids) < $2 AND 2 * text_length < $3`,
    [importId, SEGMENT_LIMITS.conversationCount, SEGMENT_LIMITS.textLength]
  );
  return rows.length >= MERGE_THRESHOLD ? rows : [];
}

/** Replaces `segments` with new ones, built from the stored content of their conversations. */
async function rebuildSegments(tx: Transaction, segments: SegmentMembers[]): Promise<void> {
  const [conversations, deleted] = await Promise.all([
    readConversations(
      tx,
      segments.flatMap(segment => segment.conversationIds)
    ),
    tx.query<{ version: number }>(
      'DELETE FROM search_segments WHERE id = ANY ($1) RETURNING tokenizer_version AS version',
      [segments.map(({ id }) => id)]
    ),
  ]);
  // The stored tsvectors are not rewritten here, so an outdated segment stays marked as outdated.
  const tokenizerVersion = Math.min(...deleted.rows.map(({ version }) => version));
  await insertSegments(tx, await buildSegments(conversations), tokenizerVersion);
}

/** Call after deleting or updating conversations. Cascades from an import or account need none. */
export async function removeFromIndex(tx: Transaction, conversationIds: string[]): Promise<void> {
  if (conversationIds.length === 0) return;
  const removedIds = new Set(conversationIds.map(id => id.toLowerCase()));
  const [, segments] = await Promise.all([
    lockIndex(tx),
    findSegmentsContaining(tx, conversationIds),
  ]);
  const limit = pLimit(SHRINK_CONCURRENCY);
  await Promise.all(segments.map(({ id }) => limit(() => shrinkSegment(tx, id, removedIds))));
}

/** Adds the segments built from conversations that are not in the index. */
export async function addToIndex(tx: Transaction, segments: BuiltSegment[]): Promise<void> {
  await Promise.all([insertSegments(tx, segments), replacePassages(tx, segments)]);
  for (const importId of new Set(segments.map(segment => segment.importId))) {
    const smallSegments = await lockSegments(tx, () => findSegmentsToMerge(tx, importId));
    if (smallSegments.length > 0) await rebuildSegments(tx, smallSegments);
  }
}

/** Call after changing the `import_id` of conversations. */
export async function reassignSegments(tx: Transaction, conversationIds: string[]): Promise<void> {
  for (const segment of await lockSegments(tx, () => findSegmentsContaining(tx, conversationIds))) {
    const { rows: imports } = await tx.query<{ id: string }>(
      'SELECT DISTINCT import_id AS id FROM conversations WHERE id = ANY ($1)',
      [segment.conversationIds]
    );
    if (imports.length === 1) {
      await tx.query('UPDATE search_segments SET import_id = $2 WHERE id = $1', [
        segment.id,
        imports[0]?.id,
      ]);
    } else {
      await rebuildSegments(tx, [segment]);
    }
  }
}

/** A condition on `search_segments`: an earlier tokenizer built the segment. */
export const IS_OUTDATED_SQL = `tokenizer_version < ${TOKENIZER_VERSION}`;

async function findOutdatedSegments(tx: Transaction): Promise<SegmentMembers[]> {
  const { rows } = await tx.query<SegmentMembers>(
    `SELECT id, conversation_ids AS "conversationIds" FROM search_segments
     WHERE ${IS_OUTDATED_SQL} LIMIT ${SEGMENTS_PER_REINDEX_STEP}`
  );
  return rows;
}

/** Rebuilds a few outdated segments and returns their count. Requires `exclusive` access. */
export async function rebuildOutdatedSegments(tx: Transaction): Promise<number> {
  const segments = await findOutdatedSegments(tx);
  const conversationIds = segments.flatMap(segment => segment.conversationIds);
  const rebuilt = await buildSegments(await readConversations(tx, conversationIds));
  await updateMessageVectors(tx, rebuilt);
  await removeFromIndex(tx, conversationIds);
  await addToIndex(tx, rebuilt);
  return segments.length;
}
