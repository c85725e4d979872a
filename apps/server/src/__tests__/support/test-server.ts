import { randomUUID } from 'node:crypto';
import { createThrowawayDatabase, type Owner } from '../../../../../dev/database';
import { parseConfig } from '../../config';
import { withConnection } from '../../db/connection';
import { createLogger } from '../../log';
import { startServer, type ServerOptions } from '../../server';
import { requester, signInThrough } from './http';
import { createInbox } from './inbox';

export type { Reply, TestUser } from './http';

export const TEST_SETTINGS = {
  AUTH_SECRET: 'a secret that is only ever used in tests',
  ALLOWED_EMAILS: '*',
  PORT: '0',
};

export interface TestServerOptions extends Partial<Omit<ServerOptions, 'config'>> {
  /** The kind of role that the throwaway database's address names. */
  owner?: Owner;
  /** An existing database to use instead, which `close` then leaves alone. */
  databaseUrl?: string;
  env?: Record<string, string>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a free loopback port, with its mail kept in memory. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { owner, databaseUrl, env, ...serverOptions } = options;
  const database = databaseUrl
    ? { url: databaseUrl, drop: async () => {} }
    : await createThrowawayDatabase({ owner });
  const inbox = createInbox();
  const config = parseConfig({ ...TEST_SETTINGS, DATABASE_URL: database.url, ...env });
  const server = await startServer({
    config,
    mailer: inbox,
    log: createLogger('error'),
    ...serverOptions,
  }).catch(async (error: unknown) => {
    await database.drop();
    throw error;
  });

  return {
    ...server,
    config,
    databaseUrl: database.url,
    mails: inbox.mails,
    nextCode: inbox.nextCode,
    /** A request from nobody. */
    request: requester(server.url),
    /** Requests that carry an access token or an API key. */
    requestWith: (token: string) => requester(server.url, token),
    signIn: (email = `${randomUUID()}@example.com`) =>
      signInThrough(server.url, email, inbox.nextCode),
    /** SQL as a superuser, who sees every row. */
    sql: (text: string, values?: unknown[]) =>
      withConnection(database.url, async client => {
        await client.query('SET ROLE NONE');
        return (await client.query(text, values)).rows;
      }),
    async close() {
      await server.close();
      await database.drop();
    },
  };
}
