import { describe, expect, it, vi } from 'vitest';
import { planImport, type ExportFile } from '..';
import {
  buildChatGptRecord,
  chatgptZip,
  claudeZip,
  collect,
  conversationsOf,
  fileInPieces,
  looseFile,
  outcomesOf,
  partsOf,
  refusalOf,
  toExportFile,
  zipFile,
} from './support/read';

const MB = 1024 * 1024;
const NOT_CHATGPT = "This doesn't look like a ChatGPT export";
const chat = { title: 'Glazes', turns: ['Which glaze?', 'Celadon.'] };
const json = JSON.stringify([buildChatGptRecord(chat)]);

const entry = (path: string, claims: Partial<ExportFile> = {}, text = json) => ({
  ...fileInPieces(path, text, [65_536]),
  ...claims,
});
const zipOf = (...entries: ExportFile[]) =>
  entry('export.zip', { listZip: async () => entries }, 'PK\x03\x04');

describe('a wrong or damaged file', () => {
  it('is refused in the words of the chosen card', async () => {
    const photos = await zipFile('photos.zip', { 'a.jpg': 'x', 'notes.json': [{ a: 1 }] });
    expect(await refusalOf('claude', photos)).toEqual({
      message: "This doesn't look like a Claude export",
      advice: undefined,
    });
  });

  it("is sent to the right card when it is another card's export", async () => {
    expect((await refusalOf('claude', await chatgptZip([chat]))).advice).toBe(
      'It looks like a ChatGPT export. Use the ChatGPT card in the Import tab.'
    );
    expect((await refusalOf('gemini', await claudeZip([chat]))).advice).toBe(
      'It looks like a Claude export. Use the Claude card in the Import tab.'
    );
  });

  it.each([
    ['', 'The file is empty'],
    ['[ ]\n', 'holds no conversations'],
    ['Dear diary', 'neither a .zip nor plain JSON'],
    [json.slice(0, -1), 'cut short'],
    [json.slice(0, 100), 'cut short'],
    ['[{"mapping": {},}]', "isn't valid JSON"],
  ])('has its fault named', async (text, advice) => {
    expect(await refusalOf('chatgpt', looseFile('conversations.json', text))).toEqual({
      message: NOT_CHATGPT,
      advice: expect.stringContaining(advice),
    });
  });

  it('is called cut short when a zip lacks its end', async () => {
    const zip = await chatgptZip([chat]);
    const refusal = await refusalOf('chatgpt', { ...zip, buffer: zip.buffer.subarray(0, -30) });
    expect(refusal).toEqual({ message: NOT_CHATGPT, advice: expect.stringContaining('cut short') });
  });

  it('is refused when one letter no longer matches the checksum', async () => {
    const zip = await zipFile('export.zip', { 'conversations.json': json }, { level: 0 });
    zip.buffer.write('K', zip.buffer.indexOf('Celadon'));
    expect((await refusalOf('chatgpt', zip)).advice).toContain('damaged');
  });
});

it('knows a zip by its first bytes, under any name', async () => {
  expect(await conversationsOf('claude', await claudeZip([chat], 'data.dms'))).toHaveLength(1);
  expect(await conversationsOf('chatgpt', looseFile('export.zip', json))).toHaveLength(1);
});

it('counts each broken conversation as failed, says why, and reads the rest', async () => {
  const deep = `{"title":"Deep","mapping":${'['.repeat(500)}${']'.repeat(500)}}`;
  const text = `[{"title":"Torn","a":tru}, null, {"title":"Odd","mapping":7}, ${deep}, ${json.slice(1)}`;
  expect(await outcomesOf('chatgpt', looseFile('chats.json', text))).toMatchObject([
    { type: 'failed', title: 'Torn', reason: "It isn't valid JSON." },
    { type: 'failed', title: 'Untitled', reason: "It isn't a conversation in any known form." },
    { type: 'failed', title: 'Odd' },
    { type: 'failed', title: 'Deep', reason: expect.stringContaining('nested too deeply') },
    { type: 'conversation', conversation: { title: 'Glazes' } },
  ]);
});

