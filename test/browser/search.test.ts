import { findSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/browser-test';
import { ALL_TITLES, openSearch } from './support/small-archive';
import {
  getButton,
  getQueryField,
  getResult,
  readResultTitles,
  recordSearchRequests,
} from './support';

test('lists the most recent conversations when there is no query', async ({ product }) => {
  const page = await openSearch(product);

  await expect.poll(() => readResultTitles(page)).toEqual(['Pods', 'Bread', 'Markup']);
});

test('sends one request, 300 ms after the last keystroke', async ({ product }) => {
  const page = await openSearch(product);
  await getResult(page, 'Pods').waitFor();
  const requests = recordSearchRequests(page);

  await page.clock.pauseAt(Date.now() + 60_000);
  for (const letter of 'sour') {
    await getQueryField(page).press(letter);
    await page.clock.runFor(299);
  }
  expect(requests).toEqual([]);

  await page.clock.resume();
  await expect.poll(() => requests.map(request => request.get('q'))).toEqual(['sour']);
});

test('a slow response never replaces a newer one', async ({ product }) => {
  const page = await openSearch(product);
  await getResult(page, 'Pods').waitFor();
  const delayedRoutes = [];
  await page.route(/\/search\?q=sour/, route => void delayedRoutes.push(route));
  await getQueryField(page).fill('sour');
  await expect.poll(() => delayedRoutes.length).toBe(1);

  await getQueryField(page).fill('pod');
  await expect.poll(() => readResultTitles(page)).toEqual(['Pods']);
  await delayedRoutes[0].continue();

  expect(await delayedRoutes[0].request().response()).toBeNull();
  expect(await readResultTitles(page)).toEqual(['Pods']);
});

test('a result shows its title, date, snippet as text, source, model and match count', async ({
  product,
}) => {
  const page = await openSearch(product, { path: '/app/search?q=bold' });

  expect((await getResult(page, 'Markup').innerText()).split('\n')).toEqual([
    'Markup',
    'Mar 1, 2025',
    'React keeps escaping <b>bold</b> as undefined',
    'Claude',
    'Unknown',
    '1 match',
  ]);
});

test('clearing the query lists every conversation again', async ({ product }) => {
  const page = await openSearch(product, { path: '/app/search?q=sourdough' });

  await getButton(page, 'Clear search').click();

  await expect.poll(() => readResultTitles(page)).toEqual(ALL_TITLES);
});

test('the query "undefined" survives a reload', async ({ product }) => {
  const page = await openSearch(product);
  await getQueryField(page).fill('undefined');
  await expect.poll(() => readResultTitles(page)).toEqual(['Markup']);

  await page.reload();

  expect(await getQueryField(page).inputValue()).toBe('undefined');
});

test('"Clear filters" under "No matches" keeps the query', async ({ product }) => {
  const page = await openSearch(product, { path: '/app/search?q=sourdough&source=claude' });
  await page.getByRole('heading', { name: 'No matches' }).waitFor();

  await getButton(page, 'Clear filters').click();

  await expect.poll(() => readResultTitles(page)).toEqual(['Bread']);
});

test('invalid filters in the URL are ignored', async ({ product }) => {
  const page = await openSearch(product, { path: '/app/search?source=bing&from=never' });

  await expect.poll(() => readResultTitles(page)).toEqual(ALL_TITLES);
});

test('tapping a spelling suggestion searches for it', async ({ product }) => {
  const page = await openSearch(product, { path: '/app/search?q=kuberentes' });

  await getButton(page, 'Did you mean kubernetes?').click();

  await expect.poll(() => page.getByTestId('match').allInnerTexts()).toEqual(['kubernetes']);
  expect(await getQueryField(page).inputValue()).toBe('kubernetes');
});

test('a failed search shows the error and can be retried', async ({ product }) => {
  product.expectFailedRequests(/\/search/);
  const page = await openSearch(product);
  await getResult(page, 'Pods').waitFor();
  const json = { error: { code: 'timeout', message: 'That took too long.' } };
  await page.route(/\/search\?/, route => route.fulfill({ status: 503, json }), { times: 1 });

  await getQueryField(page).fill('pod');
  await page.getByText('That took too long.').waitFor();
  expect(await readResultTitles(page)).toEqual([]);

  await getButton(page, 'Try again').click();
  await expect.poll(() => readResultTitles(page)).toEqual(['Pods']);
});

test.for(['light', 'dark'] as const)(
  'results are accessible in the %s theme',
  async (theme, { product }) => {
    const page = await openSearch(product, { path: '/app/search?q=keeps', theme });
    await getResult(page, 'Pods').waitFor();

    expect(await findSeriousViolations(page)).toEqual([]);
  }
);
