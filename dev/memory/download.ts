import type { ArchiveDownload } from '@aforesaid/contract';
import type { Stored } from '@aforesaid/server/conversations/read';
import { archiveFileName, archiveFiles } from '@aforesaid/server/export/archive-files';
import { BlobWriter, TextReader, ZipWriter } from '@zip.js/zip.js';

/** The server's files, zipped in memory and offered at a blob address. */
export async function prepareDownload(conversations: Stored[]): Promise<ArchiveDownload> {
  const now = new Date();
  const place = ({ source, createdAt }: Stored): string => `${source} ${createdAt}`;
  const inOrder = {
    async *[Symbol.asyncIterator]() {
      yield* conversations.toSorted((a, b) => place(a).localeCompare(place(b)));
    },
  };

  const zip = new ZipWriter(new BlobWriter('application/zip'), { useWebWorkers: false });
  for await (const { path, content } of archiveFiles(inOrder, now)) {
    let text = '';
    for await (const piece of typeof content === 'string' ? [content] : content) text += piece;
    await zip.add(path, new TextReader(text));
  }
  return { url: URL.createObjectURL(await zip.close()), fileName: archiveFileName(now) };
}
