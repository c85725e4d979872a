import { LIMITS, megabytes } from '@aforesaid/contract';
import { ExportRefusal, type ExportFile } from '@aforesaid/importers';
import { read, stat } from '@dr.pogodin/react-native-fs';
import { listContents, type ZipEntry } from 'react-native-zip-archive';
import { v4 as uuid } from 'uuid';
import { unpackEntry, type Zip } from './unpack-entry';
import { decodeUtf8 } from './utf8';

/** Small enough to parse between two frames. */
const CHUNK_BYTES = 64 * 1024;

// Hermes has it, though React Native's types don't say so.
declare function atob(base64: string): string;

type FileMetadata = Pick<ExportFile, 'path' | 'size' | 'storedSize'>;

/** Writes `entry` to disk and returns its path. */
type Unpacker = (zip: Zip, entry: ZipEntry) => Promise<string>;

/**
 * The library's own 'utf8' would spoil every character that two chunks share. Reading stops at the
 * known size because a read at the end of a file fails on Android.
 */
async function* readBytes(location: string, size: number): AsyncIterable<string> {
  for (let position = 0; position < size;) {
    const bytes = atob(await read(location, CHUNK_BYTES, position, 'base64'));
    if (bytes === '') throw new Error('The file ended early.');
    position += bytes.length;
    yield bytes;
  }
}

/** `maxBytes` bounds the total size of all unpacked entries, those of inner zips included. */
function createUnpacker(outputDirectory: string, maxBytes: number): Unpacker {
  let totalBytes = 0;
  return async (zip, entry) => {
    totalBytes += entry.size;
    if (totalBytes > maxBytes) {
      const limit = megabytes(LIMITS.importUnpackedBytes);
      throw new ExportRefusal(`This zip unpacks to more than the ${limit} limit`);
    }
    return unpackEntry(zip, entry, `${outputDirectory}/${uuid()}`);
  };
}

function createExportFile(
  metadata: FileMetadata,
  getDiskPath: () => Promise<string>,
  unpack: Unpacker
): ExportFile {
  return {
    ...metadata,
    async *readText() {
      yield* decodeUtf8(readBytes(await getDiskPath(), metadata.size));
    },
    async listZip() {
      const path = await getDiskPath();
      const zip = { path, entries: await listContents(path) };
      const fileEntries = zip.entries.filter(entry => !entry.isDirectory);
      return fileEntries.map(entry => createEntryFile(zip, entry, unpack));
    },
  };
}

/** An entry is unpacked on its first read, so media and account files never are. */
function createEntryFile(zip: Zip, entry: ZipEntry, unpack: Unpacker): ExportFile {
  let diskPath: Promise<string> | undefined;
  return createExportFile(
    { path: entry.path, size: entry.size, storedSize: entry.compressedSize },
    () => (diskPath ??= unpack(zip, entry)),
    unpack
  );
}

/** Opens the file at `diskPath` for the importers. Zip entries unpack under `outputDirectory`. */
export async function openDiskFile(
  fileName: string,
  diskPath: string,
  outputDirectory: string
): Promise<ExportFile> {
  const { size } = await stat(diskPath);
  // Inner zips are mostly media, which unpacks to about the outer file's size and is not counted.
  const unpack = createUnpacker(outputDirectory, size + LIMITS.importUnpackedBytes);
  return createExportFile({ path: fileName, size, storedSize: size }, async () => diskPath, unpack);
}
