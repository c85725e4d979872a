import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { bundleConnector } from '@aforesaid/connector/bundle';
import { parseConfig } from '@aforesaid/server/config';
import { startServer } from '@aforesaid/server/server';
import { prepareDevDatabase } from './database';
import { runUntilStopped, type OnStop } from './run-until-stopped';
import { createTestLogin, TEST_EMAIL } from './test-login';
import { startWebServer } from './web-server';

async function writeConnector(onStop: OnStop): Promise<string> {
  const folder = await mkdtemp(path.join(tmpdir(), 'aforesaid-dev-'));
  onStop(() => rm(folder, { recursive: true, force: true }));
  const file = path.join(folder, 'connector.mjs');
  await writeFile(file, await bundleConnector());
  return file;
}

await runUntilStopped(async onStop => {
  // Production's settings may be in .env. Only its database server and PORT are used here.
  const config = parseConfig({
    DATABASE_URL: await prepareDevDatabase(),
    AUTH_SECRET: 'a secret that is only ever used in development',
    ALLOWED_EMAILS: '*',
    PORT: '0',
  });
  const { mailer, fillArchive } = createTestLogin();
  const site = { connectorFile: await writeConnector(onStop) };
  const server = await startServer({ config, mailer, site });
  onStop(server.close);
  await fillArchive(server.url);

  const address = await startWebServer({ proxy: { '^(?!/app/)': server.url } }, onStop);
  console.log(`
  Aforesaid is running at ${address}

  Sign in as ${TEST_EMAIL} for a sample archive, or as anyone for an empty one.
  Sign-in codes appear below. Ctrl-C stops it.
`);
});
