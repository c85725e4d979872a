import { LIMITS, type CreatedKey } from '@aforesaid/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createArchiveClient,
  createCounts,
  type ArchiveClient,
} from '../../__tests__/support/archive-client';
import {
  createAnswer,
  createConversation,
  createConversations,
  createPrompt,
  createTurns,
} from '../../__tests__/support/conversations';
import { startTestServer, type TestServer } from '../../__tests__/support/test-server';

const MINIMAL = { messages: [createPrompt('What is a quokka?'), createAnswer('A marsupial.')] };

let server: TestServer;
let client: ArchiveClient;
let apiKey: CreatedKey;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  client = createArchiveClient(await server.signIn());
  apiKey = await client.fetchJson('POST', '/keys', { label: 'Laptop' });
});
afterAll(() => server.close());

const pushBody = (body: unknown, key = apiKey.key) =>
  server.requestWith(key)('POST', '/push', body);
const pushConversations = (conversations: unknown[], key?: string) =>
  pushBody({ conversations }, key);
const createBodyOfSize = (bytes: number) =>
  JSON.stringify({ conversations: [MINIMAL] }).padEnd(bytes);

describe('an accepted push', () => {
  it('returns 201 with counts and one result per conversation', async () => {
    await pushConversations([createConversation('same'), createConversation('grown')]);

    const { status, body } = await pushConversations([
      createConversation('new'),
      createConversation('same'),
      createConversation('grown', { messages: createTurns(1, 2) }),
      createConversation('empty', { messages: [] }),
    ]);

    expect(status).toBe(201);
    expect(body).toEqual({
      counts: createCounts({ new: 1, updated: 1, skipped: 2 }),
      results: [
        { index: 0, externalId: 'new', id: expect.any(String), status: 'new' },
        { index: 1, externalId: 'same', id: expect.any(String), status: 'skipped' },
        { index: 2, externalId: 'grown', id: expect.any(String), status: 'updated' },
        { index: 3, externalId: 'empty', id: null, status: 'skipped' },
      ],
    });
  });

  it('is searchable with source "local", its model and the first prompt as title', async () => {
    await pushConversations([{ ...MINIMAL, model: 'qwen3-14b' }]);
    expect(await client.searchArchive('marsupial')).toMatchObject([
      { source: 'local', model: 'qwen3-14b', title: 'What is a quokka?', ordinal: 1 },
    ]);
  });

  it('changes nothing when repeated without externalId or timestamps', async () => {
    await pushConversations([MINIMAL]);
    const expected = await client.listConversations();

    expect((await pushConversations([MINIMAL])).body.counts).toEqual(createCounts({ skipped: 1 }));
    expect(await client.listConversations()).toEqual(expected);
  });

  it('can be exactly LIMITS.pushBytes long', async () => {
    expect((await pushBody(createBodyOfSize(LIMITS.pushBytes))).status).toBe(201);
  });

  it('can have exactly LIMITS.pushConversations', async () => {
    const { body } = await pushConversations(createConversations(LIMITS.pushConversations));
    expect(body.counts.new).toBe(LIMITS.pushConversations);
  });
});

describe("a key's pushes", () => {
  it('are listed as one import, also when they are concurrent', async () => {
    await Promise.all(createConversations(3).map(item => pushConversations([item])));
    expect(await client.listImports()).toMatchObject([
      { source: 'local', fileName: 'Laptop', apiKeyId: apiKey.id, conversationCount: 3 },
    ]);
  });

  it('start a new import after theirs is deleted', async () => {
    await pushConversations([createConversation('a')]);
    await client.fetchJson('DELETE', `/imports/${(await client.listImports())[0]!.id}`);

    await pushConversations([createConversation('b')]);

    expect(await client.listImports()).toMatchObject([{ conversationCount: 1 }]);
  });
});

describe('a rejected push stores nothing and returns', () => {
  async function expectRejection(response: { status: number }, expectedStatus: number) {
    expect(response.status).toBe(expectedStatus);
    expect(await client.listImports()).toEqual([]);
    expect(await client.searchArchive()).toEqual([]);
  }

  it('401 for an unknown key', async () => {
    await expectRejection(await pushConversations([MINIMAL], `${apiKey.key}x`), 401);
  });

  it('401 for a revoked key', async () => {
    await client.fetchJson('POST', `/keys/${apiKey.id}/revoke`);
    await expectRejection(await pushConversations([MINIMAL]), 401);
  });

  it('413 above LIMITS.pushBytes', async () => {
    await expectRejection(await pushBody(createBodyOfSize(LIMITS.pushBytes + 1)), 413);
  });

  it('413 above LIMITS.pushConversations', async () => {
    const conversations = createConversations(LIMITS.pushConversations + 1);
    await expectRejection(await pushConversations(conversations), 413);
  });

  it('422 with the index of every invalid conversation and message', async () => {
    const messages = [{ content: 'no role' }, createPrompt('valid'), { role: 'user' }];

    const response = await pushConversations([MINIMAL, { messages }, { title: 'No messages' }, 7]);

    await expectRejection(response, 422);
    expect(response.body.error.details).toMatchObject([
      { conversation: 1, message: 0, path: 'conversations[1].messages[0].role' },
      { conversation: 1, message: 2, path: 'conversations[1].messages[2].content' },
      { conversation: 2, message: null, path: 'conversations[2].messages' },
      { conversation: 3, message: null, path: 'conversations[3]' },
    ]);
  });

  it('422 with the expected shape for a body without "conversations"', async () => {
    const response = await pushBody(MINIMAL);

    await expectRejection(response, 422);
    expect(response.body.error.details).toMatchObject([
      { conversation: null, message: null, reason: expect.stringContaining('{"conversations": [') },
    ]);
  });

  it('429 with Retry-After above LIMITS.pushRequestsPerMinute', async () => {
    for (let count = 0; count < LIMITS.pushRequestsPerMinute; count++) await pushConversations([]);

    const response = await pushConversations([MINIMAL]);

    await expectRejection(response, 429);
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });
});
