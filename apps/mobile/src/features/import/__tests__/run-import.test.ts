import { ApiError, UnreachableError } from '@aforesaid/contract';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createMemoryApi } from '../../../../../../dev/memory';
import { buildChatGptRecord, buildClaudeRecord } from '../../../../../../test/fixtures';
import { createDevice } from '../../../api/__tests__/support/device';
import { createProcessLocks } from '../../../platform/native/process-locks';
import { createImportJournal } from '../import-journal';
import { runImport } from '../run-import';

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout'] }));
afterEach(() => void vi.useRealTimers());

const chats = (count: number) =>
  Array.from({ length: count }, (_, n) =>
    buildChatGptRecord({ title: `Chat ${n}`, turns: ['Q', 'A'] })
  );

function fileOf(records: unknown) {
  const text = JSON.stringify(records);
  return {
    path: 'conversations.json',
    size: text.length,
    storedSize: text.length,
    async *readText() {
      yield text;
    },
    listZip: () => Promise.reject(new Error('Not a zip')),
  };
}

function setUp() {
  const server = createMemoryApi();
  const api = { ...server };
  const device = createDevice();
  const launch = () =>
    createImportJournal({ storage: device.storage, locks: createProcessLocks() }, api, 'user');
  const journal = launch();

  async function run(records: unknown, request = {}) {
    let result;
    void runImport({ api, journal, kind: 'chatgpt', file: fileOf(records), ...request }).then(
      ended => (result = ended)
    );
    while (!result) await vi.advanceTimersByTimeAsync(500);
    return result;
  }
  return { server, api, device, journal, launch, run };
}

