import { readdir, realpath, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { LM_STUDIO_SUFFIX } from '@aforesaid/importers';
import { errorCode, unlessMissing } from '../errors';

export interface ChatFile {
  path: string;
  size: number;
  modifiedMs: number;
}

export interface Listing {
  /** Sorted by mtime, newest first. */
  files: ChatFile[];
  /** Paths that could not be read, with their system error codes. */
  errors: { path: string; code: string }[];
}

/** Lists chat files recursively. Symlinks are followed, and each directory is visited once. */
export async function listChatFiles(rootDirectory: string): Promise<Listing> {
  const listing: Listing = { files: [], errors: [] };
  const visitedDirectories = new Set<string>();

  async function visitDirectory(directory: string): Promise<void> {
    const realPath = await realpath(directory);
    if (visitedDirectories.has(realPath)) return;
    visitedDirectories.add(realPath);
    // On foreign file systems, macOS stores metadata in AppleDouble files named "._<name>".
    const names = (await readdir(directory)).filter(name => !name.startsWith('._'));
    await Promise.all(names.map(name => visitEntry(join(directory, name))));
  }

  async function visitEntry(path: string): Promise<void> {
    try {
      const stats = await unlessMissing(stat(path));
      if (stats?.isDirectory()) await unlessMissing(visitDirectory(path));
      else if (stats?.isFile() && path.endsWith(LM_STUDIO_SUFFIX)) {
        listing.files.push({ path, size: stats.size, modifiedMs: stats.mtimeMs });
      }
    } catch (error) {
      listing.errors.push({ path, code: errorCode(error) });
    }
  }

  await visitDirectory(rootDirectory);
  listing.files.sort((a, b) => b.modifiedMs - a.modifiedMs || (a.path < b.path ? -1 : 1));
  return listing;
}
