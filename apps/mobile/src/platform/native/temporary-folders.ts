import {
  CachesDirectoryPath,
  mkdir,
  readdir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as uuid } from 'uuid';

/**
 * Matches our directories and the document picker's (a UUID), the iOS inbox that receives a picked
 * file, and a partial iOS download.
 */
const TEMPORARY_NAME = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$|-Inbox$|^CFNetworkDownload_/i;

const namesInUse = new Set<string>();

export interface TemporaryFolder {
  path: string;
  /** Never rejects: whatever can't be removed now goes with the leftovers. */
  remove(): Promise<void>;
}

/** Takes charge of a folder in the caches directory. */
export function adoptTemporaryFolder(name: string): TemporaryFolder {
  const path = `${CachesDirectoryPath}/${name}`;
  namesInUse.add(name);
  return {
    path,
    async remove() {
      namesInUse.delete(name);
      await unlink(path).catch(() => undefined);
    },
  };
}

export async function createTemporaryFolder(): Promise<TemporaryFolder> {
  const folder = adoptTemporaryFolder(uuid());
  await mkdir(folder.path);
  return folder;
}

async function removeLeftoversIn(directory: string): Promise<void> {
  const names = await readdir(directory);
  const leftovers = names.filter(name => TEMPORARY_NAME.test(name) && !namesInUse.has(name));
  await Promise.allSettled(leftovers.map(name => unlink(`${directory}/${name}`)));
}

/** Clears what a killed run or a failed copy left behind. Never rejects. */
export async function removeLeftovers(): Promise<void> {
  const directories = new Set([CachesDirectoryPath, TemporaryDirectoryPath]);
  await Promise.allSettled([...directories].map(removeLeftoversIn));
}
