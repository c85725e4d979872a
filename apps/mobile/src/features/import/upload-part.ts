import {
  ApiError,
  LIMITS,
  type ArchiveApi,
  type ConversationInput,
  type ImportFailure,
} from '@aforesaid/contract';
import { failure, IMPORT_BATCHES, inBatches, type ExportPart } from '@aforesaid/importers';
import { v4 as uuid } from 'uuid';
import { describeError } from '../../lib/describe-error';
import { omitUnchanged } from './omit-unchanged';
import { isPassing, withRetries } from './retries';

const BATCHES_IN_FLIGHT = 3;
/** Past this many lost batches in a row, trying each of the rest would only waste minutes. */
const LOST_IN_A_ROW = 6;

/** What the device knows about an import so far. The server keeps the other counts. */
export interface Tally {
  read: number;
  /** Blank or unchanged, and so not uploaded. */
  skipped: number;
  failures: ImportFailure[];
}

interface Upload {
  api: ArchiveApi;
  importId: string;
  /** Updated in place, so that it is right however the upload ends. */
  tally: Tally;
  signal?: AbortSignal;
  onProgress(): void;
}

/** Reads and uploads one part. Reading waits for a free slot, which bounds memory. */
export async function uploadPart(part: ExportPart, upload: Upload): Promise<void> {
  const { api, importId, tally, signal, onProgress } = upload;
  const inFlight = new Set<Promise<void>>();
  let lostInARow = 0;
  let fatal: unknown;

  function listFailure(title: string | null | undefined, reason: string): void {
    if (tally.failures.length === LIMITS.importFailuresListed) return;
    tally.failures.push({ title: failure(title ?? '', reason).title, reason });
  }

  async function send(
    conversations: ConversationInput[],
    conversationsJson: string
  ): Promise<void> {
    const batch = { batchId: uuid(), conversationsJson };
    try {
      const result = await withRetries(() => api.uploadBatch(importId, batch), signal);
      for (const { index, reason } of result.failures)
        listFailure(conversations[index]?.title, reason);
      lostInARow = 0;
    } catch (error) {
      for (const { title } of conversations) listFailure(title, describeError(error));
      if (!sparesOtherBatches(error) || ++lostInARow >= LOST_IN_A_ROW) fatal ??= error;
    }
  }

  /** Reports once per batch's worth, so that a run of unchanged conversations renders rarely. */
  function countUnchanged(delta: number): void {
    tally.skipped += delta;
    tally.read += delta;
    if (tally.skipped % LIMITS.batchConversations === 0 || tally.read === part.total) onProgress();
  }

  const outcomes = omitUnchanged(part, {
    listStoredHashes: () => withRetries(() => api.listContentHashes(part.source), signal),
    onOmittedCountChange: countUnchanged,
  });
  try {
    for await (const step of inBatches(outcomes, IMPORT_BATCHES)) {
      if (inFlight.size === BATCHES_IN_FLIGHT) await Promise.race(inFlight);
      if (fatal || signal?.aborted) break;

      if (step.type === 'blank') tally.skipped += 1;
      else if (step.type === 'failed') listFailure(step.title, step.reason);
      else {
        const sending: Promise<void> = send(step.conversations, step.conversationsJson).finally(
          () => inFlight.delete(sending)
        );
        inFlight.add(sending);
      }
      tally.read += step.type === 'batch' ? step.conversations.length : 1;
      onProgress();
    }
  } finally {
    await Promise.all(inFlight);
  }
  if (fatal) throw fatal;
}

/** False when the session has ended or the import was deleted: no later batch could succeed. */
function sparesOtherBatches(error: unknown): boolean {
  return isPassing(error) || (error instanceof ApiError && [413, 422].includes(error.status));
}
