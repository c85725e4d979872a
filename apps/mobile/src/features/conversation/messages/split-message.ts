import type { CodeExcerpt } from '../markdown/blocks';
import { splitAtFences, type Segment } from '../markdown/fences';
import { cutText, fits, type TextSize } from './cut-text';

/** Text that can be parsed by itself, or some of a long code block. */
export type Piece = string | CodeExcerpt;

/** Whole blocks are packed up to this size. */
const USUAL: TextSize = { characters: 1200, lines: 30 };
/** A single block is cut only past this size. */
const LARGEST: TextSize = { characters: 4000, lines: 80 };

const BLOCK_SEPARATOR = /\n\n(?=\S)/g;
const CONTINUES_LIST_ITEM = /^\n*[ \t]/;
const TABLE_HEADER = /^\|.{1,500}\n\|[ :|-]{1,500}\n/m;

/**
 * Splits a message into pieces that are quick to parse and to draw. Each is a row of the list, so
 * a message of any size costs only what is on screen, and marked's slow cases stay small.
 */
export function splitMessage(content: string): Piece[] {
  const text = content.replace(/\r\n?/g, '\n');
  return fits(text, USUAL) ? [text] : pack(splitAtFences(text).flatMap(toBlocks));
}

function pack(blocks: Piece[]): Piece[] {
  const pieces: Piece[] = [];
  let lines = 0;
  for (const block of blocks) {
    if (typeof block !== 'string') {
      pieces.push(block);
      continue;
    }
    const last = pieces.at(-1);
    const room = CONTINUES_LIST_ITEM.test(block) ? LARGEST : USUAL;
    const added = countLineEnds(block);
    if (
      typeof last === 'string' &&
      last.length + block.length <= room.characters &&
      lines + added <= room.lines
    ) {
      pieces[pieces.length - 1] = last + block;
      lines += added;
    } else if (block.trim()) {
      pieces.push(block);
      lines = added;
    }
  }
  return pieces.length > 0 ? pieces : [''];
}

function countLineEnds(text: string): number {
  let count = 0;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) count++;
  return count;
}

function toBlocks({ source, fenced }: Segment): Piece[] {
  if (!fenced?.code) return splitAtBlankLines(source).flatMap(cutBlock);
  if (fits(source, LARGEST)) return [source];
  let end = 0;
  return cutText(fenced.code, LARGEST).map(lines => {
    const start = end;
    end += lines.length;
    return { ...fenced, start, end: lines.endsWith('\n') ? end - 1 : end };
  });
}

/** Keeps the separators. `split` with a lookbehind would too, but tests every character. */
function splitAtBlankLines(text: string): string[] {
  const starts = [0];
  for (const match of text.matchAll(BLOCK_SEPARATOR)) starts.push(match.index + match[0].length);
  return starts.map((start, index) => text.slice(start, starts[index + 1]));
}

/** The later pieces of a table get its header again. */
function cutBlock(block: string): string[] {
  if (fits(block, LARGEST)) return [block];
  let header = '';
  return cutText(block, { ...LARGEST, lines: USUAL.lines }).map(piece => {
    const continued = piece.startsWith('|') ? header + piece : piece;
    header = TABLE_HEADER.exec(piece)?.[0] ?? header;
    return continued;
  });
}
