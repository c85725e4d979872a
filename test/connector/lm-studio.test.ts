import { mkdir, rename, symlink, utimes, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { describe, expect } from 'vitest';
import { buildLmStudioChat, test, writeChatFile } from './support/connector-test';

const PAST_DATE = new Date('2025-05-01T08:00:00Z');
const TRUNCATED_JSON = JSON.stringify(buildLmStudioChat('Kiln')).slice(0, 100);

describe('finding chat files', () => {
  test('syncs the default directory, searchable by source and model', async ({
    syncLmStudio,
    chatDirectory,
    account,
  }) => {
    await writeChatFile(
      chatDirectory,
      '1',
      buildLmStudioChat('Kiln', ['Which shelf?', 'Cordierite'])
    );

    const result = await syncLmStudio();

    expect(result).toMatchObject({ exitCode: 0, stderr: '' });
    expect(result.stdout).toContain('Sent 1 chat: 1 new.');
    expect(await account.searchArchive('cordierite')).toMatchObject([
      { title: 'Kiln', source: 'local', model: 'qwen3-14b' },
    ]);
  });

  test('prefers ~/.cache/lm-studio to ~/.lmstudio', async ({
    syncLmStudio,
    homeDirectory,
    chatDirectory,
    account,
  }) => {
    const legacyDirectory = join(homeDirectory, '.cache/lm-studio/conversations');
    await writeChatFile(chatDirectory, '1', buildLmStudioChat('Default'));
    await writeChatFile(legacyDirectory, '2', buildLmStudioChat('Legacy'));

    await syncLmStudio();

    expect(await account.listTitles()).toEqual(['Legacy']);
  });

  test('prefers the path in ~/.lmstudio-home-pointer', async ({
    syncLmStudio,
    homeDirectory,
    account,
  }) => {
    const customHome = join(homeDirectory, 'other disk');
    await mkdir(join(homeDirectory, '.cache/lm-studio'), { recursive: true });
    await writeChatFile(join(customHome, 'conversations'), '1', buildLmStudioChat('Custom'));
    await writeFile(join(homeDirectory, '.lmstudio-home-pointer'), `${customHome}\r\n`);

    await syncLmStudio();

    expect(await account.listTitles()).toEqual(['Custom']);
  });

  test('walks the subdirectories of --dir', async ({ syncLmStudio, homeDirectory, account }) => {
    await writeChatFile(homeDirectory, 'backup/1', buildLmStudioChat('Top'));
    await writeChatFile(homeDirectory, 'backup/Work/日本語/2', buildLmStudioChat('Nested'));

    await syncLmStudio(['--dir', join(homeDirectory, 'backup')]);

    expect(await account.listTitles()).toEqual(['Nested', 'Top']);
  });

  test('follows symlinks without looping', async ({
    syncLmStudio,
    homeDirectory,
    chatDirectory,
    account,
  }) => {
    const targetDirectory = join(homeDirectory, 'target');
    await writeChatFile(targetDirectory, '1', buildLmStudioChat('Linked'));
    await mkdir(join(homeDirectory, '.lmstudio'));
    await symlink(targetDirectory, chatDirectory);
    await symlink(targetDirectory, join(targetDirectory, 'cycle'));

    expect(await syncLmStudio()).toMatchObject({ exitCode: 0 });
    expect(await account.listTitles()).toEqual(['Linked']);
  });

  test('ignores other files and macOS metadata', async ({ syncLmStudio, chatDirectory }) => {
    await writeChatFile(chatDirectory, '._1', '\0\x05\x16\x07');
    await writeFile(join(chatDirectory, 'notes.json'), '{');

    expect(await syncLmStudio()).toMatchObject({ exitCode: 0, stderr: '' });
  });

  test('names the missing directory and the option to set', async ({
    syncLmStudio,
    chatDirectory,
  }) => {
    const result = await syncLmStudio();

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toContain(chatDirectory);
    expect(result.stderr).toContain('--dir');
  });
});

describe('reading chat files', () => {
  test('accepts a byte-order mark', async ({ syncLmStudio, chatDirectory, account }) => {
    await writeChatFile(chatDirectory, '1', `\ufeff${JSON.stringify(buildLmStudioChat('Kiln'))}`);

    await syncLmStudio();

    expect(await account.listTitles()).toEqual(['Kiln']);
  });

  test('dates a chat without any time by its mtime', async ({
    syncLmStudio,
    chatDirectory,
    account,
  }) => {
    const chat = { messages: [{ role: 'user', content: 'undated' }] };
    await utimes(await writeChatFile(chatDirectory, 'notes', chat), PAST_DATE, PAST_DATE);

    await syncLmStudio();

    const [result] = await account.searchArchive('undated');
    expect(new Date(result.createdAt)).toEqual(PAST_DATE);
  });

  test('retries a half-written file in the same run', async ({
    syncLmStudio,
    chatDirectory,
    account,
  }) => {
    await writeChatFile(chatDirectory, '1', TRUNCATED_JSON);
    const finishWrite = () => writeChatFile(chatDirectory, '1', buildLmStudioChat('Kiln'));

    expect(await syncLmStudio([], { onSleep: [finishWrite] })).toMatchObject({ exitCode: 0 });
    expect(await account.listTitles()).toEqual(['Kiln']);
  });

  test.for([
    ['truncated', TRUNCATED_JSON],
    ['empty', ''],
    ['NUL-filled', '\0'.repeat(64)],
  ])(
    'reports a file that stays %s and sends the others',
    async ([, content], { syncLmStudio, chatDirectory, account }) => {
      await writeChatFile(chatDirectory, '1', content!);
      await writeChatFile(chatDirectory, '2', buildLmStudioChat('Valid'));

      const result = await syncLmStudio();

      expect(result.exitCode).toBe(1);
      expect(result.stderr).toMatch(/“1\.conversation\.json”.*half-written/);
      expect(await account.listTitles()).toEqual(['Valid']);
    }
  );

  test('does not resend a chat that moved to another directory', async ({
    syncLmStudio,
    chatDirectory,
    proxy,
  }) => {
    const path = await writeChatFile(chatDirectory, 'Work/1', buildLmStudioChat('Kiln'));
    await syncLmStudio();
    await rename(path, join(chatDirectory, basename(path)));

    await syncLmStudio();

    expect(proxy.pushes).toHaveLength(1);
  });

  test('reports two different chats with one file name', async ({
    syncLmStudio,
    chatDirectory,
    account,
  }) => {
    const olderPath = await writeChatFile(chatDirectory, 'a/1', buildLmStudioChat('Older'));
    await utimes(olderPath, PAST_DATE, PAST_DATE);
    await writeChatFile(chatDirectory, 'b/1', buildLmStudioChat('Newer'));

    const result = await syncLmStudio();

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toMatch(/“Older”.*lmstudio:1/);
    expect(await account.listTitles()).toEqual(['Newer']);
  });
});

describe('--watch', () => {
  test('sends each new or changed chat once', async ({ syncLmStudio, chatDirectory, proxy }) => {
    await writeChatFile(chatDirectory, '1', buildLmStudioChat('First'));

    await syncLmStudio(['--watch'], {
      onSleep: [
        () => writeChatFile(chatDirectory, 'Work/2', buildLmStudioChat('Second')),
        () => {},
        () => writeChatFile(chatDirectory, '1', buildLmStudioChat('First, renamed')),
      ],
    });

    expect(proxy.pushes.map(push => push.titles)).toEqual([
      ['First'],
      ['Second'],
      ['First, renamed'],
    ]);
  });

  test('reports a corrupt file only once', async ({ syncLmStudio, chatDirectory }) => {
    await utimes(await writeChatFile(chatDirectory, '1', TRUNCATED_JSON), PAST_DATE, PAST_DATE);

    const { stderr } = await syncLmStudio(['--watch'], { onSleep: [() => {}, () => {}] });

    expect(stderr.match(/Not sent/g)).toHaveLength(1);
  });

  test('reports a file name conflict that appears later', async ({
    syncLmStudio,
    chatDirectory,
  }) => {
    await writeChatFile(chatDirectory, 'a/1', buildLmStudioChat('Original'));

    const { stderr } = await syncLmStudio(['--watch'], {
      onSleep: [() => writeChatFile(chatDirectory, 'b/1', buildLmStudioChat('Copy'))],
    });

    expect(stderr).toContain('A different chat has its id, lmstudio:1.');
  });

  test('survives a directory that is temporarily missing', async ({
    syncLmStudio,
    chatDirectory,
    account,
  }) => {
    await writeChatFile(chatDirectory, '1', buildLmStudioChat('First'));

    await syncLmStudio(['--watch'], {
      onSleep: [
        () => rename(chatDirectory, `${chatDirectory}-unmounted`),
        () => writeChatFile(chatDirectory, '2', buildLmStudioChat('Second')),
      ],
    });

    expect(await account.listTitles()).toEqual(['First', 'Second']);
  });
});
