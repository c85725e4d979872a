import { LIMITS } from '@aforesaid/contract';
import { CUT_SHORT, DAMAGED, DamagedExport } from '../../core';

const CELL_START = /<div\s+class="outer-cell/;
const MAX_CELL_START_LENGTH = 128;
const MAX_CELL_LENGTH = 2 * LIMITS.conversationBytes;
const PAGE_END = /<\/body>|<\/html>|<\/div>\s*<\/div>\s*$/;

/**
 * Re-splits `chunks` before a `<`, so that no boundary falls inside a `CELL_START` match. Only the
 * text around each boundary is concatenated, which avoids copying whole chunks.
 */
async function* alignChunksToTags(chunks: AsyncIterable<string>): AsyncGenerator<string> {
  let remainder = '';
  for await (const chunk of chunks) {
    const firstTagIndex = chunk.indexOf('<');
    if (firstTagIndex !== -1) {
      const lastTagIndex = chunk.lastIndexOf('<');
      yield remainder + chunk.slice(0, firstTagIndex);
      yield chunk.slice(firstTagIndex, lastTagIndex);
      remainder = chunk.slice(lastTagIndex);
    } else if (remainder.length < MAX_CELL_START_LENGTH) {
      remainder += chunk;
    } else {
      yield remainder;
      remainder = chunk;
    }
  }
  yield remainder;
}

/** Splits a streamed My Activity page into each record's markup, a chunk's records at a time. */
export async function* splitCells(chunks: AsyncIterable<string>): AsyncGenerator<string[]> {
  let cell: string | undefined;
  for await (const chunk of alignChunksToTags(chunks)) {
    const [continuation = '', ...nextCells] = chunk.split(CELL_START);
    if (cell !== undefined) cell += continuation;
    if (cell !== undefined && cell.length > MAX_CELL_LENGTH) throw new DamagedExport(DAMAGED);
    const cells = cell === undefined ? nextCells : [cell, ...nextCells];
    cell = cells.pop();
    yield cells;
  }
  if (cell === undefined) return;
  if (!PAGE_END.test(cell)) throw new DamagedExport(CUT_SHORT);
  yield [cell];
}
