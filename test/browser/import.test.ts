import { buildChatGptRecord, chatgptZip, claudeZip, looseFile } from '../fixtures';
import { findSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/browser-test';
import { dropFile } from '../support/gestures';
import {
  buildConversation,
  clickDialogButton,
  getButton,
  getCard,
  getListItem,
  openTab,
  pickFile,
  readResultTitles,
} from './support';

const manyChats = (count: number) =>
  chatgptZip(Array.from({ length: count }, (_, n) => ({ title: `Chat ${n}`, turns: ['Q', 'A'] })));

/** Starts an import of 480 conversations whose batches wait until `release` is called. */
async function startHeldImport(product) {
  const page = await product.open({ user: await product.createUser(), path: '/app/import' });
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route('**/batches', route => released.then(() => route.continue()));
  await pickFile(page, 'Import from ChatGPT', await manyChats(480));
  await page.getByText('Parsed 150 / 480 conversations').waitFor();
  return { page, release };
}

test('an import goes on while another tab is open', async ({ product }) => {
  const { page, release } = await startHeldImport(product);
  expect(
    await page.getByRole('progressbar', { name: /ChatGPT/ }).getAttribute('aria-valuenow')
  ).toBe('32');

  await openTab(page, 'Search');
  release();

  await page.getByText('480 conversations · most recent first').waitFor();
  await openTab(page, 'Import');
  await expect.poll(() => getCard(page, 'ChatGPT').innerText()).toContain('480 new');
});

test('Cancel keeps what was already sent', async ({ product }) => {
  const { page, release } = await startHeldImport(product);

  await getButton(page, 'Cancel').click();
  release();

  await expect
    .poll(() => getListItem(page, 'chatgpt-export.zip').innerText())
    .toMatch(/You cancelled this import\s+150 new · 0 updated · 0 skipped · 0 failed/);
});

test('an import is marked failed after its page closes, and not while it runs', async ({
  product,
}) => {
  const { page } = await startHeldImport(product);
  const second = await page.context().newPage();
  await second.goto('/app/import');
  expect(await getListItem(second, 'chatgpt-export.zip').innerText()).toContain('In progress');

  await page.close();
  await second.reload();

  await expect
    .poll(() => getListItem(second, 'chatgpt-export.zip').innerText())
    .toContain('Failed: Interrupted before it finished');
});

test('a dropped team export asks whose chats to import', async ({ product }) => {
  const page = await product.open({
    user: await product.createUser(),
    path: '/app/import',
    size: 'wide',
  });
  const { name, buffer } = await claudeZip([
    { title: 'My glazes', turns: ['Q', 'A'], owner: 'a' },
    { title: 'Their budget', turns: ['Q', 'A'], owner: 'b' },
  ]);

  await dropFile(getCard(page, 'Claude'), name, buffer);
  await getButton(page, /My glazes/).click();
  await page.getByText('Import finished').waitFor();

  await openTab(page, 'Search');
  await expect.poll(() => readResultTitles(page)).toEqual(['My glazes']);
});

test.for(['light', 'dark'] as const)(
  'the summary names what failed, accessibly in %s',
  async (theme, { product }) => {
    const page = await product.open({
      user: await product.createUser(),
      path: '/app/import',
      theme,
    });
    const records = [
      buildChatGptRecord({ title: 'Whole', turns: ['Q', 'A'] }),
      { ...buildChatGptRecord({ title: 'Torn', turns: [] }), mapping: 7 },
    ];

    await pickFile(page, 'Import from ChatGPT', looseFile('conversations.json', records));
    await getCard(page, 'ChatGPT').getByRole('button', { name: 'Show what failed' }).click();
    await getCard(page, 'Gemini').getByRole('button', { name: 'How to export' }).click();

    expect(await getCard(page, 'ChatGPT').innerText()).toMatch(
      /1 new · 0 updated · 0 skipped · 1 failed[^]*Torn/
    );
    expect(await getCard(page, 'Gemini').innerText()).toContain('My Activity');
    expect(await findSeriousViolations(page)).toEqual([]);
  }
);

test('a downloaded archive restores a deleted account', async ({ product }) => {
  const user = await product.createUser([
    { source: 'claude', conversations: [buildConversation('Glazes', 'Cone six')] },
    {
      source: 'local',
      conversations: [
        buildConversation('Kilns', 'Slow cooling', { createdAt: '2025-04-01T10:00:00Z' }),
      ],
    },
  ]);
  const page = await product.open({ user, path: '/app/settings' });
  const downloading = page.waitForEvent('download');
  await getButton(page, 'Download my archive').click();
  const path = await (await downloading).path();

  await getButton(page, 'Delete account and all data').click();
  await page.getByRole('textbox').fill('DELETE');
  await clickDialogButton(page, 'Delete account');
  await product.signInThroughScreen(page, user.user.email);
  await openTab(page, 'Import');
  await pickFile(page, 'Restore an Aforesaid archive', path);

  await page.getByText('2 new · 0 updated · 0 skipped · 0 failed').waitFor();
  await openTab(page, 'Search');
  await expect.poll(() => readResultTitles(page)).toEqual(['Kilns', 'Glazes']);
});

const createLargeZip = () =>
  claudeZip([{ title: 'Large', turns: ['Q', 'kiln glaze '.repeat(200_000)] }]);

test('a large zip entry is unpacked on a worker', async ({ product }) => {
  const page = await product.open({ user: await product.createUser(), path: '/app/import' });
  const workerStart = page.waitForEvent('worker');

  await pickFile(page, 'Import from Claude', await createLargeZip());

  await expect.poll(() => getCard(page, 'Claude').innerText()).toContain('1 new');
  expect((await workerStart).url()).toContain('zip-web-worker');
});

test('a large zip entry with a wrong checksum is refused', async ({ product }) => {
  const page = await product.open({ user: await product.createUser(), path: '/app/import' });
  const zip = await createLargeZip();
  // In the zip's directory, an entry's CRC-32 starts 30 bytes before its name.
  zip.buffer[zip.buffer.lastIndexOf('conversations.json') - 30] ^= 1;

  await pickFile(page, 'Import from Claude', zip);

  await expect.poll(() => getCard(page, 'Claude').innerText()).toContain('It may be damaged');
});
