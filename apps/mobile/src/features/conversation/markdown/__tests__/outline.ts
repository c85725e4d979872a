import type { Block } from '../blocks';
import type { Span } from '../spans';

function outlineSpan(span: Span) {
  const looks = [
    span.isBold && 'bold',
    span.isItalic && 'italic',
    span.isStruck && 'struck',
    span.isCode && 'code',
    span.math,
    span.href,
    span.mark !== undefined && `mark${span.mark}`,
  ].filter(Boolean);
  return looks.length ? `‹${looks.join(' ')}|${span.text}›` : span.text;
}

/** Blocks in a notation short enough to compare by eye. */
export function outline(blocks: Block[]): unknown[] {
  return blocks.map(block => {
    switch (block.type) {
      case 'text': {
        const text = block.spans.map(outlineSpan).join('');
        return block.headingLevel ? { [`h${block.headingLevel}`]: text } : text;
      }
      case 'code':
        return { [block.excerpt.language || 'code']: block.spans.map(outlineSpan).join('') };
      case 'math':
        return { math: block.span.text };
      case 'quote':
        return { quote: outline(block.blocks) };
      case 'list':
        return block.items.map(item => [item.isDone ?? item.marker, ...outline(item.blocks)]);
      case 'table':
        return { table: block.rows.map(outline) };
      case 'rule':
        return 'rule';
    }
  });
}
