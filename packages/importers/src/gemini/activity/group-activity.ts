import { TIME_GROUP_ID_PREFIX } from '@aforesaid/contract';
import { contentId } from '../../core';
import type { ActivityRecord } from './activity-record';
import type { Canvas, Turn } from './classify-records';

const LONGEST_PAUSE_SECONDS = 30 * 60;

function addTo<Item>(groups: Map<string, Item[]>, id: string, item: Item): void {
  const group = groups.get(id);
  if (group) group.push(item);
  else groups.set(id, [item]);
}

/** Stored ids are made of this, so it must never change. */
function recordId({ second, writtenDate }: ActivityRecord, text: string): string {
  return second === null
    ? `undated-${contentId([writtenDate, text])}`
    : `${second}-${contentId([text])}`;
}

/** The log's own order settles ties, and places a turn whose date is unreadable. */
function oldestFirst(turns: Turn[]): Turn[] {
  const seconds = turns.flatMap(({ record }) => record.second ?? []);
  const isNewestFirst = (seconds[0] ?? 0) >= (seconds.at(-1) ?? 0);
  let time = 0;
  return (isNewestFirst ? turns.toReversed() : turns)
    .map(turn => ({ turn, time: (time = turn.record.second ?? time) }))
    .sort((a, b) => a.time - b.time)
    .map(({ turn }) => turn);
}

/**
 * Turns by conversation id. A turn from before a branch point links to several chats and goes in
 * each. Without links the true chats are lost, so a long pause starts a new one, which is named
 * after its first turn and so keeps its id as it grows.
 */
export function groupTurns(turns: Turn[]): Map<string, Turn[]> {
  const chats = new Map<string, Turn[]>();
  let current = { id: '', lastSecond: -Infinity };
  for (const turn of oldestFirst(turns)) {
    const { chatIds, second } = turn.record;
    const ownId = (): string => TIME_GROUP_ID_PREFIX + recordId(turn.record, turn.prompt);
    if (chatIds.length > 0) {
      for (const id of chatIds) addTo(chats, id, turn);
    } else if (second === null) {
      addTo(chats, ownId(), turn);
    } else {
      const isNewChat = second - current.lastSecond > LONGEST_PAUSE_SECONDS;
      current = { id: isNewChat ? ownId() : current.id, lastSecond: second };
      addTo(chats, current.id, turn);
    }
  }
  return chats;
}

/** Documents by conversation id. Those that share a second and a title are versions of one. */
export function groupCanvases(canvases: Canvas[]): Map<string, Canvas[]> {
  const documents = new Map<string, Canvas[]>();
  for (const canvas of canvases.toReversed()) {
    addTo(documents, `canvas:${recordId(canvas.record, canvas.title)}`, canvas);
  }
  return documents;
}
