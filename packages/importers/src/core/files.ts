import type { ExportFile } from '../export-file';

export function baseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** The first `length` characters of a file, or all of a shorter one. */
export async function readStart(file: ExportFile, length: number): Promise<string> {
  let start = '';
  for await (const piece of file.readText()) {
    start += piece;
    if (start.length >= length) break;
  }
  return start.slice(0, length);
}

/** The files, at any depth, whose base name matches, in the order of their paths. */
export function filesNamed(files: ExportFile[], name: RegExp): ExportFile[] {
  return files
    .filter(file => name.test(baseName(file.path)))
    .sort((a, b) => Number(a.path > b.path) - Number(a.path < b.path));
}
