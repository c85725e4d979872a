import { LIMITS, type ApiKey, type CreatedKey } from '@aforesaid/contract';
import { hashSecret, randomSecret } from '../auth/secrets';
import { onlyRow, type Database, type Transaction } from '../db/database';

export interface ActiveKey {
  userId: string;
  id: string;
  label: string;
}

const KEY_START = 'af_';
const COLUMNS = `id, label, prefix, status, created_at AS "createdAt", last_used_at AS "lastUsedAt"`;

interface KeyRow extends Omit<ApiKey, 'createdAt' | 'lastUsedAt'> {
  createdAt: Date;
  lastUsedAt: Date | null;
}

function toApiKey({ createdAt, lastUsedAt, ...key }: KeyRow): ApiKey {
  return {
    ...key,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt?.toISOString() ?? null,
  };
}

export async function listKeys(tx: Transaction): Promise<ApiKey[]> {
  const { rows } = await tx.query<KeyRow>(
    `SELECT ${COLUMNS} FROM api_keys WHERE user_id = current_subject() ORDER BY created_at DESC`
  );
  return rows.map(toApiKey);
}

export async function createKey(tx: Transaction, label: string): Promise<CreatedKey> {
  // Without dashes, a double click selects the whole key.
  const key = KEY_START + randomSecret().replace(/[-_]/g, '0');
  const created = await tx.query<KeyRow>(
    `INSERT INTO api_keys (user_id, label, prefix, hash) VALUES (current_subject(), $1, $2, $3)
     RETURNING ${COLUMNS}`,
    [label, key.slice(0, LIMITS.keyPrefixCharacters), hashSecret(key)]
  );
  return { ...toApiKey(onlyRow(created)), key };
}

export async function revokeKey(tx: Transaction, id: string): Promise<ApiKey | undefined> {
  const { rows } = await tx.query<KeyRow>(
    `UPDATE api_keys SET status = 'revoked' WHERE id = $1 RETURNING ${COLUMNS}`,
    [id]
  );
  return rows.map(toApiKey)[0];
}

export async function markKeyUsed(tx: Transaction, id: string): Promise<void> {
  await tx.query('UPDATE api_keys SET last_used_at = now() WHERE id = $1', [id]);
}

export async function findActiveKey(db: Database, key: string): Promise<ActiveKey | undefined> {
  if (!key.startsWith(KEY_START)) return undefined;
  const hash = hashSecret(key);
  const { rows } = await db.asVisitor([hash], tx =>
    tx.query<ActiveKey>(
      `SELECT user_id AS "userId", id, label FROM api_keys WHERE hash = $1 AND status = 'active'`,
      [hash]
    )
  );
  return rows[0];
}
