import type { Page } from 'playwright-core';

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const getCheckbox = (page: Page, name: string) => page.getByRole('checkbox', { name });

export const getCard = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

export const getListItem = (page: Page, text: string) =>
  page.getByRole('listitem').filter({ hasText: text });

export const getQueryField = (page: Page) => page.getByRole('searchbox');

export const getResult = (page: Page, title: string) =>
  page.getByTestId('result').filter({ hasText: title });

export const getOfflineBanner = (page: Page) => page.getByText('Offline', { exact: true });