describe('limits', () => {
  it('refuses more than 200 MB of conversation data without opening it', async () => {
    const readText = vi.fn();
    const shard = { size: 900 * MB, storedSize: 100 * MB + 1, readText };
    const zip = zipOf(
      entry('conversations-000.json', shard),
      entry('conversations-001.json', shard)
    );
    expect((await refusalOf('chatgpt', zip)).message).toContain('200 MB');
    expect(readText).not.toHaveBeenCalled();

    const loose = entry('chats.json', { size: 201 * MB, storedSize: 201 * MB });
    expect((await refusalOf('gemini', loose)).message).toContain('200 MB');
  });

  it('takes exactly 200 MB, and neither counts nor opens media and account files', async () => {
    const unopened = {
      size: 3000 * MB,
      storedSize: 3000 * MB,
      readText: vi.fn(),
      listZip: vi.fn(),
    };
    const others = ['file_1.dat', 'user.json', 'Financial/invoices.json', 'Files__a-0001.zip'];
    const chats = entry('conversations.json', { size: 2048 * MB, storedSize: 200 * MB });
    const zip = zipOf(chats, ...others.map(path => entry(path, unopened)));
    expect(await conversationsOf('chatgpt', zip)).toHaveLength(1);
    await refusalOf('claude', zip);
    expect(unopened.readText).not.toHaveBeenCalled();
    expect(unopened.listZip).not.toHaveBeenCalled();
  });

  it.each(['chatgpt', 'claude', 'gemini', 'aforesaid'] as const)(
    'opens no account file even while looking for advice on the %s card',
    async importerId => {
      const readText = vi.fn();
      const paths = [
        'user.json',
        'users.json',
        'login_history.json',
        'Financial/invoices.json',
        'User Profile/profile.json',
      ];
      await refusalOf(importerId, zipOf(...paths.map(path => entry(path, { readText }))));
      expect(readText).not.toHaveBeenCalled();
    }
  );

  it.each(['conversations.json', 'Conversations__a-0001.zip'])(
    'refuses a %s that unpacks past 2 GB',
    async path => {
      const zip = zipOf(entry(path, { size: 2060 * MB, storedSize: 3 * MB }));
      expect((await refusalOf('chatgpt', zip)).message).toContain('2 GB');
    }
  );

  it('stops reading an entry that is larger than it claims', async () => {
    async function* readText() {
      yield json.slice(0, -1);
      for (;;) yield ' '.repeat(1000);
    }
    const zip = zipOf(entry('conversations.json', { size: 50_000, readText }));
    expect((await refusalOf('chatgpt', zip)).advice).toContain('damaged');
  });

  it('takes 20,000 conversations and refuses one more', async () => {
    const fileOf = (count: number) => looseFile('chats.json', Array(count).fill({ mapping: {} }));
    expect(await partsOf('chatgpt', fileOf(20_000))).toMatchObject([{ total: 20_000 }]);
    expect((await refusalOf('chatgpt', fileOf(20_001))).message).toContain('20,000 conversations');
  });
});

describe('while reading', () => {
  it('stops counting and reading when cancelled', async () => {
    const file = toExportFile(await chatgptZip([chat]));
    const controller = new AbortController();
    const plan = await planImport('chatgpt', file, controller);
    controller.abort();
    const cancelled = { name: 'AbortError' };
    await expect(collect(plan.parts[0].read())).rejects.toMatchObject(cancelled);
    await expect(planImport('chatgpt', file, controller)).rejects.toMatchObject(cancelled);
  });

  it('lets other tasks run, without the timers that a hidden tab slows down', async ({
    onTestFinished,
  }) => {
    vi.useFakeTimers({ toFake: ['Date', 'setTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    let turns = 0;
    async function* readText() {
      for await (const piece of fileInPieces('', json, [100]).readText()) {
        vi.setSystemTime(Date.now() + 20);
        setImmediate(() => turns++);
        yield piece;
      }
    }
    await planImport('chatgpt', entry('chats.json', { readText }));
    expect(turns).toBeGreaterThan(5);
  });

  it('reports a file that was truncated after it was counted', async () => {
    const file = entry('chats.json');
    const [part] = await partsOf('chatgpt', file);
    file.readText = entry('chats.json', {}, json.slice(0, 100)).readText;
    await expect(collect(part!.read())).rejects.toThrow("The file couldn't be read to its end");
  });

  it('says so when the file goes away after it was counted', async () => {
    const file = entry('chats.json');
    const [part] = await partsOf('chatgpt', file);
    file.readText = () => {
      throw new Error('ENOENT');
    };
    await expect(collect(part!.read())).rejects.toMatchObject({
      name: 'ExportRefusal',
      message: "The file couldn't be read to its end",
    });
  });
});
