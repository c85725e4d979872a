import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { describe, expect } from 'vitest';
import { recipeFor } from '../../apps/mobile/src/features/local-sources/recipes';
import { buildOpenWebUiRecord, test, writeChatFiles } from './support/connector-test';
import { OPEN_WEBUI_KEY } from './support/open-webui-server';

/** Runs `command` in a new, empty directory, where no `node_modules` can be resolved. */
async function runInShell(command: string, homeDirectory: string) {
  const cwd = await mkdtemp(join(homeDirectory, 'empty-'));
  const env = { PATH: process.env.PATH, HOME: homeDirectory };
  return promisify(execFile)('sh', ['-c', command], { cwd, env });
}

describe('the commands that the app shows', () => {
  test('LM Studio: downloads the connector and syncs', async ({
    server,
    account,
    homeDirectory,
    chatDirectory,
  }) => {
    await writeChatFiles(chatDirectory, 2);
    const { command } = recipeFor('LM Studio', 'macOS or Linux', {
      server: server.url,
      key: account.key,
    });

    expect(await runInShell(command, homeDirectory)).toMatchObject({ stderr: '' });
    expect(await account.listTitles()).toEqual(['Chat 0', 'Chat 1']);
  });

  test('Open WebUI: syncs once its URL and key are filled in', async ({
    server,
    account,
    homeDirectory,
    openWebUi,
  }) => {
    openWebUi.state.records = [buildOpenWebUiRecord('Kiln')];
    const recipe = recipeFor('Open WebUI', 'macOS or Linux', {
      server: server.url,
      key: account.key,
    });
    const command = recipe.command
      .replace(/--url '[^']*'/, `--url '${openWebUi.url}'`)
      .replace(/OPEN_WEBUI_KEY='[^']*'/, `OPEN_WEBUI_KEY='${OPEN_WEBUI_KEY}'`);
    // The placeholder URL may be a real Open WebUI on the developer's machine.
    expect(command).toContain(openWebUi.url);

    expect(await runInShell(command, homeDirectory)).toMatchObject({ stderr: '' });
    expect(await account.listTitles()).toEqual(['Kiln']);
  });

  test('curl: pushes one chat', async ({ server, account, homeDirectory }) => {
    const { command } = recipeFor('curl', 'macOS or Linux', {
      server: server.url,
      key: account.key,
    });

    await runInShell(command, homeDirectory);

    expect(await account.listTitles()).toEqual(['My first push']);
  });
});

test('a run resumes after the last stored batch of a killed process', async ({
  server,
  account,
  proxy,
  homeDirectory,
  chatDirectory,
  syncLmStudio,
}) => {
  await writeChatFiles(chatDirectory, 101);
  const connectorPath = join(homeDirectory, 'connector.mjs');
  await writeFile(connectorPath, (await server.request('GET', '/connector.mjs')).body);
  proxy.injectFaults(push => (push.titles.length === 1 ? 'no-response' : undefined));
  const child = spawn(process.execPath, [connectorPath, 'lm-studio', '--server', proxy.url], {
    env: { HOME: homeDirectory, USERPROFILE: homeDirectory, AFORESAID_KEY: account.key },
  });
  createInterface(child.stdout).on('line', line => {
    if (line.startsWith('100 chats sent')) child.kill('SIGKILL');
  });
  expect(await once(child, 'exit')).toEqual([null, 'SIGKILL']);
  proxy.injectFaults(() => undefined);

  expect((await syncLmStudio()).stdout).toContain('Sent 1 chat: 1 new. 100 unchanged.');
});
