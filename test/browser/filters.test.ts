import type { Page } from 'playwright-core';
import { findSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/browser-test';
import { drag } from '../support/gestures';
import { ALL_TITLES, openSearch } from './support/small-archive';
import {
  getButton,
  getCheckbox,
  pickDate,
  readDeviceStorage,
  readResultTitles,
  recordSearchRequests,
} from './support';

async function applyFilters(page: Page, checkboxNames: string[]) {
  await getButton(page, 'Source').click();
  for (const name of checkboxNames) await getCheckbox(page, name).click();
  await getButton(page, 'Apply').click();
}

test('several sources and models can be selected together', async ({ product }) => {
  const page = await openSearch(product);

  await applyFilters(page, ['ChatGPT', 'Claude', 'o3, high', 'Unknown']);

  await expect.poll(() => readResultTitles(page)).toEqual(['Bread', 'Markup']);
});

test('dragging the sheet closed discards its selection', async ({ product }) => {
  const page = await openSearch(product);
  await getButton(page, 'Source').click();
  await getCheckbox(page, 'Gemini').click();

  const { x, y } = (await page.getByRole('heading', { name: 'Filters' }).boundingBox())!;
  await drag(page, { x: x + 20, y }, { x: x + 20, y: y + 300 });

  await page.getByRole('dialog').waitFor({ state: 'detached' });
  expect(await readResultTitles(page)).toEqual(ALL_TITLES);
});

test('the Date range chip shows the dates first', async ({ product }) => {
  const page = await openSearch(product, { size: 'small' });

  await getButton(page, 'Date range').click();

  const headings = page.getByRole('dialog').getByRole('heading');
  await expect
    .poll(() => headings.allTextContents())
    .toEqual(['Filters', 'Date range', 'Source', 'Model']);
});

test('filters are part of the URL', async ({ product }) => {
  const page = await openSearch(product);

  await applyFilters(page, ['o3, high', 'Unknown']);

  await expect
    .poll(() => new URL(page.url()).searchParams.getAll('model'))
    .toEqual(['o3, high', 'Unknown']);
});

test('the first request after a restart uses the saved filters', async ({ product }) => {
  const page = await openSearch(product);
  await applyFilters(page, ['o3, high']);
  await expect.poll(() => readDeviceStorage(page)).toContain('"model":["o3, high"]');
  await expect.poll(() => readResultTitles(page)).toEqual(['Bread']);
  const requests = recordSearchRequests(page);

  await page.goto('/app/');

  await expect.poll(() => readResultTitles(page)).toEqual(['Bread']);
  expect(requests.map(request => request.getAll('model'))).toEqual([['o3, high']]);
});

test('Reset clears every filter', async ({ product }) => {
  const page = await openSearch(product, {
    path: '/app/search?source=chatgpt&model=gpt-4o&from=2025-01-01',
  });

  await getButton(page, 'Source: ChatGPT').click();
  await getButton(page, 'Reset').click();
  await getButton(page, 'Apply').click();

  await expect.poll(() => readResultTitles(page)).toEqual(ALL_TITLES);
  expect(new URL(page.url()).search).toBe('');
});

test.for([
  { timeZone: 'America/Los_Angeles', expectedTitles: ['Pods', 'Bread'] },
  { timeZone: 'Pacific/Auckland', expectedTitles: ['Bread', 'Markup'] },
])(
  'picked dates are whole days in $timeZone',
  async ({ timeZone, expectedTitles }, { product }) => {
    const page = await openSearch(product, { timeZone });

    await getButton(page, 'Date range').click();
    await pickDate(page, 'From', '2025-03-01');
    await pickDate(page, 'To', '2025-03-31');
    await getButton(page, 'Apply').click();

    await getButton(page, 'Date range: Mar 2025').waitFor();
    await expect.poll(() => readResultTitles(page)).toEqual(expectedTitles);
  }
);

test("a chip's clear button removes only that filter", async ({ product }) => {
  const page = await openSearch(product, { path: '/app/search?source=chatgpt&from=2025-04-01' });

  await getButton(page, 'Clear date range').click();

  await expect.poll(() => readResultTitles(page)).toEqual(['Pods', 'Bread']);
});

test.for(['light', 'dark'] as const)(
  'the sheet and its calendar are accessible in the %s theme',
  async (theme, { product }) => {
    const page = await openSearch(product, { theme });

    await getButton(page, 'Source').click();
    await getCheckbox(page, 'gpt-4o').click();
    expect(await findSeriousViolations(page)).toEqual([]);

    await getButton(page, /^From/).click();
    await page.getByTestId('calendar-month').waitFor();
    expect(await findSeriousViolations(page)).toEqual([]);
  }
);
