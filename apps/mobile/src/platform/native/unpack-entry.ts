import { exists, moveFile, stat, writeFile } from '@dr.pogodin/react-native-fs';
import { cancel, unzip, type ZipEntry } from 'react-native-zip-archive';

const SIZE_CHECK_MS = 200;
const PATH_TRAVERSAL = /(^|[/\\])\.\.([/\\]|$)|:\\/;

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

/** Unpacks `entry` into `outputDirectory`, which must be unused, and returns the file's path. */
export async function unpackEntry(
  zip: Zip,
  entry: ZipEntry,
  outputDirectory: string
): Promise<string> {
  if (PATH_TRAVERSAL.test(entry.path) || bringsOthersAlong(zip, entry)) {
    throw new Error('entry.path is not safe: it leaves outputDirectory or matches other entries.');
  }

  const unzipDirectory = `${outputDirectory}/zip`;
  const expectedPath = `${unzipDirectory}/${entry.path}`;
  // On Android the file library parses a path with a colon as a URI, so entry.path is not kept.
  const outputPath = `${outputDirectory}/entry`;

  const stopSizeGuard = guardSize(expectedPath, outputPath, entry.size);
  await unzip(zip.path, unzipDirectory, { entries: [entry.path] }).finally(stopSizeGuard);

  const written = await findWritten(expectedPath);
  if (written.size !== entry.size) {
    throw new Error(`Unpacked ${written.size} bytes, but entry.size is ${entry.size}.`);
  }
  await moveFile(written.path, outputPath);
  return outputPath;
}
