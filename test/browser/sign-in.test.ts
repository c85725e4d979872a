import type { Page } from 'playwright-core';
import { findSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/browser-test';
import type { OpenOptions, Product } from '../support/product';
import { getButton, getQueryField } from './support';

const getField = (page: Page, name: string) => page.getByRole('textbox', { name });
const readAlert = (page: Page) => page.getByRole('alert').innerText();

async function openSignInSheet(product: Product, options?: OpenOptions) {
  const page = await product.open(options);
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').waitFor();
  return page;
}

async function submitEmail(page: Page, email: string) {
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send code').click();
}

async function submitCode(page: Page, code: string) {
  await getField(page, 'Code').fill(code);
  await getButton(page, 'Continue').click();
}

test('an invalid email address is reported beside its field', async ({ product }) => {
  const page = await openSignInSheet(product);

  await page.keyboard.type('someone\n');

  expect(await readAlert(page)).toContain('Enter an email address');
});

test('a wrong code is reported beside its field', async ({ product }) => {
  product.expectFailedRequests(/\/auth\/verify/);
  const page = await openSignInSheet(product);
  await submitEmail(page, 'wrong-code@example.com');
  const code = await product.server.nextCode('wrong-code@example.com');

  await submitCode(page, code === '000000' ? '111111' : '000000');

  expect(await readAlert(page)).toContain('code');
  expect(await getField(page, 'Code').getAttribute('aria-invalid')).toBe('true');
});

test('letter case and spaces in the address and code are ignored', async ({ product }) => {
  const page = await openSignInSheet(product);
  await submitEmail(page, ' Pasted@Example.com ');
  const code = await product.server.nextCode('pasted@example.com');

  await submitCode(page, ` ${code.slice(0, 3)} ${code.slice(3)} `);

  await expect.poll(() => getQueryField(page).isVisible()).toBe(true);
});

test('a resent code signs in', async ({ product }) => {
  const page = await openSignInSheet(product);
  await submitEmail(page, 'resend@example.com');
  await product.server.nextCode('resend@example.com');

  await getButton(page, 'Resend code').click();
  expect(await readAlert(page)).toContain('A new code is on its way');
  await submitCode(page, await product.server.nextCode('resend@example.com'));

  await expect.poll(() => getQueryField(page).isVisible()).toBe(true);
});

test("after a network error, the toast's Retry sends the form's current values", async ({
  product,
}) => {
  product.expectFailedRequests(/\/auth\/|\/health/);
  const page = await openSignInSheet(product);
  await page.context().setOffline(true);
  await submitEmail(page, 'mistyped@example.com');
  expect(await readAlert(page)).toContain("Can't reach the server");

  await page.context().setOffline(false);
  await getField(page, 'Email').fill('corrected@example.com');
  await getButton(page, 'Retry').click();

  expect(await product.server.nextCode('corrected@example.com')).toMatch(/^\d{6}$/);
});

test('closing the sheet stays on Sign-in and dismisses the toast', async ({ product }) => {
  product.expectFailedRequests(/\/auth\/|\/health/);
  const page = await openSignInSheet(product);
  await page.context().setOffline(true);
  await submitEmail(page, 'cancel@example.com');
  await getButton(page, 'Retry').waitFor();

  await getButton(page, 'Close').click();

  await expect.poll(() => page.getByRole('button').allInnerTexts()).toEqual(['Sign in']);
});

test.for(['light', 'dark'] as const)(
  'Sign-in and its sheet are accessible in the %s theme',
  async (theme, { product }) => {
    const page = await product.open({ theme, size: 'small' });
    await getButton(page, 'Sign in').waitFor();
    expect(await findSeriousViolations(page)).toEqual([]);

    await getButton(page, 'Sign in').click();
    await submitEmail(page, 'invalid');
    await page.getByRole('alert').waitFor();
    expect(await findSeriousViolations(page)).toEqual([]);
  }
);
