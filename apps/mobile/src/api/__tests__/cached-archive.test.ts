import { randomUUID } from 'node:crypto';
import { ApiError, UnreachableError, type Conversation } from '@aforesaid/contract';
import { expect, test, vi } from 'vitest';
import { createCachedArchive } from '../cache/cached-archive';
import { createDeviceData } from '../cache/device-data';
import { CONVERSATION_BOUNDS, createOfflineCache } from '../cache/offline-cache';
import { createObservable } from '../observable';
import { createDevice } from './support/device';

const TIME = '2026-03-12T10:00:00.000Z';

const chat = (content: string, importId = randomUUID()): Conversation => ({
  id: randomUUID(),
  source: 'claude',
  externalId: 'x',
  importId,
  title: 'A chat',
  model: null,
  createdAt: TIME,
  updatedAt: TIME,
  messageCount: 1,
  messages: [{ ordinal: 0, role: 'user', kind: 'text', content, model: null, createdAt: null }],
});

const resultOf = ({ id, title, source, model, createdAt, messages }: Conversation) => ({
  ...{ conversationId: id, title, source, model, createdAt, ordinal: 0, matchCount: 1 },
  snippet: { text: messages[0].content, marks: [] },
});

/** A device in front of a server whose every search finds all of its conversations. */
function setUp(conversations: Conversation[]) {
  const server = { conversations, isUp: true };
  const api = {
    async search({ cursor = '0' }) {
      if (!server.isUp) throw new UnreachableError();
      const total = server.conversations.length;
      const end = Number(cursor) + 30;
      const results = server.conversations.slice(Number(cursor), end).map(resultOf);
      return { results, total, nextCursor: end < total ? String(end) : null, suggestion: null };
    },
    async getConversation(id: string) {
      if (!server.isUp) throw new UnreachableError();
      const found = server.conversations.find(conversation => conversation.id === id);
      if (!found) throw new ApiError(404, 'not_found', 'No such conversation.');
      return found;
    },
  };
  const device = createDevice();
  const deviceData = createDeviceData(device.storage, device.locks);
  const connection = { isOnline: createObservable(true)[0], check: vi.fn() };

  function signIn(userId: string) {
    void deviceData.keepOnly(userId);
    return createCachedArchive(api, createOfflineCache(deviceData.of(userId)), connection);
  }
  async function goOffline() {
    await device.settled();
    server.isUp = false;
  }
  async function storedText() {
    await device.settled();
    return [...device.stored].join('\n');
  }
  const archive = signIn('ada');
  return { archive, server, device, deviceData, connection, signIn, goOffline, storedText };
}

const chats = (count: number) => Array.from({ length: count }, (_, n) => chat(`chat ${n}`));

test('a search is saved under its query and filters, with its first 50 results', async () => {
  const { archive, connection, goOffline } = setUp(chats(100));
  for (const cursor of [undefined, '30', '60']) {
    await archive.search({ q: 'Regex', source: ['local', 'claude'], cursor });
  }
  await goOffline();

  const saved = await archive.search({ q: 'regex', source: ['claude', 'local'] });
  expect(saved).toMatchObject({ origin: 'saved', total: 100, nextCursor: null });
  expect(saved.results).toHaveLength(50);
  expect(connection.check).toHaveBeenCalled();
});

test('a search that was never saved falls back to the last results, and says so', async () => {
  const { archive, server, goOffline } = setUp(chats(1));
  await archive.search({ q: 'regex' });
  server.conversations = [];
  await archive.search({ q: 'fruitless' });
  await goOffline();

  const fallback = await archive.search({ q: 'regex', from: '2026-01-01' });
  expect(fallback).toMatchObject({ origin: 'last-saved', query: 'regex', total: 1 });
});

test('the last 50 searches and conversations stay, and reopening one renews it', async () => {
  const all = chats(52);
  const { archive, device, goOffline } = setUp(all);
  for (const { id } of [...all.slice(0, 50), all[0], ...all.slice(50)]) {
    await Promise.all([archive.getConversation(id), archive.search({ q: id })]);
  }
  await goOffline();

  expect(await archive.getConversation(all[0].id)).toEqual(all[0]);
  await expect(archive.getConversation(all[2].id)).rejects.toThrow(UnreachableError);
  expect(await archive.getConversation(all[3].id)).toEqual(all[3]);
  expect(device.stored.size).toBe(2 * (50 + 1));
});

