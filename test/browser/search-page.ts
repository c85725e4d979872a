import type { ConversationInput } from '@aforesaid/contract';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';

export const chat = (title: string, text: string, rest = {}): ConversationInput => ({
  externalId: title,
  title,
  createdAt: '2025-03-12T10:00:00Z',
  messages: [{ role: 'user', content: text }],
  ...rest,
});

export const eventually = <T>(read: () => T) => expect.poll(read, { timeout: 20_000 });

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const queryField = (page: Page) => page.getByRole('searchbox');
export const result = (page: Page, title: string) =>
  page.getByTestId('result').filter({ hasText: title });

/** Of the results that are drawn, in order. */
export async function titles(page: Page) {
  const texts = await page.getByTestId('result').allInnerTexts();
  return texts.map(text => text.split('\n')[0]);
}

export const offlineBanner = (page: Page) => page.getByText('Offline', { exact: true });

/** Every key and value that the app keeps in the browser. */
export function storedText(page: Page) {
  return page.evaluate(
    () =>
      new Promise<string>(resolve => {
        const opening = indexedDB.open('aforesaid');
        opening.onsuccess = () => {
          const entries = opening.result.transaction('entries').objectStore('entries');
          const [keys, values] = [entries.getAllKeys(), entries.getAll()];
          values.onsuccess = () => resolve([...keys.result, ...values.result].join('\n'));
        };
      })
  );
}
