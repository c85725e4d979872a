import {
  adviseIfNoRecords,
  filesNamed,
  indexRecords,
  locateConversationsJson,
  withInnerFiles,
  type Importer,
  type OpenedExport,
} from '../core';
import type { ExportFile } from '../export-file';
import type { ExportPart, ExportPlan } from '../export-plan';
import { isChatGptRecord, isDeepSeekRecord } from './conversation';
import { warnOfMissingShards } from './manifest';
import { readChats } from './read-chats';
import { findReports, withReports } from './report-files';

const OTHER_EXPORT_FILE =
  /^(chat\.html|(user|export_manifest|shared_conversations)\.json|file[-_]\w+\.dat|Files_.*\.zip)$/;
const PICK_CONVERSATIONS_ZIP =
  'It is a part of the export that holds no chats. Pick the .zip that has the conversations.';
const PICK_WHOLE_ZIP = 'It is one file from inside the export. Pick the .zip that it came in.';

async function getAdvice(opened: OpenedExport): Promise<string | undefined> {
  if ((await locateConversationsJson(opened, isDeepSeekRecord)).length > 0) {
    return "It looks like a DeepSeek export, which Aforesaid can't read.";
  }
  const hasOtherExportFile = filesNamed(opened.files, OTHER_EXPORT_FILE).length > 0;
  if (hasOtherExportFile && !opened.isZip) return PICK_WHOLE_ZIP;
  const advice = await adviseIfNoRecords(opened);
  return advice ?? (hasOtherExportFile ? PICK_CONVERSATIONS_ZIP : undefined);
}

async function planExport(files: ExportFile[], opened: OpenedExport): Promise<ExportPlan> {
  const allFiles = await withInnerFiles(opened);
  const reports = await findReports(allFiles, files);
  const warnings = [await warnOfMissingShards(allFiles, files), reports.warning];
  const index = await indexRecords(files, { hasImportLimit: true });
  const part: ExportPart = {
    source: 'chatgpt',
    total: index.recordCount,
    warning: warnings.filter(Boolean).join(' ') || undefined,
    read: () => withReports(readChats(index, allFiles), reports),
  };
  return { type: 'ready', parts: [part] };
}

export const chatGptImporter: Importer = {
  exportName: 'a ChatGPT export',
  whereToImport: 'Use the ChatGPT card in the Import tab.',
  locate: opened => locateConversationsJson(opened, isChatGptRecord),
  advise: getAdvice,
  plan: planExport,
};
