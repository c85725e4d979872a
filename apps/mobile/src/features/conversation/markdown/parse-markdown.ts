import type { Links, Tokens } from 'marked';
import type { Block, ListBlock, TableBlock } from './blocks';
import { isRightToLeft } from './direction';
import { languageOf } from './fences';
import { toSpans } from './inline';
import { known, lex, type ChatToken } from './lexer';
import type { Marker } from './marker';
import { parseTyped } from './parse-typed';

/** Deeper lists and quotes are shown as typed: indenting them would leave no room for text. */
const MAX_DEPTH = 6;
const BULLETS = ['•', '◦'];

export function parseMarkdown(source: string, marker: Marker, links: Links = {}): Block[] {
  const tokens = lex(source, links);
  return tokens ? toBlocks(tokens, marker, 0) : parseTyped(source, marker);
}

function toBlocks(tokens: ChatToken[], marker: Marker, depth: number): Block[] {
  return tokens.flatMap((token): Block | Block[] => {
    const nests = token.type === 'list' || token.type === 'blockquote';
    if (nests && depth >= MAX_DEPTH) return parseTyped(token.raw, marker);
    switch (token.type) {
      case 'paragraph':
      case 'text':
        return marker.text(toSpans(token.tokens, marker));
      case 'heading':
        if (!token.text) return [];
        return { ...marker.text(toSpans(token.tokens, marker)), headingLevel: token.depth };
      case 'code': {
        const code = token.text;
        return marker.code({
          language: languageOf(token.lang ?? ''),
          code,
          start: 0,
          end: code.length,
        });
      }
      case 'math':
        return marker
          .mark([{ text: token.tex, math: 'display' }])
          .map(span => ({ type: 'math', span }));
      case 'blockquote': {
        const blocks = toBlocks(known(token.tokens), marker, depth + 1);
        return { type: 'quote', blocks, isRtl: isRightToLeft(token.text) };
      }
      case 'list':
        return toList(token, marker, depth);
      case 'table':
        return toTable(token, marker);
      case 'hr':
        return { type: 'rule' };
      case 'space':
      case 'checkbox':
        return [];
      default:
        return parseTyped(token.raw, marker);
    }
  });
}

function toList(list: Tokens.List, marker: Marker, depth: number): ListBlock {
  const items = list.items.map((item, index) => ({
    marker: list.ordered ? `${Number(list.start) + index}.` : (BULLETS[depth % 2] ?? ''),
    isDone: item.checked,
    blocks: toBlocks(known(item.tokens), marker, depth + 1),
  }));
  return { type: 'list', items, isRtl: isRightToLeft(list.raw) };
}

function toTable(table: Tokens.Table, marker: Marker): TableBlock {
  const rows = [table.header, ...table.rows].map(cells =>
    cells.map(cell =>
      marker.text(
        // A cell has no other way to break a line, so assistants rely on this one tag.
        toSpans(cell.tokens, marker, { isBold: cell.header }).map(span =>
          span.isCode ? span : { ...span, text: span.text.replace(/<br ?\/?> ?/gi, '\n') }
        )
      )
    )
  );
  return { type: 'table', align: table.align, rows, isRtl: isRightToLeft(table.raw) };
}
