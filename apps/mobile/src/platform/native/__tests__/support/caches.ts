import fs from 'node:fs/promises';
import { afterEach, beforeEach, vi } from 'vitest';
import { CachesDirectoryPath } from './file-library';

export { CachesDirectoryPath as caches };

export function startEachWithEmptyCaches() {
  beforeEach(async () => void (await fs.mkdir(CachesDirectoryPath, { recursive: true })));
  afterEach(async () => {
    vi.useRealTimers();
    vi.resetAllMocks();
    await fs.rm(CachesDirectoryPath, { recursive: true });
  });
}
