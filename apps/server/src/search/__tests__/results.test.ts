import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../__tests__/support/test-server';
import { getMarkedTexts, TestArchive, type TestConversation } from './test-archive';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const FILLER = 'and so on '.repeat(60);

describe('ranking', () => {
  let archive: TestArchive;
  beforeAll(async () => {
    archive = await TestArchive.create(server, [
      { title: 'Spread', contents: ['sourdough sourdough', 'starter starter'] },
      { title: 'Together', contents: [`sourdough ${FILLER} starter`] },
      { title: 'Sparse', contents: [`walrus ${FILLER}`], createdAt: '2026-06-01T00:00:00Z' },
      { title: 'Dense', contents: ['walrus, walrus, walrus'] },
      { title: 'Older', contents: ['heron'] },
      { title: 'Newer', contents: ['heron'], createdAt: '2026-06-01T00:00:00Z' },
      { title: 'Completion', contents: ['cartography'], createdAt: '2026-06-01T00:00:00Z' },
      { title: 'Exact', contents: ['cart'] },
      { title: 'Message', contents: ['lisbon'], createdAt: '2026-06-01T00:00:00Z' },
      { title: 'Lisbon', contents: ['a trip'] },
    ]);
  });

  it.each([
    ['a single-message match above a spread one', 'sourdough starter', ['Together', 'Spread']],
    ['by relevance before recency', 'walrus', ['Dense', 'Sparse']],
    ['equally relevant matches by recency', 'heron', ['Newer', 'Older']],
    ['a whole word above a completion', 'cart', ['Exact', 'Completion']],
    ['a title above an equal message', 'lisbon', ['Lisbon', 'Message']],
  ])('ranks %s', async (_rule, q, expected) => {
    expect(await archive.findTitles(q)).toEqual(expected);
  });
});

describe('a result', () => {
  let archive: TestArchive;
  beforeAll(async () => {
    archive = await TestArchive.create(server, [
      {
        title: 'Fruit',
        source: 'claude',
        model: 'claude-opus-4',
        contents: ['red apples', `red ${FILLER} pears`, '## **Red** `pears`', 'green pears'],
      },
      {
        title: 'Patterns',
        contents: [`regex ${FILLER} lookahead ${FILLER} one regex with lookahead ${FILLER}`],
      },
      {
        title: 'Manual',
        contents: [`valve ${FILLER} gasket ${FILLER.repeat(40)} the valve gasket ${FILLER}`],
      },
      { title: 'Long thread', contents: [...Array<string>(300).fill('continue'), 'conclusion'] },
    ]);
  });

  it('describes the conversation and its best message, without Markdown', async () => {
    expect(await archive.findFirstResult('red pears')).toEqual({
      conversationId: expect.any(String),
      title: 'Fruit',
      source: 'claude',
      model: 'claude-opus-4',
      createdAt: '2026-03-01T12:00:00.000Z',
      ordinal: 2,
      matchCount: 2,
      snippet: {
        text: 'Red pears',
        marks: [
          [0, 3],
          [4, 9],
        ],
      },
    });
  });

  it.each([
    ['a word', 'pears', 3],
    ['a phrase', '"red pears"', 1],
    ['any word, when none has them all', 'apples green', 2],
  ])('counts the messages that contain %s', async (_kind, q, expected) => {
    expect((await archive.findFirstResult(q)).matchCount).toBe(expected);
  });

  it('shows where the words are closest together', async () => {
    const { snippet } = await archive.findFirstResult('lookahead regex');
    expect(snippet.text).toContain('one regex with lookahead');
  });

  it('shows where the words are closest together in a message of several passages', async () => {
    const { snippet } = await archive.findFirstResult('gasket valve');
    expect(getMarkedTexts(snippet)).toEqual(['valve', 'gasket']);
  });

  it('shows the first prompt when only the title matches', async () => {
    expect(await archive.findFirstResult('fruit')).toMatchObject({
      ordinal: null,
      matchCount: 0,
      snippet: { text: 'red apples', marks: [] },
    });
  });

  it('reports an ordinal above 255', async () => {
    expect((await archive.findFirstResult('conclusion')).ordinal).toBe(300);
  });
});

describe('paging', () => {
  const createNotes = (label: string, count: number): TestConversation[] =>
    Array.from({ length: count }, (_, index) => ({
      title: `${label} ${index}`,
      contents:
        index % 3 === 0 ? ['weekly', 'report'] : [`weekly report ${'x '.repeat((index % 7) * 20)}`],
    }));
  let archive: TestArchive;
  beforeAll(async () => {
    archive = await TestArchive.create(server, createNotes('Note', 90));
  });

  it.each([
    ['', [30, 30, 30]],
    ['weekly report', [30, 30, 30]],
    ['"weekly report"', [30, 30]],
  ])('returns full pages and no trailing empty one for q=%j', async (q, expected) => {
    const pages = await archive.fetchAllPages({ q });
    expect(pages.map(({ results }) => results.length)).toEqual(expected);
  });

  it.each([
    ['', 90],
    ['weekly report', 90],
    ['"note 7"', 1],
    ['"weekly report"', null],
    ['absent', 0],
  ])('reports the total for q=%j as %s', async (q, expected) => {
    expect((await archive.fetchPage({ q })).total).toBe(expected);
  });

  it.each(['', 'weekly report'])('returns each match of q=%j once during an import', async q => {
    const growingArchive = await TestArchive.create(server, createNotes('Note', 70));
    const expected = await growingArchive.findTitles(q);

    const titles: string[] = [];
    let cursor: string | undefined;
    do {
      const [page] = await Promise.all([
        growingArchive.fetchPage({ q, cursor }),
        growingArchive.saveConversations(createNotes(`Imported ${titles.length}`, 15)),
      ]);
      titles.push(...page.results.map(({ title }) => title));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);

    expect(titles.filter(title => title.startsWith('Note'))).toEqual(expected);
    expect(new Set(titles).size).toBe(titles.length);
  });
});
