import {
  UnreachableError,
  type ArchiveApi,
  type ImportRecord,
  type ImportUpdate,
  type Source,
} from '@aforesaid/contract';
import {
  ExportRefusal,
  planImport,
  type ExportFile,
  type ExportOwner,
  type ExportPart,
} from '@aforesaid/importers';
import { v4 as uuid } from 'uuid';
import { describeError } from '../../lib/describe-error';
import type { ImportJournal } from './import-journal';
import { withRetries } from './retries';
import { uploadPart, type Tally } from './upload-part';

export type ExportSource = Exclude<Source, 'local'>;
/** What the user says a file is: an assistant's export, or one of our own downloads. */
export type FileKind = ExportSource | 'aforesaid';

export interface Progress {
  parsed: number;
  total: number;
}

export interface ImportRequest {
  api: ArchiveApi;
  journal: ImportJournal;
  kind: FileKind;
  file: ExportFile;
  signal?: AbortSignal;
  onProgress?(progress: Progress): void;
  /** Asked when the file holds several people's chats. Nobody chosen cancels the import. */
  chooseOwner?(owners: ExportOwner[]): Promise<ExportOwner | null>;
}

export interface ImportResult {
  /** One per part that was started. Only a restored archive has several. */
  records: ImportRecord[];
  /** Why it stopped early. A second line, if any, says what to do. */
  error: string | null;
  warning?: string;
}

const CANCELLED = 'You cancelled this import';

/** Takes one file from the counting pass to its last batch. It never rejects. */
export async function runImport(request: ImportRequest): Promise<ImportResult> {
  const { kind, onProgress } = request;
  const records: ImportRecord[] = [];
  let parts: ExportPart[] = [];

  const report = (read: number): void =>
    onProgress?.({ parsed: totalOf(parts.slice(0, records.length)) + read, total: totalOf(parts) });

  try {
    if (kind === 'aforesaid') {
      parts = await planParts(request);
      for (const part of parts) {
        const record = await importPart(request, part.source, async () => part, report);
        records.push(record);
        if (record.status === 'failed') break;
      }
    } else {
      // Planned inside the import, so that a refused file is listed as failed.
      const openPart = async (): Promise<ExportPart | undefined> => {
        parts = await planParts(request);
        return parts[0];
      };
      records.push(await importPart(request, kind, openPart, report));
    }
    const warning = parts.find(part => part.warning)?.warning;
    return { records, error: records.at(-1)?.error ?? null, warning };
  } catch (error) {
    return { records, error: explain(error, request) };
  }
}

async function planParts({
  kind,
  file,
  signal,
  chooseOwner,
}: ImportRequest): Promise<ExportPart[]> {
  const plan = await planImport(kind, file, { signal });
  if (plan.type === 'ready') return plan.parts;
  const owner = await chooseOwner?.(plan.owners);
  return owner ? [owner.part] : [];
}

function importPart(
  request: ImportRequest,
  source: Source,
  openPart: () => Promise<ExportPart | undefined>,
  report: (read: number) => void
): Promise<ImportRecord> {
  const { api, journal, file, signal } = request;
  const importId = uuid();
  const tally: Tally = { read: 0, skipped: 0, failures: [] };

  const ending = (error: string | null, read: number): ImportUpdate => ({
    status: error === null ? 'done' : 'failed',
    error,
    tally: { read, skipped: tally.skipped },
    failures: tally.failures,
  });

  return journal.track(importId, async () => {
    await withRetries(
      () => api.createImport({ id: importId, source, fileName: file.path }),
      signal
    );
    let part: ExportPart | undefined;
    try {
      part = await openPart();
      if (!part) return ending(CANCELLED, 0);
      report(0);
      await withRetries(() => api.updateImport(importId, { status: 'uploading' }), signal);
      await uploadPart(part, {
        api,
        importId,
        tally,
        signal,
        onProgress: () => report(tally.read),
      });
      const wasCutShort = signal?.aborted && tally.read < part.total;
      return ending(wasCutShort ? CANCELLED : null, tally.read);
    } catch (error) {
      // What a fault kept us from reaching counts as failed; what the user cancelled doesn't.
      return ending(explain(error, request), signal?.aborted ? tally.read : (part?.total ?? 0));
    }
  });
}

function totalOf(parts: ExportPart[]): number {
  return parts.reduce((sum, part) => sum + part.total, 0);
}

function explain(error: unknown, { signal }: ImportRequest): string {
  if (signal?.aborted) return CANCELLED;
  if (error instanceof ExportRefusal)
    return [error.message, error.advice].filter(Boolean).join('\n');
  if (error instanceof UnreachableError) {
    return 'The connection was lost\nImport the file again when it is back. Nothing will be doubled.';
  }
  return describeError(error);
}
