import {
  ApiError,
  type ArchiveApi,
  type ImportRecord,
  type ImportUpdate,
} from '@aforesaid/contract';
import type { Platform } from '../../platform/platform';
import { withRetries } from './retries';

const FORMAT_VERSION = 1;

const INTERRUPTED: ImportUpdate = {
  status: 'failed',
  error: 'Interrupted before it finished\nImport the file again. Nothing will be doubled.',
};

/** This device's unfinished imports, so that it alone ends them: another's may still be running. */
export interface ImportJournal {
  /** Runs an import and reports its ending. If that can't be done now, `settle` does it later. */
  track(importId: string, run: () => Promise<ImportUpdate>): Promise<ImportRecord>;
  /** Ends the imports that a closed app or a lost connection left open, and counts them. */
  settle(): Promise<number>;
}

export function createImportJournal(
  { storage, locks }: Pick<Platform, 'storage' | 'locks'>,
  api: ArchiveApi,
  userId: string
): ImportJournal {
  // Outside the user's own storage, since signing out can be what interrupts an import.
  // For that reason an entry holds no title or file name.
  const prefix = `open-import:${FORMAT_VERSION}:${userId}:`;

  async function settleOne(key: string): Promise<boolean> {
    const entry = (await locks.isHeld(key)) ? null : await storage.get(key);
    if (entry === null) return false;
    try {
      await api.updateImport(key.slice(prefix.length), JSON.parse(entry) as ImportUpdate);
    } catch (error) {
      const isGoneOrEnded = error instanceof ApiError && [404, 409].includes(error.status);
      if (!isGoneOrEnded) return false;
    }
    await storage.remove([key]);
    return true;
  }

  return {
    track(importId, run) {
      const key = prefix + importId;
      return locks.hold(key, async () => {
        await storage.set(key, JSON.stringify(INTERRUPTED));
        const ending = await run();
        await storage.set(key, JSON.stringify({ ...ending, failures: undefined }));
        const record = await withRetries(() => api.updateImport(importId, ending));
        await storage.remove([key]);
        return record;
      });
    },

    async settle() {
      const keys = (await storage.keys()).filter(key => key.startsWith(prefix));
      return (await Promise.all(keys.map(settleOne))).filter(Boolean).length;
    },
  };
}
