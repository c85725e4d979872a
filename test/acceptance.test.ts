import { chatgptZip, zipFile } from './fixtures';
import { expect, test } from './support/browser-test';
import {
  buildConversation,
  clickDialogButton,
  createKey,
  getButton,
  getListItem,
  getOfflineBanner,
  getQueryField,
  getResult,
  importFile,
  openTab,
  pickDate,
  readDeviceStorage,
  readResultTitles,
} from './browser/support';

const filler = Array.from({ length: 60 }, (_, turn) => `Turn ${turn}, about nothing much.`);
const THREE_TITLES = ['Sourdough starter', 'Password rules', 'Trip to Lisbon'];
const threeChats = () =>
  chatgptZip([
    {
      title: 'Trip to Lisbon',
      createdAt: '2026-01-05T09:00:00Z',
      turns: ['Where to stay?', 'Alfama.'],
    },
    {
      title: 'Password rules',
      createdAt: '2026-02-05T09:00:00Z',
      turns: [...filler, 'And a digit?', 'Use a regex lookahead.', ...filler],
    },
    {
      title: 'Sourdough starter',
      createdAt: '2026-03-05T09:00:00Z',
      turns: ['How often?', 'Daily.'],
    },
  ]);

const PUSH = {
  conversations: [
    {
      externalId: 'one',
      title: 'From my laptop',
      model: 'qwen3-32b',
      messages: [{ role: 'user', content: 'Hello' }],
    },
  ],
};

const expectTextVisible = (page, text: string) =>
  expect.poll(() => page.getByText(text).first().isVisible()).toBe(true);

async function openWithThreeChats(product, options = {}) {
  const user = await product.createUser();
  const page = await product.open({ user, ...options });
  const summary = await importFile(page, 'ChatGPT', await threeChats());
  await openTab(page, 'Search');
  return { user, page, summary };
}

test('1. First-run empty state', async ({ product }) => {
  const page = await product.open();
  await product.signInThroughScreen(page, 'newcomer@example.com');
  await expectTextVisible(page, 'Import your first export');

  await openTab(page, 'Insights');
  await expectTextVisible(page, 'No data yet');
});

test('2. ChatGPT import', async ({ product }) => {
  const { page, summary } = await openWithThreeChats(product);

  expect(summary).toContain('3 new · 0 updated · 0 skipped · 0 failed');
  await expect.poll(() => readResultTitles(page)).toEqual(THREE_TITLES);
});

test('3. Repeat import', async ({ product }) => {
  const { page } = await openWithThreeChats(product);

  const summary = await importFile(page, 'ChatGPT', await threeChats());

  expect(summary).toContain('0 new · 0 updated · 3 skipped · 0 failed');
  await page.goto('/app/search');
  await expect.poll(() => readResultTitles(page)).toEqual(THREE_TITLES);
});

test('4. Matched message', async ({ product }) => {
  const { page } = await openWithThreeChats(product);

  await getQueryField(page).fill('lookahead');
  await expect.poll(() => readResultTitles(page)).toEqual(['Password rules']);
  expect(await page.getByTestId('match').allInnerTexts()).toEqual(['lookahead']);

  await getResult(page, 'Password rules').click();
  const message = page.getByTestId('matched-message');
  expect(await message.innerText()).toBe('Use a regex lookahead.');
  await expect
    .poll(async () => {
      const { y, height } = await message.boundingBox();
      return y > 0 && y + height < page.viewportSize().height;
    })
    .toBe(true);
});

test('5. Combined filters', async ({ product }) => {
  const year = new Date().getUTCFullYear();
  const buildDatedChat = (title: string, time: string) =>
    buildConversation(title, 'Hello', { createdAt: `${year}-${time}Z` });
  const user = await product.createUser([
    { source: 'chatgpt', conversations: [buildDatedChat('ChatGPT in March', '03-15T12:00:00')] },
    {
      source: 'claude',
      conversations: [
        buildDatedChat('Claude in February', '02-28T23:59:59'),
        buildDatedChat('Claude as March begins', '03-01T00:00:00'),
        buildDatedChat('Claude as March ends', '03-31T23:59:59'),
        buildDatedChat('Claude in April', '04-01T00:00:00'),
      ],
    },
  ]);
  const page = await product.open({ user });

  await getButton(page, 'Source').click();
  await page.getByRole('checkbox', { name: 'Claude' }).click();
  await pickDate(page, 'From', `${year}-03-01`);
  await pickDate(page, 'To', `${year}-03-31`);
  await getButton(page, 'Apply').click();

  await expect
    .poll(() => readResultTitles(page))
    .toEqual(['Claude as March ends', 'Claude as March begins']);
});

