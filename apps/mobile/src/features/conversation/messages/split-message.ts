import type { CodeExcerpt } from '../markdown/blocks';
import { splitAtFences, type Segment } from '../markdown/fences';
import { cutText, fits, type TextSize } from './cut-text';

/** Text that can be parsed by itself, or some of a long code block. */
export type Piece = string | CodeExcerpt;

/** Whole blocks are packed up to this size. */
const USUAL: TextSize = { characters: 1200, lines: 30 };
/** A single block is cut only past this size. */
const LARGEST: TextSize = { characters: 4000, lines: 80 };

const BLOCK_START = /(?<=\n\n)(?=\S)/;
const TABLE_HEADER = /^\|.{1,500}\n\|[ :|-]{1,500}\n/m;

/**
 * Splits a message into pieces that are quick to parse and to draw. Each is a row of the list, so
 * a message of any size costs only what is on screen, and marked's slow cases stay small.
 */
export function splitMessage(content: string): Piece[] {
  const text = content.replace(/\r\n?/g, '\n');
  if (fits(text, USUAL)) return [text];

  const pieces: Piece[] = [];
  for (const block of splitAtFences(text).flatMap(toBlocks)) {
    const last = pieces.at(-1);
    if (typeof block !== 'string') pieces.push(block);
    else if (typeof last === 'string' && canJoin(last, block))
      pieces[pieces.length - 1] = last + block;
    else if (block.trim()) pieces.push(block);
  }
  return pieces.length > 0 ? pieces : [''];
}

function canJoin(piece: string, block: string): boolean {
  const continuesListItem = /^\n*[ \t]/.test(block);
  return fits(piece + block, continuesListItem ? LARGEST : USUAL);
}

function toBlocks({ source, fenced }: Segment): Piece[] {
  if (!fenced?.code) return source.split(BLOCK_START).flatMap(cutBlock);
  if (fits(source, LARGEST)) return [source];
  let end = 0;
  return cutText(fenced.code, LARGEST).map(lines => {
    const start = end;
    end += lines.length;
    return { ...fenced, start, end: lines.endsWith('\n') ? end - 1 : end };
  });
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
