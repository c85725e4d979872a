import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { bundleConnector } from '@aforesaid/connector/bundle';
import { test as baseTest } from 'vitest';
import {
  startTestServer,
  type TestServer,
} from '../../../apps/server/src/__tests__/support/test-server';
import { buildLmStudioChat } from '../../../packages/importers/src/lm-studio/__tests__/support/builders';
import { buildOpenWebUiRecord } from '../../../packages/importers/src/open-webui/__tests__/support/builders';
import { OPEN_WEBUI_KEY, startOpenWebUiServer } from './open-webui-server';
import { startPushProxy } from './push-proxy';
import { runConnector, type RunOptions } from './run-connector';

export { buildLmStudioChat, buildOpenWebUiRecord };

type SyncCommand = (args?: string[], options?: RunOptions) => ReturnType<typeof runConnector>;

interface Fixtures {
  server: TestServer;
  account: Awaited<ReturnType<typeof createAccount>>;
  proxy: Awaited<ReturnType<typeof startPushProxy>>;
  openWebUi: Awaited<ReturnType<typeof startOpenWebUiServer>>;
  homeDirectory: string;
  /** LM Studio's default chat directory under `homeDirectory`. */
  chatDirectory: string;
  syncLmStudio: SyncCommand;
  syncOpenWebUi: SyncCommand;
}

async function createAccount(server: TestServer) {
  const { request, user } = await server.signIn();
  const createKey = async (): Promise<{ id: string; key: string }> =>
    (await request('POST', '/keys', { label: 'Laptop' })).body;
  const { id: keyId, key } = await createKey();
  return {
    request,
    createKey,
    keyId,
    key,
    searchArchive: async (query: string) =>
      (await request('GET', `/search?q=${encodeURIComponent(query)}`)).body.results,
    async listTitles(): Promise<string[]> {
      const rows = await server.sql('SELECT title FROM conversations WHERE user_id = $1', [
        user.id,
      ]);
      return rows.map(row => row.title).sort();
    },
  };
}

async function withTemporaryDirectory(callback: (path: string) => Promise<void>) {
  const path = await mkdtemp(join(tmpdir(), 'aforesaid-connector-'));
  await callback(path).finally(() => rm(path, { recursive: true }));
}

/** Writes `<stem>.conversation.json`, where `stem` may include subdirectories. Returns its path. */
export async function writeChatFile(directory: string, stem: string, content: object | string) {
  const path = join(directory, `${stem}.conversation.json`);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, typeof content === 'string' ? content : JSON.stringify(content, null, 2));
  return path;
}

/** Writes the chats "Chat 0", "Chat 1", … with their indexes as file stems. */
export async function writeChatFiles(directory: string, chatCount: number) {
  for (let index = 0; index < chatCount; index++) {
    await writeChatFile(directory, String(index), buildLmStudioChat(`Chat ${index}`));
  }
}

/** One real server per file. Each test has its own account, key, proxy and home directory. */
export const test = baseTest.extend<Fixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern here.
    ({}, use) =>
      withTemporaryDirectory(async directory => {
        const connectorFile = join(directory, 'connector.mjs');
        await writeFile(connectorFile, await bundleConnector());
        const server = await startTestServer({ site: { connectorFile } });
        await use(server);
        await server.close();
      }),
    { scope: 'file' },
  ],
  account: async ({ server }, use) => use(await createAccount(server)),
  proxy: async ({ server }, use) => {
    const proxy = await startPushProxy(server.url);
    await use(proxy);
    await proxy.close();
  },
  // eslint-disable-next-line no-empty-pattern
  openWebUi: async ({}, use) => {
    const openWebUi = await startOpenWebUiServer({ version: '0.10.2', records: [] });
    await use(openWebUi);
    await openWebUi.close();
  },
  // eslint-disable-next-line no-empty-pattern
  homeDirectory: ({}, use) => withTemporaryDirectory(use),
  chatDirectory: ({ homeDirectory }, use) => use(join(homeDirectory, '.lmstudio', 'conversations')),
  syncLmStudio: ({ account, proxy, homeDirectory }, use) =>
    use((args = [], options = {}) =>
      runConnector(['lm-studio', '--server', proxy.url, ...args], homeDirectory, {
        ...options,
        env: { AFORESAID_KEY: account.key, ...options.env },
      })
    ),
  syncOpenWebUi: ({ account, proxy, homeDirectory }, use) =>
    use((args = [], options = {}) =>
      runConnector(['open-webui', '--server', proxy.url, ...args], homeDirectory, {
        ...options,
        env: { AFORESAID_KEY: account.key, OPEN_WEBUI_KEY, ...options.env },
      })
    ),
});
