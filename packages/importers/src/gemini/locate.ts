import {
  baseName,
  detectSyntax,
  filesNamed,
  holdsRecords,
  unlessDamaged,
  type Fields,
  type OpenedExport,
} from '../core';
import type { ExportFile } from '../export-file';
import { splitCells } from './activity/html-cells';
import { readHtmlRecord } from './activity/html-record';
import { readJsonRecord } from './activity/json-record';
import { isAiStudioChat } from './ai-studio';
import { isWorkspaceChat } from './workspace';

const CELLS_SAMPLED = 50;

/** Activity files, Workspace chats, and names without an extension. */
const DATA_NAME = /\.(json|html?)$|^conversation_.*\.txt$|(?<!\.[a-z][a-z\d]{0,4})$/i;
const NON_BINARY_NAME =
  /(?<!\.(?:png|jpe?g|gif|webp|avif|heic|mp[34]|m4a|wav|ogg|mov|webm|pdf|zip|dat))$/i;
const AI_STUDIO_DIRECTORY = /ai ?studio[^/]*\//i;
const GEMINI_PATH = /gemini|\bbard\b|ai ?studio/i;
const GEMINI_DIRECTORY = /(gemini|\bbard\b|ai ?studio)[^/]*\//i;
/** The user's own uploads lie beside the log, and can be exports themselves. */
const UPLOAD_NAME = /-[\da-f]{16}(\.\w+)?$/;
/** A zip as some service made it, where files that aren't ours can hold account details. */
const SERVICE_EXPORT_PATH =
  /(^|\/)(takeout|conversations|users?|aforesaid)(\b[^/]*\/|(-\w+)?( ?\(\d+\))?\.(jsonl?|zip)$)|(\/|__)[^/]*\.zip$/i;

export async function isPage(file: ExportFile): Promise<boolean> {
  return (await detectSyntax(file)) === 'html';
}

function isGeminiRecord(record: Fields): boolean {
  return isWorkspaceChat(record) || isAiStudioChat(record) || readJsonRecord(record).isGemini;
}

async function holdsGemini(file: ExportFile): Promise<boolean> {
  if (!(await isPage(file))) return holdsRecords(file, isGeminiRecord);
  let sampled = 0;
  for await (const cells of splitCells(file.readText())) {
    for (const cell of cells) {
      if (readHtmlRecord(cell).isGemini) return true;
      if (++sampled === CELLS_SAMPLED) return false;
    }
  }
  return false;
}

/** In every language the log is named after the folder two above it: My Activity/…/MyActivity. */
function isActivityLog({ path }: ExportFile): boolean {
  const [name = '', , folder = 'myactivity'] = path
    .toLowerCase()
    .replace(/[\s_-]/g, '')
    .split('/')
    .reverse();
  return name.startsWith(folder);
}

async function thoseHoldingGemini(files: ExportFile[]): Promise<ExportFile[]> {
  const found: ExportFile[] = [];
  for (const file of files) {
    const check = holdsGemini(file);
    if (await (isActivityLog(file) ? check : unlessDamaged(check))) found.push(file);
  }
  return found;
}

/** Drive zips a selection of files without their directory. */
const isTopLevel = (path: string): boolean => !path.includes('/');

function isCandidate({ path }: ExportFile, isUserCreatedZip: boolean): boolean {
  // AI Studio names a file after its chat, so a title like "Next.js" appears to have an extension.
  if (AI_STUDIO_DIRECTORY.test(path)) return true;
  if (UPLOAD_NAME.test(path)) return false;
  return DATA_NAME.test(baseName(path)) || (isUserCreatedZip && isTopLevel(path));
}

/** Names are translated, so content decides. Paths only keep other products' files unread. */
export async function locateGemini({ isZip, files }: OpenedExport): Promise<ExportFile[]> {
  const [first] = files;
  if (!isZip) return first && (await holdsGemini(first)) ? files : [];

  const isUserCreatedZip = !files.some(({ path }) => SERVICE_EXPORT_PATH.test(path));
  const candidates = filesNamed(files, NON_BINARY_NAME).filter(file =>
    isCandidate(file, isUserCreatedZip)
  );
  const found = await thoseHoldingGemini(candidates.filter(({ path }) => GEMINI_PATH.test(path)));
  // In a zip of the user's own, one chat's title says nothing about the files beside it.
  const isComplete = found.some(({ path }) => !isUserCreatedZip || GEMINI_DIRECTORY.test(path));
  if (isComplete) return found;

  const others = candidates.filter(({ path }) => !GEMINI_PATH.test(path));
  return found.concat(
    await thoseHoldingGemini(isUserCreatedZip ? others : others.filter(isActivityLog))
  );
}