describe('runImport', () => {
  it('counts every conversation of the file once', async () => {
    const { run, device } = setUp();
    const onProgress = vi.fn();
    const blank = buildChatGptRecord({ title: 'Blank', turns: [] });
    const broken = { ...buildChatGptRecord({ title: 'Broken', turns: [] }), mapping: 7 };

    const { records, error } = await run([...chats(120), blank, broken], { onProgress });

    expect(error).toBeNull();
    expect(records).toMatchObject([
      {
        status: 'done',
        counts: { new: 120, updated: 0, skipped: 1, failed: 1 },
        failures: [{ title: 'Broken' }],
      },
    ]);
    expect(onProgress).toHaveBeenNthCalledWith(1, { parsed: 0, total: 122 });
    expect(onProgress).toHaveBeenLastCalledWith({ parsed: 122, total: 122 });
    expect(device.stored.size).toBe(0);
  });

  it('counts a batch once when its replies are lost', async () => {
    const { run, api, server } = setUp();
    api.uploadBatch = vi.fn(async (id, batch) => {
      await server.uploadBatch(id, batch);
      throw new UnreachableError();
    });

    const { records } = await run(chats(3));

    expect(api.uploadBatch).toHaveBeenCalledTimes(4);
    expect(records[0].counts).toEqual({ new: 3, updated: 0, skipped: 0, failed: 0 });
  });

  it('names the conversations of a batch that keeps failing, and goes on', async () => {
    const { run, api, server } = setUp();
    api.uploadBatch = (id, batch) =>
      JSON.parse(batch.conversationsJson)[0].title === 'Chat 50'
        ? Promise.reject(new ApiError(503, 'timeout', 'That took too long.'))
        : server.uploadBatch(id, batch);

    const [record] = (await run(chats(110))).records;

    expect(record.counts).toEqual({ new: 60, updated: 0, skipped: 0, failed: 50 });
    expect(record.failures[0]).toEqual({ title: 'Chat 50', reason: 'That took too long.' });
  });

  it('gives up when the server stays away, and reports that once it is back', async () => {
    const { run, api, server, journal, device } = setUp();
    const unreachable = () => Promise.reject(new UnreachableError());
    api.uploadBatch = vi.fn((id, batch) => {
      api.updateImport = unreachable;
      return JSON.parse(batch.conversationsJson)[0].title === 'Chat 0'
        ? server.uploadBatch(id, batch)
        : unreachable();
    });

    const { error } = await run(chats(1000));
    expect(error).toMatch(/^The connection was lost/);
    expect(api.uploadBatch.mock.calls.length).toBeLessThan(40);
    expect([...device.stored.values()].join()).not.toContain('Chat ');

    api.updateImport = server.updateImport;
    expect(await journal.settle()).toBe(1);
    expect(await server.listImports()).toMatchObject([
      { status: 'failed', counts: { new: 50, failed: 950 } },
    ]);
  });

  it('keeps what was sent before a cancel, and counts nothing as failed', async () => {
    const { run } = setUp();
    const controller = new AbortController();
    const onProgress = ({ parsed }) => parsed >= 100 && controller.abort();

    const { records, error } = await run(chats(400), { signal: controller.signal, onProgress });

    expect(error).toBe('You cancelled this import');
    expect(records).toMatchObject([{ status: 'failed', counts: { new: 100, failed: 0 } }]);
  });

  it("lists another card's export as failed, with advice", async () => {
    const { run, server } = setUp();

    await run([buildClaudeRecord({ title: 'Glazes', turns: ['Q', 'A'] })]);

    const [record] = await server.listImports();
    expect(record.status).toBe('failed');
    expect(record.error).toMatch(/^This doesn't look like a ChatGPT export\n.*Claude/);
  });

  it("imports only the chosen person's chats from a team export", async () => {
    const { run, server } = setUp();
    const team = ['mine', 'theirs'].map(owner =>
      buildClaudeRecord({ title: owner, turns: ['Q', 'A'], owner })
    );

    await run(team, {
      kind: 'claude',
      chooseOwner: async owners => owners.find(({ id }) => id === 'mine'),
    });

    expect((await server.search({})).results.map(({ title }) => title)).toEqual(['mine']);
  });
});

describe('the journal', () => {
  it('marks an import failed only once the app that ran it is gone', async () => {
    const { server, journal, launch } = setUp();
    const [here, elsewhere] = [crypto.randomUUID(), crypto.randomUUID()];
    for (const id of [here, elsewhere])
      await server.createImport({ id, source: 'claude', fileName: 'data.zip' });
    await new Promise(started => journal.track(here, () => new Promise(() => started(null))));

    expect(await journal.settle()).toBe(0);
    expect(await launch().settle()).toBe(1);

    const statuses = Object.fromEntries(
      (await server.listImports()).map(({ id, status }) => [id, status])
    );
    expect(statuses).toEqual({ [here]: 'failed', [elsewhere]: 'parsing' });
  });
});

describe('a re-import', () => {
  const createVersion = (answer: string) =>
    buildChatGptRecord({ id: 'edited', title: 'Edited', turns: ['Q', answer] });

  async function setUpWithImport(records: unknown[]) {
    const context = setUp();
    await context.run(records);
    const uploadBatch = vi.spyOn(context.api, 'uploadBatch');
    const listUploaded = () =>
      uploadBatch.mock.calls.flatMap(([, batch]) => JSON.parse(batch.conversationsJson));
    return { ...context, listUploaded };
  }

  it('uploads only new and changed conversations', async () => {
    const { run, listUploaded } = await setUpWithImport([...chats(2), createVersion('A')]);
    await run([...chats(3), createVersion('B')]);
    expect(listUploaded()).toMatchObject([{ title: 'Chat 2' }, { title: 'Edited' }]);
  });

  it('counts the conversations that it does not upload as skipped', async () => {
    const { run } = await setUpWithImport([...chats(2), createVersion('A')]);
    const { records } = await run([...chats(3), createVersion('B')]);
    expect(records[0].counts).toEqual({ new: 1, updated: 1, skipped: 2, failed: 0 });
  });

  it('reports progress once for every 50 unchanged conversations', async () => {
    const { run } = await setUpWithImport(chats(120));
    const onProgress = vi.fn();
    await run(chats(120), { onProgress });
    expect(onProgress.mock.calls.map(([{ parsed }]) => parsed)).toEqual([0, 50, 100, 120]);
  });

  it('ends with the last version of a conversation that the file holds twice', async () => {
    const { run, server } = await setUpWithImport([createVersion('last')]);
    await run([createVersion('first'), createVersion('last')]);
    expect((await server.search({ q: 'last' })).total).toBe(1);
  });

  it('uploads everything if the earlier import is deleted while it runs', async () => {
    const { run, api, server } = await setUpWithImport(chats(3));
    const [earlierImport] = await server.listImports();
    vi.spyOn(api, 'listContentHashes').mockImplementationOnce(async source => {
      const hashes = await server.listContentHashes(source);
      await server.deleteImport(earlierImport.id);
      return hashes;
    });

    const { records } = await run(chats(3));

    expect(records[0].counts).toEqual({ new: 3, updated: 0, skipped: 0, failed: 0 });
  });

  it('brings back a deleted conversation', async () => {
    const { run, server } = await setUpWithImport(chats(1));
    const [{ conversationId }] = (await server.search({})).results;
    await server.deleteConversation(conversationId);
    expect((await run(chats(1))).records[0].counts.new).toBe(1);
  });
});
