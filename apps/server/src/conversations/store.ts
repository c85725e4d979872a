import { hashConversation, type Source, type StoreOutcome } from '@aforesaid/contract';
import { v7 as newId } from 'uuid';
import type { Transaction } from '../db/database';
import { adoptConversations } from './adoption';
import type { Copy } from './copy';
import { lockGeminiBatch } from './gemini-locks';
import { lockNames } from './lock-names';
import { planChanges } from './plan';
import { findOverlapping } from './prompt-times';
import { readConversations, type Stored } from './read';
import { deleteConversations, writeConversations, type Destination } from './write';

export interface StoreResult {
  externalId: string;
  /** Null if the archive holds no such conversation, as for an empty one. */
  id: string | null;
  status: StoreOutcome;
}

/** As much of a stored conversation as tells whether a copy is unchanged. */
interface Known {
  id: string;
  externalId: string;
  contentHash: string;
}

/**
 * Locks the external ids of `copies` and returns the stored ones. Unchanged rows are locked too,
 * because adoption updates them, and every writer must lock rows before search segments.
 */
async function lockConversations(
  tx: Transaction,
  source: Source,
  copies: Copy[]
): Promise<Known[]> {
  const externalIds = copies.map(({ externalId }) => externalId);
  if (source === 'gemini') await lockGeminiBatch(tx, copies);
  const [, known] = await Promise.all([
    lockNames(
      tx,
      externalIds.map(id => `${source} ${id}`)
    ),
    tx.query<Known>(
      `SELECT id, external_id AS "externalId", content_hash AS "contentHash"
       FROM conversations WHERE source = $1 AND external_id = ANY ($2) FOR UPDATE`,
      [source, externalIds]
    ),
  ]);
  return known.rows;
}

/**
 * The lock keeps a conversation that is being deleted from coming back through a merge. Concurrent
 * Gemini batches can overlap the same conversations, so they lock them in one order.
 */
async function readForUpdate(tx: Transaction, ids: string[]): Promise<Stored[]> {
  if (ids.length === 0) return [];
  await tx.query('SELECT FROM conversations WHERE id = ANY ($1) ORDER BY id FOR UPDATE', [ids]);
  return readConversations(tx, ids);
}

/** Leaves out the copies whose hash is stored. An id that comes twice needs both to be. */
function withoutUnchanged(copies: Copy[], known: Known[]): Copy[] {
  const hashes = new Map(known.map(({ externalId, contentHash }) => [externalId, contentHash]));
  const isChanged = (copy: Copy): boolean =>
    !hashes.has(copy.externalId) || hashes.get(copy.externalId) !== hashConversation(copy);
  const changed = new Set(copies.filter(isChanged).map(({ externalId }) => externalId));
  return copies.filter(({ externalId }) => changed.has(externalId));
}

/** Deduplicates, merges and writes `copies`. Imports and pushes both use it. */
export async function storeCopies(
  tx: Transaction,
  copies: Copy[],
  to: Destination
): Promise<StoreResult[]> {
  const { source } = to;
  const known = await lockConversations(tx, source, copies);
  const ids = new Map(known.map(({ externalId, id }) => [externalId, id]));
  const changed = withoutUnchanged(copies, known);
  const stored = await readForUpdate(tx, [
    ...changed.flatMap(({ externalId }) => ids.get(externalId) ?? []),
    ...(source === 'gemini' ? await findOverlapping(tx, changed) : []),
  ]);
  const held = new Map(stored.map(conversation => [conversation.externalId, conversation]));

  const plan = planChanges(stored, changed, { source, now: new Date().toISOString() });
  const rows = plan.writes.map(({ conversation, cause, firstKnownAs }) => ({
    ...conversation,
    id: held.get(conversation.externalId)?.id ?? newId(),
    importId: held.get(firstKnownAs)?.importId ?? to.importId,
    contentHash: hashConversation(cause),
  }));
  for (const { externalId, id } of rows) ids.set(externalId, id);
  const removed = plan.removals.flatMap(externalId => held.get(externalId)?.id ?? []);

  await writeConversations(tx, rows, to);
  await deleteConversations(tx, removed);
  const existingIds = [...known, ...stored].map(({ id }) => id);
  const inheritedIds = rows.filter(row => row.importId !== to.importId).map(({ id }) => id);
  await adoptConversations(tx, [...existingIds, ...inheritedIds], to.importId);

  return copies.map(copy => ({
    externalId: copy.externalId,
    id: ids.get(copy.externalId) ?? null,
    status: plan.outcomes.get(copy) ?? 'skipped',
  }));
}
