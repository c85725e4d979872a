import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect } from 'vitest';
import { buildOpenWebUiRecord, test } from './support/connector-test';

async function writeExportFile(directory: string, records: unknown) {
  const path = join(directory, 'chat-export-1.json');
  await writeFile(path, JSON.stringify(records));
  return path;
}

function buildRecordOfEachKind() {
  return [
    { ...buildOpenWebUiRecord('Archived'), archived: true },
    { ...buildOpenWebUiRecord('Foldered'), folder_id: 'folder-1' },
    { ...buildOpenWebUiRecord('Pinned'), pinned: true },
    buildOpenWebUiRecord('Plain'),
  ];
}

const VERSIONS = [
  { version: '0.6.30', format: 'array, incomplete lists' },
  { version: '0.9.2', format: 'array' },
  { version: '0.10.2', format: 'NDJSON' },
];

describe('--url', () => {
  test.for(VERSIONS)(
    'syncs pinned, foldered and archived chats from $version ($format)',
    async ({ version }, { syncOpenWebUi, openWebUi, account }) => {
      Object.assign(openWebUi.state, { version, records: buildRecordOfEachKind() });

      expect(await syncOpenWebUi(['--url', openWebUi.url])).toMatchObject({
        exitCode: 0,
        stderr: '',
      });
      expect(await account.listTitles()).toEqual(['Archived', 'Foldered', 'Pinned', 'Plain']);
    }
  );

  test('accepts the empty NDJSON body of an account without chats', async ({
    syncOpenWebUi,
    openWebUi,
  }) => {
    const result = await syncOpenWebUi(['--url', openWebUi.url]);

    expect(result.exitCode).toBe(0);
    expect(result.stdout).toContain('Sent 0 chats.');
  });

  test('accepts the URL of an open chat', async ({ syncOpenWebUi, openWebUi, account }) => {
    openWebUi.state.records = [buildOpenWebUiRecord('Kiln')];

    await syncOpenWebUi(['--url', `${openWebUi.url}/c/id-Kiln`]);

    expect(await account.listTitles()).toEqual(['Kiln']);
  });

  test('fetches a chat that offset paging skipped', async ({ syncOpenWebUi, openWebUi, proxy }) => {
    const repeated = buildOpenWebUiRecord('Repeated');
    openWebUi.state.records = [repeated, buildOpenWebUiRecord('Skipped')];
    openWebUi.state.bulkRecords = [repeated, repeated];

    await syncOpenWebUi(['--url', openWebUi.url]);

    expect(proxy.pushes.flatMap(push => push.titles)).toEqual(['Repeated', 'Skipped']);
  });

  test('reads every page of the archived list', async ({ syncOpenWebUi, openWebUi, account }) => {
    openWebUi.state.records = Array.from({ length: 61 }, (_, index) => ({
      ...buildOpenWebUiRecord(`Chat ${index}`),
      archived: true,
    }));
    openWebUi.state.bulkRecords = openWebUi.state.records.slice(0, 60);

    await syncOpenWebUi(['--url', openWebUi.url]);

    expect(await account.listTitles()).toHaveLength(61);
  });

  test('does not mistake the 401 of a deleted chat for a bad key', async ({
    syncOpenWebUi,
    openWebUi,
  }) => {
    const deleted = buildOpenWebUiRecord('Deleted');
    Object.assign(openWebUi.state, {
      records: [deleted],
      bulkRecords: [],
      deletedIds: [deleted.id],
    });

    expect(await syncOpenWebUi(['--url', openWebUi.url])).toMatchObject({
      exitCode: 0,
      stderr: '',
    });
    expect(openWebUi.requestLines).toContain(`GET /api/v1/chats/${deleted.id}`);
  });

  test('retries a truncated response', async ({ syncOpenWebUi, openWebUi, account }) => {
    Object.assign(openWebUi.state, { records: buildRecordOfEachKind(), truncatedCharacters: 20 });

    const result = await syncOpenWebUi(['--url', openWebUi.url], {
      onSleep: [() => (openWebUi.state.truncatedCharacters = 0)],
    });

    expect(result).toMatchObject({ exitCode: 0, sleepSeconds: [1] });
    expect(await account.listTitles()).toHaveLength(4);
  });

  test('does not resend a chat that was only pinned', async ({
    syncOpenWebUi,
    openWebUi,
    proxy,
  }) => {
    const record = buildOpenWebUiRecord('Kiln');
    openWebUi.state.records = [record];
    await syncOpenWebUi(['--url', openWebUi.url]);
    openWebUi.state.records = [{ ...record, pinned: true, updated_at: record.updated_at + 60 }];

    await syncOpenWebUi(['--url', openWebUi.url]);

    expect(proxy.pushes).toHaveLength(1);
  });

  test('names OPEN_WEBUI_KEY when it is rejected', async ({ syncOpenWebUi, openWebUi }) => {
    const result = await syncOpenWebUi(['--url', openWebUi.url], {
      env: { OPEN_WEBUI_KEY: 'sk-replaced' },
    });

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toContain('Open WebUI refused OPEN_WEBUI_KEY');
  });

  test.for([
    { detail: 'Use of API key is not enabled in the environment.', expected: 'turn API keys on' },
    { detail: 'Access prohibited', expected: 'allow API keys to use /api/v1/chats' },
  ])('explains the 403 $detail', async ({ detail, expected }, { syncOpenWebUi, openWebUi }) => {
    openWebUi.state.forbiddenDetail = detail;

    const result = await syncOpenWebUi(['--url', openWebUi.url]);

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toContain(expected);
  });

  test('rejects the HTML page that an unknown path returns with 200', async ({
    syncOpenWebUi,
    openWebUi,
  }) => {
    const result = await syncOpenWebUi(['--url', `${openWebUi.url}/unknown`]);

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toContain('Check --url.');
  });
});

