import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { unlessMissing } from '../errors';

/** Looks where LM Studio itself does, in its order, which is the same on every system. */
export async function findChatFolder(homeDir: string): Promise<string> {
  const pointer = await unlessMissing(readFile(join(homeDir, '.lmstudio-home-pointer'), 'utf8'));
  const olderHome = join(homeDir, '.cache', 'lm-studio');
  const home = pointer?.trim() || (existsSync(olderHome) ? olderHome : join(homeDir, '.lmstudio'));
  return join(home, 'conversations');
}
