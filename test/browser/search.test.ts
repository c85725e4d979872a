import type { Page } from 'playwright-core';
import { seriousViolations } from '../support/accessibility';
import { expect, test } from '../support/browser-test';
import { drag } from '../support/gestures';
import { button, chat, eventually, queryField, result, storedText, titles } from './search-page';

const ARCHIVE = [
  {
    source: 'chatgpt',
    conversations: [
      chat('Pods', 'A kubernetes pod keeps restarting', {
        model: 'gpt-4o',
        createdAt: '2025-04-01T03:00:00Z',
      }),
      chat('Bread', 'My sourdough keeps collapsing', {
        model: 'o3, high',
        createdAt: '2025-03-20T10:00:00Z',
      }),
    ],
  },
  {
    source: 'claude',
    conversations: [
      chat('Markup', 'React keeps escaping <b>bold</b>', { createdAt: '2025-03-01T03:00:00Z' }),
    ],
  },
];
const ALL = ['Pods', 'Bread', 'Markup'];

const checkbox = (page: Page, name: string) => page.getByRole('checkbox', { name });
const list = (page: Page) => page.getByRole('region', { name: 'Results' });

function watchSearches(page: Page) {
  const searches: URLSearchParams[] = [];
  page.on('request', request => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/search') searches.push(searchParams);
  });
  return searches;
}

test('typing searches after a 300 ms pause, and a slow answer never replaces a newer one', async ({
  product,
}) => {
  const page = await product.open({ user: await product.createUser(ARCHIVE) });
  await eventually(() => titles(page)).toEqual(ALL);
  const searches = watchSearches(page);
  const held = [];
  await page.route(/\/search\?q=sour/, route => void held.push(route));

  await page.clock.pauseAt(Date.now() + 60_000);
  for (const letter of 'sour') {
    await queryField(page).press(letter);
    await page.clock.runFor(299);
  }
  expect(searches).toEqual([]);
  await page.clock.resume();
  await page.getByRole('progressbar', { name: 'Searching' }).waitFor();
  expect(await titles(page)).toEqual(ALL);

  await queryField(page).fill('<b>bol');
  await eventually(() => titles(page)).toEqual(['Markup']);
  await held[0].continue();
  expect(await held[0].request().response()).toBeNull();
  expect(searches.map(search => search.get('q'))).toEqual(['sour', '<b>bol']);
  expect((await result(page, 'Markup').innerText()).split('\n')).toEqual([
    'Markup',
    'Mar 1, 2025',
    'React keeps escaping <b>bold</b>',
    'Claude',
    'Unknown',
    '1 match',
  ]);
  expect(await seriousViolations(page)).toEqual([]);

  await button(page, 'Clear search').click();
  await eventually(() => titles(page)).toEqual(ALL);
});

test('no matches offers a near spelling, or to clear the filters', async ({ product }) => {
  const user = await product.createUser(ARCHIVE);
  const path = '/app/search?q=sourdough&source=claude&from=never';
  const page = await product.open({ user, path });
  await page.getByRole('heading', { name: 'No matches' }).waitFor();
  await button(page, 'Clear filters').click();
  await eventually(() => titles(page)).toEqual(['Bread']);

  await queryField(page).fill('kuberentes');
  await button(page, 'Did you mean kubernetes?').click();
  await eventually(() => page.getByTestId('match').allInnerTexts()).toEqual(['kubernetes']);
  expect(await queryField(page).inputValue()).toBe('kubernetes');
});

test('filters apply only on Apply, outlive a restart, and go with Reset', async ({ product }) => {
  const page = await product.open({ user: await product.createUser(ARCHIVE), theme: 'dark' });
  await button(page, 'Source').click();
  await checkbox(page, 'Gemini').click();
  const { x, y } = (await page.getByRole('heading', { name: 'Filters' }).boundingBox())!;
  await drag(page, { x: x + 20, y }, { x: x + 20, y: y + 300 });
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  expect(await titles(page)).toEqual(ALL);

  await button(page, 'Model').click();
  for (const name of ['ChatGPT', 'Claude', 'o3, high', 'Unknown'])
    await checkbox(page, name).click();
  expect(await seriousViolations(page)).toEqual([]);
  await button(page, 'Apply').click();
  await eventually(() => titles(page)).toEqual(['Bread', 'Markup']);
  await eventually(() => storedText(page)).toContain('"model":["o3, high","Unknown"]');

  await page.reload();
  await eventually(() => titles(page)).toEqual(['Bread', 'Markup']);
  const searches = watchSearches(page);
  await page.goto('/app/');
  await eventually(() => titles(page)).toEqual(['Bread', 'Markup']);
  expect(searches.map(search => search.getAll('model'))).toEqual([['o3, high', 'Unknown']]);

  await button(page, 'Source: ChatGPT +1').click();
  await button(page, 'Reset').click();
  await button(page, 'Apply').click();
  await eventually(() => titles(page)).toEqual(ALL);
  expect(new URL(page.url()).search).toBe('');
});

