import { DateTime } from 'luxon';
import type { Page } from 'playwright-core';
import type { TestFile } from '../../fixtures';
import { getButton, getCard } from './locators';

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const clickDialogButton = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export async function pickFile(page: Page, buttonName: string, file: TestFile | string) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(file);
}

/** Imports `file` on the Import tab, and returns the text of the summary. */
export async function importFile(page: Page, source: string, file: TestFile | string) {
  await openTab(page, 'Import');
  await pickFile(page, `Import from ${source}`, file);
  const summary = await getCard(page, source).locator('[role=status], [role=alert]').innerText();
  await getCard(page, source).getByRole('button', { name: 'Dismiss' }).click();
  return summary;
}

/** Clicks a copy button, and returns the clipboard's text. */
export async function clickCopyButton(page: Page, buttonName: string) {
  await getButton(page, buttonName).click();
  await getButton(page, buttonName).waitFor({ state: 'detached' });
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Creates an API key on the Local sources screen, and returns it. */
export async function createKey(page: Page, label: string) {
  await openTab(page, 'Import');
  await getButton(page, /^Local sources/).click();
  await getButton(page, 'New key').click();
  await page.getByRole('textbox', { name: 'Label' }).fill(label);
  await clickDialogButton(page, 'Create key');
  return clickCopyButton(page, 'Copy key');
}

/** Sets one end of the date range in the open Filters sheet. `isoDate` is YYYY-MM-DD. */
export async function pickDate(page: Page, rangeEnd: 'From' | 'To', isoDate: string) {
  await getButton(page, new RegExp(`^${rangeEnd}`)).click();
  const options = { locale: 'en-US' };
  const targetDate = DateTime.fromISO(isoDate, options);
  const monthLabel = await page.getByTestId('calendar-month').innerText();
  const visibleMonth = DateTime.fromFormat(monthLabel, 'LLL y', options);

  for (const unit of ['year', 'month'] as const) {
    const difference = targetDate[unit] - visibleMonth[unit];
    const arrow = getButton(page, `${difference < 0 ? 'Previous' : 'Next'} ${unit}`);
    for (let step = 0; step < Math.abs(difference); step++) await arrow.click();
  }
  await getButton(page, new RegExp(`^${targetDate.toFormat('LLLL d, y')}`)).click();
}
