import type { ExportFile } from '../export-file';

interface PrefetchedText {
  chunks: AsyncIterable<string>;
  close(): Promise<unknown>;
}

/** Like `file.readText`, but requests the first chunk at once. */
function prefetchText(file: ExportFile): PrefetchedText {
  const iterator = file.readText()[Symbol.asyncIterator]();
  const firstResult = iterator.next();
  // A rejection is thrown by `chunks`, and ignored if they are never read.
  firstResult.catch(() => undefined);

  async function* readChunks(): AsyncGenerator<string> {
    for (let result = await firstResult; !result.done; result = await iterator.next()) {
      yield result.value;
    }
  }
  return { chunks: readChunks(), close: async () => iterator.return?.() };
}

/** Yields the text of each of `files`. The next file is unpacked while the caller reads one. */
export async function* readTexts(
  files: ExportFile[]
): AsyncGenerator<{ file: ExportFile; chunks: AsyncIterable<string> }> {
  let current: PrefetchedText | undefined;
  let next: PrefetchedText | undefined;
  try {
    for (const [index, file] of files.entries()) {
      const nextFile = files[index + 1];
      current = next ?? prefetchText(file);
      next = nextFile && prefetchText(nextFile);
      yield { file, chunks: current.chunks };
      await current.close();
    }
  } finally {
    await Promise.all([current?.close(), next?.close()]);
  }
}
