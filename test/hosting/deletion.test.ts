import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { gate } from '../../apps/server/src/__tests__/support/gate';
import {
  startTestServer,
  type Reply,
  type TestServer,
} from '../../apps/server/src/__tests__/support/test-server';
import { hashSecret, keyedHash } from '../../apps/server/src/auth/secrets';
import { bodyOf, chatAbout, fillArchive, type Owner } from './support/owner';
import { shell } from './support/postgres-programs';
import { sampleRequests, target } from './support/routes';

/** Sends requests one after another until one is refused for good. */
function keepSending(send: () => Promise<Reply>) {
  const { open, opened } = gate();
  const refusal = (async () => {
    for (;;) {
      const { status } = await send();
      open();
      if (status >= 400 && status !== 429) return status;
    }
  })();
  return { underWay: opened, refusal };
}

describe.each(['superuser', 'plain'] as const)('deleting an account, with a %s owner', owner => {
  let server: TestServer;
  let ann: Owner;
  let bob: Owner;
  let refusals: number[];

  beforeAll(async () => {
    server = await startTestServer({ owner });
    ann = await fillArchive(server.url, await server.signIn('ann@example.com'), 'quokka');
    bob = await fillArchive(server.url, await server.signIn('bob@example.com'), 'wombat');
    for (const { user } of [ann, bob]) {
      await server.request('POST', '/auth/code', { email: user.email });
      await server.nextCode(user.email);
    }

    await server.sql('ANALYZE');

    const chats = () => Array.from({ length: 20 }, () => chatAbout(ann.word));
    const upload = () =>
      ann.request('POST', `/imports/${ann.importId}/batches`, {
        batchId: randomUUID(),
        conversations: chats(),
      });
    const push = () => server.requestWith(ann.key)('POST', '/push', { conversations: chats() });
    const senders = [upload, upload, upload, push].map(keepSending);
    await Promise.all(senders.map(sender => sender.underWay));

    // Through a second copy, so that only the database can put the writes in order.
    const other = await startTestServer({ databaseUrl: server.databaseUrl });
    await bodyOf(other.requestWith(ann.accessToken)('DELETE', '/account')).finally(other.close);
    refusals = await Promise.all(senders.map(sender => sender.refusal));
  });
  afterAll(() => server.close());

  it('stops the import and the pushes that were in flight', () => {
    expect(refusals).toEqual([401, 401, 401, 401]);
  });

  it("leaves nothing of it in a dump, and all of another user's", async () => {
    const [{ name }] = await server.sql('SELECT session_user AS name');
    const dump = await shell('pg_dump --role "$ROLE" "$URL"', {
      env: { ROLE: name, URL: server.databaseUrl },
    });
    const traces = ({ user, word, key, keyId, importId, conversationId }: Owner) => [
      ...[user.id, user.email, word, keyId, importId, conversationId],
      ...[user.email, key].map(hashSecret),
      keyedHash(server.config.authSecret, 'address', user.email),
    ];

    expect(traces(ann).filter(trace => dump.includes(trace))).toEqual([]);
    expect(traces(bob).filter(trace => !dump.includes(trace))).toEqual([]);
  });

  it("leaves none of its text in the planner's statistics", async () => {
    const columns = await server.sql(
      `SELECT tablename, attname FROM pg_stats
       WHERE concat(most_common_vals, histogram_bounds, most_common_elems) ~ $1`,
      [`${ann.word}|${ann.user.email}`]
    );
    expect(columns).toEqual([]);
  });

  it('ends its tokens, keys and links, even once the address has a new, empty account', async () => {
    const again = await server.signIn(ann.user.email);
    expect((await bodyOf(again.request('GET', '/account'))).storage).toEqual({
      conversations: 0,
      messages: 0,
      textBytes: 0,
    });

    for (const sample of sampleRequests(ann).filter(({ caller }) => caller !== 'anyone')) {
      const request = server.requestWith(sample.caller === 'key' ? ann.key : ann.accessToken);
      expect((await request(...target(sample), sample.body)).status, sample.route).toBe(401);
    }
    const { refreshToken } = ann;
    expect((await server.request('POST', '/auth/refresh', { refreshToken })).status).toBe(401);
    expect((await server.request('GET', ann.exportLink)).status).toBe(401);
  });

  it("doesn't touch another account's totals", async () => {
    const text = chatAbout(bob.word)
      .messages.map(message => message.content)
      .join('');
    expect(await bodyOf(bob.request('GET', '/account'))).toMatchObject({
      ...bob.user,
      storage: { conversations: 2, messages: 4, textBytes: 2 * text.length },
    });
  });
});
