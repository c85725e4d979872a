import type { ImportCounts, ImportRecord, ImportUpdate } from '@aforesaid/contract';
import { cleanText } from '@aforesaid/text';
import { shorten } from '../conversations/copy';

/** The part of an import that changes while it runs. */
export interface Progress extends Pick<ImportRecord, 'status' | 'error' | 'failures'> {
  /** What became of the conversations that arrived. */
  arrived: ImportCounts;
  tally: NonNullable<ImportUpdate['tally']>;
}

export const NO_PROGRESS: Progress = {
  status: 'parsing',
  error: null,
  failures: [],
  arrived: { new: 0, updated: 0, skipped: 0, failed: 0 },
  tally: { read: 0, skipped: 0 },
};

const isOver = ({ status }: Pick<Progress, 'status'>): boolean =>
  status === 'done' || status === 'failed';

const cleanNote = (text: string): string => shorten(cleanText(text), 500);

export function afterBatch(progress: Progress, counts: ImportCounts): Progress {
  const { arrived } = progress;
  return {
    ...progress,
    status: isOver(progress) ? progress.status : 'uploading',
    arrived: {
      new: arrived.new + counts.new,
      updated: arrived.updated + counts.updated,
      skipped: arrived.skipped + counts.skipped,
      failed: arrived.failed + counts.failed,
    },
  };
}

export function afterUpdate(progress: Progress, update: ImportUpdate): Progress {
  // A report that was delayed on its way must not reopen the import.
  if (isOver(progress) && !isOver(update)) return progress;
  const error = update.error === undefined ? progress.error : update.error;
  const failures = update.failures?.map(({ title, reason }) => ({
    title: cleanNote(title),
    reason: cleanNote(reason),
  }));
  return {
    ...progress,
    status: update.status,
    error: error && update.status === 'failed' ? cleanText(error) : null,
    failures: failures ?? progress.failures,
    tally: update.tally ?? progress.tally,
  };
}

/** Adds what never arrived: what the device skipped, and the rest as failed. */
export function toImportRecord(row: Omit<ImportRecord, 'counts'> & Progress): ImportRecord {
  const { arrived, tally, ...record } = row;
  const skipped = arrived.skipped + tally.skipped;
  const unstored = tally.read - arrived.new - arrived.updated - skipped;
  return { ...record, counts: { ...arrived, skipped, failed: Math.max(arrived.failed, unstored) } };
}
