import type { MessageInput } from '@aforesaid/contract';
import {
  asFields,
  asText,
  baseName,
  checkSize,
  filesNamed,
  readObject,
  splitJson,
  tidyMessages,
  toMillis,
  unlessDamaged,
} from '../core';
import type { ExportFile } from '../export-file';
import type { ReadOutcome } from '../export-plan';
import { readReport } from './message';

/** Slim exports keep each research report in a file of its own, outside its chat. */
export interface Reports {
  byChat: Map<string, Set<ExportFile>>;
  warning: string | undefined;
}

/** Notes the chat of each report, by the name of the report's file. */
async function listReports(library: ExportFile, chatIds: Map<string, string>): Promise<true> {
  for await (const element of splitJson(library.readText())) {
    const row = asFields(element.parse());
    if (row.library_artifact_type === 'deep_research_report') {
      chatIds.set(`${asText(row.file_id)}.dat`, asText(row.origination_thread_id));
    }
  }
  return true;
}

async function readReportFile(file: ExportFile): Promise<MessageInput | undefined> {
  return tidyMessages(readReport((await readObject(file)).widget_state))[0];
}

export async function findReports(allFiles: ExportFile[], shards: ExportFile[]): Promise<Reports> {
  const libraries = filesNamed(allFiles, /^library_files\.json$/);
  checkSize(libraries);
  const chatIds = new Map<string, string>();
  let isListWhole = true;
  for (const library of libraries) {
    if (!(await unlessDamaged(listReports(library, chatIds)))) isListWhole = false;
  }
  const files = allFiles.filter(file => chatIds.has(baseName(file.path)));
  checkSize(shards.concat(files));

  const byChat: Reports['byChat'] = new Map();
  for (const file of files) {
    const chatId = chatIds.get(baseName(file.path));
    if (chatId === undefined || !(await readReportFile(file))) continue;
    byChat.set(chatId, (byChat.get(chatId) ?? new Set<ExportFile>()).add(file));
    chatIds.delete(baseName(file.path));
  }
  const warning = 'Some research reports are missing from this export, or damaged.';
  return { byChat, warning: isListWhole && chatIds.size === 0 ? undefined : warning };
}

/** Before the first prompt that came after it, if its time is known; else at the end. */
function insertReport(messages: MessageInput[], report: MessageInput): void {
  if (messages.some(message => message.content === report.content)) return;
  const time = report.createdAt;
  const next = messages.findIndex(
    ({ role, createdAt }) => role === 'user' && time && createdAt && createdAt > time
  );
  messages.splice(next > 0 ? next : messages.length, 0, report);
}

/** Inserts the oldest first, because a zip's entries are in no particular order. */
async function insertReports(messages: MessageInput[], files: Set<ExportFile>): Promise<void> {
  const reports: MessageInput[] = [];
  for (const file of files) {
    const report = await readReportFile(file);
    if (report) reports.push(report);
  }
  reports.sort((a, b) => (toMillis(a.createdAt) ?? 0) - (toMillis(b.createdAt) ?? 0));
  for (const report of reports) insertReport(messages, report);
}

/** Reads each report again when its chat comes by, since together they can outgrow memory. */
export async function* withReports(
  outcomes: AsyncIterable<ReadOutcome>,
  { byChat }: Reports
): AsyncGenerator<ReadOutcome> {
  for await (const outcome of outcomes) {
    if (outcome.type === 'conversation') {
      const files = byChat.get(outcome.conversation.externalId);
      if (files) await insertReports(outcome.conversation.messages, files);
    }
    yield outcome;
  }
}
