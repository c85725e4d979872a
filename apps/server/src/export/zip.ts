import { Readable, type TransformCallback } from 'node:stream';
import ZipStream from 'zip-stream';
import type { ArchiveFile } from './archive-files';

const CHUNKS_PER_BLOCK = 1000;

/**
 * zip-stream writes the central directory synchronously, as about 20 Buffers per entry. Queued,
 * they take over 20 times the directory's size, so this concatenates them as they are written.
 */
export class CoalescingZipStream extends ZipStream {
  private isCoalescing = false;
  private readonly chunks: Buffer[] = [];
  private readonly blocks: Buffer[] = [];

  override finalize(): void {
    // Waits for earlier writes, because the directory would otherwise be queued behind them.
    this.write(Buffer.alloc(0), error => {
      if (error) return;
      this.isCoalescing = true;
      super.finalize();
    });
  }

  override _transform(chunk: Buffer, _encoding: string, callback: TransformCallback): void {
    if (!this.isCoalescing) return callback(null, chunk);
    this.chunks.push(chunk);
    if (this.chunks.length === CHUNKS_PER_BLOCK) {
      this.blocks.push(Buffer.concat(this.chunks.splice(0)));
    }
    callback();
  }

  override _flush(callback: TransformCallback): void {
    callback(null, Buffer.concat([...this.blocks, ...this.chunks]));
  }
}

function addFile(zip: ZipStream, { path, modifiedAt, content }: ArchiveFile): Promise<void> {
  return new Promise((resolve, reject) => {
    const source =
      typeof content === 'string'
        ? content
        : Readable.from(content, { objectMode: false }).once('error', reject);
    // An entry never calls back once the zip has been destroyed.
    zip.once('close', resolve);
    zip.entry(source, { name: path, date: modifiedAt, mode: 0o644 }, error => {
      zip.removeListener('close', resolve);
      if (error) reject(error);
      else resolve();
    });
  });
}

/** Takes files only as fast as the zip is read, and stops early if it is destroyed. */
export async function fillZip(zip: ZipStream, files: AsyncIterable<ArchiveFile>): Promise<void> {
  for await (const file of files) {
    if (!zip.destroyed) await addFile(zip, file);
    if (zip.destroyed) return;
  }
  zip.finalize();
}
