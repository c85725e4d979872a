import type { Account } from '@aforesaid/contract';
import { forgetAddress } from '../auth/sign-in';
import { onlyRow, type Transaction } from '../db/database';

export async function readAccount(tx: Transaction): Promise<Account> {
  const [users, storage] = await Promise.all([
    tx.query<{ id: string; email: string; createdAt: Date }>(
      'SELECT id, email, created_at AS "createdAt" FROM users WHERE id = current_subject()'
    ),
    tx.query<Account['storage']>(
      `SELECT count(*) AS conversations,
              coalesce(sum(message_count), 0)::bigint AS messages,
              coalesce(sum(text_bytes), 0)::bigint AS "textBytes"
       FROM conversations`
    ),
  ]);
  const user = onlyRow(users);
  return { ...user, createdAt: user.createdAt.toISOString(), storage: onlyRow(storage) };
}

/** Every table of user data cascades from `users`. Sign-in attempts go by the address instead. */
export async function deleteAccount(tx: Transaction, authSecret: string): Promise<void> {
  const deleted = await tx.query<{ email: string }>(
    'DELETE FROM users WHERE id = current_subject() RETURNING email'
  );
  await forgetAddress(tx, authSecret, onlyRow(deleted).email);
}
