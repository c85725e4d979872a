import type { Transaction } from '../db/database';

/**
 * Locks this user's names until the transaction ends, for rows that may not exist yet. Everyone
 * takes them in the same order, so lists that overlap can't deadlock.
 */
export async function lockNames(
  tx: Transaction,
  names: string[],
  mode: 'exclusive' | 'shared' = 'exclusive'
): Promise<void> {
  const lockFunction = mode === 'shared' ? 'pg_advisory_xact_lock_shared' : 'pg_advisory_xact_lock';
  await tx.query(
    `SELECT count(${lockFunction}(key))
     FROM (SELECT DISTINCT hashtextextended(current_subject() || name, 0) AS key
           FROM unnest($1::text[]) AS name ORDER BY key) AS keys`,
    [names]
  );
}
