import { ApiError } from '@aforesaid/contract';
import { hashSecret, randomSecret } from '../auth/secrets';
import type { Database, Transaction } from '../db/database';

/** A secret that stands in for the access token in one download, within a minute. */
export async function issueTicket(tx: Transaction): Promise<string> {
  const ticket = randomSecret();
  await tx.query('DELETE FROM export_links WHERE expires_at < now()');
  await tx.query(
    `INSERT INTO export_links (user_id, ticket_hash, expires_at)
     VALUES (current_subject(), $1, now() + interval '1 minute')`,
    [hashSecret(ticket)]
  );
  return ticket;
}

/** Uses a ticket up, and returns its user's id. */
export async function redeemTicket(db: Database, ticket: string): Promise<string> {
  const hash = hashSecret(ticket);
  const { rows } = await db.asVisitor([hash], tx =>
    tx.query<{ id: string }>('SELECT user_id AS id FROM export_links WHERE ticket_hash = $1', [
      hash,
    ])
  );
  const userId = rows[0]?.id;
  if (userId) {
    const { rowCount } = await db.asUser(userId, tx =>
      tx.query('DELETE FROM export_links WHERE ticket_hash = $1 AND expires_at > now()', [hash])
    );
    if (rowCount) return userId;
  }
  const message = 'That link has expired or was already used. Start the download again.';
  throw new ApiError(401, 'link_expired', message);
}
