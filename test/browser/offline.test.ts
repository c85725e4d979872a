import { seriousViolations } from '../support/accessibility';
import { expect, test } from '../support/browser-test';
import {
  button,
  chat,
  eventually,
  offlineBanner,
  queryField,
  result,
  storedText,
  titles,
} from './search-page';

const ARCHIVE = [
  {
    source: 'chatgpt',
    conversations: [
      chat('Bread', 'My sourdough keeps collapsing', { createdAt: '2025-04-01T10:00:00Z' }),
    ],
  },
  { source: 'claude', conversations: [chat('Pods', 'A kubernetes pod keeps restarting')] },
];

test('saved searches and conversations are readable after a restart offline', async ({
  product,
}) => {
  product.expectFailedRequests(/./);
  const page = await product.open({ user: await product.createUser(ARCHIVE), offlineShell: true });
  await eventually(() => titles(page)).toEqual(['Bread', 'Pods']);
  await queryField(page).fill('sourdough');
  await eventually(() => titles(page)).toEqual(['Bread']);
  await result(page, 'Bread').click();
  await eventually(() => storedText(page)).toContain('"messages"');

  await page.context().setOffline(true);
  await page.reload();
  await page.getByRole('heading', { name: 'Bread' }).waitFor();
  await offlineBanner(page).waitFor();
  await button(page, 'Back to Search').click();
  await page.getByText('1 conversation · saved on this device').waitFor();
  expect(await seriousViolations(page)).toEqual([]);

  await button(page, 'Clear search').click();
  await result(page, 'Pods').click();
  await button(page, 'Try again').waitFor();
  await button(page, 'Back to Search').click();

  await queryField(page).fill('kubernetes');
  await page.getByText('Showing your last results, for “sourdough”').waitFor();
  await page.context().setOffline(false);
  await eventually(() => titles(page)).toEqual(['Pods']);
  expect(await offlineBanner(page).count()).toBe(0);
});

test('a server that is down counts as offline until it answers again', async ({ product }) => {
  product.expectFailedRequests(/\/search|\/health/);
  const page = await product.open({ user: await product.createUser(ARCHIVE) });
  await eventually(() => storedText(page)).toContain('sourdough');

  await page.route(/\/search|\/health/, route =>
    route.fulfill({ status: 502, body: 'Bad Gateway' })
  );
  await queryField(page).fill('kubernetes');
  await offlineBanner(page).waitFor();
  await page.getByText('This search needs a connection').waitFor();
  expect(await titles(page)).toEqual(['Bread', 'Pods']);

  await page.unrouteAll();
  await eventually(() => titles(page)).toEqual(['Pods']);
  expect(await offlineBanner(page).count()).toBe(0);
});

test('what is deleted leaves the device too', async ({ product }) => {
  const page = await product.open({ user: await product.createUser(ARCHIVE) });
  const confirm = () => page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await result(page, 'Pods').click();
  await page.getByRole('heading', { name: 'Pods' }).waitFor();
  await button(page, 'Back to Search').click();
  await result(page, 'Bread').click();
  await eventually(() => storedText(page)).toContain('"content":"My sourdough');

  await button(page, /^Delete/).click();
  await confirm();
  await eventually(() => titles(page)).toEqual(['Pods']);
  await eventually(() => storedText(page)).not.toMatch(/sourdough|Bread/);
  expect(await storedText(page)).toContain('"content":"A kubernetes');

  await page.getByRole('tab', { name: 'Import' }).click();
  await button(page, /^Delete.*claude/).click();
  await confirm();
  await page.getByRole('tab', { name: 'Search' }).click();
  await button(page, 'Import your first export').waitFor();
  expect(await storedText(page)).not.toMatch(/kubernetes|Pods/);
});
