import { randomUUID } from 'node:crypto';
import {
  hashConversation,
  LIMITS,
  UNKNOWN_MODEL,
  type ArchiveApi,
  type AuthApi,
  type ConversationInput,
  type SearchRequest,
  type Source,
} from '@aforesaid/contract';
import { createCounts } from '@aforesaid/server/__tests__/support/archive-client';
import {
  createAnswer,
  createAttachment,
  createConversation,
  createConversations,
  createPrompt,
  createReasoning,
  createToolOutput,
  createTurns,
  getTimestamp,
} from '@aforesaid/server/__tests__/support/conversations';
import { startTestServer, type TestServer } from '@aforesaid/server/__tests__/support/test-server';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createMemoryApi, createOpenAuth } from '../../dev/memory';
import {
  createAppClient,
  downloadArchive,
  importFile,
  readArchive,
  searchAllPages,
} from './support/app-client';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const IMPLEMENTATIONS = [
  {
    name: 'the in-memory API',
    createServices() {
      const auth = createOpenAuth();
      return { auth, api: createMemoryApi(auth) };
    },
    getCode: async () => '000000',
  },
  {
    name: 'the server',
    createServices: () => createAppClient(server.url),
    getCode: (email: string) => server.nextCode(email),
  },
];

describe.each(IMPLEMENTATIONS)('$name', ({ createServices, getCode }) => {
  let api: ArchiveApi;
  let auth: AuthApi;
  let email: string;

  async function signIn() {
    await auth.requestCode(email);
    await auth.verifyCode(email, await getCode(email));
  }

  beforeEach(async () => {
    ({ api, auth } = createServices());
    email = `${randomUUID()}@example.com`;
    await signIn();
  });

  const startImport = (source: Source = 'chatgpt') =>
    api.createImport({ id: randomUUID(), source, fileName: 'export.zip' });

  async function importConversations(conversations: ConversationInput[], source?: Source) {
    const { id } = await startImport(source);
    const result = await api.uploadBatch(id, {
      batchId: 'batch',
      conversationsJson: JSON.stringify(conversations),
    });
    return { id, ...result };
  }

  const searchTitles = async (request: SearchRequest = {}) =>
    (await api.search(request)).results.map(({ title }) => title);

  const expectApiError = (call: Promise<unknown>, status: number) =>
    expect(call).rejects.toMatchObject({ name: 'ApiError', status });

  describe('session', () => {
    it('restores the signed-in user', async () => {
      expect(await auth.restoreUser()).toEqual({ id: expect.any(String), email });
    });

    it('restores no user after signOut', async () => {
      await auth.signOut();
      expect(await auth.restoreUser()).toBeNull();
    });
  });

  describe('imports', () => {
    it('start with status "parsing" and zero counts', async () => {
      expect(await startImport('claude')).toEqual({
        id: expect.any(String),
        source: 'claude',
        fileName: 'export.zip',
        status: 'parsing',
        counts: createCounts({}),
        error: null,
        failures: [],
        conversationCount: 0,
        apiKeyId: null,
        createdAt: expect.any(String),
      });
    });

    it('are listed newest first', async () => {
      const records = [await startImport(), await startImport()];
      expect(await api.listImports()).toEqual(records.reverse());
    });

    it('deduplicate conversations', async () => {
      await importConversations(createConversations(2));
      const grown = createConversation('id0', { messages: createTurns(1, 2) });

      const { counts } = await importConversations(createConversations(3).with(0, grown));

      expect(counts).toEqual(createCounts({ new: 1, updated: 1, skipped: 1 }));
    });

    it('count a replayed batch once', async () => {
      const { id } = await importConversations(createConversations(2));
      await api.uploadBatch(id, {
        batchId: 'batch',
        conversationsJson: JSON.stringify(createConversations(2)),
      });
      expect(await api.listImports()).toMatchObject([{ counts: createCounts({ new: 2 }) }]);
    });

    it('reject a batch above LIMITS.batchConversations', async () => {
      const conversations = createConversations(LIMITS.batchConversations + 1);
      await expectApiError(importConversations(conversations), 422);
    });

    it('record an error and its failures', async () => {
      const failures = [{ title: 'Title', reason: 'Reason' }];
      const update = { status: 'failed' as const, error: 'Interrupted', failures };
      expect(await api.updateImport((await startImport()).id, update)).toMatchObject(update);
    });

    it('delete only the conversations that they created', async () => {
      await importConversations(createConversations(1));
      await api.deleteImport((await importConversations(createConversations(2))).id);
      expect(await searchTitles()).toEqual(['Title id0']);
    });

    it('adopt the conversations of a failed import', async () => {
      const { id } = await importConversations(createConversations(1));
      await api.updateImport(id, { status: 'failed' });
      await importConversations(createConversations(1));
      await api.deleteImport(id);
      expect(await searchTitles()).toEqual(['Title id0']);
    });
  });

  describe('content hashes', () => {
    const conversation = createConversation('a');

    async function importWithStatus(status: 'uploading' | 'done' | 'failed') {
      const { id } = await importConversations([conversation], 'claude');
      await api.updateImport(id, { status });
    }

    it('equal those that the app computes', async () => {
      await importWithStatus('done');
      expect(await api.listContentHashes('claude')).toEqual([
        { externalId: 'a', contentHash: hashConversation(conversation) },
      ]);
    });

    it('omit other sources', async () => {
      await importWithStatus('done');
      expect(await api.listContentHashes('chatgpt')).toEqual([]);
    });

    it.each(['uploading', 'failed'] as const)('omit an import with status %s', async status => {
      await importWithStatus(status);
      expect(await api.listContentHashes('claude')).toEqual([]);
    });
  });

  describe('with three conversations', () => {
    const regex = createConversation('regex', {
      title: 'Regex',
      model: 'gpt-5',
      createdAt: '2026-02-28T23:30:00.000Z',
      messages: [createPrompt('Match without consuming?', 1), createAnswer('Use a lookahead.', 2)],
    });

    beforeEach(async () => {
      await importConversations([regex], 'chatgpt');
      await importConversations(
        [
          createConversation('b', { title: 'Zürich', model: 'opus', createdAt: getTimestamp(1) }),
          createConversation('c', { title: 'Recent', createdAt: '2026-04-01T00:00:00Z' }),
        ],
        'claude'
      );
    });

    const findRegexId = async () => (await api.search({ q: 'regex' })).results[0]!.conversationId;

    it('search returns the matched message with marks', async () => {
      expect((await api.search({ q: 'lookahead' })).results).toEqual([
        {
          conversationId: expect.any(String),
          title: 'Regex',
          source: 'chatgpt',
          model: 'gpt-5',
          createdAt: regex.createdAt,
          ordinal: 1,
          snippet: { text: 'Use a lookahead.', marks: [[6, 15]] },
          matchCount: 1,
        },
      ]);
    });

    it.each<[SearchRequest, string[]]>([
      [{}, ['Recent', 'Zürich', 'Regex']],
      [{ q: 'zuri' }, ['Zürich']],
      [{ q: '"lookahead use"' }, []],
      [{ q: 'prompt -"zurich"' }, ['Recent']],
      [{ source: ['claude'] }, ['Recent', 'Zürich']],
      [{ model: ['gpt-5', UNKNOWN_MODEL] }, ['Recent', 'Regex']],
      [{ from: '2026-03-01', to: '2026-03-31' }, ['Zürich']],
      [{ from: '2026-03-01', to: '2026-03-01', tz: 'Europe/Zurich' }, ['Zürich', 'Regex']],
    ])('search %j returns %j', async (request, expected) => {
      expect(await searchTitles(request)).toEqual(expected);
    });

    it('getConversation returns the messages in order', async () => {
      const id = await findRegexId();
      const defaults = { kind: 'text', model: null };
      expect(await api.getConversation(id)).toEqual({
        ...regex,
        id,
        source: 'chatgpt',
        importId: expect.any(String),
        messageCount: 2,
        messages: regex.messages.map((message, ordinal) => ({ ...defaults, ...message, ordinal })),
      });
    });

    it('deleteConversation removes one', async () => {
      await api.deleteConversation(await findRegexId());
      expect(await searchTitles()).toEqual(['Recent', 'Zürich']);
    });

    it('listModels includes null', async () => {
      const expected = ['gpt-5', 'opus', null].map(model => ({ model, count: 1 }));
      expect(await api.listModels()).toEqual(expected);
    });

    it('getInsights returns totals and sources', async () => {
      expect(await api.getInsights('Europe/Zurich')).toMatchObject({
        totals: { conversations: 3, messages: 6 },
        sources: [
          { source: 'claude', count: 2 },
          { source: 'chatgpt', count: 1 },
        ],
      });
    });

    it('getAccount returns storage totals', async () => {
      expect(await api.getAccount()).toMatchObject({
        email,
        storage: { conversations: 3, messages: 6, textBytes: 72 },
      });
    });

    it('deleteAccount leaves an empty archive for the next sign-in', async () => {
      await api.createKey('Laptop');
      await api.deleteAccount();
      await signIn();

      expect(await searchTitles()).toEqual([]);
      expect(await api.listImports()).toEqual([]);
      expect(await api.listKeys()).toEqual([]);
    });
  });

  it.each(['', 'prompt'])('pagination returns each result of %j once', async q => {
    const count = LIMITS.searchPageSize + 1;
    await importConversations(createConversations(count));

    const titles = (await searchAllPages(api, { q })).map(({ title }) => title);

    expect(titles.sort()).toEqual(
      createConversations(count)
        .map(({ title }) => title)
        .sort()
    );
  });

  describe('keys', () => {
    it('are returned whole by createKey only', async () => {
      const { key, ...listed } = await api.createKey(' Laptop ');

      expect(listed).toEqual({
        id: expect.any(String),
        label: 'Laptop',
        prefix: key.slice(0, LIMITS.keyPrefixCharacters),
        status: 'active',
        createdAt: expect.any(String),
        lastUsedAt: null,
      });
      expect(await api.listKeys()).toEqual([listed]);
    });

    it('stay listed, newest first, after revokeKey', async () => {
      const { id } = await api.createKey('First');
      await api.createKey('Second');
      await api.revokeKey(id);
      expect(await api.listKeys()).toMatchObject([
        { label: 'Second', status: 'active' },
        { label: 'First', status: 'revoked' },
      ]);
    });

    it.each([' ', 'x'.repeat(LIMITS.keyLabelCharacters + 1)])('reject the label %j', label =>
      expectApiError(api.createKey(label), 422)
    );
  });

  describe('errors', () => {
    it.each(['getConversation', 'deleteConversation', 'deleteImport', 'revokeKey'] as const)(
      '%s returns 404 for an unknown id',
      method => expectApiError(api[method](randomUUID()), 404)
    );

    it.each<[string, SearchRequest]>([
      ['q', { q: 'x'.repeat(LIMITS.queryCharacters + 1) }],
      ['date range', { from: '2026-03-02', to: '2026-03-01' }],
      ['cursor', { cursor: 'invalid' }],
    ])('search returns 400 for an invalid %s', (_, request) =>
      expectApiError(api.search(request), 400)
    );

    it('getInsights returns 400 for an unknown time zone', () =>
      expectApiError(api.getInsights('Mars/Olympus'), 400));
  });

  it('download, deleteAccount, sign-in and restore give an identical archive', async () => {
    const messages = [
      { role: 'system' as const, content: '  leading and trailing whitespace \r\n' },
      createPrompt('数据库 😀 \u2028 "quoted" \\n', 1),
      createAttachment('notes.txt'),
      createReasoning('\ufeffbyte-order mark'),
      createToolOutput('```\nunclosed fence'),
      { ...createAnswer('answer'), model: 'o3', createdAt: '2026-03-01T10:00:00.123456+05:45' },
    ];
    await importConversations([createConversation('a', { model: 'gpt-5', messages })], 'chatgpt');
    await importConversations([createConversation('a', { title: '😀 '.repeat(900) })], 'claude');
    await importConversations([createConversation('time-group:1')], 'gemini');
    await importConversations([createConversation('a', { messages: createTurns(2) })], 'gemini');
    await importConversations([{ externalId: 'a', messages: [createPrompt('defaults')] }], 'local');
    const expected = await readArchive(api);

    const download = await downloadArchive(api);
    await api.deleteAccount();
    await signIn();
    const { error } = await importFile(api, 'aforesaid', download);

    expect(error).toBeNull();
    expect(Object.keys(expected)).toHaveLength(5);
    expect(await readArchive(api)).toEqual(expected);
  });
});
