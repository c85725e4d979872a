import { LIMITS, TIME_GROUP_ID_PREFIX } from '@aforesaid/contract';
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
  getContents,
  getTimestamp,
} from '../../__tests__/support/conversations';
import { startTestServer, type TestServer } from '../../__tests__/support/test-server';

let server: TestServer;
let client: ArchiveClient;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  client = createArchiveClient(await server.signIn());
});
afterAll(() => server.close());

const deleteImport = (id: string) => client.fetchJson('DELETE', `/imports/${id}`);
const listExternalIds = async () =>
  (await client.listConversations()).map(({ externalId }) => externalId);

describe('a batch', () => {
  it('counts new, updated, skipped and failed conversations', async () => {
    await client.runImport([createConversation('same'), createConversation('grown')]);

    const result = await client.uploadBatch(await client.startImport(), [
      createConversation('new'),
      createConversation('same'),
      createConversation('grown', { messages: createTurns(1, 2) }),
      createConversation('empty', { messages: [] }),
      { externalId: 'invalid', messages: [{ role: 'narrator', content: 'text' }] },
    ]);

    expect(result).toEqual({
      counts: { new: 1, updated: 1, skipped: 2, failed: 1 },
      failures: [{ index: 4, reason: expect.stringContaining('messages[0].role') }],
    });
  });

  it('stores content that is special in SQL, JSON or array literals unchanged', async () => {
    const contents = ['NULL', '{"a","b"}', "'; --", 'C:\\dir\\n', ' a\r\n\tb\n', '😀 数据 \u2028'];
    const messages = contents.map(content => createPrompt(content));
    await client.runImport([createConversation('a', { messages })]);

    const [stored] = await client.listConversations();
    expect(getContents(stored?.messages)).toEqual(contents);
  });

  it.each([
    '2026-03-01',
    '2026-03-01T00:00Z',
    '2026-03-01T00:00:00',
    '2026-03-01T02:00:00+0200',
    '2026-03-01 02:00:00.000000+02',
  ])('accepts the ISO 8601 timestamp %s', async createdAt => {
    await client.runImport([createConversation('a', { createdAt })]);
    expect(await client.searchArchive()).toMatchObject([{ createdAt: '2026-03-01T00:00:00.000Z' }]);
  });

  it('removes NUL characters and repairs lone surrogates', async () => {
    const text = 'a\0b\ud800';
    const fields = { title: text, model: text, messages: [createPrompt(text)] };
    await client.runImport([createConversation('a', fields)]);

    const expected = 'ab\ufffd';
    expect(await client.listConversations()).toMatchObject([
      { title: expected, model: expected, messages: [{ content: expected }] },
    ]);
  });

  it('replaces the search index of an updated conversation and keeps its id', async () => {
    await client.runImport([createConversation('a', { messages: [createAnswer('quokka')] })]);
    const [original] = await client.searchArchive('quokka');

    await client.runImport([createConversation('a', { messages: [createAnswer('wombat')] })]);

    expect(await client.searchArchive('quokka')).toEqual([]);
    expect(await client.searchArchive('wombat')).toMatchObject([
      { conversationId: original!.conversationId },
    ]);
  });

  it('treats the same externalId from another source as another conversation', async () => {
    await client.runImport([createConversation('a')], { source: 'chatgpt' });
    const { counts } = await client.runImport([createConversation('a')], { source: 'claude' });
    expect(counts).toEqual(createCounts({ new: 1 }));
  });

  it('returns 404 after its import is deleted', async () => {
    const importId = await client.startImport();
    await deleteImport(importId);
    await expect(client.uploadBatch(importId, createConversations(1))).rejects.toThrow('404');
  });
});

describe('batch limits', () => {
  it('reject more than LIMITS.batchConversations with 422', async () => {
    const conversations = createConversations(LIMITS.batchConversations + 1);
    await expect(client.runImport(conversations)).rejects.toThrow('422');
    expect(await listExternalIds()).toEqual([]);
  });

  it('accept one conversation larger than LIMITS.batchBytes', async () => {
    const messages = [createAnswer(`${' '.repeat(LIMITS.batchBytes)}quokka`)];
    await client.runImport([createConversation('a', { messages })]);
    expect(await client.searchArchive('quokka')).toHaveLength(1);
  });

  it('fail only the conversation that exceeds LIMITS.conversationBytes', async () => {
    const messages = [createAnswer('x'.repeat(LIMITS.conversationBytes))];
    const conversations = [createConversation('a'), createConversation('b', { messages })];

    expect(await client.uploadBatch(await client.startImport(), conversations)).toEqual({
      counts: createCounts({ new: 1, failed: 1 }),
      failures: [{ index: 1, reason: 'It is larger than 32 MB.' }],
    });
  });
});

describe('a replayed batchId', () => {
  it('returns the first result and is counted once', async () => {
    const importId = await client.startImport();
    const first = await client.uploadBatch(importId, createConversations(2), 'batch');

    expect(await client.uploadBatch(importId, createConversations(2), 'batch')).toEqual(first);
    expect(await client.listImports()).toMatchObject([{ counts: createCounts({ new: 2 }) }]);
  });

  it('stores nothing, even with a different body', async () => {
    const importId = await client.startImport();
    await client.uploadBatch(importId, [createConversation('a')], 'batch');
    await client.uploadBatch(importId, [createConversation('b')], 'batch');
    expect(await listExternalIds()).toEqual(['a']);
  });

  it('is a new batch in another import', async () => {
    await client.uploadBatch(await client.startImport(), [createConversation('a')], 'batch');
    await client.uploadBatch(await client.startImport(), [createConversation('b')], 'batch');
    expect(await listExternalIds()).toEqual(['a', 'b']);
  });
});

