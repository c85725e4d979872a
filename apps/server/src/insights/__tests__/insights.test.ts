import type { Insights } from '@aforesaid/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { createArchiveClient, type ArchiveClient } from '../../__tests__/support/archive-client';
import {
  createConversation,
  createConversations,
  createPrompt,
  createTurns,
} from '../../__tests__/support/conversations';
import { startTestServer, type TestServer } from '../../__tests__/support/test-server';

let server: TestServer;
let client: ArchiveClient;

beforeAll(async () => {
  vi.setSystemTime('2026-06-15T12:00Z');
  server = await startTestServer();
});
beforeEach(async () => {
  client = createArchiveClient(await server.signIn());
});
afterAll(async () => {
  vi.useRealTimers();
  await server.close();
});

const getInsights = (query = ''): Promise<Insights> => client.fetchJson('GET', `/insights${query}`);

function importWithValues(field: 'createdAt' | 'model', values: (string | null)[]) {
  return client.runImport(
    values.map((value, index) => createConversation(`id${index}`, { [field]: value }))
  );
}

async function getNonZeroMonths(query: string) {
  const { months } = await getInsights(query);
  return Object.fromEntries(months.flatMap(({ month, count }) => (count ? [[month, count]] : [])));
}

describe('GET /insights', () => {
  it('returns twelve zero months for an empty archive', async () => {
    expect(await getInsights()).toEqual({
      totals: { conversations: 0, messages: 0 },
      months: Array(12).fill({ month: expect.any(String), count: 0 }),
      sources: [],
      models: [],
    });
  });

  it.each([
    ['', { '2026-02': 2, '2026-03': 2 }],
    ['?tz=Europe/Berlin', { '2026-02': 1, '2026-03': 2, '2026-04': 1 }],
    ['?tz=Asia/Calcutta', { '2026-03': 2, '2026-04': 2 }],
  ])('counts by month across a DST change, with query %j', async (query, expected) => {
    await importWithValues('createdAt', [
      '2026-02-28T22:59:59.999Z',
      '2026-02-28T23:00:00.000Z',
      '2026-03-31T21:59:59.999Z',
      '2026-03-31T22:00:00.000Z',
    ]);
    expect(await getNonZeroMonths(query)).toEqual(expected);
  });

  it('counts conversations outside the twelve months in the totals only', async () => {
    await importWithValues('createdAt', [
      '2025-06-30T23:59:59Z',
      '2025-07-01T00:00:00Z',
      '2026-07-01T00:00:00Z',
    ]);

    expect(await getNonZeroMonths('')).toEqual({ '2025-07': 1 });
    expect((await getInsights()).totals).toEqual({ conversations: 3, messages: 6 });
  });

  it('orders sources by count', async () => {
    await client.runImport(createConversations(1), { source: 'chatgpt' });
    await client.runImport(createConversations(2), { source: 'claude' });
    expect((await getInsights()).sources).toEqual([
      { source: 'claude', count: 2 },
      { source: 'chatgpt', count: 1 },
    ]);
  });

  it('returns the ten most used models', async () => {
    await importWithValues('model', [...'abcdefghijkk']);
    expect((await getInsights()).models.map(({ model }) => model)).toEqual([...'kabcdefghi']);
  });

  it('returns 400 for an unknown tz', async () => {
    await expect(getInsights('?tz=Mars/Olympus')).rejects.toThrow('400');
  });
});

describe('GET /models', () => {
  const listModels = async () => (await client.fetchJson('GET', '/models')).models;

  it('orders by count, then by name, with null last', async () => {
    await importWithValues('model', [null, 'b', 'a', 'c', 'c']);
    expect(await listModels()).toEqual([
      { model: 'c', count: 2 },
      { model: 'a', count: 1 },
      { model: 'b', count: 1 },
      { model: null, count: 1 },
    ]);
  });

  it('groups blank and "unknown" names with null', async () => {
    await importWithValues('model', [null, ' ', 'unknown']);
    expect(await listModels()).toEqual([{ model: null, count: 3 }]);
  });

  it('is not limited to ten', async () => {
    await importWithValues('model', [...'abcdefghijk']);
    expect(await listModels()).toHaveLength(11);
  });
});

describe('the storage totals of GET /account', () => {
  const getStorage = async () => (await client.fetchJson('GET', '/account')).storage;

  it('count message content in UTF-8 bytes', async () => {
    await client.runImport([createConversation('a', { messages: [createPrompt('aé数😀')] })]);
    expect(await getStorage()).toEqual({ conversations: 1, messages: 1, textBytes: 10 });
  });

  it('count an updated conversation once', async () => {
    await client.runImport([createConversation('a')]);
    await client.runImport([createConversation('a', { messages: createTurns(1, 2) })]);
    expect(await getStorage()).toEqual({ conversations: 1, messages: 4, textBytes: 32 });
  });
});
