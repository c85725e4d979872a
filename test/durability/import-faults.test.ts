import { LIMITS, type ArchiveApi } from '@aforesaid/contract';
import { createCounts } from '@aforesaid/server/__tests__/support/archive-client';
import { startSmtpListener } from '@aforesaid/server/__tests__/support/smtp-listener';
import { TEST_SETTINGS } from '@aforesaid/server/__tests__/support/test-server';
import { withConnection } from '@aforesaid/server/db/connection';
import type pg from 'pg';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createThrowawayDatabase, type ThrowawayDatabase } from '../../dev/database';
import {
  importFile,
  readArchive,
  searchAllPages,
  signInAppClient,
} from '../contract/support/app-client';
import { claudeZip } from '../fixtures';
import {
  install,
  launch,
  type Installation,
  type ServerProcess,
} from '../hosting/support/production';
import { startFaultProxy, type FaultProxy } from './support/fault-proxy';

const CONVERSATION_COUNT = LIMITS.batchConversations + 5;

let installation: Installation;
let database: ThrowawayDatabase;
let smtp: Awaited<ReturnType<typeof startSmtpListener>>;
let proxy: FaultProxy;
let server: ServerProcess;
let exportFile: Blob;
/** The state after an import of `exportFile` without faults. */
let expectedState: Awaited<ReturnType<typeof readState>>;
let api: ArchiveApi;

function startServer() {
  server = launch(installation, {
    ...TEST_SETTINGS,
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'archive@example.com',
  });
}

async function signInNewUser() {
  api = await signInAppClient({ url: proxy.url, nextCode: smtp.nextCode });
}

async function readState() {
  const results = await searchAllPages(api, { q: 'marsupial' });
  return {
    archive: await readArchive(api),
    searchableTitles: results.map(({ title }) => title).sort(),
    storage: (await api.getAccount()).storage,
  };
}

beforeAll(async () => {
  installation = await install();
  database = await createThrowawayDatabase();
  smtp = await startSmtpListener();
  // The proxy holds requests during a restart, so a slow start cannot exhaust the app's retries.
  proxy = await startFaultProxy(async () => (await server.logged('listening')).url);
  startServer();

  const chats = Array.from({ length: CONVERSATION_COUNT }, (_, index) => ({
    title: `Chat ${index}`,
    turns: [`What is quokka ${index}?`, 'A marsupial.'],
  }));
  exportFile = new Blob([(await claudeZip(chats)).buffer]);
  await signInNewUser();
  await importFile(api, 'claude', exportFile);
  expectedState = await readState();
  expect(expectedState.searchableTitles).toHaveLength(CONVERSATION_COUNT);
});
beforeEach(signInNewUser);
afterAll(async () => {
  server.child.kill('SIGKILL');
  proxy.close();
  await Promise.all([smtp.close(), database.drop(), installation.remove()]);
});

async function killAndRestartServer() {
  server.child.kill('SIGKILL');
  await server.exitCode;
  startServer();
}

async function terminateConnections(connection: pg.Client) {
  await connection.query(
    `SELECT pg_terminate_backend(pid, 20000) FROM pg_stat_activity
     WHERE datname = current_database() AND pid <> pg_backend_pid()`
  );
}

/** Calls `injectFault` while `upload` has inserted conversation rows but not their messages. */
function injectDuringWrite<T>(
  injectFault: (connection: pg.Client) => Promise<void>,
  upload: () => Promise<T>
) {
  return withConnection(database.url, async connection => {
    const countBlockedWriters = async () => {
      const { rowCount } = await connection.query(
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))'
      );
      return rowCount;
    };
    await connection.query('BEGIN; LOCK TABLE messages IN EXCLUSIVE MODE');
    const pendingUpload = upload();
    await expect.poll(countBlockedWriters).toBeGreaterThan(0);
    await injectFault(connection);
    await connection.query('ROLLBACK');
    return pendingUpload;
  });
}

describe.each([
  ['the server is killed', killAndRestartServer],
  ['the database connections are terminated', terminateConnections],
])('when %s during a batch', (_, injectFault) => {
  /** Uploads one acknowledged batch, then one that fails and is not retried. */
  async function runInterruptedImport() {
    const [acknowledged, interrupted] = Object.values(expectedState.archive);
    const newImport = { id: crypto.randomUUID(), source: 'claude', fileName: 'a.zip' } as const;
    const { id } = await api.createImport(newImport);
    await api.uploadBatch(id, { batchId: '1', conversationsJson: JSON.stringify([acknowledged]) });
    const error = await injectDuringWrite(injectFault, () =>
      api
        .uploadBatch(id, { batchId: '2', conversationsJson: JSON.stringify([interrupted]) })
        .catch(error => error)
    );
    expect(error.name).toBe('UnreachableError');
    return { importId: id, acknowledged };
  }

  it('exactly the acknowledged conversations are stored', async () => {
    const { acknowledged } = await runInterruptedImport();
    expect(Object.values(await readArchive(api))).toEqual([acknowledged]);
  });

  it('a re-run gives the clean result, also after the failed import is deleted', async () => {
    const { importId } = await runInterruptedImport();
    await api.updateImport(importId, { status: 'failed' });

    await importFile(api, 'claude', exportFile);
    await api.deleteImport(importId);

    expect(await readState()).toEqual(expectedState);
  });

  it("the app's retries give the clean result", async () => {
    const { records } = await injectDuringWrite(injectFault, () =>
      importFile(api, 'claude', exportFile)
    );

    expect(records).toMatchObject([{ counts: createCounts({ new: CONVERSATION_COUNT }) }]);
    expect(await readState()).toEqual(expectedState);
  });
});

it("when every response is lost once, the app's retries give the clean result", async () => {
  const dropCount = await proxy.dropFirstResponses(() => importFile(api, 'claude', exportFile));

  expect(dropCount).toBeGreaterThanOrEqual(4);
  expect(await api.listImports()).toMatchObject([
    { status: 'done', counts: createCounts({ new: CONVERSATION_COUNT }) },
  ]);
  expect(await readState()).toEqual(expectedState);
});
