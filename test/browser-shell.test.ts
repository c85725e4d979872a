import { gzipSync } from 'node:zlib';
import { chatgptZip } from './fixtures';
import { expect, test } from './support/browser-test';
import { drag, dropFile } from './support/gestures';

const chat = (title: string) => ({
  externalId: title,
  title,
  messages: [{ role: 'user' as const, content: `About ${title}` }],
});
const archiveOf = (...titles: string[]) => [
  { source: 'claude' as const, conversations: titles.map(chat) },
];

test('the first screen needs under 400 KB of compressed JavaScript', async ({ product }) => {
  const page = await product.open({ user: await product.createUser(archiveOf('Bread')) });
  await page.getByTestId('result').waitFor();
  const html = await (await page.request.get('/app/')).text();
  const entryScripts: string[] = html.match(/\/app\/[^"]+\.js(?=")/g) ?? [];

  // Requests for any other script, such as a preloaded screen, stay unanswered.
  await page.route(
    ({ pathname }) => pathname.endsWith('.js') && !entryScripts.includes(pathname),
    () => {}
  );
  await page.reload({ waitUntil: 'commit' });
  await page.getByTestId('result').waitFor();

  let compressedBytes = 0;
  for (const script of entryScripts) {
    compressedBytes += gzipSync(await (await page.request.get(script)).body()).length;
  }
  expect(compressedBytes).toBeLessThan(400_000);
});

test('a screen never seen before loads offline, and no reply is in the shell', async ({
  product,
}) => {
  product.expectFailedRequests(/^[^/]+\/\/[^/]+\/(?!app\/)/);
  const user = await product.createUser(archiveOf('Bread'));
  const page = await product.open({ user, offlineShell: true });
  await page.reload();
  await page.getByTestId('result').waitFor();

  const cached = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map(name => caches.open(name)));
    const requests = await Promise.all(stores.map(store => store.keys()));
    return requests.flat().map(request => new URL(request.url).pathname);
  });
  expect(cached).toContain('/app/index.html');
  expect(cached.filter(path => !path.startsWith('/app/'))).toEqual([]);

  await page.context().setOffline(true);
  await page.goto('/app/insights');
  await page.getByRole('heading', { name: 'Insights' }).waitFor();
});

test('a long pull refreshes a list, but not a short one or one further down', async ({
  product,
}) => {
  const titles = Array.from({ length: 12 }, (_, index) => `Chat ${index}`);
  const page = await product.open({ user: await product.createUser(archiveOf(...titles)) });
  const list = page.getByRole('region', { name: 'Results' });
  const spinner = page.getByRole('progressbar', { name: 'Refreshing' });
  await expect.poll(() => page.getByTestId('result').count(), { timeout: 20_000 }).toBe(12);
  // Left unanswered, so that a refresh stays in view.
  await page.route(
    url => url.pathname === '/search',
    () => {}
  );

  await drag(page, { x: 200, y: 300 }, { x: 200, y: 350 });
  await spinner.waitFor({ state: 'detached' });

  await list.evaluate(scroller => (scroller.scrollTop = 400));
  await drag(page, { x: 200, y: 300 }, { x: 200, y: 450 });
  await spinner.waitFor({ state: 'detached' });

  await list.evaluate(scroller => (scroller.scrollTop = 0));
  const refresh = page.waitForRequest(request => new URL(request.url()).pathname === '/search');
  await drag(page, { x: 200, y: 300 }, { x: 200, y: 450 });
  await refresh;
  await spinner.waitFor();
});

test('a file dropped on a card is imported', async ({ product }) => {
  const user = await product.createUser();
  const page = await product.open({ user, path: '/app/import', size: 'wide' });
  const { name, buffer } = await chatgptZip([{ title: 'Dropped', turns: ['Hello', 'Hi'] }]);
  await dropFile(page.getByRole('group', { name: 'ChatGPT' }), name, buffer);
  await page.getByText('Import finished').waitFor();
});

test('errors and policy violations in a page fail a test', async ({ product }) => {
  product.expectFailedRequests(/expected/);
  const page = await product.open();
  const violation = page.waitForEvent('console', line =>
    line.text().startsWith('Policy violation')
  );
  await page.evaluate(async () => {
    reportError(new Error('thrown on purpose'));
    await fetch('/expected');
    await fetch('/missing');
    document.body.append(Object.assign(document.createElement('script'), { text: '0' }));
  });
  await violation;

  const report = await product.closePages().catch(error => error.message);
  for (const line of ['thrown on purpose', '/missing', 'script-src'])
    expect(report).toContain(line);
  expect(report).not.toContain('/expected');
});
