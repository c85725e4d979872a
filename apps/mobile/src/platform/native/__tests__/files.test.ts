import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { files } from '../files';
import { removeLeftovers } from '../temporary-folders';
import { caches, startEachWithEmptyCaches } from './support/caches';
import { downloadFile } from './support/file-library';
import { textOf } from './support/text-of';
import { fakeZip, writeEntry } from './support/zip-library';

const { picker, openShareSheet } = vi.hoisted(() => ({
  picker: { pick: vi.fn(), keepLocalCopy: vi.fn(), saveDocuments: vi.fn() },
  openShareSheet: vi.fn(),
}));

vi.mock('@dr.pogodin/react-native-fs', () => import('./support/file-library'));
vi.mock('react-native-zip-archive', () => import('./support/zip-library'));
vi.mock('react-native-share', () => ({ default: { open: openShareSheet } }));
vi.mock('@react-native-documents/picker', () => ({
  ...picker,
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

startEachWithEmptyCaches();

/** On iOS the picker's errors are plain objects. */
const CANCELLED = { code: 'OPERATION_CANCELED' };

const expectNothingLeft = async () => expect(await fs.readdir(caches)).toEqual([]);

async function describeFile(uri: string) {
  const file = fileURLToPath(uri);
  return { name: path.basename(file), content: await fs.readFile(file, 'utf8') };
}

describe('picking', () => {
  const copyAs = (status: string) => async (request: { files: [{ fileName: string }] }) => {
    const zip = fakeZip({ path: 'conversations.json', content: '[]' });
    const folder = `${caches}/${randomUUID().toUpperCase()}`;
    const copy = await writeEntry(folder, request.files[0].fileName, zip);
    return [status === 'success' ? { status, localUri: pathToFileURL(copy).href } : { status }];
  };

  beforeEach(() => {
    picker.pick.mockResolvedValue([{ uri: 'content://downloads/7', name: 'mes données 100%.zip' }]);
    picker.keepLocalCopy.mockImplementation(copyAs('success'));
  });

  it('gives the file under its own name, and release removes it with all that was unpacked', async () => {
    const { file, release } = (await files.pick())!;
    expect(file.path).toBe('mes données 100%.zip');
    expect(await textOf((await file.listZip())[0]!.readText())).toBe('[]');

    await release();
    await expectNothingLeft();
  });

  it('gives null when the user cancels, and passes other failures on', async () => {
    picker.pick.mockRejectedValueOnce(CANCELLED).mockRejectedValueOnce({ code: 'NULL_PRESENTER' });
    expect(await files.pick()).toBeNull();
    await expect(files.pick()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });

  it('reports a failed copy and removes the part that was written', async () => {
    picker.keepLocalCopy.mockImplementation(copyAs('error'));
    await expect(files.pick()).rejects.toThrow('out of space');
    await expectNothingLeft();
  });

  it("clears a killed run's copies, but not a file in use or anyone else's cache", async () => {
    const { file, release } = (await files.pick())!;
    for (const name of [
      randomUUID(),
      'app.aforesaid-Inbox',
      'CFNetworkDownload_a1.tmp',
      'http-cache',
    ]) {
      await writeEntry(`${caches}/${name}`, 'file', 'text');
    }
    await removeLeftovers();
    expect(await file.listZip()).toHaveLength(1);

    await release();
    expect(await fs.readdir(caches)).toEqual(['http-cache']);
  });
});

describe('sharing', () => {
  const getSharedUri = () => openShareSheet.mock.lastCall![0].url;

  beforeEach(() => {
    vi.useFakeTimers();
    // The result of a dismissed sheet and, on Android, of many completed shares.
    openShareSheet.mockImplementation(async ({ failOnCancel = true }) => {
      if (failOnCancel) throw new Error('User did not share');
      return { success: false, dismissedAction: true };
    });
  });

  it('percent-encodes the file name in the shared URI', async () => {
    await files.shareText('C# 50% é?.txt', 'text');
    expect(getSharedUri()).toMatch(/\/C%23%2050%25%20%C3%A9%3F\.txt$/);
  });

  it('keeps the file readable after a result of success: false', async () => {
    await files.shareText('a.txt', 'Grüße');
    expect(await describeFile(getSharedUri())).toEqual({ name: 'a.txt', content: 'Grüße' });
  });

  it('removes the file after ten minutes', async () => {
    await files.shareText('a.txt', 'text');
    vi.advanceTimersByTime(10 * 60_000);
    await vi.waitFor(expectNothingLeft, { timeout: 20_000 });
  });

  it('removes every shared file on removeSharedFiles', async () => {
    await files.shareText('a.txt', 'text');
    await files.shareText('b.txt', 'text');
    await files.removeSharedFiles!();
    await expectNothingLeft();
  });

  it('passes a failure on', async () => {
    openShareSheet.mockRejectedValue(new Error('No activity'));
    await expect(files.shareText('a.txt', 'text')).rejects.toThrow('No activity');
    await expectNothingLeft();
  });
});

describe('saving a download', () => {
  const save = () =>
    files.saveDownload({ url: 'https://a.test/export', fileName: 'my archive.zip' });
  const serverAnswers = (statusCode: number) =>
    downloadFile.mockImplementation(({ fromUrl, toFile }) => ({
      promise: fs.writeFile(toFile, `from ${fromUrl}`).then(() => ({ statusCode })),
    }));

  beforeEach(() => void serverAnswers(200));

  it('hands the downloaded file to the save dialog', async () => {
    let offered;
    picker.saveDocuments.mockImplementation(async ({ sourceUris }) => {
      offered = await describeFile(sourceUris[0]);
      return [{ uri: 'content://saved', name: 'my archive.zip', error: null }];
    });
    await save();
    expect(offered).toEqual({ name: 'my archive.zip', content: 'from https://a.test/export' });
    await expectNothingLeft();
  });

  it('takes a cancelled dialog for no error', async () => {
    picker.saveDocuments.mockRejectedValue(CANCELLED);
    await save();
    await expectNothingLeft();
  });

  it.each([
    ['refused', () => serverAnswers(401)],
    [
      "Couldn't save",
      () => picker.saveDocuments.mockResolvedValue([{ error: 'No output stream' }]),
    ],
    [
      'interrupted',
      () =>
        downloadFile.mockImplementation(options => ({ promise: new Promise(options.resumable) })),
    ],
  ])('fails with "%s" where the library does not reject', async (message, arrange) => {
    arrange();
    await expect(save()).rejects.toThrow(message);
    await expectNothingLeft();
  });
});
