import { onlyRow, type Transaction } from '../../db/database';
import { FILTERS_SQL } from './filters';
import type { Matches, PageOptions } from './matches';

/** The predicate of the partial index `conversations_by_recency`. */
const BY_RECENCY_SQL = `created_at > '-infinity'`;

export async function listRecent(
  tx: Transaction,
  { filters, after, limit }: PageOptions
): Promise<Matches> {
  const [{ rows }, counted] = await Promise.all([
    tx.query<{ id: string; createdAt: Date }>(
      `SELECT id, created_at AS "createdAt" FROM conversations
       WHERE ${FILTERS_SQL} AND ($5::timestamptz IS NULL OR (created_at, id) < ($5, $6))
         AND ${BY_RECENCY_SQL}
       ORDER BY created_at DESC, id DESC LIMIT $7`,
      [...filters, after && new Date(after.createdAt), after?.id, limit]
    ),
    tx.query<{ count: number }>(`SELECT count(*) FROM conversations WHERE ${FILTERS_SQL}`, filters),
  ]);
  const unranked = { together: true, score: 0, ordinal: null, matchCount: 0 };
  return {
    matches: rows.map(({ id, createdAt }) => ({ ...unranked, id, createdAt: createdAt.getTime() })),
    total: onlyRow(counted).count,
  };
}
