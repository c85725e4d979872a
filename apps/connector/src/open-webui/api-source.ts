import {
  asFields,
  failure,
  readOpenWebUiChat,
  readRecord,
  type ReadOutcome,
} from '@aforesaid/importers';
import type { ChatSource } from '../chat-source';
import { allChats, chatRowSchema, listChats, oneChat, type ChatRow, type WebUi } from './api';

const WATCH_SECONDS = 15;
/** Two writes within a second look alike in a list, so now and then everything is read again. */
const LOOKS_BETWEEN_FULL_READS = 40;

/** By chat id. Renaming doesn't always move the time, so the title counts too. */
type Stamps = Map<string, string>;

const stampOf = (row: ChatRow): string => `${row.updated_at} ${row.title}`;

async function* readAll(webUi: WebUi, stamps: Stamps): AsyncGenerator<ReadOutcome> {
  for await (const element of allChats(webUi)) {
    const row = chatRowSchema.safeParse(element.parseOutline()).data;
    if (row && stamps.has(row.id)) continue;
    if (row) stamps.set(row.id, stampOf(row));
    yield readRecord(element, readOpenWebUiChat);
  }
}

async function* readEach(
  webUi: WebUi,
  rows: ChatRow[],
  stamps: Stamps
): AsyncGenerator<ReadOutcome> {
  for (const row of rows) {
    const record = await oneChat(webUi, row.id);
    if (record === null) continue;
    stamps.set(row.id, stampOf(row));
    yield readOpenWebUiChat(asFields(record)) ?? failure(row.title ?? '', "It couldn't be read.");
  }
}

export function apiSource(webUi: WebUi): ChatSource {
  let settled: Stamps = new Map();
  let stamps: Stamps = new Map();
  let looks = 0;

  async function* read(): AsyncGenerator<ReadOutcome> {
    const rows = looks % LOOKS_BETWEEN_FULL_READS === 0 ? undefined : await listChats(webUi);
    stamps = new Map(rows ? settled : []);
    if (rows) {
      yield* readEach(
        webUi,
        rows.filter(row => stamps.get(row.id) !== stampOf(row)),
        stamps
      );
      return;
    }
    yield* readAll(webUi, stamps);
    // The server pages by offset, so a change during the read repeats one chat and skips another.
    const skipped = (await listChats(webUi))?.filter(row => !stamps.has(row.id));
    yield* readEach(webUi, skipped ?? [], stamps);
  }

  function settle(): void {
    settled = stamps;
    looks++;
  }

  return { place: webUi.url, watchSeconds: WATCH_SECONDS, read, settle };
}
