import type { Message } from '@aforesaid/contract';
import type { Links } from 'marked';
import { linkDefinitions } from '../markdown/lexer';
import { firstCut, fits, type TextSize } from './cut-text';
import { splitMessage, type Piece } from './split-message';

/** An aside is anything but the dialogue itself: reasoning, attachments, tools, system prompts. */
export type Voice = 'prompt' | 'answer' | 'aside';

export interface FoldRow {
  type: 'fold';
  key: string;
  message: Message;
  isOpen: boolean;
}

export interface PieceRow {
  type: Voice;
  key: string;
  message: Message;
  piece: Piece;
  links: Links;
  isFirst: boolean;
  isLast: boolean;
  /** Ends a long prompt. */
  toggle?: 'Show more' | 'Show less';
}

export type Row = FoldRow | PieceRow;

/** How one message appears in the list. */
export interface MessageRows {
  ordinal: number;
  /** Its whole text. */
  pieces: PieceRow[];
  open: Row[];
  closed: Row[];
}

const LONG_PROMPT: TextSize = { characters: 900, lines: 16 };
const PREVIEW: TextSize = { characters: 400, lines: 8 };

export function toRows(message: Message): MessageRows {
  const { ordinal, content } = message;
  const type = voiceOf(message);
  const links = linkDefinitions(content);
  const toRow = (piece: Piece, index: number, all: Piece[]): PieceRow => ({
    type,
    key: `${ordinal}:${index}`,
    message,
    piece,
    links,
    isFirst: index === 0,
    isLast: index === all.length - 1,
  });
  const pieces = splitMessage(content).map(toRow);

  if (type === 'aside') {
    const fold = (isOpen: boolean): Row => ({ type: 'fold', key: `${ordinal}`, message, isOpen });
    return { ordinal, pieces, open: [fold(true), ...pieces], closed: [fold(false)] };
  }
  if (type === 'prompt' && !fits(content, LONG_PROMPT)) {
    const preview = [`${content.slice(0, firstCut(content, PREVIEW)).trimEnd()}…`].map(toRow);
    const open = pieces.map((row): Row => (row.isLast ? { ...row, toggle: 'Show less' } : row));
    return { ordinal, pieces, open, closed: preview.map(row => ({ ...row, toggle: 'Show more' })) };
  }
  return { ordinal, pieces, open: pieces, closed: pieces };
}

function voiceOf({ role, kind }: Message): Voice {
  if (kind !== 'text' || role === 'system' || role === 'tool') return 'aside';
  return role === 'user' ? 'prompt' : 'answer';
}
