import { readdir, realpath, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { LM_STUDIO_SUFFIX } from '@aforesaid/importers';
import { ConnectorError, errorCode, unlessMissing } from '../errors';

export interface ChatFile {
  path: string;
  size: number;
  modifiedMs: number;
}

export interface Listing {
  /** Newest first. */
  files: ChatFile[];
  closed: { path: string; code: string }[];
}

/** Walks the sidebar's folders, which are real ones. Links are followed, each folder once. */
export async function listChatFiles(root: string): Promise<Listing> {
  if (!(await unlessMissing(stat(root)))?.isDirectory()) {
    throw new ConnectorError(
      `There is no folder at ${root}. Give LM Studio's chat folder with --dir.`
    );
  }
  const listing: Listing = { files: [], closed: [] };
  const walked = new Set<string>();

  async function walk(folder: string): Promise<void> {
    const target = await realpath(folder);
    if (walked.has(target)) return;
    walked.add(target);
    // macOS keeps a file's metadata in a twin named "._…" on other systems' disks.
    const names = (await readdir(folder)).filter(name => !name.startsWith('._'));
    await Promise.all(names.map(name => visit(join(folder, name))));
  }

  async function visit(path: string): Promise<void> {
    try {
      const stats = await unlessMissing(stat(path));
      if (stats?.isDirectory()) await unlessMissing(walk(path));
      else if (stats?.isFile() && path.endsWith(LM_STUDIO_SUFFIX)) {
        listing.files.push({ path, size: stats.size, modifiedMs: stats.mtimeMs });
      }
    } catch (error) {
      listing.closed.push({ path, code: errorCode(error) });
    }
  }

  await walk(root);
  listing.files.sort((a, b) => b.modifiedMs - a.modifiedMs || (a.path < b.path ? -1 : 1));
  return listing;
}
