import {
  asFields,
  asText,
  convertRecord,
  DamagedExport,
  failure,
  readIndexedRecords,
  unreadable,
  type JsonElement,
  type RecordIndex,
} from '../core';
import type { ExportFile } from '../export-file';
import type { ReadOutcome } from '../export-plan';
import { findBranchMessages, readConversation } from './conversation';
import { createPasteReader, type PasteReader } from './pastes';

async function readChat(element: JsonElement, readPastes: PasteReader): Promise<ReadOutcome> {
  const record = element.parse();
  if (record === undefined) return unreadable(element);
  const messages = findBranchMessages(asFields(record));
  try {
    const pasteTexts = await readPastes(messages);
    return convertRecord(record, fields => readConversation(fields, messages, pasteTexts));
  } catch (error) {
    if (!(error instanceof DamagedExport)) throw error;
    return failure(asText(asFields(record).title), error.message);
  }
}

/** Yields one outcome for each record in `index`. Long pastes are read from `allFiles`. */
export async function* readChats(
  index: RecordIndex,
  allFiles: ExportFile[]
): AsyncGenerator<ReadOutcome> {
  const readPastes = createPasteReader(allFiles);
  for await (const { element } of readIndexedRecords(index)) {
    yield await readChat(element, readPastes);
  }
}
