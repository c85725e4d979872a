import type { BatchResult, Source } from '@aforesaid/contract';
import { lockNames } from '../conversations/lock-names';
import { storeCopies } from '../conversations/store';
import type { Transaction } from '../db/database';
import { notFound } from '../http/errors';
import { advanceImport } from './store';
import { afterBatch } from './progress';
import { toBatchResult, type ReadBatch } from './read-batch';

/** Stores a batch once. A repeat waits for the first to finish, and gets the same answer. */
export async function storeBatch(
  tx: Transaction,
  importId: string,
  batchId: string,
  batch: ReadBatch
): Promise<BatchResult> {
  const [, { rows }] = await Promise.all([
    lockNames(tx, [`batch ${importId.toLowerCase()} ${batchId}`]),
    tx.query<{ source: Source; answer: BatchResult | null }>(
      `SELECT source, (SELECT result FROM import_batches WHERE import_id = $1 AND id = $2) AS answer
       FROM imports WHERE id = $1`,
      [importId, batchId]
    ),
  ]);
  if (!rows[0]) throw notFound('import');
  const { source, answer } = rows[0];
  if (answer) return answer;

  const copies = batch.accepted.map(({ copy }) => copy);
  const stored = await storeCopies(tx, copies, { source, importId, apiKeyId: null });
  const outcomes = stored.map(({ status }) => status);
  const result = toBatchResult(batch, outcomes);
  await Promise.all([
    tx.query(
      `INSERT INTO import_batches (user_id, import_id, id, result)
       VALUES (current_subject(), $1, $2, $3)`,
      [importId, batchId, result]
    ),
    advanceImport(tx, importId, progress => afterBatch(progress, result.counts)),
  ]);
  return result;
}
