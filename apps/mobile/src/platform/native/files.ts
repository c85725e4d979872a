import { downloadFile, writeFile, type DownloadResultT } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { Files } from '../platform';
import { openDiskFile } from './disk-file';
import {
  adoptTemporaryFolder,
  createTemporaryFolder,
  removeLeftovers,
  type TemporaryFolder,
} from './temporary-folders';

const COPY_NAME = 'picked';

/**
 * On Android, Share.open resolves before the receiving app has read the file, and resolves with
 * `success: false` for any app that sets no activity result. A shared file is thus removed later.
 */
const SHARED_FILE_LIFETIME_MS = 10 * 60_000;

/** Longer than the two minutes for which the server may queue a download behind others. */
const DOWNLOAD_READ_TIMEOUT_MS = 130_000;

const sharedDirectories = new Set<TemporaryFolder>();

function removeSharedDirectory(directory: TemporaryFolder): Promise<void> {
  sharedDirectories.delete(directory);
  return directory.remove();
}

function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

function fileIn(folder: TemporaryFolder, fileName: string): { path: string; uri: string } {
  const path = `${folder.path}/${fileName.replace(/[/:]/g, '-')}`;
  return { path, uri: `file://${path.split('/').map(encodeURIComponent).join('/')}` };
}

/** Android's picker gives a content:// address, and the zip library needs a path. */
async function copyToTemporaryFolder(uri: string): Promise<TemporaryFolder> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  const folderName = copy.status === 'success' && copy.localUri.split('/').at(-2);
  if (folderName) return adoptTemporaryFolder(folderName);

  await removeLeftovers();
  throw new Error("Couldn't open that file. It may be empty, or this device may be out of space.");
}

async function downloadArchive(fromUrl: string, toFile: string): Promise<void> {
  const { statusCode } = await new Promise<DownloadResultT>((resolve, reject) => {
    // On iOS the promise never settles if a broken download could be resumed.
    const resumable = (): void => reject(new Error('The download was interrupted.'));
    const options = { cacheable: false, readTimeout: DOWNLOAD_READ_TIMEOUT_MS, resumable };
    downloadFile({ fromUrl, toFile, ...options }).promise.then(resolve, reject);
  });
  if (statusCode !== 200) throw new Error(`The server refused the download (${statusCode}).`);
}

export const files: Files = {
  async pick() {
    const [picked] = (await pick().catch(nullIfCancelled)) ?? [];
    if (!picked) return null;

    const folder = await copyToTemporaryFolder(picked.uri);
    try {
      const { path } = fileIn(folder, COPY_NAME);
      const file = await openDiskFile(picked.name ?? 'Export', path, folder.path);
      return { file, release: folder.remove };
    } catch (error) {
      await folder.remove();
      throw error;
    }
  },

  async shareText(fileName, text) {
    const directory = await createTemporaryFolder();
    sharedDirectories.add(directory);
    const { path, uri } = fileIn(directory, fileName);
    try {
      await writeFile(path, text, 'utf8');
      await Share.open({ url: uri, type: 'text/plain', failOnCancel: false });
    } catch (error) {
      await removeSharedDirectory(directory);
      throw error;
    }
    setTimeout(() => void removeSharedDirectory(directory), SHARED_FILE_LIFETIME_MS);
  },

  async removeSharedFiles() {
    await Promise.all([...sharedDirectories].map(removeSharedDirectory));
  },

  async saveDownload({ url, fileName }) {
    const folder = await createTemporaryFolder();
    const { path, uri } = fileIn(folder, fileName);
    try {
      await downloadArchive(url, path);
      const request = { sourceUris: [uri], fileName, mimeType: 'application/zip' };
      const [saved] = (await saveDocuments(request).catch(nullIfCancelled)) ?? [];
      if (saved?.error) throw new Error("Couldn't save the archive there.", { cause: saved.error });
    } finally {
      await folder.remove();
    }
  },
};
