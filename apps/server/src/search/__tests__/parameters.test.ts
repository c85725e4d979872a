import { UNKNOWN_MODEL, type SearchRequest } from '@aforesaid/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../__tests__/support/test-server';
import { TestArchive } from './test-archive';

let server: TestServer;
let archive: TestArchive;
beforeAll(async () => {
  server = await startTestServer();
  const contents = ['travel plans'];
  archive = await TestArchive.create(server, [
    {
      title: 'A',
      contents,
      source: 'claude',
      model: 'opus',
      createdAt: '2026-02-28T23:59:59.999Z',
    },
    { title: 'B', contents, source: 'claude', createdAt: '2026-03-01T00:00:00Z' },
    { title: 'C', contents, source: 'chatgpt', model: 'gpt-5', createdAt: '2026-03-29T22:30:00Z' },
    { title: 'D', contents, source: 'gemini', createdAt: '2026-03-31T23:59:59.999Z' },
    { title: 'E', contents, source: 'claude', model: 'opus', createdAt: '2026-04-01T00:00:00Z' },
  ]);
});
afterAll(() => server.close());

describe.each(['', 'travel'])('filters with q=%j', q => {
  const MARCH = { from: '2026-03-01', to: '2026-03-31' };

  it.each<[string, SearchRequest, string[]]>([
    ['several sources', { source: ['chatgpt', 'gemini'] }, ['D', 'C']],
    ['a model and Unknown', { model: ['gpt-5', UNKNOWN_MODEL] }, ['D', 'C', 'B']],
    ['both end days', MARCH, ['D', 'C', 'B']],
    ['a start day alone', { from: '2026-03-31' }, ['E', 'D']],
    ['an end day alone', { to: '2026-03-01' }, ['B', 'A']],
    ['days east of UTC', { ...MARCH, tz: 'Asia/Tokyo' }, ['C', 'B', 'A']],
    ['days west of UTC', { ...MARCH, tz: 'America/Los_Angeles' }, ['E', 'D', 'C']],
    ['a 23-hour end day', { to: '2026-03-29', tz: 'Europe/Berlin' }, ['B', 'A']],
    ['the widest dates', { from: '0000-01-01', to: '9999-12-31' }, ['E', 'D', 'C', 'B', 'A']],
    ['all kinds with AND', { ...MARCH, source: ['claude'], model: [UNKNOWN_MODEL] }, ['B']],
  ])('apply %s', async (_name, filters, expected) => {
    expect(await archive.findTitles(q, filters)).toEqual(expected);
  });
});

it('starts a day at the first of two midnights', async () => {
  const havanaArchive = await TestArchive.create(server, [
    { title: 'Early', contents: ['text'], createdAt: '2026-11-01T04:30:00Z' },
  ]);
  const filters = { from: '2026-11-01', tz: 'America/Havana' };
  expect(await havanaArchive.findTitles('', filters)).toEqual(['Early']);
});

describe('GET /models', () => {
  it('counts the conversations of each model', async () => {
    const { body } = await archive.owner.request('GET', '/models');
    expect(new Set(body.models)).toEqual(
      new Set([
        { model: 'opus', count: 2 },
        { model: null, count: 2 },
        { model: 'gpt-5', count: 1 },
      ])
    );
  });
});

describe('invalid parameters', () => {
  it.each([
    ['a query of 201 characters', `q=${'a'.repeat(201)}`, '200 characters'],
    ['a nonexistent day', 'from=2026-02-30', 'YYYY-MM-DD'],
    ['another date format', 'to=03/01/2026', 'YYYY-MM-DD'],
    ['a reversed date range', 'from=2026-03-02&to=2026-03-01', 'ends before it starts'],
    ['an unknown time zone', 'tz=Mars/Olympus', 'time zone'],
    ['an unknown source', 'source=bard', 'source'],
    ['a malformed cursor', 'q=travel&cursor=abc', 'cursor'],
  ])('rejects %s with 400', async (_name, parameters, expectedMessage) => {
    const { status, body } = await archive.owner.request('GET', `/search?${parameters}`);
    expect(status).toBe(400);
    expect(body.error.message).toContain(expectedMessage);
  });

  it("rejects another query's cursor with 400", async () => {
    const pagedArchive = await TestArchive.create(
      server,
      Array.from({ length: 31 }, (_, index) => ({ title: `Note ${index}`, contents: ['text'] }))
    );
    const { nextCursor } = await pagedArchive.fetchPage({ q: 'note' });
    const reply = await pagedArchive.owner.request('GET', `/search?q=text&cursor=${nextCursor}`);
    expect(reply.status).toBe(400);
  });
});

describe('unusual input', () => {
  it.each([
    '?!…',
    '🙂'.repeat(200),
    '""',
    '-"',
    '\0',
    '%_\\',
    "'; DROP TABLE messages; --",
    "!x & (y | z) <-> 'w':*",
    '数据'.repeat(100),
    'ﷺ'.repeat(200),
  ])('returns an empty page for query %#', async q => {
    expect(await archive.fetchPage({ q })).toEqual({
      results: [],
      nextCursor: null,
      total: 0,
      suggestion: null,
    });
  });

  it('treats tsquery operators as punctuation', async () => {
    expect(await archive.findTitles('!travel & (plans:*)')).toHaveLength(5);
  });

  const FRAGMENTS = [
    ...'"“”-  \n\0\'\\:*&|!(){},$%<>#+_.aZ0éßİ数ラｶﾞ한ข้ำकिعَש𠮷🙂½ﷺ㍿',
    ...['\u0301', '\u200d', '\u{10ffff}', '<->', 'NULL', 'travel', 'plnas', ' -"', "'; --"],
  ];
  const arbitraryText = fc.oneof(
    fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 30, size: 'max' }),
    fc.string({ unit: 'binary', maxLength: 200, size: 'max' })
  );

  it('returns 200 for any query within the length limit', async () => {
    await fc.assert(
      fc.asyncProperty(arbitraryText, async q => {
        const reply = await archive.owner.request('GET', `/search?${new URLSearchParams({ q })}`);
        expect(reply.status).toBe(200);
      }),
      { seed: 20270108, numRuns: 300 }
    );
  });

  it('returns 200 or 400 for any filter or cursor value', async () => {
    const arbitraryName = fc.constantFrom('source', 'model', 'from', 'to', 'tz', 'cursor');
    await fc.assert(
      fc.asyncProperty(arbitraryName, arbitraryText, async (name, value) => {
        const parameters = new URLSearchParams({ q: 'travel', [name]: value });
        const reply = await archive.owner.request('GET', `/search?${parameters}`);
        expect(reply.status).toBeOneOf([200, 400]);
      }),
      { seed: 20270108, numRuns: 120 }
    );
  });
});
