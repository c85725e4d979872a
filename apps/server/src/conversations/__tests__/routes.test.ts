import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createArchiveClient, type ArchiveClient } from '../../__tests__/support/archive-client';
import {
  createAnswer,
  createConversation,
  createTurns,
} from '../../__tests__/support/conversations';
import { startTestServer, type TestServer } from '../../__tests__/support/test-server';
import { lockNames } from '../lock-names';

let server: TestServer;
let client: ArchiveClient;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  client = createArchiveClient(await server.signIn());
});
afterAll(() => server.close());

describe('GET /conversations/:id', () => {
  const LARGE_CONTENT = '数据 '.repeat(10_000);

  async function fetchConversation(content: string, acceptEncoding: string) {
    await client.runImport([createConversation('a', { messages: [createAnswer(content)] })]);
    const [result] = await client.searchArchive();
    return client.request('GET', `/conversations/${result!.conversationId}`, undefined, {
      'Accept-Encoding': acceptEncoding,
    });
  }

  it('compresses a large response', async () => {
    const { headers, body } = await fetchConversation(LARGE_CONTENT, 'gzip');

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': 'no-store',
    });
    expect(body.messages[0].content).toBe(LARGE_CONTENT);
  });

  it('does not compress a small response', async () => {
    const { headers } = await fetchConversation('answer', 'gzip');
    expect(headers.get('Content-Encoding')).toBeNull();
  });

  it('does not compress for a client that accepts no encoding', async () => {
    const { headers, body } = await fetchConversation(LARGE_CONTENT, 'identity');

    expect(headers.get('Content-Encoding')).toBeNull();
    expect(body.messages[0].content).toBe(LARGE_CONTENT);
  });
});

describe('DELETE /conversations/:id', () => {
  const BLOCKED_BACKENDS_SQL = `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;

  const waitForBlockedBackends = (count: number) =>
    expect.poll(() => server.sql(BLOCKED_BACKENDS_SQL), { timeout: 8000 }).toHaveLength(count);

  it('does not deadlock with a batch that adopts the conversation', async () => {
    const unchanged = createConversation('a');
    await client.runImport([unchanged, createConversation('b')], { status: 'failed' });
    const [target] = await client.listConversations();
    const updated = createConversation('b', { messages: createTurns(1, 2) });

    // Queues the batch for the segment lock before the delete starts.
    const requests = await server.db.asUser(client.user.id, async tx => {
      await lockNames(tx, ['search segments']);
      const rerun = client.runImport([unchanged, updated]);
      await waitForBlockedBackends(1);
      const deletion = client.fetchJson('DELETE', `/conversations/${target!.id}`);
      await waitForBlockedBackends(2);
      return [rerun, deletion];
    });
    await Promise.all(requests);

    expect(await client.searchArchive('prompt')).toMatchObject([{ title: 'Title b' }]);
  });
});
