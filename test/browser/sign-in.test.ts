import type { Page } from 'playwright-core';
import { findSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/browser-test';
import { getButton } from './support';

const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const alert = (page: Page, hasText: string | RegExp) => page.getByRole('alert').filter({ hasText });

test('mistakes are named beside their field, and a resent code works as people paste it', async ({
  product,
}) => {
  product.expectFailedRequests(/\/auth\/verify/);
  const page = await product.open();
  await getButton(page, 'Sign in').waitFor();
  expect(await findSeriousViolations(page)).toEqual([]);

  await getButton(page, 'Sign in').click();
  await field(page, 'Email').waitFor();
  await page.keyboard.type('ada\n');
  await alert(page, 'Enter an email address').waitFor();

  await field(page, 'Email').fill(' Ada@Example.com ');
  await getButton(page, 'Send code').click();
  const first = await product.server.nextCode('ada@example.com');
  await field(page, 'Code').waitFor();
  await page.keyboard.type('123\n');
  await alert(page, 'Enter the six digits').waitFor();

  await field(page, 'Code').fill(first === '000000' ? '111111' : '000000');
  await getButton(page, 'Continue').click();
  await alert(page, /code/).waitFor();
  expect(await findSeriousViolations(page)).toEqual([]);

  await getButton(page, 'Resend code').click();
  const second = await product.server.nextCode('ada@example.com');
  await alert(page, 'A new code is on its way').waitFor();
  await field(page, 'Code').fill(` ${second.slice(0, 3)} ${second.slice(3)} `);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Import your first export').click();
  await page.getByRole('heading', { name: 'Import', exact: true }).waitFor();
});

test('a network error offers Retry, and cancelling stays on Sign-in', async ({ product }) => {
  product.expectFailedRequests(/\/auth\/|\/health/);
  const page = await product.open({ theme: 'dark', size: 'small' });
  await getButton(page, 'Sign in').click();
  await field(page, 'Email').fill('mistyped@example.com');
  await page.context().setOffline(true);
  await getButton(page, 'Send code').click();
  await alert(page, "Can't reach the server").waitFor();
  expect(await findSeriousViolations(page)).toEqual([]);

  await page.context().setOffline(false);
  await field(page, 'Email').fill('grace@example.com');
  await getButton(page, 'Retry').click();
  await field(page, 'Code').fill(await product.server.nextCode('grace@example.com'));

  await page.context().setOffline(true);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Retry').waitFor();
  await getButton(page, 'Close').click();
  await expect.poll(() => page.getByRole('button').allInnerTexts()).toEqual(['Sign in']);
});
