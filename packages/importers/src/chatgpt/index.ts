import {
  adviseIfNoRecords,
  filesNamed,
  locateConversationsJson,
  planPart,
  withInnerFiles,
  type Importer,
  type OpenedExport,
} from '../core';
import type { ExportFile } from '../export-file';
import type { ExportPlan } from '../export-plan';
import { isChatGptRecord, isDeepSeekRecord, readConversation } from './conversation';
import { warnOfMissingShards } from './manifest';
import { findReports, withReports } from './report-files';

const NEIGHBOURS =
  /^(chat\.html|(user|export_manifest|shared_conversations)\.json|file[-_]\w+\.dat|Files_.*\.zip)$/;

async function advise(opened: OpenedExport): Promise<string | undefined> {
  if ((await locateConversationsJson(opened, isDeepSeekRecord)).length > 0) {
    return "It looks like a DeepSeek export, which Aforesaid can't read.";
  }
  const advice = await adviseIfNoRecords(opened);
  if (advice || filesNamed(opened.files, NEIGHBOURS).length === 0) return advice;
  return 'It is a part of the export that holds no chats. Pick the .zip that has the conversations.';
}

async function plan(files: ExportFile[], opened: OpenedExport): Promise<ExportPlan> {
  const allFiles = await withInnerFiles(opened);
  const reports = await findReports(allFiles, files);
  const warnings = [await warnOfMissingShards(allFiles, files), reports.warning];
  const chats = await planPart(files, { source: 'chatgpt', convert: readConversation });
  const warning = warnings.filter(Boolean).join(' ') || undefined;
  return {
    type: 'ready',
    parts: [{ ...chats, warning, read: () => withReports(chats.read(), reports) }],
  };
}

export const chatGptImporter: Importer = {
  exportName: 'a ChatGPT export',
  whereToImport: 'Use the ChatGPT card.',
  locate: opened => locateConversationsJson(opened, isChatGptRecord),
  advise,
  plan,
};
