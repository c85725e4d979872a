import { DateTime } from 'luxon';
import type { Page } from 'playwright-core';
import { importCallsOver, uploadImports, type ReadyImport } from '../../dev/upload-imports';
import { findSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/browser-test';
import { drag } from '../support/gestures';
import type { OpenOptions, Product } from '../support/product';
import {
  buildConversation,
  getButton,
  getCard,
  getOfflineBanner,
  readResultTitles,
} from './support';

const INSIGHTS_ROUTE = /\/insights\?/;
const SERVER_ERROR = { status: 500, json: { error: { code: 'internal', message: 'It broke.' } } };
const MONTH = DateTime.utc().setLocale('en-US').startOf('month').minus({ months: 2 });
const PREVIOUS_MONTH = MONTH.minus({ months: 1 });

const ARCHIVE: ReadyImport[] = [
  {
    source: 'chatgpt',
    conversations: [
      buildConversation('Pods', 'a', {
        model: 'gpt-4o',
        createdAt: MONTH.set({ day: 20 }).toISO(),
      }),
      buildConversation('Tax', 'b', { model: 'gpt-4o', createdAt: MONTH.set({ day: 10 }).toISO() }),
      // In Los Angeles this is still the previous month.
      buildConversation('Bread', 'c', { model: 'o3', createdAt: MONTH.set({ hour: 2 }).toISO() }),
    ],
  },
  {
    source: 'claude',
    conversations: [
      buildConversation('Lease', '', {
        createdAt: MONTH.minus({ years: 2 }).toISO(),
        messages: [
          { role: 'user', content: 'd' },
          { role: 'assistant', content: 'e' },
        ],
      }),
    ],
  },
];

async function openInsights(product: Product, options: OpenOptions = {}, imports = ARCHIVE) {
  const user = await product.createUser(imports);
  const page = await product.open({ user, path: '/app/insights', ...options });
  await page.getByRole('heading', { name: /Per month|No data yet/ }).waitFor();
  const addConversation = () =>
    uploadImports(importCallsOver(user.request), [
      { source: 'gemini', conversations: [buildConversation('Added', 'f')] },
    ]);
  return { page, addConversation };
}

const getBar = (page: Page, month: DateTime) =>
  getButton(page, new RegExp(`^${month.toFormat('LLLL y')}:`));

const readLabels = (page: Page, pattern: RegExp) =>
  getButton(page, pattern).evaluateAll(buttons => buttons.map(button => button.ariaLabel));

test('shows the totals and a spoken label for every bar, source and model', async ({ product }) => {
  const { page } = await openInsights(product);
  await getCard(page, '4 conversations').waitFor();
  await getCard(page, '5 messages').waitFor();

  const monthLabels = await readLabels(page, /^\w+ \d{4}:/);
  expect(monthLabels).toHaveLength(12);
  expect(monthLabels.filter(label => !label?.endsWith(': 0 conversations'))).toEqual([
    `${MONTH.toFormat('LLLL y')}: 3 conversations`,
  ]);
  expect(await readLabels(page, /%/)).toEqual([
    'ChatGPT: 75%, 3 conversations',
    'Claude: 25%, 1 conversation',
  ]);
  expect(await readLabels(page, /^1\. /)).toEqual(['1. gpt-4o: 2 conversations']);
});

test('ranks only the top ten models', async ({ product }) => {
  const conversations = Array.from({ length: 13 }, (_, index) =>
    buildConversation(`Chat ${index}`, 'a', { model: `model-${Math.min(index, 11)}` })
  );
  const { page } = await openInsights(product, {}, [{ source: 'chatgpt', conversations }]);
  const labels = await readLabels(page, /^\d+\. /);
  expect(labels).toHaveLength(10);
  expect(labels[0]).toBe('1. model-11: 2 conversations');
});

test('pressing a bar searches that month', async ({ product }) => {
  const { page } = await openInsights(product);
  await getBar(page, MONTH).tap();
  await expect.poll(() => readResultTitles(page)).toEqual(['Pods', 'Tax', 'Bread']);
});

test("a bar's count and its search use the device's time zone", async ({ product }) => {
  const { page } = await openInsights(product, { timeZone: 'America/Los_Angeles' });
  const bar = getBar(page, PREVIOUS_MONTH);
  expect(await bar.getAttribute('aria-label')).toMatch(/: 1 conversation$/);
  await bar.tap();
  await expect.poll(() => readResultTitles(page)).toEqual(['Bread']);
});

test('pressing a slice searches that source', async ({ product }) => {
  const { page } = await openInsights(product, { size: 'small' });
  await page.getByTestId('donut').tap({ position: { x: 22, y: 22 } });
  await expect.poll(() => readResultTitles(page)).toEqual(['Lease']);
});

test.for([
  [/^ChatGPT:/, ['Pods', 'Tax', 'Bread']],
  [/gpt-4o:/, ['Pods', 'Tax']],
  [/Unknown:/, ['Lease']],
] as const)('pressing the row %s searches for it', async ([name, expectedTitles], { product }) => {
  const { page } = await openInsights(product);
  await getButton(page, name).tap();
  await expect.poll(() => readResultTitles(page)).toEqual(expectedTitles);
});

test('pull-to-refresh reloads the figures', async ({ product }) => {
  const { page, addConversation } = await openInsights(product);
  await addConversation();
  await drag(page, { x: 200, y: 110 }, { x: 200, y: 400 });
  await expect.poll(() => getCard(page, '5 conversations').count()).toBe(1);
});

test('a failed refresh is reported and keeps the figures', async ({ product }) => {
  product.expectFailedRequests(INSIGHTS_ROUTE);
  const { page } = await openInsights(product, { size: 'wide' });
  await page.route(INSIGHTS_ROUTE, route => route.fulfill(SERVER_ERROR));
  await getButton(page, 'Refresh').click();
  expect(await page.getByRole('alert').innerText()).toBe("Couldn't refresh. It broke.");
  expect(await getCard(page, '4 conversations').count()).toBe(1);
});

test('a failed load can be retried', async ({ product }) => {
  product.expectFailedRequests(INSIGHTS_ROUTE);
  const { page } = await openInsights(product);
  await page.route(INSIGHTS_ROUTE, route => route.fulfill(SERVER_ERROR));
  await page.reload();
  await page.getByText('It broke.').waitFor();
  await page.unroute(INSIGHTS_ROUTE);
  await getButton(page, 'Try again').click();
  await expect.poll(() => getCard(page, '4 conversations').count()).toBe(1);
});

test('offline, the loaded figures stay visible', async ({ product }) => {
  product.expectFailedRequests(/./);
  const { page } = await openInsights(product);
  await page.context().setOffline(true);
  await getOfflineBanner(page).waitFor();
  expect(await getCard(page, '4 conversations').isVisible()).toBe(true);
});

test('an empty archive shows "No data yet" and leads to Import', async ({ product }) => {
  const { page } = await openInsights(product, {}, []);
  await page.getByRole('heading', { name: 'No data yet' }).waitFor();
  await getButton(page, 'Go to Import').click();
  await expect.poll(() => new URL(page.url()).pathname).toBe('/app/import');
});

test.for(['light', 'dark'] as const)('passes axe in the %s theme', async (theme, { product }) => {
  const { page } = await openInsights(product, { theme });
  expect(await findSeriousViolations(page)).toEqual([]);
});
