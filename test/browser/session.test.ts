import type { Page } from 'playwright-core';
import { expect, test } from '../support/browser-test';
import type { Product } from '../support/product';
import {
  buildConversation,
  getButton,
  getQueryField,
  getResult,
  openTab,
  readDeviceStorage,
  readResultTitles,
} from './support';

const HOUR_MS = 3_600_000;

const createUserWith = (product: Product, title: string, content: string) =>
  product.createUser([{ source: 'claude', conversations: [buildConversation(title, content)] }]);

async function openSession(product: Product, path?: string) {
  const user = await createUserWith(product, 'Bread', 'My sourdough keeps collapsing');
  const page = await product.open({ user, path });
  await getResult(page, 'Bread').waitFor();
  return { page, user: user.user };
}

async function signOut(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign in').waitFor();
}

async function expireAccessToken(page: Page) {
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + HOUR_MS);
}

test('an expired access token is refreshed silently', async ({ product }) => {
  const { page } = await openSession(product);
  await expireAccessToken(page);

  const refreshResponse = page.waitForResponse(/\/auth\/refresh/);
  await getQueryField(page).fill('sourdough');

  expect((await refreshResponse).status()).toBe(200);
  await page.getByText('1 match').waitFor();
});

test('after a rejected refresh, signing in restores the same screen', async ({ product }) => {
  product.expectFailedRequests(/\/auth\/refresh/);
  const { page, user } = await openSession(product, '/app/search?q=sourdough');
  await product.server.sql('DELETE FROM sessions WHERE user_id = $1', [user.id]);
  await expireAccessToken(page);

  await getResult(page, 'Bread').click();
  await page.getByText('Sign in to pick up where you left off').waitFor();
  await expect.poll(() => readDeviceStorage(page)).toBe('');
  await product.signInThroughScreen(page, user.email);

  await page.getByRole('heading', { name: 'Bread' }).waitFor();
  await getButton(page, 'Back to Search').click();
  expect(await getQueryField(page).inputValue()).toBe('sourdough');
});

test("signing out empties the device's storage", async ({ product }) => {
  const { page } = await openSession(product);
  await expect.poll(() => readDeviceStorage(page)).toContain('sourdough');

  await signOut(page);

  await expect.poll(() => readDeviceStorage(page)).toBe('');
});

test("every browser tab follows an account change, without the previous account's search", async ({
  product,
}) => {
  const { page } = await openSession(product, '/app/search?q=sourdough&source=claude');
  const nextUser = await createUserWith(product, 'Pods', 'A kubernetes pod keeps restarting');
  const otherTab = await page.context().newPage();
  await otherTab.goto('/app/search?q=sourdough');
  await getResult(otherTab, 'Bread').waitFor();

  await signOut(page);
  await getButton(otherTab, 'Sign in').waitFor();
  await product.signInThroughScreen(page, nextUser.user.email);

  for (const tab of [page, otherTab]) {
    await expect.poll(() => readResultTitles(tab)).toEqual(['Pods']);
    await expect.poll(() => new URL(tab.url()).search).toBe('');
  }
});

test('an offline sign-out persists when the app restarts online', async ({ product }) => {
  product.expectFailedRequests(/./);
  const { page } = await openSession(product);
  await page.context().setOffline(true);
  await signOut(page);

  // The refresh cookie stays valid for as long as POST /auth/sign-out fails.
  await page.route(/\/auth\/sign-out/, route => route.abort());
  await page.context().setOffline(false);
  await page.reload();

  await getButton(page, 'Sign in').waitFor();
  expect(await readDeviceStorage(page)).not.toMatch(/sourdough|example\.com/);
});

test('an offline sign-out revokes the refresh token when the network returns', async ({
  product,
}) => {
  product.expectFailedRequests(/./);
  const { page } = await openSession(product);
  const [{ value: refreshToken }] = await page.context().cookies();
  await page.context().setOffline(true);
  await signOut(page);

  await page.context().setOffline(false);

  await expect.poll(() => page.context().cookies()).toEqual([]);
  const refresh = await product.server.request('POST', '/auth/refresh', { refreshToken });
  expect(refresh.status).toBe(401);
});
