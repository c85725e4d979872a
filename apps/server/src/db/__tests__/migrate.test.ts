import { cp, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createThrowawayDatabase } from '../../../../../dev/database';
import { startTestServer, type TestServer } from '../../__tests__/support/test-server';
import { MIGRATIONS_DIR } from '../../paths';
import { migrate } from '../migrate';

/** The migrations of a later release that adds this one. */
async function releaseWith(sql: string) {
  const dir = await mkdtemp(path.join(tmpdir(), 'aforesaid-migrations-'));
  onTestFinished(() => rm(dir, { recursive: true }));
  await cp(MIGRATIONS_DIR, dir, { recursive: true });
  await writeFile(path.join(dir, '9999_later.sql'), sql);
  return dir;
}

describe.each(['superuser', 'plain'] as const)('as a %s owner', owner => {
  let server: TestServer;
  let userIds: string[];
  beforeAll(async () => {
    server = await startTestServer({ owner });
    const users = [await server.signIn(), await server.signIn()];
    await users[0]!.request('POST', '/keys', { label: 'first' });
    await users[1]!.request('POST', '/keys', { label: 'second' });
    userIds = users.map(({ user }) => user.id);
  });
  afterAll(() => server.close());

  const labelsEachUserSees = () =>
    Promise.all(
      userIds.map(async id => {
        const { rows } = await server.db.asUser(id, tx => tx.query('SELECT label FROM api_keys'));
        return rows.map(row => row.label);
      })
    );

  it("SQL with no filter sees one user's rows", async () => {
    expect(await labelsEachUserSees()).toEqual([['first'], ['second']]);
  });

  it('a migration that fails changes nothing, and leaves the policies in force', async () => {
    const dir = await releaseWith(`UPDATE api_keys SET label = 'lost'; SELECT 1 / 0;`);
    await expect(migrate(server.databaseUrl, dir)).rejects.toThrow('division by zero');
    expect(await labelsEachUserSees()).toEqual([['first'], ['second']]);
  });

  it("a data migration reaches every user's rows, and this release then won't start", async () => {
    const dir = await releaseWith('UPDATE api_keys SET label = upper(label);');
    expect((await migrate(server.databaseUrl, dir)).applied).toEqual(['9999_later']);

    expect(await labelsEachUserSees()).toEqual([['FIRST'], ['SECOND']]);
    await expect(startTestServer({ databaseUrl: server.databaseUrl })).rejects.toThrow(
      /newer schema.*9999_later/
    );
  });
});

it('runs each migration once when copies start together', async () => {
  const { url, drop } = await createThrowawayDatabase();
  onTestFinished(drop);

  const results = await Promise.all([migrate(url), migrate(url), migrate(url)]);

  const applied = results.flatMap(result => result.applied.map(name => `${name}.sql`));
  expect(applied).toEqual(await readdir(MIGRATIONS_DIR));
});

it('switches away from an owner with BYPASSRLS', async () => {
  const plain = await startTestServer({ owner: 'plain' });
  onTestFinished(plain.close);
  const [{ user }] = [await plain.signIn(), await plain.signIn()];
  const [{ owner }] = await plain.sql(
    'SELECT datdba::regrole AS owner FROM pg_database WHERE datname = current_database()'
  );
  await plain.sql(`ALTER ROLE ${owner} BYPASSRLS CREATEROLE`);

  const server = await startTestServer({ databaseUrl: plain.databaseUrl });
  onTestFinished(server.close);

  const { rows } = await server.db.asUser(user.id, tx => tx.query('SELECT id, email FROM users'));
  expect(rows).toEqual([user]);
});
