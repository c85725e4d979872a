import type { Insights } from '@aforesaid/contract';
import type { Transaction } from '../db/database';
import type { Group, Month } from './summarize';

export async function countGroups(tx: Transaction): Promise<Group[]> {
  const { rows } = await tx.query<Group>(
    `SELECT source, model, count(*) AS conversations, sum(message_count) AS messages
     FROM conversations GROUP BY source, model`
  );
  return rows;
}

/** The bounds come from Node, because PostgreSQL may not know a zone by the device's name for it. */
export async function countMonths(tx: Transaction, months: Month[]): Promise<Insights['months']> {
  const { rows } = await tx.query<{ index: number; count: number }>(
    `SELECT width_bucket(created_at, $1::timestamptz[]) - 1 AS index, count(*)
     FROM conversations WHERE created_at >= $2 AND created_at < $3 GROUP BY 1`,
    [months.map(({ start }) => start), months[0]?.start, months.at(-1)?.end]
  );
  const counts = new Map(rows.map(({ index, count }) => [index, count]));
  return months.map(({ month }, index) => ({ month, count: counts.get(index) ?? 0 }));
}
