import fs from 'node:fs/promises';
import { LIMITS } from '@aforesaid/contract';
import { expect, it, vi } from 'vitest';
import { openDiskFile } from '../disk-file';
import { caches, startEachWithEmptyCaches } from './support/caches';
import { textOf } from './support/text-of';
import { cancel, fakeZip, unzip, writeEntry, type FakeEntry } from './support/zip-library';

vi.mock('@dr.pogodin/react-native-fs', () => import('./support/file-library'));
vi.mock('react-native-zip-archive', () => import('./support/zip-library'));

startEachWithEmptyCaches();

async function createDiskFile(content: string) {
  await fs.writeFile(`${caches}/picked`, content);
  return openDiskFile('export.zip', `${caches}/picked`, caches);
}

async function readFirst(...entries: FakeEntry[]) {
  const [first] = await (await createDiskFile(fakeZip(...entries))).listZip();
  return textOf(first!.readText());
}

it.each([
  ['characters that straddle chunks', '数据库🙂é'.repeat(20_000)],
  ['a whole number of chunks', 'a'.repeat(128 * 1024)],
  ['nothing', ''],
])('reads a file of %s', async (_, content) => {
  const file = await createDiskFile(content);
  expect(file.size).toBe(Buffer.byteLength(content));
  expect(await textOf(file.readText())).toBe(content);
});

it('unpacks only the entry that is read, and only once', async () => {
  const zip = await createDiskFile(
    fakeZip(
      { path: 'export/', content: '' },
      { path: 'export/conversations.json', content: '[1]' },
      { path: 'export/user.json', content: '{}' }
    )
  );
  const entries = await zip.listZip();
  expect(entries).toMatchObject([
    { path: 'export/conversations.json', size: 3, storedSize: 1 },
    { path: 'export/user.json' },
  ]);

  expect(await textOf(entries[0]!.readText())).toBe('[1]');
  expect(await textOf(entries[0]!.readText())).toBe('[1]');
  expect(unzip.mock.calls.map(call => call[2].entries)).toEqual([['export/conversations.json']]);
});

it('opens a zip inside a zip', async () => {
  const inner = { path: 'inner.zip', content: fakeZip({ path: 'a.json', content: '[2]' }) };
  const [innerZip] = await (await createDiskFile(fakeZip(inner))).listZip();
  const [entry] = await innerZip!.listZip();
  expect(await textOf(entry!.readText())).toBe('[2]');
});

it('rejects listing what is no zip', async () => {
  await expect((await createDiskFile('plain')).listZip()).rejects.toThrow('Zip headers not found');
});

it.each(['/rooted.json', 'Chat at 10:30.json', '100% sure..json', 'from\\windows.json'])(
  'reads an entry named %s',
  async path => expect(await readFirst({ path, content: '[3]' })).toBe('[3]')
);

it('finds an entry whose backslashes were unpacked as folders', async () => {
  unzip.mockImplementation(async (_, target) => void (await writeEntry(target, 'a/b.json', '[4]')));
  expect(await readFirst({ path: 'a\\b.json', content: '[4]' })).toBe('[4]');
});

it.each([
  [['../out.json']],
  [['a\\..\\..\\out.json']],
  [['C:\\out.json']],
  [['a.json', 'a.json/hidden']],
  [['a/b.json', 'a\\b.json']],
])('unpacks nothing from a zip of %j', async names => {
  const entries = names.map(path => ({ path, content: '[]' }));
  await expect(readFirst(...entries)).rejects.toThrow('not safe');
  expect(unzip).not.toHaveBeenCalled();
});

it('names the limit for an entry that claims to be past it', async () => {
  const entry = { path: 'a.json', content: '', claimedSize: 2 ** 32 };
  await expect(readFirst(entry)).rejects.toThrow('2048 MB limit');
  expect(unzip).not.toHaveBeenCalled();
});

it('applies the unpacked size limit to the total of all entries', async () => {
  const zip = await createDiskFile(
    fakeZip(
      { path: 'a.json', content: '', claimedSize: LIMITS.importUnpackedBytes },
      { path: 'b.json', content: '', claimedSize: 1000 }
    )
  );
  // truncate creates a sparse file, which uses no disk space.
  unzip.mockImplementationOnce(async (_, target) =>
    fs.truncate(await writeEntry(target, 'a.json', ''), LIMITS.importUnpackedBytes)
  );
  const [first, second] = await zip.listZip();
  await first!.readText()[Symbol.asyncIterator]().next();

  await expect(textOf(second!.readText())).rejects.toThrow('2048 MB limit');
  expect(unzip).toHaveBeenCalledOnce();
});

it('rejects an entry that is larger than its declared size', async () => {
  const entry = { path: 'a.json', content: '[1, 2, 3]', claimedSize: 2 };
  await expect(readFirst(entry)).rejects.toThrow('Unpacked 9 bytes, but entry.size is 2');
});

it('cancels an entry that outgrows its claim, and frees its space while Android writes on', async () => {
  unzip.mockImplementation(async (_, target) => {
    const output = await fs.open(await writeEntry(target, 'a.json', ''), 'a');
    for (let round = 0; round < 2; round++) {
      await output.write('x'.repeat(1000));
      await expect.poll(async () => (await output.stat()).size, { timeout: 20_000 }).toBe(0);
    }
    await output.close();
    throw new Error('Operation cancelled');
  });
  await expect(readFirst({ path: 'a.json', content: '[]' })).rejects.toThrow('Operation cancelled');
  expect(cancel).toHaveBeenCalled();
});
