import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS } from '@aforesaid/contract';
import { describe, expect } from 'vitest';
import { buildLmStudioChat, test, writeChatFile, writeChatFiles } from './support/connector-test';

async function findStateFile(homeDirectory: string) {
  const [name] = await readdir(join(homeDirectory, '.aforesaid'));
  return join(homeDirectory, '.aforesaid', name!);
}

describe('change detection', () => {
  test('makes no request on a second run', async ({ syncLmStudio, chatDirectory, proxy }) => {
    await writeChatFiles(chatDirectory, 2);
    await syncLmStudio();

    expect((await syncLmStudio()).stdout).toContain('Sent 0 chats. 2 unchanged.');
    expect(proxy.pushes).toHaveLength(1);
  });

  test('sends only the chat that changed', async ({ syncLmStudio, chatDirectory, proxy }) => {
    await writeChatFiles(chatDirectory, 2);
    await syncLmStudio();
    await writeChatFile(chatDirectory, '1', buildLmStudioChat('Chat 1', ['A prompt', 'Edited']));

    expect((await syncLmStudio()).stdout).toContain('Sent 1 chat: 1 updated. 1 unchanged.');
    expect(proxy.pushes[1]?.titles).toEqual(['Chat 1']);
  });

  test('keeps separate state for each key', async ({ syncLmStudio, chatDirectory, account }) => {
    await writeChatFiles(chatDirectory, 1);
    await syncLmStudio();

    const result = await syncLmStudio([], {
      env: { AFORESAID_KEY: (await account.createKey()).key },
    });

    expect(result.stdout).toContain('Sent 1 chat: 1 already there.');
  });

  test('keeps separate state for each server URL', async ({
    syncLmStudio,
    chatDirectory,
    server,
  }) => {
    await writeChatFiles(chatDirectory, 1);
    await syncLmStudio();

    expect((await syncLmStudio(['--server', server.url])).stdout).toContain('Sent 1 chat');
  });

  test('restores a deleted chat only after it changes', async ({
    syncLmStudio,
    chatDirectory,
    account,
  }) => {
    await writeChatFile(chatDirectory, '1', buildLmStudioChat('Kiln'));
    await syncLmStudio();
    const [{ conversationId }] = await account.searchArchive('prompt');
    await account.request('DELETE', `/conversations/${conversationId}`);

    await syncLmStudio();
    expect(await account.listTitles()).toEqual([]);

    await writeChatFile(chatDirectory, '1', buildLmStudioChat('Kiln', ['A prompt', 'Edited']));
    await syncLmStudio();
    expect(await account.listTitles()).toEqual(['Kiln']);
  });
});

describe('state file', () => {
  test.beforeEach(async ({ syncLmStudio, chatDirectory }) => {
    await writeChatFiles(chatDirectory, 1);
    await syncLmStudio();
  });

  test('holds only a version and hashes', async ({ homeDirectory }) => {
    expect(await readFile(await findStateFile(homeDirectory), 'utf8')).toMatch(
      /^\{"version":1,"sent":\{"[\da-f]{24}":"[\da-f]{24}"\}\}$/
    );
  });

  test('is readable only by its owner', async ({ homeDirectory }) => {
    expect((await stat(await findStateFile(homeDirectory))).mode & 0o777).toBe(0o600);
  });

  test.for([
    { content: '{"version":2}', expected: 'was written by a newer connector' },
    { content: '{"vers', expected: 'is damaged' },
  ])(
    'stops the run and stays intact if it $expected',
    async ({ content, expected }, { syncLmStudio, homeDirectory }) => {
      const path = await findStateFile(homeDirectory);
      await writeFile(path, content);

      const result = await syncLmStudio();

      expect(result.exitCode).toBe(1);
      expect(result.stderr).toContain(`${path} ${expected}`);
      expect(await readFile(path, 'utf8')).toBe(content);
    }
  );
});

describe('--dry-run', () => {
  test('lists the chats without a key or a connection', async ({
    syncLmStudio,
    chatDirectory,
    proxy,
  }) => {
    await writeChatFiles(chatDirectory, 1);

    const result = await syncLmStudio(['--dry-run'], { env: { AFORESAID_KEY: undefined } });

    expect(result.stdout).toContain('  Chat 0 (2 messages)\nWould send 1 chat.');
    expect(proxy.getConnectionCount()).toBe(0);
  });

  test('does not mark chats as sent', async ({ syncLmStudio, chatDirectory }) => {
    await writeChatFiles(chatDirectory, 1);
    await syncLmStudio(['--dry-run']);

    expect((await syncLmStudio()).stdout).toContain('Sent 1 chat: 1 new.');
  });

  test('prints no control characters from a title', async ({ syncLmStudio, chatDirectory }) => {
    await writeChatFile(chatDirectory, '1', buildLmStudioChat('Red \x1b[31m title'));

    const { stdout } = await syncLmStudio(['--dry-run']);

    expect(stdout).toContain('[31m title');
    expect(stdout).not.toContain('\x1b');
  });
});

