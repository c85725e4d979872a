import { writePosting } from '../format/postings';
import type { Vocabulary, Word } from './vocabulary';
import type { WordTable } from './word-table';

/** Two rows fill one of PostgreSQL's 8 KB pages, and neither is moved to TOAST storage. */
const TARGET_BLOCK_BYTES = 3800;
/** An array element's header and average padding, and the word's offset. */
const WORD_OVERHEAD_BYTES = 10;

/** A row of `search_blocks`, each column as text without line breaks. */
export interface BlockRow {
  shard: number;
  /** Separated by spaces. */
  words: string;
  /** An array literal. */
  offsets: string;
  /** Base64, as is `successors`. */
  postings: string;
  successors: string;
}

interface Block {
  shard: number;
  words: Word[];
  rowBytes: number;
}

function partitionWords({ words, table }: Vocabulary): Block[] {
  const shards: Word[][] = [];
  for (const word of words) (shards[word.shard] ??= []).push(word);

  const blocks: Block[] = [];
  shards.forEach((shardWords, shard) => {
    shardWords.sort((a, b) => a.sortKey - b.sortKey || table.compareWords(a.id, b.id));
    for (const word of shardWords) {
      const rowBytes = WORD_OVERHEAD_BYTES + table.getByteLength(word.id) + 2 * word.byteLength;
      const block = blocks.at(-1);
      if (block?.shard === shard && block.rowBytes + rowBytes <= TARGET_BLOCK_BYTES) {
        block.words.push(word);
        block.rowBytes += rowBytes;
      } else {
        blocks.push({ shard, words: [word], rowBytes });
      }
    }
  });
  return blocks;
}

function joinWords(words: Word[], table: WordTable): string {
  const byteLength = words.reduce((sum, { id }) => sum + table.getByteLength(id), words.length - 1);
  const buffer = Buffer.allocUnsafe(byteLength).fill(' ');
  let offset = 0;
  for (const { id } of words) offset = table.copyWord(id, buffer, offset) + 1;
  return buffer.toString();
}

export function buildBlocks(vocabulary: Vocabulary): BlockRow[] {
  // All posting lists are laid out in one buffer in block order, and each block takes a slice.
  const writeOffsets = new Uint32Array(vocabulary.words.length);
  let byteLength = 0;
  const slices = partitionWords(vocabulary).map(({ shard, words }) => {
    const start = byteLength;
    const offsets = [0];
    for (const word of words) {
      writeOffsets[word.id] = byteLength;
      byteLength += word.byteLength;
      offsets.push(byteLength - start);
    }
    return { shard, words, offsets, start, end: byteLength };
  });

  const buffers = { postings: Buffer.alloc(byteLength), successors: Buffer.alloc(byteLength) };
  vocabulary.postings.forEach((wordId, posting) => {
    writeOffsets[wordId] = writePosting(buffers, writeOffsets[wordId] ?? 0, posting);
  });

  return slices.map(({ shard, words, offsets, start, end }) => ({
    shard,
    words: joinWords(words, vocabulary.table),
    offsets: `{${offsets.join()}}`,
    postings: buffers.postings.toString('base64', start, end),
    successors: buffers.successors.toString('base64', start, end),
  }));
}