describe.each(['chatgpt', 'gemini'] as const)('concurrent %s imports', source => {
  it('store each conversation once, whatever their order', async () => {
    const conversations = createConversations(20);
    const batches = [conversations, conversations.toReversed(), conversations];

    const records = await Promise.all(batches.map(batch => client.runImport(batch, { source })));

    expect(records.map(({ counts }) => counts.new).sort()).toEqual([0, 0, 20]);
    expect(await client.searchArchive()).toHaveLength(20);
  });

  it('end with the newest version', async () => {
    const versions = [2, 3, 1].map(number =>
      createConversation('a', { title: `Version ${number}`, updatedAt: getTimestamp(number) })
    );
    await Promise.all(versions.map(version => client.runImport([version], { source })));
    expect(await client.searchArchive()).toMatchObject([{ title: 'Version 3' }]);
  });
});

describe('deleting an import', () => {
  const grown = createConversation('a', { messages: createTurns(1, 2) });

  it('removes the conversations that it created, even if a later import updated them', async () => {
    const first = await client.runImport([createConversation('a')]);
    await client.runImport([grown, createConversation('b')]);
    await deleteImport(first.id);
    expect(await listExternalIds()).toEqual(['b']);
  });

  it('keeps the conversations that it only updated', async () => {
    await client.runImport([createConversation('a')]);
    const second = await client.runImport([grown, createConversation('b')]);
    await deleteImport(second.id);

    expect(second.conversationCount).toBe(1);
    expect(await client.listConversations()).toMatchObject([{ externalId: 'a', messageCount: 4 }]);
  });

  it('that failed keeps the conversations that a re-run skipped or updated', async () => {
    const conversations = ['a', 'b', 'c'].map(id => createConversation(id));
    const failed = await client.runImport(conversations, { status: 'failed' });
    await client.runImport([grown, createConversation('b')]);
    await deleteImport(failed.id);
    expect(await listExternalIds()).toEqual(['a', 'b']);
  });

  it('that was marked failed only after the re-run keeps them too', async () => {
    const interrupted = await client.runImport([createConversation('a')], { status: 'uploading' });
    await client.runImport([createConversation('a')]);
    await client.fetchJson('PATCH', `/imports/${interrupted.id}`, { status: 'failed' });
    await deleteImport(interrupted.id);
    expect(await listExternalIds()).toEqual(['a']);
  });

  it('that failed keeps them when one of its batches arrived during the re-run', async () => {
    const failed = await client.runImport([], { status: 'failed' });
    await client.runImport([createConversation('a')], { status: 'uploading' });
    await client.uploadBatch(failed.id, [createConversation('a')]);
    await deleteImport(failed.id);
    expect(await listExternalIds()).toEqual(['a']);
  });
});

describe('Gemini exports with and without chat links', () => {
  const gemini = { source: 'gemini' } as const;
  const grouped = [createConversation(`${TIME_GROUP_ID_PREFIX}1`, { messages: createTurns(1, 2) })];
  const linked = [
    createConversation('a', { messages: createTurns(1) }),
    createConversation('b', { messages: createTurns(2) }),
  ];

  it.each([
    ['linked last', [grouped, linked]],
    ['linked first', [linked, grouped]],
    ['grouped twice', [grouped, linked, grouped]],
  ])('leave only the linked chats: %s', async (_, exports) => {
    for (const conversations of exports) await client.runImport(conversations, gemini);
    expect(await listExternalIds()).toEqual(['a', 'b']);
  });

  it('leave only the linked chats when concurrent batches replace one time group', async () => {
    await client.runImport(grouped, gemini);
    await Promise.all(linked.map(chat => client.runImport([chat], gemini)));
    expect(await listExternalIds()).toEqual(['a', 'b']);
  });

  it('leave only the linked chats when both are imported concurrently', async () => {
    await Promise.all([grouped, linked].map(batch => client.runImport(batch, gemini)));
    expect(await listExternalIds()).toEqual(['a', 'b']);
  });

  it('keep the replaced turns when the linked import is deleted', async () => {
    await client.runImport(grouped, gemini);
    await deleteImport((await client.runImport(linked, gemini)).id);
    expect(await listExternalIds()).toEqual(['a', 'b']);
  });
});

describe('an import record', () => {
  it('adds the conversations that the device skipped, and counts undelivered ones as failed', async () => {
    const importId = await client.startImport();
    await client.uploadBatch(importId, createConversations(3));

    const update = { status: 'done', tally: { read: 10, skipped: 2 } };
    const { counts } = await client.fetchJson('PATCH', `/imports/${importId}`, update);

    expect(counts).toEqual({ new: 3, updated: 0, skipped: 2, failed: 5 });
  });

  it('is not reopened by a delayed progress update', async () => {
    const { id } = await client.runImport([]);
    const record = await client.fetchJson('PATCH', `/imports/${id}`, { status: 'uploading' });
    expect(record.status).toBe('done');
  });

  it('is unchanged by a repeated POST /imports', async () => {
    const record = await client.runImport(createConversations(1));
    const repeated = { id: record.id, source: 'claude', fileName: 'other.zip' };
    expect(await client.fetchJson('POST', '/imports', repeated)).toEqual(record);
  });
});
