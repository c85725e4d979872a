import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { seriousViolations } from '../support/accessibility';
import { expect, test } from '../support/browser-test';
import { confirm, copied, createKey, listed, openTab } from './manage-pages';
import { button, eventually, storedText, titles } from './search-page';

test('the curl command works as pasted', async ({ product }) => {
  const page = await product.open({ user: await product.createUser() });
  await createKey(page, 'Laptop');
  await page.getByRole('radio', { name: 'curl' }).click();

  const { stdout } = await promisify(execFile)('sh', ['-c', await copied(page, 'Copy request')]);

  expect(JSON.parse(stdout).counts.new).toBe(1);
  await openTab(page, 'Search');
  await eventually(() => titles(page)).toEqual(['My first push']);
  await openTab(page, 'Import');
  await eventually(() => listed(page, 'Active').innerText()).toContain('Last used');
});

test('a key is shown once, and afterwards only its prefix', async ({ product }) => {
  const page = await product.open({ user: await product.createUser() });
  const key = await createKey(page, 'Laptop');

  await button(page, 'Back to Import').click();
  await button(page, /^Local sources.*1 key$/).click();

  expect(await listed(page, 'Laptop').innerText()).toContain(`${key.slice(0, 8)} · Created`);
  expect(await page.content()).not.toContain(key);
  expect(await storedText(page)).not.toContain(key);
});

test.for(['light', 'dark'] as const)(
  'keys and settings are accessible in %s',
  async (theme, { product }) => {
    const page = await product.open({ user: await product.createUser(), theme });
    await createKey(page, 'Laptop');
    expect(await seriousViolations(page)).toEqual([]);

    await button(page, 'New key').click();
    await confirm(page, 'Create key');
    expect(await page.getByRole('alert').innerText()).toBe('Give the key a label.');
    expect(await seriousViolations(page)).toEqual([]);
    await confirm(page, 'Cancel');

    await openTab(page, 'Settings');
    await page.getByText('0 bytes').waitFor();
    expect(await seriousViolations(page)).toEqual([]);
  }
);

test('offline, key and account actions are disabled with a note', async ({ product }) => {
  product.expectFailedRequests(/./);
  const page = await product.open({ user: await product.createUser() });
  await createKey(page, 'Laptop');
  await button(page, 'Revoke Laptop').waitFor();

  await page.context().setOffline(true);

  await page.getByText('Creating and revoking keys need a connection.').waitFor();
  expect(await button(page, 'New key').isDisabled()).toBe(true);
  expect(await button(page, 'Revoke Laptop').isDisabled()).toBe(true);
  await openTab(page, 'Settings');
  await page.getByText('These need a connection.').waitFor();
  expect(await button(page, 'Download my archive').isDisabled()).toBe(true);
  expect(await button(page, 'Delete account and all data').isDisabled()).toBe(true);
  expect(await button(page, 'Sign out').isDisabled()).toBe(false);
});
