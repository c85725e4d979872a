import { ARCHIVE_MANIFEST, LIMITS, type ConversationInput, type Source } from '@aforesaid/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createConversation, createConversations } from '../../__tests__/support/conversations';
import { toArchiveLine, withDefaults } from '../../conversations/archived';
import { toCopy } from '../../conversations/copy';
import { archiveFiles } from '../archive-files';

const NOW = new Date('2026-06-15T12:00Z');

function toArchived(input: ConversationInput & { source?: Source }) {
  return { ...withDefaults(toCopy(input), NOW.toISOString()), source: input.source ?? 'claude' };
}

/** Maps each path in the archive to its content. */
async function buildFiles(inputs: Parameters<typeof toArchived>[0][], limits = {}) {
  const conversations = {
    async *[Symbol.asyncIterator]() {
      yield* inputs.map(toArchived);
    },
  };
  const files = new Map<string, string>();
  for await (const { path, content } of archiveFiles(conversations, NOW, {
    ...LIMITS,
    ...limits,
  })) {
    let text = '';
    for await (const chunk of typeof content === 'string' ? [content] : content) text += chunk;
    files.set(path, text);
  }
  return files;
}

async function listParts(...parameters: Parameters<typeof buildFiles>) {
  return JSON.parse((await buildFiles(...parameters)).get(ARCHIVE_MANIFEST)!).parts;
}

async function listMarkdownNames(titles: string[]) {
  const files = await buildFiles(titles.map(title => createConversation('id', { title })));
  const paths = [...files.keys()].filter(path => path.endsWith('.md'));
  return paths.map(path => path.replace('markdown/Claude/', ''));
}

describe('the JSON Lines parts', () => {
  it('are split by source', async () => {
    const inputs = [
      createConversation('a'),
      { ...createConversation('b'), source: 'local' as const },
    ];
    expect(await listParts(inputs)).toEqual([
      { path: 'data/claude-001.jsonl', source: 'claude', conversations: 1 },
      { path: 'data/local-001.jsonl', source: 'local', conversations: 1 },
    ]);
  });

  it.each([
    { importConversations: 2 },
    { importStoredBytes: 2 * toArchiveLine(toArchived(createConversation('id0'))).length },
  ])('are split at the limit %j', async limits => {
    expect(await listParts(createConversations(3), limits)).toMatchObject([
      { path: 'data/claude-001.jsonl', conversations: 2 },
      { path: 'data/claude-002.jsonl', conversations: 1 },
    ]);
  });
});

describe('Markdown file names', () => {
  it('are distinct for titles that differ only in case or Unicode normalization', async () => {
    expect(await listMarkdownNames(['Café', 'CAFÉ', 'Cafe\u0301', 'Café~2'])).toEqual([
      '2026-03-01 Café.md',
      '2026-03-01 CAFÉ~2.md',
      '2026-03-01 Café~3.md',
      '2026-03-01 Café 2.md',
    ]);
  });

  it('have no reserved character and fit in 255 bytes, for any title', async () => {
    const fragment = fc.oneof(
      fc.constantFrom('../', '..\\', 'C:', '／', '\n', '<>"|?*', '😀'.repeat(80)),
      fc.string({ unit: 'binary' })
    );
    const property = fc.asyncProperty(fc.array(fragment), async fragments => {
      const [name] = await listMarkdownNames([fragments.join('')]);
      expect(name).toMatch(/^2026-03-01 [^<>:"/\\|?*\p{Cc}]+\.md$/u);
      expect(Buffer.byteLength(name!)).toBeLessThanOrEqual(255);
    });
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
});
