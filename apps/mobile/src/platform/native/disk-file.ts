import type { ExportFile } from '@aforesaid/importers';
import { read, stat } from '@dr.pogodin/react-native-fs';
import { listContents, type ZipEntry } from 'react-native-zip-archive';
import { v4 as uuid } from 'uuid';
import { unpackEntry, type Zip } from './unpack-entry';
import { decodeUtf8 } from './utf8';

/** Small enough to parse between two frames. */
const CHUNK_BYTES = 64 * 1024;

// Hermes has it, though React Native's types don't say so.
declare function atob(base64: string): string;

type FileFacts = Pick<ExportFile, 'path' | 'size' | 'storedSize'>;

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

function exportFile(
  facts: FileFacts,
  locate: () => Promise<string>,
  workFolder: string
): ExportFile {
  return {
    ...facts,
    async *readText() {
      yield* decodeUtf8(readBytes(await locate(), facts.size));
    },
    async listZip() {
      const path = await locate();
      const zip = { path, entries: await listContents(path) };
      const files = zip.entries.filter(entry => !entry.isDirectory);
      return files.map(entry => entryFile(zip, entry, workFolder));
    },
  };
}

/** An entry is unpacked when it is first read, so pictures and account files never are. */
function entryFile(zip: Zip, entry: ZipEntry, workFolder: string): ExportFile {
  let location: Promise<string> | undefined;
  return exportFile(
    { path: entry.path, size: entry.size, storedSize: entry.compressedSize },
    () => (location ??= unpackEntry(zip, entry, `${workFolder}/${uuid()}`)),
    workFolder
  );
}

/** The file at `location`, for the importers. Whatever it unpacks goes under `workFolder`. */
export async function diskFile(
  name: string,
  location: string,
  workFolder: string
): Promise<ExportFile> {
  const { size } = await stat(location);
  return exportFile({ path: name, size, storedSize: size }, async () => location, workFolder);
}
