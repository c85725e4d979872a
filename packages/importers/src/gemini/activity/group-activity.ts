import { hashTexts, TIME_GROUP_ID_PREFIX } from '@aforesaid/contract';
import { forEachPaced, type Pace } from '../../core';
import type { ActivityRecord } from './activity-record';
import type { Canvas, Turn } from './classify-records';

const MAX_GAP_SECONDS = 30 * 60;

function addTo<Item>(groups: Map<string, Item[]>, id: string, item: Item): void {
  const group = groups.get(id);
  if (group) group.push(item);
  else groups.set(id, [item]);
}

/** Stored ids are made of this, so it must never change. */
function recordId({ second, writtenDate }: ActivityRecord, text: string): string {
  return second === null
    ? `undated-${hashTexts([writtenDate, text])}`
    : `${second}-${hashTexts([text])}`;
}

/** Sorts oldest first. File order breaks ties and positions a turn that has no valid date. */
function sortTurns(turns: Turn[]): Turn[] {
  const isDated = (turn: Turn): boolean => turn.record.second !== null;
  const firstSecond = turns.find(isDated)?.record.second ?? 0;
  const lastSecond = turns.findLast(isDated)?.record.second ?? 0;
  let second = 0;
  const entries = (firstSecond >= lastSecond ? turns.toReversed() : turns).map(turn => {
    second = turn.record.second ?? second;
    return { turn, second };
  });
  return entries.sort((a, b) => a.second - b.second).map(entry => entry.turn);
}

function createTimeGroupId({ record, prompt }: Turn): string {
  return TIME_GROUP_ID_PREFIX + recordId(record, prompt);
}

/**
 * Groups turns by conversation id. A turn from before a branch point links to several chats and is
 * added to each. Turns without links are split at gaps over `MAX_GAP_SECONDS`; such a group takes
 * its id from its first turn, so the id is stable as the group grows.
 */
export async function groupTurns(turns: Turn[], pace: Pace): Promise<Map<string, Turn[]>> {
  const chats = new Map<string, Turn[]>();
  const timeGroups = new Map<string, Turn[]>();
  let timeGroupId = '';
  let previousSecond = -Infinity;
  await forEachPaced(sortTurns(turns), pace, turn => {
    const { chatIds, second } = turn.record;
    if (chatIds.length > 0) {
      for (const id of chatIds) addTo(chats, id, turn);
    } else if (second === null) {
      addTo(timeGroups, createTimeGroupId(turn), turn);
    } else {
      if (second - previousSecond > MAX_GAP_SECONDS) timeGroupId = createTimeGroupId(turn);
      previousSecond = second;
      addTo(timeGroups, timeGroupId, turn);
    }
  });
  // The server stores batches concurrently only if they don't mix the two kinds.
  return new Map([...timeGroups, ...chats]);
}

/** Documents by conversation id. Those that share a second and a title are versions of one. */
export function groupCanvases(canvases: Canvas[]): Map<string, Canvas[]> {
  const documents = new Map<string, Canvas[]>();
  for (const canvas of canvases.toReversed()) {
    addTo(documents, `canvas:${recordId(canvas.record, canvas.title)}`, canvas);
  }
  return documents;
}
