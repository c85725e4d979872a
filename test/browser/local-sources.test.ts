import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { findSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/browser-test';
import {
  clickCopyButton,
  clickDialogButton,
  createKey,
  getButton,
  getListItem,
  openTab,
  readDeviceStorage,
  readResultTitles,
} from './support';

test('the curl command works as pasted', async ({ product }) => {
  const page = await product.open({ user: await product.createUser() });
  await createKey(page, 'Laptop');
  await page.getByRole('radio', { name: 'curl' }).click();

  const { stdout } = await promisify(execFile)('sh', [
    '-c',
    await clickCopyButton(page, 'Copy request'),
  ]);

  expect(JSON.parse(stdout).counts.new).toBe(1);
  await openTab(page, 'Search');
  await expect.poll(() => readResultTitles(page)).toEqual(['My first push']);
  await openTab(page, 'Import');
  await expect.poll(() => getListItem(page, 'Active').innerText()).toContain('Last used');
});

test('a key is shown once, and afterwards only its prefix', async ({ product }) => {
  const page = await product.open({ user: await product.createUser() });
  const key = await createKey(page, 'Laptop');

  await getButton(page, 'Back to Import').click();
  await getButton(page, /^Local sources.*1 key$/).click();

  expect(await getListItem(page, 'Laptop').innerText()).toContain(`${key.slice(0, 8)} · Created`);
  expect(await page.content()).not.toContain(key);
  expect(await readDeviceStorage(page)).not.toContain(key);
});

test.for(['light', 'dark'] as const)(
  'keys and settings are accessible in %s',
  async (theme, { product }) => {
    const page = await product.open({ user: await product.createUser(), theme });
    await createKey(page, 'Laptop');
    expect(await findSeriousViolations(page)).toEqual([]);

    await getButton(page, 'New key').click();
    await clickDialogButton(page, 'Create key');
    expect(await page.getByRole('alert').innerText()).toBe('Give the key a label.');
    expect(await findSeriousViolations(page)).toEqual([]);
    await clickDialogButton(page, 'Cancel');

    await openTab(page, 'Settings');
    await page.getByText('0 bytes').waitFor();
    expect(await findSeriousViolations(page)).toEqual([]);
  }
);

test('offline, key and account actions are disabled with a note', async ({ product }) => {
  product.expectFailedRequests(/./);
  const page = await product.open({ user: await product.createUser() });
  await createKey(page, 'Laptop');
  await getButton(page, 'Revoke Laptop').waitFor();

  await page.context().setOffline(true);

  await page.getByText('Creating and revoking keys need a connection.').waitFor();
  expect(await getButton(page, 'New key').isDisabled()).toBe(true);
  expect(await getButton(page, 'Revoke Laptop').isDisabled()).toBe(true);
  await openTab(page, 'Settings');
  await page.getByText('These need a connection.').waitFor();
  expect(await getButton(page, 'Download my archive').isDisabled()).toBe(true);
  expect(await getButton(page, 'Delete account and all data').isDisabled()).toBe(true);
  expect(await getButton(page, 'Sign out').isDisabled()).toBe(false);
});
