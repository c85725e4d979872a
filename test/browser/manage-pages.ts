import type { Page } from 'playwright-core';
import type { TestFile } from '../fixtures';
import { button } from './search-page';

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
export const card = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
export const listed = (page: Page, text: string) =>
  page.getByRole('listitem').filter({ hasText: text });
export const confirm = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export async function pickFile(page: Page, buttonName: string, file: TestFile | string) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles(file);
}

/** Imports through the Import tab, and returns the text of the summary. */
export async function importFile(page: Page, source: string, file: TestFile | string) {
  await openTab(page, 'Import');
  await pickFile(page, `Import from ${source}`, file);
  const summary = await card(page, source).locator('[role=status], [role=alert]').innerText();
  await card(page, source).getByRole('button', { name: 'Dismiss' }).click();
  return summary;
}

export async function copied(page: Page, buttonName: string) {
  await button(page, buttonName).click();
  await button(page, buttonName).waitFor({ state: 'detached' });
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Makes a key through the screens, and returns it. */
export async function createKey(page: Page, label: string) {
  await openTab(page, 'Import');
  await button(page, /^Local sources/).click();
  await button(page, 'New key').click();
  await page.getByRole('textbox', { name: 'Label' }).fill(label);
  await confirm(page, 'Create key');
  return copied(page, 'Copy key');
}
