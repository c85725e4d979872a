import {
  asFields,
  checkCount,
  contentId,
  oneLine,
  splitJson,
  unreadable,
  type Fields,
} from '../core';
import type { ExportFile } from '../export-file';
import type { ExportPlan, ReadOutcome } from '../export-plan';
import { activityConversations } from './activity/activity-conversations';
import type { ActivityRecord } from './activity/activity-record';
import { splitCells } from './activity/html-cells';
import { readHtmlRecord } from './activity/html-record';
import { readJsonRecord } from './activity/json-record';
import { isAiStudioChat, readAiStudioChat } from './ai-studio';
import { isPage } from './locate';
import { isWorkspaceChat, readWorkspaceChat } from './workspace';

interface FileContent {
  /** Whole chats, and records too damaged to read. */
  outcomes: ReadOutcome[];
  log: ActivityRecord[];
}

function readChat(record: Fields, path: string): ReadOutcome | undefined {
  if (isWorkspaceChat(record)) return readWorkspaceChat(record, path);
  return isAiStudioChat(record) ? readAiStudioChat(record, path) : undefined;
}

async function readJson(file: ExportFile): Promise<FileContent> {
  const content: FileContent = { outcomes: [], log: [] };
  for await (const element of splitJson(file.readText())) {
    const record = element.parse();
    const outcome =
      record === undefined ? unreadable(element) : readChat(asFields(record), file.path);
    if (outcome) content.outcomes.push(outcome);
    else content.log.push(readJsonRecord(asFields(record)));
  }
  return content;
}

async function readPage(file: ExportFile): Promise<FileContent> {
  const log: ActivityRecord[] = [];
  for await (const cell of splitCells(file.readText())) log.push(readHtmlRecord(cell));
  return { outcomes: [], log };
}

function identity({ second, chatIds, title }: ActivityRecord): string {
  return `${second} ${chatIds.join()} ${contentId([oneLine(title.trim().split('\n', 1).join())])}`;
}

/** People zip several Takeouts together, or the JSON and the HTML of one. */
function mergeLogs(logs: ActivityRecord[][]): ActivityRecord[] {
  if (logs.length <= 1) return logs[0] ?? [];
  const firstHolders = new Map<string, ActivityRecord[]>();
  return logs.flatMap(log =>
    log.filter(record => {
      const key = identity(record);
      if (!firstHolders.has(key)) firstHolders.set(key, log);
      return firstHolders.get(key) === log;
    })
  );
}

/** A chat's turns lie all over the log, so the whole log is read before any chat is complete. */
export async function planGemini(files: ExportFile[]): Promise<ExportPlan> {
  const outcomes: ReadOutcome[] = [];
  const logs: ActivityRecord[][] = [];
  for (const file of files) {
    const content = (await isPage(file)) ? await readPage(file) : await readJson(file);
    for (const outcome of content.outcomes) outcomes.push(outcome);
    if (content.log.length > 0) logs.push(content.log.filter(record => record.isGemini));
    checkCount(outcomes.length);
  }
  const conversations = activityConversations(mergeLogs(logs));

  async function* read(): AsyncGenerator<ReadOutcome> {
    for (const convert of conversations) yield convert();
    yield* outcomes;
  }
  const total = conversations.length + outcomes.length;
  return { type: 'ready', parts: [{ source: 'gemini', total, read }] };
}
