import { parseQuery } from '@aforesaid/text';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Block } from '../../markdown/blocks';
import type { Span } from '../../markdown/spans';
import { readPiece, sourceOf } from '../read-piece';
import { hostileMarkdown, KNOWN_HOSTILE } from './hostile-markdown';
import { rowsOf } from './messages';

const fox = parseQuery('fox');

function collectSpans(blocks: Block[], depth = 0): Span[] {
  if (depth > 7) throw new Error('Nested too deeply to draw');
  return blocks.flatMap(block => {
    if (block.type === 'rule') return [];
    if (block.type === 'math') return block.span;
    if (block.type === 'code') return [...block.languageSpans, ...block.spans];
    if (block.type === 'quote') return collectSpans(block.blocks, depth + 1);
    if (block.type === 'table') return collectSpans(block.rows.flat(), depth + 1);
    if (block.type === 'list')
      return collectSpans(
        block.items.flatMap(item => item.blocks),
        depth + 1
      );
    return block.spans;
  });
}

/** Returns how many matches the message shows. */
function checkMessage(content: string, role: 'user' | 'assistant') {
  let count = 0;
  for (const row of rowsOf(content, { role }).pieces) {
    const { blocks, matches } = readPiece(row, fox);
    const spans = collectSpans(blocks);
    expect(sourceOf(row).length).toBeLessThan(5100);
    expect([...new Set(spans.flatMap(span => span.mark ?? []))]).toEqual([...matches.keys()]);
    expect(spans.filter(({ href }) => href && !/^(https?|mailto):/i.test(href))).toEqual([]);
    count += matches.length;
  }
  return count;
}

test('any text becomes small, shallow rows with safe links, showing each match that is counted', () => {
  const role = fc.constantFrom('user', 'assistant', 'assistant');
  fc.assert(
    fc.property(hostileMarkdown, role, (content, role) => void checkMessage(content, role)),
    { seed: 20270107, numRuns: 400 }
  );
});

test.each(KNOWN_HOSTILE.map(content => [JSON.stringify(content.slice(0, 16)), content]))(
  'the word in %s… can still be found',
  (_, content) => {
    expect(checkMessage(content, 'assistant')).toBeGreaterThan(0);
  }
);
