import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  startTestServer,
  type TestServer,
} from '../../apps/server/src/__tests__/support/test-server';
import { createThrowawayDatabase, type ThrowawayDatabase } from '../../dev/database';
import { bodyOf, chatAbout, fillArchive } from './support/owner';

let database: ThrowawayDatabase;
let one: TestServer;
let other: TestServer;

beforeAll(async () => {
  database = await createThrowawayDatabase();
  const start = () => startTestServer({ databaseUrl: database.url });
  [one, other] = await Promise.all([start(), start()]);
});
afterAll(async () => {
  await Promise.all([one.close(), other.close()]);
  await database.drop();
});

/** `count` requests at once, to each copy in turn. */
function spread<T>(count: number, send: (copy: TestServer) => Promise<T>) {
  return Promise.all(Array.from({ length: count }, (_, index) => send(index % 2 ? one : other)));
}

describe('two copies on one database', () => {
  it("honour each other's codes and tokens, and notice reuse between them", async () => {
    const email = 'ann@example.com';
    const refresh = (copy: TestServer, { refreshToken }: { refreshToken: string }) =>
      copy.request('POST', '/auth/refresh', { refreshToken });
    await one.request('POST', '/auth/code', { email });
    const attempt = { email, code: await one.nextCode(email) };

    const first = await bodyOf(other.request('POST', '/auth/verify', attempt));
    expect((await one.request('POST', '/auth/verify', attempt)).status).toBe(400);
    expect((await one.requestWith(first.accessToken)('GET', '/account')).body.email).toBe(email);

    const third = await bodyOf(refresh(other, await bodyOf(refresh(one, first))));
    expect((await refresh(one, first)).status).toBe(401);
    expect((await refresh(other, third)).status).toBe(401);
  });

  it('store and count a batch once when both get it', async () => {
    const ann = await fillArchive(one.url, await one.signIn(), 'quokka');
    const batch = { batchId: 'twice', conversations: [chatAbout('numbat'), chatAbout('numbat')] };

    const replies = await spread(4, copy =>
      bodyOf(copy.requestWith(ann.accessToken)('POST', `/imports/${ann.importId}/batches`, batch))
    );

    expect(replies.map(reply => reply.counts.new)).toEqual([2, 2, 2, 2]);
    expect((await bodyOf(ann.request('GET', '/search?q=numbat'))).results).toHaveLength(2);
    expect((await bodyOf(ann.request('GET', '/imports'))).imports).toContainEqual(
      expect.objectContaining({
        id: ann.importId,
        counts: { new: 3, updated: 0, skipped: 0, failed: 0 },
      })
    );
  });

  it("share an address's limit on codes", async () => {
    const replies = await spread(8, copy =>
      copy.request('POST', '/auth/code', { email: 'eager@example.com' })
    );
    expect(replies.filter(reply => reply.status === 204)).toHaveLength(5);
  });

  it("share a key's 60 requests a minute, which leave the user's other keys alone", async () => {
    const ann = await fillArchive(one.url, await one.signIn(), 'quokka');
    const { key } = await bodyOf(ann.request('POST', '/keys', { label: 'Busy' }));
    const push = (copy: TestServer, as: string) =>
      copy.requestWith(as)('POST', '/push', { conversations: [] });

    const refused = (await spread(64, copy => push(copy, key))).filter(
      reply => reply.status !== 201
    );

    expect(refused.map(reply => reply.status)).toEqual([429, 429, 429, 429]);
    const wait = Number(refused[0]!.headers.get('Retry-After'));
    expect(wait).toBeGreaterThan(0);
    expect(wait).toBeLessThanOrEqual(60);
    expect((await push(one, ann.key)).status).toBe(201);
  });
});
