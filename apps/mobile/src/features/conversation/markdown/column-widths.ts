import type { TableBlock } from './blocks';
import { textOf } from './spans';

/** Measured in Latin characters. */
export interface ColumnWidth {
  /** Enough for the longest word, and for a few words a line in a column of sentences. */
  least: number;
  /** Enough for every cell to stay on one line. */
  wanted: number;
}

const WIDEST = 28;
const FULL_WIDTH = /[\u2e80-\ud7af\uff00-\uff60]/g;

/** React Native has no table layout, so columns are sized from their text. */
export function columnWidths({ align, rows }: TableBlock): ColumnWidth[] {
  return align.map((_, column) => {
    const text = rows.map(cells => textOf(cells[column]?.spans ?? [])).join('\n');
    const wanted = longest(text.replace(FULL_WIDTH, 'xx').split('\n'));
    const word = longest(text.replace(FULL_WIDTH, 'xx ').split(/\s/));
    return { least: Math.min(Math.max(word, 10, wanted / 3), wanted, WIDEST), wanted };
  });
}

function longest(texts: string[]): number {
  return texts.reduce((most, text) => Math.max(most, text.length), 2);
}
