import { findSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/browser-test';
import {
  buildConversation,
  clickDialogButton,
  getButton,
  getOfflineBanner,
  getQueryField,
  getResult,
  readDeviceStorage,
  readResultTitles,
} from './support';

const ARCHIVE = [
  {
    source: 'chatgpt',
    conversations: [
      buildConversation('Bread', 'My sourdough keeps collapsing', {
        createdAt: '2025-04-01T10:00:00Z',
      }),
    ],
  },
  {
    source: 'claude',
    conversations: [buildConversation('Pods', 'A kubernetes pod keeps restarting')],
  },
];

test('saved searches and conversations are readable after a restart offline', async ({
  product,
}) => {
  product.expectFailedRequests(/./);
  const page = await product.open({ user: await product.createUser(ARCHIVE), offlineShell: true });
  await expect.poll(() => readResultTitles(page)).toEqual(['Bread', 'Pods']);
  await getQueryField(page).fill('sourdough');
  await expect.poll(() => readResultTitles(page)).toEqual(['Bread']);
  await getResult(page, 'Bread').click();
  await expect.poll(() => readDeviceStorage(page)).toContain('"messages"');

  await page.context().setOffline(true);
  await page.reload();
  await page.getByRole('heading', { name: 'Bread' }).waitFor();
  await getOfflineBanner(page).waitFor();
  await getButton(page, 'Back to Search').click();
  await page.getByText('1 conversation · saved on this device').waitFor();
  expect(await findSeriousViolations(page)).toEqual([]);

  await getButton(page, 'Clear search').click();
  await getResult(page, 'Pods').click();
  await getButton(page, 'Try again').waitFor();
  await getButton(page, 'Back to Search').click();

  await getQueryField(page).fill('kubernetes');
  await page.getByText('Showing your last results, for “sourdough”').waitFor();
  await page.context().setOffline(false);
  await expect.poll(() => readResultTitles(page)).toEqual(['Pods']);
  expect(await getOfflineBanner(page).count()).toBe(0);
});

test('a server that is down counts as offline until it answers again', async ({ product }) => {
  product.expectFailedRequests(/\/search|\/health/);
  const page = await product.open({ user: await product.createUser(ARCHIVE) });
  await expect.poll(() => readDeviceStorage(page)).toContain('sourdough');

  await page.route(/\/search|\/health/, route =>
    route.fulfill({ status: 502, body: 'Bad Gateway' })
  );
  await getQueryField(page).fill('kubernetes');
  await getOfflineBanner(page).waitFor();
  await page.getByText('This search needs a connection').waitFor();
  expect(await readResultTitles(page)).toEqual(['Bread', 'Pods']);

  await page.unrouteAll();
  await expect.poll(() => readResultTitles(page)).toEqual(['Pods']);
  expect(await getOfflineBanner(page).count()).toBe(0);
});

test('what is deleted leaves the device too', async ({ product }) => {
  const page = await product.open({ user: await product.createUser(ARCHIVE) });
  await getResult(page, 'Pods').click();
  await page.getByRole('heading', { name: 'Pods' }).waitFor();
  await getButton(page, 'Back to Search').click();
  await getResult(page, 'Bread').click();
  await expect.poll(() => readDeviceStorage(page)).toContain('"content":"My sourdough');

  await getButton(page, /^Delete/).click();
  await clickDialogButton(page, 'Delete');
  await expect.poll(() => readResultTitles(page)).toEqual(['Pods']);
  await expect.poll(() => readDeviceStorage(page)).not.toMatch(/sourdough|Bread/);
  expect(await readDeviceStorage(page)).toContain('"content":"A kubernetes');

  await page.getByRole('tab', { name: 'Import' }).click();
  await getButton(page, /^Delete.*claude/).click();
  await clickDialogButton(page, 'Delete');
  await page.getByRole('tab', { name: 'Search' }).click();
  await getButton(page, 'Import your first export').waitFor();
  expect(await readDeviceStorage(page)).not.toMatch(/kubernetes|Pods/);
});
