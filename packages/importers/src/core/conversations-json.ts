import type { ExportFile } from '../export-file';
import type { Fields } from './fields';
import { detectSyntax, filesNamed, readStart } from './files';
import type { OpenedExport } from './importer';
import { checkInnerZips, checkSize } from './limits';
import { holdsRecords } from './records';

// The whole name must match: `shared_conversations.json` lies beside these and holds no chats.
const CONVERSATIONS_JSON = /^conversations(-\d+)?\.jsonl?$/i;
const INNER_ZIP = /^conversations[_-].*\.zip$/i;

/** The export's files, and those of its inner zips of conversations. Other inner zips stay shut. */
export async function withInnerFiles({ isZip, files }: OpenedExport): Promise<ExportFile[]> {
  const innerZips = isZip ? filesNamed(files, INNER_ZIP) : [];
  checkInnerZips(innerZips);
  const lists = [files];
  for (const zip of innerZips) lists.push(await zip.listZip());
  return lists.flat();
}

async function candidates(opened: OpenedExport): Promise<ExportFile[]> {
  return opened.isZip ? filesNamed(await withInnerFiles(opened), CONVERSATIONS_JSON) : opened.files;
}

/**
 * `conversations.json` or its shards, or a loose file of any name, if its records pass `test`.
 * Several assistants use that name, so only the content tells whose it is.
 */
export async function locateConversationsJson(
  opened: OpenedExport,
  test: (record: Fields) => boolean
): Promise<ExportFile[]> {
  const files = await candidates(opened);
  checkSize(files);
  for (const file of files) {
    if (await holdsRecords(file, test)) return files;
  }
  return [];
}

/** For a file that has no records at all. */
export async function adviseIfNoRecords(opened: OpenedExport): Promise<string | undefined> {
  const [file] = await candidates(opened);
  if (!file) return undefined;
  const start = await readStart(file, 64);
  if (/^\s*\[\s*\]\s*$/.test(start)) return 'It holds no conversations.';
  if (opened.isZip || (await detectSyntax(file)) === 'json') return undefined;
  return 'It is neither a .zip nor plain JSON.';
}
