import type { ContentHash, Source } from '@aforesaid/contract';
import type { Transaction } from '../db/database';

/**
 * The conversations that an import of `source` need not upload again if their hashes match. Those
 * of an import that is not done are omitted, because a re-run must upload them to adopt them.
 */
export async function listContentHashes(tx: Transaction, source: Source): Promise<ContentHash[]> {
  const { rows } = await tx.query<ContentHash>(
    `SELECT external_id AS "externalId", content_hash AS "contentHash" FROM conversations
     WHERE import_id IN (SELECT id FROM imports WHERE source = $1 AND status = 'done')`,
    [source]
  );
  return rows;
}
