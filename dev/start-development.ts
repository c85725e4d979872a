import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { bundleConnector } from '@aforesaid/connector/bundle';
import { parseConfig } from '@aforesaid/server/config';
import { startServer } from '@aforesaid/server/server';
import type { OnStop } from './run-until-stopped';
import { createTestLogin, TEST_EMAIL } from './test-login';
import { startWebServer } from './web-server';

async function writeConnector(onStop: OnStop): Promise<string> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'aforesaid-dev-'));
  onStop(() => rm(outputDirectory, { recursive: true, force: true }));
  const connectorFile = path.join(outputDirectory, 'connector.mjs');
  await writeFile(connectorFile, await bundleConnector());
  return connectorFile;
}

/**
 * Starts the API and the browser app on one port, with the test login.
 * `prepareDatabase` returns the URL of the database to use.
 */
export async function startDevelopment(
  prepareDatabase: () => Promise<string>,
  onStop: OnStop
): Promise<void> {
  const webServer = await startWebServer(onStop);

  // .env may hold production settings. Only its PostgreSQL server and PORT apply here.
  const config = parseConfig({
    DATABASE_URL: await prepareDatabase(),
    AUTH_SECRET: 'a secret that is only ever used in development',
    ALLOWED_EMAILS: '*',
    PUBLIC_URL: webServer.url,
    PORT: '0',
  });
  const { mailer, fillArchive } = createTestLogin();
  const site = { connectorFile: await writeConnector(onStop) };
  const apiServer = await startServer({ config, mailer, site });
  onStop(apiServer.close);
  await fillArchive(apiServer.url);

  await webServer.serveApp({ proxy: { '^(?!/app/)': apiServer.url } });
  console.log(`
  Aforesaid is running at ${webServer.url}

  Sign in as ${TEST_EMAIL} for a sample archive, or as anyone for an empty one.
  Sign-in codes appear below. Ctrl-C stops it.
`);
}
