import type { Page } from 'playwright-core';
import { expect, test } from '../support/browser-test';
import type { Product } from '../support/product';
import {
  buildConversation,
  getButton,
  getQueryField,
  getResult,
  readDeviceStorage,
  readResultTitles,
} from './support';

const owning = (product: Product, title: string, text: string) =>
  product.createUser([{ source: 'claude', conversations: [buildConversation(title, text)] }]);

async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign in').waitFor();
}

/** The page's clock jumps past its access token's lifetime. */
const anHourPasses = async (page: Page) =>
  page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 3600_000);

test('a session refreshes unseen; refused, it asks for a sign-in and returns to the screen', async ({
  product,
}) => {
  product.expectFailedRequests(/\/auth\/refresh/);
  const ada = await owning(product, 'Bread', 'My sourdough keeps collapsing');
  const page = await product.open({ user: ada });
  await getResult(page, 'Bread').waitFor();

  await anHourPasses(page);
  const refreshed = page.waitForResponse(/\/auth\/refresh/);
  await getQueryField(page).fill('sourdough');
  expect((await refreshed).status()).toBe(200);
  await page.getByText('1 match').waitFor();

  await product.server.sql('DELETE FROM sessions WHERE user_id = $1', [ada.user.id]);
  await anHourPasses(page);
  await getResult(page, 'Bread').click();
  await page.getByText('Sign in to pick up where you left off').waitFor();
  await expect.poll(() => readDeviceStorage(page)).toBe('');

  await product.signInThroughScreen(page, ada.user.email);
  await page.getByRole('heading', { name: 'Bread' }).waitFor();
  await getButton(page, 'Back to Search').click();
  expect(await getQueryField(page).inputValue()).toBe('sourdough');
});

test("every tab follows a change of account, and keeps nothing of the last one's", async ({
  product,
}) => {
  const ada = await owning(product, 'Bread', 'My sourdough keeps collapsing');
  const grace = await owning(product, 'Pods', 'A kubernetes pod keeps restarting');
  const page = await product.open({ user: ada, path: '/app/search?q=sourdough&source=claude' });
  const otherTab = await page.context().newPage();
  await otherTab.goto('/app/search?q=sourdough');
  for (const tab of [page, otherTab]) await getResult(tab, 'Bread').waitFor();

  await signOut(page);
  await getButton(otherTab, 'Sign in').waitFor();
  await expect.poll(() => readDeviceStorage(page)).toBe('');

  await product.signInThroughScreen(page, grace.user.email);
  for (const tab of [page, otherTab]) {
    await expect.poll(() => readResultTitles(tab)).toEqual(['Pods']);
    await expect.poll(() => new URL(tab.url()).search).toBe('');
  }
});

test('signing out offline stays signed out, and the cookie goes when the network returns', async ({
  product,
}) => {
  product.expectFailedRequests(/./);
  const page = await product.open({ user: await owning(product, 'Bread', 'My sourdough') });
  await getResult(page, 'Bread').waitFor();
  const [{ value: refreshToken }] = await page.context().cookies();

  await page.context().setOffline(true);
  await signOut(page);
  expect(await readDeviceStorage(page)).not.toMatch(/sourdough|example\.com/);

  // The next launch has a network, but still can't get the sign-out through.
  await page.route(/\/auth\/sign-out/, route => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await getButton(page, 'Sign in').waitFor();

  await page.context().setOffline(true);
  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect.poll(() => page.context().cookies()).toEqual([]);
  const refresh = await product.server.request('POST', '/auth/refresh', { refreshToken });
  expect(refresh.status).toBe(401);
});
