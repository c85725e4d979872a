import { RateLimitError } from '../http/errors';
import type { Transaction } from './database';

/** At most `limit` times in any stretch of `windowSeconds`. */
export interface RateRule {
  name: string;
  limit: number;
  windowSeconds: number;
  refusal: string;
}

/** Counts one use, or throws 429 and counts nothing. */
export async function countUse(tx: Transaction, rule: RateRule, subject: string): Promise<void> {
  // `hits` holds the latest uses, newest first. There is room once the last of them is old enough.
  const values = [subject, rule.name, rule.limit, `${rule.windowSeconds} seconds`];
  const counted = await tx.query(
    `INSERT INTO rate_counts AS counts (subject, rule, hits, expires_at)
     VALUES ($1, $2, ARRAY[now()], now() + $4::interval)
     ON CONFLICT (subject, rule) DO UPDATE
       SET hits = (now() || counts.hits)[:$3], expires_at = excluded.expires_at
       WHERE counts.hits[$3] IS NULL OR counts.hits[$3] + $4::interval <= now()`,
    values
  );
  if (counted.rowCount === 1) return;

  const { rows } = await tx.query<{ seconds: number }>(
    `SELECT greatest(1, ceil(extract(epoch FROM hits[$3] + $4::interval - clock_timestamp())))::int
              AS seconds
     FROM rate_counts WHERE subject = $1 AND rule = $2`,
    values
  );
  throw new RateLimitError(rule.refusal, rows[0]?.seconds ?? rule.windowSeconds);
}

/** Takes back the latest use. */
export async function refundUse(tx: Transaction, rule: RateRule, subject: string): Promise<void> {
  await tx.query('UPDATE rate_counts SET hits = hits[2:] WHERE subject = $1 AND rule = $2', [
    subject,
    rule.name,
  ]);
}
