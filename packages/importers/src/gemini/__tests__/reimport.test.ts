import { randomUUID } from 'node:crypto';
import type { Conversation } from '@aforesaid/contract';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import {
  startTestServer,
  type TestServer,
  type TestUser,
} from '../../../../../apps/server/src/__tests__/support/test-server';
import { conversationsOf, looseFile } from '../../__tests__/support/read';
import { buildTurn, serializeHtml, serializeJson } from './support/takeout';

const LINKED_RECORDS = [
  buildTurn('A1', 0, { chats: ['a1'] }),
  buildTurn('B1', 1, { chats: ['b2'] }),
  buildTurn('A2', 120, { chats: ['a1'] }),
];
const UNLINKED_RECORDS = LINKED_RECORDS.map(record => ({ ...record, chats: undefined }));

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  user = await server.signIn();
});
afterAll(() => server.close());

async function importActivity(text: string) {
  const id = randomUUID();
  const conversations = await conversationsOf('gemini', looseFile('MyActivity', text));
  await user.request('POST', '/imports', { id, source: 'gemini', fileName: 'MyActivity' });
  const batch = { batchId: randomUUID(), conversations };
  return (await user.request('POST', `/imports/${id}/batches`, batch)).body.counts;
}

/** The prompts of each stored conversation, sorted by the first prompt. */
async function listStoredPrompts() {
  const prompts = [];
  for (const { conversationId } of (await user.request('GET', '/search')).body.results) {
    const { messages }: Conversation = (
      await user.request('GET', `/conversations/${conversationId}`)
    ).body;
    prompts.push(messages.filter(({ role }) => role === 'user').map(({ content }) => content));
  }
  return prompts.sort();
}

it('skips the HTML export of activity that was imported as JSON', async () => {
  await importActivity(serializeJson(UNLINKED_RECORDS));

  expect(await importActivity(serializeHtml(UNLINKED_RECORDS))).toEqual({
    new: 0,
    updated: 0,
    skipped: 2,
    failed: 0,
  });
});

it('replaces time groups with the linked chats of a newer export', async () => {
  await importActivity(serializeJson(UNLINKED_RECORDS));
  expect(await listStoredPrompts()).toEqual([['A1', 'B1'], ['A2']]);

  await importActivity(serializeHtml(LINKED_RECORDS));

  expect(await listStoredPrompts()).toEqual([['A1', 'A2'], ['B1']]);
});

it('adds no time groups when the older export is imported second', async () => {
  await importActivity(serializeHtml(LINKED_RECORDS));
  await importActivity(serializeJson(UNLINKED_RECORDS));

  expect(await listStoredPrompts()).toEqual([['A1', 'A2'], ['B1']]);
});

it('keeps a time-grouped turn that the newer export lacks', async () => {
  await importActivity(serializeJson(UNLINKED_RECORDS));
  await importActivity(serializeJson(LINKED_RECORDS.slice(1)));

  expect(await listStoredPrompts()).toEqual([['A1'], ['A2'], ['B1']]);
});

it('keeps the first turns of a linked chat after Google expires them', async () => {
  await importActivity(serializeJson(LINKED_RECORDS));
  await importActivity(
    serializeJson([LINKED_RECORDS[2]!, buildTurn('A3', 130, { chats: ['a1'] })])
  );

  expect(await listStoredPrompts()).toEqual([['A1', 'A2', 'A3'], ['B1']]);
});
