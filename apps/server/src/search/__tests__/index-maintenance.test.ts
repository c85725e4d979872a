import { TOKENIZER_VERSION } from '@aforesaid/text';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../__tests__/support/test-server';
import { TestArchive, type TestConversation } from './test-archive';

const FIRST = { title: 'First', contents: ['shared aardvark'] };
const SECOND = { title: 'Second', contents: ['shared zeppelin'] };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const createNotes = (count: number, content: string): TestConversation[] =>
  Array.from({ length: count }, (_, index) => ({ title: `Note ${index}`, contents: [content] }));

async function selectValues(archive: TestArchive, expression: string, table: string) {
  const rows = await server.sql(`SELECT ${expression} AS value FROM ${table} WHERE user_id = $1`, [
    archive.owner.user.id,
  ]);
  return rows.map(({ value }) => value);
}

const listIndexedWords = (archive: TestArchive) =>
  selectValues(archive, 'unnest(words)', 'search_blocks');

describe('the index', () => {
  it('keeps no word of a deleted conversation', async () => {
    const archive = await TestArchive.create(server, [FIRST, SECOND]);
    const { conversationId } = await archive.findFirstResult('zeppelin');
    await archive.deleteConversation(conversationId);
    expect((await listIndexedWords(archive)).sort()).toEqual([
      'a*',
      'aardvark',
      'f*',
      'first',
      's*',
      'shared',
    ]);
  });

  it('keeps no word that an update removed', async () => {
    const archive = await TestArchive.create(server, [FIRST, SECOND]);
    await archive.saveConversations([{ ...SECOND, contents: ['shared airship'] }]);
    expect(await listIndexedWords(archive)).not.toContain('zeppelin');
  });

  it('keeps no word of a deleted import, even after a later import updated it', async () => {
    const archive = await TestArchive.create(server, [SECOND]);
    const [importId] = await selectValues(archive, 'id', 'imports');
    await archive.saveConversations([FIRST, { ...SECOND, contents: ['shared airship'] }]);
    await archive.owner.request('DELETE', `/imports/${importId}`);

    expect(await listIndexedWords(archive)).not.toContain('airship');
    expect(await archive.findTitles('shared')).toEqual(['First']);
  });

  describe.each([
    ['all', [FIRST, SECOND]],
    ['some', [FIRST]],
  ])('when a re-run adopts %s conversations of a failed import', (_amount, adopted) => {
    it.each(['before', 'after'])('follows them if the failure is reported %s it', async order => {
      const archive = await TestArchive.create(server, [FIRST, SECOND]);
      const [importId] = await selectValues(archive, 'id', 'imports');
      const path = `/imports/${importId}`;
      if (order === 'before') await archive.owner.request('PATCH', path, { status: 'failed' });
      await archive.saveConversations(adopted);
      if (order === 'after') await archive.owner.request('PATCH', path, { status: 'failed' });
      await archive.owner.request('DELETE', path);

      const { results, total } = await archive.fetchPage({ q: 'shared' });
      expect(results.map(({ title }) => title).sort()).toEqual(adopted.map(({ title }) => title));
      expect(total).toBe(adopted.length);
    });
  });

  it('merges the small segments of single pushes', async () => {
    const archive = await TestArchive.create(server);
    const { body } = await archive.owner.request('POST', '/keys', { label: 'Laptop' });
    for (let index = 0; index < 20; index++) {
      await server.requestWith(body.key)('POST', '/push', {
        conversations: [{ messages: [{ role: 'user', content: `pushed ${index}` }] }],
      });
    }
    expect((await selectValues(archive, 'id', 'search_segments')).length).toBeLessThan(8);
    expect(await archive.findTitles('pushed')).toHaveLength(20);
  });

  it('stays exact when one segment is updated and deleted from concurrently', async () => {
    const archive = await TestArchive.create(server, createNotes(12, 'original'));
    const deleted = await Promise.all(
      [4, 5, 6].map(index => archive.findFirstResult(`"note ${index}"`))
    );
    await Promise.all([
      ...createNotes(4, 'revised').map(note => archive.saveConversations([note])),
      ...deleted.map(({ conversationId }) => archive.deleteConversation(conversationId)),
    ]);
    const pages = await Promise.all(
      ['note', 'original', 'revised'].map(q => archive.fetchPage({ q }))
    );
    expect(pages.map(({ total }) => total)).toEqual([9, 5, 4]);
  });
});

describe('an index from an earlier tokenizer version', () => {
  /** Changing the text without re-indexing has the same effect as changing the tokenizer. */
  async function createOutdatedArchive(conversationCount: number): Promise<TestArchive> {
    const archive = await TestArchive.create(server, createNotes(conversationCount, 'old tokens'));
    for (const update of [
      `messages SET content = 'new words'`,
      `conversations SET title = 'new title'`,
      `search_segments SET tokenizer_version = ${TOKENIZER_VERSION - 1}`,
    ]) {
      await server.sql(`UPDATE ${update} WHERE user_id = $1`, [archive.owner.user.id]);
    }
    return archive;
  }

  it.each([
    ['"new words"', 160],
    ['"new title"', 160],
    ['old', 0],
  ])('is rebuilt from the content before %s is answered', async (q, expectedCount) => {
    const archive = await createOutdatedArchive(160);
    expect(await archive.findTitles(q)).toHaveLength(expectedCount);
  });

  it('is still rebuilt if a delete replaced its segment first', async () => {
    const archive = await createOutdatedArchive(3);
    await archive.deleteConversation((await archive.fetchPage({})).results[0]?.conversationId);
    expect(await archive.findTitles('"new words"')).toHaveLength(2);
  });
});
