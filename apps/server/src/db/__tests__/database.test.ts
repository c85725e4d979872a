import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { databaseUrlOf } from '../../../../../dev/database';
import { gate } from '../../__tests__/support/gate';
import { startTestServer, type TestServer } from '../../__tests__/support/test-server';
import { createLogger } from '../../log';
import { withConnection } from '../connection';
import type { Transaction, TransactionOptions } from '../database';
import { countUse } from '../rate-counts';
import { sweepExpired } from '../sweep';

let server: TestServer;
let userId: string;
beforeAll(async () => {
  server = await startTestServer({ log: createLogger('silent') });
  userId = (await server.signIn()).user.id;
});
afterAll(() => server.close());

const run = async (sql: string, options?: TransactionOptions, as = userId) =>
  (await server.db.asUser(as, tx => tx.query(sql), options)).rows;
const rename = (tx: Transaction) => tx.query(`UPDATE users SET email = 'renamed'`);
const renamed = () => run(`SELECT FROM users WHERE email = 'renamed'`);

describe('a transaction', () => {
  it('leaves no subject behind on its connection', async () => {
    await run('SELECT');
    const { rows } = await server.db.asVisitor([], tx => tx.query('SELECT current_subject()'));
    expect(rows).toEqual([{ current_subject: null }]);
  });

  it('is refused for an account that does not exist', async () => {
    await expect(run('SELECT', {}, randomUUID())).rejects.toMatchObject({ status: 401 });
  });

  it('is undone when its work throws', async () => {
    const work = (tx: Transaction) => rename(tx).then(() => Promise.reject(new Error('stop')));
    await expect(server.db.asUser(userId, work)).rejects.toThrow('stop');
    expect(await renamed()).toEqual([]);
  });

  it("doesn't pass for committed when its work swallowed a failure", async () => {
    const work = (tx: Transaction) => Promise.allSettled([rename(tx), tx.query('SELECT 1 / 0')]);
    await expect(server.db.asUser(userId, work)).rejects.toThrow('failed query was ignored');
  });

  it("throws on a query after it has ended, when its connection may be another user's", async () => {
    const leaked = await server.db.asUser(userId, async tx => tx);
    expect(() => leaked.query('SELECT')).toThrow('after the transaction ended');
  });

  it('reports a slow statement as a timeout', async () => {
    await expect(run('SELECT pg_sleep(60)', { timeoutMs: 50 })).rejects.toMatchObject({
      status: 503,
      code: 'timeout',
    });
  });

  it('reports a cut connection as passing trouble, and the next one works', async () => {
    const cut = server.db.asUser(userId, async tx => {
      await rename(tx);
      const { rows } = await tx.query('SELECT pg_backend_pid() AS pid');
      await server.sql('SELECT pg_terminate_backend($1, 10000)', [rows[0].pid]);
    });
    await expect(cut).rejects.toMatchObject({ status: 503, code: 'unavailable' });
    expect(await renamed()).toEqual([]);
  });
});

it('/health fails while the database is away, and recovers with it', async () => {
  const [{ name }] = await server.sql('SELECT current_database() AS name');
  const administer = (sql: string) =>
    withConnection(databaseUrlOf('postgres'), client => client.query(sql));

  await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await administer(
    `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = '${name}'`
  );
  const whileAway = await server.request('GET', '/health');
  await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);

  expect(whileAway).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });
  expect((await server.request('GET', '/health')).body).toEqual({ status: 'ok' });
});

describe('fairness', () => {
  const LANES = ['quick', 'import', 'download'] as const;

  function occupy(id: string, lanes: readonly TransactionOptions['lane'][], until: Promise<void>) {
    const backlog = lanes.flatMap(lane => Array.from({ length: 30 }, () => ({ lane })));
    return Promise.all(backlog.map(options => server.db.asUser(id, () => until, options)));
  }

  it("one user's backlog leaves room for others in every lane", async () => {
    const { open, opened } = gate();
    const busy = occupy((await server.signIn()).user.id, LANES, opened);

    for (const lane of LANES) expect(await run('SELECT', { lane })).toHaveLength(1);
    open();
    await busy;
  });

  it("many users' imports and downloads leave room for searches and sign-ins", async () => {
    const { open, opened } = gate();
    const users = await Promise.all(Array.from({ length: 8 }, () => server.signIn()));
    const busy = users.map(({ user }) => occupy(user.id, ['import', 'download'], opened));

    expect(await run('SELECT', {}, (await server.signIn()).user.id)).toHaveLength(1);
    open();
    await Promise.all(busy);
  });

  it('drops work whose caller has gone by the time its turn comes', async () => {
    const work = vi.fn();
    await expect(server.db.asUser(userId, work, { signal: AbortSignal.abort() })).rejects.toThrow();
    expect(work).not.toHaveBeenCalled();
  });
});

it('a rate limit frees each place as its use leaves the window', async () => {
  const rule = { name: 'test', limit: 2, windowSeconds: 600, refusal: 'Enough.' };
  const use = () => server.db.asUser(userId, tx => countUse(tx, rule, 'subject'));
  await use();
  await use();
  await expect(use()).rejects.toThrow('Enough. Try again in 10 minutes.');

  await run(`UPDATE rate_counts SET hits[2] = hits[2] - interval '10 minutes'`);
  await use();
  await expect(use()).rejects.toMatchObject({ status: 429 });
});

it.each(['sign_in_codes', 'sessions', 'rate_counts'])(
  'the sweep takes what has expired from %s, and nothing else',
  async table => {
    for (const email of ['one@example.com', 'two@example.com']) {
      await server.request('POST', '/auth/code', { email });
      await server.signIn();
    }
    await server.sql(
      `UPDATE ${table} SET expires_at = now() WHERE ctid = (SELECT min(ctid) FROM ${table})`
    );
    const live = await server.sql(`SELECT * FROM ${table} WHERE expires_at > now()`);

    await sweepExpired(server.db);

    expect(live).not.toEqual([]);
    expect(await server.sql(`SELECT * FROM ${table}`)).toEqual(live);
  }
);
