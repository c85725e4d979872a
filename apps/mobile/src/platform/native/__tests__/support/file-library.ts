import { existsSync, mkdtempSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { vi } from 'vitest';

/** Stands in for @dr.pogodin/react-native-fs on a real folder, as strict as its Android code. */
export const CachesDirectoryPath = mkdtempSync(`${tmpdir()}/aforesaid phone-`);
export const TemporaryDirectoryPath = CachesDirectoryPath;

function notAUri(path: string) {
  if (path.slice(CachesDirectoryPath.length).includes(':')) throw new Error('ENOENT');
  return path;
}

export async function read(path: string, length: number, position: number, encoding: 'base64') {
  const file = await fs.open(notAUri(path));
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, position);
  await file.close();
  if (bytesRead === 0) throw new Error(`position ${position} is at the end of the file`);
  return buffer.toString(encoding, 0, bytesRead);
}

export const writeFile = (path: string, text: string) => fs.writeFile(notAUri(path), text);
export const exists = async (path: string) => existsSync(path);
export const mkdir = (path: string) => fs.mkdir(path, { recursive: true });
export const unlink = (path: string) => fs.rm(path, { recursive: true });
export const { readdir, stat, rename: moveFile } = fs;
export const downloadFile = vi.fn();
