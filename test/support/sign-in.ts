import { tokensSchema } from '@aforesaid/contract';
import type { Page } from 'playwright-core';
import { createCredentials } from '../../apps/mobile/src/api/http/credentials';
import type { KeyValueStore } from '../../apps/mobile/src/platform/platform';

interface Server {
  url: string;
  nextCode(email: string): Promise<string>;
}

export async function signInThroughScreen(server: Server, page: Page, email: string) {
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill(await server.nextCode(email));
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

function storeInPage(page: Page, key: string, value: string) {
  return page.evaluate(
    entry =>
      new Promise<void>(resolve => {
        const opening = indexedDB.open('aforesaid');
        opening.onupgradeneeded = () =>
          opening.result.createObjectStore('entries').put(entry.value, entry.key);
        opening.onsuccess = () => resolve(opening.result.close());
      }),
    { key, value }
  );
}

/** Leaves a new browser profile as signing in would, through the real routes but no screen. */
export async function signInThroughRoutes(server: Server, page: Page, email: string) {
  const post = (path: string, data: object) =>
    page.request.post(server.url + path, { data, failOnStatusCode: true });

  await post('/auth/code', { email });
  const code = await server.nextCode(email);
  const reply = await post('/auth/verify', { email, code, delivery: 'cookie' });

  await page.goto(`${server.url}/app/favicon.svg`);
  const storage = { set: (key, value) => storeInPage(page, key, value) } as KeyValueStore;
  const { user } = tokensSchema.parse(await reply.json());
  await createCredentials(storage, 'cookie').writeRecord({ server: server.url, user });
}
