import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../__tests__/support/test-server';
import { TestArchive } from './test-archive';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('a spelling suggestion', () => {
  const CLUSTER = { title: 'Cluster', contents: ['Deploy Kubernetes in Zürich', 'Use the form'] };
  let archive: TestArchive;
  beforeAll(async () => {
    archive = await TestArchive.create(server, [
      CLUSTER,
      { title: 'Letter', contents: ['Greetings from home'], createdAt: '2026-01-01T00:00:00Z' },
    ]);
  });

  it.each([
    ['a missing letter', 'kubernets', 'kubernetes'],
    ['transposed letters', 'kuberentes', 'kubernetes'],
    ['a wrong first letter', 'cubernetes', 'kubernetes'],
    ['two errors in a long word', 'kubrenetis', 'kubernetes'],
    ['two misspelled words', 'depoly kubernets', 'deploy kubernetes'],
    ['a word inside a phrase', '"Deploy kubernets"', '"Deploy kubernetes"'],
    ['a word with accents', 'zurch', 'zürich'],
    ['a typo that is also a stored word', 'kubernetes from', 'kubernetes form'],
  ])('corrects %s', async (_name, q, expected) => {
    expect(await archive.fetchPage({ q })).toMatchObject({ results: [], suggestion: expected });
  });

  it.each([
    ['the query has matches', { q: 'kubernetes' }],
    ['no stored word is similar', { q: 'xylophone' }],
    ['the corrected query has no matches', { q: 'greetings kubernets' }],
    ['only the filters exclude the matches', { q: 'form', to: '2026-02-01' }],
    ['the filters exclude the corrected match', { q: 'kubernets', from: '2026-04-01' }],
  ])('is null when %s', async (_name, request) => {
    expect((await archive.fetchPage(request)).suggestion).toBeNull();
  });

  it("never comes from another user's archive", async () => {
    const otherArchive = await TestArchive.create(server, [{ title: 'Hello', contents: ['Hi'] }]);
    expect((await otherArchive.fetchPage({ q: 'kubernets' })).suggestion).toBeNull();
  });

  it('never comes from a deleted conversation', async () => {
    const emptiedArchive = await TestArchive.create(server, [CLUSTER]);
    const { conversationId } = await emptiedArchive.findFirstResult('kubernetes');
    await emptiedArchive.deleteConversation(conversationId);
    expect((await emptiedArchive.fetchPage({ q: 'kubernets' })).suggestion).toBeNull();
  });

  describe('from the oldest of many conversations', () => {
    let largeArchive: TestArchive;
    beforeAll(async () => {
      largeArchive = await TestArchive.create(server, [
        { ...CLUSTER, createdAt: '2020-01-01T00:00:00Z' },
        ...Array.from({ length: 200 }, (_, index) => ({ title: `${index}`, contents: ['text'] })),
      ]);
    });

    it.each(['kubernets', 'cubernetes', 'ukbernetes', 'kbernetes', 'ubernetes', 'kkubernetes'])(
      'corrects %s',
      async q => {
        expect((await largeArchive.fetchPage({ q })).suggestion).toBe('kubernetes');
      }
    );
  });
});
