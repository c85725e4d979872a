import { parseQuery } from '@aforesaid/text';
import { describe, expect, test } from 'vitest';
import { outline } from '../../markdown/__tests__/outline';
import type { CodeBlock, ListBlock, TableBlock } from '../../markdown/blocks';
import { textOf } from '../../markdown/spans';
import { readPiece, sourceOf } from '../read-piece';
import { repeat, rowsOf } from './messages';

function blocksOf(content: string) {
  const { pieces } = rowsOf(content);
  expect(pieces.length).toBeGreaterThan(1);
  return pieces.flatMap(row => readPiece(row, parseQuery('')).blocks);
}

test.each([
  { kind: 'reasoning' },
  { kind: 'attachment' },
  { role: 'tool' },
  { role: 'system' },
] as const)('%o is folded', fields => {
  const { closed, open } = rowsOf('text', fields);
  expect(closed).toMatchObject([{ type: 'fold', isOpen: false }]);
  expect(open).toMatchObject([{ type: 'fold', isOpen: true }, { piece: 'text' }]);
});

test('only a long prompt is shortened', () => {
  const long = 'word '.repeat(300);
  expect(rowsOf(long, { role: 'user' })).toMatchObject({
    closed: [{ piece: `${'word '.repeat(80).trimEnd()}…`, toggle: 'Show more' }],
    open: [{ piece: long, toggle: 'Show less' }],
  });
  expect(rowsOf(long).closed).toMatchObject([{ piece: long }]);
  expect(rowsOf('Hi', { role: 'user' }).closed[0]).not.toHaveProperty('toggle');
});

describe('a message split into rows', () => {
  test('keeps blocks whole, with Windows line ends too', () => {
    const section = '1. Run\r\n\r\n   ```sh\r\n   a\r\n\r\n   b\r\n   ```\r\n\r\nThen **wait**.';
    const expected = [[['1.', 'Run', { sh: 'a\n\nb' }]], 'Then ‹bold|wait›.'];
    expect(outline(blocksOf(repeat(50, () => section, '\r\n\r\n')))).toEqual(
      Array(50).fill(expected).flat()
    );
  });

  test('keeps counting a list', () => {
    const lists = blocksOf(repeat(300, index => `${index + 1}. item`)) as ListBlock[];
    const markers = lists.flatMap(list => list.items.map(item => item.marker));
    expect(markers.join('\n')).toBe(repeat(300, index => `${index + 1}.`));
  });

  test('repeats the header of a table', () => {
    const tables = blocksOf(`|n|\n|-|\n${repeat(300, index => `|${index}|`)}`) as TableBlock[];
    for (const { rows } of tables) expect(outline(rows[0]!)).toEqual(['‹bold|n›']);
    expect(tables.flatMap(({ rows }) => rows.slice(1).map(outline)).join('\n')).toBe(
      repeat(300, String)
    );
  });

  test('shows each line of code once, and copies all of them from any row', () => {
    const code = repeat(500, index => `  # line ${index}`, '\n\n');
    const blocks = blocksOf(`\`\`\`py\n${code}\n\`\`\``) as CodeBlock[];
    expect(blocks.map(block => textOf(block.spans)).join('\n')).toBe(code);
    for (const { excerpt } of blocks) expect(excerpt).toMatchObject({ language: 'py', code });
  });

  test('links to an address that is defined in another row', () => {
    const blocks = blocksOf(`[a][1]\n\n${repeat(100, String, '\n\n')}\n\n[1]: https://a.test`);
    expect(outline(blocks)[0]).toBe('‹https://a.test|a›');
  });

  test('never cuts a character or a short word in two', () => {
    for (const row of rowsOf(`x${'😀'.repeat(9000)}`).pieces)
      expect(sourceOf(row)).toMatch(/^x?(😀)+$/u);
    for (const row of rowsOf('cheese,'.repeat(3000)).pieces)
      expect(sourceOf(row)).toMatch(/^(cheese,)+$/);
  });
});
