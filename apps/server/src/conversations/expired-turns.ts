import { deriveTitle } from '@aforesaid/contract';
import type { Archived } from './archived';
import type { Copy } from './copy';
import { pairTurns } from './pairing';
import { answersOf, joinTurns, promptSecond, splitTurns, type Turn } from './turns';

// Google expires old Gemini activity, so each export holds only a time range of a chat's turns.

/** Ignores timestamps, which differ between exports if a time zone was misread. */
function hasSameText(turn: Turn, other: Turn | undefined): boolean {
  return (
    other !== undefined &&
    turn.prompt?.content === other.prompt?.content &&
    answersOf(turn).at(-1)?.content === answersOf(other).at(-1)?.content
  );
}

/** Returns the `stored` turns that precede the first prompt of the newer `incoming` turns. */
export function findExpiredTurns(stored: Turn[], incoming: Turn[]): Turn[] {
  const first = incoming[1];
  if (!first) return [];
  const start = promptSecond(first);
  const counterpart = pairTurns(stored, incoming).get(first);
  const end = stored.findIndex(turn => {
    const second = promptSecond(turn);
    return start === null || second === null ? turn === counterpart : second >= start;
  });
  const expired = end < 0 ? stored : stored.slice(0, end);
  const isRepeated = expired.every(
    (turn, index) => !turn.prompt || hasSameText(turn, incoming[index])
  );
  return isRepeated ? [] : expired;
}

/** A turn without a timestamp stays directly after its predecessor. */
function sortByPromptTime(turns: Turn[]): Turn[] {
  let second = 0;
  return turns
    .map(turn => {
      second = promptSecond(turn) ?? second;
      return { turn, second };
    })
    .sort((a, b) => a.second - b.second)
    .map(({ turn }) => turn);
}

/** Returns `stored` plus the dated turns that only `older` has, or null if there are none. */
export function restoreExpiredTurns(stored: Archived, older: Copy): Archived | null {
  const storedTurns = splitTurns(stored.messages);
  const olderTurns = splitTurns(older.messages);
  const storedSeconds = new Set(storedTurns.map(promptSecond));
  const pairs = pairTurns(storedTurns, olderTurns);
  const missingTurns = olderTurns.filter(turn => {
    const second = promptSecond(turn);
    return second !== null && !storedSeconds.has(second) && !hasSameText(turn, pairs.get(turn));
  });
  if (missingTurns.length === 0) return null;

  const messages = joinTurns(sortByPromptTime([...storedTurns, ...missingTurns]));
  if (!older.createdAt || older.createdAt >= stored.createdAt) return { ...stored, messages };
  // A Gemini chat's title and createdAt are derived from its first turn.
  const title = older.title ?? deriveTitle(messages);
  return { ...stored, title, createdAt: older.createdAt, messages };
}
