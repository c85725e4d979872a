import { Readable } from 'node:stream';
import type ZipStream from 'zip-stream';
import type { ArchiveFile } from './archive-files';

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
