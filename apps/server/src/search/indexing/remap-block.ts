import { LIST_TERMINATOR_BYTES, PostingReader, writePosting } from '../format/postings';
import type { BlockRow } from './blocks';

export const REMOVED_TEXT = -1;

export interface StoredBlock {
  shard: number;
  /** Separated by spaces. */
  words: string;
  offsets: number[];
  /** The postings, followed by the successor filters. */
  bytes: Buffer;
}

/**
 * Renumbers a block's texts by `newTextIndexes`. It drops the postings of removed texts and the
 * words that have none left, and returns undefined if that is every word.
 */
export function remapBlock(
  { shard, words, offsets, bytes }: StoredBlock,
  newTextIndexes: Int32Array
): BlockRow | undefined {
  const byteLength = bytes.length / 2;
  // Unlike Buffer.alloc, this takes small buffers from a pool.
  const allocateBuffer = (): Buffer => Buffer.allocUnsafe(byteLength).fill(0);
  const buffers = { postings: allocateBuffer(), successors: allocateBuffer() };
  let writeOffset = 0;

  const keptWords: string[] = [];
  const keptOffsets = [0];
  words.split(' ').forEach((word, index) => {
    const start = offsets[index] ?? 0;
    const end = offsets[index + 1] ?? 0;
    const successorsStart = byteLength + start;
    const reader = new PostingReader({
      bytes,
      start,
      end,
      successorsStart,
      startsWithExactWord: true,
    });
    let lastTextIndex = -1;
    while (reader.readNext()) {
      const textIndex = newTextIndexes[reader.textIndex] ?? REMOVED_TEXT;
      if (textIndex === REMOVED_TEXT) continue;
      writeOffset = writePosting(buffers, writeOffset, {
        gap: textIndex - lastTextIndex,
        impact: reader.score,
        successorFilter: reader.readSuccessorFilter(),
      });
      lastTextIndex = textIndex;
    }
    if (lastTextIndex < 0) return;
    writeOffset += LIST_TERMINATOR_BYTES;
    keptWords.push(word);
    keptOffsets.push(writeOffset);
  });

  if (keptWords.length === 0) return undefined;
  return {
    shard,
    words: keptWords.join(' '),
    offsets: `{${keptOffsets.join()}}`,
    postings: buffers.postings.toString('base64', 0, writeOffset),
    successors: buffers.successors.toString('base64', 0, writeOffset),
  };
}