test('6. Key push', async ({ product }) => {
  const page = await product.open({ user: await product.createUser() });
  const key = await createKey(page, 'Laptop');

  const reply = await product.server.requestWith(key)('POST', '/push', PUSH);

  expect(reply.status).toBe(201);
  await openTab(page, 'Search');
  expect(await getResult(page, 'From my laptop').innerText()).toMatch(/Local\s+qwen3-32b/);
});

test('7. Revoked key', async ({ product }) => {
  const user = await product.createUser();
  const page = await product.open({ user });
  const key = await createKey(page, 'Laptop');
  await getButton(page, 'Revoke Laptop').click();
  await clickDialogButton(page, 'Revoke');
  await getListItem(page, 'Revoked').waitFor();

  const reply = await product.server.requestWith(key)('POST', '/push', PUSH);

  expect(reply.status).toBe(401);
  expect((await user.request('GET', '/search')).body.results).toEqual([]);
  expect((await user.request('GET', '/imports')).body.imports).toEqual([]);
});

test('8. User isolation', async ({ product }) => {
  const { page: pageOfA } = await openWithThreeChats(product);
  const pageOfB = await product.open({ user: await product.createUser() });
  await importFile(
    pageOfB,
    'ChatGPT',
    await chatgptZip([{ title: 'Private', turns: ['My axolotl'] }])
  );
  await openTab(pageOfB, 'Search');

  for (const page of [pageOfA, pageOfB]) await getQueryField(page).fill('axolotl');

  expect(await pageOfB.getByTestId('match').innerText()).toBe('axolotl');
  await expectTextVisible(pageOfA, 'No matches');
  expect(await readResultTitles(pageOfA)).toEqual([]);
});

test('9. Delete import', async ({ product }) => {
  const user = await product.createUser([
    { source: 'claude', conversations: [buildConversation('Kept', 'Hello')] },
  ]);
  const { page } = await openWithThreeChats(product, { user });
  const total = (name: string) => page.getByRole('group', { name, exact: true });
  await openTab(page, 'Insights');
  await total('4 conversations').waitFor();

  await openTab(page, 'Import');
  await getButton(page, 'Delete import chatgpt-export.zip').click();
  expect(await page.getByRole('dialog').innerText()).toContain('3 conversations');
  await clickDialogButton(page, 'Delete');

  await openTab(page, 'Search');
  await expect.poll(() => readResultTitles(page)).toEqual(['Kept']);
  await openTab(page, 'Insights');
  await expect.poll(() => total('1 conversation').isVisible()).toBe(true);
});

test('10. Bad file', async ({ product }) => {
  const page = await product.open({ user: await product.createUser() });

  const summary = await importFile(
    page,
    'Claude',
    await zipFile('holiday.zip', { 'beach.jpg': 'sand' })
  );

  expect(summary).toContain("This doesn't look like a Claude export");
  await expect
    .poll(() => getListItem(page, 'holiday.zip').innerText())
    .toContain("Failed: This doesn't look like a Claude export");
});

test('11. Account deletion', async ({ product }) => {
  const { page, user } = await openWithThreeChats(product);
  await openTab(page, 'Settings');
  await getButton(page, 'Delete account and all data').click();
  expect(await getButton(page, 'Delete account').isDisabled()).toBe(true);

  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await clickDialogButton(page, 'Delete account');

  await product.signInThroughScreen(page, user.user.email);
  await expectTextVisible(page, 'Import your first export');
});

test('12. Offline reading', async ({ product }) => {
  product.expectFailedRequests(/./);
  const { page } = await openWithThreeChats(product, { offlineShell: true });
  await getQueryField(page).fill('alfama');
  await expect.poll(() => readDeviceStorage(page)).toContain('Alfama');

  await page.context().setOffline(true);
  await page.reload();

  await expect.poll(() => readResultTitles(page)).toEqual(['Trip to Lisbon']);
  expect(await getOfflineBanner(page).isVisible()).toBe(true);
  await openTab(page, 'Import');
  for (const source of ['ChatGPT', 'Claude', 'Gemini']) {
    expect(await getButton(page, `Import from ${source}`).isDisabled()).toBe(true);
  }
  await expectTextVisible(page, 'Importing and deleting need a connection.');
});
