import { readConversations, type Stored } from '../conversations/read';
import type { Transaction } from '../db/database';

const PAGE_BYTES = 512 * 1024;
/** Roughly what a message takes in memory besides its text. */
const MESSAGE_BYTES = 500;

/**
 * Every conversation, by source and then oldest first, read a page at a time. It can be walked
 * more than once, and in a `read` transaction gives the same each time.
 */
export async function openSnapshot(
  tx: Transaction,
  signal: AbortSignal
): Promise<AsyncIterable<Stored>> {
  const { rows: pages } = await tx.query<{ ids: string[] }>(
    `SELECT json_agg(id) AS ids
     FROM (SELECT id, sum(text_bytes + $2 * message_count) OVER archive / $1 AS page
           FROM conversations WINDOW archive AS (ORDER BY source, created_at, id)) AS paged
     GROUP BY page ORDER BY page`,
    [PAGE_BYTES, MESSAGE_BYTES]
  );
  return {
    async *[Symbol.asyncIterator]() {
      for (const { ids } of pages) {
        // After an abort the connection goes back to the pool, and may be serving someone else.
        signal.throwIfAborted();
        yield* await readConversations(tx, ids);
      }
    },
  };
}
