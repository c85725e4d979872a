import {
  asFields,
  checkCount,
  splitJsonByChunk,
  unreadable,
  type Fields,
  type JsonElement,
  type OpenedExport,
} from '../core';
import type { ExportFile } from '../export-file';
import type { ExportPlan, ReadOutcome } from '../export-plan';
import { convertCanvas, convertChat } from './activity/activity-conversations';
import type { ActivityRecord } from './activity/activity-record';
import { classifyRecords } from './activity/classify-records';
import { groupCanvases, groupTurns } from './activity/group-activity';
import { splitCells } from './activity/html-cells';
import { readHtmlRecord } from './activity/html-record';
import { readJsonRecord } from './activity/json-record';
import { mergeLogs } from './activity/merge-logs';
import { isAiStudioChat, readAiStudioChat } from './ai-studio';
import { isPage } from './locate';
import { isWorkspaceChat, readWorkspaceChat } from './workspace';

/** Bounds memory, since all records are held at once. 200 MB of real activity has far fewer. */
const MAX_RECORD_COUNT = 500_000;

/** An activity record, or the outcome of a whole chat or of a record that cannot be parsed. */
type Entry = ActivityRecord | ReadOutcome;

function readChat(record: Fields, path: string): ReadOutcome | undefined {
  if (isWorkspaceChat(record)) return readWorkspaceChat(record, path);
  return isAiStudioChat(record) ? readAiStudioChat(record, path) : undefined;
}

function readJsonEntry(element: JsonElement, path: string): Entry {
  const record = element.parse();
  if (record === undefined) return unreadable(element);
  return readChat(asFields(record), path) ?? readJsonRecord(asFields(record));
}

/** Yields a chunk's entries together: they are so small that a promise for each would be costly. */
async function* readEntries(file: ExportFile): AsyncGenerator<Entry[]> {
  if (await isPage(file)) {
    for await (const cells of splitCells(file.readText())) yield cells.map(readHtmlRecord);
    return;
  }
  for await (const elements of splitJsonByChunk(file.readText())) {
    yield elements.map(element => readJsonEntry(element, file.path));
  }
}

/** A chat's turns are scattered through the log, so all records are read before any chat is complete. */
export async function planGemini(files: ExportFile[], { pace }: OpenedExport): Promise<ExportPlan> {
  const outcomes: ReadOutcome[] = [];
  const logs: ActivityRecord[][] = [];
  let recordCount = 0;
  for (const file of files) {
    const log: ActivityRecord[] = [];
    for await (const entries of readEntries(file)) {
      for (const entry of entries) {
        if ('type' in entry) outcomes.push(entry);
        else if (entry.isGemini) log.push(entry);
      }
      recordCount += entries.length;
      checkCount(recordCount, MAX_RECORD_COUNT, 'activity entries');
      checkCount(outcomes.length);
    }
    if (log.length > 0) logs.push(log);
  }
  const { turns, canvases } = await classifyRecords(await mergeLogs(logs, pace), pace);
  const turnsById = await groupTurns(turns, pace);
  const canvasesById = groupCanvases(canvases);

  async function* readOutcomes(): AsyncGenerator<ReadOutcome> {
    for (const [id, chatTurns] of turnsById) yield convertChat(id, chatTurns);
    for (const [id, versions] of canvasesById) yield convertCanvas(id, versions);
    yield* outcomes;
  }
  const total = turnsById.size + canvasesById.size + outcomes.length;
  return { type: 'ready', parts: [{ source: 'gemini', total, read: readOutcomes }] };
}
