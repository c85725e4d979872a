import { readFile } from 'node:fs/promises';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../apps/server/src/__tests__/support/test-server';
import { bodyOf, chatAbout, fillArchive } from './support/owner';
import { shell, startCluster, type Cluster } from './support/postgres-programs';

let oldCluster: Cluster;
let newCluster: Cluster;
beforeAll(async () => {
  oldCluster = await startCluster();
  newCluster = await startCluster();
});
afterAll(() => Promise.all([oldCluster.stop(), newCluster.stop()]));

/** The line of the hosting guide that starts with this. */
async function fromGuide(start: string) {
  const guide = await readFile(new URL('../../docs/hosting.md', import.meta.url), 'utf8');
  const line = guide.split('\n').find(candidate => candidate.startsWith(start));
  expect(line, start).toBeDefined();
  return line!;
}

async function serve(databaseUrl: string) {
  const server = await startTestServer({ databaseUrl });
  onTestFinished(server.close);
  return server;
}

const SETUPS = {
  superuser: { role: 'postgres', backupRole: 'postgres', database: 'postgres', steps: [] },
  plain: {
    role: 'aforesaid',
    backupRole: 'aforesaid_backup',
    database: 'aforesaid',
    steps: ['CREATE ROLE aforesaid ', 'CREATE DATABASE ', 'CREATE ROLE aforesaid_backup '],
  },
};

it.each(['superuser', 'plain'] as const)(
  "the guide's backup restores into a new cluster, with a %s owner",
  async kind => {
    const { role, backupRole, database, steps } = SETUPS[kind];
    for (const cluster of [oldCluster, newCluster]) {
      for (const step of steps) await cluster.administer(await fromGuide(step));
    }
    const before = await serve(oldCluster.urlOf(role, database));
    const ann = await fillArchive(before.url, await before.signIn(), 'quokka');
    const bob = await fillArchive(before.url, await before.signIn(), 'wombat');

    const env = {
      BACKUP_URL: oldCluster.urlOf(backupRole, database),
      DATABASE_URL: newCluster.urlOf(role, database),
    };
    await shell(await fromGuide('pg_dump '), { cwd: oldCluster.dir, env });
    await shell(await fromGuide('pg_restore '), { cwd: oldCluster.dir, env });
    const after = await serve(env.DATABASE_URL);

    for (const { accessToken, request, conversationId } of [ann, bob]) {
      for (const path of [
        '/account',
        '/imports',
        '/keys',
        '/search?q=rare',
        `/conversations/${conversationId}`,
      ]) {
        expect(await bodyOf(after.requestWith(accessToken)('GET', path))).toEqual(
          await bodyOf(request('GET', path))
        );
      }
    }
    await bodyOf(after.request('POST', '/auth/refresh', { refreshToken: ann.refreshToken }));
    await bodyOf(
      after.requestWith(ann.key)('POST', '/push', { conversations: [chatAbout('quokka')] })
    );
    const { request } = await after.signIn(ann.user.email);
    expect((await bodyOf(request('GET', '/search?q=quokka'))).results).toHaveLength(3);
    expect((await bodyOf(request('GET', '/search?q=wombat'))).results).toEqual([]);
  }
);
