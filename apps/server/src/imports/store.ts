import type { ImportRecord, ImportUpdate, NewImport } from '@aforesaid/contract';
import { cleanText } from '@aforesaid/text';
import { transferToSuccessors } from '../conversations/adoption';
import type { Transaction } from '../db/database';
import { notFound } from '../http/errors';
import { afterUpdate, NO_PROGRESS, toImportRecord, type Progress } from './progress';

interface ImportRow extends Omit<ImportRecord, 'counts' | 'createdAt'>, Progress {
  createdAt: Date;
}

const SELECT_IMPORTS = `
  SELECT id, source, file_name AS "fileName", api_key_id AS "apiKeyId", created_at AS "createdAt",
         status, error, failures, arrived, tally,
         (SELECT count(*) FROM conversations WHERE import_id = imports.id) AS "conversationCount"
  FROM imports`;

function toRecord(row: ImportRow): ImportRecord {
  return toImportRecord({ ...row, createdAt: row.createdAt.toISOString() });
}

function toValues({ status, error, failures, arrived, tally }: Progress): unknown[] {
  return [status, error, JSON.stringify(failures), arrived, tally];
}

export async function listImports(tx: Transaction): Promise<ImportRecord[]> {
  const { rows } = await tx.query<ImportRow>(`${SELECT_IMPORTS} ORDER BY created_at DESC, id`);
  return rows.map(toRecord);
}

export async function getImport(tx: Transaction, id: string): Promise<ImportRecord> {
  const [row] = (await tx.query<ImportRow>(`${SELECT_IMPORTS} WHERE id = $1`, [id])).rows;
  if (!row) throw notFound('import');
  return toRecord(row);
}

/** Does nothing if there already is an import with this id, or one for this key. */
export async function createImport(
  tx: Transaction,
  { id, source, fileName }: NewImport,
  apiKeyId: string | null = null
): Promise<void> {
  // A key's import only grows, and is complete after every push.
  const progress: Progress = apiKeyId ? { ...NO_PROGRESS, status: 'done' } : NO_PROGRESS;
  await tx.query(
    `INSERT INTO imports
       (user_id, id, source, file_name, api_key_id, status, error, failures, arrived, tally)
     VALUES (current_subject(), $1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT DO NOTHING`,
    [id, source, cleanText(fileName), apiKeyId, ...toValues(progress)]
  );
}

export async function advanceImport(
  tx: Transaction,
  id: string,
  advance: (progress: Progress) => Progress
): Promise<void> {
  const { rows } = await tx.query<Progress>(
    'SELECT status, error, failures, arrived, tally FROM imports WHERE id = $1 FOR NO KEY UPDATE',
    [id]
  );
  if (!rows[0]) throw notFound('import');
  await tx.query(
    `UPDATE imports SET (status, error, failures, arrived, tally) = ($2, $3, $4, $5, $6)
     WHERE id = $1`,
    [id, ...toValues(advance(rows[0]))]
  );
}

export async function updateImport(
  tx: Transaction,
  id: string,
  update: ImportUpdate
): Promise<ImportRecord> {
  await advanceImport(tx, id, progress => afterUpdate(progress, update));
  if (update.status === 'failed') await transferToSuccessors(tx, id);
  return getImport(tx, id);
}

export async function deleteImport(tx: Transaction, id: string): Promise<void> {
  const { rowCount } = await tx.query('DELETE FROM imports WHERE id = $1', [id]);
  if (!rowCount) throw notFound('import');
}
