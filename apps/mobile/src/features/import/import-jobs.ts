import { UnreachableError, type ArchiveApi } from '@aforesaid/contract';
import type { ExportOwner } from '@aforesaid/importers';
import type { PickedFile, Unsubscribe } from '../../platform/platform';
import type { ImportJournal } from './import-journal';
import type { FileKind, ImportRequest, ImportResult, Progress } from './run-import';

export type ImportJob =
  | { stage: 'counting' }
  | { stage: 'choosing'; owners: ExportOwner[]; choose(owner: ExportOwner | null): void }
  | { stage: 'uploading'; progress: Progress }
  | { stage: 'cancelling' }
  | { stage: 'ended'; result: ImportResult };

/** The imports under way on this device, one for each kind of file. */
export interface ImportJobs {
  get(kind: FileKind): ImportJob | undefined;
  subscribe(listener: () => void): Unsubscribe;
  start(kind: FileKind, picked: PickedFile): Promise<void>;
  cancel(kind: FileKind): void;
  cancelAll(): void;
  /** Clears an ended job's summary. */
  dismiss(kind: FileKind): void;
}

export type RunningJob = Exclude<ImportJob, { stage: 'ended' }>;

export function isRunning(job: ImportJob | undefined): job is RunningJob {
  return job !== undefined && job.stage !== 'ended';
}

export function createImportJobs(api: ArchiveApi, journal: ImportJournal): ImportJobs {
  const jobs: Partial<Record<FileKind, ImportJob>> = {};
  const running = new Map<FileKind, AbortController>();
  const listeners = new Set<() => void>();

  function set(kind: FileKind, job: ImportJob | undefined): void {
    jobs[kind] = job;
    listeners.forEach(listener => listener());
  }

  function cancel(kind: FileKind): void {
    const job = jobs[kind];
    if (!isRunning(job)) return;
    running.get(kind)?.abort();
    if (job.stage === 'choosing') job.choose(null);
    set(kind, { stage: 'cancelling' });
  }

  async function start(kind: FileKind, { file, release }: PickedFile): Promise<void> {
    if (running.has(kind)) return release();
    const controller = new AbortController();
    const { signal } = controller;
    running.set(kind, controller);
    set(kind, { stage: 'counting' });

    const result = await loadAndRun({
      api,
      journal,
      kind,
      file,
      signal,
      onProgress(progress) {
        if (!signal.aborted) set(kind, { stage: 'uploading', progress });
      },
      chooseOwner: owners =>
        new Promise(choose => set(kind, { stage: 'choosing', owners, choose })),
    });
    running.delete(kind);
    set(kind, { stage: 'ended', result });
    return release();
  }

  return {
    get: kind => jobs[kind],
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    start,
    cancel,
    cancelAll: () => [...running.keys()].forEach(cancel),
    dismiss: kind => set(kind, undefined),
  };
}

/** The importers are too large to belong in the first screen's download. */
function loadAndRun(request: ImportRequest): Promise<ImportResult> {
  return import('./run-import').then(
    ({ runImport }) => runImport(request),
    () => ({ records: [], error: new UnreachableError().message })
  );
}
