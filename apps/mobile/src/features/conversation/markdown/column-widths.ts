import type { TableBlock } from './blocks';
import { textOf } from './spans';

/** In ems. */
export interface ColumnWidth {
  /** Enough for the longest word, and for a few words a line in a column of sentences. */
  least: number;
  /** Enough for every cell to stay on one line. */
  wanted: number;
}

const NARROWEST_WRAPPED = 5;
const WIDEST = 17;
const BROAD = /[A-Zmw\d%@]/g;
const FULL_WIDTH = /[\u2600-\ud7af\uff00-\uff60]/g;

/** React Native has no table layout, so columns are sized from their text. */
export function columnWidths({ align, rows }: TableBlock): ColumnWidth[] {
  return align.map((_, column) => {
    const text = rows.map(cells => textOf(cells[column]?.spans ?? [])).join('\n');
    const wanted = widest(text.split('\n'));
    const word = widest(text.replace(FULL_WIDTH, '$& ').split(/\s/));
    return {
      least: Math.min(Math.max(word, NARROWEST_WRAPPED, wanted / 3), wanted, WIDEST),
      wanted,
    };
  });
}

function widest(texts: string[]): number {
  return texts.reduce((most, text) => Math.max(most, estimateWidth(text)), 1);
}

function estimateWidth(text: string): number {
  const count = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  return 0.2 + 0.6 * text.length + 0.12 * count(BROAD) + 0.45 * count(FULL_WIDTH);
}
