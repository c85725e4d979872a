import fs from 'node:fs/promises';
import path from 'node:path';
import { vi } from 'vitest';

/** Stands in for react-native-zip-archive. Its "zip" is these entries as JSON. */
export interface FakeEntry {
  path: string;
  content: string;
  claimedSize?: number;
}

export const fakeZip = (...entries: FakeEntry[]) => JSON.stringify(entries);

async function entriesOf(source: string): Promise<FakeEntry[]> {
  try {
    return JSON.parse(await fs.readFile(source, 'utf8'));
  } catch {
    throw Object.assign(new Error('Zip headers not found'), { code: 'ERR_CORRUPT_ARCHIVE' });
  }
}

export async function listContents(source: string) {
  return (await entriesOf(source)).map(entry => ({
    path: entry.path,
    size: entry.claimedSize ?? Buffer.byteLength(entry.content),
    compressedSize: 1,
    isDirectory: entry.path.endsWith('/'),
    isEncrypted: false,
  }));
}

export async function writeEntry(target: string, name: string, content: string) {
  const file = path.join(target, name);
  await fs.mkdir(path.dirname(file), { recursive: true });
  await fs.writeFile(file, content);
  return file;
}

export const unzip = vi.fn(async (source: string, target: string, only: { entries: string[] }) => {
  const chosen = (await entriesOf(source)).filter(entry => only.entries.includes(entry.path));
  for (const entry of chosen) await writeEntry(target, entry.path, entry.content);
});

export const cancel = vi.fn(async () => {});
