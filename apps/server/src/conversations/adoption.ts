import type { Transaction } from '../db/database';
import { reassignSegments } from '../search/storage/segments';

/**
 * Moves the conversations in `ids` from a failed import to `importId`. An import that is
 * unfinished after a day counts as failed. A more recent one may still be running, so its
 * conversations only record `importId` as their successor.
 */
export async function adoptConversations(
  tx: Transaction,
  ids: string[],
  importId: string
): Promise<void> {
  if (ids.length === 0) return;
  const { rows } = await tx.query<{ id: string }>(
    `UPDATE conversations
     SET successor_import_id = $2,
         import_id = (
           SELECT CASE WHEN status = 'failed' OR created_at < now() - interval '1 day'
                       THEN $2 ELSE id END
           FROM imports WHERE id = import_id)
     WHERE id = ANY ($1) AND import_id <> $2
       AND (SELECT status <> 'done' FROM imports WHERE id = import_id)
     RETURNING id`,
    [ids, importId]
  );
  await reassignSegments(
    tx,
    rows.map(({ id }) => id)
  );
}

/** Completes the adoptions that were deferred while `failedImportId` appeared to be running. */
export async function transferToSuccessors(tx: Transaction, failedImportId: string): Promise<void> {
  const { rows } = await tx.query<{ id: string }>(
    `UPDATE conversations SET import_id = successor_import_id
     WHERE import_id = $1 AND successor_import_id IN (SELECT id FROM imports WHERE id <> $1)
     RETURNING id`,
    [failedImportId]
  );
  await reassignSegments(
    tx,
    rows.map(({ id }) => id)
  );
}
