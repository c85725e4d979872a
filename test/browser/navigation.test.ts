import type { Page } from 'playwright-core';
import { findSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/browser-test';
import { drag } from '../support/gestures';
import type { Product } from '../support/product';
import { openSearch } from './support/small-archive';
import {
  buildConversation,
  getButton,
  getQueryField,
  getResult,
  openTab,
  readResultTitles,
  recordSearchRequests,
} from './support';

const getResultList = (page: Page) => page.getByRole('region', { name: 'Results' });

async function openLongList(product: Product) {
  const conversations = Array.from({ length: 65 }, (_, index) =>
    buildConversation(`Note ${index + 1}.`, 'Some words. '.repeat(1 + (index % 7)), {
      createdAt: new Date(Date.UTC(2025, 5, -index)).toISOString(),
    })
  );
  const user = await product.createUser([{ source: 'gemini', conversations }]);
  const page = await product.open({ user });
  await page.getByText('65 conversations').waitFor();
  return page;
}

async function scrollToLastResult(page: Page) {
  await expect
    .poll(async () => {
      await getResultList(page).evaluate(list => (list.scrollTop += 1500));
      return getResult(page, 'Note 65.').count();
    })
    .toBe(1);
}

test('scrolling loads results 30 at a time', async ({ product }) => {
  const page = await openLongList(product);
  const requests = recordSearchRequests(page);

  await scrollToLastResult(page);

  expect(requests.map(request => request.has('cursor'))).toEqual([true, true]);
});

test('Back from a conversation keeps the scroll offset', async ({ product }) => {
  const page = await openLongList(product);
  await scrollToLastResult(page);
  const result = getResult(page, 'Note 60.');
  await result.scrollIntoViewIfNeeded();
  const expectedBox = await result.boundingBox();

  await result.click();
  await page.getByRole('heading', { name: 'Note 60.' }).waitFor();
  await page.goBack();

  await page.getByRole('heading', { name: 'Note 60.' }).waitFor({ state: 'detached' });
  await expect.poll(() => result.boundingBox()).toEqual(expectedBox);
});

test('pull-to-refresh requests only the first page', async ({ product }) => {
  const page = await openLongList(product);
  await scrollToLastResult(page);
  await getResultList(page).evaluate(list => (list.scrollTop = 0));
  const requests = recordSearchRequests(page);

  await drag(page, { x: 200, y: 300 }, { x: 200, y: 500 });

  await expect.poll(() => requests.map(request => request.has('cursor'))).toEqual([false]);
});

test("the browser's Back closes an open dialog", async ({ product }) => {
  const page = await openSearch(product);
  await openTab(page, 'Settings');
  await getButton(page, 'Delete account and all data').click();

  await page.goBack();

  await expect.poll(() => page.getByRole('dialog').count()).toBe(0);
});

test('the / key focuses the query field from another tab', async ({ product }) => {
  const page = await openSearch(product, { size: 'wide' });
  await openTab(page, 'Settings');

  await page.keyboard.press('/');

  expect(await page.locator('input:focus').getAttribute('role')).toBe('searchbox');
});

test('the arrow keys and Enter open a result', async ({ product }) => {
  const page = await openSearch(product, { size: 'wide' });
  await getResult(page, 'Markup').waitFor();
  await getQueryField(page).focus();

  for (const key of ['ArrowDown', 'ArrowDown', 'ArrowDown', 'ArrowUp', 'Enter']) {
    await page.keyboard.press(key);
  }

  await expect.poll(() => page.getByRole('heading', { name: 'Bread' }).isVisible()).toBe(true);
});

test('reloading a wide window restores both panes', async ({ product }) => {
  const page = await openSearch(product, { size: 'wide' });
  await getResult(page, 'Bread').click();
  await getQueryField(page).fill('kubernetes');
  await expect.poll(() => readResultTitles(page)).toEqual(['Pods']);

  await page.reload();

  await page.getByRole('heading', { name: 'Bread' }).waitFor();
  expect(await getQueryField(page).inputValue()).toBe('kubernetes');
  await expect.poll(() => readResultTitles(page)).toEqual(['Pods']);
});

test('the two-pane layout is accessible', async ({ product }) => {
  const page = await openSearch(product, { size: 'wide' });
  await getResult(page, 'Bread').click();
  await page.getByRole('heading', { name: 'Bread' }).waitFor();

  expect(await findSeriousViolations(page)).toEqual([]);
});

test('the theme follows the system setting without a reload', async ({ product }) => {
  const page = await openSearch(product);
  const title = page.getByRole('heading', { name: 'Search' });
  const readTitleColor = () => title.evaluate(element => getComputedStyle(element).color);
  expect(await readTitleColor()).toBe('rgb(20, 22, 31)');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect.poll(readTitleColor).toBe('rgb(244, 246, 251)');
});

test.for(['Search', 'Import', 'Insights', 'Settings'])(
  '%s stays inside the safe area',
  async (name, { product }) => {
    const insets = { top: 59, bottom: 34 };
    const page = await openSearch(product);
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.reload();

    await openTab(page, name);

    const title = (await page.getByRole('heading', { name, exact: true }).boundingBox())!;
    const tabs = (await page.getByRole('tablist').boundingBox())!;
    expect(title.y).toBeGreaterThanOrEqual(insets.top);
    expect(tabs.y + tabs.height).toBeLessThanOrEqual(page.viewportSize()!.height - insets.bottom);
  }
);
