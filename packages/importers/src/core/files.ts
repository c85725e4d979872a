import type { ExportFile } from '../export-file';

type Syntax = 'json' | 'html' | 'other';

/** Each read of a zip entry unpacks it from its start, and a Takeout can have thousands. */
const syntaxByFile = new WeakMap<ExportFile, Syntax>();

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

function classifySyntax(start: string): Syntax {
  if (/^\s*([[{]|$)/.test(start)) return 'json';
  return /^\s*</.test(start) ? 'html' : 'other';
}

/** Judges by the first character that is not whitespace. A blank file counts as JSON. */
export async function detectSyntax(file: ExportFile): Promise<Syntax> {
  const syntax = syntaxByFile.get(file) ?? classifySyntax(await readStart(file, 64));
  syntaxByFile.set(file, syntax);
  return syntax;
}

/** The files, at any depth, whose base name matches, in the order of their paths. */
export function filesNamed(files: ExportFile[], name: RegExp): ExportFile[] {
  return files
    .filter(file => name.test(baseName(file.path)))
    .sort((a, b) => Number(a.path > b.path) - Number(a.path < b.path));
}
