import { LIMITS } from '@aforesaid/contract';
import { CUT_SHORT, DAMAGED, DamagedExport } from '../../core';

const CELL_START = /<div\s+class="outer-cell/g;
/** Enough of a piece's end to hold a cell's start that is cut in two. */
const OVERLAP = 128;
const MAX_CELL_LENGTH = 2 * LIMITS.conversationBytes;
const PAGE_END = /<\/body>|<\/html>|<\/div>\s*<\/div>\s*$/;

/** Splits a My Activity page, as it streams by, into the markup of each record. */
export async function* splitCells(page: AsyncIterable<string>): AsyncGenerator<string> {
  let cell: string | undefined;
  let unscanned = '';
  for await (const piece of page) {
    const text = unscanned + piece;
    let from = 0;
    for (const start of text.matchAll(CELL_START)) {
      if (cell !== undefined) yield cell + text.slice(from, start.index);
      cell = '';
      from = start.index + start[0].length;
    }
    const scannedEnd = Math.max(from, text.length - OVERLAP);
    unscanned = text.slice(scannedEnd);
    if (cell === undefined) continue;
    cell += text.slice(from, scannedEnd);
    if (cell.length > MAX_CELL_LENGTH) throw new DamagedExport(DAMAGED);
  }
  if (cell === undefined) return;
  cell += unscanned;
  if (!PAGE_END.test(cell)) throw new DamagedExport(CUT_SHORT);
  yield cell;
}
