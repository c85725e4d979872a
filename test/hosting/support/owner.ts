import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import {
  requester,
  type Reply,
  type TestUser,
} from '../../../apps/server/src/__tests__/support/http';

export function chatAbout(word: string, externalId: string = randomUUID()) {
  const createdAt = '2026-03-01T10:00:00.000Z';
  return {
    externalId,
    title: `About ${word}`,
    model: `${word}-7b`,
    createdAt,
    updatedAt: createdAt,
    messages: [
      { role: 'user', kind: 'text', content: `What is a ${word}?`, createdAt },
      { role: 'assistant', content: `A ${word} is rare.`, model: `${word}-7b` },
    ],
  };
}

export async function bodyOf(pending: Promise<Reply>) {
  const { status, body } = await pending;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

export type Owner = Awaited<ReturnType<typeof fillArchive>>;

/** Gives a user rows in every table, with `word` in every text of theirs. */
export async function fillArchive(url: string, user: TestUser, word: string) {
  const post = (path: string, body?: object) => bodyOf(user.request('POST', path, body));
  const importId = randomUUID();
  await post('/imports', { id: importId, source: 'gemini', fileName: `${word}.zip` });
  await post(`/imports/${importId}/batches`, {
    batchId: 'first',
    conversations: [chatAbout(word, 'first')],
  });
  const { id: keyId, key } = await post('/keys', { label: word });
  const { results } = await bodyOf(
    requester(url, key)('POST', '/push', { conversations: [chatAbout(word, 'first')] })
  );
  const { path: exportLink } = await post('/account/export-link');
  return { ...user, word, importId, keyId, key, exportLink, conversationId: results[0].id };
}
