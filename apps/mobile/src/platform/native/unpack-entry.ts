import { LIMITS, megabytes } from '@aforesaid/contract';
import { ExportRefusal } from '@aforesaid/importers';
import { exists, moveFile, stat, writeFile } from '@dr.pogodin/react-native-fs';
import { cancel, unzip, type ZipEntry } from 'react-native-zip-archive';

const SIZE_CHECK_MS = 200;
const LEAVES_ITS_FOLDER = /(^|[/\\])\.\.([/\\]|$)|:\\/;

export interface Zip {
  path: string;
  entries: ZipEntry[];
}

const withSlashes = (path: string): string => path.replaceAll('\\', '/');

/** Asked for one name, the library also unpacks its other spellings and all that lies under it. */
function bringsOthersAlong(zip: Zip, entry: ZipEntry): boolean {
  const prefix = `${withSlashes(entry.path)}/`;
  return zip.entries.some(
    ({ path }) => path !== entry.path && `${withSlashes(path)}/`.startsWith(prefix)
  );
}

function checkSafeToUnpack(zip: Zip, entry: ZipEntry): void {
  // An inner zip full of media may be larger than the limit, but it hardly grows when unpacked.
  if (entry.size - entry.compressedSize > LIMITS.importUnpackedBytes) {
    const limit = megabytes(LIMITS.importUnpackedBytes);
    throw new ExportRefusal(`A file in this zip unpacks to more than the ${limit} limit.`);
  }
  if (LEAVES_ITS_FOLDER.test(entry.path) || bringsOthersAlong(zip, entry)) {
    throw new Error("A zip entry's name is not safe to unpack.");
  }
}

/** Zips made on Windows may have backslashes, which the two systems unpack differently. */
async function findWritten(path: string): Promise<{ path: string; size: number }> {
  const found = (await exists(path)) ? path : withSlashes(path);
  return { path: found, size: (await stat(found)).size };
}

/**
 * The library doesn't hold an entry to the size that the zip claims for it. Cancelling stops iOS at
 * once, but Android writes on to the entry's end, so the file is also emptied at every check.
 */
function guardSize(expectedPath: string, setAside: string, claimedSize: number): () => void {
  let hasOutgrown = false;
  const check = async (): Promise<void> => {
    if (!hasOutgrown) {
      const written = await findWritten(expectedPath);
      if (written.size <= claimedSize) return;
      await cancel();
      await moveFile(written.path, setAside);
      hasOutgrown = true;
    }
    await writeFile(setAside, '');
  };
  // A check fails until the file has appeared.
  const timer = setInterval(() => void check().catch(() => undefined), SIZE_CHECK_MS);
  return () => clearInterval(timer);
}

/** Unpacks one entry into a folder of its own, and returns the file's path. */
export async function unpackEntry(zip: Zip, entry: ZipEntry, folder: string): Promise<string> {
  checkSafeToUnpack(zip, entry);

  const target = `${folder}/zip`;
  const expectedPath = `${target}/${entry.path}`;
  // On Android the file library takes any path with a colon for a URI, so the name is dropped.
  const unpacked = `${folder}/entry`;

  const stopGuard = guardSize(expectedPath, unpacked, entry.size);
  await unzip(zip.path, target, { entries: [entry.path] }).finally(stopGuard);

  const written = await findWritten(expectedPath);
  if (written.size !== entry.size)
    throw new Error("A zip entry's size is not what the zip claims.");
  await moveFile(written.path, unpacked);
  return unpacked;
}
