import { randomBytes } from 'node:crypto';
import type { ExportFile } from '@aforesaid/importers';
import { describe, expect, it } from 'vitest';
import { blobFile } from '..';
import { zipFile } from '../../../../test/fixtures';

const MB = 1024 * 1024;

async function textOf(file: ExportFile) {
  let text = '';
  for await (const piece of file.readText()) text += piece;
  return text;
}

function metered(bytes: Buffer) {
  const blob = new Blob([bytes]);
  const meter = { bytesRead: 0, sliceCount: 0 };
  const slice = (start: number, end: number) => {
    meter.bytesRead += end - start;
    meter.sliceCount++;
    return blob.slice(start, end);
  };
  return { meter, file: blobFile('file', { size: blob.size, slice }) };
}

it('decodes characters that two pieces share, and drops a byte-order mark', async () => {
  const text = 'é数😀'.repeat(100_000);
  expect(await textOf(blobFile('a.json', new Blob(['\ufeff', text])))).toBe(text);
});

it.each([{ zip64: true }, { level: 0 }])('lists and reads a zip written with %j', async options => {
  const { buffer } = await zipFile(
    '',
    { 'folder/': '', 'folder/数据.json': 'é'.repeat(500) },
    options
  );
  const entries = await blobFile('a.zip', new Blob([buffer])).listZip();
  expect(entries).toMatchObject([{ path: 'folder/数据.json', size: 1000 }]);
  expect(await textOf(entries[0]!)).toBe('é'.repeat(500));
});

it('lists an entry whose name starts with a slash', async () => {
  const { buffer } = await zipFile('', { '#chats.json': '[]' });
  const renamed = Buffer.from(buffer.toString('latin1').replaceAll('#chats', '/chats'), 'latin1');
  expect(await blobFile('a.zip', new Blob([renamed])).listZip()).toMatchObject([
    { path: '/chats.json' },
  ]);
});

describe('a read that stops after the first chunk', () => {
  const text = randomBytes(8 * MB).toString('base64');
  const zip = zipFile('', { 'a.txt': text }, { level: 1 });

  async function readFirstChunk(file: ExportFile) {
    for await (const chunk of file.readText()) if (chunk) break;
  }

  it('leaves most of the entry unread', async () => {
    const { meter, file } = metered((await zip).buffer);
    const [entry] = await file.listZip();
    await readFirstChunk(entry!);
    expect(meter.bytesRead).toBeLessThan(entry!.storedSize / 2);
  });

  it("doesn't block a later full read, however often it happens", async () => {
    const [entry] = await blobFile('a.zip', new Blob([(await zip).buffer])).listZip();
    for (let attempt = 0; attempt < 10; attempt++) await readFirstChunk(entry!);
    expect((await textOf(entry!)) === text).toBe(true);
  });
});

it('reads many small entries from a few slices', async () => {
  const texts = Array.from({ length: 50 }, (_, index) => `text ${index}`);
  const zip = await zipFile('', Object.fromEntries(texts.map(text => [`${text}.txt`, text])));
  const { meter, file } = metered(zip.buffer);
  expect(await Promise.all((await file.listZip()).map(textOf))).toEqual(texts);
  expect(meter.sliceCount).toBeLessThan(10);
});

it('opens a stored inner zip where it lies, without reading its media', async () => {
  const inner = await zipFile(
    '',
    { 'film.dat': Buffer.alloc(8 * MB), 'a.json': '[1]' },
    { level: 0 }
  );
  const outer = await zipFile('', { 'first.txt': 'x', 'inner.zip': inner.buffer }, { level: 0 });
  const { meter, file } = metered(outer.buffer);
  const [, innerZip] = await file.listZip();
  const [, entry] = await innerZip!.listZip();
  expect(await textOf(entry!)).toBe('[1]');
  expect(meter.bytesRead).toBeLessThan(MB);
});

it('rejects what is no zip, and an entry that needs a password', async () => {
  await expect(blobFile('a.zip', new Blob(['text'.repeat(50)])).listZip()).rejects.toThrow();
  const { buffer } = await zipFile('', { 'a.json': '[]' }, { password: 'secret' });
  const [entry] = await blobFile('a.zip', new Blob([buffer])).listZip();
  await expect(textOf(entry!)).rejects.toThrow(/encrypted/);
});
