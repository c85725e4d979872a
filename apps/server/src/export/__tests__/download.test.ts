import { randomBytes } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { ARCHIVE_MANIFEST } from '@aforesaid/contract';
import { BlobReader, TextWriter, ZipReader } from '@zip.js/zip.js';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createArchiveClient, type ArchiveClient } from '../../__tests__/support/archive-client';
import {
  createAnswer,
  createConversation,
  createConversations,
} from '../../__tests__/support/conversations';
import { gate } from '../../__tests__/support/gate';
import { startTestServer, type TestServer } from '../../__tests__/support/test-server';
import { createLogger } from '../../log';
import { streamArchive } from '../stream-archive';

let server: TestServer;
let client: ArchiveClient;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  client = createArchiveClient(await server.signIn());
});
afterAll(() => server.close());

/** Maps each path in the zip to its content. */
async function extractFiles(response: Response) {
  const zip = new ZipReader(new BlobReader(await response.blob()), { checkSignature: true });
  const files: Record<string, string> = {};
  for (const entry of await zip.getEntries()) {
    if (!entry.directory) files[entry.filename] = await entry.getData(new TextWriter());
  }
  return files;
}

const createLink = async (): Promise<string> =>
  (await client.fetchJson('POST', '/account/export-link')).path;

describe('GET /account/export', () => {
  const downloadArchive = () =>
    fetch(`${server.url}/account/export`, {
      headers: { Authorization: `Bearer ${client.accessToken}` },
    });

  it("returns a manifest, JSON Lines and Markdown of the user's own conversations", async () => {
    const conversation = createConversation('a', { title: 'Zürich', model: 'o3' });
    await client.runImport([conversation]);
    await createArchiveClient(await server.signIn()).runImport([createConversation('other')]);

    const files = await extractFiles(await downloadArchive());

    expect(files).toEqual({
      [ARCHIVE_MANIFEST]: expect.stringContaining('"version": 1'),
      'data/chatgpt-001.jsonl': expect.any(String),
      'markdown/ChatGPT/2026-03-01 Zürich.md': expect.stringMatching(/^# Zürich\n.*answer 1\n$/s),
    });
    expect(JSON.parse(files['data/chatgpt-001.jsonl']!)).toEqual(conversation);
  });

  it("does not wait for seven other users' unfinished downloads", async () => {
    const otherUsers = await Promise.all(Array.from({ length: 7 }, () => server.signIn()));
    const completion = gate();
    const otherDownloads = otherUsers.map(({ user }) =>
      server.db.asUser(user.id, () => completion.opened, { access: 'read', lane: 'download' })
    );

    const files = await downloadArchive().then(extractFiles).finally(completion.open);

    await Promise.all(otherDownloads);
    expect(files).toHaveProperty([ARCHIVE_MANIFEST]);
  });

  it('returns only the manifest for an empty archive', async () => {
    expect(Object.keys(await extractFiles(await downloadArchive()))).toEqual([ARCHIVE_MANIFEST]);
  });
});

describe('an export link', () => {
  it('downloads an attachment without an Authorization header', async () => {
    const { headers } = await server.request('GET', await createLink());
    expect(headers.get('Content-Disposition')).toMatch(
      /^attachment; filename="aforesaid-.+\.zip"$/
    );
  });

  it('works once, also under concurrent requests', async () => {
    const link = await createLink();
    const responses = await Promise.all([1, 2, 3].map(() => server.request('GET', link)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it('is not consumed by a HEAD request', async () => {
    const link = await createLink();
    await server.request('HEAD', link);
    expect((await server.request('GET', link)).status).toBe(200);
  });

  it('expires after one minute', async () => {
    const link = await createLink();
    await server.sql(`UPDATE export_links SET expires_at = expires_at - interval '1 minute'`);
    expect((await server.request('GET', link)).body.error.code).toBe('link_expired');
  });
});

// Without a socket's buffers, an unread body holds the download at its first pages.
describe('a download blocked by backpressure', () => {
  const CONVERSATION_COUNT = 8;
  const OPEN_TRANSACTIONS = `FROM pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend'
      AND xact_start IS NOT NULL AND pid <> pg_backend_pid()`;

  async function startDownload() {
    const messages = [createAnswer(randomBytes(200_000).toString('hex'))];
    const { id } = await client.runImport(createConversations(CONVERSATION_COUNT, { messages }));
    const response = new PassThrough();
    const services = { db: server.db, log: createLogger('silent') };
    return {
      importId: id,
      response,
      body: await streamArchive(services, client.user.id, response),
    };
  }

  it('reads one snapshot, unaffected by later deletes and imports', async () => {
    const { importId, body } = await startDownload();
    await client.fetchJson('DELETE', `/imports/${importId}`);
    await client.runImport([createConversation('late')], { source: 'local' });

    const paths = Object.keys(await extractFiles(new Response(body)));

    expect(paths.filter(path => path.endsWith('.md'))).toEqual(
      Array(CONVERSATION_COUNT).fill(expect.stringContaining('ChatGPT'))
    );
  });

  it('ends its transaction when the client disconnects', async () => {
    const { response } = await startDownload();
    response.destroy();
    await expect
      .poll(() => server.sql(`SELECT ${OPEN_TRANSACTIONS}`), { timeout: 20_000 })
      .toEqual([]);
  });

  it('destroys the response when the database connection is lost', async () => {
    const { response, body } = await startDownload();
    await server.sql(`SELECT pg_terminate_backend(pid, 20000) ${OPEN_TRANSACTIONS}`);

    await expect(new Response(body).blob()).rejects.toThrow();
    expect(response.destroyed).toBe(true);
  });
});
