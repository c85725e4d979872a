import type { FileHandle } from 'node:fs/promises';
import { open } from 'node:fs/promises';
import { basename } from 'node:path';
import { blobFile } from '@aforesaid/blob-file';
import type { ExportFile } from '@aforesaid/importers';

async function readRange(handle: FileHandle, start: number, end: number): Promise<ArrayBuffer> {
  const bytes = new Uint8Array(end - start);
  const { bytesRead } = await handle.read(bytes, 0, bytes.length, start);
  return bytesRead === bytes.length ? bytes.buffer : bytes.buffer.slice(0, bytesRead);
}

/** Lends a file on disk to `work`. Not `openAsBlob`: Node 20's misreads files past 4 GB. */
export async function withDiskFile<T>(
  path: string,
  work: (file: ExportFile) => Promise<T>
): Promise<T> {
  const handle = await open(path);
  try {
    const file = blobFile(basename(path), {
      size: (await handle.stat()).size,
      slice: (start, end) => ({ arrayBuffer: () => readRange(handle, start, end) }),
    });
    return await work(file);
  } finally {
    await handle.close();
  }
}
