import type { Page } from 'playwright-core';
import { findSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/browser-test';
import { ALL_TITLES, openSearch } from './support/small-archive';
import {
  clickDialogButton,
  getButton,
  getOfflineBanner,
  getQueryField,
  getResult,
  openTab,
  readDeviceStorage,
  readResultTitles,
} from './support';

/** Opens the conversation "Bread" and waits until it is in the offline cache. */
async function cacheBreadConversation(page: Page) {
  await getResult(page, 'Bread').click();
  await expect.poll(() => readDeviceStorage(page)).toContain('"content":"My sourdough');
}

test('an opened conversation and its search are readable after an offline restart', async ({
  product,
}) => {
  product.expectFailedRequests(/./);
  const page = await openSearch(product, { path: '/app/search?q=sourdough', offlineShell: true });
  await cacheBreadConversation(page);

  await page.context().setOffline(true);
  await page.reload();

  await page.getByRole('heading', { name: 'Bread' }).waitFor();
  await getButton(page, 'Back to Search').click();
  await page.getByText('1 conversation · saved on this device').waitFor();
  expect(await readResultTitles(page)).toEqual(['Bread']);
});

test('an uncached search shows the last results until the network returns', async ({ product }) => {
  product.expectFailedRequests(/./);
  const page = await openSearch(product, { path: '/app/search?q=sourdough' });
  await expect.poll(() => readDeviceStorage(page)).toContain('Bread');
  await page.context().setOffline(true);

  await getQueryField(page).fill('kubernetes');
  await page.getByText('Showing your last results, for “sourdough”').waitFor();
  expect(await findSeriousViolations(page)).toEqual([]);

  await page.context().setOffline(false);
  await expect.poll(() => readResultTitles(page)).toEqual(['Pods']);
});

test('an unreachable server counts as offline until it responds again', async ({ product }) => {
  product.expectFailedRequests(/\/search|\/health/);
  const page = await openSearch(product);
  await expect.poll(() => readDeviceStorage(page)).toContain('sourdough');
  await page.route(/\/search|\/health/, route =>
    route.fulfill({ status: 502, body: 'Bad Gateway' })
  );

  await getQueryField(page).fill('kubernetes');
  await getOfflineBanner(page).waitFor();
  await page.getByText('This search needs a connection').waitFor();
  expect(await readResultTitles(page)).toEqual(ALL_TITLES);

  await page.unrouteAll();
  await expect.poll(() => readResultTitles(page)).toEqual(['Pods']);
  expect(await getOfflineBanner(page).count()).toBe(0);
});

test('a deleted conversation is removed from the cache', async ({ product }) => {
  const page = await openSearch(product);
  await cacheBreadConversation(page);

  await getButton(page, /^Delete/).click();
  await clickDialogButton(page, 'Delete');

  await expect.poll(() => readResultTitles(page)).toEqual(['Pods', 'Markup']);
  await expect.poll(() => readDeviceStorage(page)).not.toMatch(/sourdough|Bread/);
});

test("a deleted import's conversations are removed from the cache", async ({ product }) => {
  const page = await openSearch(product);
  await cacheBreadConversation(page);
  await getButton(page, 'Back to Search').click();

  await openTab(page, 'Import');
  await getButton(page, /^Delete.*chatgpt/).click();
  await clickDialogButton(page, 'Delete');

  await openTab(page, 'Search');
  await expect.poll(() => readResultTitles(page)).toEqual(['Markup']);
  expect(await readDeviceStorage(page)).not.toMatch(/sourdough|Bread/);
});

test("the server's root URL opens the app offline", async ({ product }) => {
  product.expectFailedRequests(/./);
  const page = await openSearch(product, { path: '/', offlineShell: true });
  await expect.poll(() => readDeviceStorage(page)).toContain('sourdough');
  await page.context().setOffline(true);

  await page.goto('/');

  await expect.poll(() => readResultTitles(page)).toEqual(ALL_TITLES);
});
