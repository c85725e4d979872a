import { findMarks, type Query } from '@aforesaid/text';
import type { Block } from '../markdown/blocks';
import { Marker } from '../markdown/marker';
import { parseMarkdown } from '../markdown/parse-markdown';
import { parseTyped } from '../markdown/parse-typed';
import type { PieceRow } from './rows';

export interface Reading {
  blocks: Block[];
  /** The text of each highlighted match. */
  matches: string[];
}

/** Both drawing and counting go through this, so every match that is counted can be shown. */
export function readPiece(row: PieceRow, query: Query): Reading {
  const reading = read(row, new Marker(query));
  const isMatchHidden = reading.matches.length === 0 && findMarks(sourceOf(row), query).length > 0;
  return isMatchHidden ? read(row, new Marker(query, { marksMarkup: true })) : reading;
}

export function sourceOf({ piece }: PieceRow): string {
  return typeof piece === 'string' ? piece : piece.code.slice(piece.start, piece.end);
}

function read(row: PieceRow, marker: Marker): Reading {
  return { blocks: toBlocks(row, marker), matches: marker.matches };
}

function toBlocks({ piece, message, links }: PieceRow, marker: Marker): Block[] {
  if (typeof piece !== 'string') return [marker.code(piece)];
  const isTyped = message.role === 'user' || message.kind === 'attachment';
  return isTyped ? parseTyped(piece, marker) : parseMarkdown(piece, marker, links);
}
