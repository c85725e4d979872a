import { finished, type Writable } from 'node:stream';
import { ReadableStream as NodeReadableStream } from 'node:stream/web';
import type { Transaction } from '../db/database';
import type { Services } from '../services';
import { archiveFiles } from './archive-files';
import { openSnapshot } from './snapshot';
import { CoalescingZipStream, fillZip } from './zip';

/** How long a download may wait for its turn. Once begun, it takes as long as its reader does. */
export const DOWNLOAD_WAIT_MS = 120_000;

/**
 * The user's archive as the body of `response`. Resolves as soon as the snapshot is open; a fault
 * after that cuts the response, so that half an archive never passes for a whole one.
 */
export function streamArchive(
  { db, log }: Pick<Services, 'db' | 'log'>,
  userId: string,
  response: Writable
): Promise<ReadableStream> {
  const zip = new CoalescingZipStream();
  const reading = new AbortController();
  finished(response, () => {
    reading.abort();
    zip.destroy();
  });

  return new Promise((resolve, reject) => {
    let hasBegun = false;
    const write = async (tx: Transaction): Promise<void> => {
      const conversations = await openSnapshot(tx, reading.signal);
      hasBegun = true;
      // The same class at run time; the DOM typings declare it separately and without `from`.
      resolve(NodeReadableStream.from(zip) as ReadableStream);
      await fillZip(zip, archiveFiles(conversations, new Date()));
    };
    const options = { access: 'read', lane: 'download', timeoutMs: DOWNLOAD_WAIT_MS } as const;
    db.asUser(userId, write, options).catch((err: unknown) => {
      if (!hasBegun) return reject(err);
      if (!reading.signal.aborted) log.error({ err }, 'download failed');
      response.destroy();
    });
  });
}
