import type { ExportFile } from '@aforesaid/importers';
import {
  BlobWriter,
  ZipReader,
  type FileEntry,
  type ZipReaderConstructorOptions,
} from '@zip.js/zip.js/lib/zip-core-native.js';
import { bytesWithin, SliceReader, type SlicedBytes } from './sliced-bytes';

/** Each slice of a `File` costs a round trip to the browser's main process. */
const CHUNK_BYTES = 1024 * 1024;
const STORED = 0;

const ZIP_OPTIONS: ZipReaderConstructorOptions = {
  // The content security policy allows no worker made from a blob.
  useWebWorkers: false,
  checkCrc32: true,
  // Real exports have names that start with a slash, and no name here becomes a path on disk.
  filenameValidation: 'tolerant',
};

async function* decode(stream: ReadableStream<Uint8Array>): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  // Safari's streams aren't iterable.
  const reader = stream.getReader();
  try {
    for (let next = await reader.read(); !next.done; next = await reader.read()) {
      yield decoder.decode(next.value, { stream: true });
    }
    yield decoder.decode();
  } finally {
    await reader.cancel();
  }
}

/** A stored entry is read where it lies. A compressed one goes to a blob, which browsers page out. */
async function bytesOf(entry: FileEntry, zip: SlicedBytes): Promise<SlicedBytes> {
  if (entry.compressionMethod === STORED && !entry.encrypted) {
    // Reads the entry's header, which says where its data starts, and none of the data.
    await entry.getData(new WritableStream(), { checkOverlappingEntryOnly: true });
    const header = entry.localDirectory;
    if (header) return bytesWithin(zip, header.dataOffset, entry.compressedSize);
  }
  return entry.getData(new BlobWriter());
}

function entryFile(entry: FileEntry, zip: SlicedBytes): ExportFile {
  return {
    path: entry.filename,
    size: entry.uncompressedSize,
    storedSize: entry.compressedSize,
    readText: () => decode(entry.createReadable()),
    listZip: async () => listZip(await bytesOf(entry, zip)),
  };
}

async function listZip(zip: SlicedBytes): Promise<ExportFile[]> {
  const entries = await new ZipReader(new SliceReader(zip), ZIP_OPTIONS).getEntries();
  return entries.flatMap(entry => (entry.directory ? [] : entryFile(entry, zip)));
}

/** A `File` or `Blob`, as the importers read it. */
export function blobFile(name: string, blob: SlicedBytes): ExportFile {
  return {
    path: name,
    size: blob.size,
    storedSize: blob.size,
    readText: () => decode(new SliceReader(blob).createReadable({ chunkSize: CHUNK_BYTES })),
    listZip: () => listZip(blob),
  };
}
