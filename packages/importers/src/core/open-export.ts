import type { ExportFile } from '../export-file';
import { ExportRefusal } from '../export-plan';
import { CUT_SHORT, DAMAGED, DamagedExport } from './damage';
import { readStart } from './files';
import type { OpenedExport } from './importer';
import { paced, type Pace } from './pace';

/** Bounds the time and memory that an adapter spends between two calls of `pace`. */
const MAX_CHUNK_LENGTH = 256 * 1024;
const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06'];
const MAC_METADATA = /(^|\/)(__MACOSX\/|\._)/;
const UNREADABLE =
  "The file couldn't be read. It may be damaged or locked with a password, " +
  'or this device may be out of space.';

function asDamage(cause: unknown, advice: string): Error {
  return cause instanceof ExportRefusal || cause instanceof DamagedExport
    ? cause
    : new DamagedExport(advice, { cause });
}

/** The limits are checked against the sizes that a zip declares, so an entry may not exceed its own. */
async function* readBoundedChunks(file: ExportFile): AsyncGenerator<string> {
  let totalLength = 0;
  try {
    for await (const chunk of file.readText()) {
      totalLength += chunk.length;
      if (totalLength > file.size) throw new DamagedExport(DAMAGED);
      for (let start = 0; start < chunk.length; start += MAX_CHUNK_LENGTH) {
        yield chunk.slice(start, start + MAX_CHUNK_LENGTH);
      }
    }
  } catch (cause) {
    throw asDamage(cause, UNREADABLE);
  }
}

async function listEntries(zip: ExportFile, pace: Pace): Promise<ExportFile[]> {
  const entries = await zip.listZip().catch((cause: unknown) => {
    throw asDamage(cause, CUT_SHORT);
  });
  await pace();
  return entries.map(entry => wrapFile(entry, pace)).filter(({ path }) => !MAC_METADATA.test(path));
}

/** Adds pacing and cancellation to `file`, and maps its platform's errors to `DamagedExport`. */
function wrapFile(file: ExportFile, pace: Pace): ExportFile {
  let entries: Promise<ExportFile[]> | undefined;
  return {
    path: file.path.replaceAll('\\', '/'),
    size: file.size,
    storedSize: file.storedSize,
    readText: () => paced(readBoundedChunks(file), pace),
    listZip: () => (entries ??= listEntries(file, pace)),
  };
}

/** A zip is known by its first bytes: browsers save exports as `.dms` and `.dat` too. */
export async function openExport(picked: ExportFile, pace: Pace): Promise<OpenedExport> {
  const file = wrapFile(picked, pace);
  const start = await readStart(file, 4);
  if (start === '') throw new DamagedExport('The file is empty. Download it again.');
  const isZip = ZIP_SIGNATURES.includes(start);
  return { isZip, files: isZip ? await file.listZip() : [file], pace };
}
