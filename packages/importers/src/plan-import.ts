import {
  checkCount,
  checkSize,
  createPace,
  DamagedExport,
  paced,
  type Importer,
  type OpenedExport,
  type Pace,
} from './core';
import { openExport } from './core/open-export';
import type { ExportFile } from './export-file';
import { ExportRefusal, type ExportPart, type ExportPlan, type ReadOutcome } from './export-plan';
import { IMPORTERS, type ImporterId } from './registry';

export interface PlanOptions {
  /** Cancels the counting pass, and later the reading of its parts, with an `AbortError`. */
  signal?: AbortSignal;
}

function wrongFile(importer: Importer, advice: string | undefined): ExportRefusal {
  return new ExportRefusal(`This doesn't look like ${importer.exportName}`, advice);
}

/** The file was whole when it was counted, so damage now means that it was changed or removed. */
async function* readPart(part: ExportPart, pace: Pace): AsyncGenerator<ReadOutcome> {
  try {
    yield* paced(part.read(), pace);
  } catch (error) {
    if (!(error instanceof DamagedExport)) throw error;
    throw new ExportRefusal(
      "The file couldn't be read to its end",
      'Check that it is still there, and import it again.'
    );
  }
}

async function recognises(importer: Importer, opened: OpenedExport): Promise<boolean> {
  try {
    return (await importer.locate(opened)).length > 0;
  } catch (error) {
    if (error instanceof DamagedExport || error instanceof ExportRefusal) return false;
    throw error;
  }
}

async function adviceFor(chosen: Importer, opened: OpenedExport): Promise<string | undefined> {
  for (const other of Object.values(IMPORTERS)) {
    if (other !== chosen && (await recognises(other, opened))) {
      return `It looks like ${other.exportName}. ${other.whereToImport}`;
    }
  }
  return chosen.advise?.(opened);
}

async function planWith(importer: Importer, file: ExportFile, pace: Pace): Promise<ExportPlan> {
  const opened = await openExport(file, pace);
  if (!importer.unlimited && !opened.isZip) checkSize(opened.files);
  const files = await importer.locate(opened);
  if (files.length === 0) throw wrongFile(importer, await adviceFor(importer, opened));
  if (!importer.unlimited) checkSize(files);

  const plan = await importer.plan(files, opened);
  const admit = (part: ExportPart): ExportPart => {
    if (!importer.unlimited) checkCount(part.total);
    return { ...part, read: () => readPart(part, pace) };
  };
  return plan.type === 'ready'
    ? { ...plan, parts: plan.parts.map(admit) }
    : { ...plan, owners: plan.owners.map(owner => ({ ...owner, part: admit(owner.part) })) };
}

/**
 * The quick counting pass. It reads the conversation data through once, so a file that is wrong,
 * damaged or past a limit is turned down with `ExportRefusal` before anything is uploaded.
 */
export async function planImport(
  importerId: ImporterId,
  file: ExportFile,
  { signal }: PlanOptions = {}
): Promise<ExportPlan> {
  const importer = IMPORTERS[importerId];
  try {
    return await planWith(importer, file, createPace(signal));
  } catch (error) {
    throw error instanceof DamagedExport ? wrongFile(importer, error.message) : error;
  }
}
