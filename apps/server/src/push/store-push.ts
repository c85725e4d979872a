import { randomUUID } from 'node:crypto';
import type { ApiKey, PushResult } from '@aforesaid/contract';
import type { Copy } from '../conversations/copy';
import { countOutcomes } from '../conversations/plan';
import { storeCopies } from '../conversations/store';
import type { Transaction } from '../db/database';
import { advanceImport, createImport } from '../imports/store';
import { afterBatch } from '../imports/progress';

type Key = Pick<ApiKey, 'id' | 'label'>;

/** All of a key's pushes are listed as one import, made again if the user has deleted it. */
async function importOf(tx: Transaction, key: Key): Promise<string> {
  const id = randomUUID();
  const [, { rows }] = await Promise.all([
    createImport(tx, { id, source: 'local', fileName: key.label }, key.id),
    tx.query<{ id: string }>('SELECT id FROM imports WHERE api_key_id = $1', [key.id]),
  ]);
  return rows[0]?.id ?? id;
}

export async function storePush(tx: Transaction, key: Key, copies: Copy[]): Promise<PushResult> {
  if (copies.length === 0) return { counts: countOutcomes([]), results: [] };
  const importId = await importOf(tx, key);
  const stored = await storeCopies(tx, copies, { source: 'local', importId, apiKeyId: key.id });
  const counts = countOutcomes(stored.map(({ status }) => status));
  await advanceImport(tx, importId, progress => afterBatch(progress, counts));
  return { counts, results: stored.map((result, index) => ({ index, ...result })) };
}