test.for([
  { timeZone: 'America/Los_Angeles', inMarch: ['Pods', 'Bread'] },
  { timeZone: 'Pacific/Auckland', inMarch: ['Bread', 'Markup'] },
])('picked dates are whole days in $timeZone', async ({ timeZone, inMarch }, { product }) => {
  const page = await product.open({ user: await product.createUser(ARCHIVE), timeZone });
  await button(page, 'Date range').click();
  await button(page, /^From/).click();
  await button(page, /^\d{4}$/).click();
  while (!(await button(page, '2025').count())) await button(page, 'Prev').click();
  await button(page, '2025').click();
  await page.getByTestId('btn-month').click();
  await button(page, 'March').last().click();
  await button(page, '1').click();
  await button(page, /^To/).click();
  await button(page, '31').click();
  await button(page, 'Apply').click();

  await button(page, 'Date range: Mar 2025').waitFor();
  await eventually(() => titles(page)).toEqual(inMarch);
  await button(page, 'Clear date range').click();
  await eventually(() => titles(page)).toEqual(ALL);
});

test('results come 30 at a time, Back keeps the place, and a pull starts again', async ({
  product,
}) => {
  const conversations = Array.from({ length: 65 }, (_, n) =>
    chat(`Note ${n + 1}.`, 'Some words. '.repeat(1 + (n % 7)), {
      createdAt: new Date(Date.UTC(2025, 5, -n)).toISOString(),
    })
  );
  const page = await product.open({
    user: await product.createUser([{ source: 'gemini', conversations }]),
  });
  await page.getByText('65 conversations').waitFor();
  const searches = watchSearches(page);

  await eventually(async () => {
    await list(page).evaluate(scroller => (scroller.scrollTop += 1500));
    return result(page, 'Note 65.').count();
  }).toBe(1);
  expect(searches.map(search => search.has('cursor'))).toEqual([true, true]);

  const card = result(page, 'Note 60.');
  await card.scrollIntoViewIfNeeded();
  const place = await card.boundingBox();
  await card.click();
  await page.getByRole('heading', { name: 'Note 60.' }).waitFor();
  await page.goBack();
  await eventually(() => card.boundingBox()).toEqual(place);

  await list(page).evaluate(scroller => (scroller.scrollTop = 0));
  await drag(page, { x: 200, y: 300 }, { x: 200, y: 500 });
  await eventually(() => searches.map(search => search.has('cursor'))).toEqual([true, true, false]);
});

test('a failed search says why and can be tried again', async ({ product }) => {
  product.expectFailedRequests(/\/search/);
  const page = await product.open({ user: await product.createUser(ARCHIVE) });
  await eventually(() => titles(page)).toEqual(ALL);
  const json = { error: { code: 'timeout', message: 'That took too long.' } };
  await page.route(/\/search\?/, route => route.fulfill({ status: 503, json }), { times: 1 });

  await queryField(page).fill('pod');
  await page.getByText('That took too long.').waitFor();
  expect(await titles(page)).toEqual([]);
  await button(page, 'Try again').click();
  await eventually(() => titles(page)).toEqual(['Pods']);
});

test('a wide window works by keyboard, and its address restores both panes', async ({
  product,
}) => {
  const user = await product.createUser(ARCHIVE);
  const page = await product.open({ user, size: 'wide' });
  const openResult = page.locator('[data-testid=result][aria-current=true]');
  await page.getByRole('tab', { name: 'Settings' }).click();

  await page.keyboard.press('/');
  await page.locator('input:focus').waitFor();
  await page.keyboard.type('keeps -"react"\n');
  await page.getByText('2 conversations').waitFor();
  const [first, second] = await titles(page);
  for (const key of ['ArrowDown', 'ArrowDown', 'Enter']) await page.keyboard.press(key);
  await page.getByRole('heading', { name: second }).waitFor();
  for (const key of ['ArrowUp', 'Enter']) await page.keyboard.press(key);
  await page.getByRole('heading', { name: first }).waitFor();

  await page.keyboard.press('ArrowUp');
  await page.locator('input:focus').fill('keeps');
  await page.getByText('3 conversations').waitFor();
  await page.reload();
  await page.getByRole('heading', { name: first }).waitFor();
  expect(await openResult.innerText()).toContain(first);
  expect(await queryField(page).inputValue()).toBe('keeps');

  const searches = watchSearches(page);
  await button(page, 'Refresh').click();
  await eventually(() => searches.map(search => search.get('q'))).toEqual(['keeps']);
});
