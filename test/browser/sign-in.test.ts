import type { Page } from 'playwright-core';
import { seriousViolations } from '../support/accessibility';
import { expect, test } from '../support/browser-test';
import { button, eventually } from './search-page';

const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const alert = (page: Page, hasText: string | RegExp) => page.getByRole('alert').filter({ hasText });

test('mistakes are named beside their field, and a resent code works as people paste it', async ({
  product,
}) => {
  product.expectFailedRequests(/\/auth\/verify/);
  const page = await product.open();
  await button(page, 'Sign in').waitFor();
  expect(await seriousViolations(page)).toEqual([]);

  await button(page, 'Sign in').click();
  await field(page, 'Email').waitFor();
  await page.keyboard.type('ada\n');
  await alert(page, 'Enter an email address').waitFor();

  await field(page, 'Email').fill(' Ada@Example.com ');
  await button(page, 'Send code').click();
  const first = await product.server.nextCode('ada@example.com');
  await field(page, 'Code').waitFor();
  await page.keyboard.type('123\n');
  await alert(page, 'Enter the six digits').waitFor();

  await field(page, 'Code').fill(first === '000000' ? '111111' : '000000');
  await button(page, 'Continue').click();
  await alert(page, /code/).waitFor();
  expect(await seriousViolations(page)).toEqual([]);

  await button(page, 'Resend code').click();
  const second = await product.server.nextCode('ada@example.com');
  await alert(page, 'A new code is on its way').waitFor();
  await field(page, 'Code').fill(` ${second.slice(0, 3)} ${second.slice(3)} `);
  await button(page, 'Continue').click();
  await button(page, 'Import your first export').click();
  await page.getByRole('heading', { name: 'Import', exact: true }).waitFor();
});

test('a network error offers Retry, and cancelling stays on Sign-in', async ({ product }) => {
  product.expectFailedRequests(/\/auth\/|\/health/);
  const page = await product.open({ theme: 'dark', size: 'small' });
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill('mistyped@example.com');
  await page.context().setOffline(true);
  await button(page, 'Send code').click();
  await alert(page, "Can't reach the server").waitFor();
  expect(await seriousViolations(page)).toEqual([]);

  await page.context().setOffline(false);
  await field(page, 'Email').fill('grace@example.com');
  await button(page, 'Retry').click();
  await field(page, 'Code').fill(await product.server.nextCode('grace@example.com'));

  await page.context().setOffline(true);
  await button(page, 'Continue').click();
  await button(page, 'Retry').waitFor();
  await button(page, 'Close').click();
  await eventually(() => page.getByRole('button').allInnerTexts()).toEqual(['Sign in']);
});