test('conversations are bounded in bytes, and an outsize one evicts nothing', async () => {
  const megabyteEach = Array.from({ length: 5 }, () => chat('数'.repeat(333_333)));
  const outsize = chat('x'.repeat(CONVERSATION_BOUNDS.entryBytes));
  const all = [...megabyteEach, outsize];
  const { archive, goOffline } = setUp(all);
  for (const { id } of all) await archive.getConversation(id);
  await goOffline();

  const reads = await Promise.allSettled(all.map(({ id }) => archive.getConversation(id)));
  const isKept = reads.map(read => read.status === 'fulfilled');
  expect(isKept).toEqual([false, false, true, true, true, false]);
});

test('a deleted conversation leaves the device, and every saved result with it', async () => {
  const [secret, kept] = [chat('my secret'), chat('a recipe')];
  const { archive, goOffline, storedText } = setUp([secret, kept]);
  await Promise.all([archive.search({}), archive.search({ q: 'a' })]);
  await archive.getConversation(secret.id);
  await archive.forgetConversation(secret.id);

  expect(await storedText()).not.toMatch(new RegExp(`my secret|${secret.id}`));
  await goOffline();
  expect(await archive.search({})).toMatchObject({ results: [resultOf(kept)], total: 1 });
});

test('a conversation deleted elsewhere leaves when the server says it is gone', async () => {
  const secret = chat('my secret');
  const { archive, server, storedText } = setUp([secret]);
  await Promise.all([archive.search({}), archive.getConversation(secret.id)]);
  server.conversations = [];

  await expect(archive.getConversation(secret.id)).rejects.toMatchObject({ status: 404 });
  expect(await storedText()).not.toContain('my secret');
});

test('a deleted import takes its conversations, adopted ones too, and no others', async () => {
  const [own, adopted, kept] = [chat('own secret'), chat('adopted secret'), chat('a recipe')];
  const { archive, server, storedText } = setUp([own, adopted, kept]);
  await archive.search({});
  for (const { id } of server.conversations) await archive.getConversation(id);
  server.conversations = [kept];

  await archive.forgetImport(own.importId!);
  expect(await storedText()).not.toContain('own secret');
  await archive.forgetMissing();
  expect(await storedText()).not.toContain('secret');
  expect(await storedText()).toContain('a recipe');
});

test('a reply to a cancelled read is not saved', async () => {
  const secret = chat('my secret');
  const { archive, storedText } = setUp([secret]);
  await archive.search({}, AbortSignal.abort());
  await archive.getConversation(secret.id, AbortSignal.abort());
  expect(await storedText()).toBe('');
});

test("signing out erases the user's data, late replies too, and nothing else", async () => {
  const { archive, device, deviceData, storedText } = setUp(chats(1));
  device.stored.set('server', 'https://chats.example.com');
  await archive.search({});
  const late = archive.search({ q: 'late' });
  await deviceData.keepOnly(null);
  await late;
  expect(await storedText()).toBe('server,https://chats.example.com');
});

test("the next user finds nothing of the last one's", async () => {
  const { archive, signIn, goOffline, storedText } = setUp(chats(1));
  await archive.search({});
  await goOffline();
  await expect(signIn('grace').search({})).rejects.toThrow(UnreachableError);
  expect(await storedText()).toBe('');
});

test('full or damaged storage fails no read from the server', async () => {
  const { archive, device, goOffline } = setUp(chats(1));
  await archive.search({});
  await device.settled();
  for (const [key, value] of device.stored) device.stored.set(key, value.slice(0, -5));
  vi.spyOn(device.storage, 'set').mockRejectedValue(new Error('Quota exceeded'));

  expect(await archive.search({})).toMatchObject({ origin: 'server', total: 1 });
  await goOffline();
  await expect(archive.search({})).rejects.toThrow(UnreachableError);
});
