import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startCommand, type Command } from './dev-commands/start-command';
import { launchChromium } from './support/chromium';
import { createProblemLog } from './support/problems';
import { signInThroughScreen } from './support/sign-in';

const PRINTED_URL = /http:\/\/\S+/;

async function openPage(url: string) {
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  // On a fresh clone, the first request waits for Vite to bundle the dependencies.
  page.setDefaultTimeout(90_000);
  const problemLog = createProblemLog();
  await problemLog.watch(page.context(), new URL(url).origin);
  await page.goto(url);
  return { page, expectNoConsoleErrors: problemLog.check };
}

/** Returns a DATABASE_URL whose socket directory holds no server. */
async function createUnreachableDatabaseUrl() {
  const socketDirectory = await mkdtemp(path.join(tmpdir(), 'aforesaid-'));
  onTestFinished(() => rm(socketDirectory, { recursive: true }));
  return `postgres:///postgres?host=${socketDirectory}`;
}

describe('npm run dev', () => {
  let command: Command;
  let url: string;

  beforeAll(async () => {
    command = startCommand('test/dev-commands/dev-on-throwaway-database.ts');
    url = await command.waitForOutput(PRINTED_URL);
  });
  afterAll(() => command.sendInterrupt());

  // The other browser tests use the production build, which omits React's warnings.
  test('the printed login opens every tab without a console error', async () => {
    const { page, expectNoConsoleErrors } = await openPage(url);
    const email = await command.waitForOutput(/(?<=Sign in as )\S+/);
    const nextCode = () => command.waitForOutput(/(?<=code is )\d{6}/);
    await signInThroughScreen({ url, nextCode }, page, email);

    await page.getByTestId('result').first().click();
    await page.getByRole('button', { name: /^Share/ }).waitFor();
    await page.getByRole('tab', { name: 'Import' }).click();
    await page
      .getByRole('button', { name: /^Delete import/ })
      .first()
      .waitFor();
    await page.getByRole('tab', { name: 'Insights' }).click();
    await page.getByText('By source').waitFor();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByText(email).waitFor();

    expectNoConsoleErrors();
  });

  test('serves the connector', async () => {
    const response = await fetch(`${url}/connector.mjs`);
    expect(await response.text()).toContain('LM Studio');
  });

  test('forwards the 413 for a body over the limit', async () => {
    const response = await fetch(`${url}/auth/code`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email: 'a'.repeat(6_000_000) }),
    });
    expect(response.status).toBe(413);
  });

  test('names the printed URL in /openapi.json', async () => {
    const response = await fetch(`${url}/openapi.json`);
    expect((await response.json()).servers).toEqual([{ url }]);
  });

  test('reports a port in use before it connects to PostgreSQL', async () => {
    const env = { PORT: new URL(url).port, DATABASE_URL: await createUnreachableDatabaseUrl() };
    expect(await startCommand('dev/dev.ts', env).waitForExit()).toEqual({
      exitCode: 1,
      output: `Port ${env.PORT} is in use. Stop what is using it, or set PORT to a free one.\n`,
    });
  });

  test('prints one message with a remedy when PostgreSQL is unreachable', async () => {
    const env = { DATABASE_URL: await createUnreachableDatabaseUrl() };
    expect(await startCommand('dev/dev.ts', env).waitForExit()).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^Can't use PostgreSQL .*\s+export DATABASE_URL=\S+\s*$/),
    });
  });
});

test('npm run demo shows the sample archive for any email and code', async () => {
  const command = startCommand('dev/demo.ts');
  onTestFinished(async () => void (await command.sendInterrupt()));
  const url = await command.waitForOutput(PRINTED_URL);
  const { page, expectNoConsoleErrors } = await openPage(url);

  await signInThroughScreen({ url, nextCode: async () => '000000' }, page, 'any@example.com');
  await page.getByTestId('result').first().waitFor();

  expectNoConsoleErrors();
});