describe('limits', () => {
  test('splits batches at the conversation limit', async ({
    syncLmStudio,
    chatDirectory,
    proxy,
  }) => {
    await writeChatFiles(chatDirectory, LIMITS.pushConversations + 1);

    await syncLmStudio();

    const batchSizes = proxy.pushes.map(push => push.titles.length).sort((a, b) => a - b);
    expect(batchSizes).toEqual([1, LIMITS.pushConversations]);
  });

  test('names a chat over the body limit, sends the others and exits 1', async ({
    syncLmStudio,
    chatDirectory,
    proxy,
  }) => {
    const oversizedText = 'é'.repeat(LIMITS.pushBytes / 2);
    await writeChatFile(chatDirectory, '1', buildLmStudioChat('Huge', [oversizedText]));
    await writeChatFile(chatDirectory, '2', buildLmStudioChat('Small'));

    const result = await syncLmStudio();

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toMatch(/Not sent: “Huge”.*5 MB/);
    expect(proxy.pushes.flatMap(push => push.titles)).toEqual(['Small']);
  });

  test('bisects a batch that a proxy rejects with 413', async ({
    syncLmStudio,
    chatDirectory,
    proxy,
    account,
  }) => {
    await writeChatFiles(chatDirectory, 3);
    await writeChatFile(chatDirectory, 'large', buildLmStudioChat('Large', ['word '.repeat(1000)]));
    proxy.injectFaults(push => (push.byteCount > 4000 ? 413 : undefined));

    const result = await syncLmStudio();

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toContain('Not sent: “Large”');
    expect(await account.listTitles()).toEqual(['Chat 0', 'Chat 1', 'Chat 2']);
  });

  test('waits for Retry-After when the rate limit is reached', async ({
    syncLmStudio,
    chatDirectory,
    server,
    account,
  }) => {
    await writeChatFiles(chatDirectory, 1);
    for (let count = 0; count < LIMITS.pushRequestsPerMinute; count++) {
      await server.requestWith(account.key)('POST', '/push', { conversations: [] });
    }
    // Future timestamps keep the limit in force on a slow machine, and exceed the default delay.
    await server.sql(
      `UPDATE rate_counts SET hits = array_fill(now() + interval '1 hour', ARRAY[cardinality(hits)])
       WHERE subject = $1`,
      [account.keyId]
    );
    const resetRateLimit = () =>
      server.sql('DELETE FROM rate_counts WHERE subject = $1', [account.keyId]);

    const result = await syncLmStudio([], { onSleep: [resetRateLimit] });

    expect(result.sleepSeconds).toHaveLength(1);
    expect(result.sleepSeconds[0]).toBeGreaterThan(3000);
    expect(await account.listTitles()).toEqual(['Chat 0']);
  });
});

describe('outages', () => {
  test.for([503, 'reset-before-store', 'reset-after-store'] as const)(
    'retries only the failed batch after %s',
    async (fault, { syncLmStudio, chatDirectory, proxy, account }) => {
      await writeChatFiles(chatDirectory, 101);
      proxy.injectFaults(push => (push.index === 1 ? fault : undefined));

      const result = await syncLmStudio();

      expect(result.exitCode).toBe(0);
      expect(result.stdout).toContain('Sent 101 chats');
      expect(proxy.pushes.slice(2).map(push => push.titles)).toEqual([proxy.pushes[1]?.titles]);
      expect(await account.listTitles()).toHaveLength(101);
    }
  );

  test('exits 1 after five retries with backoff', async ({
    syncLmStudio,
    chatDirectory,
    proxy,
  }) => {
    await writeChatFiles(chatDirectory, 1);
    proxy.injectFaults(() => 502);

    const result = await syncLmStudio();

    expect(result).toMatchObject({ exitCode: 1, sleepSeconds: [1, 2, 4, 8, 8] });
    expect(result.stderr).toContain('Run the command again to send the rest.');
  });

  test('keeps retrying with --watch', async ({ syncLmStudio, chatDirectory, proxy, account }) => {
    const failureCount = 8;
    await writeChatFiles(chatDirectory, 1);
    proxy.injectFaults(push => (push.index < failureCount ? 502 : undefined));

    await syncLmStudio(['--watch'], { onSleep: Array(failureCount).fill(() => {}) });

    expect(await account.listTitles()).toEqual(['Chat 0']);
  });
});

describe('keys and addresses', () => {
  test.beforeEach(({ chatDirectory }) => writeChatFiles(chatDirectory, 1));

  test('rejects a non-https archive before connecting', async ({ syncLmStudio, proxy }) => {
    // The check does not know "127.1" as loopback, yet a request to it would reach only `proxy`.
    const result = await syncLmStudio(['--server', `http://127.1:${proxy.port}`]);

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toContain('must start with https://');
    expect(proxy.getConnectionCount()).toBe(0);
  });

  test('does not follow a redirect', async ({ syncLmStudio, proxy, account }) => {
    proxy.injectFaults(() => 307);

    expect((await syncLmStudio()).stderr).toContain('redirects to');
    expect(await account.listTitles()).toEqual([]);
  });

  test('names AFORESAID_KEY when it is unset', async ({ syncLmStudio }) => {
    const result = await syncLmStudio([], { env: { AFORESAID_KEY: undefined } });

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toContain('Set the environment variable AFORESAID_KEY');
  });

  test('accepts no key as a flag', async ({ syncLmStudio, account }) => {
    const result = await syncLmStudio(['--key', account.key], {
      env: { AFORESAID_KEY: undefined },
    });

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toContain("unknown option '--key'");
  });

  test('strips the quotes that cmd.exe keeps around a key', async ({ syncLmStudio, account }) => {
    await syncLmStudio([], { env: { AFORESAID_KEY: `"${account.key}" ` } });

    expect(await account.listTitles()).toEqual(['Chat 0']);
  });

  test('exits on a revoked key without printing it, even with --watch', async ({
    syncLmStudio,
    account,
  }) => {
    await account.request('POST', `/keys/${account.keyId}/revoke`);

    const result = await syncLmStudio(['--watch']);

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toContain('unknown or revoked');
    expect(result.stdout + result.stderr).not.toContain(account.key);
  });
});
