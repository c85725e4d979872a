import type { Database } from './database';

/**
 * Clears out codes, sessions and counts that have run out. A visitor who presents nothing may read
 * no row, hence no WHERE: each table's `expired` policy is what picks the rows.
 */
export async function sweepExpired(db: Database): Promise<void> {
  await db.asVisitor([], tx =>
    tx.query('DELETE FROM rate_counts; DELETE FROM sign_in_codes; DELETE FROM sessions')
  );
}
