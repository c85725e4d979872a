import { useState, useSyncExternalStore } from 'react';
import { useIsOnline } from '../../api/session-provider';
import { useArchiveChanged } from '../../api/use-archive-changed';
import type { PickedFile } from '../../platform/platform';
import { useServices } from '../../services';
import { useToast } from '../../ui';
import { isRunning, type ImportJob } from './import-jobs';
import { useImportJobs } from './import-provider';
import type { FileKind } from './run-import';

export interface ImportControls {
  job: ImportJob | undefined;
  canStart: boolean;
  /** Lasts seconds on Android, which copies a picked file before it hands it over. */
  isPicking: boolean;
  /** Imports a dropped file, or else opens the picker. */
  start(dropped?: PickedFile): Promise<void>;
  cancel(): void;
  dismiss(): void;
}

export function useImportJob(kind: FileKind): ImportControls {
  const { platform } = useServices();
  const jobs = useImportJobs();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const archiveChanged = useArchiveChanged();
  const job = useSyncExternalStore(jobs.subscribe, () => jobs.get(kind));
  const [isPicking, setIsPicking] = useState(false);

  async function pick(): Promise<PickedFile | null> {
    setIsPicking(true);
    try {
      return await platform.files.pick();
    } catch {
      showToast({
        message:
          "Couldn't open that file. Check that it has finished downloading and that this device has room for it.",
      });
      return null;
    } finally {
      setIsPicking(false);
    }
  }

  return {
    job,
    isPicking,
    canStart: isOnline && !isPicking && !isRunning(job),
    async start(dropped) {
      const picked = dropped ?? (await pick());
      if (picked) await jobs.start(kind, picked).finally(archiveChanged);
    },
    cancel: () => jobs.cancel(kind),
    dismiss: () => jobs.dismiss(kind),
  };
}