describe('--url with --watch', () => {
  test.for(VERSIONS)(
    'finds new chats of each kind on $version',
    async ({ version }, { syncOpenWebUi, openWebUi, account }) => {
      openWebUi.state.version = version;

      await syncOpenWebUi(['--url', openWebUi.url, '--watch'], {
        onSleep: [() => (openWebUi.state.records = buildRecordOfEachKind())],
      });

      expect(await account.listTitles()).toEqual(['Archived', 'Foldered', 'Pinned', 'Plain']);
    }
  );

  test('detects a new title although updated_at is unchanged', async ({
    syncOpenWebUi,
    openWebUi,
    account,
  }) => {
    const record = buildOpenWebUiRecord('Kiln');
    openWebUi.state.records = [record];

    await syncOpenWebUi(['--url', openWebUi.url, '--watch'], {
      onSleep: [() => (record.title = 'Kiln shelves')],
    });

    expect(await account.listTitles()).toEqual(['Kiln shelves']);
  });

  test('downloads only the changed chat', async ({ syncOpenWebUi, openWebUi }) => {
    const changed = buildOpenWebUiRecord('Changed');
    openWebUi.state.records = [changed, buildOpenWebUiRecord('Unchanged')];

    await syncOpenWebUi(['--url', openWebUi.url, '--watch'], {
      onSleep: [() => changed.updated_at++],
    });

    expect(openWebUi.requestLines.filter(line => /\/(all|id-.*)$/.test(line))).toEqual([
      'GET /api/v1/chats/all',
      'GET /api/v1/chats/id-Changed',
    ]);
  });

  test('catches a second write within one second on the next full read', async ({
    syncOpenWebUi,
    openWebUi,
    account,
  }) => {
    openWebUi.state.records = [buildOpenWebUiRecord('Kiln', ['Which shelf?', 'Use'])];
    const finishReply = () =>
      (openWebUi.state.records = [
        buildOpenWebUiRecord('Kiln', ['Which shelf?', 'Use cordierite']),
      ]);

    await syncOpenWebUi(['--url', openWebUi.url, '--watch'], {
      onSleep: Array(40).fill(finishReply),
    });

    expect(await account.searchArchive('cordierite')).toHaveLength(1);
  });
});

describe('--file', () => {
  const ADMIN_EXPORT = [
    { ...buildOpenWebUiRecord('Mine'), user_id: 'user-1' },
    { ...buildOpenWebUiRecord('Theirs'), user_id: 'user-2' },
  ];

  test('syncs an export without OPEN_WEBUI_KEY', async ({
    syncOpenWebUi,
    homeDirectory,
    account,
  }) => {
    const path = await writeExportFile(homeDirectory, [buildOpenWebUiRecord('Kiln')]);

    await syncOpenWebUi(['--file', path], { env: { OPEN_WEBUI_KEY: undefined } });

    expect(await account.listTitles()).toEqual(['Kiln']);
  });

  test('does not resend chats that --url already sent', async ({
    syncOpenWebUi,
    openWebUi,
    homeDirectory,
  }) => {
    openWebUi.state.records = buildRecordOfEachKind();
    await syncOpenWebUi(['--url', openWebUi.url]);
    const path = await writeExportFile(homeDirectory, openWebUi.state.records);

    expect((await syncOpenWebUi(['--file', path])).stdout).toContain('Sent 0 chats. 4 unchanged.');
  });

  test('lists the users of an admin export and sends nothing', async ({
    syncOpenWebUi,
    homeDirectory,
    proxy,
  }) => {
    const result = await syncOpenWebUi([
      '--file',
      await writeExportFile(homeDirectory, ADMIN_EXPORT),
    ]);

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toMatch(/--user user-1 .*“Mine”\n.*--user user-2 .*“Theirs”/);
    expect(proxy.pushes).toEqual([]);
  });

  test('sends only the chats of --user', async ({ syncOpenWebUi, homeDirectory, account }) => {
    const path = await writeExportFile(homeDirectory, ADMIN_EXPORT);

    await syncOpenWebUi(['--file', path, '--user', 'user-1']);

    expect(await account.listTitles()).toEqual(['Mine']);
  });

  test('rejects a --user who is not in the export', async ({
    syncOpenWebUi,
    homeDirectory,
    proxy,
  }) => {
    const path = await writeExportFile(homeDirectory, [buildOpenWebUiRecord('Kiln')]);

    expect(await syncOpenWebUi(['--file', path, '--user', 'user-9'])).toMatchObject({
      exitCode: 1,
    });
    expect(proxy.pushes).toEqual([]);
  });

  test('rejects JSON of another shape', async ({ syncOpenWebUi, homeDirectory }) => {
    const result = await syncOpenWebUi([
      '--file',
      await writeExportFile(homeDirectory, [{ a: 1 }]),
    ]);

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toContain("This doesn't look like an Open WebUI export");
  });

  test('with --watch, syncs an export that replaces the first', async ({
    syncOpenWebUi,
    homeDirectory,
    account,
  }) => {
    const path = await writeExportFile(homeDirectory, [buildOpenWebUiRecord('Plain')]);

    await syncOpenWebUi(['--file', path, '--watch'], {
      onSleep: [
        () => writeFile(path, '[{"chat": '),
        () => writeExportFile(homeDirectory, buildRecordOfEachKind()),
      ],
    });

    expect(await account.listTitles()).toHaveLength(4);
  });
});
