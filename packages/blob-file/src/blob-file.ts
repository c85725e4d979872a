import type { ExportFile } from '@aforesaid/importers';
import {
  BlobWriter,
  configure,
  ZipReader,
  type FileEntry,
  type ZipReaderConstructorOptions,
} from '@zip.js/zip.js/lib/zip-core-native.js';
import { bytesWithin, SliceReader, type SlicedBytes } from './sliced-bytes';

const SLICE_BYTES = 2 * 1024 * 1024;
/** One character outside Latin-1 doubles the size of its whole string, so short ones are faster. */
const DECODED_CHUNK_BYTES = 64 * 1024;
/** A read that stops early terminates its worker, which would be costly for many small entries. */
const MIN_WORKER_ENTRY_BYTES = 2 * 1024 * 1024;
/** A worker waits for the main thread after each chunk, so it needs large ones to stay busy. */
const WORKER_CHUNK_BYTES = 1024 * 1024;
const STORED = 0;

const ZIP_OPTIONS: ZipReaderConstructorOptions = {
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
      for (let start = 0; start < next.value.length; start += DECODED_CHUNK_BYTES) {
        const bytes = next.value.subarray(start, start + DECODED_CHUNK_BYTES);
        yield decoder.decode(bytes, { stream: true });
      }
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
  const useWebWorkers = entry.uncompressedSize >= MIN_WORKER_ENTRY_BYTES;
  return {
    path: entry.filename,
    size: entry.uncompressedSize,
    storedSize: entry.compressedSize,
    readText: () => decode(entry.createReadable({ useWebWorkers })),
    listZip: async () => listZip(await bytesOf(entry, zip)),
  };
}

async function listZip(zip: SlicedBytes): Promise<ExportFile[]> {
  const entries = await new ZipReader(new SliceReader(zip), ZIP_OPTIONS).getEntries();
  return entries.flatMap(entry => (entry.directory ? [] : entryFile(entry, zip)));
}

/** In a browser, call this first. `workerUrl` serves zip.js's `zip-web-worker-native.js`. */
export function configureZipWorkers(workerUrl: string): void {
  configure({ workerURI: workerUrl, chunkSize: WORKER_CHUNK_BYTES });
}

/** A `File` or `Blob`, as the importers read it. */
export function blobFile(name: string, blob: SlicedBytes): ExportFile {
  return {
    path: name,
    size: blob.size,
    storedSize: blob.size,
    readText: () => decode(new SliceReader(blob).createReadable({ chunkSize: SLICE_BYTES })),
    listZip: () => listZip(blob),
  };
}
