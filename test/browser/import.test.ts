import { chatgptRecord, chatgptZip, claudeZip, looseFile } from '../fixtures';
import { seriousViolations } from '../support/accessibility';
import { expect, test } from '../support/browser-test';
import { dropFile } from '../support/gestures';
import { card, confirm, listed, openTab, pickFile } from './manage-pages';
import { button, chat, eventually, titles } from './search-page';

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

  await page.getByText('480 conversations', { exact: true }).waitFor();
  await openTab(page, 'Import');
  await eventually(() => card(page, 'ChatGPT').innerText()).toContain('480 new');
});

test('Cancel keeps what was already sent', async ({ product }) => {
  const { page, release } = await startHeldImport(product);

  await button(page, 'Cancel').click();
  release();

  await eventually(() => listed(page, 'chatgpt-export.zip').innerText()).toMatch(
    /You cancelled this import\s+150 new · 0 updated · 0 skipped · 0 failed/
  );
});

test('an import is marked failed after its page closes, and not while it runs', async ({
  product,
}) => {
  const { page } = await startHeldImport(product);
  const second = await page.context().newPage();
  await second.goto('/app/import');
  expect(await listed(second, 'chatgpt-export.zip').innerText()).toContain('In progress');

  await page.close();
  await second.reload();

  await eventually(() => listed(second, 'chatgpt-export.zip').innerText()).toContain(
    'Failed: Interrupted before it finished'
  );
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

  await dropFile(card(page, 'Claude'), name, buffer);
  await button(page, /My glazes/).click();
  await page.getByText('Import finished').waitFor();

  await openTab(page, 'Search');
  await eventually(() => titles(page)).toEqual(['My glazes']);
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
      chatgptRecord({ title: 'Whole', turns: ['Q', 'A'] }),
      { ...chatgptRecord({ title: 'Torn', turns: [] }), mapping: 7 },
    ];

    await pickFile(page, 'Import from ChatGPT', looseFile('conversations.json', records));
    await card(page, 'ChatGPT').getByRole('button', { name: 'Show what failed' }).click();
    await card(page, 'Gemini').getByRole('button', { name: 'How to export' }).click();

    expect(await card(page, 'ChatGPT').innerText()).toMatch(
      /1 new · 0 updated · 0 skipped · 1 failed[^]*Torn/
    );
    expect(await card(page, 'Gemini').innerText()).toContain('My Activity');
    expect(await seriousViolations(page)).toEqual([]);
  }
);

test('a downloaded archive restores a deleted account', async ({ product }) => {
  const user = await product.createUser([
    { source: 'claude', conversations: [chat('Glazes', 'Cone six')] },
    {
      source: 'local',
      conversations: [chat('Kilns', 'Slow cooling', { createdAt: '2025-04-01T10:00:00Z' })],
    },
  ]);
  const page = await product.open({ user, path: '/app/settings' });
  const downloading = page.waitForEvent('download');
  await button(page, 'Download my archive').click();
  const path = await (await downloading).path();

  await button(page, 'Delete account and all data').click();
  await page.getByRole('textbox').fill('DELETE');
  await confirm(page, 'Delete account');
  await product.signInThroughScreen(page, user.user.email);
  await openTab(page, 'Import');
  await pickFile(page, 'Restore an Aforesaid archive', path);

  await page.getByText('2 new · 0 updated · 0 skipped · 0 failed').waitFor();
  await openTab(page, 'Search');
  await eventually(() => titles(page)).toEqual(['Kilns', 'Glazes']);
});
